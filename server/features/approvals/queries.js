const ORDER = `
  SELECT o.id, o.state, o.total, o.submitted_at, o.sale_day, o.decided_at, o.delivered_at, o.reject_reason,
         o.updated_at AS version, o.agent_id, agent.name AS agent, decider.name AS decider, d.number,
         t.name AS outlet, t.address, t.closed_on IS NOT NULL AS outlet_closed, c.name AS chain,
         v.distance_m, v.no_gps, v.offsite_reason, v.notes
  FROM orders o
  CROSS JOIN outlets t ON t.org_id = o.org_id AND t.id = o.outlet_id
  CROSS JOIN visits v ON v.org_id = o.org_id AND v.id = o.visit_id
  CROSS JOIN people agent ON agent.id = o.agent_id
  LEFT JOIN people decider ON decider.id = o.decided_by
  LEFT JOIN chains c ON c.org_id = t.org_id AND c.id = t.chain_id
  LEFT JOIN order_documents d ON d.org_id = o.org_id AND d.order_id = o.id`;

/** A draft is its agent's own, and is not found. */
export const findOrder = (db, key) =>
  db.get(`${ORDER} WHERE o.org_id = :orgId AND o.id = :id AND o.state <> 'draft'`, key);

export const listLines = (db, key) =>
  db.all(
    `SELECT l.product_id, p.sku, p.name, p.units_per_case, l.qty, l.price, NOT p.active AS archived,
            coalesce(p.selling_price, p.price) AS catalogue_price,
            coalesce(s.qty, 0) AS stock, coalesce(r.qty, 0) AS promised
     FROM order_lines l
     CROSS JOIN products p ON p.org_id = l.org_id AND p.id = l.product_id
     LEFT JOIN stock s ON s.org_id = l.org_id AND s.product_id = l.product_id
     LEFT JOIN promised_stock r ON r.org_id = l.org_id AND r.product_id = l.product_id
     WHERE l.org_id = :orgId AND l.order_id = :id ORDER BY l.position`,
    key,
  );

export const countOrders = (db, filter) =>
  db.value('SELECT count(*) FROM orders WHERE org_id = :orgId AND state = :state', filter);

export const firstSaleDay = (db, filter) =>
  db.value('SELECT min(sale_day) FROM orders WHERE org_id = :orgId AND state = :state', filter);

/** Everyone who is or was an agent here. */
export const listAgents = (db, orgId) =>
  db.all(
    `SELECT DISTINCT p.id, p.name FROM memberships m CROSS JOIN people p ON p.id = m.person_id
     WHERE m.org_id = :orgId
       AND (m.role = 'agent' OR EXISTS (SELECT 1 FROM orders WHERE org_id = :orgId AND agent_id = p.id))
     ORDER BY p.name`,
    { orgId },
  );

// `words` is a JSON list. Testing its first by itself spares most outlets the walk through it.
const HAS_WORDS = `instr(search_key, :words ->> 0)
  AND NOT EXISTS (SELECT 1 FROM json_each(:words) WHERE NOT instr(search_key, value))`;

export const listOutletIds = (db, search) =>
  db.rows(`SELECT id FROM outlets WHERE org_id = :orgId AND ${HAS_WORDS} ORDER BY number LIMIT :limit`, search).flat();

const NARROWINGS = {
  agentId: 'agent_id = :agentId',
  outletIds: 'outlet_id IN (SELECT value FROM json_each(:outletIds))',
  words: `EXISTS (SELECT 1 FROM outlets t WHERE t.org_id = :orgId AND t.id = outlet_id AND ${HAS_WORDS})`,
  number: 'id = (SELECT order_id FROM order_documents WHERE org_id = :orgId AND number = :number)',
};

/** Up to `limit` cursors of orders in one state. A cursor is an order's day, instant and id, and sorts as text. */
export function listCursors(db, { index, newestFirst, ...filter }) {
  const [beyond, direction] = newestFirst ? ['<', 'DESC'] : ['>', 'ASC'];
  const tests = Object.entries(NARROWINGS).flatMap(([name, test]) => (filter[name] ? `AND ${test}` : []));
  return db
    .rows(
      `SELECT sale_day || submitted_at || id AS cursor FROM orders ${index ? `INDEXED BY ${index}` : ''}
       WHERE org_id = :orgId AND state = :state AND sale_day BETWEEN :fromDay AND :toDay ${tests.join(' ')}
         AND (:after IS NULL OR cursor ${beyond} :after)
       ORDER BY sale_day ${direction}, submitted_at ${direction}, id ${direction} LIMIT :limit`,
      filter,
    )
    .flat();
}
