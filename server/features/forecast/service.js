import { task } from '../../workers/pools.js';

const inReader = (name) => (ctx, input) => ctx.workers.read(ctx, task(import.meta.url, './reads.js', name), input);

/**
 * What plans are made against: `{lastHistoryMonth, months, skus: [{productId, history, forecast}]}`, for every product.
 * With no sales `lastHistoryMonth` is null, and the six `months` start with the present one.
 */
export const finalForecasts = inReader('finalForecasts');
export const skuForecast = inReader('skuForecast');
