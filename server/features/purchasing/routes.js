import { byId, nothing } from '../../../domain/schemas/common.js';
import {
  movementQuery,
  newPurchase,
  purchaseList,
  purchaseReceipt,
  stockExport,
} from '../../../domain/schemas/stock.js';
import { inReader } from '../../workers/pools.js';
import { downloadPurchaseDocument } from './document.js';
import { exportPositions, readMovements } from './position.js';
import * as service from './service.js';
import { listPurchases, withSummary } from './views.js';

const listPositions = inReader(import.meta.url, './onOrder.js', 'positionsJson');

const summarised = (step) => (ctx, input) => withSummary(ctx, step(ctx, input));

export const endpoints = [
  { route: 'GET /stock', schema: nothing, handle: listPositions, transaction: false },
  { route: 'GET /stock/export', schema: stockExport, handle: exportPositions, transaction: false },
  { route: 'GET /stock/:id/movements', schema: movementQuery, handle: readMovements },
  { route: 'GET /purchase-suggestions', schema: nothing, handle: service.suggestPurchases },
  { route: 'GET /purchase-orders', schema: purchaseList, handle: listPurchases },
  { route: 'POST /purchase-orders', schema: newPurchase, handle: summarised(service.placePurchase) },
  { route: 'GET /purchase-orders/:id', schema: byId, handle: summarised(service.loadPurchase) },
  { route: 'GET /purchase-orders/:id/document', schema: byId, handle: downloadPurchaseDocument, transaction: false },
  { route: 'DELETE /purchase-orders/:id', schema: byId, handle: service.deleteDraft },
  { route: 'POST /purchase-orders/:id/send', schema: byId, handle: summarised(service.sendPurchase) },
  { route: 'POST /purchase-orders/:id/receive', schema: purchaseReceipt, handle: summarised(service.receivePurchase) },
  { route: 'POST /purchase-orders/:id/cancel', schema: byId, handle: summarised(service.cancelPurchase) },
].map((endpoint) => ({ ...endpoint, permission: 'supervise' }));
