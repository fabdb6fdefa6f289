import { addMonths } from '../../../domain/calendar.js';
import { found } from '../../../domain/errors/index.js';
import { pastError } from '../../../domain/forecast/pastError.js';
import { recentChange, standardSteps } from '../../../domain/forecast/standard.js';
import { findProductBySku } from '../catalogue/service.js';
import { comingMonths, finalFigures, loadForecasts, shownHistory } from './choices.js';
import { byMethod } from './outlook.js';

function standardWorking({ history, months }, horizon) {
  const quantities = history.map(({ qty }) => qty);
  const { changes, average, applied } = recentChange(quantities);
  return {
    changes: changes.map((change, index) => ({ month: history.at(index - changes.length).month, change })),
    average,
    applied,
    steps: standardSteps(quantities, horizon).map((step, index) => ({ month: months[index], ...step })),
  };
}

export function figuresWithRanges(sku, horizon) {
  const ranges = sku.ranges(sku.method);
  if (ranges.length === 0) return [];
  return finalFigures(sku)
    .slice(0, horizon)
    .map((figure, step) => ({ ...figure, low: Math.round(ranges[step].low), high: Math.round(ranges[step].high) }));
}

export function skuForecast(ctx, { sku: code, method, horizon }) {
  const product = found(findProductBySku(ctx, code));
  const chosen = loadForecasts(ctx).skuOf(product);
  const sku = { ...chosen, method: method ?? chosen.method };
  const sold = new Map(sku.history.map(({ month, qty }) => [month, Math.round(qty)]));
  const withLastYear = (entry) => ({ ...entry, lastYear: sold.get(addMonths(entry.month, -12)) ?? null });

  const forecast = figuresWithRanges(sku, horizon).map(withLastYear);
  const history = shownHistory(sku).map(withLastYear);
  const figures = { sku: product.sku, name: product.name, method: sku.method, history, forecast };
  if (forecast.length === 0) return { ...figures, ownMonths: comingMonths(sku).slice(0, horizon) };

  const methods = byMethod((name) => ({
    next: Math.round(sku.forecast(name)[0]),
    error: pastError(sku.replay(name)),
    replay: sku.replay(name),
  }));
  return { ...figures, methods, working: standardWorking(sku, horizon) };
}
