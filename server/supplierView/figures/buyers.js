import { firstFrom, MONTH_BITS, MONTH_MASK, MOST_MONTHS } from '../ledger.js';
import { BEFORE, IN_PERIOD, NOW, STATES } from './tally.js';

// Copies that the compiler can treat as constants in the loops below, which run for millions of purchases.
const CELL_SIZE = STATES;
const PERIOD_BIT = IN_PERIOD;
const NOW_BIT = NOW;
const BEFORE_BIT = BEFORE;

/** A reader of a ledger's purchases. `inPeriod`, `now` and `before` have a bit for each of its months in that set. */
function openScan({ ledger, states, isCharted }, chartMonths, product) {
  const { months, purchases } = ledger;
  const monthsIn = (set) => states.reduce((bits, state, month) => (state & set ? bits | (1 << month) : bits), 0);
  const bitOf = ({ month }) => (isCharted && months.includes(month) ? 1 << months.indexOf(month) : 0);
  const firstCounted = states.findIndex(Boolean);
  return {
    ledger,
    keys: product ? Int32Array.of(product.number) : purchases.keys,
    values: product ? Int32Array.of(0) : purchases.values,
    inPeriod: monthsIn(IN_PERIOD),
    now: monthsIn(NOW),
    before: monthsIn(BEFORE),
    lowestCounted: 1 << (firstCounted < 0 ? MOST_MONTHS : firstCounted),
    chartBits: new Int32Array(chartMonths.map(bitOf)),
    sameMonths: null,
    next: 0,
    start: 0,
    end: 0,
    bought: 0,
  };
}

function monthsBought({ starts, keys, values }, at, product) {
  let months = 0;
  const end = starts[at + 1];
  const first = firstFrom(keys, product << MONTH_BITS, starts[at], end);
  for (let line = first; line < end && keys[line] >> MONTH_BITS === product; line += 1) {
    if (values[line] > 0) months |= 1 << (keys[line] & MONTH_MASK);
  }
  return months;
}

/** Moves a scan on to an outlet's purchases: all of them, or that of one product. Gives the months that they are in. */
function moveTo(scan, outlet, product) {
  const { outlets, bought, lines, purchases } = scan.ledger;
  let at = scan.next;
  while (at < outlets.length && outlets[at] < outlet) at += 1;
  scan.next = at;
  if (at === outlets.length || outlets[at] !== outlet) {
    scan.end = scan.start;
    scan.bought = 0;
  } else if (product >= 0) {
    scan.end = 1;
    scan.bought = monthsBought(lines, at, product);
    scan.values[0] = scan.bought;
  } else {
    scan.start = purchases.starts[at];
    scan.end = purchases.starts[at + 1];
    scan.bought = bought[at];
  }
  return scan.bought;
}

// No branches, which the processor would keep guessing wrong.
const bitIfAny = (months, bit) => ((0 - months) >> 31) & bit;
const stateOf = (months, inPeriod, now, before) =>
  bitIfAny(months & inPeriod, PERIOD_BIT) | bitIfAny(months & now, NOW_BIT) | bitIfAny(months & before, BEFORE_BIT);

/** Marks in `carried`, for each product, the sets in which the scan's outlet bought it. */
function carry(scan, { carried, firstProduct }) {
  const { keys, values, start, end, inPeriod, now, before, lowestCounted } = scan;
  for (let at = start; at < end && values[at] >= lowestCounted; at += 1) {
    carried[keys[at] - firstProduct] |= stateOf(values[at], inPeriod, now, before);
  }
}

/** Tallies the outlet's products in the `eligible` sets that they are carried in or, if `isMain`, bought in. */
function tallyPurchases(scan, isMain, { carried, firstProduct, ownTally }, eligible, chainTally) {
  const { keys, values, start, end, inPeriod, now, before, lowestCounted } = scan;
  const counted = isMain ? eligible : 0;
  let states = 0;
  for (let at = start; at < end && values[at] >= lowestCounted; at += 1) {
    const row = keys[at] - firstProduct;
    const state = (stateOf(values[at], inPeriod, now, before) & counted) | (carried[row] & eligible);
    const cell = Math.imul(row, CELL_SIZE) | state;
    carried[row] = 0;
    ownTally[cell] += 1;
    chainTally[cell] += 1;
    states |= state;
  }
  return states;
}

/** A product in several ledgers must count once. So the others' purchases are carried to the main one, which is first. */
function tallyOutlet(scans, tallies, eligible, chainTally) {
  for (let at = 1; at < scans.length; at += 1) carry(scans[at], tallies);
  let states = 0;
  for (let at = 0; at < scans.length; at += 1) {
    states |= tallyPurchases(scans[at], at === 0, tallies, eligible, chainTally);
  }
  tallies.ownTally[tallies.anyCell + states] += 1;
  chainTally[tallies.anyCell + states] += 1;
}

/** Counts the outlet in each month of the chart in which it bought and whose counting day is within a span. */
function countInMonths(scan, { monthDays, buyersByMonth }, from, until) {
  const { sameMonths, chartBits } = scan;
  // A month that is in both a ledger and its supplement counts once.
  const bought = sameMonths ? scan.bought & ~sameMonths.bought : scan.bought;
  if (bought === 0) return;
  for (let at = 0; at < chartBits.length; at += 1) {
    const day = monthDays[at];
    if (from <= day && day < until) buyersByMonth[at] += bitIfAny(bought & chartBits[at], 1);
  }
}

/** Adds the buyers in a distributor's `readings` to the `grids`, and gives how many it had in each of the chart's `months`. */
export function countBuyers(readings, { book, states, monthDays }, { scope, months, grids }) {
  const { chainOf, wantedChains } = book;
  const { numbers, from, until } = book.activity;
  const product = scope.product?.number ?? -1;
  const scans = readings
    .map((reading) => openScan(reading, months, scope.product))
    .sort((a, b) => b.keys.length - a.keys.length);
  scans.forEach((scan, at) => {
    scan.sameMonths = scans.slice(0, at).find(({ ledger }) => ledger.months === scan.ledger.months) ?? null;
  });
  const { ownTally, chainTallies } = grids.talliesOf(book);
  const tallies = {
    ownTally,
    monthDays,
    firstProduct: scope.firstProduct,
    anyCell: scope.anyRow * CELL_SIZE,
    carried: new Uint8Array(scope.anyRow),
    buyersByMonth: new Int32Array(months.length),
  };

  for (let span = 0, end = 0; span < numbers.length; span = end) {
    const outlet = numbers[span];
    let eligible = 0;
    for (; end < numbers.length && numbers[end] === outlet; end += 1) eligible |= states[end];
    if (wantedChains[chainOf[outlet]] === 0) continue;
    let bought = 0;
    for (let at = 0; at < scans.length; at += 1) bought |= moveTo(scans[at], outlet, product);
    if (bought === 0) continue;

    tallyOutlet(scans, tallies, eligible, chainTallies[chainOf[outlet]]);
    for (; span < end; span += 1) {
      for (let at = 0; at < scans.length; at += 1) countInMonths(scans[at], tallies, from[span], until[span]);
    }
  }
  return tallies.buyersByMonth;
}
