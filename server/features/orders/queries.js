export const findOrder = (db, key) =>
  db.get(
    `SELECT id, visit_id, outlet_id, agent_id, state, total, reject_reason, submitted_at, sale_day, updated_at
     FROM orders WHERE org_id = :orgId AND id = :id`,
    key,
  );

export const listLines = (db, key) =>
  db.all(
    'SELECT product_id, qty, price FROM order_lines WHERE org_id = :orgId AND order_id = :id ORDER BY position',
    key,
  );

export const storeOrder = (db, order) =>
  db.run(
    `INSERT INTO orders (org_id, id, visit_id, outlet_id, agent_id, state, total, submitted_at, sale_day,
                         created_at, updated_at)
     VALUES (:orgId, :id, :visitId, :outletId, :agentId, :state, :total, :submittedAt, :saleDay, :updatedAt, :updatedAt)
     ON CONFLICT (org_id, id) DO UPDATE SET
       visit_id = :visitId, outlet_id = :outletId, state = :state, total = :total, reject_reason = :rejectReason,
       submitted_at = :submittedAt, sale_day = :saleDay, decided_by = NULL, decided_at = NULL, updated_at = :updatedAt`,
    order,
  );

/** Gives whether the lines were stored. None is if the organisation lacks one of the products. */
export function insertLines(db, { orgId, id }, lines) {
  try {
    db.run(
      `INSERT INTO order_lines (org_id, order_id, position, product_id, qty, price)
       SELECT :orgId, :id, key, value ->> '$[0]', value ->> '$[1]', value ->> '$[2]' FROM jsonb_each(:lines)`,
      { orgId, id, lines: JSON.stringify(lines.map(({ productId, qty, price }) => [productId, qty, price])) },
    );
    return true;
  } catch (error) {
    if (error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY') return false;
    throw error;
  }
}

export const deleteLines = (db, key) => db.run('DELETE FROM order_lines WHERE org_id = :orgId AND order_id = :id', key);

export const deleteOrder = (db, key) => db.run('DELETE FROM orders WHERE org_id = :orgId AND id = :id', key);

export const storeDecision = (db, decision) =>
  db.run(
    `UPDATE orders SET state = :state, reject_reason = :rejectReason, decided_by = :personId, decided_at = :at,
                       updated_at = :updatedAt
     WHERE org_id = :orgId AND id = :id`,
    decision,
  );

export const storeDelivery = (db, delivery) =>
  db.run(
    `UPDATE orders SET state = 'delivered', delivered_at = :at, updated_at = :updatedAt
     WHERE org_id = :orgId AND id = :id`,
    delivery,
  );

export const listSaleTriples = (db, order) =>
  db.rows(
    `SELECT (SELECT number FROM outlets WHERE org_id = :orgId AND id = :outletId), p.number, l.qty
     FROM order_lines l CROSS JOIN products p ON p.org_id = l.org_id AND p.id = l.product_id
     WHERE l.org_id = :orgId AND l.order_id = :id`,
    order,
  );
