const TABLES = { chain: 'chains', category: 'photo_categories' };

export const listNamed = (db, kind, orgId) =>
  db.all(`SELECT id, name, active FROM ${TABLES[kind]} WHERE org_id = :orgId ORDER BY name_key`, { orgId });

export const findById = (db, kind, key) =>
  db.get(`SELECT org_id, id, name, name_key, active FROM ${TABLES[kind]} WHERE org_id = :orgId AND id = :id`, key);

export const findByName = (db, kind, params) =>
  db.get(`SELECT id, name, active FROM ${TABLES[kind]} WHERE org_id = :orgId AND name_key = :nameKey`, params);

export const insertNamed = (db, kind, params) =>
  db.value(
    `INSERT INTO ${TABLES[kind]} (org_id, id, name, name_key) VALUES (:orgId, :id, :name, :nameKey) RETURNING id`,
    params,
  );

export const updateNamed = (db, kind, params) =>
  db.run(
    `UPDATE ${TABLES[kind]} SET name = :name, name_key = :nameKey, active = :active WHERE org_id = :orgId AND id = :id`,
    params,
  );
