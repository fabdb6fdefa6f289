import { monthRange } from '../../../domain/calendar.js';
import { sum } from '../../../domain/lists.js';
import { NO_CHAIN } from '../../../domain/schemas/analytics.js';
import { takeCensus, tallyBuyers } from './buyers.js';
import { createGrids } from './grids.js';
import { firstSaleMonth, lastSaleMonth, presentMonthOf } from './salesMonths.js';
import { readOnce, resolveScope } from './scope.js';
import { distributionOf, rankProducts } from './skus.js';
import { emptyVolumes } from './volumes.js';

// The tasks that the reader thread runs for the analytics routes.

export { readDashboard } from './dashboard.js';

const collator = new Intl.Collator('en', { numeric: true });

export function readFilters(ctx) {
  const { distributors, chains, products, books } = resolveScope(ctx, {});
  return {
    distributors: distributors.map(({ id, name, kind }) => ({ id, name, kind })),
    chains: chains.filter(({ id }) => id !== NO_CHAIN),
    skus: products
      .map(({ sku, name, active }) => ({ sku, name, active }))
      .sort((a, b) => collator.compare(a.sku, b.sku)),
    firstMonth: firstSaleMonth(books),
    lastMonth: lastSaleMonth(books),
    presentMonth: presentMonthOf(ctx),
  };
}

export function readDistribution(ctx, query) {
  const scope = resolveScope(ctx, query);
  const censuses = scope.books.map((book) => takeCensus(book, query));
  const grids = createGrids(scope, censuses);
  for (const census of censuses) tallyBuyers(census, readOnce(census.book), scope.products, grids);
  const skus = rankProducts(scope, grids, emptyVolumes(scope.products))
    .filter(({ active }) => active.outlets > 0)
    .map((ranked) => ({ sku: ranked.product.sku, name: ranked.product.name, ...distributionOf(ranked) }));
  return { skus };
}

export function readSellIn(ctx, query) {
  const { books } = resolveScope(ctx, query);
  const qtyIn = (month) => sum(books.map((book) => sum(book.blockOf(month).units)));
  return { months: monthRange(query.from, query.to).map((month) => ({ month, qty: qtyIn(month) })) };
}
