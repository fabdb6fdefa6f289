import { found, Problem } from '../../../domain/errors/index.js';
import * as queries from './queries.js';

export { listStock } from './list.js';

const PAGE_SIZE = 40;

/** A product with its stock, minimum and target, and its supplier and buying price. */
export const loadStock = ({ db, actor }, productId) => found(queries.findStock(db, { orgId: actor.orgId, productId }));

/** What buying starts from: the products that are `low`, all `suppliers`, and whether any product `hasLevels`. */
export const readNeeds = ({ db, actor: { orgId } }) => ({
  low: queries.listLowStock(db, orgId),
  suppliers: queries.listSuppliers(db, orgId),
  hasLevels: queries.hasLevels(db, orgId),
});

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

/** Sets whichever of the minimum and the target is given. */
export function storeLevels(
  { db, actor: { orgId, personId }, now },
  { productId, minStock = null, targetStock = null },
) {
  queries.storeLevels(db, { orgId, personId, productId, minStock, targetStock, at: now.toISOString() });
}

/** Saves all of the changes, or none if a colleague has changed one of those figures since the sender saw it. */
export function setStockLevels(ctx, { levels }) {
  const conflicts = levels.flatMap(({ productId, level, qty, seen }) => {
    const { sku, [level]: stored } = loadStock(ctx, productId);
    const differs = seen !== undefined && stored !== seen && stored !== qty;
    const author = differs && queries.findLevelsAuthor(ctx.db, { orgId: ctx.actor.orgId, productId });
    return author ? [{ productId, sku, level, qty: stored, ...author }] : [];
  });
  if (conflicts.length > 0) throw new Problem('level_conflict', { ...conflicts[0], conflicts });
  for (const { productId, level, qty } of levels) storeLevels(ctx, { productId, [level]: qty });
}

/** One page of a product's movements, newest first, each with the `balance` that it left. */
export function listMovements(ctx, { id: productId, after = Number.MAX_SAFE_INTEGER }) {
  const product = loadStock(ctx, productId);
  const params = { orgId: ctx.actor.orgId, productId, after, limit: PAGE_SIZE + 1 };
  const movements = queries.listMovements(ctx.db, params);

  let before = product.qty - queries.sumMovementsFrom(ctx.db, params);
  const items = movements.slice(0, PAGE_SIZE).map((movement) => {
    before -= movement.qty;
    return { ...movement, balance: before + movement.qty };
  });
  return { product, items, next: movements.length > PAGE_SIZE ? items.at(-1).seq : null };
}
