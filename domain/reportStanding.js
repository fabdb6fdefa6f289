import { addDays, later, monthOf } from './calendar.js';

function coverEveryDay(ranges, { fromDay, toDay }) {
  let firstLeft = fromDay;
  for (const range of [...ranges].sort((a, b) => a.fromDay.localeCompare(b.fromDay))) {
    if (range.fromDay <= firstLeft) firstLeft = later(firstLeft, addDays(range.toDay, 1));
  }
  return firstLeft > toDay;
}

function replacementsOf({ number, fromDay, toDay }, reports) {
  const since = reports.slice(reports.findLastIndex((other) => other.number === number) + 1);
  return since.filter((other) => other.overlap === 'replace' && other.fromDay <= toDay && other.toDay >= fromDay);
}

/**
 * Whether a published report is 'counted' in full, or why not: 'replaced', 'partlyReplaced' or 'pastEnd'.
 * Its distributor is as in coverage.js, with its newest `stockReport`.
 */
export function reportStanding(report, { today, endMonth, reports, stockReport }) {
  const isPastEnd = (day) => endMonth !== null && monthOf(day) > endMonth;
  if (report.kind === 'outlets') return 'counted';
  if (report.kind === 'stock') {
    if (report.number !== stockReport.number) return 'replaced';
    return isPastEnd(today) ? 'pastEnd' : 'counted';
  }
  const replacements = replacementsOf(report, reports);
  if (coverEveryDay(replacements, report)) return 'replaced';
  if (isPastEnd(report.toDay)) return 'pastEnd';
  return replacements.length > 0 ? 'partlyReplaced' : 'counted';
}
