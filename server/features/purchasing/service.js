import { randomUUID } from 'node:crypto';
import { found, Problem } from '../../../domain/errors/index.js';
import { indexBy } from '../../../domain/lists.js';
import { exactTotal, sameLines } from '../../../domain/orders.js';
import { outstandingQty, supplierKey } from '../../../domain/procurement.js';
import { todayOf } from '../../today.js';
import { loadStock, moveStock } from '../stock/service.js';
import { issuePurchaseDocument } from './document.js';
import * as queries from './queries.js';

export { RECEIVED } from './queries.js';
export { refileDrafts } from './refiling.js';
export { inheritPurchaseOrders } from './refilingQueries.js';
export { suggestPurchases } from './suggestions.js';

// Each step gives the purchase order as it then stands, and changes nothing when it is repeated.

function findPurchase({ db, actor }, id) {
  const key = { orgId: actor.orgId, id };
  const purchase = queries.findPurchase(db, key);
  return purchase && { ...purchase, lines: queries.listLines(db, key) };
}

export const loadPurchase = (ctx, { id }) => found(findPurchase(ctx, id));

function writeDraft(ctx, { id, lines }) {
  const { db, actor, now } = ctx;
  const key = { orgId: actor.orgId, id };
  const priced = lines.map(({ productId, qty }) => ({ ...loadStock(ctx, productId), qty }));
  const archived = priced.find((line) => !line.active);
  if (archived) throw new Problem('purchase_archived_product', { sku: archived.sku });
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
  const purchase = loadPurchase(ctx, { id });
  if (purchase.sentAt) return purchase;
  if (purchase.state !== 'draft') throw locked(purchase);
  // Prices and links may have changed since the draft was saved.
  writeDraft(ctx, purchase);
  queries.markSent(ctx.db, { orgId: ctx.actor.orgId, id, at: ctx.now.toISOString() });
  const sent = findPurchase(ctx, id);
  issuePurchaseDocument(ctx, sent);
  return sent;
}

/** Saves a draft, and with `send` sends it in the same step. */
export function placePurchase(ctx, { id = randomUUID(), lines, send }) {
  const purchase = savePurchase(ctx, { id, lines });
  if (purchase.state === 'cancelled') throw locked(purchase);
  return send ? sendPurchase(ctx, { id }) : purchase;
}

export function deleteDraft(ctx, { id }) {
  const key = { orgId: ctx.actor.orgId, id };
  const purchase = found(queries.findPurchase(ctx.db, key));
  if (purchase.state !== 'draft') throw locked(purchase);
  queries.deletePurchase(ctx.db, key);
}

/** Whether `lines` say what the receipt that is `recorded` under their id said. */
function isRepeat(purchase, recorded, lines) {
  if (!lines) return purchase.state === 'received';
  return lines.length === recorded.size && lines.every(({ productId, qty }) => recorded.get(productId) === qty);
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
  const { db, actor } = ctx;
  const purchase = loadPurchase(ctx, { id });
  const receipt = { orgId: actor.orgId, id, receiptId, day: todayOf(ctx) };
  const recorded = new Map(queries.listReceipt(db, receipt));
  if (isRepeat(purchase, recorded, lines)) return purchase;
  if (recorded.size > 0) throw new Problem('receipt_differs');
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
  const purchase = loadPurchase(ctx, { id });
  if (purchase.state === 'received') throw locked(purchase);
  return moveTo(ctx, purchase, 'cancelled');
}
