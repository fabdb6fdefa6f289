import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import express from 'express';
import { listen } from '../../server/http/listener.js';
import { audit } from '../support/hosting/audit.js';
import { newPath, until } from '../support/hosting/folders.js';
import { hostTrade, newVisit, salesFile } from '../support/hosting/trade.js';
import { certificate, startProduction } from '../support/production.js';
import { uploadReport } from '../support/reports.js';

/** A call on a keep-alive connection, which the server has taken in hand and whose body is still to come. */
async function beginCall({ url }, path, token) {
  const request = https.request(`${url}/api${path}`, {
    method: 'POST',
    agent: new https.Agent({ keepAlive: true, ca: certificate.cert }),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');
  return request;
}

describe('SIGTERM', { concurrency: true }, () => {
  test('finishes the requests and the import in hand, and waits for no idle connection', async (t) => {
    const { server, dataDir, team, distributorId, people } = await hostTrade(t);
    const { id } = await uploadReport(people.analyst, distributorId, salesFile('large', 60_000));
    const silent = net.connect(server.port, '127.0.0.1').on('error', () => {});
    t.after(() => silent.destroy());
    const request = await beginCall(server, '/sync', people.agent.token);
    await people.analyst.post(`/reports/${id}/publish`, { addUnknownProducts: true });

    server.stop();
    await until(() => server.output().includes('is stopping'));
    const exited = server.stop();
    await assert.rejects(once(net.connect(server.port, '127.0.0.1'), 'connect'), { code: 'ECONNREFUSED' });
    const [response] = await once(request.end(JSON.stringify(newVisit(team, 1))), 'response');
    const states = (await json(response)).results.map((result) => result.syncState);
    assert.deepEqual([response.headers.connection, states], ['close', ['synced', 'synced']]);

    assert.deepEqual(await exited, [0, null]);
    const sql = "SELECT count(*) FROM orders, reports WHERE reports.state = 'published'";
    audit(dataDir, [{ kind: 'the work in hand', sql, whole: 1, acknowledged: true }]);
  });

  test('sends the whole of a large reply to a slow reader', async () => {
    const body = Buffer.alloc(30_000_000);
    const app = express().use((request, response) => response.end(body));
    const { port, finish } = await listen(app, { port: 0, host: '127.0.0.1' });
    const [response] = await once(http.get(`http://127.0.0.1:${port}`), 'response');
    const [received] = await Promise.all([pause(200).then(() => buffer(response)), finish()]);
    assert.equal(received.length, body.length);
  });

  test('gives up on a request that never ends', async (t) => {
    const server = await startProduction({ dataDir: newPath() });
    t.after(() => server.stop('SIGKILL'));
    const cutOff = once(await beginCall(server, '/auth/code'), 'error');
    assert.deepEqual(await server.stop(), [1, null]);
    assert.match(server.output(), /unfinished after 20 seconds/);
    await cutOff;
  });
});
