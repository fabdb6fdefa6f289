import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { MEGABYTE } from '../../domain/limits.js';
import { assertRefused, createClient } from '../support/client.js';
import { certificate, startProduction } from '../support/production.js';
import { uploadReport } from '../support/reports.js';
import { temporaryFolder } from '../support/server.js';
import { swollen, workbookWith } from '../support/workbooks.js';

const HEAP_MEGABYTES = 192;
const PROCESS_MEGABYTES = 512;

async function assertNamed(attempted, status, code, limit) {
  assert.match((await assertRefused(attempted, status, code)).message, limit);
}

describe(`with a heap of ${HEAP_MEGABYTES} MB, production refuses and names`, () => {
  const dataDir = temporaryFolder();
  let server, analyst, admin, agent, distributorId;

  async function found(kind, roles) {
    const person = await server.signIn(`${kind}@example.com`);
    const { id: orgId } = await person.post('/orgs', { name: kind, kind, timeZone: 'UTC', currency: 'USD' });
    const enter = async (role) =>
      createClient(server.url, (await person.post('/auth/select-org', { orgId, role })).token);
    await (await enter('admin')).put(`/users/${(await person.get('/me')).id}/roles`, { roles });
    return Promise.all(roles.map(enter));
  }

  before(async () => {
    server = await startProduction({ dataDir, env: { NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}` } });
    [analyst] = await found('supplier', ['analyst', 'admin']);
    [agent, admin] = await found('distributor', ['agent', 'admin']);
    distributorId = (await analyst.post('/distributors', { name: 'Files' })).id;
  });
  after(() => server.stop().then(() => rmSync(dataDir, { recursive: true })));

  /** The reply to an upload that states its size and then sends nothing. */
  async function announce({ token }, route, megabytes) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Length': megabytes * MEGABYTE };
    const request = https.request(`${server.url}/api${route}`, { method: 'POST', headers, ca: certificate.cert });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    return { status: response.statusCode, body: await json(response).finally(() => request.destroy()) };
  }

  async function assertReportFails(file, message) {
    const report = await uploadReport(analyst, distributorId, file, { kind: 'outlets' });
    assert.equal(report.state, 'failed');
    assert.match(report.message, message);
  }

  test('a file of more than 200 MB, before any of it is sent', async () => {
    await assertNamed(announce(analyst, '/reports', 202), 413, 'file_too_large', /200 MB/);
    await assertNamed(announce(admin, '/imports/products', 2000), 413, 'file_too_large', /200 MB/);
  });

  test('a table of more than 2,000,000 rows or 200 columns', async () => {
    await assertReportFails(`Outlet\n${'A\n'.repeat(2_000_001)}`, /2,000,000 rows/);
    await assertReportFails(`Outlet\n${'x;'.repeat(201)}`.repeat(2), /200 columns/);
    await assertReportFails(','.repeat(20 * MEGABYTE), /1,000,000 characters/);
    const { problem } = await admin.upload('/imports/outlets', { file: `Name\n${'A\n'.repeat(100_001)}` });
    assert.match(problem.message, /100,000 rows/);
  });

  test('a workbook of more than 30 MB, or 300 MB unpacked', async () => {
    await assertReportFails(Buffer.concat([workbookWith({}), Buffer.alloc(30 * MEGABYTE)]), /30 MB/);
    await assertReportFails(workbookWith({ sheet: swollen('<worksheet>', '<row/>', 3000) }), /300 MB/);
  });

  test('a workbook within those limits whose contents would fill the memory', async () => {
    await assertReportFails(workbookWith({ texts: swollen('<sst>', '<si/>', 290) }), /5,000,000 different values/);
    for (const parts of [
      { texts: swollen('<sst><si>', '<t>more text</t>', 290) },
      { sheet: swollen('<row><c>', '<t>more text</t>', 290) },
      { sheet: swollen('<row>', '<is>', 290) },
    ]) {
      await assertReportFails(workbookWith(parts), /cannot be read/);
    }
  });

  test('a photo or logo of more than 5 MB or 40 megapixels', async () => {
    const outlet = await admin.post('/outlets', { name: 'Shop' });
    const record = { id: 'visit', outletId: outlet.id, status: 'planned' };
    const { records } = await agent.post('/sync', { records: [{ kind: 'visit', record, series: 'a', step: 1 }] });
    const photo = { id: 'photo', visitId: 'visit', categoryId: records.category[0].id };
    const wide = await sharp({ create: { width: 8000, height: 5001, channels: 3, background: 'teal' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

    for (const [route, { attempt }] of Object.entries({ '/photos': agent, '/company/logo': admin })) {
      const upload = (file) => attempt.upload(route, { ...photo, file });
      await assertNamed(upload(Buffer.alloc(5 * MEGABYTE + 1)), 413, 'file_too_large', /5 MB/);
      await assertNamed(upload(wide), 413, 'image_too_large', /40 megapixels/);
    }
  });

  test('a sync of more than 500 records or 5 MB, packed or not', async () => {
    const records = Array(501).fill({ kind: 'position', record: { id: 'a' }, series: 'a', step: 1 });
    await assertNamed(agent.attempt.post('/sync', { records }), 413, 'too_many_records', /500/);
    await assertNamed(agent.attempt.post('/sync', { notes: 'x'.repeat(5 * MEGABYTE) }), 413, 'body_too_large', /5 MB/);
    const packed = Buffer.concat(Array(1000).fill(gzipSync(' '.repeat(MEGABYTE))));
    const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
    await assertNamed(agent.attempt.send('POST', '/sync', packed, headers), 413, 'body_too_large', /5 MB/);
  });

  test('the first of two million wrong entries in a list', async () => {
    const zeros = Array(2_000_000).fill(0);
    await assertNamed(agent.attempt.post('/sync', { records: zeros }), 400, 'invalid_input', /^records\.0:/);
    await assertNamed(admin.attempt.post('/invitations', { emails: zeros }), 400, 'invalid_input', /50 entries/);
  });

  test('a period of more than 120 months', async () => {
    await analyst.get('/analytics/sellin', { from: '2010-02', to: '2020-01' });
    for (const route of ['/analytics/sellin', '/analytics/dashboard', '/plans/past', '/supply/photos']) {
      const asked = analyst.attempt.get(route, { from: '2010-01', to: '2020-01' });
      await assertNamed(asked, 400, 'invalid_input', /120 months/);
    }
  });

  async function untilRefused(ask) {
    for (let round = 0; round < 500; round += 1) {
      const refused = (await Promise.all(Array.from({ length: 10 }, ask))).find(({ status }) => status === 429);
      if (refused) return refused;
    }
    return assert.fail('Nothing was refused');
  }

  test('more than 1,200 requests a minute from one person, and nobody else’s', async () => {
    const refused = await untilRefused(() => agent.attempt.get('/me'));
    await assertNamed(refused, 429, 'too_many_requests', /1,200 requests a minute/);
    assert.ok(refused.headers.has('Retry-After'));
    assert.equal((await analyst.attempt.get('/me')).status, 200);
  });

  test('more than 300 sign-in requests an hour, whichever address they claim to come from', async () => {
    const { send } = createClient(server.url).attempt;
    const ask = (number) => send('POST', '/auth/verify', undefined, { 'X-Forwarded-For': `192.0.2.${number % 250}` });
    // Two people have signed in, with three requests each.
    for (let number = 7; number <= 300; number += 1) assert.equal((await ask(number)).status, 400);
    await assertNamed(ask(301), 429, 'too_many_sign_ins', /300 sign-in requests an hour/);
  });

  test(`all of that within ${PROCESS_MEGABYTES} MB, leaving no file`, { skip: process.platform !== 'linux' }, (t) => {
    const [, kilobytes] = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'));
    t.diagnostic(`The peak was ${Math.round(kilobytes / 1024)} MB`);
    assert.ok(kilobytes / 1024 < PROCESS_MEGABYTES);
    assert.deepEqual(readdirSync(path.join(dataDir, 'incoming')), []);
  });
});
