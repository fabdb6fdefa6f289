import { earlier } from './calendar.js';

/** A record's next `updatedAt`. It is always after the last one, even within a millisecond or if the clock goes back. */
export function nextUpdatedAt(now, previous) {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}

/** When something happened by a phone's account, but never later than its arrival. */
export const eventTime = (now, claimed) => new Date(claimed ? earlier(new Date(claimed), now) : now).toISOString();

/** A copy of `records` in order of the day or instant that `timeOf` gives, the latest first. */
export const newestFirst = (records, timeOf) =>
  [...records].sort((a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a)));
