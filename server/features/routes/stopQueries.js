const VISITED = `(SELECT DISTINCT outlet_id FROM visits INDEXED BY visits_of_agent WHERE org_id = :orgId AND agent_id = :visitedBy) v
  CROSS JOIN outlets o ON o.id = v.outlet_id`;

const matches = ({ visitedBy }) => `
  FROM ${visitedBy ? VISITED : 'outlets o INDEXED BY outlets_for_routes'}
  WHERE o.org_id = :orgId AND o.closed_on IS NULL AND o.distributor_id IS NULL AND instr(o.search_key, :firstWord)
    AND instr(o.search_key, :secondWord)
    AND (:chainId IS NULL OR coalesce(o.chain_id, :noChain) = :chainId)
    AND (:words = '[]' OR NOT EXISTS (SELECT 1 FROM json_each(:words) WHERE NOT instr(o.search_key, value)))`;

export const countMatches = (db, filter) => db.value(`SELECT count(*) ${matches(filter)}`, filter);

export const listMatches = (db, filter) =>
  db.all(
    `SELECT o.id, o.name, o.address, o.lat, o.lng,
            (SELECT date FROM visits INDEXED BY visits_of_outlet
             WHERE org_id = :orgId AND outlet_id = o.id AND status = 'done' ORDER BY date DESC LIMIT 1) AS last_visited_on
     FROM (SELECT o.rowid AS at ${matches(filter)} ORDER BY o.search_key LIMIT :limit) found
     CROSS JOIN outlets o ON o.rowid = found.at ORDER BY o.search_key`,
    filter,
  );

/** `[outletId, name of agent]` for those of the outlets that are on a route that day. */
export const listPlannedStops = (db, params) =>
  db.rows(
    `SELECT s.outlet_id, p.name FROM route_plans r
     CROSS JOIN people p ON p.id = r.agent_id
     CROSS JOIN route_stops s ON s.org_id = r.org_id AND s.route_id = r.id
     WHERE r.org_id = :orgId AND r.date = :date AND +s.outlet_id IN (SELECT value FROM json_each(:ids))`,
    params,
  );

export const listChains = (db, orgId) =>
  db.all('SELECT id, name FROM chains WHERE org_id = :orgId AND active ORDER BY name_key', { orgId });
