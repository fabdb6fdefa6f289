import { findInsights } from '../../../domain/insights/index.js';
import { completePeriod, nearestPeriod, previousPeriod } from '../../../domain/periods.js';
import { presentMonthOf } from '../../today.js';
import { countSales } from './count.js';
import { presentGrids } from './grids.js';
import { presentHeadline } from './headline.js';
import { loadShipments, presentMonths } from './months.js';
import { missingReports, uncomparedMonths } from './notices.js';
import { partlySeenPlaces } from './partlySeen.js';
import { photoShare } from './photoShare.js';
import { lastSaleMonth, monthsWithSales } from './salesMonths.js';
import { resolveScope } from './scope.js';
import { leftOutSkus, presentSku, rankRows } from './skus.js';
import { stockLevels } from './stockLevels.js';

const STOCK_ROWS = 20;

const describeFilters = ({ distributor, chain, product }) => ({
  distributor: distributor && { id: distributor.id, name: distributor.name },
  chain,
  sku: product && { sku: product.sku, name: product.name },
});

/** Every panel of the dashboard in full. docs/figures.md defines each figure. */
export function workOutFigures(ctx, query) {
  const { db } = ctx;
  const scope = resolveScope(ctx, query);
  const presentMonth = presentMonthOf(ctx);
  // The opening period ignores the filters, so that choosing one never moves it.
  const period = completePeriod(query, () => lastSaleMonth(db, scope.everyDistributor) ?? presentMonth);
  const counts = countSales(db, scope, period, query.measure);
  const shipments = loadShipments(ctx, scope, counts.months);
  const rows = rankRows(counts);
  const missing = missingReports(counts.censuses);

  return {
    period: { ...period, soFar: period.from <= presentMonth && presentMonth <= period.to },
    previous: previousPeriod(period),
    measure: query.measure,
    filters: describeFilters(scope),
    hasData: counts.hasData,
    nearest: counts.hasData ? null : nearestPeriod(period, monthsWithSales(db, scope.books)),
    missing,
    partlySeen: partlySeenPlaces({ censuses: counts.censuses, chains: scope.chains, period, missing }),
    notCompared: uncomparedMonths(counts.censuses),
    leftOut: leftOutSkus(counts, shipments),
    headline: presentHeadline(counts),
    months: presentMonths(counts, shipments, presentMonth),
    skus: rows.map((row) => presentSku(counts, row)),
    grids: presentGrids(counts.grids, rows),
    gridsOfSku: (position) => presentGrids(counts.grids, [rows[position]]),
    photos: photoShare(ctx, scope, period),
    stock: stockLevels(ctx, scope, counts.measure, STOCK_ROWS),
  };
}

/** The figures with their findings, less what only the findings need. */
export function readDashboard(ctx, query) {
  const figures = workOutFigures(ctx, query);
  const { partlySeen, gridsOfSku, stock, ...shown } = figures;
  return { ...shown, stock: stock.slice(0, STOCK_ROWS), findings: findInsights(figures) };
}
