import { earlier, later, monthOf } from '../../domain/calendar.js';
import { reportsCountedOn } from '../../domain/coverage.js';
import { ENTRY_LENGTH, listSalesDays, readSales } from '../features/salesIndex/service.js';

/** The `{day, version}` parts of the sales index that count for a distributor: no hidden, undone or replaced report. */
export function countedDays(db, distributor, { fromDay = distributor.firstDay, toDay = distributor.lastDay } = {}) {
  const { kind, bookId, firstDay, lastDay, reports } = distributor;
  if (!firstDay) return [];
  const days = listSalesDays(db, { bookId, fromDay: later(fromDay, firstDay), toDay: earlier(toDay, lastDay) });
  if (kind === 'linked') return days;
  return days.filter(({ day, source }) => reportsCountedOn(reports, day).some(({ number }) => number === source));
}

/** A distributor's net units as a Map from month to a Map from the supplier's product number to units. */
export function monthlySales(db, distributor, range) {
  const months = new Map();
  for (const { day, version } of countedDays(db, distributor, range)) {
    if (!months.has(monthOf(day))) months.set(monthOf(day), new Map());
    const units = months.get(monthOf(day));
    const entries = readSales(db, version);
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
      const product = distributor.products[entries[at + 1]];
      if (product >= 0) units.set(product, (units.get(product) ?? 0) + entries[at + 2]);
    }
  }
  return months;
}
