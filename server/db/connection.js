import Database from 'better-sqlite3';
import { toRecord } from '../../domain/lists.js';
import { looseKey } from '../../domain/names.js';
import { createTurns } from './turns.js';
import { createWrites } from './writes.js';

const camelCase = (column) => column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

/**
 * Opens the database for plain SQL with `:named` parameters. Statements are prepared once, and rows come back with
 * camelCase keys. A worker passes the `takeTurn` that asks the main thread.
 */
export function openDatabase(file, { readonly = false, takeTurn = createTurns() } = {}) {
  const sqlite = new Database(file, { readonly });
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // By this many pages the checkpointer thread has left a commit little to copy.
  sqlite.pragma('wal_autocheckpoint = 16000');
  sqlite.function('loose_key', { deterministic: true }, looseKey);

  const prepared = new Map();
  function prepare(sql) {
    if (!prepared.has(sql)) {
      const statement = sqlite.prepare(sql);
      const columns = statement.reader ? statement.raw().columns() : [];
      prepared.set(sql, { statement, fields: columns.map((column) => camelCase(column.name)) });
    }
    return prepared.get(sql);
  }

  const transaction = sqlite.transaction((work) => work());

  return {
    file,
    readonly,
    takeTurn,
    exec: (sql) => sqlite.exec(sql),
    close: () => sqlite.close(),
    /** Inside a transaction, it copies that transaction's snapshot. */
    copyTo: (target) => sqlite.backup(target),

    run(sql, params = {}) {
      if (!sqlite.inTransaction) throw new Error('Writes belong inside db.write()');
      return prepare(sql).statement.run(params);
    },
    get(sql, params = {}) {
      const { statement, fields } = prepare(sql);
      const values = statement.get(params);
      return values && toRecord(fields, values);
    },
    all(sql, params = {}) {
      const { statement, fields } = prepare(sql);
      return statement.all(params).map((values) => toRecord(fields, values));
    },
    /** The first column of the first row. */
    value: (sql, params = {}) => prepare(sql).statement.get(params)?.[0],
    /** Rows as arrays, which cost less where there are very many. */
    rows: (sql, params = {}) => prepare(sql).statement.all(params),

    /** Runs `work` on one snapshot. Inside a write it is a savepoint, undone alone if `work` throws. */
    atomically: (work) => transaction.deferred(work),
    write: createWrites(sqlite, takeTurn),
  };
}
