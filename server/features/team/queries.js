// Drafts are the agent's own, and a rejected order is no order.
export const IS_PLACED = `state IN ('submitted', 'approved', 'delivered')`;

/** The agents, and former agents who have stops that someone must take over, or work that counts in the day's totals. */
export const listAgents = (db, params) =>
  db.all(
    `SELECT p.id, p.name, m.active, s.synced_at,
            (SELECT o.name FROM visits v INDEXED BY one_visit_in_progress
             JOIN outlets o ON o.org_id = v.org_id AND o.id = v.outlet_id
             WHERE v.org_id = m.org_id AND v.agent_id = p.id AND v.status = 'inProgress' AND v.date = :date) AS visiting
     FROM (SELECT org_id, person_id, max(role = 'agent' AND active) AS active FROM memberships
           WHERE org_id = :orgId GROUP BY person_id) m
     JOIN people p ON p.id = m.person_id
     LEFT JOIN agent_syncs s ON s.org_id = m.org_id AND s.agent_id = p.id
     WHERE m.active OR EXISTS (
       SELECT 1 FROM route_plans r CROSS JOIN route_stops t ON t.org_id = r.org_id AND t.route_id = r.id
       WHERE r.org_id = m.org_id AND r.agent_id = p.id AND r.date >= :date
     ) OR EXISTS (
       SELECT 1 FROM visits INDEXED BY visits_by_date
       WHERE org_id = m.org_id AND date = :date AND agent_id = p.id AND status <> 'planned'
     ) OR EXISTS (
       SELECT 1 FROM orders INDEXED BY orders_by_agent
       WHERE org_id = m.org_id AND agent_id = p.id AND sale_day = :date AND ${IS_PLACED})
     ORDER BY p.name COLLATE NOCASE, p.id`,
    params,
  );

export const listPositions = (db, params) =>
  db.all(
    `SELECT a.agent_id, a.lat, a.lng, a.at FROM memberships m
     CROSS JOIN agent_positions a ON a.org_id = m.org_id AND a.agent_id = m.person_id
       AND a.at = (SELECT max(at) FROM agent_positions WHERE org_id = m.org_id AND agent_id = m.person_id)
     WHERE m.org_id = :orgId AND m.role = 'agent' AND m.active AND (:agentId IS NULL OR m.person_id = :agentId)`,
    params,
  );

/** `[agentId, visits]`. A row of JSON for each agent costs half as much as a row for each visit. */
export const listTeamVisits = (db, params) =>
  db
    .rows(
      `SELECT agent_id, json_group_array(
         json_object('outletId', outlet_id, 'status', status, 'flagged', no_gps OR distance_m > :offsiteM))
       FROM visits INDEXED BY visits_by_date WHERE org_id = :orgId AND date = :date GROUP BY agent_id`,
      params,
    )
    .map(([agentId, visits]) => [agentId, JSON.parse(visits)]);

export const listTeamOrders = (db, params) =>
  db.all(
    `SELECT agent_id, count(*) AS orders, total(total) AS order_value FROM orders INDEXED BY orders_by_agent
     WHERE org_id = :orgId AND agent_id IN (SELECT person_id FROM memberships WHERE org_id = :orgId)
       AND sale_day = :date AND ${IS_PLACED}
     GROUP BY agent_id`,
    params,
  );

/** `[agentId, JSON text]`, the text being the points of the agent's route. */
export const listTeamPaths = (db, params) =>
  db.rows(
    `SELECT r.agent_id, (
       SELECT json_group_array(json_object('lat', o.lat, 'lng', o.lng) ORDER BY s.position) FROM route_stops s
       CROSS JOIN outlets o ON o.org_id = s.org_id AND o.id = s.outlet_id
       WHERE s.org_id = r.org_id AND s.route_id = r.id AND o.lat IS NOT NULL)
     FROM route_plans r
     WHERE r.org_id = :orgId AND r.date = :date AND r.agent_id IN (SELECT value FROM json_each(:agentIds))`,
    params,
  );
