const PARTIES = `
  CROSS JOIN outlets t ON t.org_id = o.org_id AND t.id = o.outlet_id
  CROSS JOIN visits v ON v.org_id = o.org_id AND v.id = o.visit_id
  CROSS JOIN people agent ON agent.id = o.agent_id
  LEFT JOIN order_documents d ON d.org_id = o.org_id AND d.order_id = o.id`;

const ON_A_CARD = `o.id, o.state, o.total, o.submitted_at, o.updated_at AS version, agent.name AS agent, d.number,
  t.name AS outlet, t.address, t.closed_on IS NOT NULL AS outlet_closed, v.distance_m, v.no_gps`;

const LINES = 'order_lines l CROSS JOIN products p ON p.org_id = l.org_id AND p.id = l.product_id';
const WITH_STOCK = `LEFT JOIN stock s ON s.org_id = l.org_id AND s.product_id = l.product_id
  LEFT JOIN promised_stock r ON r.org_id = l.org_id AND r.product_id = l.product_id`;
const OF_ORDER = 'l.org_id = o.org_id AND l.order_id = o.id';

// A line's fields, for json_object: those that a card shows, and those that its warnings are judged by.
const SHOWN = "'sku', p.sku, 'name', p.name, 'qty', l.qty";
const JUDGED = `'price', l.price, 'cataloguePrice', coalesce(p.selling_price, p.price), 'archived', NOT p.active,
  'stock', coalesce(s.qty, 0), 'promised', coalesce(r.qty, 0)`;

/** A draft is its agent's own, and is not found. `lines` is a JSON list. */
export const findOrder = (db, key) =>
  db.get(
    `SELECT ${ON_A_CARD}, o.sale_day, o.decided_at, o.delivered_at, o.reject_reason, o.agent_id, v.offsite_reason, v.notes,
            (SELECT name FROM people WHERE id = o.decided_by) AS decider,
            (SELECT name FROM chains WHERE org_id = :orgId AND id = t.chain_id) AS chain,
            (SELECT json_group_array(json_object('productId', p.id, 'unitsPerCase', p.units_per_case, ${SHOWN}, ${JUDGED})
                                     ORDER BY l.position)
             FROM ${LINES} ${WITH_STOCK} WHERE ${OF_ORDER}) AS lines
     FROM orders o ${PARTIES} WHERE o.org_id = :orgId AND o.id = :id AND o.state <> 'draft'`,
    key,
  );

/** The orders with these `ids`, with JSON lists of their `firstLines` and, while they wait, of the lines to be `judged`. */
export const listCards = (db, { ids, ...params }) =>
  db.all(
    `SELECT ${ON_A_CARD}, (SELECT count(*) FROM order_lines l WHERE ${OF_ORDER}) AS line_count,
            (SELECT json_group_array(json_object(${SHOWN}) ORDER BY l.position)
             FROM ${LINES} WHERE ${OF_ORDER} AND l.position < :linesOnACard) AS first_lines,
            (SELECT json_group_array(json_object('qty', l.qty, ${JUDGED}))
             FROM ${LINES} ${WITH_STOCK} WHERE ${OF_ORDER} AND o.state = 'submitted') AS judged
     FROM json_each(:ids) wanted CROSS JOIN orders o ON o.org_id = :orgId AND o.id = wanted.value ${PARTIES}`,
    { ...params, ids: JSON.stringify(ids) },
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
