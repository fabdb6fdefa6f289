export const findStock = (db, key) =>
  db.get(
    `SELECT coalesce(s.qty, 0) AS qty FROM products p
     LEFT JOIN stock s ON s.org_id = p.org_id AND s.product_id = p.id
     WHERE p.org_id = :orgId AND p.id = :productId`,
    key,
  );

export const listStock = (db, orgId) =>
  db.all(
    `SELECT p.id AS product_id, p.sku, p.name, p.units_per_case, coalesce(s.qty, 0) AS qty,
            coalesce(s.min_stock, 0) AS min_stock, coalesce(s.target_stock, 0) AS target_stock
     FROM products p LEFT JOIN stock s ON s.org_id = p.org_id AND s.product_id = p.id
     WHERE p.org_id = :orgId AND p.active ORDER BY p.sku_key`,
    { orgId },
  );

/** Gives whether the movement is new. */
export const insertMovement = (db, movement) =>
  db.run(
    `INSERT INTO stock_movements (org_id, product_id, kind, cause_id, qty, moved_by, moved_at)
     VALUES (:orgId, :productId, :kind, :causeId, :qty, :movedBy, :movedAt) ON CONFLICT DO NOTHING`,
    movement,
  ).changes === 1;

export const addToStock = (db, movement) =>
  db.run(
    `INSERT INTO stock (org_id, product_id, qty, moved_at) VALUES (:orgId, :productId, :qty, :movedAt)
     ON CONFLICT DO UPDATE SET qty = qty + :qty, moved_at = max(coalesce(moved_at, ''), :movedAt)`,
    movement,
  );

export const storeLevels = (db, levels) =>
  db.run(
    `INSERT INTO stock (org_id, product_id, min_stock, target_stock) VALUES (:orgId, :productId, :minStock, :targetStock)
     ON CONFLICT DO UPDATE SET min_stock = :minStock, target_stock = :targetStock`,
    levels,
  );
