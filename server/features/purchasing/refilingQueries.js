/** Every draft's lines, each with its draft's supplier, and with its product's present supplier and price. */
export const listDraftLines = (db, orgId) =>
  db.all(
    `SELECT o.org_id, o.id AS from_id, o.link_id AS from_link_id, o.supplier_name AS from_supplier_name,
            o.created_at, line.product_id, line.qty, p.link_id,
            coalesce(s.name, p.supplier_name) AS supplier_name, iif(p.link_id IS NULL, p.cost, p.price) AS price
     FROM purchase_orders o
     JOIN purchase_order_lines line ON line.org_id = o.org_id AND line.purchase_order_id = o.id
     JOIN products p ON p.org_id = line.org_id AND p.id = line.product_id
     LEFT JOIN supply_links l ON l.id = p.link_id
     LEFT JOIN organisations s ON s.id = l.supplier_org_id
     WHERE o.org_id = :orgId AND o.state = 'draft'
     ORDER BY line.position`,
    { orgId },
  );

export const insertDraft = (db, draft) =>
  db.value(
    `INSERT INTO purchase_orders (org_id, id, link_id, supplier_name, state, created_at)
     VALUES (:orgId, :id, :linkId, :supplierName, 'draft', :createdAt) RETURNING id`,
    draft,
  );

export function moveLine(db, line) {
  db.run(
    `INSERT INTO purchase_order_lines (org_id, purchase_order_id, product_id, qty, price, position)
     SELECT :orgId, :toId, :productId, :qty, :price, coalesce(max(position) + 1, 0) FROM purchase_order_lines
     WHERE org_id = :orgId AND purchase_order_id = :toId
     ON CONFLICT DO UPDATE SET qty = qty + excluded.qty`,
    line,
  );
  db.run(
    'DELETE FROM purchase_order_lines WHERE org_id = :orgId AND purchase_order_id = :fromId AND product_id = :productId',
    line,
  );
  db.run(
    `DELETE FROM purchase_orders WHERE org_id = :orgId AND id = :fromId
       AND NOT EXISTS (SELECT 1 FROM purchase_order_lines WHERE org_id = :orgId AND purchase_order_id = :fromId)`,
    line,
  );
}

/** Gives a link the purchase orders of earlier links between the same two, and with them their shipments. */
export const inheritPurchaseOrders = (db, link) =>
  db.run(
    `UPDATE purchase_orders SET link_id = :id WHERE link_id IN (
       SELECT id FROM supply_links
       WHERE supplier_org_id = :supplierOrgId AND distributor_org_id = :distributorOrgId AND state = 'ended')`,
    link,
  );
