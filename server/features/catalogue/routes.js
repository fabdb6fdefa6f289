import { nothing } from '../../../domain/schemas/common.js';
import { listProducts } from './service.js';

export const endpoints = [{ route: 'GET /products', permission: 'member', schema: nothing, handle: listProducts }];
