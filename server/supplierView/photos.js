import { earlier, later } from '../../domain/calendar.js';
import { groupBy, sum } from '../../domain/lists.js';
import { NO_CHAIN } from '../../domain/schemas/analytics.js';
import { loadNames } from './names.js';

const IN_SHARED_CATEGORY = 'category_id IN (SELECT category_id FROM link_photo_categories WHERE link_id = :id)';
const SHARED = `org_id = :orgId AND ${IN_SHARED_CATEGORY}`;

const linkOf = ({ id, orgId }) => ({ id, orgId });
const linked = (distributors) => distributors.filter(({ kind }) => kind === 'linked');

export const sharingImages = (distributors) => distributors.filter(({ sharesImages }) => sharesImages);

const loadLabels = (ctx, distributors) => ({
  categories: loadNames(ctx, 'category', distributors),
  chains: loadNames(ctx, 'chain', distributors),
});

/** Puts the supplier's ids and names in place of a distributor's own. */
function labelled({ categories, chains }, own) {
  const category = categories.entries[categories.positionOf.get(own.categoryId)];
  const chain = chains.entries[chains.positionOf.get(own.chainId)] ?? { id: NO_CHAIN, name: null };
  return { categoryId: category.id, category: category.name, chainId: chain.id, chain: chain.name };
}

/** The owners' ids behind one of the supplier's, as JSON, or null where nothing is narrowed. */
function ownersIds({ entries, positionOf }, id) {
  if (!id) return null;
  const owners = [...positionOf].filter(([, position]) => entries[position].id === id).map(([own]) => own);
  return JSON.stringify(id === NO_CHAIN ? [NO_CHAIN] : owners);
}

/**
 * How many photos there are in shared categories, whether or not their images are shared, as
 * `{categoryId, category, chainId, chain, count}`. Outlets in no chain have the id NO_CHAIN and no name.
 */
export function photoCounts(ctx, { distributors, fromDay, toDay }) {
  let labels;
  const counts = linked(distributors)
    .flatMap((distributor) =>
      ctx.db.all(
        // Counting each day first follows the index, and leaves far fewer rows to sort.
        `SELECT category_id, chain_id, sum(count) AS count
         FROM (SELECT category_id, chain_id, count(*) AS count FROM photos
               WHERE org_id = :orgId AND day BETWEEN :fromDay AND :toDay GROUP BY day, category_id, chain_id)
         WHERE ${IN_SHARED_CATEGORY} GROUP BY category_id, chain_id`,
        { ...linkOf(distributor), fromDay, toDay },
      ),
    )
    .map((own) => ({ ...labelled((labels ??= loadLabels(ctx, distributors)), own), count: own.count }));
  const merged = groupBy(counts, ({ categoryId, chainId }) => `${categoryId} ${chainId}`);
  return [...merged.values()].map((alike) => ({ ...alike[0], count: sum(alike.map(({ count }) => count)) }));
}

/** The `{fromDay, toDay}` that shared images span, or null if there are none. */
export function imageDays({ db }, distributors) {
  const days = sharingImages(distributors)
    .flatMap((distributor) =>
      ['ASC', 'DESC'].map((way) =>
        db.value(`SELECT day FROM photos WHERE ${SHARED} ORDER BY day ${way} LIMIT 1`, linkOf(distributor)),
      ),
    )
    .filter(Boolean);
  return days.length > 0 ? { fromDay: days.reduce(earlier), toDay: days.reduce(later) } : null;
}

/**
 * Up to `limit` shared images of each distributor, from after the `cursor` given as `after`. They carry their day and
 * are in no order within it, since times would trace an agent's route.
 */
export function listImages(ctx, { distributors, fromDay, toDay, categoryId, chainId, after = null, limit }) {
  const labels = loadLabels(ctx, distributors);
  const narrowed = { categories: ownersIds(labels.categories, categoryId), chains: ownersIds(labels.chains, chainId) };
  const days = { fromDay, toDay: after ? earlier(toDay, after) : toDay };

  return sharingImages(distributors).flatMap((distributor) =>
    ctx.db
      .all(
        `SELECT id, day, category_id, chain_id, day || id || :id AS cursor FROM photos
         WHERE ${SHARED} AND day BETWEEN :fromDay AND :toDay AND (:after IS NULL OR cursor < :after)
           AND (:categories IS NULL OR category_id IN (SELECT value FROM json_each(:categories)))
           AND (:chains IS NULL OR coalesce(chain_id, '${NO_CHAIN}') IN (SELECT value FROM json_each(:chains)))
         ORDER BY day DESC, cursor DESC LIMIT :limit`,
        { ...linkOf(distributor), ...narrowed, ...days, after, limit },
      )
      .map(({ id, day, cursor, ...own }) => ({
        id,
        day,
        cursor,
        distributorId: distributor.id,
        distributor: distributor.name,
        ...labelled(labels, own),
      })),
  );
}

/** One image's day, distributor and file keys, if the acting supplier may see it. The keys are not for replies. */
export const findImage = ({ db, actor }, { linkId, photoId }) =>
  db.get(
    `SELECT p.day, o.name AS distributor, p.remote_key, p.thumbnail_key FROM supply_links l
     JOIN organisations o ON o.id = l.distributor_org_id
     JOIN photos p ON p.org_id = o.id AND p.id = :photoId
     JOIN link_photo_categories shared ON shared.link_id = l.id AND shared.category_id = p.category_id
     WHERE l.id = :linkId AND l.supplier_org_id = :orgId AND l.state = 'active' AND l.shares_images`,
    { linkId, photoId, orgId: actor.orgId },
  );
