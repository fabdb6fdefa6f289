import { sum } from '../../lists.js';
import { slopeOf } from './trend.js';
import { slotOf, YEAR } from './year.js';

// How fast old months are forgotten. Each rate is tried, and those near the usual one start with more credit.
const RATES = [0.05, 0.1, 0.2, 0.35, 0.55, 0.8];
const USUAL_RATE = 0.2;
const CREDITS = RATES.map((rate) => Math.exp(-(Math.log(rate / USUAL_RATE) ** 2) / 2));

const SHARE_OF_TREND = 0.5;
const DOUBT_OF_TREND = 1000;
const SMALLEST_FACTOR = 0.02;

/**
 * Exponential smoothing: the `level` of sales without their season, the month that it is `centredOn`, and the total
 * `error` on the way. Sales and factors are smoothed apart, so a month that is nearly out of season cannot upset it.
 */
export function smooth(history, factors, rate) {
  let sales = history[0];
  let exposure = factors[0];
  let time = 0;
  let error = 0;
  for (let index = 1; index < history.length; index += 1) {
    error += Math.abs(history[index] - (sales / exposure) * factors[index]);
    sales = sales * (1 - rate) + history[index];
    exposure = exposure * (1 - rate) + factors[index];
    time = time * (1 - rate) + factors[index] * index;
  }
  return { level: sales / exposure, centredOn: time / exposure, error };
}

/** The recent level, carried on at half its long-run trend, with the season put back. */
export function smoothedForecast(history, season, horizon) {
  const { length } = history;
  const factors = history.map((_, index) => Math.max(SMALLEST_FACTOR, season[slotOf(index, length)]));
  const runs = RATES.map((rate) => smooth(history, factors, rate));
  const least = Math.min(...runs.map(({ error }) => error));
  const weights = runs.map(({ error }, at) => CREDITS[at] * (error > least ? least / error : 1) ** ((length - 1) / 2));
  const blend = (field) => sum(runs.map((run, at) => weights[at] * run[field])) / sum(weights);

  const [level, centredOn] = [blend('level'), blend('centredOn')];
  const slope = SHARE_OF_TREND * slopeOf(history, { factors, doubt: DOUBT_OF_TREND });
  return Array(horizon)
    .fill(0)
    .map((_, step) => Math.max(0, level + slope * (length + step - centredOn)) * season[step % YEAR]);
}
