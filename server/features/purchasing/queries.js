/** SQL for the units that have arrived of the purchase order line `l`. */
export const RECEIVED = `(SELECT coalesce(sum(r.qty), 0) FROM purchase_receipts r
  WHERE r.org_id = l.org_id AND r.purchase_order_id = l.purchase_order_id AND r.product_id = l.product_id)`;

/** Whom a product is bought from, and at what price: the supplier's for a linked one, its cost for a private one. */
export const findSource = (db, key) =>
  db.get(
    `SELECT p.sku, p.link_id, coalesce(o.name, p.supplier_name) AS supplier_name,
            iif(p.link_id IS NULL, p.cost, p.price) AS price
     FROM products p
     LEFT JOIN supply_links k ON k.id = p.link_id
     LEFT JOIN organisations o ON o.id = k.supplier_org_id
     WHERE p.org_id = :orgId AND p.id = :productId`,
    key,
  );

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
    `SELECT l.product_id, p.sku, l.qty, l.price, ${RECEIVED} AS received_qty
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

export const hasReceipt = (db, params) =>
  db.value(
    'SELECT 1 FROM purchase_receipts WHERE org_id = :orgId AND purchase_order_id = :id AND receipt_id = :receiptId',
    params,
  );

export const insertReceipt = (db, receipt) =>
  db.run(
    `INSERT INTO purchase_receipts (org_id, purchase_order_id, product_id, receipt_id, qty, day)
     VALUES (:orgId, :id, :productId, :receiptId, :qty, :day)`,
    receipt,
  );
