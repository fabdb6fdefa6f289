import { earlier, firstDayOf, lastDayOf, later, monthOf } from './calendar.js';
import { reportsCountedOn } from './coverage.js';

// A month's total is `{day, fromDay, toDay}`: the sales of those days, all held on the one. Replacing only some of the
// days would lose it whole or leave it whole.

/** A file of monthly totals dates them all by their months' first days, or all by their last. */
export const lookLikeTotals = (days) =>
  days.length > 0 && [firstDayOf, lastDayOf].some((edgeOf) => days.every((day) => day === edgeOf(monthOf(day))));

/**
 * The totals among a report's `dates` that have rows. One that is dated by its month alone `isCertain`; in a file of only
 * first or only last days, they are a guess.
 */
export function monthTotalsOf(dates, range) {
  const allDays = dates.map(({ day }) => day);
  const byMonthAlone = dates.filter(({ fromDay, toDay }) => fromDay < toDay).map(({ day }) => day);
  const days = lookLikeTotals(allDays) ? allDays : byMonthAlone;
  return [...new Set(days)].sort().map((day) => ({
    day,
    isCertain: byMonthAlone.includes(day),
    fromDay: later(range.fromDay, firstDayOf(monthOf(day))),
    toDay: earlier(range.toDay, lastDayOf(monthOf(day))),
  }));
}

const holds = ({ fromDay, toDay }, day) => fromDay <= day && day <= toDay;

/**
 * The totals that replacing `range` would split, and so lose sales or count them twice: of the `published` reports'
 * `monthTotals`, and of the file's `ownTotals`. `saleDaysOf(month)` gives the days on which published sales count.
 */
export function splitTotals(range, { ownTotals, published, saleDaysOf }) {
  const ownDays = ownTotals.map(({ day }) => day);
  const isCut = ({ day, fromDay, toDay }) =>
    fromDay <= range.toDay &&
    toDay >= range.fromDay &&
    !(holds(range, fromDay) && holds(range, toDay)) &&
    !ownDays.includes(day);
  const theirs = published.flatMap((report) =>
    report.monthTotals.filter((total) => isCut(total) && reportsCountedOn(published, total.day).includes(report)),
  );
  // A file of a single date may well be that day's alone.
  const leavesSales = ({ day }) => saleDaysOf(monthOf(day)).some((saleDay) => !holds(range, saleDay));
  const own = ownTotals.length > 1 ? [ownTotals[0], ownTotals.at(-1)].filter(leavesSales) : [];
  return [...theirs, ...own];
}
