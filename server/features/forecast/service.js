import { found, Problem } from '../../../domain/errors/index.js';
import { LONG_HORIZON } from '../../../domain/schemas/forecast.js';
import { Download } from '../../http/download.js';
import { inAnalyser } from '../../workers/pools.js';
import { findProductBySku } from '../catalogue/service.js';
import * as queries from './queries.js';

/**
 * What plans are made against: `{lastHistoryMonth, months, skus: [{product, history, owedMonths, forecast}]}`, for every
 * product. With no sales `lastHistoryMonth` is null, and the six `months` start with the present one. Call it in the
 * analyser.
 */
export { finalForecasts } from './reads.js';

export const listForecasts = inAnalyser(import.meta.url, './reads.js', 'listForecasts');
export const compareMethods = inAnalyser(import.meta.url, './reads.js', 'compareMethods');
export const skuForecast = inAnalyser(import.meta.url, './oneSku.js', 'skuForecast');

const forecastFile = inAnalyser(import.meta.url, './export.js', 'forecastFile');
export const exportForecast = async (ctx, input) => new Download(await forecastFile(ctx, input));

const keyOf = (ctx, sku) => ({ orgId: ctx.actor.orgId, productId: found(findProductBySku(ctx, sku)).id });

export function chooseMethod(ctx, { sku, method }) {
  queries.saveMethod(ctx.db, { ...keyOf(ctx, sku), method });
}

export function chooseMethodForAll({ db, actor: { orgId } }, { method }) {
  queries.deleteMethods(db, orgId);
  queries.saveDefaultMethod(db, { orgId, method });
}

export async function saveOwnFigure(ctx, { sku, ...figure }) {
  const { forecast, ownMonths = forecast } = await skuForecast(ctx, { sku, horizon: LONG_HORIZON });
  if (!ownMonths.some(({ month }) => month === figure.month)) {
    throw new Problem('month_not_forecast', { months: LONG_HORIZON });
  }
  const signed = { ...figure, updatedBy: ctx.actor.personId, updatedAt: ctx.now.toISOString() };
  await ctx.db.write(() => queries.saveFigure(ctx.db, { ...keyOf(ctx, sku), ...signed }));
}

export function removeOwnFigure(ctx, { sku, month }) {
  queries.deleteFigure(ctx.db, { ...keyOf(ctx, sku), month });
}
