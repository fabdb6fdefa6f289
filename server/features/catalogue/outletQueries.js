const COLUMNS = `id, code, name, address, chain_id, distributor_id, lat, lng, closed_on IS NULL AS active`;

const NAMED_IN_REPORT = `r.org_id = :orgId AND r.distributor_id = outlets.distributor_id AND r.state = 'published'
  AND n.outlet_number = outlets.number`;

const REPORTED = `EXISTS (
  SELECT 1 FROM reports r CROSS JOIN report_outlets n ON n.report_number = r.number
  WHERE ${NAMED_IN_REPORT})`;

// Worked out once for a statement, which spares most outlets a look through their distributor's reports.
const HAS_LIST =
  "outlets.distributor_id IN (SELECT distributor_id FROM reports WHERE org_id = :orgId AND kind = 'outlets')";

const LISTED_CLOSED = `iif(${HAS_LIST}, (
  SELECT n.closed FROM reports r CROSS JOIN report_outlets n ON n.report_number = r.number
  WHERE ${NAMED_IN_REPORT} AND r.kind = 'outlets' AND n.closed IS NOT NULL ORDER BY r.publish_order DESC LIMIT 1), NULL)`;

/** SQL for whether a row of `outlets` is in sight. One that only unfinished or undone reports name is not. */
export const OUTLET_IN_SIGHT = `(origin <> 'report' OR ${REPORTED})`;

/** SQL for whether a row of `outlets` is archived, or closed by its distributor's list. */
export const OUTLET_CLOSED = `(closed_on IS NOT NULL OR ${LISTED_CLOSED} IS 1)`;

export const listOutlets = (db, orgId) =>
  db.all(
    `SELECT ${COLUMNS}, ${LISTED_CLOSED} AS listed_closed FROM outlets
     WHERE org_id = :orgId AND ${OUTLET_IN_SIGHT} ORDER BY search_key, number`,
    {
      orgId,
    },
  );

export const listForMatching = (db, orgId) =>
  db.all(
    `SELECT ${COLUMNS}, updated_at, NOT ${OUTLET_IN_SIGHT} AS hidden FROM outlets WHERE org_id = :orgId ORDER BY number`,
    { orgId },
  );

export const countByChain = (db, orgId) =>
  db.rows(
    `SELECT chain_id, count(*) FROM outlets
     WHERE org_id = :orgId AND chain_id IS NOT NULL AND closed_on IS NULL AND ${OUTLET_IN_SIGHT} GROUP BY chain_id`,
    { orgId },
  );

export const findOutlet = (db, key) =>
  db.get(`SELECT ${COLUMNS}, created_by, updated_at FROM outlets WHERE org_id = :orgId AND id = :id`, key);

// The code's loose key is the last word of the search key.
export const listOthersWithCode = (db, params) =>
  db.all(
    `SELECT name, code FROM outlets
     WHERE org_id = :orgId AND distributor_id IS :distributorId AND id <> :id
       AND substr(search_key, -length(:looseCode) - 1) = ' ' || :looseCode AND ${OUTLET_IN_SIGHT}`,
    params,
  );

export const isReported = (db, key) =>
  db.value(`SELECT ${REPORTED} FROM outlets WHERE org_id = :orgId AND id = :id`, key) === 1;

export const insertOutlet = (db, outlet) =>
  db.get(
    `INSERT INTO outlets (org_id, id, number, distributor_id, code, name, address, search_key, chain_id, lat, lng,
                          origin, added_on, closed_on, created_by, updated_at)
     VALUES (:orgId, :id, (SELECT coalesce(max(number) + 1, 0) FROM outlets WHERE org_id = :orgId),
             :distributorId, :code, :name, :address, :searchKey, :chainId, :lat, :lng,
             :origin, :addedOn, :closedOn, :createdBy, :updatedAt)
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

export const markListed = (db, key) =>
  db.run("UPDATE outlets SET origin = 'list' WHERE org_id = :orgId AND id = :id", key);

export const findClosing = (db, key) =>
  db.get('SELECT number, distributor_id, closed_on, updated_at FROM outlets WHERE org_id = :orgId AND id = :id', key);

export const updateClosedOn = (db, params) =>
  db.run(
    'UPDATE outlets SET closed_on = :closedOn, updated_at = :updatedAt WHERE org_id = :orgId AND id = :id',
    params,
  );

export const saveClosure = (db, closure) =>
  db.run(
    `REPLACE INTO outlet_closures (org_id, outlet_id, closed_on, reopened_on)
     VALUES (:orgId, :id, :closedOn, :reopenedOn)`,
    closure,
  );

export const listDistributors = (db, orgId) =>
  db.all('SELECT id, name FROM file_distributors WHERE org_id = :orgId ORDER BY name_key', { orgId });
