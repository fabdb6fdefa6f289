import { addDays, dayNumber, earlier, firstDayOf, lastDayOf, later, monthOf, monthRange } from './calendar.js';
import { coverageOf, monthStatus } from './coverage.js';
import { indexBy, sum } from './lists.js';

export const LOW_COVER_DAYS = 14;
const OLD_STOCK_DAYS = 45;

const SHORTEST_WINDOW_DAYS = 28;

const daysFromTo = (fromDay, toDay) => dayNumber(toDay) - dayNumber(fromDay) + 1;

function lastReportedDay(distributor) {
  const { kind, reports, lastDay } = distributor;
  if (kind === 'linked') return lastDay;
  const day = earlier(lastDay, reports.map((report) => report.toDay).reduce(later));
  return monthStatus(distributor, monthOf(day)) === 'reported' ? lastDayOf(monthOf(day)) : day;
}

function reportedDays({ kind, reports, firstDay }, fromDay, toDay) {
  if (kind === 'linked') return Math.max(0, daysFromTo(later(fromDay, firstDay), toDay));
  const days = Array.from({ length: daysFromTo(fromDay, toDay) }, (_, index) => addDays(fromDay, index));
  if (coverageOf(reports, fromDay, toDay) === 'reported') return days.length;
  return days.filter((day) => coverageOf(reports, day, day) === 'reported').length;
}

/**
 * The days that a distributor's recent rate of sale is taken from, or null if it has reported none: its last four
 * weeks, stretched back to the first of the month since files may date rows by month alone. `days` leaves out gaps.
 */
export function recentWindow(distributor) {
  if (!distributor.firstDay) return null;
  const toDay = lastReportedDay(distributor);
  const months = monthRange(monthOf(addDays(toDay, 1 - SHORTEST_WINDOW_DAYS)), monthOf(toDay));
  const days = sum(
    months.map((month) => reportedDays(distributor, firstDayOf(month), earlier(lastDayOf(month), toDay))),
  );
  return days > 0 ? { fromDay: firstDayOf(months[0]), toDay, days } : null;
}

/** Whole days that `qty` lasts if `sold` go in every `days`. Stock that is not selling has no such figure. */
export const daysOfCover = (qty, sold, days) => (sold > 0 ? Math.floor((qty * days) / sold) : null);

/** 'out', 'low', 'enough' or, with no recent sales, 'idle'. */
export function coverLevel(row) {
  if (row.daysOfCover === null) return 'idle';
  if (row.qty === 0) return 'out';
  return row.daysOfCover < LOW_COVER_DAYS ? 'low' : 'enough';
}

export const isRunningLow = (row) => ['out', 'low'].includes(coverLevel(row));

export const isOldStock = (day, today) => dayNumber(today) - dayNumber(day) > OLD_STOCK_DAYS;

// The screen and its export narrow the same rows in the same way.
export const stockSearchText = (row) => `${row.sku} ${row.name} ${row.distributor}`;

export const narrowStock = (rows, { distributorId, cover }) =>
  rows.filter((row) => (!distributorId || row.distributorId === distributorId) && (!cover || isRunningLow(row)));

/** Joins the rows of a stock reply to their products and distributors, which it names only once each. */
export function nameStock({ rows, products, distributors }) {
  const productOf = indexBy(products, ({ number }) => number);
  const distributorOf = indexBy(distributors, ({ id }) => id);
  return rows.map((row) => {
    const { sku, name, unitsPerCase } = productOf.get(row.productNumber);
    return { ...row, sku, name, unitsPerCase, distributor: distributorOf.get(row.distributorId).name };
  });
}
