import { hash } from 'node:crypto';
import { monthOf } from '../../domain/calendar.js';
import { reportsCountedOn } from '../../domain/coverage.js';
import { groupBy, sum } from '../../domain/lists.js';
import { ENTRY_LENGTH, latestSalesVersion, listSalesDays, readSales } from '../features/salesIndex/service.js';
import { bytesOfArrays, remember } from './memory.js';

const BYTES_PER_DAY = 120;

/** The `{day, version}` parts of the sales index that count for a distributor: no hidden, undone or replaced report. */
function countedDays(db, { kind, bookId, firstDay, lastDay, reports }) {
  if (!firstDay) return [];
  const days = listSalesDays(db, { bookId, fromDay: firstDay, toDay: lastDay });
  if (kind === 'linked') return days;
  return days.filter(({ day, source }) => reportsCountedOn(reports, day).some(({ number }) => number === source));
}

/**
 * A distributor's sales as the supplier may see them: `daysByMonth`, oldest first, holds its counted days, and `stamp`
 * changes whenever its sales do. `shown` changes with the products that the supplier may see.
 */
export function openSales(db, distributor) {
  const { id, kind, bookId, firstDay, lastDay, reports, products } = distributor;
  const shown = kind === 'linked' ? hash('sha1', products) : '';
  const stamp = `${latestSalesVersion(db, bookId)} ${firstDay} ${lastDay} ${shown} ${reports.map(({ number }) => number)}`;
  const daysByMonth = remember(db, {
    key: `days ${id}`,
    stamp,
    load: () => groupBy(countedDays(db, distributor), ({ day }) => monthOf(day)),
    bytesOf: (months) => sum([...months.values()].map(({ length }) => length)) * BYTES_PER_DAY,
  });
  return { distributor, daysByMonth, stamp, shown };
}

/** Changes whenever what the supplier may see of these counted days does. */
export const stampOfDays = ({ shown }, days) => `${shown} ${days.map(({ version }) => version)}`;

/** Changes whenever the sales up to the end of `lastMonth` do, and not with later ones. */
export function stampUpTo(db, distributor, lastMonth) {
  const sales = openSales(db, distributor);
  const days = () => [...sales.daysByMonth].flatMap(([month, own]) => (month <= lastMonth ? own : []));
  return remember(db, {
    key: `stamp ${distributor.id}`,
    stamp: `${sales.stamp} ${lastMonth}`,
    load: () => hash('sha1', stampOfDays(sales, days())),
    bytesOf: ({ length }) => length,
  });
}

export const readDays = (db, days) => days.map(({ version }) => readSales(db, version));

/** From parts of the sales index: the net `units[i]` of each product numbered `products[i]` that sold. */
function sumByProduct(parts, productOf) {
  const totals = new Float64Array(productOf.reduce((highest, product) => Math.max(highest, product), -1) + 1);
  const isSold = new Uint8Array(totals.length);
  const products = [];
  for (const entries of parts) {
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
      const product = productOf[entries[at + 1]] ?? -1;
      if (product < 0) continue;
      if (!isSold[product]) products.push(product);
      isSold[product] = 1;
      totals[product] += entries[at + 2];
    }
  }
  return { products: new Int32Array(products), units: new Float64Array(products.map((product) => totals[product])) };
}

/** The `sumByProduct` of a month, or of some of its counted days. */
export function loadMonthTotals(db, sales, month, days = sales.daysByMonth.get(month)) {
  const { distributor, daysByMonth } = sales;
  return remember(db, {
    key: `${days.length < daysByMonth.get(month).length ? 'part of' : 'whole'} ${month} ${distributor.id}`,
    stamp: stampOfDays(sales, days),
    load: () => sumByProduct(readDays(db, days), distributor.products),
    bytesOf: bytesOfArrays,
  });
}

/** A distributor's net units as a Map from month to a Map from the supplier's product number to units. */
export function monthlySales(db, distributor, { fromDay = distributor.firstDay, toDay = distributor.lastDay } = {}) {
  const sales = openSales(db, distributor);
  const unitsByMonth = new Map();
  for (const [month, counted] of sales.daysByMonth) {
    const days = counted.filter(({ day }) => fromDay <= day && day <= toDay);
    if (days.length === 0) continue;
    const { products, units } = loadMonthTotals(db, sales, month, days);
    const unitsOf = new Map();
    products.forEach((product, at) => unitsOf.set(product, units[at]));
    if (unitsOf.size > 0) unitsByMonth.set(month, unitsOf);
  }
  return unitsByMonth;
}
