import assert from 'node:assert/strict';
import { test } from 'node:test';
import { can, isPermission } from '../../domain/permissions.js';
import { nothing } from '../../domain/schemas/common.js';
import { endpoints } from '../../server/features/index.js';
import { createApi } from '../../server/http/endpoint.js';
import { serverFor } from '../support/server.js';

async function statusOf(client, { route }) {
  const [method, path] = route.split(' ');
  return (await client.attempt[method.toLowerCase()](path.replace(/:\w+/g, 'x'))).status;
}

test('with no token, only the health check and signing in answer', async (t) => {
  const { anonymous } = await serverFor(t);
  const open = [];
  for (const endpoint of endpoints) if ((await statusOf(anonymous, endpoint)) !== 401) open.push(endpoint.route);
  assert.deepEqual(open, ['POST /auth/code', 'POST /auth/verify', 'POST /auth/login', 'GET /health']);
});

test('every route refuses every role that lacks its permission', async (t) => {
  const server = await serverFor(t);
  const [supplier, distributor] = [await server.addSupplier(), await server.addDistributor()];

  for (const person of [
    supplier.analyst,
    supplier.admin,
    distributor.supervisor,
    await distributor.addMember('agent'),
  ]) {
    const { role } = person.user;
    for (const endpoint of endpoints.filter(({ permission }) => isPermission(permission) && !can(role, permission))) {
      assert.equal(await statusOf(person, endpoint), 403, `${role}: ${endpoint.route}`);
    }
  }
});

test('a route cannot be registered without a permission and a schema', () => {
  assert.throws(() => createApi({}, [{ route: 'GET /x', schema: nothing }]), /Unknown permission/);
  assert.throws(() => createApi({}, [{ route: 'GET /x', permission: 'member' }]), /needs a schema/);
});
