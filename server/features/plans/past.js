import { monthRange } from '../../../domain/calendar.js';
import { task } from '../../workers/pools.js';
import { byMonth, describeProduct, loadBasis, plansByProduct } from './basis.js';

const SOLD_BY_MONTH = task(import.meta.url, './sales.js', 'soldByMonth');

/**
 * Each plan of a period beside the forecast that it was made against and what was sold. Sales are `incomplete` where a
 * distributor still owes its report.
 */
export async function readPast(ctx, { from, to }) {
  const [{ products }, sold] = await Promise.all([
    loadBasis(ctx),
    ctx.workers.analyse(ctx, SOLD_BY_MONTH, { from, to }),
  ]);
  const plans = plansByProduct(ctx, { from, to });
  const months = monthRange(from, to);

  const skus = products.flatMap((product) => {
    const [planned, history] = [byMonth(plans.get(product.id)), byMonth(product.history)];
    const cells = months.map((month) => {
      const { qty = null, forecast = null } = planned.get(month) ?? {};
      const actual = sold.get(month)?.get(product.number) ?? (sold.has(month) || history.has(month) ? 0 : null);
      return { month, qty, forecast, actual, incomplete: product.owedMonths.includes(month) };
    });
    const matters = product.active || cells.some(({ qty, actual }) => qty !== null || actual);
    return matters ? [{ ...describeProduct(product), cells }] : [];
  });
  return { months, skus };
}
