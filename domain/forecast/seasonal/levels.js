import { slopeOf } from './trend.js';
import { totalOf, YEAR } from './year.js';

const HALF_YEAR = YEAR / 2;
const LOWEST_SHARE_AT_EDGE = 0.25;

/**
 * What each month of a history of a year or more would have sold with no season: the mean of the year around it.
 * The first and last six months have no such year, so the nearest one is carried out to them at its rate of growth.
 */
export function yearlyLevels(history) {
  const years = [];
  for (let end = YEAR; end <= history.length; end += 1) years.push(totalOf(history, end - YEAR, end) / YEAR);
  const last = years.length - 1;
  const span = Math.min(YEAR, last);
  const overall = slopeOf(history);
  const earlyGrowth = (years[span] - years[0] + overall) / (span + 1);
  const lateGrowth = (years[last] - years[last - span] + overall) / (span + 1);

  function yearFrom(start) {
    const nearest = Math.max(0, Math.min(last, start));
    const carried = years[nearest] + (start - nearest) * (start < 0 ? earlyGrowth : lateGrowth);
    return Math.max(carried, years[nearest] * LOWEST_SHARE_AT_EDGE);
  }
  return history.map((_, index) => (yearFrom(index - HALF_YEAR) + yearFrom(index - HALF_YEAR + 1)) / 2);
}
