export const findPhoto = (db, key) =>
  db.get(
    `SELECT id, visit_id, category_id, chain_id, remote_key, thumbnail_key, taken_at FROM photos
     WHERE org_id = :orgId AND id = :id`,
    key,
  );

export const hasCategory = (db, params) =>
  db.value('SELECT 1 FROM photo_categories WHERE org_id = :orgId AND id = :categoryId', params);

export const countInCategory = (db, params) =>
  db.value(
    'SELECT count(*) FROM photos WHERE org_id = :orgId AND visit_id = :visitId AND category_id = :categoryId',
    params,
  );

export const insertPhoto = (db, photo) =>
  db.run(
    `INSERT INTO photos (org_id, id, visit_id, category_id, chain_id, remote_key, thumbnail_key, taken_at, day)
     SELECT org_id, :id, :visitId, :categoryId, chain_id, :remoteKey, :thumbnailKey, :takenAt, :day
     FROM outlets WHERE org_id = :orgId AND id = :outletId`,
    photo,
  );

export function deletePhoto(db, key) {
  db.run('DELETE FROM photos WHERE org_id = :orgId AND id = :id', key);
  db.run('INSERT OR IGNORE INTO deleted_photos (org_id, agent_id, id) VALUES (:orgId, :personId, :id)', key);
}

export const wasDeleted = (db, key) =>
  db.value('SELECT 1 FROM deleted_photos WHERE org_id = :orgId AND agent_id = :personId AND id = :id', key);
