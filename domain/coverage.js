import { dayNumber, firstDayOf, lastDayOf, monthOf } from './calendar.js';

// A distributor here is `{kind, today, firstDay, endMonth, reports}`. Its `reports` are the published sales reports,
// oldest first, as `{number, fromDay, toDay, overlap}`, and `firstDay` is the first day that it has reported, if any.

const LONGEST_HARMLESS_GAP_DAYS = 4;

/** The reports that count on `day`: the newest that replaces it, and additions made since. */
export function reportsCountedOn(reports, day) {
  const covering = reports.filter(({ fromDay, toDay }) => fromDay <= day && day <= toDay);
  const newestReplacement = covering.findLastIndex(({ overlap }) => overlap === 'replace');
  return covering.slice(Math.max(0, newestReplacement));
}

/** How far `{fromDay, toDay}` ranges cover a run of days: 'reported', 'partial' or 'missing'. */
export function coverageOf(ranges, firstDay, lastDay) {
  if (ranges.some(({ fromDay, toDay }) => toDay >= lastDay && fromDay <= firstDay)) return 'reported';

  const touching = ranges
    .filter(({ fromDay, toDay }) => fromDay <= lastDay && toDay >= firstDay)
    .map(({ fromDay, toDay }) => [dayNumber(fromDay), dayNumber(toDay)])
    .sort(([a], [b]) => a - b);
  if (touching.length === 0) return 'missing';

  let firstUncovered = dayNumber(firstDay);
  for (const [from, to] of [...touching, [dayNumber(lastDay) + 1, Infinity]]) {
    if (from - firstUncovered > LONGEST_HARMLESS_GAP_DAYS) return 'partial';
    firstUncovered = Math.max(firstUncovered, to + 1);
  }
  return 'reported';
}

/** 'reported', 'partial' or 'missing'; or, where nothing is expected, 'notDue', 'notJoined' or 'ended'. */
export function monthStatus({ kind, today, firstDay, endMonth, reports }, month) {
  if (endMonth && month > endMonth) return 'ended';
  if (month >= monthOf(today)) return 'notDue';
  if (kind === 'linked') return firstDay && month >= monthOf(firstDay) ? 'reported' : 'notJoined';
  return coverageOf(reports, firstDayOf(month), lastDayOf(month));
}

/** Whether the distributor is late with all or part of a month. It owes none from before its first report. */
export function owesMonth(distributor, month) {
  const started = Boolean(distributor.firstDay) && month >= monthOf(distributor.firstDay);
  return started && ['missing', 'partial'].includes(monthStatus(distributor, month));
}
