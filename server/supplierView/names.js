import { hash } from 'node:crypto';
import { groupBy } from '../../domain/lists.js';
import { compareNames, nameKey } from '../../domain/names.js';
import { hiddenChainIds, listUncountedReports } from '../features/catalogue/service.js';
import { latestChange, remember } from './memory.js';

const BYTES_PER_NAME = 300;

const ownersOf = (distributors) => [...new Set(distributors.map(({ orgId }) => orgId))];

function visibleChains({ db, actor }, distributors) {
  const hidden = hiddenChainIds(db, actor.orgId);
  return ownersOf(distributors)
    .flatMap((orgId) => db.all('SELECT id, name, name_key FROM chains WHERE org_id = :orgId', { orgId }))
    .filter(({ id }) => !hidden.has(id));
}

function visibleCategories({ db }, distributors) {
  return distributors.flatMap(({ id }) =>
    db.all(
      `SELECT c.id, c.name, c.name_key FROM link_photo_categories shared
       JOIN photo_categories c ON c.org_id = shared.org_id AND c.id = shared.category_id
       WHERE shared.link_id = :id`,
      { id },
    ),
  );
}

/** The `{id, name, nameKey}` of each 'chain' or shared photo 'category', as its owner has it. Ids are not for replies. */
export const loadOwnersNames = (ctx, kind, distributors) =>
  kind === 'chain' ? visibleChains(ctx, distributors) : visibleCategories(ctx, distributors);

// Files often shout, so "Fresh Mart" is shown rather than "FRESH MART" or "fresh mart".
const isMixedCase = (name) => name !== name.toUpperCase() && name !== name.toLowerCase();

function matchNames(ctx, kind, distributors, merges) {
  const mergedInto = new Map(merges);
  const records = loadOwnersNames(ctx, kind, distributors).map((own) => ({
    ...own,
    into: mergedInto.get(own.nameKey),
  }));
  const groups = [...groupBy(records, (own) => (own.into ? nameKey(own.into) : own.nameKey))]
    .map(([key, members]) => {
      const spelling = members.find(({ name }) => isMixedCase(name)) ?? members[0];
      return { key, members, name: members.find(({ into }) => into)?.into ?? spelling.name };
    })
    .sort((a, b) => compareNames(a.name, b.name));

  return {
    entries: groups.map(({ key, name }) => ({ id: hash('sha256', `${kind} ${key}`).slice(0, 16), name })),
    positionOf: new Map(groups.flatMap(({ members }, position) => members.map(({ id }) => [id, position]))),
  };
}

/**
 * The chains or photo categories of `distributors` as the acting supplier knows them: names that match are one, and
 * its merges are applied. `entries` are the `{id, name}` that a reply may hold, in order of name, and `positionOf`
 * leads from an owner's id to its place among them.
 */
export function loadNames(ctx, kind, distributors) {
  const { db } = ctx;
  const { orgId } = ctx.actor;
  const merges = db.rows('SELECT name_key, into_name FROM name_merges WHERE org_id = :orgId AND kind = :kind', {
    orgId,
    kind,
  });
  const load = () => matchNames(ctx, kind, distributors, merges);
  if (kind === 'category') return load();

  const uncounted = listUncountedReports(db, orgId);
  const hiding = uncounted.length > 0 && [uncounted, latestChange(db, orgId, 'outlet')];
  const changes = ownersOf(distributors).map((id) => [id, latestChange(db, id, 'chain')]);
  const stamp = JSON.stringify([merges, hiding, changes]);
  const bytesOf = ({ positionOf }) => positionOf.size * BYTES_PER_NAME + stamp.length;
  return remember(db, { key: `names ${distributors.length} ${orgId}`, stamp, load, bytesOf });
}
