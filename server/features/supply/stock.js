import { indexBy } from '../../../domain/lists.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { unitsOnOrder } from '../../supplierView/purchaseOrders.js';
import { stockCover } from '../../supplierView/stock.js';
import { todayOf } from '../../today.js';
import { listProducts } from '../catalogue/service.js';

const cover = (row) => row.daysOfCover ?? Number.MAX_SAFE_INTEGER;
const lowestFirst = (a, b) => cover(a) - cover(b) || b.dailyRate - a.dailyRate || b.qty - a.qty;

export function readStock(ctx) {
  const distributors = loadDistributors(ctx);
  const { products } = listProducts(ctx);
  const productOf = indexBy(products, ({ number }) => number);

  const rows = distributors.flatMap((distributor) => {
    const awaited = distributor.kind === 'linked' ? unitsOnOrder(ctx, distributor) : null;
    return stockCover(ctx, [distributor]).map((row) => ({
      onOrder: awaited && (awaited.get(productOf.get(row.productNumber).id) ?? 0),
      ...row,
      dailyRate: row.dailyRate && Number(row.dailyRate.toFixed(2)),
    }));
  });
  const stocked = new Set(rows.map((row) => row.productNumber));

  return {
    today: todayOf(ctx),
    distributors: distributors.map(({ id, name, lastDay, today }) => ({ id, name, ended: lastDay < today })),
    products: products
      .filter(({ number }) => stocked.has(number))
      .map(({ number, sku, name, unitsPerCase }) => ({ number, sku, name, unitsPerCase })),
    rows: rows.sort(lowestFirst),
  };
}

/** Text crosses to the main thread far quicker than thousands of rows. */
export const readStockJson = (ctx) => JSON.stringify(readStock(ctx));
