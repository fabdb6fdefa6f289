/** SQL for the units that have arrived of the purchase order line `l`. */
export const RECEIVED = `(SELECT coalesce(sum(r.qty), 0) FROM purchase_receipts r
  WHERE r.org_id = l.org_id AND r.purchase_order_id = l.purchase_order_id AND r.product_id = l.product_id)`;

export const listOnOrder = (db, orgId) =>
  db.rows(
    `SELECT l.product_id, sum(l.qty - ${RECEIVED})
     FROM purchase_orders o CROSS JOIN purchase_order_lines l ON l.org_id = o.org_id AND l.purchase_order_id = o.id
     WHERE o.org_id = :orgId AND o.state = 'sent' GROUP BY l.product_id`,
    { orgId },
  );

export const findPurchase = (db, key) =>
  db.get(
    `SELECT id, link_id, supplier_name, number, state, created_at, sent_at FROM purchase_orders
     WHERE org_id = :orgId AND id = :id`,
    key,
  );

export const listLines = (db, key) =>
  db.all(
    `SELECT l.product_id, p.sku, p.name, p.units_per_case, l.qty, l.price, ${RECEIVED} AS received_qty
     FROM purchase_order_lines l CROSS JOIN products p ON p.org_id = l.org_id AND p.id = l.product_id
     WHERE l.org_id = :orgId AND l.purchase_order_id = :id ORDER BY l.position`,
    key,
  );

export const storeDraft = (db, draft) =>
  db.run(
    `INSERT INTO purchase_orders (org_id, id, link_id, supplier_name, state, created_at)
     VALUES (:orgId, :id, :linkId, :supplierName, 'draft', :at)
     ON CONFLICT (org_id, id) DO UPDATE SET link_id = :linkId, supplier_name = :supplierName`,
    draft,
  );

export const deleteLines = (db, key) =>
  db.run('DELETE FROM purchase_order_lines WHERE org_id = :orgId AND purchase_order_id = :id', key);

export const insertLine = (db, line) =>
  db.run(
    `INSERT INTO purchase_order_lines (org_id, purchase_order_id, product_id, position, qty, price)
     VALUES (:orgId, :id, :productId, :position, :qty, :price)`,
    line,
  );

export const markSent = (db, params) =>
  db.run(
    `UPDATE purchase_orders SET state = 'sent', sent_at = :at,
       number = (SELECT coalesce(max(number), 0) + 1 FROM purchase_orders WHERE org_id = :orgId)
     WHERE org_id = :orgId AND id = :id`,
    params,
  );

export const setState = (db, params) =>
  db.run('UPDATE purchase_orders SET state = :state WHERE org_id = :orgId AND id = :id', params);

export const deletePurchase = (db, key) =>
  db.run('DELETE FROM purchase_orders WHERE org_id = :orgId AND id = :id', key);

export const listReceipt = (db, params) =>
  db.rows(
    `SELECT product_id, qty FROM purchase_receipts
     WHERE org_id = :orgId AND purchase_order_id = :id AND receipt_id = :receiptId`,
    params,
  );

export const insertReceipt = (db, receipt) =>
  db.run(
    `INSERT INTO purchase_receipts (org_id, purchase_order_id, product_id, receipt_id, qty, day)
     VALUES (:orgId, :id, :productId, :receiptId, :qty, :day)`,
    receipt,
  );

export const countBySupplier = (db, orgId) =>
  db.all(
    `SELECT link_id, supplier_name, count(*) AS count FROM purchase_orders WHERE org_id = :orgId
     GROUP BY link_id, supplier_name`,
    { orgId },
  );

export const countDeletedBySupplier = (db, orgId) =>
  db.all(
    `SELECT link_id, supplier_name, count(*) AS count FROM deleted_drafts WHERE org_id = :orgId
     GROUP BY link_id, supplier_name`,
    { orgId },
  );

export const wasIdTaken = (db, key) =>
  db.value(
    `SELECT EXISTS (SELECT 1 FROM purchase_orders WHERE org_id = :orgId AND id = :id)
         OR EXISTS (SELECT 1 FROM deleted_drafts WHERE org_id = :orgId AND id = :id)`,
    key,
  );

// With no search, :suppliers is null.
const SOUGHT = `o.org_id = :orgId AND (:suppliers IS NULL OR o.number = :number
  OR o.supplier_name IN (SELECT value FROM json_each(:suppliers))
  OR o.id IN (SELECT l.purchase_order_id FROM products p
              CROSS JOIN purchase_order_lines l ON l.org_id = p.org_id AND l.product_id = p.id
              WHERE p.org_id = :orgId AND p.sku_key = :skuKey))`;
const PLACE = 'coalesce(o.sent_at, o.created_at) || o.id';

export const countByState = (db, params) =>
  db.rows(`SELECT o.state, count(*) FROM purchase_orders o WHERE ${SOUGHT} GROUP BY o.state`, params);

export const listPurchases = (db, params) =>
  db.all(
    `SELECT o.id, o.link_id, o.supplier_name, o.number, o.state, o.created_at, o.sent_at, ${PLACE} AS place
     FROM purchase_orders o WHERE ${SOUGHT} AND (:state IS NULL OR o.state = :state) AND ${PLACE} < :after
     ORDER BY ${PLACE} DESC LIMIT :limit`,
    params,
  );

export const listLineFigures = (db, key) =>
  db.all(
    `SELECT l.qty, l.price, ${RECEIVED} AS received_qty FROM purchase_order_lines l
     WHERE l.org_id = :orgId AND l.purchase_order_id = :id`,
    key,
  );

export const listDrafts = (db, orgId) =>
  db.all(
    `SELECT id, link_id, supplier_name FROM purchase_orders WHERE org_id = :orgId AND state = 'draft'
     ORDER BY created_at DESC`,
    { orgId },
  );
