import { mean } from '../lists.js';

// Four misses in five are smaller than this many average misses.
const MISSES_TO_COVER = 1.56;
const FEWEST_TRUSTED_MISSES = 6;
const ASSUMED_MISS_SHARE = 0.25;

function usualMiss(qty, replayed, level) {
  const misses = replayed.map(({ forecast, actual }) => Math.abs(forecast - actual));
  if (misses.length < FEWEST_TRUSTED_MISSES) return mean([...misses, ASSUMED_MISS_SHARE * Math.max(qty, level)]);
  // A busy month is missed by more than a quiet one, though not in proportion.
  const usual = mean(replayed.map(({ forecast }) => forecast));
  return mean(misses) * (usual > 0 ? Math.sqrt((2 * qty + usual) / (qty + 2 * usual)) : 1);
}

/**
 * Gives each of `quantities` the range that should hold four months in five, going by `replays`: for each step ahead,
 * the `{forecast, actual}` of recent months.
 */
export function withRanges(quantities, replays, history) {
  const level = mean(history.slice(-FEWEST_TRUSTED_MISSES).map(Math.abs));
  return quantities.map((qty, step) => {
    const margin = MISSES_TO_COVER * Math.max(...[0, step].map((at) => usualMiss(qty, replays[at], level)));
    return { qty, low: Math.max(0, qty - margin), high: qty + margin };
  });
}
