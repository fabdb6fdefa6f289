import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, createClient } from '../support/client.js';
import { serverFor } from '../support/server.js';

const NOW = '2025-06-15T12:00:00Z';

async function teamFor(t) {
  const server = await serverFor(t, { now: NOW });
  const team = await server.addDistributor();
  const listed = async ({ user }, admin = team.admin) =>
    (await admin.get('/users')).users.find(({ id }) => id === user.id);
  return { server, listed, ...team };
}

const page = ({ user }) => `/users/${user.id}`;

test('a person with several roles is one user, and an agent has the time of their last sync', async (t) => {
  const { server, id, admin, addMember, listed } = await teamFor(t);
  const agent = await addMember('agent');
  assert.equal((await admin.get('/users')).users.length, 2);
  assert.deepEqual((await listed(admin)).roles, ['supervisor', 'admin']);

  const other = await server.addDistributor();
  await other.addMember('agent', agent.user.email);
  const recordSync = (orgId) =>
    server.db.write(() =>
      server.db.run('INSERT INTO agent_syncs (org_id, agent_id, synced_at) VALUES (:orgId, :id, :at)', {
        orgId,
        id: agent.user.id,
        at: NOW,
      }),
    );
  await recordSync(other.id);
  assert.equal((await listed(agent)).syncedAt, null);
  await recordSync(id);
  assert.equal((await listed(agent)).syncedAt, NOW);
});

test('deactivating holds from the next request, in every role but only here, and reactivating undoes it', async (t) => {
  const { server, id: orgId, admin, addMember, listed } = await teamFor(t);
  const agent = await addMember('agent');
  const supervisor = await addMember('supervisor', agent.user.email);
  const elsewhere = await (await server.addSupplier()).addMember('analyst', agent.user.email);

  await admin.post(`${page(agent)}/deactivate`);
  for (const person of [agent, supervisor]) await assertRefused(person.attempt.get('/me'), 401, 'unauthenticated');
  await assertRefused(elsewhere.attempt.post('/auth/select-org', { orgId, role: 'agent' }), 404, 'not_found');

  await admin.put(`${page(agent)}/roles`, { roles: ['agent'] });
  assert.equal((await listed(agent)).state, 'deactivated');
  await admin.post(`${page(agent)}/reactivate`);
  assert.equal((await agent.get('/me')).role, 'agent');
  await assertRefused(supervisor.attempt.get('/me'), 401, 'unauthenticated');
});

test('a change of roles holds from the next request, keeps the day of joining and fits the organisation', async (t) => {
  const { server, admin, addMember, listed } = await teamFor(t);
  const agent = await addMember('agent');
  const change = (roles) => admin.attempt.put(`${page(agent)}/roles`, { roles });
  await assertRefused(change(['agent', 'analyst']), 400, 'role_does_not_fit');
  for (const roles of [[], ['owner'], 'agent']) await assertRefused(change(roles), 400, 'invalid_input');
  await agent.get('/me');

  server.setNow('2025-06-20T12:00:00Z');
  await change(['admin', 'supervisor', 'admin']);
  await assertRefused(agent.attempt.get('/me'), 401, 'unauthenticated');
  const { roles, since } = await listed(agent);
  assert.deepEqual({ roles, since }, { roles: ['supervisor', 'admin'], since: '2025-06-15' });
});

test('the last admin cannot be removed, even by two who remove each other at once', async (t) => {
  const { server, admin, addMember } = await teamFor(t);
  const second = await addMember('admin');
  await admin.post(`${page(second)}/deactivate`);
  await admin.post('/invitations', { emails: ['next@example.com'], roles: ['admin'] });
  await assertRefused(admin.attempt.post(`${page(admin)}/deactivate`), 409, 'last_admin');
  await assertRefused(admin.attempt.put(`${page(admin)}/roles`, { roles: ['supervisor'] }), 409, 'last_admin');

  await admin.post(`${page(second)}/reactivate`);
  await Promise.all([
    admin.attempt.post(`${page(second)}/deactivate`),
    second.attempt.post(`${page(admin)}/deactivate`),
  ]);
  assert.equal(server.db.value("SELECT count(*) FROM memberships WHERE role = 'admin' AND active"), 1);
});

test('admins who give up their own role, or leave, stay signed in', async (t) => {
  const { server, admin, addMember } = await teamFor(t);
  const [leaver] = [await addMember('admin'), await addMember('admin')];
  const placeOf = async ({ token }) => {
    const { orgId, role } = await createClient(server.url, token).get('/me');
    return [orgId, role];
  };

  assert.deepEqual(await admin.put(`${page(admin)}/roles`, { roles: ['agent', 'admin'] }), {});
  assert.deepEqual(await placeOf(await admin.put(`${page(admin)}/roles`, { roles: ['agent'] })), [
    admin.user.orgId,
    'agent',
  ]);
  assert.deepEqual(await placeOf(await leaver.post(`${page(leaver)}/deactivate`)), [null, null]);
});

test('another organisation’s users and invitations are not found', async (t) => {
  const { server, admin } = await teamFor(t);
  await admin.post('/invitations', { emails: ['new@example.com'], roles: ['agent'] });
  const invitation = `/invitations/${(await admin.get('/users')).users[0].id}`;
  const { attempt } = (await server.addDistributor()).admin;

  for (const path of [page(admin), invitation])
    await assertRefused(attempt.put(`${path}/roles`, { roles: ['admin'] }), 404, 'not_found');
  for (const path of [
    `${page(admin)}/deactivate`,
    `${page(admin)}/reactivate`,
    `${invitation}/resend`,
    `${invitation}/withdraw`,
  ]) {
    await assertRefused(attempt.post(path), 404, 'not_found');
  }
});
