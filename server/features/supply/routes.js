import { nothing } from '../../../domain/schemas/common.js';
import {
  galleryQuery,
  imageAddress,
  purchaseAddress,
  purchaseQuery,
  stockQuery,
} from '../../../domain/schemas/supply.js';
import { Download } from '../../http/download.js';
import { task } from '../../workers/pools.js';
import { exportPurchase } from './exports.js';
import { downloadImage } from './gallery.js';
import { readPurchase } from './inbox.js';

const inWorker = (pool, file, name) => ({
  transaction: false,
  handle: (ctx, input) => ctx.workers[pool](ctx, task(import.meta.url, file, name), input),
});

const asDownload = ({ handle }) => ({
  transaction: false,
  handle: async (ctx, input) => new Download(await handle(ctx, input)),
});

const PURCHASE = '/supply/purchase-orders/:distributorId/:number';

export const endpoints = [
  { route: 'GET /supply/stock', schema: nothing, ...inWorker('analyse', './stock.js', 'readStockJson') },
  {
    route: 'GET /supply/stock/export',
    schema: stockQuery,
    ...asDownload(inWorker('analyse', './exports.js', 'exportStock')),
  },
  { route: 'GET /supply/purchase-orders', schema: purchaseQuery, ...inWorker('read', './inbox.js', 'readInbox') },
  {
    route: 'GET /supply/purchase-orders/export',
    schema: purchaseQuery,
    // Years of lines would hold up the one reader that lists wait for.
    ...asDownload(inWorker('job', './exports.js', 'exportInbox')),
  },
  { route: `GET ${PURCHASE}`, schema: purchaseAddress, handle: readPurchase },
  { route: `GET ${PURCHASE}/export`, schema: purchaseAddress, ...asDownload({ handle: exportPurchase }) },
  { route: 'GET /supply/photos', schema: galleryQuery, ...inWorker('read', './gallery.js', 'readGallery') },
  { route: 'GET /supply/photos/:distributorId/:id', schema: imageAddress, handle: downloadImage },
].map((endpoint) => ({ ...endpoint, permission: 'analyse' }));
