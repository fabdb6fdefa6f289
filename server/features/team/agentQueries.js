import { IS_PLACED } from './queries.js';

const OWN_DAY = 'v.org_id = :orgId AND v.agent_id = :agentId AND v.date = :date';

export const findLastSync = (db, params) =>
  db.value('SELECT synced_at FROM agent_syncs WHERE org_id = :orgId AND agent_id = :agentId', params);

export const listDayVisits = (db, params) =>
  db.all(
    `SELECT id, outlet_id, status, check_in_at, check_out_at, check_in_lat, check_in_lng, distance_m, no_gps,
            offsite_reason, skip_reason, notes
     FROM visits v WHERE ${OWN_DAY} AND status <> 'planned' ORDER BY coalesce(check_in_at, updated_at)`,
    params,
  );

export const listDayOrders = (db, params) =>
  db.all(
    `SELECT o.id, o.visit_id, o.state, o.total FROM visits v
     CROSS JOIN orders o INDEXED BY orders_by_visit ON o.org_id = v.org_id AND o.visit_id = v.id
     WHERE ${OWN_DAY} AND o.state <> 'draft' ORDER BY o.submitted_at`,
    params,
  );

export const listOutlets = (db, { orgId, ids }) =>
  db.all(
    `SELECT o.id, o.name, o.address, o.lat, o.lng, o.closed_on IS NOT NULL AS closed
     FROM json_each(:ids) j CROSS JOIN outlets o ON o.org_id = :orgId AND o.id = j.value ORDER BY j.key`,
    { orgId, ids: JSON.stringify(ids) },
  );

export const listPlannedStops = (db, params) =>
  db.all(
    `SELECT r.date, s.outlet_id FROM route_plans r
     CROSS JOIN route_stops s ON s.org_id = r.org_id AND s.route_id = r.id
     WHERE r.org_id = :orgId AND r.agent_id = :agentId AND r.date BETWEEN :from AND :to`,
    params,
  );

export const listVisitOutcomes = (db, params) =>
  db.all(
    `SELECT date, outlet_id, status, EXISTS (
       SELECT 1 FROM orders o INDEXED BY orders_by_visit WHERE o.org_id = v.org_id AND o.visit_id = v.id AND ${IS_PLACED}
     ) AS ordered
     FROM visits v WHERE org_id = :orgId AND agent_id = :agentId AND date BETWEEN :from AND :to`,
    params,
  );

export const listOrderDays = (db, params) =>
  db.all(
    `SELECT sale_day AS date, count(*) AS orders, total(total) AS order_value FROM orders INDEXED BY orders_by_agent
     WHERE org_id = :orgId AND agent_id = :agentId AND sale_day BETWEEN :from AND :to AND ${IS_PLACED}
     GROUP BY sale_day`,
    params,
  );
