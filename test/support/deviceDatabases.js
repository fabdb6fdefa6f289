import Database from 'better-sqlite3';

function asExpoDatabase(sqlite, onClose) {
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, ...params) => sqlite.prepare(sql).run(...params),
    getAllAsync: async (sql, ...params) => sqlite.prepare(sql).all(...params),
    async withTransactionAsync(work) {
      sqlite.exec('BEGIN');
      try {
        await work();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      onClose(sqlite.serialize());
      sqlite.close();
    },
  };
}

/** A device's `databases`: real SQLite in memory, behind the part of expo-sqlite's interface that the app uses. */
export function createDatabases() {
  const files = new Map();
  return {
    files,
    open: async (name) => asExpoDatabase(new Database(files.get(name)), (bytes) => files.set(name, bytes)),
    remove: async (name) => files.delete(name),
  };
}
