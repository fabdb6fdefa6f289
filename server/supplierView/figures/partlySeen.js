import { earlier, firstDayOf, later } from '../../../domain/calendar.js';
import { coverageOf } from '../../../domain/coverage.js';
import { sum } from '../../../domain/lists.js';
import { IN_PERIOD, totalIn } from './tally.js';

function joinedLate(censuses, period) {
  const firstDays = censuses.map(({ book }) => book.distributor.firstDay).filter(Boolean);
  if (firstDays.length === 0) return () => false;
  const start = later(firstDayOf(period.from), firstDays.reduce(earlier));
  return ({ firstDay }) =>
    firstDay > start && coverageOf([{ fromDay: firstDay, toDay: firstDay }], start, firstDay) !== 'reported';
}

/**
 * The ids of places whose sales are known for less of the period than the others': distributors that owe reports or
 * joined during it, and the chains that they, unlike the rest of the view, mostly serve.
 */
export function partlySeenPlaces({ censuses, chains, period, missing }) {
  const isNewcomer = joinedLate(censuses, period);
  const partial = censuses.filter(
    ({ book: { distributor } }) => isNewcomer(distributor) || missing.some(({ id }) => id === distributor.id),
  );
  if (partial.length === 0) return [];

  const outletsByChain = (some) =>
    chains.map((_, at) => sum(some.map(({ byChain }) => totalIn(byChain, at, IN_PERIOD))));
  const [theirs, all] = [outletsByChain(partial), outletsByChain(censuses)];
  const [theirTotal, total] = [sum(theirs), sum(all)];
  const isMostlyTheirs = (_, at) => theirs[at] * 2 >= all[at] && theirs[at] * total > theirTotal * all[at];
  return [...partial.map(({ book }) => book.distributor), ...chains.filter(isMostlyTheirs)].map(({ id }) => id);
}
