import { randomUUID } from 'node:crypto';
import { found, Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import * as queries from './nameQueries.js';
import { countByChain } from './outletQueries.js';

// Chains and photo categories are both a name and no more. `kind` is 'chain' or 'category'.

const USUAL_CATEGORIES = ['Shelf', 'Fridge', 'Display', 'Competitors'];

export const listNamed = ({ db, actor }, kind) =>
  queries.listNamed(db, kind, actor.orgId).map((named) => ({ ...named, active: Boolean(named.active) }));

export function listChains(ctx) {
  const counts = new Map(countByChain(ctx.db, ctx.actor.orgId));
  return { chains: listNamed(ctx, 'chain').map((chain) => ({ ...chain, outlets: counts.get(chain.id) ?? 0 })) };
}

export const listCategories = (ctx) => ({ categories: listNamed(ctx, 'category') });

/** The id of the organisation's chain or category of this name, which is added if it is new. */
export function ensureNamed({ db, actor }, kind, name) {
  const record = { orgId: actor.orgId, name, nameKey: nameKey(name) };
  return queries.findByName(db, kind, record)?.id ?? queries.insertNamed(db, kind, { ...record, id: randomUUID() });
}

export function addUsualCategories(db, orgId) {
  for (const name of USUAL_CATEGORIES) ensureNamed({ db, actor: { orgId } }, 'category', name);
}

function checkNameIsFree({ db, actor }, kind, { id, name }) {
  const namesake = queries.findByName(db, kind, { orgId: actor.orgId, nameKey: nameKey(name) });
  if (!namesake || namesake.id === id) return;
  throw new Problem(namesake.active ? 'name_taken' : 'name_archived', { name: namesake.name });
}

const ownNamed = ({ db, actor }, kind, id) => found(queries.findById(db, kind, { orgId: actor.orgId, id }));

export function addNamed(ctx, { kind, name }) {
  checkNameIsFree(ctx, kind, { name });
  return { id: ensureNamed(ctx, kind, name) };
}

export function rename(ctx, { kind, id, name }) {
  const stored = ownNamed(ctx, kind, id);
  checkNameIsFree(ctx, kind, { id, name });
  queries.updateNamed(ctx.db, kind, { ...stored, name, nameKey: nameKey(name) });
}

export function setNamedActive(ctx, { kind, id, active }) {
  queries.updateNamed(ctx.db, kind, { ...ownNamed(ctx, kind, id), active: Number(active) });
}
