import { addMonths, earlier, firstDayOf, lastDayOf, later, monthOf, monthRange, monthsBetween } from './calendar.js';
import { coverageOf, monthStatus } from './coverage.js';
import { lookLikeTotals } from './monthTotals.js';

// A period is `{from, to}`, a run of months. A distributor is as in coverage.js, with `lastDay`, the last that counts.

const OPENING_MONTHS = 3;
const CHART_MONTHS = 12;

const lengthOf = ({ from, to }) => monthsBetween(from, to) + 1;
const endingWith = (to, length) => ({ from: addMonths(to, 1 - length), to });

export const dayOfMonth = (day) => Number(day.slice(8));

export const previousPeriod = (period) => endingWith(addMonths(period.from, -1), lengthOf(period));

/** The period, with enough months before it to show a year. */
export const chartPeriod = (period) => endingWith(period.to, Math.max(CHART_MONTHS, lengthOf(period)));

/** Three months where an end is left open. `latestMonth()` is asked only if both are. */
export function completePeriod({ from, to }, latestMonth) {
  if (from) return { from, to: to ?? addMonths(from, OPENING_MONTHS - 1) };
  return endingWith(to ?? latestMonth(), OPENING_MONTHS);
}

/** A period as long as an empty one, around the nearest of `monthsWithSales` (oldest first). Null if there are none. */
export function nearestPeriod(period, monthsWithSales) {
  const length = lengthOf(period);
  const before = monthsWithSales.findLast((month) => month < period.from);
  const after = monthsWithSales.find((month) => month > period.to);
  if (!after) return before ? endingWith(before, length) : null;
  if (before && monthsBetween(before, period.from) <= monthsBetween(period.to, after)) {
    return endingWith(before, length);
  }
  return endingWith(earlier(addMonths(after, length - 1), monthsWithSales.at(-1)), length);
}

/** Whether the distributor has reported any day of the period. */
export function hasReported({ kind, firstDay, lastDay, reports }, { from, to }) {
  if (!firstDay) return false;
  const [first, last] = [later(firstDayOf(from), firstDay), earlier(lastDayOf(to), lastDay)];
  if (first > last) return false;
  return kind === 'linked' || reports.some(({ fromDay, toDay }) => fromDay <= last && toDay >= first);
}

/** The day on which its active outlets are counted, or null if it has reported nothing or has ended by then. */
export function countingDay(distributor, period) {
  const day = earlier(lastDayOf(period.to), distributor.today);
  return day <= distributor.lastDay && hasReported(distributor, period) ? day : null;
}

/** How many days of the month in progress are reported: none if there is a gap among them. */
function daysReportedSoFar({ kind, today, reports }) {
  if (kind === 'linked') return dayOfMonth(today);
  const first = firstDayOf(monthOf(today));
  const last = earlier(today, reports.map(({ toDay }) => toDay).reduce(later, ''));
  return last >= first && coverageOf(reports, first, last) === 'reported' ? dayOfMonth(last) : 0;
}

/**
 * The period's months that compare like with like, as `{month, counterpart, days}`. `days` is set for the month in
 * progress: only that many days of each side count. `saleDaysOf(month)` gives the days on which it has sales.
 */
export function comparableMonths(
  distributor,
  period,
  saleDaysOf,
  statusOf = (month) => monthStatus(distributor, month),
) {
  const length = lengthOf(period);
  return monthRange(period.from, earlier(period.to, monthOf(distributor.today))).flatMap((month) => {
    const counterpart = addMonths(month, -length);
    if (statusOf(counterpart) !== 'reported') return [];
    const status = statusOf(month);
    if (status === 'reported') return [{ month, counterpart }];
    const days = status === 'notDue' ? daysReportedSoFar(distributor) : 0;
    // Nobody knows what the first days of a monthly total sold.
    if (days === 0 || (distributor.kind === 'file' && lookLikeTotals(saleDaysOf(counterpart)))) return [];
    return [{ month, counterpart, days }];
  });
}
