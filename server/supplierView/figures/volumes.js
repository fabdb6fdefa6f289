import { DAY_BITS, forEachOutlet, linesOfProduct } from '../ledger.js';
import { IN_PERIOD, STATES } from './tally.js';

function addLines(sums, { keys, days, quantities }, start, end) {
  const { dayStates, isShown, firstProduct, perUnit, qtyByState, qtyByMonth, volumeByMonth } = sums;
  let seen = 0;
  for (let line = start; line < end; line += 1) {
    const qty = quantities[line];
    const state = dayStates[days[line]];
    const month = days[line] >> DAY_BITS;
    const row = (keys[line] >> 1) - firstProduct;
    seen |= state;
    qtyByState[row * STATES + state] += qty * isShown[month];
    qtyByMonth[month] += qty;
    volumeByMonth[month] += qty * perUnit[row];
  }
  sums.seen |= seen;
}

/**
 * Adds a distributor's sales inside the filters to `qtyByState`, which has a cell for each row. Gives whether it
 * `hasSales` in the period, and the `{qty, volume}` that it `soldIn(month)`.
 */
export function sumVolumes(ledger, book, dayStates, { scope, period, firstMonth, measure, qtyByState }) {
  const { months, totals } = ledger;
  const [qtyByMonth, volumeByMonth] = [new Float64Array(months.length), new Float64Array(months.length)];
  const { firstProduct } = scope;
  const isShown = new Uint8Array(months.map((month) => Number(firstMonth <= month && month <= period.to)));
  const sums = {
    dayStates,
    isShown,
    firstProduct,
    perUnit: measure.perUnit,
    qtyByState,
    qtyByMonth,
    volumeByMonth,
    seen: 0,
  };

  if (scope.chain) {
    forEachOutlet(ledger, book, (outlet, start, end) => addLines(sums, ledger, start, end));
  } else {
    const { start, end } = linesOfProduct(totals.keys, book.product, 0, totals.keys.length);
    addLines(sums, totals, start, end);
  }
  return {
    hasSales: (sums.seen & IN_PERIOD) !== 0,
    soldIn(month) {
      const position = ledger.positionOf.get(month) ?? -1;
      return position < 0 ? { qty: 0, volume: 0 } : { qty: qtyByMonth[position], volume: volumeByMonth[position] };
    },
  };
}
