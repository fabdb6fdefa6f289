import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../domain/calendar.js';
import { parseInput } from '../../domain/schemas/common.js';
import { agentOrder, agentPhoto, agentVisit, rejection } from '../../domain/schemas/fieldWork.js';
import { purchaseDraft, purchaseReceipt, stockCount } from '../../domain/schemas/stock.js';
import { readCompanyDetails, saveCompanyDetails } from '../../server/features/company/service.js';
import { approveOrders, deliverOrder, rejectOrder, saveOrder } from '../../server/features/orders/service.js';
import { addPhoto } from '../../server/features/photos/service.js';
import * as purchasing from '../../server/features/purchasing/service.js';
import { countStock, storeLevels } from '../../server/features/stock/service.js';
import { saveVisit } from '../../server/features/visits/service.js';
import { drawShelfPhoto } from './shelfPhoto.js';

// A distributor's work, done through the real services as if it were the instant `at` (a Date or ISO text).
// Call all but recordPhoto inside `db.write()`.

const actingAt = (ctx, at = ctx.now) => ({ ...ctx, now: new Date(at) });

const placeOf = ({ db, actor: { orgId } }, id) =>
  db.get('SELECT lat, lng FROM outlets WHERE org_id = :orgId AND id = :id', { orgId, id });

const priceOf = ({ db, actor: { orgId } }, id) =>
  db.value('SELECT coalesce(selling_price, price) FROM products WHERE org_id = :orgId AND id = :id', { orgId, id });

/** A Map from SKU to the distributor's own id for each product of a link. */
export const linkedProductIds = (db, linkId) =>
  new Map(db.rows('SELECT sku, id FROM products WHERE link_id = :linkId', { linkId }));

/** Invents the company details that documents need, unless they are complete. */
export function ensureCompanyDetails(ctx) {
  if (readCompanyDetails(ctx).complete) return;
  const details = { taxId: 'GB 000 1234 56', bankAccount: '00-11-22 33445566', address: '1 Depot Road, Eastfield' };
  saveCompanyDetails(ctx, { ...details, legalName: `${ctx.actor.org.name} Ltd` });
}

/** A visit that begins at `at` at the outlet's door and is done, unless other fields of a visit are given. Gives its id. */
export function recordVisit(agentCtx, { outletId, at = agentCtx.now, minutes = 12, ...fields }) {
  const place = placeOf(agentCtx, outletId);
  const checkIn = { checkInAt: new Date(at).toISOString(), checkInLat: place?.lat ?? 0, checkInLng: place?.lng ?? 0 };
  const visit = parseInput(agentVisit, { id: randomUUID(), outletId, status: 'done', ...checkIn, ...fields });
  return saveVisit(actingAt(agentCtx, new Date(at).getTime() + minutes * MINUTE_MS), visit).id;
}

/** An order taken as far as `state`, at the catalogue's prices unless a line has its own. Gives its id. */
export function recordOrder(agentCtx, supervisorCtx, { outletId, visitId, at, lines, state = 'approved', ...more }) {
  const { decidedAt = at, deliveredAt = decidedAt, reason = 'The outlet has unpaid invoices' } = more;
  const order = parseInput(agentOrder, {
    id: randomUUID(),
    visitId: visitId ?? recordVisit(agentCtx, { outletId, at }),
    state: state === 'draft' ? 'draft' : 'submitted',
    lines: lines.map((line) => ({ ...line, price: line.price ?? priceOf(agentCtx, line.productId) ?? 0 })),
  });
  const { id } = saveOrder(actingAt(agentCtx, at), order);
  if (state === 'rejected') rejectOrder(actingAt(supervisorCtx, decidedAt), parseInput(rejection, { id, reason }));
  if (state === 'approved' || state === 'delivered') {
    ensureCompanyDetails(supervisorCtx);
    approveOrders(actingAt(supervisorCtx, decidedAt), { ids: [id] });
  }
  if (state === 'delivered') deliverOrder(actingAt(supervisorCtx, deliveredAt), { id });
  return id;
}

/** Counts a product's stock, and sets its minimum and target. */
export function recordStock(supervisorCtx, { productId, qty, minStock = 0, targetStock = 0, at }) {
  const ctx = actingAt(supervisorCtx, at);
  countStock(ctx, parseInput(stockCount, { id: randomUUID(), productId, qty }));
  storeLevels(ctx, { productId, minStock, targetStock });
}

/** A purchase order taken as far as `state`. With `receivedLines`, only those arrive. Gives its id. */
export function recordPurchase(supervisorCtx, { lines, at, state = 'sent', receivedAt = at, receivedLines }) {
  const ctx = actingAt(supervisorCtx, at);
  ensureCompanyDetails(ctx);
  const { id } = purchasing.savePurchase(ctx, parseInput(purchaseDraft, { id: randomUUID(), lines }));
  if (state !== 'draft') purchasing.sendPurchase(ctx, { id });
  if (state === 'received' || receivedLines) {
    const receipt = parseInput(purchaseReceipt, { id, receiptId: randomUUID(), lines: receivedLines });
    purchasing.receivePurchase(actingAt(supervisorCtx, receivedAt), receipt);
  }
  if (state === 'cancelled') purchasing.cancelPurchase(ctx, { id });
  return id;
}

let anyPicture;

/** Adds a photo to a visit, and gives its id. Call it outside `db.write()`. */
export async function recordPhoto(agentCtx, { visitId, categoryId, at, bytes }) {
  const photo = parseInput(agentPhoto, { id: randomUUID(), visitId, categoryId });
  await addPhoto(actingAt(agentCtx, at), { ...photo, bytes: bytes ?? (await (anyPicture ??= drawShelfPhoto())) });
  return photo.id;
}
