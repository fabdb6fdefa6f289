import { MEAN_MONTHS, standardForecast } from './standard.js';

export function forecastAll(histories, { horizon = 3 } = {}) {
  return histories.map((history) =>
    history.length < MEAN_MONTHS ? null : standardForecast(history, horizon).map((qty) => ({ qty })),
  );
}
