import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('./migrations/', import.meta.url);

/** Applies the numbered .sql files that the database has not seen, each in its own transaction. */
export function migrate(db) {
  const files = readdirSync(FOLDER).sort();
  const applied = db.value('PRAGMA user_version');
  if (applied > files.length) {
    throw new Error(
      `The database is at version ${applied}, but this Shelfward knows only ${files.length}. Upgrade it.`,
    );
  }
  db.exec('PRAGMA journal_mode = WAL');
  files.slice(applied).forEach((file, index) => {
    db.atomically(() => {
      db.exec(readFileSync(new URL(file, FOLDER), 'utf8'));
      db.exec(`PRAGMA user_version = ${applied + index + 1}`);
    });
  });
}
