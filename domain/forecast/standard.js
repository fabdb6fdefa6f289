import { mean } from '../lists.js';

const MEAN_MONTHS = 3;
const CHANGE_MONTHS = 6;
const LARGEST_CHANGE = 0.2;

/** The average month-on-month change of the last six months, and the same held to ±20%. */
export function recentChange(history) {
  const recent = history.slice(-CHANGE_MONTHS);
  const changes = recent.slice(1).map((qty, index) => (recent[index] > 0 ? qty / recent[index] - 1 : null));
  const counted = changes.filter((change) => change !== null);
  const average = counted.length > 0 ? mean(counted) : 0;
  return { changes, average, applied: Math.max(-LARGEST_CHANGE, Math.min(LARGEST_CHANGE, average)) };
}

/** Each coming month as `{from, mean, qty}`: the three months before it, their mean, and that mean after the change. */
export function standardSteps(history, horizon) {
  const { applied } = recentChange(history);
  const steps = [];
  let from = history.slice(-MEAN_MONTHS);
  while (steps.length < horizon) {
    const qty = mean(from) * (1 + applied);
    steps.push({ from, mean: mean(from), qty });
    from = [...from.slice(1), qty];
  }
  return steps;
}

export const standardForecast = (history, horizon) =>
  standardSteps(history, horizon).map(({ qty }) => Math.max(0, qty));
