import { found, Problem } from '../../../domain/errors/index.js';
import { nextUpdatedAt } from '../../../domain/instants.js';
import { groupBy } from '../../../domain/lists.js';
import { canMoveOrder } from '../../../domain/orders.js';
import { appendSales, ORDERS_SOURCE } from '../salesIndex/service.js';
import { moveStock } from '../stock/service.js';
import { promiseLines } from './decidingQueries.js';
import { issueOrderDocument } from './document.js';
import * as queries from './queries.js';

const loadOrder = ({ db, actor }, id) => found(queries.findOrder(db, { orgId: actor.orgId, id }));

const stamp = ({ actor, now }, order) => ({
  orgId: actor.orgId,
  id: order.id,
  personId: actor.personId,
  at: now.toISOString(),
  updatedAt: nextUpdatedAt(now, order.updatedAt),
});

/**
 * Approves those of the orders that are waiting, issues their documents and counts their lines as sales. `versions`
 * holds the `updatedAt` at which each was seen. Gives the `approvedIds` of this call, and as `passedOver` the
 * `{id, state}` of any that somebody else got to first or that has changed since. One that is gone has no state.
 */
export function approveOrders(ctx, { ids, versions = [] }) {
  const { db, actor } = ctx;
  const { orgId } = actor;
  const orders = [...new Set(ids)].map((id) => queries.findOrder(db, { orgId, id }) ?? { id, state: null });
  const seenAt = new Map(ids.map((id, index) => [id, versions[index]]));
  const isWaiting = ({ id, state, updatedAt }) =>
    canMoveOrder('supervisor', state, 'approved') && (seenAt.get(id) ?? updatedAt) === updatedAt;
  const waiting = orders.filter(isWaiting);

  for (const order of waiting) {
    issueOrderDocument(ctx, order);
    queries.storeDecision(db, { ...stamp(ctx, order), state: 'approved', rejectReason: null });
    promiseLines(db, { orgId, id: order.id, sign: 1 });
  }
  for (const [day, sold] of groupBy(waiting, (order) => order.saleDay)) {
    const triples = sold.flatMap(({ id, outletId }) => queries.listSaleTriples(db, { orgId, id, outletId }));
    appendSales(db, { bookId: orgId, day, source: ORDERS_SOURCE }, triples.flat());
  }
  return {
    approvedIds: waiting.map((order) => order.id),
    passedOver: orders.filter((order) => !isWaiting(order)).map(({ id, state }) => ({ id, state })),
  };
}

export function rejectOrder(ctx, { id, reason, version }) {
  const order = loadOrder(ctx, id);
  if (order.state === 'rejected') return;
  if (!canMoveOrder('supervisor', order.state, 'rejected')) throw new Problem('order_not_submitted');
  if (version && version !== order.updatedAt) throw new Problem('order_changed');
  queries.storeDecision(ctx.db, { ...stamp(ctx, order), state: 'rejected', rejectReason: reason });
}

/** Marks an order delivered and takes its lines out of stock, however little there is. */
export function deliverOrder(ctx, { id }) {
  const order = loadOrder(ctx, id);
  if (order.state === 'delivered') return;
  if (!canMoveOrder('supervisor', order.state, 'delivered')) throw new Problem('order_not_approved');
  const delivery = stamp(ctx, order);
  queries.storeDelivery(ctx.db, delivery);
  promiseLines(ctx.db, { ...delivery, sign: -1 });
  for (const { productId, qty } of queries.listLines(ctx.db, delivery)) {
    moveStock(ctx, { productId, kind: 'delivery', causeId: id, qty: -qty });
  }
}

export function deliverOrders(ctx, { ids }) {
  for (const id of ids) deliverOrder(ctx, { id });
}
