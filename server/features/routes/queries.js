const ROUTES = `
  SELECT r.id, r.agent_id, r.date, r.updated_at,
         (SELECT json_group_array(s.outlet_id ORDER BY s.position) FROM route_stops s
          WHERE s.org_id = r.org_id AND s.route_id = r.id) AS outlet_ids
  FROM route_plans r WHERE r.org_id = :orgId`;

const toRoute = (row) => row && { ...row, outletIds: JSON.parse(row.outletIds) };

export const findRoute = (db, key) => toRoute(db.get(`${ROUTES} AND r.id = :id`, key));

export const listRoutes = (db, params) =>
  db.all(`${ROUTES} AND r.date = :date AND (:agentId IS NULL OR r.agent_id = :agentId)`, params).map(toRoute);

// Someone who has lost the role is still known by their routes or visits.
export const findAgent = (db, params) =>
  db.get(
    `SELECT p.id, p.name, max(m.role = 'agent' AND m.active) AS active
     FROM memberships m JOIN people p ON p.id = m.person_id
     WHERE m.org_id = :orgId AND m.person_id = :agentId
       AND (m.role = 'agent' OR EXISTS (SELECT 1 FROM route_plans WHERE org_id = :orgId AND agent_id = :agentId)
         OR EXISTS (SELECT 1 FROM visits WHERE org_id = :orgId AND agent_id = :agentId))
     GROUP BY p.id`,
    params,
  );

export const listVisitedOutlets = (db, params) =>
  db.all(
    `SELECT o.id, o.name FROM visits v CROSS JOIN outlets o ON o.org_id = v.org_id AND o.id = v.outlet_id
     WHERE v.org_id = :orgId AND v.date = :date AND v.agent_id = :agentId AND v.status IN ('inProgress', 'done')`,
    params,
  );

export const listClosedOutlets = (db, { orgId, outletIds }) =>
  db.all(
    `SELECT o.id, o.name FROM json_each(:ids) j CROSS JOIN outlets o ON o.org_id = :orgId AND o.id = j.value
     WHERE o.closed_on IS NOT NULL`,
    { orgId, ids: JSON.stringify(outletIds) },
  );

export const countOutlets = (db, { orgId, outletIds }) =>
  db.value('SELECT count(*) FROM json_each(:ids) j CROSS JOIN outlets o ON o.org_id = :orgId AND o.id = j.value', {
    orgId,
    ids: JSON.stringify(outletIds),
  });

export function storeRoute(db, { outletIds, ...route }) {
  db.run(
    `INSERT INTO route_plans (org_id, id, agent_id, date, updated_at) VALUES (:orgId, :id, :agentId, :date, :updatedAt)
     ON CONFLICT (org_id, id) DO UPDATE SET updated_at = :updatedAt`,
    route,
  );
  db.run('DELETE FROM route_stops WHERE org_id = :orgId AND route_id = :id', route);
  db.run(
    `INSERT INTO route_stops (org_id, route_id, position, outlet_id) SELECT :orgId, :id, key, value FROM json_each(:ids)`,
    { ...route, ids: JSON.stringify(outletIds) },
  );
}
