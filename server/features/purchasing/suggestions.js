import { createHash } from 'node:crypto';
import { groupBy, indexBy, sum } from '../../../domain/lists.js';
import { compareNames } from '../../../domain/names.js';
import { suggestedQty, supplierKey } from '../../../domain/procurement.js';
import { readNeeds } from '../stock/service.js';
import { addOnOrder } from './onOrder.js';
import * as queries from './queries.js';

// Everyone is given the same id until an order takes it, so a suggestion that is sent twice is still one order.
// Deleted drafts go on counting, since the app keeps unsent changes under the id.
function nextOrderId(db, orgId, key, serial) {
  const id = createHash('sha256').update(`${orgId} ${key} ${serial}`).digest('hex').slice(0, 32);
  return queries.wasIdTaken(db, { orgId, id }) ? nextOrderId(db, orgId, key, serial + 1) : id;
}

const toLine = ({ linkId, supplierName, ...position }) => ({ ...position, suggestedQty: suggestedQty(position) });

const rank = ({ lines, supplierName }) => (lines.length > 0 ? 0 : 2) + (supplierName ? 0 : 1);

/**
 * Every supplier, first those from whom something should be bought. Each has the `orderId` for its next order, any
 * `draftId` that waits to be sent, and `lines` with their `suggestedQty` and the figures behind it.
 */
export function suggestPurchases(ctx) {
  const { db, actor } = ctx;
  const needs = readNeeds(ctx);
  const suggested = groupBy(addOnOrder(ctx, needs.low).filter(suggestedQty), supplierKey);
  const counts = [...queries.countBySupplier(db, actor.orgId), ...queries.countDeletedBySupplier(db, actor.orgId)];
  const ordered = groupBy(counts, supplierKey);
  const drafts = groupBy(queries.listDrafts(db, actor.orgId), supplierKey);

  const suppliers = [...indexBy(needs.suppliers, supplierKey)].map(([key, supplier]) => ({
    ...supplier,
    orderId: nextOrderId(db, actor.orgId, key, sum((ordered.get(key) ?? []).map(({ count }) => count))),
    draftId: drafts.get(key)?.[0].id ?? null,
    lines: (suggested.get(key) ?? []).map(toLine),
  }));
  suppliers.sort((a, b) => rank(a) - rank(b) || compareNames(a.supplierName, b.supplierName));
  return { suppliers, hasLevels: needs.hasLevels, currency: actor.org.currency };
}
