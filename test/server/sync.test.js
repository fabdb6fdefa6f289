import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { routeId } from '../../domain/route.js';
import { saveOutlet } from '../../server/features/catalogue/service.js';
import { saveRoute } from '../../server/features/routes/service.js';
import { act, SHOP } from '../support/fieldTrade.js';
import { syncedPhone } from '../support/phone.js';
import { startDay } from '../support/sync/day.js';

test('one order sent twice at once, and again after a lost reply, is one order', async (t) => {
  const { server, team, phone, visitId, cola, stored } = await startDay(t);
  const id = await phone.order(visitId, [...cola(3), { productId: team.products.TEA, qty: 1, price: 1999 }]);
  server.faults.set('timeout');
  await phone.sync();
  server.faults.set(null);
  const send = phone.calls.at(-1);
  for (const { results } of await Promise.all([send(), send()])) assert.equal(results.at(-1).syncState, 'synced');
  const once = stored('SELECT id, total, updated_at FROM orders');

  server.faults.set('lost reply');
  await phone.sync();
  assert.equal(phone.stateOf('order', id), 'pending');
  server.faults.set(null);
  await phone.sync();
  assert.deepEqual(once, [[id, 2344, phone.get('order', id).updatedAt]]);
  assert.equal(phone.stateOf('order', id), 'synced');
});

test('of A, B and C with B refused, A and C sync, and B does once it is mended', async (t) => {
  const { phone, visitId, cola } = await startDay(t);
  const ids = [];
  for (const lines of [cola(1), [{ productId: 'unknown', qty: 1, price: 1 }], cola(3)])
    ids.push(await phone.order(visitId, lines, 'draft'));
  const states = () => ids.map((id) => phone.stateOf('order', id));
  await phone.sync();
  await phone.restart();
  assert.deepEqual(states(), ['synced', 'error', 'synced']);

  await phone.save('order', { id: ids[1], lines: cola(2) });
  await phone.sync();
  assert.deepEqual(states(), ['synced', 'synced', 'synced']);
});

test('a refused visit holds back its own order and photo only, and discarding it takes them along', async (t) => {
  const { team, phone, visitId, cola } = await startDay(t);
  await phone.checkOut(visitId);
  const refused = await phone.checkIn(team.outletId, { checkInLat: 50 });
  const held = await phone.order(refused, cola(1));
  const photo = await phone.photograph(refused, team.shelf);
  const free = await phone.order(visitId, cola(2));
  await phone.sync();
  assert.equal(phone.get('visit', refused).syncError.code, 'offsite_reason_needed');
  assert.equal(phone.stateOf('order', held), 'pending');
  assert.equal(phone.memory.unsent().filter(({ error }) => error).length, 1);
  assert.deepEqual([phone.stateOf('photo', photo), phone.stateOf('order', free)], ['pending', 'synced']);

  await phone.discard('visit', refused);
  assert.deepEqual([phone.memory.outbox(), phone.photoFiles.files.size], [[], 0]);
});

test('no answer, a fault or a lapsed sign-in leave work pending, a refusal marks it, and both are retried', async (t) => {
  const { server, phone, visitId, cola } = await startDay(t);
  for (const [fault, state] of Object.entries({
    timeout: 'pending',
    500: 'pending',
    401: 'pending',
    403: 'error',
    409: 'error',
  })) {
    const id = await phone.order(visitId, cola(1));
    server.faults.set(fault);
    assert.ok(await phone.sync());
    assert.equal(phone.stateOf('order', id), state, fault);
    server.faults.set(null);
    await phone.sync();
    assert.equal(phone.stateOf('order', id), 'synced');
  }
});

test('an edit made while its record is on the way survives the reply, and many taps leave few entries', async (t) => {
  const { phone, visitId, cola, stored } = await startDay(t);
  const id = await phone.order(visitId, cola(1), 'draft');
  await Promise.all([2, 3, 4, 5, 6].map((qty) => phone.save('order', { id, lines: cola(qty) })));
  await phone.restart();
  assert.equal(phone.memory.entriesOf('order', id).length, 2);

  phone.duringCall = () => phone.save('order', { id, lines: cola(7) });
  await phone.sync();
  assert.deepEqual([stored('SELECT qty FROM order_lines'), phone.get('order', id).lines], [[[6]], cola(7)]);
  phone.duringCall = null;
  await phone.sync();
  assert.deepEqual(stored('SELECT qty FROM order_lines'), [[7]]);
});

test('the phone wins while the server has a draft, never undoes an approval, and keeps what it lost', async (t) => {
  const { server, team, phone, visitId, cola, stored } = await startDay(t);
  const id = await phone.order(visitId, cola(1), 'draft');
  await phone.sync();
  const tablet = await syncedPhone(server, team.agent);
  async function change(device, fields) {
    await device.save('order', { id, ...fields });
    await device.sync();
  }
  await change(tablet, { lines: cola(2) });
  await change(phone, { lines: cola(3), state: 'submitted' });
  await team.supervisor.post(`/orders/${id}/approve`);
  await change(tablet, { lines: cola(9) });

  assert.deepEqual(stored('SELECT state, total FROM orders'), [['approved', 345]]);
  const { state, syncState, documentUrl } = tablet.get('order', id);
  assert.deepEqual([state, syncState, documentUrl], ['approved', 'synced', `/orders/${id}/document`]);
  const [{ record, kept }] = tablet.all('loss');
  assert.deepEqual([record.lines, kept.lines], [cola(9), cola(3)]);
});

test('a rejected order is mended and submitted again with no signal', async (t) => {
  const { team, phone, visitId, cola, stored } = await startDay(t);
  const id = await phone.order(visitId, cola(900));
  await phone.sync();
  await team.supervisor.post(`/orders/${id}/reject`, { reason: 'Too many' });
  await phone.sync();
  for (const fields of [{ state: 'draft' }, { lines: cola(90) }, { lines: cola(9) }, { state: 'submitted' }]) {
    assert.equal(phone.get('order', id).rejectReason, 'Too many');
    await phone.save('order', { id, ...fields });
  }
  await phone.sync();
  assert.deepEqual(stored('SELECT state, total, reject_reason FROM orders'), [['submitted', 1035, null]]);
});

test('a route takes an outlet made offline, and gives way to the supervisor’s later plan', async (t) => {
  const { team, phone } = await startDay(t);
  const day = { agentId: team.agent.user.id, date: phone.today() };
  const id = routeId(day.agentId, day.date);
  await phone.save('route', { id, date: day.date, outletIds: [team.outletId] });
  const outletIds = [await phone.addOutlet({ name: 'New kiosk' }), team.outletId];
  await phone.save('route', { id, outletIds });
  await phone.sync();
  assert.deepEqual((await team.agent.get('/routes')).routes[0].outletIds, outletIds);

  await act(team.supervisor, saveRoute, { ...day, outletIds: [team.kioskId] });
  await phone.save('route', { id, outletIds: [team.outletId] });
  await phone.sync();
  assert.deepEqual([phone.get('route', id).outletIds, phone.all('loss').length], [[team.kioskId], 1]);
});

test('a phone one year fast submits and syncs on 10 March: the sale is in March', async (t) => {
  const { server, phone, visitId, cola, stored } = await startDay(t, { clockErrorMs: 365 * DAY_MS });
  assert.equal(phone.today(), '2025-03-10');
  await phone.order(visitId, cola(1));
  await phone.sync();
  await phone.order(visitId, cola(2));
  server.setNow('2025-04-02T09:00:00Z');
  await phone.sync();

  phone.clockErrorMs = -365 * DAY_MS;
  await phone.order(visitId, cola(3));
  phone.clockErrorMs = 0;
  await phone.sync();
  assert.deepEqual(stored('SELECT sale_day FROM orders ORDER BY total').flat(), [
    '2025-03-10',
    '2025-03-10',
    '2025-04-02',
  ]);
});

test('a check-in stands though its outlet has moved, and positions are kept from the visit only', async (t) => {
  const { server, team, phone, visitId, stored } = await startDay(t);
  await act(team.admin, saveOutlet, { ...SHOP, id: team.outletId, chainId: null, lat: 53 });
  for (const [time, lat] of Object.entries({ '09:05': 1, '09:10': 2, '11:00': 3 })) {
    server.setNow(`2025-03-10T${time}:00Z`);
    if (lat === 2) await phone.checkOut(visitId);
    await phone.locate(visitId, { lat, lng: 21 });
  }
  await phone.sync();
  assert.deepEqual(stored('SELECT status, distance_m FROM visits'), [['done', 0]]);
  assert.deepEqual(stored('SELECT lat FROM agent_positions ORDER BY at').flat(), [SHOP.lat, 1, 2]);
  assert.deepEqual(phone.memory.outbox(), []);
});

test('a write that breaks a rule or that the disk refuses is undone whole', async (t) => {
  const { phone, visitId, cola } = await startDay(t);
  const withOrder = (lines) =>
    phone.saveAll([
      ['visit', { id: visitId, notes: 'Busy' }],
      ['order', { id: 'o1', visitId, state: 'draft', lines }],
    ]);
  await assert.rejects(withOrder(cola(10_000)), { code: 'invalid_input' });
  await phone.sqlite.execAsync('PRAGMA query_only = ON');
  await assert.rejects(withOrder(cola(1)), { code: 'SQLITE_READONLY' });
  assert.deepEqual([phone.get('visit', visitId).notes, phone.all('order')], ['', []]);
});

test('photos follow their visit, a repeat is one photo, and a late upload never undoes a deletion', async (t) => {
  const { server, team, phone, visitId, stored } = await startDay(t);
  const ids = [];
  while (ids.length < 10) ids.push(await phone.photograph(visitId, team.shelf));
  await assert.rejects(phone.save('photo', { id: 'p11', visitId, categoryId: team.shelf }), { code: 'photo_limit' });
  server.faults.set('lost reply', { after: 1 });
  await phone.sync();
  const uploadFirst = phone.calls.at(-1);
  assert.deepEqual([phone.stateOf('visit', visitId), phone.stateOf('photo', ids[0])], ['synced', 'pending']);

  server.faults.set(null);
  await phone.remove('photo', ids.shift());
  ids.push(await phone.photograph(visitId, team.shelf));
  await phone.sync();
  await assert.rejects(uploadFirst(), { code: 'photo_deleted' });
  assert.deepEqual(stored('SELECT id FROM photos ORDER BY rowid').flat(), ids);
  assert.deepEqual([phone.memory.outbox(), phone.photoFiles.files.size], [[], 10]);

  server.setNow('2025-03-14T09:00:00Z');
  await phone.sync();
  assert.deepEqual([phone.get('photo', ids[0]).localUri, phone.photoFiles.files.size], [null, 0]);
  assert.equal((await team.agent.attempt.get(`/photos/${ids[0]}`)).headers.get('Content-Type'), 'image/jpeg');
});
