import { randomUUID } from 'node:crypto';
import { applyEdit } from '../../../domain/edits.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import * as queries from './nameQueries.js';
import { countByChain } from './outletQueries.js';

// Chains and photo categories are both a name and no more. `kind` is 'chain' or 'category'.

const USUAL_CATEGORIES = ['Shelf', 'Fridge', 'Display', 'Competitors'];

const hiddenIds = ({ db, actor }, kind) => (kind === 'chain' ? queries.hiddenChainIds(db, actor.orgId) : new Set());

export function listNamed(ctx, kind) {
  const hidden = hiddenIds(ctx, kind);
  return queries
    .listNamed(ctx.db, kind, ctx.actor.orgId)
    .filter(({ id }) => !hidden.has(id))
    .map((named) => ({ ...named, active: Boolean(named.active) }));
}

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

const ownNamed = ({ db, actor }, kind, id) => found(queries.findById(db, kind, { orgId: actor.orgId, id }));

/** Refuses a name that another record in sight has. Gives the hidden one that has it, if any. */
function claimName(ctx, kind, { id, name }) {
  const namesake = queries.findByName(ctx.db, kind, { orgId: ctx.actor.orgId, nameKey: nameKey(name) });
  if (!namesake || namesake.id === id) return null;
  if (hiddenIds(ctx, kind).has(namesake.id)) return ownNamed(ctx, kind, namesake.id);
  throw new Problem(namesake.active ? 'name_taken' : 'name_archived', { name: namesake.name });
}

export function addNamed(ctx, { kind, name }) {
  const hidden = claimName(ctx, kind, { name });
  if (hidden) {
    queries.updateNamed(ctx.db, kind, { ...hidden, name, active: 1 });
    queries.markAddedByHand(ctx.db, hidden);
  }
  return { id: ensureNamed(ctx, kind, name) };
}

export function rename(ctx, { kind, id, ...edit }) {
  const stored = ownNamed(ctx, kind, id);
  const { name } = applyEdit(stored, edit);
  const hidden = claimName(ctx, kind, { id, name });
  // Undone rows still point to a hidden chain, so it stays, under a key that no name has.
  if (hidden) queries.updateNamed(ctx.db, kind, { ...hidden, nameKey: `${hidden.nameKey} ${hidden.id}` });
  queries.updateNamed(ctx.db, kind, { ...stored, name, nameKey: nameKey(name) });
}

export function setNamedActive(ctx, { kind, id, active }) {
  queries.updateNamed(ctx.db, kind, { ...ownNamed(ctx, kind, id), active: Number(active) });
}
