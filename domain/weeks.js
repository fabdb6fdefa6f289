import { addDays, dayNumber, firstDayOf, lastDayOf, monthOf } from './calendar.js';

export const SPANS = ['day', 'week', 'month'];

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day) => (((dayNumber(day) + 3) % 7) + 7) % 7;

export const daysFrom = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));

/** The same day of the week in each of the `count` weeks after `day`. */
export const followingWeeks = (day, count) => Array.from({ length: count }, (_, week) => addDays(day, 7 * (week + 1)));

/** The first and last day of the 'day', 'week' (from Monday) or 'month' that holds `day`. */
export function spanAround(span, day) {
  if (span === 'day') return { from: day, to: day };
  if (span === 'month') return { from: firstDayOf(monthOf(day)), to: lastDayOf(monthOf(day)) };
  const from = addDays(day, -weekdayOf(day));
  return { from, to: addDays(from, 6) };
}
