import { groupBy } from '../../../domain/lists.js';
import { OUTLET_CLOSED, OUTLET_IN_SIGHT } from '../catalogue/service.js';

export const listMerges = (db, params) =>
  db.rows('SELECT name_key, into_name FROM name_merges WHERE org_id = :orgId AND kind = :kind', params);

export const upsertMerge = (db, params) =>
  db.run('REPLACE INTO name_merges (org_id, kind, name_key, into_name) VALUES (:orgId, :kind, :key, :into)', params);

export const deleteMerge = (db, params) =>
  db.run('DELETE FROM name_merges WHERE org_id = :orgId AND kind = :kind AND name_key = :key', params);

/** `[number, chain id, search key]` of the organisation's own outlets whose key holds `word`, in order of name. */
export const searchOutlets = (db, params) =>
  db.rows(
    `SELECT number, chain_id, search_key FROM outlets
     WHERE org_id = :orgId AND (:distributorId IS NULL OR distributor_id = :distributorId) AND instr(search_key, :word)
       AND ${OUTLET_IN_SIGHT}
     ORDER BY search_key, number`,
    params,
  );

export const listOutlets = (db, { orgId, numbers }) =>
  db.all(
    `SELECT outlets.number, outlets.name, address, code, chain_id, f.name AS distributor, ${OUTLET_CLOSED} AS closed
     FROM json_each(:numbers) wanted
     CROSS JOIN outlets ON outlets.org_id = :orgId AND outlets.number = wanted.value
     LEFT JOIN file_distributors f ON f.org_id = :orgId AND f.id = outlets.distributor_id
     ORDER BY wanted.key`,
    { orgId, numbers: JSON.stringify(numbers) },
  );

export const hasChain = (db, params) =>
  db.value('SELECT 1 FROM chains WHERE org_id = :orgId AND id = :chainId', params);

export const hasChainNamed = (db, params) =>
  db.value('SELECT 1 FROM chains WHERE org_id = :orgId AND name_key = :key', params);

// One that a report names stays, since undoing another report may put outlets back in it.
export const deleteEmptyChain = (db, params) =>
  db.run(
    `DELETE FROM chains WHERE org_id = :orgId AND id = :chainId
       AND NOT EXISTS (SELECT 1 FROM outlets WHERE org_id = :orgId AND chain_id = :chainId)
       AND NOT EXISTS (SELECT 1 FROM reports r CROSS JOIN report_outlets named ON named.report_number = r.number
                       WHERE r.org_id = :orgId AND :chainId IN (named.chain_id, named.chain_by_hand))`,
    params,
  );

/** Takes `[outlet number, chain id]` pairs. */
export function setChains(db, { orgId, pairs, at }) {
  for (const [chainId, members] of groupBy(pairs, ([, chain]) => chain)) {
    db.run(
      `UPDATE outlets SET chain_id = :chainId, updated_at = :at
       WHERE org_id = :orgId AND number IN (SELECT value FROM json_each(:numbers))`,
      { orgId, chainId, at, numbers: JSON.stringify(members.map(([number]) => number)) },
    );
  }
}
