import { byId, nothing } from '../../../domain/schemas/common.js';
import * as schemas from '../../../domain/schemas/distributors.js';
import * as service from './service.js';

export const endpoints = [
  { route: 'GET /distributors', schema: nothing, handle: service.listDistributors },
  { route: 'POST /distributors', schema: schemas.newDistributor, handle: service.addFileDistributor },
  { route: 'GET /distributors/:id', schema: byId, handle: service.describeDistributor },
  { route: 'PUT /distributors/:id', schema: schemas.distributorChanges, handle: service.changeDistributor },
  { route: 'DELETE /distributors/:id', schema: byId, handle: service.removeDistributor },
  { route: 'DELETE /distributors/:id/formats/:kind', schema: schemas.rememberedFormat, handle: service.forgetFormat },
  { route: 'GET /distributors/:id/codes', schema: byId, handle: service.listItemCodes },
  { route: 'PUT /distributors/:id/codes', schema: schemas.itemCodeMeaning, handle: service.changeItemCode },
  { route: 'DELETE /distributors/:id/codes', schema: schemas.itemCode, handle: service.forgetItemCode },
].map((endpoint) => ({ ...endpoint, permission: 'analyse' }));
