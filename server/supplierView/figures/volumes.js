import { forEachRun, MONTH_BITS, MONTH_MASK } from '../ledger.js';
import { IN_PERIOD, STATES } from './tally.js';

// Copies that the compiler can treat as constants in the loops below.
const CELL_SIZE = STATES;
const PRODUCT_SHIFT = MONTH_BITS;
const MONTH_OF_KEY = MONTH_MASK;

function addLines(sums, { keys, values }, start, end) {
  const { states, shown, firstProduct, perUnit, qtyByState, qtyByMonth, volumeByMonth } = sums;
  let sold = 0;
  for (let line = start; line < end; line += 1) {
    const month = keys[line] & MONTH_OF_KEY;
    if (((shown >> month) & 1) === 0) continue;
    const row = (keys[line] >> PRODUCT_SHIFT) - firstProduct;
    const qty = values[line];
    sold |= 1 << month;
    qtyByState[row * CELL_SIZE + states[month]] += qty;
    qtyByMonth[month] += qty;
    volumeByMonth[month] += qty * perUnit[row];
  }
  sums.sold |= sold;
}

function addTotals(sums, { products, units }, month, product) {
  const { firstProduct, perUnit, qtyByState } = sums;
  const start = product ? products.indexOf(product.number) : 0;
  const end = product ? start + 1 : products.length;
  if (((sums.shown >> month) & 1) === 0 || end === 0) return;
  const state = sums.states[month];
  let qty = 0;
  let volume = 0;
  for (let at = start; at < end; at += 1) {
    const row = products[at] - firstProduct;
    const sold = units[at];
    qtyByState[row * CELL_SIZE + state] += sold;
    qty += sold;
    volume += sold * perUnit[row];
  }
  sums.qtyByMonth[month] = qty;
  sums.volumeByMonth[month] = volume;
  sums.sold |= 1 << month;
}

/** `shown` and `sold` have a bit for each of the ledger's months that any panel shows, and that has a sale. */
function sumReading({ ledger, states }, book, { scope, shownPeriod, measure, qtyByState }) {
  const { months, totals, lines } = ledger;
  const isShown = (month) => shownPeriod.from <= month && month <= shownPeriod.to;
  const sums = {
    states,
    shown: months.reduce((bits, month, at) => (isShown(month) ? bits | (1 << at) : bits), 0),
    firstProduct: scope.firstProduct,
    perUnit: measure.perUnit,
    qtyByState,
    qtyByMonth: new Float64Array(months.length),
    volumeByMonth: new Float64Array(months.length),
    sold: 0,
  };
  if (scope.chain) forEachRun(ledger, book, (start, end) => addLines(sums, lines, start, end));
  else totals.forEach((ofMonth, month) => addTotals(sums, ofMonth, month, scope.product));
  return sums;
}

/**
 * Adds the sales inside the filters from a distributor's `readings` to `qtyByState`, which has a cell for each row. Gives
 * whether it `hasSales` in the period, and the `{qty, volume}` that it `soldIn(month)`.
 */
export function sumVolumes(readings, book, counts) {
  const byMonth = new Map();
  let hasSales = false;
  for (const reading of readings) {
    const { qtyByMonth, volumeByMonth, sold } = sumReading(reading, book, counts);
    reading.ledger.months.forEach((month, at) => {
      if (reading.isCharted) byMonth.set(month, { qty: qtyByMonth[at], volume: volumeByMonth[at] });
      if ((sold >> at) & 1 && reading.states[at] & IN_PERIOD) hasSales = true;
    });
  }
  return { hasSales, soldIn: (month) => byMonth.get(month) ?? { qty: 0, volume: 0 } };
}
