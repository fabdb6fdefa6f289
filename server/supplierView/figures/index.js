import { packRecords } from '../../../domain/lists.js';
import { inSkuOrder } from '../../../domain/names.js';
import { NO_CHAIN } from '../../../domain/schemas/analytics.js';
import { presentMonthOf } from '../../today.js';
import { countSales } from './count.js';
import { readDashboard } from './dashboard.js';
import { firstSaleMonth, lastSaleMonth } from './salesMonths.js';
import { resolveScope } from './scope.js';
import { distributionOf, rankRows } from './skus.js';

// The tasks that the analyser thread runs for the analytics routes.

export { readDashboard };

/** Text crosses to the main thread far quicker than the grids' many small arrays, and leaves it nothing to do. */
export function readDashboardJson(ctx, query) {
  const figures = readDashboard(ctx, query);
  return JSON.stringify({ ...figures, skus: packRecords(figures.skus) });
}

export function readFilters(ctx) {
  const { distributors, chains, products } = resolveScope(ctx, {});
  const skus = products.map(({ sku, name, active }) => ({ sku, name, active: Boolean(active) }));
  return {
    distributors: distributors.map(({ id, name, kind }) => ({ id, name, kind })),
    chains: chains.filter(({ id }) => id !== NO_CHAIN),
    skus: inSkuOrder(skus),
    firstMonth: firstSaleMonth(ctx.db, distributors),
    lastMonth: lastSaleMonth(ctx.db, distributors),
    presentMonth: presentMonthOf(ctx),
  };
}

export function readDistribution(ctx, query) {
  const skus = rankRows(countSales(ctx.db, resolveScope(ctx, query), query))
    .filter(({ active }) => active.outlets > 0)
    .map((row) => ({ sku: row.product.sku, name: row.product.name, ...distributionOf(row) }));
  return { skus };
}

export function readSellIn(ctx, query) {
  const { months } = countSales(ctx.db, resolveScope(ctx, query), query);
  return {
    months: months.filter(({ month }) => month >= query.from).map(({ month, qty }) => ({ month, qty: qty ?? 0 })),
  };
}
