import * as schemas from '../../../domain/schemas/names.js';
import * as service from './service.js';

export const endpoints = [
  { route: 'GET /names/:kind', schema: schemas.nameKind, handle: service.listNames, transaction: false },
  { route: 'POST /names/:kind/merges', schema: schemas.nameMerge, handle: service.mergeNames },
  { route: 'PUT /names/:kind/merges', schema: schemas.mergeChanges, handle: service.changeMerges },
  { route: 'GET /outlet-chains', schema: schemas.outletSearch, handle: service.searchOutlets, transaction: false },
  { route: 'POST /outlet-chains', schema: schemas.chainChange, handle: service.setOutletsChain, transaction: false },
  { route: 'PUT /outlet-chains', schema: schemas.formerChains, handle: service.restoreChains, transaction: false },
].map((endpoint) => ({ ...endpoint, permission: 'analyse' }));
