import { found, Problem } from '../../../domain/errors/index.js';
import { canDeleteOrder, canMoveOrder, exactTotal } from '../../../domain/orders.js';
import { parseInput } from '../../../domain/schemas/common.js';
import { AGENT_RECORDS } from '../../../domain/schemas/sync.js';
import { canMoveVisit, hasBegun, judgeCheckIn, PHOTOS_PER_CATEGORY } from '../../../domain/visits.js';

// Each gives what the server would add to a record, and refuses what the server would, while the agent can still mend it.
const COMPLETE = {
  outlet: (outlet) => ({ code: '', active: true, ...outlet }),

  visit(visit, before, { get, own, today }) {
    if (before && !canMoveVisit(before.status, visit.status)) throw new Problem('visit_locked');
    if (before && hasBegun(before)) return visit;
    if (!hasBegun(visit)) return { ...visit, ...own, date: visit.date ?? today(), distanceM: null, noGps: false };
    const { lat, lng } = found(get('outlet', visit.outletId));
    const { noGps, distanceM } = judgeCheckIn({ lat: visit.checkInLat, lng: visit.checkInLng }, { lat, lng });
    return { ...visit, ...own, date: today(), distanceM, noGps, outletPlace: { lat, lng } };
  },

  order(order, before, { get, own, now }) {
    const state = before?.state ?? 'draft';
    if (!canMoveOrder('agent', state, order.state)) throw new Problem('order_locked', { state });
    const isDraft = order.state === 'draft';
    return {
      createdAt: now,
      documentUrl: null,
      documentNumber: null,
      ...order,
      ...own,
      outletId: found(get('visit', order.visitId) ?? before).outletId,
      total: exactTotal(order.lines),
      rejectReason: isDraft ? (before?.rejectReason ?? null) : null,
      submittedAt: isDraft ? null : (order.submittedAt ?? now),
    };
  },

  photo(photo, before, { get, where }) {
    const { outletId } = found(get('visit', photo.visitId));
    const limit = PHOTOS_PER_CATEGORY;
    const beside = where('photo', 'visitId', photo.visitId).filter(({ categoryId }) => categoryId === photo.categoryId);
    if (!before && beside.length >= limit) throw new Problem('photo_limit', { limit });
    return { chainId: get('outlet', outletId)?.chainId ?? null, remoteKey: null, ...photo };
  },
};

/** The whole record that results from an agent's `fields`. Throws a Problem if it breaks a rule. */
export function completeRecord(kind, fields, context) {
  const before = context.get(kind, fields.id);
  if (before?.mine === false) throw new Problem('forbidden');
  const { syncState, syncError, ...merged } = { ...before, ...fields };
  const record = { ...merged, ...parseInput(AGENT_RECORDS[kind], merged) };
  return COMPLETE[kind]?.(record, before, context) ?? record;
}

export function checkDeletion(kind, record) {
  if (kind === 'photo') return;
  if (kind !== 'order') throw new Problem('forbidden');
  if (!canDeleteOrder(record)) throw new Problem('order_not_draft', { state: record.state });
}
