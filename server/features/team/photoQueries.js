import { NO_CHAIN } from '../../../domain/schemas/analytics.js';

const UNFILTERED = { from: '', to: '9', categoryId: null, chainId: null, noChain: NO_CHAIN, after: null, limit: -1 };

const PHOTOS = 'visits v CROSS JOIN photos p INDEXED BY photos_by_visit ON p.org_id = v.org_id AND p.visit_id = v.id';

const IS_WANTED = `v.org_id = :orgId AND v.agent_id = :agentId AND v.date BETWEEN :from AND :to
  AND (:categoryId IS NULL OR p.category_id = :categoryId)
  AND (:chainId IS NULL OR coalesce(p.chain_id, :noChain) = :chainId)`;

/** An agent's photos, newest first, by the day of their visit. */
export const listPhotos = (db, filter) =>
  db.all(
    `SELECT p.id, p.visit_id, p.taken_at, v.date || p.taken_at || p.id AS cursor,
            (SELECT name FROM photo_categories WHERE org_id = p.org_id AND id = p.category_id) AS category,
            (SELECT name FROM chains WHERE org_id = p.org_id AND id = p.chain_id) AS chain,
            (SELECT name FROM outlets WHERE org_id = v.org_id AND id = v.outlet_id) AS outlet
     FROM ${PHOTOS} WHERE ${IS_WANTED} AND (:after IS NULL OR cursor < :after)
     ORDER BY v.date DESC, p.taken_at DESC, p.id DESC LIMIT :limit`,
    { ...UNFILTERED, ...filter },
  );

export const countPhotos = (db, filter) =>
  db.value(`SELECT count(*) FROM ${PHOTOS} WHERE ${IS_WANTED}`, { ...UNFILTERED, ...filter });

// Archived names are listed too, since old photos keep them.
export const listPhotoFilters = (db, orgId) => ({
  categories: db.all('SELECT id, name FROM photo_categories WHERE org_id = :orgId ORDER BY name_key', { orgId }),
  chains: db.all('SELECT id, name FROM chains WHERE org_id = :orgId ORDER BY name_key', { orgId }),
});

export const findImage = (db, key) =>
  db.get(
    `SELECT p.remote_key, p.thumbnail_key, p.day, o.name AS outlet FROM photos p
     JOIN visits v ON v.org_id = p.org_id AND v.id = p.visit_id
     JOIN outlets o ON o.org_id = v.org_id AND o.id = v.outlet_id
     WHERE p.org_id = :orgId AND p.id = :id`,
    key,
  );
