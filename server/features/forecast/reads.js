import { addMonths, dayIn, lastDayOf, monthOf, monthRange } from '../../../domain/calendar.js';
import { found } from '../../../domain/errors/index.js';
import { buildHistories, historyMonths } from '../../../domain/forecast/history.js';
import { forecastAll } from '../../../domain/forecast/index.js';
import { LONG_HORIZON } from '../../../domain/schemas/forecast.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { monthlySales } from '../../supplierView/sales.js';
import { findProductBySku, listProducts } from '../catalogue/service.js';

export function finalForecasts(ctx) {
  const distributors = loadDistributors(ctx);
  const past = historyMonths(distributors);
  const lastHistoryMonth = past.at(-1) ?? null;
  const before = lastHistoryMonth ?? addMonths(monthOf(dayIn(ctx.actor.org.timeZone, ctx.now)), -1);
  const range = { toDay: lastDayOf(before) };
  const sources = distributors.map((distributor) => ({ distributor, sales: monthlySales(ctx.db, distributor, range) }));
  const histories = buildHistories(sources, past);
  const months = monthRange(addMonths(before, 1), addMonths(before, LONG_HORIZON));
  const skus = listProducts(ctx).products.map(({ id, number }) => {
    const history = histories.get(number) ?? [];
    const [points] = forecastAll([history.map(({ qty }) => qty)], { horizon: LONG_HORIZON });
    return {
      productId: id,
      history: history
        .slice(-12)
        .map(({ month, qty, estimatedFor }) => ({ month, qty: Math.round(qty), estimated: estimatedFor.length > 0 })),
      forecast: (points ?? []).map(({ qty }, index) => ({ month: months[index], qty: Math.round(qty) })),
    };
  });
  return { lastHistoryMonth, months, skus };
}

export function skuForecast(ctx, { sku, horizon }) {
  const { id } = found(findProductBySku(ctx, sku));
  const { history = [], forecast = [] } = finalForecasts(ctx).skus.find(({ productId }) => productId === id) ?? {};
  return { history, forecast: forecast.slice(0, horizon) };
}
