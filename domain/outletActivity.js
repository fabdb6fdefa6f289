import { addMonths, earlier, firstDayOf, later, monthOf, monthsBetween } from './calendar.js';

const THE_START = '0001-01-01';
const NO_END = '9999-12-31';

/** The `closedOn` of an outlet that was already closed in the list that brought it in, nobody knows since when. */
export const CLOSED_ON_ARRIVAL = THE_START;

// An outlet that first buys this soon was most likely there all along, and is no sign of growth.
const SETTLING_MONTHS = 6;

function firstActiveDay({ origin, addedOn }, { listed, firstNamed }, distributorsFirstDay) {
  if (origin === 'list' || listed) return THE_START;
  const added = origin === 'app' ? addedOn : NO_END;
  if (!firstNamed) return added;
  const month = monthOf(firstNamed);
  const wasAlwaysThere = monthsBetween(monthOf(distributorsFirstDay), month) < SETTLING_MONTHS;
  return wasAlwaysThere ? THE_START : earlier(added, firstDayOf(month));
}

/** The first closed day of an outlet that a list marks closed. */
export const closedAfter = (lastSaleMonth) => (lastSaleMonth ? firstDayOf(addMonths(lastSaleMonth, 1)) : THE_START);

function firstClosedDay({ closedOn }, { listedClosed, lastSaleMonth }) {
  if (closedOn === CLOSED_ON_ARRIVAL) return closedAfter(lastSaleMonth);
  const closed = closedOn ?? NO_END;
  return listedClosed ? earlier(closed, closedAfter(lastSaleMonth)) : closed;
}

/**
 * The runs of days on which an outlet is active, as `{from, until}`: `until` is the first day on which it is not.
 * - `outlet` is `{origin, addedOn, closedOn, closures}`, with past closures as `{closedOn, reopenedOn}`, oldest first.
 * - `reported` is what published reports say of it: `{listed, listedClosed, firstNamed, lastSaleMonth}`.
 */
export function activeSpans(outlet, reported, distributorsFirstDay) {
  const end = firstClosedDay(outlet, reported);
  const spans = [];
  let from = firstActiveDay(outlet, reported, distributorsFirstDay);
  for (const { closedOn, reopenedOn } of outlet.closures) {
    spans.push({ from, until: earlier(closedOn, end) });
    from = later(from, reopenedOn);
  }
  return [...spans, { from, until: end }].filter((span) => span.from < span.until);
}
