import { found } from '../../../domain/errors/index.js';
import { toCsv } from '../../tables/write.js';
import { findProductBySku } from '../catalogue/service.js';
import { activeSkus, comingMonths, loadForecasts, shownHistory } from './choices.js';
import { figuresWithRanges } from './oneSku.js';

const METHOD_NAMES = { standard: 'Standard', seasonal: 'Seasonal' };
const COLUMNS = Object.entries({
  SKU: ({ product }) => product.sku,
  Product: ({ product }) => product.name,
  Month: ({ month }) => month,
  Kind: ({ kind }) => kind,
  Units: ({ qty }) => qty,
  Method: ({ method }) => METHOD_NAMES[method],
  Computed: ({ computed }) => computed,
  'Likely from': ({ low }) => low,
  'Likely to': ({ high }) => high,
  'Own figure': ({ own }) => own?.qty,
  Reason: ({ own }) => own?.reason,
  'Set by': ({ own }) => own?.by,
  'Estimated for': ({ estimatedFor }) => estimatedFor?.join('; '),
  'Not reported by': ({ missingFor }) => missingFor?.join('; '),
});

function linesWithoutHistory(sku, horizon) {
  const owned = comingMonths(sku)
    .slice(0, horizon)
    .filter(({ own }) => own);
  return owned.length > 0 ? owned.map((figure) => ({ ...figure, kind: 'Forecast' })) : [{ kind: 'Not enough history' }];
}

function linesOf(sku, horizon) {
  const past = shownHistory(sku).map((entry) => ({ ...entry, kind: entry.estimated ? 'Estimate' : 'Sales' }));
  const coming = figuresWithRanges(sku, horizon).map((figure) => ({ ...figure, kind: 'Forecast', method: sku.method }));
  const lines = [...past, ...(coming.length > 0 ? coming : linesWithoutHistory(sku, horizon))];
  return lines.map((line) => ({ ...line, product: sku.product }));
}

export function forecastFile(ctx, { sku, horizon }) {
  const product = sku && found(findProductBySku(ctx, sku));
  const forecasts = loadForecasts(ctx);
  const skus = product ? [forecasts.skuOf(product)] : activeSkus(ctx, forecasts);
  const lines = skus.flatMap((one) => linesOf(one, horizon));
  const rows = lines.map((line) => COLUMNS.map(([, cellOf]) => cellOf(line) ?? null));
  return {
    name: `forecast-${product ? product.sku : 'all'}-${forecasts.months[0]}.csv`,
    body: toCsv([COLUMNS.map(([heading]) => heading), ...rows]),
  };
}
