import { firstFrom, forEachRun, MONTH_BITS, MONTH_MASK } from '../ledger.js';
import { IN_PERIOD, STATES } from './tally.js';

// Copies that the compiler can treat as constants in the loops below.
const CELL_SIZE = STATES;
const PRODUCT_SHIFT = MONTH_BITS;
const MONTH_OF_KEY = MONTH_MASK;

function addLines(sums, { keys, values }, start, end) {
  const { states, firstMonth, endMonth, firstProduct, perUnit, qtyByState, qtyByMonth, volumeByMonth } = sums;
  let sold = 0;
  for (let line = start; line < end; line += 1) {
    const month = keys[line] & MONTH_OF_KEY;
    if (month < firstMonth || month >= endMonth) continue;
    const row = (keys[line] >> PRODUCT_SHIFT) - firstProduct;
    const qty = values[line];
    sold |= 1 << month;
    qtyByState[row * CELL_SIZE + states[month]] += qty;
    qtyByMonth[month] += qty;
    volumeByMonth[month] += qty * perUnit[row];
  }
  sums.sold |= sold;
}

const unitsBetween = ({ before, products: { length } }, at, month, endMonth) =>
  before[endMonth * length + at] - before[month * length + at];

function addTotalsByMonth(sums, totals, start, end) {
  const { firstMonth, endMonth, firstProduct, perUnit, qtyByMonth, volumeByMonth } = sums;
  const { products } = totals;
  for (let month = firstMonth; month < endMonth; month += 1) {
    let qty = 0;
    let volume = 0;
    for (let at = start; at < end; at += 1) {
      const units = unitsBetween(totals, at, month, month + 1);
      qty += units;
      volume += units * perUnit[products[at] - firstProduct];
    }
    qtyByMonth[month] = qty;
    volumeByMonth[month] = volume;
  }
}

/** Takes each run of months that have one state together. */
function addTotalsByState({ states, firstMonth, endMonth, firstProduct, qtyByState }, totals, start, end) {
  const { products } = totals;
  for (let month = firstMonth, next = month; month < endMonth; month = next) {
    while (next < endMonth && states[next] === states[month]) next += 1;
    for (let at = start; at < end; at += 1) {
      qtyByState[(products[at] - firstProduct) * CELL_SIZE + states[month]] += unitsBetween(totals, at, month, next);
    }
  }
}

function addTotals(sums, totals, product, measure) {
  const { products, sold, byMonth } = totals;
  const edgeOf = (number) => firstFrom(products, number, 0, products.length);
  const [start, end] = product ? [edgeOf(product.number), edgeOf(product.number + 1)] : [0, products.length];
  for (let at = start; at < end; at += 1) sums.sold |= sold[at];
  addTotalsByState(sums, totals, start, end);
  if (product || measure.name !== 'units') addTotalsByMonth(sums, totals, start, end);
  else for (const figures of [sums.qtyByMonth, sums.volumeByMonth]) figures.set(byMonth);
}

/** Sums the months that any panel shows, from `firstMonth` up to `endMonth`. `sold` has a bit for each with a sale. */
function sumReading({ ledger, states }, book, { scope, shownPeriod, measure, qtyByState }) {
  const { months, totals, lines } = ledger;
  const sums = {
    states,
    firstMonth: months.findLastIndex((month) => month < shownPeriod.from) + 1,
    endMonth: months.findLastIndex((month) => month <= shownPeriod.to) + 1,
    firstProduct: scope.firstProduct,
    perUnit: measure.perUnit,
    qtyByState,
    qtyByMonth: new Float64Array(months.length),
    volumeByMonth: new Float64Array(months.length),
    sold: 0,
  };
  if (scope.chain) forEachRun(ledger, book, (start, end) => addLines(sums, lines, start, end));
  else addTotals(sums, totals, scope.product, measure);
  return sums;
}

/**
 * Adds the sales inside the filters from a distributor's `readings` to `qtyByState`, which has a cell for each row. Gives
 * whether it `hasSales` in the period, and the `{qty, volume}` that it `soldIn(month)`.
 */
export function sumVolumes(readings, book, counts) {
  const byMonth = new Map();
  const soldIn = (month) => byMonth.get(month) ?? { qty: 0, volume: 0 };
  let hasSales = false;
  for (const reading of readings) {
    const { qtyByMonth, volumeByMonth, sold } = sumReading(reading, book, counts);
    reading.ledger.months.forEach((month, at) => {
      const { qty, volume } = soldIn(month);
      if (reading.isCharted) byMonth.set(month, { qty: qty + qtyByMonth[at], volume: volume + volumeByMonth[at] });
      if ((sold >> at) & 1 && reading.states[at] & IN_PERIOD) hasSales = true;
    });
  }
  return { hasSales, soldIn };
}
