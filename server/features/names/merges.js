import { found, Problem } from '../../../domain/errors/index.js';
import { groupBy, indexBy } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { loadNames, loadOwnersNames } from '../../supplierView/names.js';
import { countNameUse } from '../../supplierView/nameUse.js';
import * as queries from './queries.js';

const loadMerges = ({ db, actor }, kind) => new Map(queries.listMerges(db, { orgId: actor.orgId, kind }));

/** Each name as the supplier knows it, with its use and the distributors' names that were `merged` into it. */
export function listNames(ctx, { kind }) {
  const distributors = loadDistributors(ctx);
  const names = loadNames(ctx, kind, distributors);
  const uses = countNameUse(ctx, kind, distributors, names);
  const merges = loadMerges(ctx, kind);
  const spellings = indexBy(loadOwnersNames(ctx, kind, distributors), (own) => own.nameKey);
  const mergedAt = groupBy(
    [...spellings.values()].filter((own) => merges.has(own.nameKey)),
    ({ id }) => names.positionOf.get(id),
  );
  return {
    names: names.entries.map((entry, position) => ({
      ...entry,
      ...uses[position],
      merged: (mergedAt.get(position) ?? []).map((own) => ({ key: own.nameKey, name: own.name })),
    })),
  };
}

/** Points each `key` at the name `into`, or at nothing. Gives the same kind of list as `undo`. */
export function changeMerges(ctx, { kind, merges }) {
  const before = loadMerges(ctx, kind);
  for (const merge of merges) {
    const store = merge.into ? queries.upsertMerge : queries.deleteMerge;
    store(ctx.db, { ...merge, kind, orgId: ctx.actor.orgId });
  }
  return { undo: merges.map(({ key }) => ({ key, into: before.get(key) ?? null })) };
}

export function mergeNames(ctx, { kind, ids, name }) {
  const entries = indexBy(loadNames(ctx, kind, loadDistributors(ctx)).entries, ({ id }) => id);
  const chosen = new Set(ids.map((id) => nameKey(found(entries.get(id)).name)));
  const merges = loadMerges(ctx, kind);
  // Names merged earlier follow, so that no merge ever leads to another.
  const following = [...merges].filter(([, into]) => chosen.has(nameKey(into))).map(([key]) => key);
  const keys = new Set([...chosen, ...following]);

  const target = nameKey(name);
  if (merges.has(target) && !keys.has(target)) throw new Problem('name_merged', { name, into: merges.get(target) });
  const changes = [...keys].map((key) => ({ key, into: key === target ? null : name }));
  return { name, ...changeMerges(ctx, { kind, merges: changes }) };
}
