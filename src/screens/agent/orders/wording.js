import { stepOf } from '../../../../domain/orderDraft';

/** A number of units as the agent counts it: in cases where those are `chosen` and it makes whole ones. */
export function counted(t, product, qty, chosen) {
  const step = stepOf(product, chosen);
  const unit = step > 1 && qty % step === 0 ? 'cases' : 'units';
  const count = qty / stepOf(product, unit);
  return { unit, count, unitName: t(`orders.unitNames.${unit}`, { count }) };
}

/** The last known stock, set against the `qty` that is being ordered. */
export function stockText(t, stock, qty) {
  if (stock <= 0) return t('orders.product.noStock');
  return t(qty > stock ? 'orders.product.shortStock' : 'orders.product.stock', { count: stock });
}

/** What an agent should know about a draft's line before submitting it, if anything. */
export function lineWarning(t, { active, price, stock }, qty) {
  if (!active) return t('orders.product.archivedLine');
  if (price === null) return t('orders.product.unpricedLine');
  return stock !== null && qty > stock ? stockText(t, stock, qty) : null;
}

/** Where an order stands and what happens next. */
export function standingText(t, { mine, agentName, state, syncState }) {
  if (!mine) return t('orders.standing.colleague', { name: agentName });
  return t(`orders.standing.${state === 'submitted' && syncState !== 'synced' ? 'unsent' : state}`);
}
