import { PULLED_KINDS } from '../../../domain/sync.js';

// Which records a phone should hold.

const CATALOGUE_TABLES = { outlet: 'outlets', chain: 'chains', category: 'photo_categories', product: 'products' };
const WORK_TABLES = { visit: 'visits', order: 'orders' };

const listIds = (db, sql, { ids = [], ...params }) => db.rows(sql, { ...params, ids: JSON.stringify(ids) }).flat();

export const catalogue = (db, agent) =>
  Object.fromEntries(
    Object.entries(CATALOGUE_TABLES).map(([kind, table]) => [
      kind,
      listIds(db, `SELECT id FROM ${table} WHERE org_id = :orgId`, agent),
    ]),
  );

export const ownRoutes = (db, scope) =>
  listIds(
    db,
    'SELECT id FROM route_plans WHERE org_id = :orgId AND date >= :routesFrom AND agent_id = :agentId',
    scope,
  );

/** Recent orders, and those of any age that wait for somebody. */
export const ownOrders = (db, scope) =>
  listIds(
    db,
    `SELECT id FROM orders WHERE org_id = :orgId AND agent_id = :agentId
       AND (sale_day >= :workFrom OR +state IN ('draft', 'submitted', 'rejected'))`,
    scope,
  );

/** Recent visits, one that was left open, and those of the orders with these `ids`. */
export const ownVisits = (db, scope) =>
  listIds(
    db,
    `SELECT id FROM visits WHERE org_id = :orgId AND agent_id = :agentId AND date >= :workFrom
     UNION SELECT id FROM visits INDEXED BY one_visit_in_progress
           WHERE org_id = :orgId AND agent_id = :agentId AND status = 'inProgress'
     UNION SELECT o.visit_id FROM json_each(:ids) given CROSS JOIN orders o ON o.org_id = :orgId AND o.id = given.value`,
    scope,
  );

export const photosOfVisits = (db, scope) =>
  listIds(
    db,
    'SELECT p.id FROM json_each(:ids) given CROSS JOIN photos p ON p.org_id = :orgId AND p.visit_id = given.value',
    scope,
  );

const OWN_OUTLETS = `SELECT outlet_id FROM visits WHERE org_id = :orgId AND agent_id = :agentId AND date >= :workFrom
  UNION ALL SELECT s.outlet_id FROM route_plans r CROSS JOIN route_stops s ON s.org_id = r.org_id AND s.route_id = r.id
            WHERE r.org_id = :orgId AND r.date >= :routesFrom AND r.agent_id = :agentId`;

/** The outlets that the agent has on a route or has lately visited, some more than once. */
export const ownOutlets = (db, scope) => listIds(db, OWN_OUTLETS, scope);

const CHANGING_KINDS = ['link', ...PULLED_KINDS].map((kind) => `'${kind}'`);

/** The `[kind, id]` of what has changed since `seq`: of colleagues' work, only that at the agent's own outlets. */
export const changedSince = (db, scope) =>
  db.rows(
    `SELECT entity, id FROM changes INDEXED BY changes_in_order
     WHERE org_id = :orgId AND entity IN (${CHANGING_KINDS}) AND seq > :seq
       AND (agent_id IS NULL OR agent_id = :agentId OR outlet_id IN (${OWN_OUTLETS}))`,
    scope,
  );

const LATEST = {
  visit: "+status <> 'planned' ORDER BY date DESC, check_in_at DESC",
  order: "+state NOT IN ('draft', 'rejected') ORDER BY submitted_at DESC",
};

/** Anyone's latest `count` visits or orders at each of the outlets with these `ids`. */
export const latestAtOutlets = (db, kind, scope) =>
  listIds(
    db,
    `SELECT r.id FROM json_each(:ids) given CROSS JOIN ${WORK_TABLES[kind]} r ON r.rowid IN (
       SELECT rowid FROM ${WORK_TABLES[kind]}
       WHERE org_id = :orgId AND outlet_id = given.value AND ${LATEST[kind]} LIMIT :count)`,
    scope,
  );
