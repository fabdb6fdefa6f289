import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordOrder, recordStock, recordVisit } from '../../dev/sample/fieldWork.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { newOutlet } from '../../domain/schemas/catalogue.js';
import { agentOrder } from '../../domain/schemas/fieldWork.js';
import { addOutlet } from '../../server/features/catalogue/service.js';
import { saveCompanyDetails } from '../../server/features/company/service.js';
import { approveOrders, deleteDraft, saveOrder } from '../../server/features/orders/service.js';
import { assertRefused } from '../support/client.js';
import { addSellingTeam, COMPANY } from '../support/documents.js';
import { act, linesOf, SHOP } from '../support/fieldTrade.js';
import { serverFor } from '../support/server.js';

const NOW = '2026-06-10T12:00:00Z';
const hoursAgo = (hours) => new Date(Date.parse(NOW) - hours * HOUR_MS);

async function setUp(t, company = COMPANY) {
  const server = await serverFor(t, { now: NOW });
  const team = await addSellingTeam(server);
  const { supervisor } = team;
  await act(supervisor, saveCompanyDetails, company);
  const read = (id) => supervisor.get(`/approvals/orders/${id}`);
  async function idsIn(filters, after) {
    const { items, next } = await supervisor.get('/approvals/orders', { ...filters, after });
    return [...items.map(({ id }) => id), ...(next ? await idsIn(filters, next) : [])];
  }
  const numbers = () => server.db.rows('SELECT number FROM order_documents ORDER BY number').flat();
  return { server, team, ...team, read, idsIn, numbers };
}

test('without complete company details the order stays submitted and no document is made', async (t) => {
  const { server, supervisor, submit, read, numbers } = await setUp(t, { ...COMPANY, bankAccount: '' });
  const id = await submit();
  await assertRefused(supervisor.attempt.post(`/orders/${id}/approve`), 409, 'company_details_missing');
  await assertRefused(supervisor.attempt.post('/orders/approve', { ids: [id] }), 409, 'company_details_missing');
  assert.equal((await read(id)).state, 'submitted');
  assert.deepEqual([numbers(), server.db.value('SELECT count(*) FROM documents')], [[], 0]);

  await act(supervisor, saveCompanyDetails, COMPANY);
  const { state, number, documentUrl } = await supervisor.post(`/orders/${id}/approve`);
  assert.deepEqual([state, number, documentUrl], ['approved', 1, `/api/orders/${id}/document`]);
});

test('two supervisors approving at once give each order one approval and one document', async (t) => {
  const { server, supervisor, addMember, submit, numbers } = await setUp(t);
  const both = [supervisor, await addMember('supervisor')];
  const [id, ...ids] = [await submit(), await submit(), await submit(), await submit()];

  const singly = await Promise.all(both.map((one) => one.post(`/orders/${id}/approve`)));
  assert.deepEqual(singly[0], singly[1]);
  const together = await Promise.all(both.map((one) => one.post('/orders/approve', { ids })));
  assert.deepEqual(
    together.flatMap((reply) => reply.approvedIds),
    ids,
  );
  assert.equal(together.flatMap((reply) => reply.passedOver).length, 3);
  assert.deepEqual([numbers(), server.db.value('SELECT count(*) FROM documents')], [[1, 2, 3, 4], 4]);
});

test('an approval that breaks off leaves no gap, and each organisation counts from 1', async (t) => {
  const { server, supervisor, submit, numbers } = await setUp(t);
  const ids = [await submit(), await submit()];
  function breakOff(ctx) {
    approveOrders(ctx, { ids });
    throw new Error('Power cut');
  }
  await assert.rejects(act(supervisor, breakOff), /Power cut/);
  await supervisor.post('/orders/approve', { ids });
  await (await addSellingTeam(server)).submit(undefined, { state: 'approved' });
  assert.deepEqual(numbers(), [1, 1, 2]);
});

test('an order that was rejected or changed since it was seen is not approved', async (t) => {
  const { team, agent, supervisor, outletId, submit, read } = await setUp(t);
  const visitId = await act(agent, recordVisit, { outletId });
  const id = await submit({ COLA: 1 }, { visitId });
  const { version } = await read(id);
  await assertRefused(supervisor.attempt.post(`/orders/${id}/reject`, { reason: ' ' }), 400, 'invalid_input');
  await supervisor.post(`/orders/${id}/reject`, { reason: 'Too small' });
  await assertRefused(supervisor.attempt.post(`/orders/${id}/approve`), 409, 'order_not_submitted');

  const lines = [{ productId: team.products.COLA, qty: 900, price: 1 }];
  for (const state of ['draft', 'submitted']) await act(agent, saveOrder, { id, visitId, state, lines }, agentOrder);
  await assertRefused(supervisor.attempt.post(`/orders/${id}/approve`, { version }), 409, 'order_changed');
  assert.deepEqual((await supervisor.post('/orders/approve', { ids: [id], versions: [version] })).approvedIds, []);
  assert.equal((await supervisor.post(`/orders/${id}/approve`, await read(id))).state, 'approved');
});

test('among many orders, one deleted meanwhile is reported, as is another tenant’s, and the rest are approved', async (t) => {
  const { server, team, agent, supervisor, outletId, submit, numbers } = await setUp(t);
  const visitId = await act(agent, recordVisit, { outletId });
  const [first, id, last] = [await submit(), await submit({ COLA: 1 }, { visitId }), await submit()];
  const foreign = await (await addSellingTeam(server)).submit();
  await supervisor.post(`/orders/${id}/reject`, { reason: 'Too small' });
  const lines = [{ productId: team.products.COLA, qty: 1, price: 1 }];
  await act(agent, saveOrder, { id, visitId, state: 'draft', lines }, agentOrder);
  await act(agent, deleteDraft, { id });

  assert.deepEqual(await supervisor.post('/orders/approve', { ids: [first, id, foreign, last] }), {
    approvedIds: [first, last],
    passedOver: [id, foreign].map((gone) => ({ id: gone, state: null })),
  });
  assert.deepEqual(numbers(), [1, 2]);
  await assertRefused(supervisor.attempt.post(`/orders/${id}/approve`), 404, 'not_found');
});

test('a rejection that comes late or again does not send back the order that the agent has mended', async (t) => {
  const { team, agent, supervisor, outletId, submit, read } = await setUp(t);
  const visitId = await act(agent, recordVisit, { outletId });
  const id = await submit({ COLA: 1 }, { visitId });
  const rejection = { reason: 'Too small', version: (await read(id)).version };
  await Promise.all([1, 2].map(() => supervisor.post(`/orders/${id}/reject`, rejection)));

  const lines = [{ productId: team.products.COLA, qty: 900, price: 1 }];
  for (const state of ['draft', 'submitted']) await act(agent, saveOrder, { id, visitId, state, lines }, agentOrder);
  await assertRefused(supervisor.attempt.post(`/orders/${id}/reject`, rejection), 409, 'order_changed');
  assert.equal((await read(id)).state, 'submitted');
});

test('the queue runs oldest first with its warnings, and each order leads to the next', async (t) => {
  const { server, agent, supervisor, products, outletId, kioskId, submit, read } = await setUp(t);
  for (const productId of Object.values(products)) await act(supervisor, recordStock, { productId, qty: 10 });
  const visit = (place) => act(agent, recordVisit, { outletId, offsiteReason: 'By phone', ...place });
  const ids = [
    await submit({ COLA: 10 }, { at: hoursAgo(60) }),
    await submit({ COLA: 11 }, { at: hoursAgo(5) }),
    await submit({}, { at: hoursAgo(4), lines: [{ productId: products.COLA, qty: 1, price: 99 }] }),
    await submit({ COLA: 1 }, { at: hoursAgo(3), visitId: await visit({ checkInLat: SHOP.lat + 0.003 }) }),
    await submit({ COLA: 1 }, { at: hoursAgo(2), visitId: await visit({ checkInLat: null, checkInLng: null }) }),
    await submit({ TEA: 1 }, { at: hoursAgo(1), outletId: kioskId }),
  ];
  await server.db.write(() => {
    server.db.run("UPDATE products SET active = 0 WHERE sku = 'TEA'");
    server.db.run("UPDATE outlets SET closed_on = '2026-06-10' WHERE id = :kioskId", { kioskId });
  });

  const { items } = await supervisor.get('/approvals/orders');
  assert.deepEqual(
    items.map((order) => order.warnings),
    [[], ['stock'], ['price'], ['offsite'], ['noGps'], ['closedOutlet', 'archivedProduct']],
  );
  assert.deepEqual([(await read(ids[0])).nextId, (await read(ids[5])).nextId], [ids[1], ids[0]]);
  assert.deepEqual((await supervisor.post('/orders/approve', { ids })).approvedIds, ids);
});

test('stock that approved orders await is not free, and delivering twice takes it out once', async (t) => {
  const { supervisor, products, submit, read } = await setUp(t);
  await act(supervisor, recordStock, { productId: products.COLA, qty: 10 });
  const [id, ...ids] = [await submit({ COLA: 4 }), await submit({ COLA: 3 }), await submit({ COLA: 4 })];
  async function position() {
    const { warnings, lines } = await read(id);
    return [warnings, lines[0].stock, lines[0].promised];
  }
  assert.deepEqual(await position(), [[], 10, 0]);
  await supervisor.post('/orders/approve', { ids });
  await assertRefused(supervisor.attempt.post('/orders/deliver', { ids: [...ids, id] }), 409, 'order_not_approved');
  assert.deepEqual(await position(), [['stock'], 10, 7]);
  assert.deepEqual((await supervisor.get('/approvals')).counts, { waiting: 1, toDeliver: 2 });

  await supervisor.post(`/orders/${ids[0]}/deliver`);
  await supervisor.post('/orders/deliver', { ids });
  assert.deepEqual(await position(), [['stock'], 3, 0]);
});

test('past orders page newest first, and narrow by outlet, number, agent, state and month', async (t) => {
  const { server, team, agent, supervisor, outletId, kioskId, idsIn } = await setUp(t);
  const other = await team.addMember('agent');
  const orders = await server.db.write(() =>
    Array.from({ length: 170 }, (_, index) => {
      const state = ['approved', 'delivered', 'rejected', 'draft', 'submitted'][index % 5];
      const order = { state, at: hoursAgo((index >> 2) * 9), outletId: index % 3 ? outletId : kioskId };
      const by = index % 2 ? other : agent;
      return { ...order, by, id: recordOrder(by.ctx, supervisor.ctx, { ...order, lines: linesOf(team, { TEA: 1 }) }) };
    }),
  );
  const past = orders
    .filter(({ state }) => state !== 'draft' && state !== 'submitted')
    .sort((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1));

  for (const [filters, isWanted] of [
    [{}, () => true],
    [{ search: ' zébra KIOSK' }, (order) => order.outletId === kioskId],
    [{ search: 'so-1' }, (order) => order === orders[0]],
    [{ search: '%' }, () => false],
    [{ agentId: other.ctx.actor.personId, state: 'rejected' }, ({ by, state }) => by === other && state === 'rejected'],
    [{ from: '2026-05', to: '2026-05' }, ({ at }) => at < new Date('2026-06-01')],
  ]) {
    const wanted = past.filter(isWanted).map(({ id }) => id);
    assert.deepEqual(await idsIn({ view: 'past', ...filters }), wanted, JSON.stringify(filters));
  }
});

test('a search finds the same orders whether few, many or very many outlets match it', async (t) => {
  const { admin, submit, idsIn } = await setUp(t);
  const outletIds = await act(admin, (ctx) =>
    Array.from({ length: 1600 }, (_, number) => addOutlet(ctx, newOutlet.parse({ name: `Stall ${number} East` })).id),
  );
  await submit();
  const id = await submit(undefined, { outletId: outletIds[1599] });
  for (const search of ['stall1599', 'stall1', 'east stall']) assert.deepEqual(await idsIn({ search }), [id], search);
  assert.deepEqual(await idsIn({ search: 'stall west' }), []);
});

test('an export has a row for each line inside the filters, and text stays text', async (t) => {
  const { supervisor, submit } = await setUp(t);
  await submit({ COLA: 3, TEA: 1 }, { state: 'delivered', at: hoursAgo(2) });
  await submit({ TEA: 2 }, { state: 'rejected', reason: '=1+1', at: hoursAgo(1) });
  const rowsIn = async (filters) =>
    String(await supervisor.get('/approvals/export', filters))
      .split('\r\n')
      .slice(1, -1);

  const rows = await rowsIn({});
  assert.equal(rows.length, 3);
  assert.match(rows[0], /^,2026-06-10,Rejected,.*"'=1\+1",TEA,Iced tea,2,19.99,39.98,USD$/);
  assert.match(rows[1], /^SO-1,2026-06-10,Delivered,Corner Shop Zebra,.*,COLA,Cola 500 ml,3,1.15,3.45,USD$/);
  assert.deepEqual(await rowsIn({ state: 'rejected' }), [rows[0]]);
});

test("drafts and another organisation's orders are not found", async (t) => {
  const { server, supervisor, submit } = await setUp(t);
  const draft = await submit(undefined, { state: 'draft' });
  await assertRefused(supervisor.attempt.get(`/approvals/orders/${draft}`), 404, 'not_found');

  const id = await submit();
  const stranger = (await server.addDistributor()).supervisor;
  assert.deepEqual((await stranger.get('/approvals/orders')).items, []);
  await assertRefused(stranger.attempt.get(`/approvals/orders/${id}`), 404, 'not_found');
  for (const path of [`${id}/approve`, `${id}/reject`, `${id}/deliver`, 'deliver'])
    await assertRefused(stranger.attempt.post(`/orders/${path}`, { ids: [id], reason: 'No' }), 404, 'not_found');
});
