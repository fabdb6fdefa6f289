import { createForecaster } from './forecaster.js';

/**
 * Forecasts a supplier's SKUs from their monthly quantities, which all end in the same month. Gives for each
 * `[{qty, low, high}]`, unrounded, or null with too little history.
 */
export function forecastAll(histories, { method = 'standard', horizon = 3 } = {}) {
  const { forecastWithRanges } = createForecaster(histories, method);
  return histories.map((history) => forecastWithRanges(history, horizon));
}
