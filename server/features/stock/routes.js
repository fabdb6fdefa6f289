import { stockCount, stockLevels } from '../../../domain/schemas/stock.js';
import { countStock, setStockLevels } from './service.js';

// Stock is read together with what is on order, so its reads are among purchasing's routes.
export const endpoints = [
  { route: 'PUT /stock/levels', permission: 'supervise', schema: stockLevels, handle: setStockLevels },
  { route: 'POST /stock/counts', permission: 'supervise', schema: stockCount, handle: countStock },
];
