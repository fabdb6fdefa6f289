export const lastDocumentNumber = (db, orgId) =>
  db.value('SELECT coalesce(max(number), 0) FROM order_documents WHERE org_id = :orgId', { orgId });

export const insertDocumentNumber = (db, numbered) =>
  db.run('INSERT INTO order_documents (org_id, order_id, number) VALUES (:orgId, :id, :number)', numbered);

export const findParties = (db, order) =>
  db.get(
    `SELECT t.name AS outlet, t.address, (SELECT name FROM people WHERE id = :agentId) AS agent
     FROM outlets t WHERE t.org_id = :orgId AND t.id = :outletId`,
    order,
  );

export const listPrintedLines = (db, key) =>
  db.all(
    `SELECT p.sku, p.name, p.units_per_case, l.qty, l.price
     FROM order_lines l CROSS JOIN products p ON p.org_id = l.org_id AND p.id = l.product_id
     WHERE l.org_id = :orgId AND l.order_id = :id ORDER BY l.position`,
    key,
  );

/** Adds an order's lines to what is promised, or with a `sign` of -1 takes them off again. */
export const promiseLines = (db, change) =>
  db.run(
    `INSERT INTO promised_stock (org_id, product_id, qty)
     SELECT org_id, product_id, :sign * qty FROM order_lines WHERE org_id = :orgId AND order_id = :id
     ON CONFLICT DO UPDATE SET qty = qty + excluded.qty`,
    change,
  );
