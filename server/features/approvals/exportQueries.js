/** The orders with these `ids`, in that order. `lines` is a JSON list of `[productId, qty, price]`. */
export const listOrders = (db, { orgId, ids }) =>
  db.all(
    `SELECT d.number, o.sale_day, o.state, o.outlet_id, o.agent_id, o.decided_by, o.delivered_at, o.reject_reason,
            (SELECT json_group_array(json_array(product_id, qty, price))
             FROM (SELECT * FROM order_lines WHERE org_id = :orgId AND order_id = o.id ORDER BY position)) AS lines
     FROM json_each(:ids) wanted CROSS JOIN orders o ON o.org_id = :orgId AND o.id = wanted.value
     LEFT JOIN order_documents d ON d.org_id = :orgId AND d.order_id = o.id`,
    { orgId, ids: JSON.stringify(ids) },
  );

const DESCRIPTIONS = {
  outlet: `SELECT t.name, t.address, c.name FROM outlets t LEFT JOIN chains c ON c.org_id = t.org_id AND c.id = t.chain_id
           WHERE t.org_id = :orgId AND t.id = :id`,
  person: 'SELECT name FROM people WHERE id = :id',
  product: 'SELECT sku, name FROM products WHERE org_id = :orgId AND id = :id',
};

/** The cells that stand for an 'outlet', a 'person' or a 'product'. */
export const describe = (db, kind, key) => db.rows(DESCRIPTIONS[kind], key)[0];
