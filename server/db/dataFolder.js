import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { openDatabase } from './connection.js';
import { knownVersion } from './migrate.js';

export const DATABASE_FILE = 'shelfward.db';
/** What a backup's database is called until all else is in place. */
export const UNFINISHED_BACKUP = 'unfinished-backup';
const LOCK_FILE = 'server.lock';

function refuseNewerDatabase(file) {
  if (!existsSync(file)) return;
  // A writer would fold in the log that a crash left, and a reader would leave a new one behind.
  const db = openDatabase(file, { readonly: existsSync(`${file}-wal`) });
  try {
    knownVersion(db);
  } finally {
    db.close();
  }
}

// SQLite's lock is the system's, so it ends with the process however that ends.
function lock(dataDir) {
  const holder = new Database(path.join(dataDir, LOCK_FILE), { timeout: 0 });
  try {
    holder.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    holder.close();
    throw error.code === 'SQLITE_BUSY' ? new Error(`Another Shelfward is using ${dataDir}. Stop it first.`) : error;
  }
  return () => holder.close();
}

/** Takes a data folder for this server alone, or refuses it unchanged. Gives the function that lets it go. */
export function claimDataFolder(dataDir) {
  if (existsSync(path.join(dataDir, UNFINISHED_BACKUP))) {
    throw new Error(`${dataDir} holds a backup that was not finished. Use another one.`);
  }
  refuseNewerDatabase(path.join(dataDir, DATABASE_FILE));
  mkdirSync(dataDir, { recursive: true });
  return lock(dataDir);
}
