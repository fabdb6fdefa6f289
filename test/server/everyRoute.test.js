import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SignJWT, UnsecuredJWT, decodeJwt } from 'jose';
import { signInWithoutCode } from '../../dev/server/signInStandIn.js';
import { can, isPermission } from '../../domain/permissions.js';
import { nothing } from '../../domain/schemas/common.js';
import { endpoints } from '../../server/features/index.js';
import { createApi } from '../../server/http/endpoint.js';
import { createClient } from '../support/client.js';
import { addScene, EXAMPLES } from '../support/examples/index.js';
import { lightFetch } from '../support/lightFetch.js';
import { shareServer } from '../support/quickServer.js';

const OPEN = ['GET /health', 'POST /auth/code', 'POST /auth/verify', 'POST /auth/login'];
const permissionOf = (wanted) => endpoints.find(({ route }) => route === wanted).permission;

async function deadTokens({ server, distributor, admin, agent }) {
  async function ended(end) {
    const person = await distributor.addMember('admin');
    await person.get('/me');
    await end(person, `/users/${person.user.id}`);
    return person.token;
  }
  const [[header, , signature], [, claims]] = [agent.token.split('.'), admin.token.split('.')];
  const { sid: sessionId, sub: personId, ...membership } = decodeJwt(admin.token);
  const now = server.services.clock();
  return {
    none: undefined,
    'no token at all': 'admin',
    'signed out': await ended((person) => person.post('/auth/logout')),
    deactivated: await ended((person, path) => admin.post(`${path}/deactivate`)),
    'of a role since taken away': await ended((person, path) => admin.put(`${path}/roles`, { roles: ['agent'] })),
    expired: await server.services.tokens.sign({ ...membership, sessionId, personId, expiresAt: now - 1000 }, now),
    'with other claims': [header, claims, signature].join('.'),
    unsigned: new UnsecuredJWT(decodeJwt(admin.token)).encode(),
    'signed with another secret': await new SignJWT(decodeJwt(admin.token))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Buffer.alloc(32)),
  };
}

test('every registered route has an example call', () => {
  const routesOf = (list) => [...new Set(list.map(({ route }) => route))].sort();
  assert.deepEqual(routesOf(EXAMPLES), routesOf(endpoints));
});

test('a route cannot be registered without a permission and a schema', () => {
  assert.throws(() => createApi({}, [{ route: 'GET /x', schema: nothing }]), /Unknown permission/);
  assert.throws(() => createApi({}, [{ route: 'GET /x', permission: 'member' }]), /needs a schema/);
});

describe('on every route', () => {
  const shared = shareServer(async (server) => ({ scene: await addScene(server) }));

  test('a call that works is refused, changing nothing, with a dead token and with each wrong role', async () => {
    const { server, scene } = shared;
    const tokens = Object.entries(await deadTokens(scene));
    const newcomer = await signInWithoutCode(server.services, { email: 'new@example.com' });
    const people = [scene.agent, scene.supervisor, scene.admin, scene.analyst, scene.supplier.admin, newcomer];
    const countChanges = () => server.db.value('SELECT total_changes()');

    for (const { route, prepare } of EXAMPLES) {
      const permission = permissionOf(route);
      const outsiders = people.filter(({ user }) => isPermission(permission) && !can(user.role, permission));
      const refusals = [
        ...(OPEN.includes(route) ? [] : tokens).map(([name, token]) => [name, token, 401]),
        ...outsiders.map(({ user, token }) => [user.role, token, 403]),
      ];
      const call = await prepare(scene);
      const changes = countChanges();
      for (const [name, token, status] of refusals) {
        const reply = await call.send(call.whole, createClient(server.url, token, lightFetch));
        assert.equal(reply.status, status, `${route}, token: ${name}`);
      }
      assert.equal(countChanges(), changes, route);

      const reply = await call.send(call.whole);
      await call.finish(reply);
      assert.equal(reply.body.error ?? reply.body.results?.find(({ error }) => error), undefined, route);
      assert.equal(reply.headers.get('Cache-Control'), 'no-store', route);
    }
  });

  test('the admin of one side of a link cannot set the terms of the other', async () => {
    const { scene } = shared;
    for (const { route, prepare } of EXAMPLES.filter((example) => example.route.startsWith('PUT /links/'))) {
      const { person, input, send } = await prepare(scene);
      const other = person.user.org.kind === 'supplier' ? scene.admin : scene.supplier.admin;
      assert.equal((await send({ ...input, id: scene.linkId }, other)).status, 403, route);
    }
  });
});
