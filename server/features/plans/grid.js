import { addMonths, earlier, monthRange } from '../../../domain/calendar.js';
import { indexBy } from '../../../domain/lists.js';
import { carryStock, PLANNING } from '../../../domain/plans.js';
import { inAnalyser } from '../../workers/pools.js';
import { describeProduct, plansByProduct, qtyByMonth, readBasis } from './basis.js';
import { firstPlannedMonth, listLatestStocks } from './queries.js';

/** Gives a lookup of a product's stock at the start of `firstMonth`, carried on from an earlier month if need be. */
function openingStocks(ctx, firstMonth) {
  const oldest = addMonths(firstMonth, -PLANNING.monthsStockIsCarried);
  const stocks = listLatestStocks(ctx.db, { orgId: ctx.actor.orgId, from: oldest, to: firstMonth });
  const byProduct = indexBy(stocks, ({ productId }) => productId);
  const to = addMonths(firstMonth, -1);
  const plans = plansByProduct(ctx, { from: stocks.map(({ month }) => month).reduce(earlier, firstMonth), to });

  return ({ id, history }) => {
    const { qty: stock = null, month = firstMonth } = byProduct.get(id) ?? {};
    if (month === firstMonth) return { stock, stockCarriedFrom: null };
    const past = { stock, plans: qtyByMonth(plans.get(id)), sales: qtyByMonth(history) };
    return { stock: carryStock(past, monthRange(month, to)), stockCarriedFrom: month };
  };
}

/** Every month that can still be planned, for every product that is in use or has a plan. */
export function readGrid(ctx) {
  const { products, firstMonth, lastMonth } = readBasis(ctx);
  const plans = plansByProduct(ctx, { from: firstMonth });
  const stockOf = openingStocks(ctx, firstMonth);
  const starts = [firstPlannedMonth(ctx.db, ctx.actor.orgId), ...products.map(({ history }) => history[0]?.month)];

  return {
    earliestMonth: starts.filter(Boolean).reduce(earlier, firstMonth),
    firstMonth,
    lastMonth,
    skus: products
      .filter(({ id, active }) => active || plans.has(id))
      .map((product) => ({
        ...describeProduct(product),
        ...stockOf(product),
        forecast: product.forecast,
        plans: qtyByMonth(plans.get(product.id)),
      })),
  };
}

export const readGridJson = (ctx) => JSON.stringify(readGrid(ctx));

export const loadGrid = inAnalyser(import.meta.url, './grid.js', 'readGrid');
export const loadGridJson = inAnalyser(import.meta.url, './grid.js', 'readGridJson');
