// Each runs once on a device, in order. A released one is never edited, for a phone may hold unsent work.
const MIGRATIONS = [
  `CREATE TABLE records (kind TEXT NOT NULL, id TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (kind, id)) STRICT;
   CREATE TABLE outbox (seq INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;`,
];

// A whole list goes in as one JSON parameter, which is far quicker than a statement for each row.
const CHANGES = {
  removed: 'DELETE FROM records WHERE (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
  kept: "REPLACE INTO records SELECT value ->> 0, value ->> '$[1].id', value -> 1 FROM json_each(?)",
  cleared: 'DELETE FROM outbox WHERE seq IN (SELECT value FROM json_each(?))',
  queued: "REPLACE INTO outbox SELECT value ->> 'seq', value FROM json_each(?)",
};

async function migrate(sqlite) {
  const [{ user_version: applied }] = await sqlite.getAllAsync('PRAGMA user_version');
  if (applied > MIGRATIONS.length) throw new Error('The local database belongs to a newer Shelfward');
  for (let version = applied; version < MIGRATIONS.length; version += 1) {
    await sqlite.withTransactionAsync(() =>
      sqlite.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

/** Everything in an expo-sqlite database: `kept` as `[kind, record]` pairs, and the `queued` entries. */
export async function readDatabase(sqlite) {
  await sqlite.execAsync('PRAGMA synchronous = FULL');
  await migrate(sqlite);
  const [{ kept, queued }] = await sqlite.getAllAsync(
    `SELECT (SELECT json_group_array(json_array(kind, json(body))) FROM records) AS kept,
            (SELECT json_group_array(json(body)) FROM outbox) AS queued`,
  );
  return { kept: JSON.parse(kept), queued: JSON.parse(queued) };
}

/** Writes a change as one transaction. Two must never overlap. */
export function writeChange(sqlite, change) {
  const lists = { ...change, cleared: change.cleared?.map((entry) => entry.seq) };
  return sqlite.withTransactionAsync(async () => {
    for (const [name, sql] of Object.entries(CHANGES)) {
      if (lists[name]?.length > 0) await sqlite.runAsync(sql, JSON.stringify(lists[name]));
    }
  });
}
