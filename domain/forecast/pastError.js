import { sum } from '../lists.js';

const LEANING_SHARE = 2 / 3;
const FEWEST_MONTHS_TO_LEAN = 3;

function leanOf(misses) {
  if (misses.length < FEWEST_MONTHS_TO_LEAN) return null;
  const usually = (sign) => misses.filter((miss) => miss * sign > 0).length >= misses.length * LEANING_SHARE;
  if (usually(1)) return 'high';
  return usually(-1) ? 'low' : null;
}

/**
 * How far off replayed `{forecast, actual}` months were: all misses as a `percent` of all sales, and a `lean` of 'high'
 * or 'low' where two months in three missed on that side. Null where there are no sales to measure against.
 */
export function pastError(replayed) {
  const sold = sum(replayed.map(({ actual }) => Math.abs(actual)));
  if (sold === 0) return null;
  const misses = replayed.map(({ forecast, actual }) => forecast - actual);
  return { percent: Math.round((1000 * sum(misses.map(Math.abs))) / sold) / 10, lean: leanOf(misses) };
}
