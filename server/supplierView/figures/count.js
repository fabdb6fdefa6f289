import { earlier } from '../../../domain/calendar.js';
import { previousPeriod } from '../../../domain/periods.js';
import { loadLedger } from '../sales.js';
import { takeCensus } from './census.js';
import { createGrids, readRows } from './grids.js';
import { createMeasure } from './measure.js';
import { addToMonths, emptyMonths } from './months.js';
import { scanLedger } from './scan.js';
import { STATES } from './tally.js';

/** Goes through each distributor's sales once, and gives the counts that every panel is read from. */
export function countSales(db, scope, period, measureName = 'units') {
  const months = emptyMonths(period);
  const censuses = scope.books.map((book) => takeCensus(book, { period, months, chains: scope.chains }));
  const grids = createGrids(scope, censuses);
  const measure = createMeasure(measureName, scope);
  const counts = {
    scope,
    period,
    months,
    censuses,
    grids,
    measure,
    qtyByState: new Float64Array(scope.anyRow * STATES),
  };
  const firstMonth = earlier(months[0].yearBefore, previousPeriod(period).from);

  let hasData = false;
  for (const census of censuses) {
    const scanned = scanLedger(loadLedger(db, census.book.sales, firstMonth), census, counts);
    addToMonths(months, census, scanned);
    hasData ||= scanned.hasSales;
  }
  return { ...counts, ...readRows(grids, scope), hasData };
}
