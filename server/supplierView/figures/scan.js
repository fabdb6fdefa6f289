import { DAY_BITS, DAY_SLOTS, forEachOutlet } from '../ledger.js';
import { BEFORE, IN_PERIOD, NOW, STATES } from './tally.js';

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

/**
 * Adds up one outlet's lines, and tallies it as a buyer in those of the sets `eligible` in which it bought. This runs
 * for millions of lines, so it uses masks where a branch would be one that the processor keeps guessing wrong.
 */
function scanOutlet(scan, start, end, eligible, chainTally) {
  const { keys, days, quantities, dayStates, firstProduct, perUnit, qtyByState, ownTally } = scan;
  const { qtyByMonth, volumeByMonth, boughtIn } = scan;
  const dayBits = DAY_BITS | 0;
  const states = STATES | 0;
  let bought = 0;
  let boughtAny = 0;
  let seen = 0;
  for (let line = start; line < end; line += 1) {
    const qty = quantities[line];
    const day = days[line];
    const key = keys[line];
    const state = dayStates[day];
    const month = day >> dayBits;
    const row = (key >> 1) - firstProduct;
    const cell = Math.imul(row, states);
    seen |= state;
    qtyByState[cell + state] += qty;
    qtyByMonth[month] += qty;
    volumeByMonth[month] += qty * perUnit[row];

    const ifPurchase = (0 - qty) >> 31;
    const isLastOfProduct = key & 1;
    boughtIn[month] |= ifPurchase;
    bought |= state & eligible & ifPurchase;
    ownTally[cell + bought] += isLastOfProduct;
    chainTally[cell + bought] += isLastOfProduct;
    boughtAny |= bought;
    bought &= isLastOfProduct - 1;
  }
  ownTally[scan.anyRow * states + boughtAny] += 1;
  chainTally[scan.anyRow * states + boughtAny] += 1;
  scan.seen |= seen;
}

/** Counts the outlet just scanned in each month of the chart in which it bought and that ends within a span of days. */
function countMonthlyBuyer({ boughtIn, positions, monthDays, buyersByMonth }, from, until) {
  for (let at = 0; at < positions.length; at += 1) {
    if (from <= monthDays[at] && monthDays[at] < until) buyersByMonth[at] += boughtIn[positions[at]] & 1;
  }
}

/**
 * Reads a distributor's ledger once. It adds to the `grids` and to `qtyByState`, which has a cell for each row, and gives
 * `hasSales` in the period, the `buyersByMonth` of the chart's `months`, and `soldIn(month)`.
 */
export function scanLedger(ledger, census, { scope, months, grids, measure, qtyByState }) {
  const { book, states, monthDays } = census;
  const { numbers, from, until } = book.activity;
  const { keys, days, quantities } = ledger;
  const { ownTally, chainTallies } = grids.talliesOf(book);
  // One position more than the ledger has months, which stays empty, stands for those that it lacks.
  const slots = ledger.months.length + 1;
  const positionOf = (month) => (ledger.months.indexOf(month) + slots) % slots;
  const positions = new Int32Array(months.map(({ month }) => positionOf(month)));
  const boughtIn = new Int32Array(slots);
  const scan = {
    keys,
    days,
    quantities,
    dayStates: statesOfDays(ledger, census),
    firstProduct: scope.firstProduct | 0,
    anyRow: scope.anyRow | 0,
    perUnit: measure.perUnit,
    positions,
    monthDays,
    qtyByState,
    ownTally,
    boughtIn,
    qtyByMonth: new Float64Array(slots),
    volumeByMonth: new Float64Array(slots),
    buyersByMonth: new Int32Array(months.length),
    seen: 0,
  };

  let firstSpan = 0;
  forEachOutlet(ledger, book, (outlet, start, end) => {
    while (firstSpan < numbers.length && numbers[firstSpan] < outlet) firstSpan += 1;
    let endSpan = firstSpan;
    let eligible = 0;
    for (; endSpan < numbers.length && numbers[endSpan] === outlet; endSpan += 1) eligible |= states[endSpan];

    scanOutlet(scan, start, end, eligible, chainTallies[book.chainOf[outlet]]);
    for (let span = firstSpan; span < endSpan; span += 1) countMonthlyBuyer(scan, from[span], until[span]);
    for (let at = 0; at < positions.length; at += 1) boughtIn[positions[at]] = 0;
  });

  return {
    hasSales: (scan.seen & IN_PERIOD) !== 0,
    buyersByMonth: scan.buyersByMonth,
    soldIn: (month) => ({ qty: scan.qtyByMonth[positionOf(month)], volume: scan.volumeByMonth[positionOf(month)] }),
  };
}
