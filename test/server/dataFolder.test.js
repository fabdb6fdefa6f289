import assert from 'node:assert/strict';
import { cpSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../../server/db/connection.js';
import { migrate, MIGRATIONS } from '../../server/db/migrate.js';
import { checksum, contentsOf, newPath, pathsIn } from '../support/hosting/folders.js';
import { JPEG } from '../support/phone.js';
import { startProduction } from '../support/production.js';
import { addReporter } from '../support/reports.js';
import { serverFor, startServer } from '../support/server.js';

const beginUpload = (dataDir) => writeFileSync(path.join(dataDir, 'incoming', 'upload'), 'Half a file');

test('a second server on the same folder is refused before it clears or purges anything', async (t) => {
  const server = await serverFor(t);
  const { dataDir, db } = server;
  await (await addReporter(server)).publish('Date,Outlet code,SKU,Qty\n2024-03-01,S1,A1,5');
  db.exec("UPDATE reports SET state = 'publishing'");
  beginUpload(dataDir);
  const writesByOthers = db.value('PRAGMA data_version');

  await assert.rejects(startProduction({ dataDir }), /Another Shelfward is using/);
  assert.equal(db.value('PRAGMA data_version'), writesByOthers);
  assert.deepEqual(db.rows('SELECT state, (SELECT count(*) FROM report_sales) FROM reports'), [['publishing', 1]]);
  assert.equal(pathsIn(path.join(dataDir, 'incoming')).length, 1);
});

test('a database newer than the code is refused with its folder untouched, also after a crash', async () => {
  const [stopped, crashed] = [newPath(), newPath()];
  const server = await startServer({ dataDir: stopped });
  beginUpload(stopped);
  server.db.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  cpSync(stopped, crashed, { recursive: true });
  await server.stop({ keepData: true });

  for (const dataDir of [stopped, crashed]) {
    const before = contentsOf(dataDir);
    await assert.rejects(startProduction({ dataDir }), /Run a newer Shelfward/);
    assert.deepEqual(contentsOf(dataDir), before);
  }
});

test('no other user can read what the server writes', async (t) => {
  const dataDir = newPath();
  const server = await startProduction({ dataDir });
  t.after(() => server.stop());
  const founder = await server.signIn('ana@example.com');
  const org = await founder.post('/orgs', { name: 'Sol', kind: 'supplier', timeZone: 'UTC', currency: 'EUR' });
  const admin = await server.signIn('ana@example.com', { orgId: org.id, role: 'admin' });
  await admin.upload('/company/logo', { file: JPEG });
  assert.equal(pathsIn(path.join(dataDir, 'media')).length, 3);
  for (const file of [dataDir, ...pathsIn(dataDir)]) assert.equal(statSync(file).mode & 0o077, 0, file);
});

test('a database of any earlier version is brought up to the same schema', () => {
  const schemas = MIGRATIONS.map((_, version) => {
    const db = openDatabase(':memory:');
    for (const file of MIGRATIONS.slice(0, version)) db.exec(readFileSync(file, 'utf8'));
    db.exec(`PRAGMA user_version = ${version}`);
    migrate(db);
    return [db.value('PRAGMA user_version'), db.rows('SELECT sql FROM sqlite_schema')];
  });
  for (const schema of schemas) assert.deepEqual(schema, [MIGRATIONS.length, schemas[0][1]]);
});

test('an outlet that was stored with accents in its search key is found without them after an upgrade', async (t) => {
  const server = await serverFor(t);
  const { analyst, publish } = await addReporter(server);
  await publish('Outlet code,Outlet name\nS1,Anne’s Shop\nS2,Café Nord', { kind: 'outlets' });
  const namesFor = async (search) => (await analyst.get('/outlet-chains', { search })).items.map(({ name }) => name);
  const searches = () => Promise.all(['annes', 'cafe', 'café'].map(namesFor));
  const expected = [['Anne’s Shop'], ['Café Nord'], ['Café Nord']];
  assert.deepEqual(await searches(), expected);

  server.db.exec("UPDATE outlets SET search_key = iif(code = 'S1', 'anne''sshop  s1', 'cafénord  s2')");
  assert.deepEqual(await searches(), [[], [], []]);
  server.db.exec(
    readFileSync(
      MIGRATIONS.find(({ pathname }) => pathname.includes('loose_search_keys')),
      'utf8',
    ),
  );
  assert.deepEqual(await searches(), expected);
});

test('a released migration is never edited: add a new one, and its line to migrations.sha256', () => {
  const pinned = readFileSync(new URL('./migrations.sha256', import.meta.url), 'utf8');
  const present = MIGRATIONS.map((file) => `${checksum(file)}  ${path.basename(file.pathname)}`);
  assert.deepEqual(present, pinned.trimEnd().split('\n'));
});
