import { LONG_HORIZON } from '../../domain/schemas/forecast';
import { useDownload } from './useDownload';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useForecastSkus = () => useRead('/forecast/skus');

/** All six months at once, so that showing three or six needs no request. */
export const useForecast = (sku) =>
  useRead('/forecast', { sku, horizon: LONG_HORIZON }, { enabled: Boolean(sku), keepPrevious: true });

export const useMethodComparison = () => useRead('/forecast/methods');

export const useForecastExport = () => useDownload('/forecast/export');

export const useChooseMethod = () => useWrite((api, choice) => api.put('/forecast/method', choice));

export const useChooseMethodForAll = () =>
  useWrite((api, choice) => api.put('/forecast/methods', choice), { inline: true });

export const useSaveOwnFigure = (options) => useWrite((api, figure) => api.put('/forecast/figure', figure), options);

export const useRemoveOwnFigure = () => useWrite((api, key) => api.delete('/forecast/figure', key));
