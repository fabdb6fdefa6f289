import { hash } from 'node:crypto';
import { earlier, later, monthOf } from '../../domain/calendar.js';
import { reportsCountedOn } from '../../domain/coverage.js';
import { groupBy } from '../../domain/lists.js';
import { latestSalesVersion, listSalesDays, readSales } from '../features/salesIndex/service.js';
import { bytesOfArrays, remember } from './memory.js';
import { buildBlock, EMPTY_BLOCK } from './salesBlock.js';

const BYTES_PER_DAY = 120;

/** The `{day, version}` parts of the sales index that count for a distributor: no hidden, undone or replaced report. */
export function countedDays(db, distributor, { fromDay = distributor.firstDay, toDay = distributor.lastDay } = {}) {
  const { kind, bookId, firstDay, lastDay, reports } = distributor;
  if (!firstDay) return [];
  const days = listSalesDays(db, { bookId, fromDay: later(fromDay, firstDay), toDay: earlier(toDay, lastDay) });
  if (kind === 'linked') return days;
  return days.filter(({ day, source }) => reportsCountedOn(reports, day).some(({ number }) => number === source));
}

/**
 * A distributor's sales as the supplier may see them:
 * - `months`, oldest first, in which it may have some;
 * - `blockOf(month, includesDay)`: a block (see salesBlock.js) of the month, or of the days that pass the test;
 * - `stamp`, which changes whenever they do.
 */
export function openSales(db, distributor) {
  const { id, kind, bookId, firstDay, lastDay, reports, products } = distributor;
  const visible = kind === 'linked' ? hash('sha1', products) : '';
  const published = reports.map(({ number, fromDay, toDay, overlap }) => number + overlap + fromDay + toDay);
  const stamp = [latestSalesVersion(db, bookId), firstDay, lastDay, visible, ...published].join();
  const partOf = (days) => ({ days, stamp: visible + days.map(({ version }) => version).join() });

  const parts = remember(db, {
    key: `days ${id}`,
    stamp,
    load() {
      const daysByMonth = groupBy(countedDays(db, distributor), ({ day }) => monthOf(day));
      return new Map([...daysByMonth].map(([month, days]) => [month, partOf(days)]));
    },
    bytesOf: (months) => [...months.values()].reduce((bytes, { days }) => bytes + days.length * BYTES_PER_DAY, 0),
  });

  function blockOf(month, includesDay) {
    const whole = parts.get(month);
    const part = whole && includesDay ? partOf(whole.days.filter(({ day }) => includesDay(day))) : whole;
    if (!part?.days.length) return EMPTY_BLOCK;
    const load = () =>
      buildBlock(
        part.days.map(({ version }) => readSales(db, version)),
        products,
      );
    const key = `sales ${id} ${month} ${part.days.length < whole.days.length ? 'part' : 'whole'}`;
    return remember(db, { key, stamp: part.stamp, load, bytesOf: bytesOfArrays });
  }

  return { months: [...parts.keys()], blockOf, stamp };
}

/** A distributor's net units as a Map from month to a Map from the supplier's product number to units. */
export function monthlySales(db, distributor, { fromDay = distributor.firstDay, toDay = distributor.lastDay } = {}) {
  const { months, blockOf } = openSales(db, distributor);
  const unitsByMonth = new Map();
  for (const month of months) {
    const { products, units } = blockOf(month, (day) => fromDay <= day && day <= toDay);
    const unitsOf = new Map();
    products.forEach((product, at) => unitsOf.set(product, units[at]));
    if (unitsOf.size > 0) unitsByMonth.set(month, unitsOf);
  }
  return unitsByMonth;
}
