export const findVisit = (db, key) =>
  db.get(
    `SELECT id, agent_id, outlet_id, date, status, check_in_at, check_in_lat, check_in_lng, distance_m, no_gps,
            offsite_reason, skip_reason, notes, check_out_at, updated_at
     FROM visits WHERE org_id = :orgId AND id = :id`,
    key,
  );

export const findOutletPlace = (db, key) =>
  db.get('SELECT lat, lng FROM outlets WHERE org_id = :orgId AND id = :id', key);

export const hasOtherInProgress = (db, visit) =>
  db.value(
    `SELECT 1 FROM visits INDEXED BY one_visit_in_progress
     WHERE org_id = :orgId AND agent_id = :agentId AND status = 'inProgress' AND id <> :id`,
    visit,
  );

export const storeVisit = (db, visit) =>
  db.run(
    `INSERT INTO visits (org_id, id, agent_id, outlet_id, date, status, check_in_at, check_in_lat, check_in_lng,
                         distance_m, no_gps, offsite_reason, skip_reason, notes, check_out_at, updated_at)
     VALUES (:orgId, :id, :agentId, :outletId, :date, :status, :checkInAt, :checkInLat, :checkInLng,
             :distanceM, :noGps, :offsiteReason, :skipReason, :notes, :checkOutAt, :updatedAt)
     ON CONFLICT (org_id, id) DO UPDATE SET
       outlet_id = :outletId, date = :date, status = :status, check_in_at = :checkInAt, check_in_lat = :checkInLat,
       check_in_lng = :checkInLng, distance_m = :distanceM, no_gps = :noGps, offsite_reason = :offsiteReason,
       skip_reason = :skipReason, notes = :notes, check_out_at = :checkOutAt, updated_at = :updatedAt`,
    { ...visit, noGps: Number(visit.noGps) },
  );

export const storePosition = (db, position) =>
  db.run(
    'REPLACE INTO agent_positions (org_id, agent_id, at, lat, lng) VALUES (:orgId, :agentId, :at, :lat, :lng)',
    position,
  );
