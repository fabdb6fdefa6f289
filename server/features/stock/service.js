import { found } from '../../../domain/errors/index.js';
import * as queries from './queries.js';

const loadStock = ({ db, actor }, productId) => found(queries.findStock(db, { orgId: actor.orgId, productId }));

/** Every product in use, with its stock, minimum and target. */
export const listStock = ({ db, actor }) => queries.listStock(db, actor.orgId);

/** The only way in which stock changes. A cause moves a product once, however often it is repeated. */
export function moveStock({ db, actor, now }, { productId, kind, causeId, qty }) {
  const author = { orgId: actor.orgId, movedBy: actor.personId, movedAt: now.toISOString() };
  const movement = { ...author, productId, kind, causeId, qty };
  if (queries.insertMovement(db, movement)) queries.addToStock(db, movement);
}

/** Records that `qty` were counted, as a movement of the difference. */
export function countStock(ctx, { id, productId, qty }) {
  moveStock(ctx, { productId, kind: 'count', causeId: id, qty: qty - loadStock(ctx, productId).qty });
}

export function setStockLevels(ctx, { productId, minStock, targetStock }) {
  loadStock(ctx, productId);
  queries.storeLevels(ctx.db, { orgId: ctx.actor.orgId, productId, minStock, targetStock });
}
