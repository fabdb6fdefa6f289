export const listSkus = (db, id) =>
  db.all(
    `SELECT p.id, p.sku, p.name FROM link_skus listed
     JOIN products p ON p.org_id = listed.org_id AND p.id = listed.product_id
     WHERE listed.link_id = :id ORDER BY p.sku_key`,
    { id },
  );

/** Gives how many of `ids` are the organisation's products. */
export function replaceSkus(db, { id, orgId, ids }) {
  db.run('DELETE FROM link_skus WHERE link_id = :id', { id });
  return db.run(
    `INSERT INTO link_skus (link_id, org_id, product_id)
     SELECT :id, org_id, id FROM products WHERE org_id = :orgId AND id IN (SELECT value FROM json_each(:ids))`,
    { id, orgId, ids: JSON.stringify(ids) },
  ).changes;
}

export const listCategories = (db, orgId) =>
  db.all('SELECT id, name, active FROM photo_categories WHERE org_id = :orgId ORDER BY name_key', { orgId });

export const listSharedCategories = (db, id) =>
  db.all(
    `SELECT c.id, c.name FROM link_photo_categories shared
     JOIN photo_categories c ON c.org_id = shared.org_id AND c.id = shared.category_id
     WHERE shared.link_id = :id ORDER BY c.name_key`,
    { id },
  );

/** Gives how many of `ids` are the organisation's photo categories. */
export function replaceCategories(db, { id, orgId, ids }) {
  db.run('DELETE FROM link_photo_categories WHERE link_id = :id', { id });
  return db.run(
    `INSERT INTO link_photo_categories (link_id, org_id, category_id)
     SELECT :id, org_id, id FROM photo_categories WHERE org_id = :orgId AND id IN (SELECT value FROM json_each(:ids))`,
    { id, orgId, ids: JSON.stringify(ids) },
  ).changes;
}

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
