import { earlier } from '../../../domain/calendar.js';
import { previousPeriod } from '../../../domain/periods.js';
import { loadFirstDays, loadLedgers } from '../ledgers.js';
import { countBuyers } from './buyers.js';
import { takeCensus } from './census.js';
import { createGrids, readRows } from './grids.js';
import { createMeasure } from './measure.js';
import { addToMonths, emptyMonths } from './months.js';
import { BEFORE, IN_PERIOD, NOW, STATES } from './tally.js';
import { sumVolumes } from './volumes.js';

/**
 * The ledgers that a distributor's figures come from, each with the `states` of its months. The days that a month in
 * progress is compared with are read a second time from a ledger of their own, which alone is not charted.
 */
function readingsOf(db, { book: { sales }, period, pairs }, shownPeriod) {
  const compared = new Map(pairs.map(({ month }) => [month, NOW]));
  for (const { counterpart, days } of pairs) if (!days) compared.set(counterpart, BEFORE);
  const stateOf = (month) => (period.from <= month && month <= period.to ? IN_PERIOD : 0) | (compared.get(month) ?? 0);

  const whole = (ledger) => ({ ledger, states: Uint8Array.from(ledger.months, stateOf), isCharted: true });
  const part = (ledger) => ({ ledger, states: Uint8Array.of(BEFORE), isCharted: false });
  return [
    ...loadLedgers(db, sales, shownPeriod).map(whole),
    ...pairs.flatMap(({ counterpart, days }) => (days ? loadFirstDays(db, sales, counterpart, days).map(part) : [])),
  ];
}

/** Goes through each distributor's sales once, and gives the counts that every panel is read from. */
export function countSales(db, scope, period, measureName = 'units') {
  const months = emptyMonths(period);
  const censuses = scope.books.map((book) => takeCensus(book, { period, months, chains: scope.chains }));
  const grids = createGrids(scope, censuses);
  const measure = createMeasure(measureName, scope);
  const shownPeriod = { from: earlier(months[0].yearBefore, previousPeriod(period).from), to: period.to };
  const qtyByState = new Float64Array(scope.anyRow * STATES);
  const counts = { scope, period, shownPeriod, months, censuses, grids, measure, qtyByState };

  let hasData = false;
  for (const census of censuses) {
    const readings = readingsOf(db, census, shownPeriod);
    const { hasSales, soldIn } = sumVolumes(readings, census.book, counts);
    addToMonths(months, census, { soldIn, buyersByMonth: countBuyers(readings, census, counts) });
    hasData ||= hasSales;
  }
  return { ...counts, ...readRows(grids, scope), hasData };
}
