import { dayIn } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { indexBy } from '../../../domain/lists.js';
import { exactTotal, sameLines } from '../../../domain/orders.js';
import { outstandingQty, supplierKey } from '../../../domain/procurement.js';
import { moveStock } from '../stock/service.js';
import * as queries from './queries.js';

export { RECEIVED } from './queries.js';
export { suggestPurchases } from './suggestions.js';

// Each step gives the purchase order as it then stands, and changes nothing when it is repeated.

function findPurchase({ db, actor }, id) {
  const key = { orgId: actor.orgId, id };
  const purchase = queries.findPurchase(db, key);
  return purchase && { ...purchase, lines: queries.listLines(db, key) };
}

function writeDraft({ db, actor, now }, { id, lines }) {
  const key = { orgId: actor.orgId, id };
  const sourceOf = (productId) => found(queries.findSource(db, { ...key, productId }));
  const priced = lines.map(({ productId, qty }) => ({ productId, qty, ...sourceOf(productId) }));
  const [first] = priced;
  const stray = priced.find((line) => supplierKey(line) !== supplierKey(first));
  if (stray) throw new Problem('mixed_suppliers', { sku: stray.sku });
  exactTotal(priced);

  queries.storeDraft(db, { ...key, linkId: first.linkId, supplierName: first.supplierName, at: now.toISOString() });
  queries.deleteLines(db, key);
  priced.forEach((line, position) => queries.insertLine(db, { ...line, ...key, position }));
}

function moveTo({ db, actor }, purchase, state) {
  queries.setState(db, { orgId: actor.orgId, id: purchase.id, state });
  return { ...purchase, state };
}

const locked = ({ state }) => new Problem('purchase_locked', { state });

/** Takes a whole draft. Its supplier and prices follow from its products. */
export function savePurchase(ctx, draft) {
  const stored = findPurchase(ctx, draft.id);
  if (stored && stored.state !== 'draft') {
    if (sameLines(stored.lines, draft.lines, ['productId', 'qty'])) return stored;
    throw locked(stored);
  }
  writeDraft(ctx, draft);
  return findPurchase(ctx, draft.id);
}

export function sendPurchase(ctx, { id }) {
  const purchase = found(findPurchase(ctx, id));
  if (purchase.sentAt) return purchase;
  if (purchase.state !== 'draft') throw locked(purchase);
  // Prices and links may have changed since the draft was saved.
  writeDraft(ctx, purchase);
  queries.markSent(ctx.db, { orgId: ctx.actor.orgId, id, at: ctx.now.toISOString() });
  return findPurchase(ctx, id);
}

function arrivals(purchase, lines) {
  if (!lines) return purchase.lines.filter(outstandingQty).map((line) => ({ ...line, qty: outstandingQty(line) }));
  const ordered = indexBy(purchase.lines, (line) => line.productId);
  for (const { productId, qty } of lines) {
    const line = found(ordered.get(productId));
    const outstanding = outstandingQty(line);
    if (qty > outstanding) throw new Problem('receipt_too_large', { sku: line.sku, outstanding });
  }
  return lines;
}

/** Adds what arrived to stock. The order stays sent until nothing is left to come. */
export function receivePurchase(ctx, { id, receiptId, lines }) {
  const { db, actor, now } = ctx;
  const purchase = found(findPurchase(ctx, id));
  const receipt = { orgId: actor.orgId, id, receiptId, day: dayIn(actor.org.timeZone, now) };
  if (queries.hasReceipt(db, receipt) || (purchase.state === 'received' && !lines)) return purchase;
  if (purchase.state !== 'sent') throw new Problem('purchase_not_open');

  for (const { productId, qty } of arrivals(purchase, lines)) {
    queries.insertReceipt(db, { ...receipt, productId, qty });
    moveStock(ctx, { productId, kind: 'receipt', causeId: `${id}/${receiptId}`, qty });
  }
  const updated = findPurchase(ctx, id);
  return updated.lines.some(outstandingQty) ? updated : moveTo(ctx, updated, 'received');
}

/** Releases what is still on order. What has already arrived stays in stock. */
export function cancelPurchase(ctx, { id }) {
  const purchase = found(findPurchase(ctx, id));
  if (purchase.state === 'received') throw locked(purchase);
  return moveTo(ctx, purchase, 'cancelled');
}
