import { OUTLET_IN_SIGHT } from './outletQueries.js';

const TABLES = { chain: 'chains', category: 'photo_categories' };

export const listNamed = (db, kind, orgId) =>
  db.all(`SELECT id, name, active FROM ${TABLES[kind]} WHERE org_id = :orgId ORDER BY name_key`, { orgId });

export const findById = (db, kind, key) =>
  db.get(`SELECT org_id, id, name, name_key, active FROM ${TABLES[kind]} WHERE org_id = :orgId AND id = :id`, key);

export const findByName = (db, kind, params) =>
  db.get(`SELECT id, name, active FROM ${TABLES[kind]} WHERE org_id = :orgId AND name_key = :nameKey`, params);

export const insertNamed = (db, kind, params) =>
  db.value(
    `INSERT INTO ${TABLES[kind]} (org_id, id, name, name_key) VALUES (:orgId, :id, :name, :nameKey) RETURNING id`,
    params,
  );

export const updateNamed = (db, kind, params) =>
  db.run(
    `UPDATE ${TABLES[kind]} SET name = :name, name_key = :nameKey, active = :active WHERE org_id = :orgId AND id = :id`,
    params,
  );

const UNCOUNTED_REPORTS = "SELECT number FROM reports WHERE org_id = :orgId AND state IN ('publishing', 'undone')";
const THEIR_CHAINS = `report_additions WHERE report_number IN (${UNCOUNTED_REPORTS}) AND entity = 'chains'`;

/** The numbers of the reports that have written rows which do not count. */
export const listUncountedReports = (db, orgId) => db.rows(UNCOUNTED_REPORTS, { orgId }).flat();

/** The ids of the chains that unfinished or undone reports added, and that no outlet in sight is in. */
export function hiddenChainIds(db, orgId) {
  // Grouping first lets the look through reports stop at each chain's first outlet in sight.
  const inUse = `
    SELECT chain_id FROM (SELECT chain_id, json_group_array(number) AS numbers FROM outlets
                          WHERE org_id = :orgId AND chain_id IN (SELECT id FROM ${THEIR_CHAINS}) GROUP BY chain_id)
    WHERE EXISTS (SELECT 1 FROM json_each(numbers) member
                  CROSS JOIN outlets ON outlets.org_id = :orgId AND outlets.number = member.value
                  WHERE ${OUTLET_IN_SIGHT})`;
  return new Set(db.rows(`SELECT id FROM ${THEIR_CHAINS} AND id NOT IN (${inUse})`, { orgId }).flat());
}

export const markAddedByHand = (db, key) => db.run(`DELETE FROM ${THEIR_CHAINS} AND id = :id`, key);
