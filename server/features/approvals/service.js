import { documentUrl, orderWarnings, queueOf, VIEW_STATES } from '../../../domain/approvals.js';
import { monthOf } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { presentMonthOf } from '../../today.js';
import { downloadDocument } from '../documents/service.js';
import { approveOrders } from '../orders/service.js';
import { findNextId, findOrderIds } from './finding.js';
import * as queries from './queries.js';

// A queue's page holds a day's orders, so that they can be selected together.
const PAGE_SIZES = { waiting: 250, toDeliver: 250, past: 50 };
const LINES_ON_A_CARD = 2;

const warningsOf = (order, lines) => (order.state === 'submitted' ? orderWarnings(order, lines) : []);

/** An order with its lines, its visit and, while it waits for a decision, its warnings. */
function loadOrder({ db, actor }, id) {
  const order = found(queries.findOrder(db, { orgId: actor.orgId, id }));
  const lines = JSON.parse(order.lines);
  return { ...order, lines, warnings: warningsOf(order, lines), documentUrl: order.number && documentUrl(id) };
}

function summary(card) {
  const { id, version, state, number, outlet, address, agent, submittedAt, total, lineCount } = card;
  const [warnings, firstLines] = [warningsOf(card, JSON.parse(card.judged)), JSON.parse(card.firstLines)];
  return { id, version, state, number, outlet, address, agent, submittedAt, total, warnings, lineCount, firstLines };
}

export function listOrders(ctx, filters) {
  const { orgId, org } = ctx.actor;
  const { ids, next } = findOrderIds(ctx, filters, PAGE_SIZES[filters.view]);
  const cards = queries.listCards(ctx.db, { orgId, ids, linesOnACard: LINES_ON_A_CARD });
  return { items: cards.map(summary), next, currency: org.currency };
}

/** How long the queues are, and what the lists can be narrowed by. */
export function readOverview(ctx) {
  const { db, actor } = ctx;
  const { orgId } = actor;
  const count = (state) => queries.countOrders(db, { orgId, state });
  const firstDays = VIEW_STATES.past.map((state) => queries.firstSaleDay(db, { orgId, state }));
  return {
    counts: { waiting: count('submitted'), toDeliver: count('approved') },
    agents: queries.listAgents(db, orgId),
    firstMonth: firstDays.filter(Boolean).map(monthOf).sort()[0] ?? null,
    latestMonth: presentMonthOf(ctx),
  };
}

/** One order, with the `nextId` of the queue that it stands in, among one agent's orders if `agentId` is given. */
export function readOrder(ctx, { id, agentId }) {
  const order = loadOrder(ctx, id);
  const view = queueOf(order);
  const nextId = view ? findNextId(ctx, { view, agentId }, order) : null;
  return { ...order, nextId, currency: ctx.actor.org.currency };
}

/** Approves one order and gives it. Approving it again gives the same order and document. */
export function approveOrder(ctx, { id, version }) {
  approveOrders(ctx, { ids: [id], versions: [version] });
  const order = loadOrder(ctx, id);
  if (!order.number) throw new Problem(order.state === 'submitted' ? 'order_changed' : 'order_not_submitted');
  return order;
}

export function downloadOrderDocument(ctx, { id }) {
  const { orgId, role, personId } = ctx.actor;
  const { agentId } = found(queries.findOrder(ctx.db, { orgId, id }));
  found(role === 'supervisor' || agentId === personId);
  return downloadDocument(ctx, { kind: 'order', id });
}
