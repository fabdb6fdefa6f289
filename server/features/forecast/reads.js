import { pastError } from '../../../domain/forecast/pastError.js';
import { sum } from '../../../domain/lists.js';
import { loadProducts } from '../../supplierView/products.js';
import { activeSkus, comingMonths, finalFigures, loadForecasts, shownHistory } from './choices.js';
import { byMethod } from './outlook.js';

const isOwed = ({ estimatedFor, missingFor }) => estimatedFor.length + missingFor.length > 0;

export function finalForecasts(ctx) {
  const { lastHistoryMonth, months, skuOf } = loadForecasts(ctx);
  const skus = loadProducts(ctx)
    .bySku.map(skuOf)
    .map((sku) => ({
      product: sku.product,
      history: shownHistory(sku),
      owedMonths: sku.history.filter(isOwed).map(({ month }) => month),
      forecast: finalFigures(sku).map(({ month, qty }) => ({ month, qty })),
    }));
  return { lastHistoryMonth, months, skus };
}

export function listForecasts(ctx) {
  const forecasts = loadForecasts(ctx);
  const skus = activeSkus(ctx, forecasts).map((one) => {
    const { product, method, replay } = one;
    const [next] = comingMonths(one);
    const figure = { next: next.qty, isOwn: Boolean(next.own), error: pastError(replay(method)) };
    return { sku: product.sku, name: product.name, method, ...figure };
  });
  const { hasSales, lastHistoryMonth, partlyReportedMonth, months } = forecasts;
  return { hasSales, lastHistoryMonth, partlyReportedMonth, nextMonth: months[0], skus };
}

/** The past error of all SKUs together: by the methods that they have now, and if all had the same one. */
export function compareMethods(ctx) {
  const forecasts = loadForecasts(ctx);
  const skus = activeSkus(ctx, forecasts);
  const totalOf = (chosen) => ({
    error: pastError(chosen.flatMap(({ replay, method }) => replay(method))),
    next: sum(chosen.map((sku) => comingMonths(sku)[0].qty ?? 0)),
  });
  const methods = byMethod((method) => totalOf(skus.map((sku) => ({ ...sku, method }))));
  return { nextMonth: forecasts.months[0], now: totalOf(skus), methods };
}
