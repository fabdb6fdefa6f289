export const findByName = (db, params) =>
  db.get('SELECT id, name FROM file_distributors WHERE org_id = :orgId AND name_key = :nameKey', params);

export const insertDistributor = (db, distributor) =>
  db.run(
    `INSERT INTO file_distributors (org_id, id, name, name_key, created_at)
     VALUES (:orgId, :id, :name, :nameKey, :createdAt)`,
    distributor,
  );

export const findDistributor = (db, key) =>
  db.get('SELECT org_id, id, name, end_month FROM file_distributors WHERE org_id = :orgId AND id = :id', key);

export const updateDistributor = (db, distributor) =>
  db.run(
    `UPDATE file_distributors SET name = :name, name_key = :nameKey, end_month = :endMonth
     WHERE org_id = :orgId AND id = :id`,
    distributor,
  );

/** The linked distributor that this file distributor has become, if any. */
export const findSuccessor = (db, key) =>
  db.get(
    `SELECT l.id, o.name FROM supply_links l JOIN organisations o ON o.id = l.distributor_org_id
     WHERE l.supplier_org_id = :orgId AND l.continues_distributor_id = :id AND l.state = 'active'`,
    key,
  );

export const isInUse = (db, key) =>
  db.value(
    `SELECT EXISTS (SELECT 1 FROM reports WHERE org_id = :orgId AND distributor_id = :id)
         OR EXISTS (SELECT 1 FROM outlets WHERE org_id = :orgId AND distributor_id = :id)
         OR EXISTS (SELECT 1 FROM supply_links WHERE supplier_org_id = :orgId AND continues_distributor_id = :id)`,
    key,
  ) === 1;

export function deleteDistributor(db, key) {
  db.run('DELETE FROM item_codes WHERE org_id = :orgId AND distributor_id = :id', key);
  db.run('DELETE FROM report_formats WHERE org_id = :orgId AND distributor_id = :id', key);
  db.run('DELETE FROM file_distributors WHERE org_id = :orgId AND id = :id', key);
}

export const listFormats = (db, key) =>
  db.all(
    `SELECT kind, format FROM report_formats WHERE org_id = :orgId AND distributor_id = :id
     ORDER BY kind = 'outlets', kind`,
    key,
  );

export const deleteFormat = (db, params) =>
  db.run('DELETE FROM report_formats WHERE org_id = :orgId AND distributor_id = :id AND kind = :kind', params);

export const listItemCodes = (db, key) =>
  db.all(
    `SELECT c.code, c.product_id, p.sku, p.name
     FROM item_codes c LEFT JOIN products p ON p.org_id = c.org_id AND p.id = c.product_id
     WHERE c.org_id = :orgId AND c.distributor_id = :id ORDER BY c.code_key`,
    key,
  );

export const findProduct = (db, params) =>
  db.get('SELECT id FROM products WHERE org_id = :orgId AND id = :productId', params);

export const updateItemCode = (db, params) =>
  db.run(
    `UPDATE item_codes SET product_id = :productId
     WHERE org_id = :orgId AND distributor_id = :id AND code_key = :codeKey`,
    params,
  ).changes;

export const deleteItemCode = (db, params) =>
  db.run('DELETE FROM item_codes WHERE org_id = :orgId AND distributor_id = :id AND code_key = :codeKey', params);
