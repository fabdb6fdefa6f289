const COLUMNS = `id, code, name, address, chain_id, distributor_id, lat, lng, closed_on IS NULL AS active, created_by,
                 updated_at`;

export const findOutlet = (db, key) => db.get(`SELECT ${COLUMNS} FROM outlets WHERE org_id = :orgId AND id = :id`, key);

export const insertOutlet = (db, outlet) =>
  db.get(
    `INSERT INTO outlets (org_id, id, number, distributor_id, code, name, address, search_key, chain_id, lat, lng,
                          origin, added_on, created_by, updated_at)
     VALUES (:orgId, :id, (SELECT coalesce(max(number) + 1, 0) FROM outlets WHERE org_id = :orgId),
             :distributorId, :code, :name, :address, :searchKey, :chainId, :lat, :lng,
             :origin, :addedOn, :createdBy, :updatedAt)
     RETURNING id, number`,
    outlet,
  );

export const updateOutlet = (db, outlet) =>
  db.run(
    `UPDATE outlets
     SET distributor_id = :distributorId, code = :code, name = :name, address = :address, search_key = :searchKey,
         chain_id = :chainId, lat = :lat, lng = :lng, updated_at = :updatedAt
     WHERE org_id = :orgId AND id = :id`,
    outlet,
  );

export const hasChain = (db, params) =>
  db.value('SELECT 1 FROM chains WHERE org_id = :orgId AND id = :chainId', params);

export const hasDistributor = (db, params) =>
  db.value('SELECT 1 FROM file_distributors WHERE org_id = :orgId AND id = :distributorId', params);
