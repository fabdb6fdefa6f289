import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { backUp, FILE_COLUMNS } from '../../server/db/backup.js';
import { createClient } from '../support/client.js';
import { textOf } from '../support/documents.js';
import { audit } from '../support/hosting/audit.js';
import { contentsOf, newPath, pathsIn, until } from '../support/hosting/folders.js';
import { hostTrade } from '../support/hosting/trade.js';
import { createWorkload } from '../support/hosting/workload.js';
import { JPEG } from '../support/phone.js';
import { spawnMain, startProduction } from '../support/production.js';
import { serverFor } from '../support/server.js';

const SCRIPT = fileURLToPath(new URL('../../scripts/backup.js', import.meta.url));

const startBackup = (DATA_DIR, ...input) => spawnMain({ DATA_DIR }, { command: [process.execPath, SCRIPT, ...input] });

async function assertEnds({ exited, output }, status, message) {
  assert.deepEqual(await exited, [status, null], output());
  assert.match(output(), message);
}

async function serverWithLogo(t) {
  const server = await serverFor(t);
  const { id: orgId, admin } = await server.addSupplier();
  await admin.upload('/company/logo', { file: JPEG });
  const logoKey = server.db.value('SELECT logo_key FROM organisations');
  return { ...server, orgId, logoKey, logo: server.services.media.pathOf(logoKey) };
}

test('a backup made under load holds all that was acknowledged before it, and a server runs on it', async (t) => {
  const trade = await hostTrade(t);
  const { writes, run } = createWorkload(trade);
  const done = (kind) => writes.find((write) => write.kind === kind && write.acknowledged);
  const dataDir = newPath();
  let earlier;
  let isOver = false;
  async function backUpMidway() {
    await until(() => isOver || ['approval', 'photo', 'import', 'publishing'].every(done));
    earlier = new Set(writes.filter((write) => write.acknowledged));
    await assertEnds(startBackup(trade.dataDir, dataDir), 0, /^Backed up/);
  }
  await Promise.all([run(() => isOver), backUpMidway()].map((work) => work.finally(() => (isOver = true))));
  for (const file of [dataDir, ...pathsIn(dataDir)]) assert.equal(statSync(file).mode & 0o077, 0, file);

  const copy = await startProduction({ dataDir });
  t.after(() => copy.stop());
  const expected = writes.map((write) => ({ ...write, acknowledged: earlier.has(write) }));
  for (const { table, column } of audit(dataDir, expected)) {
    assert.ok(FILE_COLUMNS[table]?.join().includes(column), `Add ${table}.${column} to FILE_COLUMNS`);
  }
  const as = (name) => createClient(copy.url, trade.people[name].token);
  const idOf = (kind) => JSON.parse(done(kind).params.ids)[0];
  const photo = `/photos/${idOf('photo')}`;
  assert.deepEqual(await as('photographer').get(photo), await trade.people.photographer.get(photo));
  assert.match(textOf(await as('supervisor').get(`/orders/${idOf('approval')}/document`)), /23\.44/);
  const { months } = await as('analyst').get('/analytics/sellin', { from: '2024-03', to: '2024-03' });
  assert.ok(months[0].qty > 0 && months[0].qty % 3000 === 0);
});

test('a file that comes and goes around the snapshot is never named and missing', async (t) => {
  const { db, dataDir, orgId, logoKey, logo, services } = await serverWithLogo(t);
  const { pathOf } = services.media;
  let key = logoKey;
  function replaceLogo() {
    const old = pathOf(key);
    key = `${orgId}/${path.basename(path.dirname(logo))}/${randomUUID()}`;
    writeFileSync(pathOf(key), JPEG);
    db.exec(`UPDATE organisations SET logo_key = '${key}'`);
    rmSync(old);
  }
  // The logo changes just before the first snapshot, just after it, and again as the database is copied.
  const { exec, backup } = Database.prototype;
  t.mock.method(Database.prototype, 'exec', function (sql) {
    if (sql === 'BEGIN' && key === logoKey) {
      replaceLogo();
      queueMicrotask(replaceLogo);
    }
    return exec.call(this, sql);
  });
  t.mock.method(Database.prototype, 'backup', function (file) {
    replaceLogo();
    return backup.call(this, file);
  });

  const target = newPath();
  assert.deepEqual(await backUp(dataDir, target), { files: 2, lost: [] });
  const [named] = audit(target, []);
  assert.ok(![logoKey, key].includes(named.key));
});

test('a backup refuses a folder that is in use, and says what else it needs', async (t) => {
  const { dataDir } = await serverWithLogo(t);
  const used = newPath();
  mkdirSync(used);
  await assertEnds(startBackup(dataDir, used), 0, /files \(1\)/);
  const before = contentsOf(used);
  await assertEnds(startBackup(dataDir, used), 1, /is not empty/);
  assert.deepEqual(contentsOf(used), before);

  await assertEnds(startBackup(dataDir, path.join(dataDir, 'media', 'copy')), 1, /is inside DATA_DIR/);
  await assertEnds(startBackup(dataDir), 1, /Name one folder/);
  await assertEnds(startBackup('', newPath()), 1, /DATA_DIR must name/);
  await assertEnds(startBackup(newPath(), newPath()), 1, /holds no Shelfward database/);
});

test('a backup that is killed cannot be served, one that fails leaves nothing, and a lost file is named', async (t) => {
  const { dataDir, logo, logoKey } = await serverWithLogo(t);
  rmSync(logo);
  await assertEnds(startBackup(dataDir, newPath()), 2, new RegExp(`missing from DATA_DIR.*${logoKey}`, 's'));

  // Copying a pipe waits for ever.
  execFileSync('mkfifo', [logo]);
  const cutShort = newPath();
  const { child, exited } = startBackup(dataDir, cutShort);
  await until(() => existsSync(path.join(cutShort, 'media')));
  child.kill('SIGKILL');
  await exited;
  assert.ok(!existsSync(path.join(cutShort, 'shelfward.db')));
  await assert.rejects(startProduction({ dataDir: cutShort }), /backup that was not finished/);

  rmSync(logo);
  mkdirSync(logo);
  const failed = newPath();
  await assertEnds(startBackup(dataDir, failed), 1, /No backup was made/);
  assert.ok(!existsSync(failed));
});
