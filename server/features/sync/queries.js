const TABLES = { outlet: 'outlets', route: 'route_plans', visit: 'visits', order: 'orders' };

/** The `updatedAt` and, for an order, the `state` of a record that the agent may write. */
export const findVersion = (db, kind, key) =>
  db.get(
    `SELECT updated_at, ${kind === 'order' ? 'state' : 'NULL'} AS state FROM ${TABLES[kind]}
     WHERE org_id = :orgId AND id = :id ${kind === 'outlet' ? '' : 'AND +agent_id = :agentId'}`,
    key,
  );

export const findReceipt = (db, key) =>
  db.get(
    `SELECT settled_step, written_step, updated_at FROM sync_receipts
     WHERE org_id = :orgId AND agent_id = :agentId AND series = :series`,
    key,
  );

export const storeReceipt = (db, receipt) =>
  db.run(
    `REPLACE INTO sync_receipts (org_id, agent_id, series, settled_step, written_step, updated_at, settled_at)
     VALUES (:orgId, :agentId, :series, :settledStep, :writtenStep, :updatedAt, :settledAt)`,
    receipt,
  );

export const forgetReceipts = (db, params) =>
  db.run('DELETE FROM sync_receipts WHERE org_id = :orgId AND agent_id = :agentId AND settled_at < :before', params);

export const storeLastSync = (db, sync) =>
  db.run('REPLACE INTO agent_syncs (org_id, agent_id, synced_at) VALUES (:orgId, :agentId, :at)', sync);

export const latestSeq = (db) => db.value('SELECT coalesce(max(seq), 0) FROM changes');

export const insertEpoch = (db, id) =>
  db.run('INSERT INTO sync_epochs (id, start_seq) VALUES (:id, :seq)', { id, seq: latestSeq(db) });

export const presentEpoch = (db) => db.value('SELECT id FROM sync_epochs ORDER BY number DESC LIMIT 1');

/** `endSeq` is null for the present epoch. */
export const findEpoch = (db, id) =>
  db.get(
    `SELECT (SELECT start_seq FROM sync_epochs WHERE number = e.number + 1) AS end_seq
     FROM sync_epochs e WHERE id = :id`,
    { id },
  );
