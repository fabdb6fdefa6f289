import { STOCK_TABLE } from '../../../domain/tables/stockTable.js';
import { Download } from '../../http/download.js';
import { todayOf } from '../../today.js';
import { task } from '../../workers/pools.js';
import { exportTable } from '../imports/service.js';
import { listMovements, listStock } from '../stock/service.js';
import { addOnOrder } from './onOrder.js';

// A product's position is its stock together with what is on order.

const WRITE_FILE = task(import.meta.url, './position.js', 'writePositions');

// Stock goes under a heading that imports pass over, beside an empty one for counts. Importing the file days later
// then cannot undo what has moved meanwhile.
const { sku, productName, supplierName, qty, minStock, targetStock } = STOCK_TABLE.fields;
const [recorded, awaited] = ['Recorded stock', 'On order'].map((title) => ({ title, type: 'level' }));
const EXPORTED = {
  fields: {
    sku,
    name: productName,
    supplierName,
    qty: recorded,
    counted: qty,
    minStock,
    targetStock,
    onOrder: awaited,
  },
};

export const loadPositions = (ctx) => addOnOrder(ctx, structuredClone(listStock(ctx)));

export function readMovements(ctx, query) {
  const page = listMovements(ctx, query);
  addOnOrder(ctx, [page.product]);
  return page;
}

export function writePositions(ctx, { format }) {
  const { currency } = ctx.actor.org;
  const products = ctx.db.atomically(() => loadPositions(ctx));
  const records = products.map((product) => ({ ...product, counted: null }));
  return exportTable({ table: EXPORTED, name: `stock-${todayOf(ctx)}`, type: format, records, currency });
}

export const exportPositions = async (ctx, file) => new Download(await ctx.workers.job(ctx, WRITE_FILE, file));
