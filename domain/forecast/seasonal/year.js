export const YEAR = 12;

// A season is twelve factors around 1, the first of which is for the month after the history ends.
export const NO_SEASON = Array(YEAR).fill(1);

/** The place in a season of month `index` of a history of `length` months. */
export const slotOf = (index, length) => (index + (YEAR - 1) * length) % YEAR;

/** The total of the months from `start` up to `end`. Those before the history began count as nothing. */
export function totalOf(history, start, end) {
  let total = 0;
  for (let index = Math.max(0, start); index < end; index += 1) total += history[index];
  return total;
}
