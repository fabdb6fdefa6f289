export const findDefaultMethod = (db, orgId) =>
  db.value('SELECT method FROM forecast_defaults WHERE org_id = :orgId', { orgId });

export const saveDefaultMethod = (db, params) =>
  db.run('REPLACE INTO forecast_defaults (org_id, method) VALUES (:orgId, :method)', params);

export const listMethods = (db, orgId) =>
  db.rows('SELECT product_id, method FROM forecast_methods WHERE org_id = :orgId', { orgId });

export const saveMethod = (db, params) =>
  db.run('REPLACE INTO forecast_methods (org_id, product_id, method) VALUES (:orgId, :productId, :method)', params);

export const deleteMethods = (db, orgId) => db.run('DELETE FROM forecast_methods WHERE org_id = :orgId', { orgId });

export const listFiguresFrom = (db, params) =>
  db.all(
    `SELECT f.product_id, f.month, f.qty, f.reason, p.name AS author, f.updated_at
     FROM forecast_figures f JOIN people p ON p.id = f.updated_by
     WHERE f.org_id = :orgId AND f.month >= :month`,
    params,
  );

export const saveFigure = (db, figure) =>
  db.run(
    `REPLACE INTO forecast_figures (org_id, product_id, month, qty, reason, updated_by, updated_at)
     VALUES (:orgId, :productId, :month, :qty, :reason, :updatedBy, :updatedAt)`,
    figure,
  );

export const deleteFigure = (db, key) =>
  db.run('DELETE FROM forecast_figures WHERE org_id = :orgId AND product_id = :productId AND month = :month', key);
