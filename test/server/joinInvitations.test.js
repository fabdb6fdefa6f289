import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInWithoutCode } from '../../dev/server/signInStandIn.js';
import { Problem } from '../../domain/errors/index.js';
import { assertRefused, createClient } from '../support/client.js';
import { serverFor } from '../support/server.js';

const ANA = 'ana@example.com';

async function invitingFor(t) {
  const server = await serverFor(t, { now: '2025-06-01T12:00:00Z' });
  const { admin, addMember } = await server.addDistributor({ name: 'Vans <b>' });
  const ana = createClient(server.url, (await signInWithoutCode(server.services, { email: ANA })).token);
  const entryOf = async (email) => (await admin.get('/users')).users.find((user) => user.email === email);
  const invite = (emails, roles = ['agent']) => admin.post('/invitations', { emails, roles });
  const inviteAna = async (roles) => (await invite([ANA], roles)) && (await entryOf(ANA)).id;
  return { server, admin, addMember, ana, entryOf, invite, inviteAna };
}

const refusalsIn = ({ refused }) => refused.map(({ error }) => error.code);
const accepting = (person, id) => person.attempt.post(`/join-invitations/${id}/accept`);

test('only the owner of the address can accept, once, and gets the roles that it holds by then', async (t) => {
  const { server, admin, ana, entryOf, inviteAna } = await invitingFor(t);
  const id = await inviteAna(['admin', 'agent']);
  const { text, html } = server.mail.lastTo(ANA);
  assert.ok(text.includes('as agent and admin.') && text.includes(`${server.url}/account?join=${id}`));
  assert.ok(!html.includes('<b>'));
  assert.deepEqual((await ana.get('/orgs')).orgs, []);

  await admin.put(`/invitations/${id}/roles`, { roles: ['admin', 'supervisor'] });
  await assertRefused(accepting(admin, id), 404, 'not_found');
  await assertRefused(admin.attempt.get(`/join-invitations/${id}`), 404, 'not_found');
  const { token } = await ana.post(`/join-invitations/${id}/accept`, { name: 'Ana Silva' });
  assert.equal((await createClient(server.url, token).get('/me')).role, 'supervisor');
  const { name, roles, state } = await entryOf(ANA);
  assert.deepEqual({ name, roles, state }, { name: 'Ana Silva', roles: ['supervisor', 'admin'], state: 'active' });
  await assertRefused(accepting(ana, id), 404, 'not_found');
});

test('a declined, withdrawn or expired invitation cannot be accepted until it is sent again', async (t) => {
  const { server, admin, ana, entryOf, inviteAna } = await invitingFor(t);
  const first = await inviteAna();
  await ana.post(`/join-invitations/${first}/decline`);
  assert.equal((await entryOf(ANA)).state, 'declined');
  await assertRefused(accepting(ana, first), 404, 'not_found');

  await admin.post(`/invitations/${await inviteAna()}/withdraw`);
  assert.equal(await entryOf(ANA), undefined);
  await assertRefused(accepting(ana, first), 404, 'not_found');

  const id = await inviteAna();
  server.setNow('2025-06-15T11:00:00Z');
  assert.equal((await ana.get('/join-invitations')).invitations.length, 1);
  server.setNow('2025-06-15T13:00:00Z');
  assert.deepEqual((await ana.get('/join-invitations')).invitations, []);
  await assertRefused(accepting(ana, id), 404, 'not_found');
  await admin.post(`/invitations/${id}/resend`);
  assert.equal((await accepting(ana, id)).status, 200);
});

test('an invitation lapses when its sender is deactivated or no longer an admin', async (t) => {
  const { admin, addMember, ana, entryOf } = await invitingFor(t);
  const deactivate = ({ id }) => admin.post(`/users/${id}/deactivate`);
  const demote = ({ id }) => admin.put(`/users/${id}/roles`, { roles: ['agent'] });
  for (const remove of [deactivate, demote]) {
    const leaver = await addMember('admin');
    await leaver.post('/invitations', { emails: [ANA], roles: ['admin'] });
    await remove(leaver.user);
    const { id, state } = await entryOf(ANA);
    assert.equal(state, 'expired');
    await assertRefused(accepting(ana, id), 404, 'not_found');
  }
});

test('of many addresses the new ones are invited, once each, and every other is explained', async (t) => {
  const { server, admin, addMember, entryOf, invite, inviteAna } = await invitingFor(t);
  const { user: gone } = await addMember('agent');
  await admin.post(`/users/${gone.id}/deactivate`);
  await inviteAna();

  const reply = await invite([' Bo@Example.com', admin.user.email, gone.email, ANA, 'bo@example.com']);
  assert.deepEqual(reply.invited, ['bo@example.com']);
  assert.deepEqual(refusalsIn(reply), ['already_member', 'member_deactivated', 'already_invited_to_join']);
  assert.equal((await entryOf(gone.email)).state, 'deactivated');

  const attempt = (emails, roles) => admin.attempt.post('/invitations', { emails, roles });
  await assertRefused(attempt(['cy@example.com'], ['analyst']), 400, 'role_does_not_fit');
  await assertRefused(attempt(['cy@example.com', 'nobody'], ['agent']), 400, 'invalid_input');
  assert.deepEqual(
    server.mail.messages.map(({ to }) => to),
    [ANA, 'bo@example.com'],
  );
});

test('no reply tells whether an address is known', async (t) => {
  const { server, entryOf, invite } = await invitingFor(t);
  await server.addSupplier({ email: 'known@example.com' });
  async function repliesAbout(email) {
    const sent = await invite([email]);
    const { id, ...entry } = await entryOf(email);
    return JSON.stringify([sent, entry]).replaceAll(email, '');
  }
  assert.equal(await repliesAbout('known@example.com'), await repliesAbout('stranger@example.com'));
});

test('mails are limited for each address and each hour, and withdrawing makes no room', async (t) => {
  const { server, admin, invite, inviteAna } = await invitingFor(t);
  for (let round = 0; round < 3; round += 1) {
    const id = await inviteAna();
    await assertRefused(admin.attempt.post(`/invitations/${id}/resend`), 429, 'invitation_just_sent');
    await admin.post(`/invitations/${id}/withdraw`);
  }
  assert.deepEqual(refusalsIn(await invite([ANA])), ['too_many_invitation_mails']);

  const crowd = (prefix, length) =>
    admin.attempt.post('/invitations', {
      emails: Array.from({ length }, (_, at) => `${prefix}${at}@example.com`),
      roles: ['agent'],
    });
  await assertRefused(crowd('a', 51), 400, 'invalid_input');
  for (const prefix of ['a', 'b', 'c']) await crowd(prefix, 50);
  await assertRefused(crowd('d', 48), 429, 'too_many_invitations');
  await crowd('d', 47);
  assert.equal(server.mail.messages.length, 200);

  server.setNow('2025-06-01T13:30:00Z');
  assert.deepEqual((await invite([ANA])).invited, [ANA]);
});

test('an invitation whose mail fails is taken back, and holds up no other', async (t) => {
  const { server, admin, ana, entryOf, invite, inviteAna } = await invitingFor(t);
  const id = await inviteAna();
  await ana.post(`/join-invitations/${id}/decline`);
  const send = t.mock.method(server.mail, 'send', async ({ to }) => {
    if (to !== 'bo@example.com') throw new Problem('mail_unavailable');
  });

  const reply = await invite(['cy@example.com', 'bo@example.com']);
  assert.deepEqual([reply.invited, refusalsIn(reply)], [['bo@example.com'], ['invitation_not_mailed']]);
  assert.equal(await entryOf('cy@example.com'), undefined);
  for (let tries = 0; tries < 3; tries += 1) {
    await assertRefused(admin.attempt.post(`/invitations/${id}/resend`), 503, 'invitation_not_mailed');
  }
  assert.equal((await entryOf(ANA)).state, 'declined');

  send.mock.restore();
  await admin.post(`/invitations/${id}/resend`);
  assert.equal((await entryOf(ANA)).state, 'invited');
});
