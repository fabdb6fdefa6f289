import { randomUUID } from 'node:crypto';
import { addDays } from '../../../domain/calendar.js';
import { routeId } from '../../../domain/route.js';
import { PICTURE, PLACE } from './scene.js';

const plain = (s) => [s.supervisor];
const ofAgent = (s) => ({ agentId: s.agent.user.id });
const tomorrow = (s) => ({ ...ofAgent(s), date: addDays(s.today, 1), outletIds: [s.outletId] });

/** One record of each kind, and the deletion of a draft. */
async function syncing(s) {
  const { agent, outletId, today } = s;
  const [visitId, draftId] = [await s.visit(), await s.order('draft')];
  const { cursor, now } = await agent.post('/sync');
  const entry = (kind, record, more) => ({
    ...{ kind, record: { id: randomUUID(), ...record }, series: randomUUID(), step: 1, baseUpdatedAt: now },
    ...more,
  });
  const checkIn = { checkInAt: now, checkInLat: PLACE.lat, checkInLng: PLACE.lng, outletPlace: PLACE };
  const said = { notes: s.named('note'), offsiteReason: s.named('reason'), date: today };
  const lines = s.lines.map((line) => ({ ...line, price: 115 }));
  const records = [
    entry('outlet', s.outlet),
    entry('route', { id: routeId(agent.user.id, today), date: today, outletIds: [outletId] }),
    entry('visit', { outletId, status: 'done', ...checkIn, ...said, checkOutAt: now }, { notBefore: now }),
    entry('order', { visitId, state: 'submitted', lines, submittedAt: now }),
    entry('order', { id: draftId }, { deleted: true }),
    entry('position', { visitId, ...PLACE, at: now }),
  ];
  return [agent, { records, sentAt: now, cursor }, { historyOf: [outletId] }];
}

export const FIELD_WORK = {
  'POST /sync': syncing,
  'POST /photos': async (s) => [
    s.agent,
    { id: randomUUID(), visitId: await s.visit(), categoryId: s.categoryId, file: PICTURE },
  ],
  'GET /photos/:id': (s) => [s.agent, { id: s.photoId }],
  'DELETE /photos/:id': async (s) => [s.agent, { id: await s.photo() }],

  'GET /routes': [(s) => [s.supervisor, {}, ofAgent(s)], (s) => [s.agent, ofAgent(s)]],
  'PUT /routes': (s) => [s.supervisor, tomorrow(s)],
  'POST /routes/hand-over': async (s) => {
    await s.supervisor.put('/routes', tomorrow(s));
    return [s.supervisor, { ...tomorrow(s), toAgentId: s.colleague.user.id }];
  },
  'GET /routes/outlets': (s) => [s.supervisor, {}, { chainId: s.chainId, visitedBy: s.agent.user.id }],
  'GET /team': plain,
  'GET /team/positions': plain,
  'GET /team/paths': (s) => [s.supervisor, { agentIds: s.agent.user.id }],
  'GET /team/agents/:id': (s) => [s.supervisor, { id: s.agent.user.id }],
  'GET /team/agents/:id/photos': (s) => [
    s.supervisor,
    { id: s.agent.user.id },
    { categoryId: s.categoryId, chainId: s.chainId, span: 'week' },
  ],
  'GET /team/photos/:id': (s) => [s.supervisor, { id: s.photoId }],

  'GET /approvals': plain,
  'GET /approvals/orders': (s) => [s.supervisor, {}, { ...ofAgent(s), view: 'past' }],
  'GET /approvals/orders/:id': (s) => [s.supervisor, { id: s.orderId }, ofAgent(s)],
  'GET /approvals/export': (s) => [s.supervisor, { from: s.month(0), to: s.month(0) }, ofAgent(s)],
  'POST /orders/:id/approve': async (s) => [s.supervisor, { id: await s.order('submitted') }],
  'POST /orders/:id/reject': async (s) => [s.supervisor, { id: await s.order('submitted'), reason: s.named('debt') }],
  'POST /orders/:id/deliver': async (s) => [s.supervisor, { id: await s.order('approved') }],
  'POST /orders/approve': async (s) => [
    s.supervisor,
    { ids: [await s.order('submitted'), await s.order('submitted')] },
  ],
  'POST /orders/deliver': async (s) => [s.supervisor, { ids: [await s.order('approved'), await s.order('approved')] }],
  'GET /orders/:id/document': [(s) => [s.supervisor, { id: s.orderId }], (s) => [s.agent, { id: s.orderId }]],

  'GET /stock': plain,
  'GET /stock/export': plain,
  'GET /stock/:id/movements': (s) => [s.supervisor, { id: s.copyId }],
  'PUT /stock/levels': (s) => [s.supervisor, { levels: [{ productId: s.copyId, level: 'minStock', qty: 12 }] }],
  'POST /stock/counts': (s) => [s.supervisor, { id: randomUUID(), productId: s.copyId, qty: 7 }],
  'GET /purchase-suggestions': plain,
  'GET /purchase-orders': plain,
  'POST /purchase-orders': async (s) => [
    s.supervisor,
    { lines: s.lines, send: true },
    { id: await s.purchase('draft') },
  ],
  'GET /purchase-orders/:id': (s) => [s.supervisor, { id: s.purchaseId }],
  'GET /purchase-orders/:id/document': (s) => [s.supervisor, { id: s.purchaseId }],
  'DELETE /purchase-orders/:id': async (s) => [s.supervisor, { id: await s.purchase('draft') }],
  'POST /purchase-orders/:id/send': async (s) => [s.supervisor, { id: await s.purchase('draft') }],
  'POST /purchase-orders/:id/receive': async (s) => [
    s.supervisor,
    { id: await s.purchase('sent'), receiptId: randomUUID(), lines: s.lines },
  ],
  'POST /purchase-orders/:id/cancel': async (s) => [s.supervisor, { id: await s.purchase('sent') }],
};
