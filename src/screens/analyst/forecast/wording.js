import { formatPercent } from '../../../utils/format';

export const errorPercent = (error) => formatPercent(error?.percent, 0);

/** "Off by 12% on average, and usually too high". */
export const errorInWords = (t, error) =>
  error ? t(`forecast.error.${error.lean ?? 'level'}`, { percent: errorPercent(error) }) : t('forecast.error.unknown');

export const methodName = (t, method) => t(`forecast.methods.${method}`);
