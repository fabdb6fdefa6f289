import { hash } from 'node:crypto';
import { firstDayOf, later, monthOf } from '../../domain/calendar.js';
import { reportsCountedOn } from '../../domain/coverage.js';
import { groupBy, sum } from '../../domain/lists.js';
import {
  ENTRY_LENGTH,
  firstDayWrittenSince,
  latestSalesVersion,
  listSalesDays,
} from '../features/salesIndex/service.js';
import { BYTES_PER_PART, readAdditions } from './additions.js';
import { bytesOfArrays, remember } from './memory.js';

/** The `{day, version}` parts of the sales index that count for a distributor: no hidden, undone or replaced report. */
function countedDays(db, { kind, bookId, firstDay, lastDay, reports }) {
  if (!firstDay) return [];
  const days = listSalesDays(db, { bookId, fromDay: firstDay, toDay: lastDay });
  if (kind === 'linked') return days;
  return days.filter(({ day, source }) => reportsCountedOn(reports, day).some(({ number }) => number === source));
}

const countedMonths = (db, distributor) => groupBy(countedDays(db, distributor), ({ day }) => monthOf(day));

/** Reads again only from the first month that has been written to. */
function updateMonths(db, distributor, { version, daysByMonth }) {
  const { bookId, firstDay } = distributor;
  const written = firstDayWrittenSince(db, { bookId, version });
  if (!written || !firstDay) return daysByMonth;
  const unchanged = [...daysByMonth].filter(([month]) => month < monthOf(written));
  const rest = { ...distributor, firstDay: later(firstDay, firstDayOf(monthOf(written))) };
  return new Map([...unchanged, ...countedMonths(db, rest)]);
}

/**
 * A distributor's sales as the supplier may see them: `daysByMonth`, oldest first, holds its counted days, and `stamp`
 * changes whenever its sales do. `shown` changes with the products that the supplier may see.
 */
export function openSales(db, distributor) {
  const { id, kind, bookId, firstDay, lastDay, reports, products } = distributor;
  const shown = kind === 'linked' ? hash('sha1', products) : '';
  const version = latestSalesVersion(db, bookId);
  const counted = `${firstDay} ${lastDay} ${reports.map(({ number }) => number)}`;
  const stamp = `${version} ${counted} ${shown}`;
  const { daysByMonth } = remember(db, {
    key: `days ${id}`,
    stamp,
    load: (kept) => ({
      version,
      counted,
      daysByMonth: kept?.counted === counted ? updateMonths(db, distributor, kept) : countedMonths(db, distributor),
    }),
    bytesOf: (value) => sum([...value.daysByMonth.values()].map(({ length }) => length)) * BYTES_PER_PART,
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

/** The net `units[i]` of each product numbered `products[i]` that sold, added to `earlier` ones. */
function sumByProduct(parts, productOf, earlier = { products: [] }) {
  const totals = new Float64Array(productOf.reduce((highest, product) => Math.max(highest, product), -1) + 1);
  const isSold = new Uint8Array(totals.length);
  const products = [...earlier.products];
  products.forEach((product, at) => {
    isSold[product] = 1;
    totals[product] = earlier.units[at];
  });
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
  const { distributor, daysByMonth, shown } = sales;
  function addTo(kept) {
    const additions = readAdditions(db, days, kept?.taken);
    if (!additions) return addTo();
    return { shown, taken: additions.taken, ...sumByProduct(additions.entriesOf(days), distributor.products, kept) };
  }
  return remember(db, {
    key: `${days.length < daysByMonth.get(month).length ? 'part of' : 'whole'} ${month} ${distributor.id}`,
    stamp: stampOfDays(sales, days),
    load: (kept) => (kept?.shown === shown ? addTo(kept) : addTo()),
    bytesOf: (totals) => bytesOfArrays(totals) + totals.taken.size * BYTES_PER_PART,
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
