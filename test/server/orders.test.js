import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ensureCompanyDetails, recordVisit } from '../../dev/sample/fieldWork.js';
import { agentOrder, rejection } from '../../domain/schemas/fieldWork.js';
import {
  approveOrders,
  deleteDraft,
  deliverOrder,
  rejectOrder,
  saveOrder,
} from '../../server/features/orders/service.js';
import { listSalesDays, readSales, rebuildSalesIndex } from '../../server/features/salesIndex/service.js';
import { listStock } from '../../server/features/stock/service.js';
import { act, addFieldTeam, addProductAs } from '../support/fieldTrade.js';
import { serverFor } from '../support/server.js';

async function setUp(t, details) {
  const server = await serverFor(t, { now: '2026-03-10T12:00:00Z' });
  const team = await addFieldTeam(server, details);
  await act(team.supervisor, ensureCompanyDetails);
  const lines = [
    { productId: await addProductAs(team.admin, { sku: 'A', price: 1 }), qty: 3, price: 115 },
    { productId: await addProductAs(team.admin, { sku: 'B', price: 1 }), qty: 1, price: 1999 },
  ];
  const visitId = await act(team.agent, recordVisit, { outletId: team.outletId });
  const save = (fields, agent = team.agent) =>
    act(agent, saveOrder, { id: 'o1', visitId, state: 'submitted', lines, ...fields }, agentOrder);
  const approve = (...ids) => act(team.supervisor, approveOrders, { ids });
  const reject = (id, reason = 'No credit') => act(team.supervisor, rejectOrder, { id, reason }, rejection);
  const sales = () =>
    listSalesDays(server.db, { bookId: team.id, fromDay: '2000', toDay: '2100' }).map(({ day, version }) => [
      day,
      ...readSales(server.db, version),
    ]);
  return { server, team, lines, save, approve, reject, sales };
}

test('the server works out the total from the prices that the phone showed', async (t) => {
  const { save } = await setUp(t);
  assert.equal((await save({ total: 1 })).total, 2344);
});

test('an order needs a line, quantities of 1 to 9999 and known products, and a refused edit loses nothing', async (t) => {
  const { server, lines, save } = await setUp(t);
  const [line] = lines;
  await save({ state: 'draft' });
  const wrong = [[], [line, line], ...[0, 1.5, 10_000].map((qty) => [{ ...line, qty }])];
  for (const given of wrong) await assert.rejects(save({ lines: given }), { code: 'invalid_input' });
  await assert.rejects(save({ lines: [line, { ...line, productId: 'unknown' }] }), { code: 'not_found' });

  assert.deepEqual(server.db.rows('SELECT qty FROM order_lines').flat(), [3, 1]);
  assert.equal((await save({ lines: [{ ...line, qty: 9999 }] })).total, 9999 * 115);
});

test('an agent cannot approve, nor touch another agent’s order or visit', async (t) => {
  const { server, team, save } = await setUp(t);
  await assert.rejects(save({ state: 'approved' }), { code: 'invalid_input' });
  const draft = await save({ state: 'draft' });
  await assert.rejects(act(team.agent, saveOrder, { ...draft, id: 'o2', state: 'approved' }), { code: 'forbidden' });

  const colleague = await team.addMember('agent');
  await assert.rejects(save({}, colleague), { code: 'not_found' });
  await assert.rejects(save({ id: 'o2' }, colleague), { code: 'not_found' });
  await assert.rejects(act(colleague, deleteDraft, { id: 'o1' }), { code: 'not_found' });
  const { supervisor: stranger } = await server.addDistributor();
  assert.deepEqual((await act(stranger, approveOrders, { ids: ['o1'] })).passedOver, [{ id: 'o1', state: null }]);
});

test('only a draft can be deleted, and a rejected order goes back to draft with its reason', async (t) => {
  const { server, team, save, reject } = await setUp(t);
  const remove = () => act(team.agent, deleteDraft, { id: 'o1' });
  await save({});
  await assert.rejects(remove(), { code: 'order_not_draft' });
  await assert.rejects(reject('o1', ' '), { code: 'invalid_input' });
  await reject('o1');
  assert.equal((await save({})).state, 'rejected');
  assert.equal((await save({ state: 'draft' })).rejectReason, 'No credit');
  assert.equal((await save({})).rejectReason, null);

  await reject('o1');
  await save({ state: 'draft' });
  await Promise.all([remove(), remove()]);
  assert.equal(server.db.value('SELECT count(*) FROM order_lines'), 0);
});

test('an order sent or approved twice counts once, and no edit undoes an approval', async (t) => {
  const { lines, save, approve, reject, sales } = await setUp(t);
  await Promise.all([save({}), save({})]);
  const answers = await Promise.all([approve('o1', 'o1'), approve('o1')]);
  assert.deepEqual(
    answers.map(({ approvedIds }) => approvedIds),
    [['o1'], []],
  );

  assert.equal((await save({})).state, 'approved');
  await assert.rejects(save({ state: 'draft' }), { code: 'order_locked' });
  await assert.rejects(save({ lines: lines.slice(1) }), { code: 'order_locked' });
  await assert.rejects(reject('o1'), { code: 'order_not_submitted' });
  assert.deepEqual(sales(), [['2026-03-10', 0, 0, 3, 0, 1, 1]]);
});

test('approving many passes over those that are not waiting, and leaves the index that a rebuild gives', async (t) => {
  const { server, save, approve, reject, sales } = await setUp(t);
  await save({ id: 'a', submittedAt: '2026-03-09T09:00:00Z' });
  await Promise.all([save({ id: 'b' }), save({ id: 'c' }), save({ id: 'd', state: 'draft' })]);
  await reject('c');
  assert.deepEqual(await approve('a', 'b', 'c', 'd'), {
    approvedIds: ['a', 'b'],
    passedOver: [
      { id: 'c', state: 'rejected' },
      { id: 'd', state: 'draft' },
    ],
  });
  const appended = sales();
  await server.db.write(() => rebuildSalesIndex(server.db));
  assert.deepEqual([appended.length, appended], [2, sales()]);
});

test('an order counts on the day it was submitted, in its distributor’s time zone', async (t) => {
  const { server, save, approve, sales } = await setUp(t, { timeZone: 'America/Mexico_City' });
  server.setNow('2026-04-02T15:00:00Z');
  await save({ submittedAt: '2026-04-01T01:30:00Z' });
  await approve('o1');
  assert.equal(sales()[0][0], '2026-03-31');
});

test('a fast phone clock cannot date a sale in the future, and updatedAt rises even if the clock goes back', async (t) => {
  const { server, save } = await setUp(t);
  const draft = await save({ state: 'draft', updatedAt: '2030-01-01T00:00:00Z' });
  server.setNow('2026-03-10T11:00:00Z');
  const order = await save({ submittedAt: '2027-03-10T12:00:00Z' });
  assert.equal(order.saleDay, '2026-03-10');
  assert.match(draft.updatedAt, /^2026/);
  assert.ok(order.updatedAt > draft.updatedAt);
});

test('delivering takes the lines out of stock once, however little there is', async (t) => {
  const { team, save, approve } = await setUp(t);
  const deliver = () => act(team.supervisor, deliverOrder, { id: 'o1' });
  await save({});
  await assert.rejects(deliver(), { code: 'order_not_approved' });
  await approve('o1');
  await Promise.all([deliver(), deliver()]);
  assert.deepEqual(
    listStock(team.supervisor.ctx).map(({ qty }) => qty),
    [-3, -1],
  );
});
