import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { openSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { freePort } from '../../dev/server/freePort.js';
import { assertRefused, createClient } from '../support/client.js';
import { audit } from '../support/hosting/audit.js';
import { newPath, pathsIn, until } from '../support/hosting/folders.js';
import { hostTrade, newVisit, salesFile } from '../support/hosting/trade.js';
import { previewFile } from '../support/imports.js';
import { JPEG } from '../support/phone.js';
import { settingsFor, spawnMain } from '../support/production.js';
import { settled, uploadReport } from '../support/reports.js';

const onLinux = { skip: process.platform !== 'linux' && 'It needs prlimit' };

/** Stops one server's process from writing past this size in any file. It stands still until that holds. */
function limitFiles(pid, bytes) {
  process.kill(pid, 'SIGSTOP');
  execFileSync('prlimit', ['--pid', String(pid), `--fsize=${bytes}:`]);
  process.kill(pid, 'SIGCONT');
}

test(
  'on a full disk writes are refused clearly and reads go on, and all resumes with no restart',
  onLinux,
  async (t) => {
    const { server, dataDir, team, distributorId, people } = await hostTrade(t);
    const { agent, supervisor, admin, analyst } = people;
    const { visitId, orderIds, records } = newVisit(team, 2);
    await agent.post('/sync', { records });
    const upload = await previewFile(admin, 'products', 'SKU,Name\nA1,Apple');
    const later = newVisit(team, 1);
    const writes = [
      () => agent.attempt.post('/sync', { records: later.records }),
      () => agent.attempt.upload('/photos', { id: randomUUID(), visitId, categoryId: team.shelf, file: JPEG }),
      () => supervisor.attempt.post(`/orders/${orderIds[0]}/approve`),
      () => supervisor.attempt.post('/orders/approve', { ids: orderIds }),
      () => admin.attempt.post(`/imports/products/${upload.id}/apply`),
      () => analyst.attempt.upload('/reports', { distributorId, file: salesFile('large', 100_000) }),
    ];

    limitFiles(server.pid, 0);
    for (const write of writes)
      assert.match((await assertRefused(write(), 507, 'storage_full')).message, /out of space/);
    assert.deepEqual((await supervisor.get('/approvals')).counts, { waiting: 2, toDeliver: 0 });
    assert.equal((await admin.attempt.get('/products')).status, 200);
    assert.equal((await agent.get('/health')).status, 'ok');
    assert.deepEqual(pathsIn(path.join(dataDir, 'incoming')), []);

    limitFiles(server.pid, 'unlimited');
    for (const write of writes) assert.equal((await write()).status, 200);
    assert.deepEqual((await supervisor.get('/approvals')).counts, { waiting: 1, toDeliver: 2 });
    await settled(analyst, (await analyst.get('/reports')).reports[0].id);
    audit(dataDir, []);
  },
);

test(
  'a report that fills the disk says so, is cleared away by itself, and can then be published',
  onLinux,
  async (t) => {
    const { server, dataDir, distributorId, people } = await hostTrade(t);
    const { analyst } = people;
    const ROWS = 100_000;
    const { id } = await uploadReport(analyst, distributorId, salesFile('large', ROWS));
    const publish = () => analyst.post(`/reports/${id}/publish`, { addUnknownProducts: true });
    const march = async () =>
      (await analyst.get('/analytics/sellin', { from: '2024-03', to: '2024-03' })).months[0].qty;

    // First there is room for part of it, and then not even for a note of its failure.
    for (const isQuiteFull of [false, true]) {
      limitFiles(server.pid, statSync(path.join(dataDir, 'shelfward.db-wal')).size + 900_000);
      await publish();
      if (isQuiteFull) limitFiles(server.pid, 0);
      const { state, problem } = await settled(analyst, id);
      assert.deepEqual([state, problem?.code, await march()], ['failed', 'storage_full', 0]);
      if (isQuiteFull) await assertRefused(analyst.attempt.put(`/reports/${id}/format`), 507, 'storage_full');

      limitFiles(server.pid, 'unlimited');
      await until(async () => (await analyst.get('/reports')).reports[0].state === 'failed');
      audit(dataDir, [{ kind: 'clearing', sql: 'SELECT count(*) FROM report_sales', whole: 0 }]);
      await analyst.put(`/reports/${id}/format`);
      await settled(analyst, id);
    }
    await publish();
    await settled(analyst, id);
    assert.equal(await march(), ROWS);
  },
);

test('a log on a full disk does not end the server, and goes on afterwards', onLinux, async (t) => {
  const [logFile, port] = [newPath(), await freePort()];
  const settings = settingsFor({ dataDir: newPath(), port });
  const { child, exited } = spawnMain(settings, { stdio: ['ignore', openSync(logFile, 'a'), 'inherit'] });
  t.after(() => child.kill('SIGKILL'));
  await until(() => child.exitCode !== null || readFileSync(logFile, 'utf8').includes('is ready'));

  limitFiles(child.pid, 0);
  for (let count = 0; count < 3; count += 1) await createClient(settings.PUBLIC_URL).get('/health');
  limitFiles(child.pid, 'unlimited');
  child.kill();
  assert.deepEqual(await exited, [0, null]);
  assert.match(readFileSync(logFile, 'utf8'), /is stopping/);
});
