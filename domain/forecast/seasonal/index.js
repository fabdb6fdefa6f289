import { isSparse, yearWithGaps } from './gaps.js';
import { learnPooled } from './pooled.js';
import { ownSeason, sharedSeason } from './seasons.js';
import { smoothedForecast } from './smoothing.js';
import { YEAR } from './year.js';

const SHARE_OF_POOLED = 0.35;

// A month in which returns outweigh sales shows no demand.
const demandOf = (history) => (history.some((qty) => qty < 0) ? history.map((qty) => Math.max(0, qty)) : history);

/** Learns what a supplier's SKUs have in common, and gives the function that forecasts any one of them. */
export function learnSeasonal(histories) {
  const steady = histories.map(demandOf).filter((demand) => !isSparse(demand));
  const shared = sharedSeason(steady);
  const pooled = learnPooled(steady);

  return (history, horizon) => {
    const demand = demandOf(history);
    const year = yearWithGaps(demand);
    if (year) return Array.from({ length: horizon }, (_, step) => year[step % YEAR]);
    const smoothed = smoothedForecast(demand, ownSeason(demand, shared), horizon);
    return smoothed.map((qty, step) => qty + SHARE_OF_POOLED * ((pooled(demand, step) ?? qty) - qty));
  };
}
