import { FEWEST_MONTHS } from '../schemas/forecast.js';
import { withRanges } from './range.js';
import { learnSeasonal } from './seasonal/index.js';
import { standardForecast } from './standard.js';

const REPLAYED_MONTHS = 12;

const LEARNERS = { standard: () => standardForecast, seasonal: learnSeasonal };

const without = (history, months) => history.slice(0, Math.max(0, history.length - months));

/** One method for one supplier's `histories`, which end in the same month. It learns only what it is asked for, once. */
export function createForecaster(histories, method) {
  if (!Object.hasOwn(LEARNERS, method)) throw new RangeError(`The method must be standard or seasonal, not ${method}`);
  const learnt = [];

  // Every SKU is cut back to the same month, so that none gives away another's future.
  function forecast(history, horizon, monthsAgo = 0) {
    if (history.length - monthsAgo < FEWEST_MONTHS) return null;
    learnt[monthsAgo] ??= LEARNERS[method](histories.map((other) => without(other, monthsAgo)));
    return learnt[monthsAgo](without(history, monthsAgo), horizon);
  }

  /** For each step ahead, what the method would have said of recent months, as `{index, forecast, actual}`. */
  function replay(history, horizon) {
    const steps = Array.from({ length: horizon }, () => []);
    for (let monthsAgo = REPLAYED_MONTHS; monthsAgo > 0; monthsAgo -= 1) {
      forecast(history, Math.min(horizon, monthsAgo), monthsAgo)?.forEach((qty, step) => {
        const index = history.length - monthsAgo + step;
        steps[step].push({ index, forecast: qty, actual: history[index] });
      });
    }
    return steps;
  }

  function forecastWithRanges(history, horizon) {
    const quantities = forecast(history, horizon);
    return quantities && withRanges(quantities, replay(history, horizon), history);
  }

  return { forecast, replay, forecastWithRanges };
}
