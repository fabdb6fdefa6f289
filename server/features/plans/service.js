import { addMonths } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { indexBy } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { gapOf, PLANNING } from '../../../domain/plans.js';
import { task } from '../../workers/pools.js';
import { byMonth, loadBasis, plansByProduct } from './basis.js';
import { storeFigures } from './store.js';

const STORE_FIGURES = task(import.meta.url, './store.js', 'storeFigures');
const LONG_SAVE = 5000;

/** Every plan, and each of the next forecast months that still lacks one. */
export async function listPlans(ctx) {
  const { products, firstMonth } = await loadBasis(ctx);
  const stored = plansByProduct(ctx);
  const end = addMonths(firstMonth, PLANNING.monthsShown);

  const plans = products.flatMap((product) => {
    const planned = byMonth(stored.get(product.id));
    const months = new Set([...planned.keys(), ...Object.keys(product.forecast).filter((month) => month < end)]);
    return [...months].sort().map((month) => {
      const { qty = null, forecast: madeAgainst } = planned.get(month) ?? {};
      const forecast = month < firstMonth ? madeAgainst : (product.forecast[month] ?? null);
      return { sku: product.sku, month, qty, forecast, gap: gapOf(qty, forecast) };
    });
  });
  return { plans };
}

function checkedFigures({ products, oldestMonth: from, lastMonth: to }, kind, changes) {
  const bySku = indexBy(changes.length > 0 ? products : [], ({ sku }) => nameKey(sku));
  const figures = new Map();
  for (const { sku, month, qty, seen } of changes) {
    const product = bySku.get(nameKey(sku));
    if (!product) throw new Problem('plan_sku', { sku });
    if (month < from || month > to) throw new Problem('plan_month', { month, from, to });
    const key = product.id + month;
    if (figures.has(key) && figures.get(key).qty !== qty) throw new Problem('plan_repeated', { sku, month });
    figures.set(key, { kind, sku, month, qty, seen, productId: product.id, forecast: product.forecast[month] ?? null });
  }
  return [...figures.values()];
}

/** Stores plans and opening stocks, all or none. It takes its own write turn. */
export async function savePlans(ctx, { plans = [], stocks = [] }) {
  const basis = await loadBasis(ctx);
  const figures = [...checkedFigures(basis, 'plans', plans), ...checkedFigures(basis, 'stocks', stocks)];
  await (figures.length > LONG_SAVE ? ctx.workers.job(ctx, STORE_FIGURES, figures) : storeFigures(ctx, figures));
  return { saved: figures.length };
}
