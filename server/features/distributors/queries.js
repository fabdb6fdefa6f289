export const findByName = (db, params) =>
  db.get('SELECT id, name FROM file_distributors WHERE org_id = :orgId AND name_key = :nameKey', params);

export const insertDistributor = (db, distributor) =>
  db.run(
    `INSERT INTO file_distributors (org_id, id, name, name_key, created_at)
     VALUES (:orgId, :id, :name, :nameKey, :createdAt)`,
    distributor,
  );
