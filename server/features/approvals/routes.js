import {
  approval,
  manyApprovals,
  manyOrders,
  orderAddress,
  orderExport,
  orderQuery,
} from '../../../domain/schemas/approvals.js';
import { byId, nothing } from '../../../domain/schemas/common.js';
import { rejection } from '../../../domain/schemas/fieldWork.js';
import { Download } from '../../http/download.js';
import { inJob } from '../../workers/pools.js';
import { deliverOrder, rejectOrder } from '../orders/service.js';
import { approveOrder, downloadOrderDocument, listOrders, readOrder, readOverview } from './service.js';

const exportOrders = inJob(import.meta.url, './export.js', 'exportOrders');
const approveMany = inJob(import.meta.url, './many.js', 'approveMany');
const deliverMany = inJob(import.meta.url, './many.js', 'deliverMany');

export const endpoints = [
  { route: 'GET /approvals', schema: nothing, handle: readOverview },
  { route: 'GET /approvals/orders', schema: orderQuery, handle: listOrders },
  { route: 'GET /approvals/orders/:id', schema: orderAddress, handle: readOrder },
  {
    route: 'GET /approvals/export',
    schema: orderExport,
    transaction: false,
    handle: async (ctx, filters) => new Download(await exportOrders(ctx, filters)),
  },
  { route: 'POST /orders/:id/approve', schema: approval, handle: approveOrder },
  { route: 'POST /orders/:id/reject', schema: rejection, handle: rejectOrder },
  { route: 'POST /orders/:id/deliver', schema: byId, handle: deliverOrder },
  { route: 'POST /orders/approve', schema: manyApprovals, transaction: false, handle: approveMany },
  { route: 'POST /orders/deliver', schema: manyOrders, transaction: false, handle: deliverMany },
  {
    route: 'GET /orders/:id/document',
    permission: 'handleOrders',
    schema: byId,
    transaction: false,
    handle: downloadOrderDocument,
  },
].map((endpoint) => ({ permission: 'supervise', ...endpoint }));
