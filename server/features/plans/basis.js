import { groupBy, indexBy } from '../../../domain/lists.js';
import { inSkuOrder } from '../../../domain/names.js';
import { planningMonths } from '../../../domain/plans.js';
import { presentMonthOf } from '../../today.js';
import { inAnalyser } from '../../workers/pools.js';
import { finalForecasts } from '../forecast/service.js';
import { listPlans } from './queries.js';

export const describeProduct = ({ sku, name, unitsPerCase }) => ({ sku, name, unitsPerCase });

export const plansByProduct = ({ db, actor }, period) =>
  groupBy(listPlans(db, { orgId: actor.orgId, ...period }), ({ productId }) => productId);

export const byMonth = (entries = []) => indexBy(entries, ({ month }) => month);
export const qtyByMonth = (entries = []) => Object.fromEntries(entries.map(({ month, qty }) => [month, qty]));

/** What plans are made against: the planning months, and every product with its `history` and final `forecast`. */
export function readBasis(ctx) {
  const { lastHistoryMonth, skus } = finalForecasts(ctx);
  const products = skus.map(({ product, history, owedMonths, forecast }) => ({
    history,
    owedMonths,
    forecast: qtyByMonth(forecast),
    ...product,
  }));
  return {
    ...planningMonths(lastHistoryMonth, presentMonthOf(ctx)),
    products: inSkuOrder(products),
  };
}

export const loadBasis = inAnalyser(import.meta.url, './basis.js', 'readBasis');
