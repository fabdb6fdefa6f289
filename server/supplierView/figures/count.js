import { earlier } from '../../../domain/calendar.js';
import { previousPeriod } from '../../../domain/periods.js';
import { DAY_SLOTS } from '../ledger.js';
import { loadLedger } from '../sales.js';
import { countBuyers } from './buyers.js';
import { takeCensus } from './census.js';
import { createGrids, readRows } from './grids.js';
import { createMeasure } from './measure.js';
import { addToMonths, emptyMonths } from './months.js';
import { BEFORE, IN_PERIOD, NOW, STATES } from './tally.js';
import { sumVolumes } from './volumes.js';

/** The sets that each of a ledger's days belongs to. */
function statesOfDays({ months }, { period, pairs }) {
  const states = new Uint8Array(months.length * DAY_SLOTS);
  months.forEach((month, position) => {
    const first = position * DAY_SLOTS;
    const isInPeriod = period.from <= month && month <= period.to;
    const pair = pairs.find((each) => each.month === month || each.counterpart === month);
    if (isInPeriod) states.fill(IN_PERIOD, first, first + DAY_SLOTS);
    if (pair)
      states.fill(isInPeriod ? IN_PERIOD | NOW : BEFORE, first, first + (pair.days ? pair.days + 1 : DAY_SLOTS));
  });
  return states;
}

/** Goes through each distributor's sales once, and gives the counts that every panel is read from. */
export function countSales(db, scope, period, measureName = 'units') {
  const months = emptyMonths(period);
  const censuses = scope.books.map((book) => takeCensus(book, { period, months, chains: scope.chains }));
  const grids = createGrids(scope, censuses);
  const measure = createMeasure(measureName, scope);
  const firstMonth = earlier(months[0].yearBefore, previousPeriod(period).from);
  const counts = {
    firstMonth,
    scope,
    period,
    months,
    censuses,
    grids,
    measure,
    qtyByState: new Float64Array(scope.anyRow * STATES),
  };

  let hasData = false;
  for (const census of censuses) {
    const ledger = loadLedger(db, census.book.sales, firstMonth);
    const dayStates = statesOfDays(ledger, census);
    const { hasSales, soldIn } = sumVolumes(ledger, census.book, dayStates, counts);
    addToMonths(months, census, { soldIn, buyersByMonth: countBuyers(ledger, census, dayStates, counts) });
    hasData ||= hasSales;
  }
  return { ...counts, ...readRows(grids, scope), hasData };
}
