import { inSkuOrder } from '../../../domain/names.js';

const PRODUCTS = 'products p LEFT JOIN stock s ON s.org_id = p.org_id AND s.product_id = p.id';
const FIGURES = `p.id AS product_id, p.sku, p.name, p.units_per_case, coalesce(s.qty, 0) AS qty,
  coalesce(s.min_stock, 0) AS min_stock, coalesce(s.target_stock, 0) AS target_stock`;

const SUPPLIER = `p.link_id,
  iif(p.link_id IS NULL, p.supplier_name,
      (SELECT o.name FROM supply_links k JOIN organisations o ON o.id = k.supplier_org_id WHERE k.id = p.link_id))
    AS supplier_name`;

// A linked product is bought at the supplier's price, and a private one at its cost.
const SOURCE = `${SUPPLIER}, iif(p.link_id IS NULL, p.cost, p.price) AS price`;

export const findStock = (db, key) =>
  db.get(`SELECT ${FIGURES}, ${SOURCE}, p.active FROM ${PRODUCTS} WHERE p.org_id = :orgId AND p.id = :productId`, key);

export const listStock = (db, orgId) =>
  inSkuOrder(
    db.all(`SELECT ${FIGURES}, ${SOURCE} FROM ${PRODUCTS} WHERE p.org_id = :orgId AND p.active ORDER BY p.sku_key`, {
      orgId,
    }),
  );

export const listStockOf = (db, orgId, ids) =>
  db.all(
    `SELECT ${FIGURES}, ${SOURCE} FROM json_each(:ids) wanted CROSS JOIN ${PRODUCTS}
     WHERE p.org_id = :orgId AND p.id = wanted.value AND p.active`,
    { orgId, ids: JSON.stringify(ids) },
  );

export const listChangedIds = (db, params) =>
  db
    .rows(
      `SELECT id FROM changes INDEXED BY changes_in_order
       WHERE org_id = :orgId AND entity IN ('product', 'levels') AND seq > :seq`,
      params,
    )
    .flat();

export const nameLinkedSuppliers = (db, orgId) =>
  db.value(
    `SELECT json_group_array(o.name) FROM supply_links k JOIN organisations o ON o.id = k.supplier_org_id
     WHERE k.distributor_org_id = :orgId`,
    { orgId },
  );

export const listLowStock = (db, orgId) =>
  inSkuOrder(
    db.all(
      `SELECT ${FIGURES}, ${SOURCE} FROM stock s CROSS JOIN products p ON p.org_id = s.org_id AND p.id = s.product_id
     WHERE s.org_id = :orgId AND s.qty < s.min_stock AND p.active ORDER BY p.sku_key`,
      { orgId },
    ),
  );

export const listSuppliers = (db, orgId) =>
  db.all(
    `SELECT ${SUPPLIER} FROM (SELECT DISTINCT link_id, supplier_name FROM products WHERE org_id = :orgId AND active) p`,
    { orgId },
  );

export const hasLevels = (db, orgId) =>
  Boolean(db.value('SELECT 1 FROM stock WHERE org_id = :orgId AND target_stock > min_stock LIMIT 1', { orgId }));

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

/** A level that is null stays as it is. */
export const storeLevels = (db, levels) =>
  db.run(
    `INSERT INTO stock (org_id, product_id, min_stock, target_stock, levels_set_by, levels_set_at)
     VALUES (:orgId, :productId, coalesce(:minStock, 0), coalesce(:targetStock, 0), :personId, :at)
     ON CONFLICT DO UPDATE SET min_stock = coalesce(:minStock, min_stock), levels_set_by = :personId,
                               target_stock = coalesce(:targetStock, target_stock), levels_set_at = :at`,
    levels,
  );

export const findLevelsAuthor = (db, key) =>
  db.get(
    `SELECT who.name AS "by", s.levels_set_at AS at FROM stock s JOIN people who ON who.id = s.levels_set_by
     WHERE s.org_id = :orgId AND s.product_id = :productId`,
    key,
  );

export const sumMovementsFrom = (db, params) =>
  db.value(
    `SELECT coalesce(sum(qty), 0) FROM stock_movements WHERE org_id = :orgId AND product_id = :productId AND seq >= :after`,
    params,
  );

export const listMovements = (db, params) =>
  db.all(
    `SELECT m.seq, m.kind, m.qty, m.moved_at AS at, who.name AS "by", outlet.name AS outlet, sale.id AS order_id,
            purchase.id AS purchase_id, purchase.number AS purchase_number, purchase.supplier_name
     FROM stock_movements m
     CROSS JOIN people who ON who.id = m.moved_by
     LEFT JOIN orders sale ON m.kind = 'delivery' AND sale.org_id = m.org_id AND sale.id = m.cause_id
     LEFT JOIN outlets outlet ON outlet.org_id = m.org_id AND outlet.id = sale.outlet_id
     LEFT JOIN purchase_orders purchase ON m.kind = 'receipt' AND purchase.org_id = m.org_id
       AND purchase.id = substr(m.cause_id, 1, instr(m.cause_id, '/') - 1)
     WHERE m.org_id = :orgId AND m.product_id = :productId AND m.seq < :after ORDER BY m.seq DESC LIMIT :limit`,
    params,
  );
