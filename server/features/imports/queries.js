export const insertUpload = (db, upload) =>
  db.run(
    `INSERT INTO imports (org_id, id, kind, file_name, file_key, uploaded_at)
     VALUES (:orgId, :id, :kind, :fileName, :fileKey, :uploadedAt)`,
    upload,
  );

export const findUpload = (db, key) =>
  db.get(
    'SELECT org_id, id, file_name, file_key FROM imports WHERE org_id = :orgId AND id = :id AND kind = :kind',
    key,
  );

export const deleteUpload = (db, key) => db.run('DELETE FROM imports WHERE org_id = :orgId AND id = :id', key).changes;

/** Gives the keys of their files. */
export const deleteUploadsBefore = (db, instant) =>
  db.rows('DELETE FROM imports WHERE uploaded_at < :instant RETURNING file_key', { instant }).flat();
