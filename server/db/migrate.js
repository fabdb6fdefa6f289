import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('./migrations/', import.meta.url);

export const MIGRATIONS = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => new URL(name, FOLDER));

/** How many migrations the database has seen. Throws if that is more than there are. */
export function knownVersion(db) {
  const version = db.value('PRAGMA user_version');
  if (version <= MIGRATIONS.length) return version;
  throw new Error(
    `The database is at version ${version}, but this Shelfward knows only ${MIGRATIONS.length}. Run a newer Shelfward.`,
  );
}

/** Applies the numbered .sql files that the database has not seen, each in its own transaction. */
export function migrate(db) {
  const applied = knownVersion(db);
  db.exec('PRAGMA journal_mode = WAL');
  MIGRATIONS.slice(applied).forEach((file, index) => {
    db.atomically(() => {
      db.exec(readFileSync(file, 'utf8'));
      db.exec(`PRAGMA user_version = ${applied + index + 1}`);
    });
  });
}
