import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Problem } from '../../domain/errors/index.js';
import { assertRefused, codeIn, createClient, newProofKey } from '../support/client.js';
import { serverFor } from '../support/server.js';

const START = '2026-03-10T09:00:00Z';
const EMAIL = 'ana.silva@example.com';

async function signingIn(t) {
  const server = await serverFor(t, { now: START });
  const { codeVerifier, codeChallenge } = newProofKey();
  const { post } = server.anonymous.attempt;
  const request = { email: EMAIL, codeChallenge, redirectUri: `${server.url}/signed-in`, state: 'a&b' };

  const ask = (changes) => post('/auth/code', { ...request, ...changes });
  const mailed = async () => ({ ...(await ask()).body, code: codeIn(server.mail.lastTo(EMAIL)) });
  const verify = (answer) => post('/auth/verify', answer);
  const granted = async () => new URL((await verify(await mailed())).body.redirectTo).searchParams;
  const logIn = (grant, changes) => post('/auth/login', { code: grant.get('code'), codeVerifier, ...changes });
  return { server, ask, mailed, verify, granted, logIn };
}

test('a mailed code leads to a token, an organisation and its two roles', async (t) => {
  const { server, granted, logIn } = await signingIn(t);
  const grant = await granted();
  assert.equal(grant.get('state'), 'a&b');

  const person = createClient(server.url, (await logIn(grant)).body.token);
  assert.equal((await person.get('/me')).name, 'Ana Silva');
  await assertRefused(person.attempt.get('/products'), 403, 'forbidden');

  const { id } = await person.post('/orgs', {
    name: ' Sol  Foods ',
    kind: 'supplier',
    timeZone: 'Europe/Lisbon',
    currency: 'eur',
  });
  assert.deepEqual(
    (await person.get('/orgs')).orgs.map(({ role }) => role),
    ['analyst', 'admin'],
  );
  await assertRefused(person.attempt.post('/auth/select-org', { orgId: id, role: 'supervisor' }), 404, 'not_found');

  const { token } = await person.post('/auth/select-org', { orgId: id, role: 'analyst' });
  const { org } = await createClient(server.url, token).get('/me');
  assert.deepEqual(org, { id, name: 'Sol Foods', kind: 'supplier', timeZone: 'Europe/Lisbon', currency: 'EUR' });
});

test('a code is stored hashed and works once', async (t) => {
  const { server, mailed, verify } = await signingIn(t);
  const answer = await mailed();
  assert.ok(!JSON.stringify(server.db.all('SELECT * FROM sign_in_requests')).includes(answer.code));
  assert.equal((await verify(answer)).status, 200);
  await assertRefused(verify(answer), 400, 'code_expired');
});

test('a code allows five tries and ten minutes', async (t) => {
  const { server, mailed, verify } = await signingIn(t);
  const guessed = await mailed();
  for (let tries = 1; tries < 5; tries += 1) await assertRefused(verify({ ...guessed, code: 'x' }), 400, 'code_wrong');
  await assertRefused(verify({ ...guessed, code: 'x' }), 400, 'code_expired');
  await assertRefused(verify(guessed), 400, 'code_expired');

  const late = await mailed();
  server.setNow('2026-03-10T09:10:30Z');
  await assertRefused(verify(late), 400, 'code_expired');
});

test('an address gets five codes an hour, however it is spelled, and unsent ones do not count', async (t) => {
  const { server, ask } = await signingIn(t);
  server.services.log.level = 'silent';
  t.mock.method(server.mail, 'send', () => Promise.reject(new Problem('mail_unavailable')), { times: 1 });
  await assertRefused(ask(), 503, 'mail_unavailable');

  for (let sent = 0; sent < 5; sent += 1) assert.equal((await ask()).status, 200);
  await assertRefused(ask({ email: ' Ana.Silva@Example.com' }), 429, 'too_many_codes');
  server.setNow('2026-03-10T10:01:00Z');
  assert.equal((await ask()).status, 200);
});

test('the redirect goes only to the browser app or the phone app', async (t) => {
  const { server, ask } = await signingIn(t);
  const lookalikes = ['/signed-in/../x', '/signed-in?to=x', '/signed-in#', '@elsewhere.example/signed-in'];
  const foreign = [
    'https://elsewhere.example/signed-in',
    '//elsewhere.example',
    'shelfward://signed-in.x',
    'javascript:1',
  ];
  for (const redirectUri of [...foreign, ...lookalikes.map((ending) => server.url + ending)]) {
    await assertRefused(ask({ redirectUri }), 400, 'redirect_not_allowed');
  }
  assert.equal((await ask({ redirectUri: 'shelfward://signed-in' })).status, 200);
});

test('the code in the redirect needs its verifier, and lasts one use and one minute', async (t) => {
  const { server, granted, logIn } = await signingIn(t);
  await assertRefused(logIn(await granted(), newProofKey()), 401, 'unauthenticated');

  const used = await granted();
  assert.equal((await logIn(used)).status, 200);
  await assertRefused(logIn(used), 401, 'unauthenticated');

  const late = await granted();
  server.setNow('2026-03-10T09:01:30Z');
  await assertRefused(logIn(late), 401, 'unauthenticated');
});

test('a token ends with sign-out, deactivation, alteration or thirty days', async (t) => {
  const server = await serverFor(t, { now: START });
  const { admin, analyst, addMember } = await server.addSupplier();
  const assertEnded = (client) => assertRefused(client.attempt.get('/me'), 401, 'unauthenticated');

  await assertEnded(createClient(server.url, admin.token.replace(/\.[^.]+\./, `.${analyst.token.split('.')[1]}.`)));

  await analyst.post('/auth/logout');
  await assertEnded(analyst);
  const elsewhere = await addMember('analyst', admin.user.email);
  await admin.post('/auth/logout', { everywhere: true });
  await assertEnded(elsewhere);

  const leaver = await addMember('analyst');
  await server.db.write(() => server.db.run('UPDATE memberships SET active = 0 WHERE person_id = :id', leaver.user));
  await assertEnded(leaver);

  const stayer = await addMember('analyst');
  server.setNow('2026-04-09T08:59:00Z');
  assert.equal((await stayer.get('/me')).role, 'analyst');
  server.setNow('2026-04-09T09:01:00Z');
  await assertEnded(stayer);
});

test('a bad organisation is refused with the field and what to do', async (t) => {
  const { admin } = await (await serverFor(t)).addSupplier();
  const org = { name: 'A', kind: 'supplier', timeZone: 'UTC', currency: 'USD' };
  const messageFor = async (changes) =>
    (await assertRefused(admin.attempt.post('/orgs', { ...org, ...changes }), 400, 'invalid_input')).message;

  assert.equal(await messageFor({ name: '  ' }), 'name: Fill this in.');
  assert.equal(await messageFor({ kind: 'shop' }), 'kind: Choose one of: distributor, supplier.');
  assert.match(await messageFor({ timeZone: 'Mars/Base' }), /^timeZone: Choose a time zone/);
  assert.match(await messageFor({ currency: 'ABC' }), /^currency: Choose a currency/);
});

test('guesses and repeats that arrive together get no more tries', async (t) => {
  const { mailed, verify, granted, logIn } = await signingIn(t);
  const together = (send) => Promise.all(Array.from({ length: 20 }, send));
  const count = (replies, outcome) => replies.filter(({ body }) => body.error?.code === outcome).length;

  const guessed = await mailed();
  assert.equal(count(await together((_, guess) => verify({ ...guessed, code: `${guess}` })), 'code_wrong'), 4);
  await assertRefused(verify(guessed), 400, 'code_expired');

  const [answer, grant] = [await mailed(), await granted()];
  assert.equal(count(await together(() => verify(answer)), undefined), 1);
  assert.equal(count(await together(() => logIn(grant)), undefined), 1);
});

test('a code opens only the request that it was mailed for, and is no grant', async (t) => {
  const { ask, mailed, verify, logIn } = await signingIn(t);
  const { code } = await mailed();
  const { requestId } = (await ask({ email: 'someone.else@example.com' })).body;
  await assertRefused(verify({ requestId, code }), 400, 'code_wrong');
  await assertRefused(logIn(new URLSearchParams({ code })), 401, 'unauthenticated');
});

test('asking for a code tells nothing of whether the address is known', async (t) => {
  const { server, ask } = await signingIn(t);
  const { admin } = await server.addSupplier();
  async function traceOf(email) {
    const { status, body } = await ask({ email });
    return [status, Object.keys(body), server.mail.lastTo(email).text.replace(/\d{8}/, '')];
  }
  assert.deepEqual(await traceOf(admin.user.email), await traceOf(EMAIL));
});
