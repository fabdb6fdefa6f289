import { monthRange } from '../../../domain/calendar.js';
import { findInsights } from '../../../domain/insights/index.js';
import { completePeriod, nearestPeriod, previousPeriod } from '../../../domain/periods.js';
import { hasSales } from '../salesBlock.js';
import { takeCensus, tallyBuyers } from './buyers.js';
import { createGrids, presentGrid, readRow } from './grids.js';
import { presentHeadline } from './headline.js';
import { createMeasure } from './measure.js';
import { addBookToMonths, addShipments, emptyMonths, presentMonths } from './months.js';
import { missingReports, uncomparedMonths } from './notices.js';
import { photoShare } from './photoShare.js';
import { lastSaleMonth, monthsWithSales, presentMonthOf } from './salesMonths.js';
import { readOnce, resolveScope } from './scope.js';
import { presentSku, rankProducts } from './skus.js';
import { stockLevels } from './stockLevels.js';
import { addBookToVolumes, emptyVolumes } from './volumes.js';

const STOCK_ROWS = 20;

/** Reads each distributor's months once, for all the panels that come from sales. */
function scanSales(scope, period, measure) {
  const censuses = scope.books.map((book) => takeCensus(book, period));
  const grids = createGrids(scope, censuses);
  const months = emptyMonths(period);
  const volumes = emptyVolumes(scope.products);
  let hasData = false;
  for (const census of censuses) {
    const blockOf = readOnce(census.book);
    tallyBuyers(census, blockOf, scope.products, grids);
    addBookToMonths(months, census.book, blockOf, measure);
    addBookToVolumes(volumes, census, blockOf, measure);
    hasData ||= monthRange(period.from, period.to).some((month) => hasSales(blockOf(month)));
  }
  return { censuses, grids, months, volumes, hasData };
}

const describeFilters = ({ distributor, chain, product }) => ({
  distributor: distributor && { id: distributor.id, name: distributor.name },
  chain,
  sku: product && { sku: product.sku, name: product.name },
});

/** Every panel of the dashboard. docs/figures.md defines each figure. */
export function readDashboard(ctx, query) {
  const scope = resolveScope(ctx, query);
  const presentMonth = presentMonthOf(ctx);
  // The opening period ignores the filters, so that choosing one never moves it.
  const period = completePeriod(query, () => lastSaleMonth(resolveScope(ctx, {}).books) ?? presentMonth);
  const measure = createMeasure(query.measure, scope.products);

  const { censuses, grids, months, volumes, hasData } = scanSales(scope, period, measure);
  addShipments(ctx, months, scope, measure);
  const ranked = rankProducts(scope, grids, volumes);
  const rows = ranked.map(({ row }) => row);

  const figures = {
    period: { ...period, soFar: period.from <= presentMonth && presentMonth <= period.to },
    previous: previousPeriod(period),
    measure: query.measure,
    filters: describeFilters(scope),
    hasData,
    nearest: hasData ? null : nearestPeriod(period, monthsWithSales(scope.books)),
    missing: missingReports(censuses),
    notCompared: uncomparedMonths(censuses),
    leftOut: measure.leftOut(),
    headline: presentHeadline(ranked, readRow(grids, grids.anyRow), volumes),
    months: presentMonths(months, { books: scope.books, period, presentMonth }),
    skus: ranked.map((each) => presentSku(each, volumes, measure)),
    grids: { distributor: presentGrid(grids, 'byDistributor', rows), chain: presentGrid(grids, 'byChain', rows) },
    photos: photoShare(ctx, scope, period),
    stock: stockLevels(ctx, scope, measure),
  };
  return { ...figures, stock: figures.stock.slice(0, STOCK_ROWS), findings: findInsights(figures) };
}
