import { earlier, firstDayOf, lastDayOf, monthOf } from './calendar.js';
import { coverageOf } from './coverage.js';
import { isOneTotal } from './periods.js';

const MOST_UNITS = 1_000_000_000;
const CASE_ROUNDING = 0.005;

/** The days that a row's date covers: one, or for a month alone all of it up to today. */
export function daysOf(date, today) {
  if (date !== monthOf(date)) return { fromDay: date, toDay: date };
  return { fromDay: firstDayOf(date), toDay: earlier(today, lastDayOf(date)) };
}

/** A row's units from its quantity and the units in one of those (1, or a case's), or the code of what is wrong. */
export function toUnits(quantity, pack) {
  if (!pack) return 'row_without_pack';
  const units = Math.round(quantity * pack);
  if (Math.abs(units) > MOST_UNITS) return 'cell_too_large';
  // Four bottles of a case of twelve are written as 0.33 cases.
  const allowed = pack === 1 ? 0 : CASE_ROUNDING * pack;
  return Math.abs(quantity * pack - units) <= allowed + 1e-9 ? units : 'row_not_whole';
}

/**
 * The past months that `range` would leave partly reported, with the range that covers them whole. Null if none. It
 * `splitsTotal` if it has part of a month that was published as one total, by that month's `saleDaysOf(month)`.
 */
export function wholeMonthsOffer(range, { publishedRanges, saleDaysOf, today }) {
  const coverage = (ranges, month) => coverageOf(ranges, firstDayOf(month), lastDayOf(month));
  const isCut = (month) => range.fromDay > firstDayOf(month) || range.toDay < lastDayOf(month);
  const isPartial = (month) => coverage([...publishedRanges, range], month) === 'partial';
  const isTotal = (month) => coverage(publishedRanges, month) === 'reported' && isOneTotal(month, saleDaysOf(month));

  const [first, last] = [monthOf(range.fromDay), monthOf(range.toDay)];
  const months = [...new Set([first, last])].filter(
    (month) => month < monthOf(today) && isCut(month) && (isPartial(month) || isTotal(month)),
  );
  if (months.length === 0) return null;
  return {
    months,
    fromDay: months.includes(first) ? firstDayOf(first) : range.fromDay,
    toDay: months.includes(last) ? lastDayOf(last) : range.toDay,
    ...(months.some(isTotal) && { splitsTotal: true }),
  };
}
