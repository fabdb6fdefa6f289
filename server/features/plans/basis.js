import { groupBy, indexBy } from '../../../domain/lists.js';
import { compareNames } from '../../../domain/names.js';
import { planningMonths } from '../../../domain/plans.js';
import { presentMonthOf } from '../../today.js';
import { listProducts } from '../catalogue/service.js';
import { finalForecasts } from '../forecast/service.js';
import { listPlans } from './queries.js';

export const describeProduct = ({ sku, name, unitsPerCase }) => ({ sku, name, unitsPerCase });

export const plansByProduct = ({ db, actor }, period) =>
  groupBy(listPlans(db, { orgId: actor.orgId, ...period }), ({ productId }) => productId);

export const byMonth = (entries = []) => indexBy(entries, ({ month }) => month);
export const qtyByMonth = (entries = []) => Object.fromEntries(entries.map(({ month, qty }) => [month, qty]));

/** What plans are made against: the planning months, and every product with its `history` and final `forecast`. */
export async function loadBasis(ctx) {
  const { lastHistoryMonth, skus } = await finalForecasts(ctx);
  const forecasts = indexBy(skus, ({ productId }) => productId);
  const products = listProducts(ctx).products.sort((a, b) => compareNames(a.sku, b.sku));
  return {
    ...planningMonths(lastHistoryMonth, presentMonthOf(ctx)),
    products: products.map((product) => {
      const { history = [], forecast } = forecasts.get(product.id) ?? {};
      return { ...product, history, forecast: qtyByMonth(forecast) };
    }),
  };
}
