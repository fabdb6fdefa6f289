import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../../server/db/connection.js';

function openNotes(t) {
  const db = openDatabase(':memory:');
  t.after(() => db.close());
  db.exec(
    'CREATE TABLE notes (id INTEGER PRIMARY KEY, body BLOB, parent REFERENCES notes DEFERRABLE INITIALLY DEFERRED)',
  );
  const add = (id, parent = null) =>
    db.value('INSERT INTO notes VALUES (:id, NULL, :parent) RETURNING id', { id, parent });

  /** Checks that, of works that wait together, exactly those that were acknowledged are stored. Gives their results. */
  async function writeTogether(...works) {
    const outcomes = await Promise.allSettled(works.map((work) => db.write(work)));
    const acknowledged = outcomes.flatMap(({ status, value }) => (status === 'fulfilled' ? value : []));
    assert.deepEqual(db.rows('SELECT id FROM notes').flat(), acknowledged);
    return outcomes.map(({ value, reason }) => value ?? reason.code);
  }
  return { db, add, writeTogether };
}

test('a work that fails is undone whole, and leaves those that share its commit alone', async (t) => {
  const { add, writeTogether } = openNotes(t);
  const results = await writeTogether(
    () => add(1),
    () => [add(2), add(1)],
    () => add(3),
  );
  assert.deepEqual(results, [1, 'SQLITE_CONSTRAINT_PRIMARYKEY', 3]);
});

test('nothing is acknowledged from a commit that fails', async (t) => {
  const { add, writeTogether } = openNotes(t);
  const results = await writeTogether(
    () => add(1),
    () => add(2, 9),
    () => add(3),
  );
  assert.equal(results[1], 'SQLITE_CONSTRAINT_FOREIGNKEY');
});

test('nothing is acknowledged from a transaction that a full disk ends', async (t) => {
  const { db, add, writeTogether } = openNotes(t);
  db.exec('PRAGMA max_page_count = 5');
  const fill = () => db.run('INSERT INTO notes (body) VALUES (zeroblob(100000))');
  const results = await writeTogether(
    () => add(1),
    fill,
    () => add(3),
  );
  assert.equal(results[1], 'SQLITE_FULL');
});
