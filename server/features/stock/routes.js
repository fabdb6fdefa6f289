import { stockCount, stockLevels } from '../../../domain/schemas/stock.js';
import { importEndpoints } from '../imports/service.js';
import { countStock, setStockLevels } from './service.js';
import { stockImport } from './stockImport.js';

// Stock is read together with what is on order, so its reads are among purchasing's routes.
export const endpoints = [
  { route: 'PUT /stock/levels', permission: 'supervise', schema: stockLevels, handle: setStockLevels },
  { route: 'POST /stock/counts', permission: 'supervise', schema: stockCount, handle: countStock },
  ...importEndpoints(stockImport),
];
