import { inSkuOrder } from '../../../domain/names.js';

// A link's `list` table names, in its `column`, some of an organisation's `records`.
const SKUS = { list: 'link_skus', column: 'product_id', records: 'products' };
const CATEGORIES = { list: 'link_photo_categories', column: 'category_id', records: 'photo_categories' };

const listedIn = ({ list, column, records }) =>
  `${list} listed JOIN ${records} r ON r.org_id = listed.org_id AND r.id = listed.${column} WHERE listed.link_id = :id`;

/** Gives how many of `ids` are the organisation's records. */
function replaceList(db, { list, column, records }, { id, orgId, ids }) {
  db.run(`DELETE FROM ${list} WHERE link_id = :id`, { id });
  return db.run(
    `INSERT INTO ${list} (link_id, org_id, ${column})
     SELECT :id, org_id, id FROM ${records} WHERE org_id = :orgId AND id IN (SELECT value FROM json_each(:ids))`,
    { id, orgId, ids: JSON.stringify(ids) },
  ).changes;
}

export const listSkus = (db, id) =>
  inSkuOrder(db.all(`SELECT r.id, r.sku, r.name FROM ${listedIn(SKUS)} ORDER BY r.sku_key`, { id }));

export const replaceSkus = (db, params) => replaceList(db, SKUS, params);

export const listCategories = (db, orgId) =>
  db.all('SELECT id, name, active FROM photo_categories WHERE org_id = :orgId ORDER BY name_key', { orgId });

export const listSharedCategories = (db, id) =>
  db.all(`SELECT r.id, r.name FROM ${listedIn(CATEGORIES)} ORDER BY r.name_key`, { id });

export const replaceCategories = (db, params) => replaceList(db, CATEGORIES, params);

export const setSharing = (db, params) =>
  db.run('UPDATE supply_links SET shares_images = :images, shares_stock = :stock WHERE id = :id', params);

export const listFileDistributors = (db, orgId) =>
  db.all(
    `SELECT f.id, f.name, f.end_month, l.id AS link_id FROM file_distributors f
     LEFT JOIN supply_links l
       ON l.supplier_org_id = f.org_id AND l.continues_distributor_id = f.id AND l.state IN ('invited', 'active')
     WHERE f.org_id = :orgId ORDER BY f.name_key`,
    { orgId },
  );

export const setHandover = (db, params) =>
  db.run(
    'UPDATE supply_links SET continues_distributor_id = :distributorId, handover_month = :month WHERE id = :id',
    params,
  );

/** The file distributor that the last link between the same two continued. */
export const findFormerlyContinued = (db, link) =>
  db.value(
    `SELECT continues_distributor_id FROM supply_links
     WHERE supplier_org_id = :supplierOrgId AND distributor_org_id = :distributorOrgId AND state = 'ended'
     ORDER BY ended_at DESC LIMIT 1`,
    link,
  );

export const endContinued = (db, id) =>
  db.run(
    `UPDATE file_distributors AS f SET end_month = l.handover_month FROM supply_links l
     WHERE l.id = :id AND f.org_id = l.supplier_org_id AND f.id = l.continues_distributor_id`,
    { id },
  );

export const reopenContinued = (db, link) =>
  db.run(
    'UPDATE file_distributors SET end_month = NULL WHERE org_id = :supplierOrgId AND id = :continuesDistributorId',
    link,
  );
