import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { openDatabase } from '../../server/db/connection.js';
import { DATABASE_FILE } from '../../server/services.js';
import { createClient } from '../support/client.js';
import { startProduction } from '../support/production.js';
import { addReporter, publishCsv, settled, uploadReport } from '../support/reports.js';
import { serverFor, temporaryFolder } from '../support/server.js';

const TABLES = ['products', 'outlets', 'chains', 'report_sales', 'report_outlets', 'sales_days'];
const HEADINGS = 'Date,Outlet code,Chain,SKU,Qty\n';
const ROWS = 60_000;

const countRows = (db) => TABLES.map((table) => db.value(`SELECT count(*) FROM ${table}`));

test('a server killed in mid-import keeps what it had, and the file can be published afterwards', async (t) => {
  const dataDir = temporaryFolder();
  let server = await startProduction({ dataDir });
  const db = openDatabase(path.join(dataDir, DATABASE_FILE), { readonly: true });
  t.after(async () => {
    await server.stop();
    db.close();
    rmSync(dataDir, { recursive: true });
  });
  const email = 'ana@example.com';
  const org = await (
    await server.signIn(email)
  ).post('/orgs', { name: 'Sol', kind: 'supplier', timeZone: 'UTC', currency: 'EUR' });
  let analyst = await server.signIn(email, { orgId: org.id, role: 'analyst' });
  const march = async () => (await analyst.get('/analytics/sellin', { from: '2024-03', to: '2024-03' })).months[0].qty;
  const distributor = await analyst.post('/distributors', { name: 'Wholesale' });
  await publishCsv(analyst, distributor.id, `${HEADINGS}2024-03-01,S1,Fresh,A1,5`);
  const before = countRows(db);

  const { id } = await uploadReport(analyst, distributor.id, HEADINGS + '2024-03-01,S2,Daily,B2,1\n'.repeat(ROWS));
  const publish = () => analyst.post(`/reports/${id}/publish`, { addUnknownProducts: true, overlap: 'replace' });
  // The import is held at its last row, so that the kill lands inside it however fast the machine is.
  const writer = openDatabase(db.file);
  writer.exec(`CREATE TRIGGER hold BEFORE INSERT ON report_sales WHEN new.row_number > ${ROWS}
               BEGIN SELECT count(*) FROM report_sales a, report_sales b, report_sales c; END`);
  await publish();
  while (db.value('SELECT count(*) FROM report_sales') === 1) await pause(5);
  assert.equal(await march(), 5);
  await server.stop('SIGKILL');
  writer.exec('DROP TRIGGER hold');
  writer.close();

  server = await startProduction({ dataDir });
  analyst = createClient(server.url, analyst.token);
  const { state, problem } = await analyst.get(`/reports/${id}`);
  assert.deepEqual([state, problem.code, await march(), countRows(db)], ['failed', 'report_interrupted', 5, before]);

  await analyst.put(`/reports/${id}/format`);
  await settled(analyst, id);
  await publish();
  await settled(analyst, id);
  assert.equal(await march(), ROWS);
});

test('a failure in the last step of publishing leaves no product, outlet, chain or sale behind', async (t) => {
  const server = await serverFor(t);
  server.services.log.level = 'silent';
  const { upload, finish } = await addReporter(server);
  const report = await upload(`${HEADINGS}2024-03-01,S1,Fresh,A1,5`);
  server.db.exec(`CREATE TRIGGER refuse BEFORE INSERT ON report_formats BEGIN SELECT raise(ABORT, 'refused'); END`);
  const { state, problem } = await finish(report, { addUnknownProducts: true });
  assert.deepEqual([state, problem.code, countRows(server.db)], ['failed', 'server_fault', TABLES.map(() => 0)]);
});
