import { nothing } from '../../../domain/schemas/common.js';
import { newDistributor } from '../../../domain/schemas/distributors.js';
import { addFileDistributor, listDistributors } from './service.js';

export const endpoints = [
  { route: 'GET /distributors', permission: 'analyse', schema: nothing, handle: listDistributors },
  { route: 'POST /distributors', permission: 'analyse', schema: newDistributor, handle: addFileDistributor },
];
