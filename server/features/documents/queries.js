const ONE = 'org_id = :orgId AND kind = :kind AND id = :id';

export const insertDocument = (db, document) =>
  db.run(
    'INSERT INTO documents (org_id, kind, id, contents) VALUES (:orgId, :kind, :id, :contents) ON CONFLICT DO NOTHING',
    document,
  );

export const findDocument = (db, key) => db.get(`SELECT contents, file_key FROM documents WHERE ${ONE}`, key);

/** Names the document's file unless it already has one, and gives the key that it has now. */
export function keepFirstFile(db, file) {
  db.run(`UPDATE documents SET file_key = :fileKey WHERE ${ONE} AND file_key IS NULL`, file);
  return db.value(`SELECT file_key FROM documents WHERE ${ONE}`, file);
}
