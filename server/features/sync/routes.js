import { syncRequest } from '../../../domain/schemas/sync.js';
import { beginEpoch, sync } from './service.js';

export const endpoints = [{ route: 'POST /sync', permission: 'sell', schema: syncRequest, handle: sync }];

export const onStart = beginEpoch;
