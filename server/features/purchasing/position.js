import { dayIn } from '../../../domain/calendar.js';
import { Download } from '../../http/download.js';
import { toCsv, toXlsx } from '../../tables/write.js';
import { task } from '../../workers/pools.js';
import { listMovements, listStock } from '../stock/service.js';
import * as queries from './queries.js';

// A product's position is its stock together with what is on order.

const WRITE_FILE = task(import.meta.url, './position.js', 'writePositions');

const COLUMNS = {
  SKU: 'sku',
  'Product name': 'name',
  Supplier: 'supplierName',
  'In stock': 'qty',
  Minimum: 'minStock',
  Target: 'targetStock',
  'On order': 'onOrder',
};

function addOnOrder({ db, actor }, products) {
  const onOrder = new Map(queries.listOnOrder(db, actor.orgId));
  for (const product of products) product.onOrder = onOrder.get(product.productId) ?? 0;
  return products;
}

export const listPositions = (ctx) => ({ products: addOnOrder(ctx, listStock(ctx)) });

export function readMovements(ctx, query) {
  const page = listMovements(ctx, query);
  addOnOrder(ctx, [page.product]);
  return page;
}

export function writePositions(ctx, { format }) {
  const { products } = ctx.db.atomically(() => listPositions(ctx));
  const fields = Object.values(COLUMNS);
  const rows = [Object.keys(COLUMNS), ...products.map((product) => fields.map((field) => product[field]))];
  return format === 'csv' ? toCsv(rows) : toXlsx([{ name: 'Stock', rows }]);
}

export async function exportPositions(ctx, { format }) {
  const name = `stock-${dayIn(ctx.actor.org.timeZone, ctx.now)}.${format}`;
  return new Download({ name, body: await ctx.workers.job(ctx, WRITE_FILE, { format }) });
}
