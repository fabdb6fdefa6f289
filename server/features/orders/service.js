import { dayIn } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { eventTime, nextUpdatedAt } from '../../../domain/instants.js';
import { canDeleteOrder, canMoveOrder, exactTotal, sameLines } from '../../../domain/orders.js';
import { findOwnVisit } from '../visits/service.js';
import * as queries from './queries.js';

export { approveOrders, deliverOrder, deliverOrders, rejectOrder } from './deciding.js';
export { orderDocument } from './document.js';

function findOwnOrder({ db, actor }, id) {
  const order = queries.findOrder(db, { orgId: actor.orgId, id });
  if (order && order.agentId !== actor.personId) throw new Problem('not_found');
  return order;
}

// Submitting the same lines again is a repeat, and is answered with the order as it now stands.
function answerRepeat({ db, actor }, stored, given) {
  const lines = queries.listLines(db, { orgId: actor.orgId, id: stored.id });
  if (given.state === 'submitted' && sameLines(lines, given.lines)) return { ...stored, lines };
  throw new Problem('order_locked', { state: stored.state });
}

/** Takes an agent's whole order, as a draft or submitted, and gives it as stored. Its prices are never changed. */
export function saveOrder(ctx, given) {
  const { db, actor, now } = ctx;
  const { orgId } = actor;
  const { id, visitId, state, lines } = given;
  const stored = findOwnOrder(ctx, id);
  if (!canMoveOrder('agent', 'draft', state)) throw new Problem('forbidden');
  if (stored && !canMoveOrder('agent', stored.state, state)) return answerRepeat(ctx, stored, given);

  const submittedAt = state === 'submitted' ? eventTime(now, given.submittedAt) : null;
  const order = {
    id,
    visitId,
    outletId: found(findOwnVisit(ctx, visitId)).outletId,
    agentId: actor.personId,
    state,
    lines,
    total: exactTotal(lines),
    // The reason stays in view while the agent mends the order.
    rejectReason: submittedAt ? null : (stored?.rejectReason ?? null),
    submittedAt,
    saleDay: submittedAt && dayIn(actor.org.timeZone, submittedAt),
    updatedAt: nextUpdatedAt(now, stored?.updatedAt),
  };

  queries.storeOrder(db, { orgId, ...order });
  if (stored) queries.deleteLines(db, { orgId, id });
  found(queries.insertLines(db, { orgId, id }, lines));
  return order;
}

/** Deletes an agent's draft. One that is already gone is no error. */
export function deleteDraft(ctx, { id }) {
  const order = findOwnOrder(ctx, id);
  if (order && !canDeleteOrder(order)) throw new Problem('order_not_draft', { state: order.state });
  queries.deleteOrder(ctx.db, { orgId: ctx.actor.orgId, id });
}
