import { hash } from 'node:crypto';
import { earlier, later, monthOf } from '../../domain/calendar.js';
import { reportsCountedOn } from '../../domain/coverage.js';
import { groupBy } from '../../domain/lists.js';
import { dayOfMonth, daysReportedSoFar } from '../../domain/periods.js';
import { ENTRY_LENGTH, latestSalesVersion, listSalesDays, readSales } from '../features/salesIndex/service.js';
import { buildLedger, DAY_SLOTS } from './ledger.js';
import { updateLedger } from './ledgerUpdate.js';
import { bytesOfArrays, remember } from './memory.js';

const BYTES_PER_DAY = 120;
const RECENT_MONTHS = 36;

/** The `{day, version}` parts of the sales index that count for a distributor: no hidden, undone or replaced report. */
function countedDays(db, distributor, { fromDay = distributor.firstDay, toDay = distributor.lastDay } = {}) {
  const { kind, bookId, firstDay, lastDay, reports } = distributor;
  if (!firstDay) return [];
  const days = listSalesDays(db, { bookId, fromDay: later(fromDay, firstDay), toDay: earlier(toDay, lastDay) });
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
  const published = reports.map(({ number, fromDay, toDay, overlap }) => number + overlap + fromDay + toDay);
  const stamp = [latestSalesVersion(db, bookId), firstDay, lastDay, shown, ...published].join();
  const daysByMonth = remember(db, {
    key: `days ${id}`,
    stamp,
    load: () => groupBy(countedDays(db, distributor), ({ day }) => monthOf(day)),
    bytesOf: (months) => [...months.values()].flat().length * BYTES_PER_DAY,
  });
  return { distributor, daysByMonth, stamp, shown };
}

const versionsOf = (days) => days.map(({ version }) => version).join();

/** Changes whenever the sales up to the end of `lastMonth` do, and not with later ones. */
export function stampUpTo(db, distributor, lastMonth) {
  const { daysByMonth, shown } = openSales(db, distributor);
  return hash(
    'sha1',
    shown + [...daysByMonth].flatMap(([month, days]) => (month <= lastMonth ? versionsOf(days) : [])),
  );
}

/** A ledger (see ledger.js) that reaches back to `fromMonth` at least. Few requests need a long history's early years. */
export function loadLedger(db, { distributor, daysByMonth, stamp, shown }, fromMonth = '') {
  const all = [...daysByMonth.keys()];
  const isRecent = all.length > RECENT_MONTHS && fromMonth >= all.at(-RECENT_MONTHS);
  const months = isRecent ? all.slice(-RECENT_MONTHS) : all;
  const partsOf = (month, position) =>
    daysByMonth.get(month).map(({ day, version }) => ({
      day: position * DAY_SLOTS + dayOfMonth(day),
      entries: readSales(db, version),
    }));
  return remember(db, {
    key: `${isRecent ? 'recent' : 'whole'} ledger ${distributor.id}`,
    stamp,
    load(stale) {
      const splitDay = daysReportedSoFar(distributor);
      const stamps = months.map((month) => `${shown} ${splitDay} ${versionsOf(daysByMonth.get(month))}`);
      let kept = 0;
      while (kept < months.length && stamps[kept] === stale?.stamps[kept]) kept += 1;
      const parts = months.flatMap((month, position) => (position < kept ? [] : partsOf(month, position)));
      const latest = buildLedger({ months, parts, productOf: distributor.products, splitDay });
      return { stamps, ledger: kept > 0 ? updateLedger(stale.ledger, latest, kept) : latest };
    },
    bytesOf: ({ ledger, stamps }) => bytesOfArrays(ledger) + bytesOfArrays(ledger.totals) + stamps.join().length,
  }).ledger;
}

function sumByProduct(db, days, productOf) {
  const totals = new Float64Array(productOf.reduce((highest, product) => Math.max(highest, product), -1) + 1);
  const isSold = new Uint8Array(totals.length);
  const products = [];
  for (const { version } of days) {
    const entries = readSales(db, version);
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

/** The net `units[i]` of each product numbered `products[i]` that sold in a month, or on some of its counted days. */
export function loadMonthTotals(db, { distributor, daysByMonth, shown }, month, days = daysByMonth.get(month)) {
  return remember(db, {
    key: `${days.length < daysByMonth.get(month).length ? 'part of' : 'whole'} ${month} ${distributor.id}`,
    stamp: shown + versionsOf(days),
    load: () => sumByProduct(db, days, distributor.products),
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
