import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkOrganisations } from '../../dev/sample/link.js';
import { signInWithoutCode } from '../../dev/server/signInStandIn.js';
import { backUp } from '../../server/db/backup.js';
import { saveRoute } from '../../server/features/routes/service.js';
import { assertRefused } from '../support/client.js';
import { addSellingTeam } from '../support/documents.js';
import { act, addDrinksSupplier, addProductAs, SHOP } from '../support/fieldTrade.js';
import { JPEG, syncedPhone } from '../support/phone.js';
import { serverFor, temporaryFolder } from '../support/server.js';
import { MORNING, startDay } from '../support/sync/day.js';

const totals = (phone) =>
  phone
    .all('order')
    .map(({ total }) => total)
    .sort();
const entry = (kind, record, more) => ({ kind, record, series: `${record.id}`, step: 1, ...more });
const codes = ({ results }) => results.map(({ syncState, error }) => error?.code ?? syncState);

/** A day whose server can `makeBackup()`. The phone syncs once it has been told to `moveTo` one. */
async function startDayWithBackups(t) {
  const day = await startDay(t, { server: await serverFor(t, { now: MORNING }) });
  const { server, team, phone } = day;
  async function makeBackup() {
    const dataDir = temporaryFolder();
    await backUp(server.dataDir, dataDir);
    return dataDir;
  }
  async function moveTo(dataDir) {
    const next = await serverFor(t, { dataDir, now: '2025-03-10T12:00:00Z' });
    // Its counter soon passes the phone's cursor, so the number alone tells nothing.
    const admin = { ctx: { ...team.admin.ctx, ...next.services } };
    for (let count = 0; count < 20; count += 1) await addProductAs(admin, { sku: `LATER${count}` });
    await phone.restart(next, await signInWithoutCode(next.services, team.agent.ctx.actor));
    assert.equal(await phone.sync(), null);
    return next;
  }
  return { ...day, makeBackup, moveTo };
}

test('only what has changed comes down, deletions too, and other records keep their identity', async (t) => {
  const { server, team, phone, visitId, cola } = await startDay(t);
  const [draft, sold] = [await phone.order(visitId, cola(1), 'draft'), await phone.order(visitId, cola(2))];
  await phone.sync();
  const tablet = await syncedPhone(server, team.agent);
  const [outlets, tea] = [tablet.all('outlet'), tablet.get('product', team.products.TEA)];

  await phone.remove('order', draft);
  await phone.sync();
  for (const move of ['approve', 'deliver']) await team.supervisor.post(`/orders/${sold}/${move}`);
  await tablet.sync();
  const { full, records, removed } = tablet.lastReply;
  assert.deepEqual(
    [full, records.outlet, records.product.map(({ stock }) => stock), removed.order],
    [false, [], [-2], [draft]],
  );
  assert.deepEqual(
    tablet.all('order').map(({ state }) => state),
    ['delivered'],
  );
  assert.equal(tablet.get('product', team.products.TEA), tea);

  await linkOrganisations((await addDrinksSupplier(server)).admin.ctx, team.admin.ctx, { categoryIds: [] });
  await tablet.sync();
  assert.equal(tablet.lastReply.full, true);
  assert.ok(tablet.all('product').some(({ sku }) => sku === 'NEW'));
  assert.equal(tablet.all('outlet'), outlets);
});

test('a colleague gets an outlet’s last three orders with its route, and no draft, photo or position', async (t) => {
  const { server, team, phone, visitId, cola } = await startDay(t);
  const colleague = await team.addMember('agent');
  const other = await syncedPhone(server, colleague);
  for (const qty of [1, 2, 3, 4, 5]) {
    server.setNow(`2025-03-10T10:0${qty}:00Z`);
    await phone.order(visitId, cola(qty), qty === 5 ? 'draft' : 'submitted');
  }
  await phone.photograph(visitId, team.shelf);
  await phone.sync();
  await other.sync();
  assert.deepEqual(
    Object.values({ ...other.lastReply.records })
      .concat(Object.values(other.lastReply.removed))
      .flat(),
    [],
  );

  const asking = await syncedPhone(server, colleague);
  asking.wantHistory(team.outletId);
  await asking.sync();
  await act(team.supervisor, saveRoute, { agentId: colleague.user.id, date: '2025-03-11', outletIds: [team.outletId] });
  await other.sync();
  for (const device of [asking, other, await syncedPhone(server, colleague)]) {
    const { mine, checkInLat, distanceM } = device.get('visit', visitId);
    assert.deepEqual(
      [totals(device), device.all('photo'), mine, checkInLat, distanceM],
      [[230, 345, 460], [], false, null, null],
    );
  }
});

test('an outlet’s history replaces what a colleague’s phone held of it, and leaves their own work', async (t) => {
  const { server, team, phone, visitId, cola } = await startDay(t);
  const colleague = await team.addMember('agent');
  const other = await syncedPhone(server, colleague);
  async function openOutlet() {
    other.wantHistory(team.outletId);
    await other.sync();
  }
  async function planOutlet() {
    const route = { agentId: colleague.user.id, date: '2025-03-11', outletIds: [team.outletId] };
    await act(team.supervisor, saveRoute, route);
    await other.sync();
  }

  for (const lookAgain of [openOutlet, planOutlet]) {
    const id = await phone.order(visitId, cola(2));
    await phone.sync();
    await openOutlet();
    assert.deepEqual(totals(other), [230]);
    await team.supervisor.post(`/orders/${id}/reject`, { reason: 'No credit' });
    await other.sync();
    await lookAgain();
    assert.deepEqual([totals(other), other.all('visit').length], [[], 1]);
  }

  await other.order(await other.checkIn(team.outletId), cola(1), 'draft');
  await other.sync();
  await openOutlet();
  assert.deepEqual(totals(other), [115]);
});

test('old work leaves the phone, unless it is unfinished', async (t) => {
  const { server, team, phone, visitId, cola } = await startDay(t);
  const sold = await phone.order(visitId, cola(1));
  await phone.order(visitId, cola(2), 'draft');
  await phone.checkOut(visitId);
  await phone.sync();
  await team.supervisor.post(`/orders/${sold}/approve`);

  server.setNow('2025-05-01T09:00:00Z');
  await phone.restart(server, await signInWithoutCode(server.services, team.agent.ctx.actor));
  await phone.sync();
  assert.deepEqual([totals(phone), phone.all('visit').length], [[230], 1]);
});

test('after a restore phones pull afresh and keep unsent work, and after a mere restart they go on', async (t) => {
  const { team, phone, visitId, cola, makeBackup, moveTo } = await startDayWithBackups(t);
  await phone.checkOut(visitId);
  await phone.sync();
  const earlier = await makeBackup();
  const forgotten = await addProductAs(team.admin, { sku: 'FORGOTTEN' });
  const laterVisit = await phone.checkIn(await phone.addOutlet({ name: 'New kiosk' }));
  await phone.save('visit', { id: visitId, notes: 'Sent' });
  await phone.sync();
  await moveTo(await makeBackup());
  assert.equal(phone.lastReply.full, false);

  await phone.order(laterVisit, cola(4));
  await phone.photograph(laterVisit, team.shelf);
  await phone.save('visit', { id: visitId, notes: 'Unsent' });
  const { db } = await moveTo(earlier);
  assert.deepEqual([phone.get('product', forgotten), phone.all('product').length], [undefined, 22]);
  assert.deepEqual([phone.memory.outbox(), phone.all('loss'), phone.get('visit', visitId).notes], [[], [], 'Unsent']);
  const arrived =
    'SELECT name, total, (SELECT count(*) FROM photos) FROM orders o JOIN outlets s ON s.id = o.outlet_id';
  assert.deepEqual(db.rows(arrived), [['New kiosk', 460, 1]]);
});

test('a rejected order that is submitted again arrives, though a restore has lost its time as a draft', async (t) => {
  const { team, phone, visitId, cola, makeBackup, moveTo } = await startDayWithBackups(t);
  const ids = [await phone.order(visitId, cola(1)), await phone.order(visitId, cola(2))];
  await phone.sync();
  for (const id of ids) await team.supervisor.post(`/orders/${id}/reject`, { reason: 'No credit' });
  await phone.sync();
  const backup = await makeBackup();
  for (const id of ids) await phone.save('order', { id, state: 'draft' });
  await phone.sync();

  for (const id of ids) await phone.save('order', { id, state: 'submitted', lines: cola(1) });
  const { db } = await moveTo(backup);
  assert.deepEqual(db.rows('SELECT state, total FROM orders'), Array(2).fill(['submitted', 115]));
  assert.deepEqual([phone.memory.outbox(), phone.all('loss')], [[], []]);
});

test('a visit that a restore has lost is taken again with its order, wherever its outlet has moved', async (t) => {
  const { team, phone, visitId, cola, makeBackup, moveTo } = await startDayWithBackups(t);
  const north = (degrees) => ({ id: team.outletId, lat: SHOP.lat + degrees });
  await phone.checkOut(visitId);
  await phone.sync();
  const backup = await makeBackup();

  const visitIds = [];
  for (const place of [north(0.01), north(0.02)]) {
    await phone.save('outlet', place);
    visitIds.push(await phone.checkIn(team.outletId, { checkInLat: place.lat }));
    await phone.checkOut(visitIds.at(-1));
  }
  await phone.sync();

  for (const [index, id] of visitIds.entries()) await phone.order(id, cola(index + 1));
  const { db } = await moveTo(backup);
  const arrived = 'SELECT total, distance_m FROM orders o JOIN visits v ON v.id = o.visit_id ORDER BY total';
  assert.deepEqual(db.rows(arrived).flat(), [115, null, 230, 0]);
  assert.deepEqual(phone.memory.outbox(), []);
});

test('an agent cannot set an approval, a total or an organisation, and each bad record is refused alone', async (t) => {
  const { team, phone, visitId, cola, stored } = await startDay(t);
  await phone.sync();
  const order = (id, more) => entry('order', { id, visitId, state: 'submitted', lines: cola(2), ...more });
  const records = [
    order('a', { state: 'approved' }),
    order('b', { total: 1, orgId: 'other' }),
    order('c', { submittedAt: 'yesterday' }),
    order('d', { lines: null }),
    entry('outlet', { id: team.outletId }, { deleted: true }),
    entry('route', { id: 'r', date: '2025-03-10', outletIds: [] }),
  ];
  const reply = await team.agent.post('/sync', { records });
  assert.deepEqual(codes(reply), [
    'invalid_input',
    'synced',
    'invalid_input',
    'invalid_input',
    'forbidden',
    'not_found',
  ]);
  assert.deepEqual(stored('SELECT org_id, state, total FROM orders'), [[team.id, 'submitted', 230]]);
  assert.deepEqual(stored('SELECT synced_at FROM agent_syncs'), [[reply.now]]);

  const tooMany = team.agent.attempt.post('/sync', { records: Array(501).fill(order('e')) });
  assert.match((await assertRefused(tooMany, 413, 'too_many_records')).message, /500/);
});

test('a colleague and another organisation’s agent can neither change nor fetch an agent’s records', async (t) => {
  const { server, team, phone, visitId, cola, stored } = await startDay(t);
  const id = await phone.order(visitId, cola(1), 'draft');
  const photo = await phone.photograph(visitId, team.shelf);
  await phone.sync();
  const stranger = (await addSellingTeam(server)).agent;
  const records = [
    entry('visit', { id: visitId, outletId: team.outletId, status: 'done', offsiteReason: 'None' }),
    entry('order', { id, visitId, state: 'draft', lines: cola(5) }),
    entry('order', { id }, { deleted: true }),
    entry('position', { id: 'p', visitId, ...SHOP }),
  ];

  for (const agent of [await team.addMember('agent'), stranger]) {
    const reply = await agent.post('/sync', { records, historyOf: [team.outletId] });
    // To a stranger the draft is one that is gone already.
    const expected =
      agent === stranger
        ? ['parent_missing', 'parent_missing', 'synced']
        : ['not_found', 'parent_missing', 'not_found'];
    assert.deepEqual(codes(reply), [...expected, 'parent_missing']);
    assert.deepEqual([reply.records.order, reply.records.visit.length], [[], agent === stranger ? 0 : 1]);
    await assertRefused(agent.attempt.get(`/photos/${photo}`), 404, 'not_found');
    await assertRefused(agent.attempt.delete(`/photos/${photo}`), 404, 'not_found');
    await assertRefused(
      agent.attempt.upload('/photos', { id: 'x', visitId, categoryId: team.shelf, file: JPEG }),
      404,
      'not_found',
    );
  }
  assert.deepEqual(stored('SELECT status, total FROM visits, orders, photos'), [['inProgress', 115]]);
});
