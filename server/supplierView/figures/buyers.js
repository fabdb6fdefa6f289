import { DAY_BITS, forEachOutlet } from '../ledger.js';
import { STATES } from './tally.js';

// Copies that the compiler can treat as constants in the loop below, which runs for millions of lines.
const MONTH_SHIFT = DAY_BITS;
const CELL_SIZE = STATES;

const NOBODY = 2 ** 30;

/** Writes down in `cells` each product that an outlet has lines of, with the sets in which it bought it. Gives their count. */
function findPurchases({ keys, days, quantities, dayStates, lastBuyerIn, cells }, outlet, start, end) {
  let count = 0;
  let bought = 0;
  for (let line = start; line < end; line += 1) {
    if (quantities[line] > 0) {
      bought |= dayStates[days[line]];
      lastBuyerIn[days[line] >> MONTH_SHIFT] = outlet;
    }
    // No branch on a product's last line: the processor would keep guessing it wrong.
    const key = keys[line];
    cells[count] = Math.imul(key >> 1, CELL_SIZE) | bought;
    count += key & 1;
    bought &= (key & 1) - 1;
  }
  return count;
}

/** Tallies those purchases, but only in the sets in which the outlet is `eligible`. */
function tallyPurchases({ cells, firstCell, anyCell, ownTally }, count, eligible, chainTally) {
  const mask = -CELL_SIZE | eligible;
  let boughtAny = 0;
  for (let at = 0; at < count; at += 1) {
    const cell = (cells[at] & mask) - firstCell;
    ownTally[cell] += 1;
    chainTally[cell] += 1;
    boughtAny |= cell & eligible;
  }
  ownTally[anyCell + boughtAny] += 1;
  chainTally[anyCell + boughtAny] += 1;
}

/** Counts the outlet in each month of the chart in which it bought and whose counting day is within a span. */
function countInMonths({ lastBuyerIn, positions, monthDays, buyersByMonth }, outlet, from, until) {
  for (let at = 0; at < positions.length; at += 1) {
    const hasBought = ((lastBuyerIn[positions[at]] ^ outlet) - 1) >>> 31; // 1 if equal, again without a branch
    if (from <= monthDays[at] && monthDays[at] < until) buyersByMonth[at] += hasBought;
  }
}

/** Adds a distributor's buyers to the `grids`, and gives how many it had in each of the chart's `months`. */
export function countBuyers(ledger, { book, states, monthDays }, dayStates, { scope, months, grids }) {
  const { numbers, from, until } = book.activity;
  const { ownTally, chainTallies } = grids.talliesOf(book);
  // One position more than the ledger has months, which nobody buys in, stands for the months that it lacks.
  const slots = ledger.months.length + 1;
  const scan = {
    keys: ledger.keys,
    days: ledger.days,
    quantities: ledger.quantities,
    dayStates,
    monthDays,
    ownTally,
    cells: new Int32Array(scope.anyRow),
    firstCell: scope.firstProduct * CELL_SIZE,
    anyCell: scope.anyRow * CELL_SIZE,
    positions: new Int32Array(months.map(({ month }) => ledger.positionOf.get(month) ?? slots - 1)),
    lastBuyerIn: new Int32Array(slots).fill(NOBODY),
    buyersByMonth: new Int32Array(months.length),
  };

  let span = 0;
  forEachOutlet(ledger, book, (outlet, start, end) => {
    const count = findPurchases(scan, outlet, start, end);
    let eligible = 0;
    while (span < numbers.length && numbers[span] < outlet) span += 1;
    for (; span < numbers.length && numbers[span] === outlet; span += 1) {
      eligible |= states[span];
      countInMonths(scan, outlet, from[span], until[span]);
    }
    tallyPurchases(scan, count, eligible, chainTallies[book.chainOf[outlet]]);
  });
  return scan.buyersByMonth;
}
