import { earlier, firstDayOf, lastDayOf, later, monthOf } from './calendar.js';
import { coverageOf } from './coverage.js';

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
 * The past months that `range` would leave partly reported, and the `split` ones (see monthTotals.js), with the range
 * that covers them whole. Null if none.
 */
export function wholeMonthsOffer(range, { published, split, today }) {
  const isCut = (month) => range.fromDay > firstDayOf(month) || range.toDay < lastDayOf(month);
  const isPartial = (month) => coverageOf([...published, range], firstDayOf(month), lastDayOf(month)) === 'partial';
  // The month in progress is whole as far as it has been reported.
  const endOf = (month) =>
    month < monthOf(today) ? lastDayOf(month) : [...published, range].map(({ toDay }) => toDay).reduce(later);

  const [first, last] = [monthOf(range.fromDay), monthOf(range.toDay)];
  const months = [...new Set([first, last])].filter(
    (month) => split.includes(month) || (month < monthOf(today) && isCut(month) && isPartial(month)),
  );
  if (months.length === 0) return null;
  return {
    months,
    fromDay: months.includes(first) ? firstDayOf(first) : range.fromDay,
    toDay: months.includes(last) ? endOf(last) : range.toDay,
    ...(split.length > 0 && { splitsTotal: true }),
  };
}
