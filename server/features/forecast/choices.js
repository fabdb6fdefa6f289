import { groupBy, sum } from '../../../domain/lists.js';
import { DEFAULT_METHOD, SHOWN_HISTORY_MONTHS } from '../../../domain/schemas/forecast.js';
import { loadProducts } from '../../supplierView/products.js';
import { loadOutlook } from './outlook.js';
import * as queries from './queries.js';

/** The outlook with the analysts' choices: `skuOf(product)` adds its `method` and own `figures` to its series. */
export function loadForecasts(ctx) {
  const { orgId } = ctx.actor;
  const { seriesOf, ...outlook } = loadOutlook(ctx);
  const usualMethod = queries.findDefaultMethod(ctx.db, orgId) ?? DEFAULT_METHOD;
  const methods = new Map(queries.listMethods(ctx.db, orgId));
  const stored = queries.listFiguresFrom(ctx.db, { orgId, month: outlook.months[0] });
  const figures = groupBy(stored, ({ productId }) => productId);

  const skuOf = (product) => ({
    product,
    months: outlook.months,
    method: methods.get(product.id) ?? usualMethod,
    figures: figures.get(product.id) ?? [],
    ...seriesOf(product),
  });
  return { ...outlook, skuOf };
}

/** The SKUs that are not archived, with the best seller of the last year first. */
export function activeSkus(ctx, { skuOf }) {
  const volumeOf = ({ history }) => sum(history.slice(-SHOWN_HISTORY_MONTHS).map(({ qty }) => qty));
  const active = loadProducts(ctx).bySku.filter((product) => product.active);
  const volumes = new Map(active.map(skuOf).map((sku) => [sku, volumeOf(sku)]));
  return [...volumes.keys()].sort((a, b) => volumes.get(b) - volumes.get(a));
}

export function shownHistory({ history }) {
  const shown = history.slice(-SHOWN_HISTORY_MONTHS);
  return shown.map((entry) => ({ estimated: entry.estimatedFor.length > 0, ...entry, qty: Math.round(entry.qty) }));
}

/**
 * Each coming month's `computed` figure, the analyst's `own` if there is one, and the `qty` that results. With too
 * little history nothing is computed, and so `qty` is null where there is no own figure either.
 */
export function comingMonths({ forecast, method, months, figures }) {
  const exact = forecast(method);
  return months.map((month, step) => {
    const computed = exact.length > 0 ? Math.round(exact[step]) : null;
    const figure = figures.find((one) => one.month === month);
    const own = figure ? { qty: figure.qty, reason: figure.reason, by: figure.author, at: figure.updatedAt } : null;
    return { month, qty: own?.qty ?? computed, computed, own };
  });
}

export const finalFigures = (sku) => comingMonths(sku).filter(({ qty }) => qty !== null);
