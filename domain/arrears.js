import { addMonths, earlier, later, monthOf, monthRange, monthsBetween } from './calendar.js';
import { owesMonth } from './coverage.js';

// What a supplier is waiting for. Distributors are as in coverage.js.

export const SILENT_MONTHS = 3;

export function owedMonths(distributor) {
  if (!distributor.firstDay) return [];
  const months = monthRange(monthOf(distributor.firstDay), monthOf(distributor.today));
  return months.filter((month) => owesMonth(distributor, month));
}

/** Whether it owes each of the last three months, and so may have stopped trading. */
export function hasGoneSilent(distributor) {
  const thisMonth = monthOf(distributor.today);
  const recent = monthRange(addMonths(thisMonth, -SILENT_MONTHS), addMonths(thisMonth, -1));
  return !distributor.endMonth && recent.every((month) => owesMonth(distributor, month));
}

/** The newest month for which any of its sales count, or null. */
export function latestMonthOf({ kind, today, firstDay, endMonth, reports }) {
  if (!firstDay) return null;
  const latest = monthOf(kind === 'linked' ? today : reports.map(({ toDay }) => toDay).reduce(later));
  return endMonth ? earlier(latest, endMonth) : latest;
}

/** The last month of a first look at who has reported: the present one, unless all reports are long past. */
export function openingMonth(distributors, thisMonth) {
  const latest = distributors.map(latestMonthOf).filter(Boolean).reduce(later, '');
  return latest && monthsBetween(latest, thisMonth) > SILENT_MONTHS ? addMonths(latest, 1) : thisMonth;
}
