const MATCHES = `
  FROM outlets o
  WHERE o.org_id = :orgId AND o.closed_on IS NULL AND instr(o.search_key, :longestWord)
    AND (:chainId IS NULL OR coalesce(o.chain_id, :noChain) = :chainId)
    AND (:visitedBy IS NULL OR o.id IN (SELECT outlet_id FROM visits WHERE org_id = :orgId AND agent_id = :visitedBy))
    AND (:words = '[]' OR NOT EXISTS (SELECT 1 FROM json_each(:words) WHERE NOT instr(o.search_key, value)))`;

export const countMatches = (db, filter) => db.value(`SELECT count(*) ${MATCHES}`, filter);

export const listMatches = (db, filter) =>
  db.all(
    `SELECT o.id, o.name, o.address, o.lat, o.lng,
            (SELECT max(date) FROM visits v WHERE v.org_id = :orgId AND v.outlet_id = o.id AND v.status = 'done')
              AS last_visited_on
     FROM (SELECT o.rowid AS at ${MATCHES} ORDER BY o.search_key LIMIT :limit) found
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
