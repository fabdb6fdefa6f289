import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { backUp } from '../../server/db/backup.js';
import { textOf } from '../support/documents.js';
import { newPath } from '../support/hosting/folders.js';
import { hostTrade } from '../support/hosting/trade.js';
import { syncedPhone } from '../support/phone.js';
import { startProduction } from '../support/production.js';

test('a restore takes back later decisions and sign-ins, and unsent work outlasts it and a new secret', async (t) => {
  const trade = await hostTrade(t);
  const { team, people } = trade;
  const { url, port } = trade.server;
  const user = await people.agent.get('/me');
  const signIn = async () => ({ ...(await trade.server.signIn(user.email, { orgId: team.id, role: 'agent' })), user });
  async function restartWith(options) {
    await trade.server.stop();
    trade.server = await startProduction({ port, ...options });
  }
  const phone = await syncedPhone({ url, services: { clock: () => new Date() } }, { ...people.agent, user });
  const visitId = await phone.checkIn(team.outletId);
  const order = () => phone.order(visitId, [{ productId: team.products.COLA, qty: 1, price: 115 }]);
  const statesOf = (...ids) => ids.map((id) => phone.get('order', id)?.state);

  const early = await order();
  await phone.sync();
  const dataDir = newPath();
  await backUp(trade.dataDir, dataDir);

  await people.supervisor.post(`/orders/${early}/approve`);
  const late = await order();
  await phone.sync();
  const lateSignIn = await signIn();
  const unsent = await order();
  assert.deepEqual(statesOf(early, late, unsent), ['approved', 'submitted', 'submitted']);

  await restartWith({ dataDir });
  assert.equal(await phone.sync(), null);
  assert.deepEqual(statesOf(early, late, unsent), ['submitted', undefined, 'submitted']);
  assert.equal((await lateSignIn.attempt.get('/me')).status, 401);
  await people.supervisor.post(`/orders/${unsent}/approve`);
  assert.match(textOf(await people.supervisor.get(`/orders/${unsent}/document`)), /SO-1\b/);

  const last = await order();
  await restartWith({ dataDir, env: { TOKEN_SECRET: randomBytes(32).toString('base64') } });
  assert.equal((await phone.sync()).status, 401);
  await phone.restart({ url }, await signIn());
  assert.deepEqual([await phone.sync(), phone.stateOf('order', last)], [null, 'synced']);
});
