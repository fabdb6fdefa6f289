import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { recordOrder, recordPhoto, recordVisit } from '../../dev/sample/fieldWork.js';
import { assertRefused } from '../support/client.js';
import { act } from '../support/fieldTrade.js';
import { addRouteTeam, NOW, TODAY } from '../support/routeTeam.js';
import { serverFor } from '../support/server.js';

function assertHolds(record, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, record[key]])), expected);
}

async function start(t, details) {
  const server = await serverFor(t, { now: NOW });
  const team = await addRouteTeam(server, details);
  const { supervisor, ana, outlets, productId } = team;
  const visit = (name, at, fields) =>
    act(ana, recordVisit, { outletId: outlets[name], at: `2026-${at}:00Z`, ...fields });
  const order = (visitId, at, qty, state = 'submitted') =>
    server.db.write(() =>
      recordOrder(ana.ctx, supervisor.ctx, { visitId, at: `2026-${at}:00Z`, state, lines: [{ productId, qty }] }),
    );
  return { ...team, server, visit, order, page: `/team/agents/${ana.user.id}` };
}

test('the team and an agent’s day show positions, progress, warnings with reasons, and orders', async (t) => {
  const { supervisor, ana, page, plan, visit, order } = await start(t);
  await plan(ana, TODAY, ['Alder', 'Birch', 'Cedar', 'Elm']);
  const first = await visit('Alder', '03-11T08:00', {
    notes: 'New manager',
    checkInLat: 52.20315,
    offsiteReason: 'Storeroom',
  });
  for (const state of ['submitted', 'draft', 'rejected']) await order(first, '03-11T08:05', 3, state);
  await visit('Birch', '03-11T09:00', { status: 'skipped', skipReason: 'Closed' });
  await visit('Damson', '03-11T10:00');
  await visit('Cedar', '03-11T11:00', {
    status: 'inProgress',
    checkInLat: null,
    checkInLng: null,
    offsiteReason: 'Cellar',
  });

  const position = { agentId: ana.user.id, lat: 52.22, lng: 21, at: '2026-03-11T10:00:00.000Z' };
  const [busy, idle] = (await supervisor.get('/team')).agents;
  assertHolds(busy, {
    planned: 4,
    done: 1,
    skipped: 1,
    unplanned: 1,
    flagged: 2,
    orders: 1,
    orderValue: 300,
    visiting: 'Cedar',
    position,
  });
  assertHolds(idle, { name: 'Ben Cole', planned: 0, orders: 0, position: null, syncedAt: null });
  assert.deepEqual(await supervisor.get('/team/positions'), { positions: [position] });
  const [path] = (await supervisor.get('/team/paths', { agentIds: ana.user.id })).paths;
  assert.deepEqual(
    path.points.map(({ lat, lng }) => `${lat} ${lng}`),
    ['52.2 21', '52.2 21.03', '52.22 21.03'],
  );

  const { stops } = await supervisor.get(page);
  assert.deepEqual(
    stops.map(({ name, status, planned }) => `${name} ${status}${planned ? '' : ' unplanned'}`),
    ['Alder done', 'Birch skipped', 'Cedar inProgress', 'Elm planned', 'Damson done unplanned'],
  );
  const [[alder], [birch], [cedar]] = stops.map((stop) => stop.visits);
  assertHolds(alder, { distanceM: 351, offsiteReason: 'Storeroom', notes: 'New manager' });
  assert.deepEqual(alder.orders.map(({ state }) => state).sort(), ['rejected', 'submitted']);
  assertHolds(birch, { skipReason: 'Closed', checkInAt: null });
  assertHolds(cedar, { noGps: true, offsiteReason: 'Cellar' });
});

test('the scorecard counts a week and a month as far as today', async (t) => {
  const { supervisor, ana, page, plan, visit, order } = await start(t);
  for (const day of ['02-27', '03-02', '03-09', '03-12']) await plan(ana, `2026-${day}`, ['Alder', 'Birch']);
  await order(await visit('Alder', '02-27T09:00'), '02-27T09:05', 100);
  await order(await visit('Alder', '03-02T09:00'), '03-02T09:05', 10);
  await visit('Birch', '03-02T10:00');
  const monday = await visit('Alder', '03-09T09:00');
  for (const qty of [1, 2]) await order(monday, '03-09T09:05', qty);
  await order(await visit('Birch', '03-10T09:00'), '03-10T09:05', 50, 'rejected');

  const { scores, stops, days } = await supervisor.get(page, { date: '2026-03-09' });
  assertHolds(scores.week, { planned: 2, done: 1, visits: 2, visitsWithOrder: 1, orders: 2, orderValue: 300 });
  assertHolds(scores.month, { planned: 4, done: 3, visits: 4, visitsWithOrder: 2, orders: 3, orderValue: 1300 });
  assert.deepEqual(
    stops.map(({ status }) => status),
    ['done', 'missed'],
  );
  assert.deepEqual(
    days.map(({ planned }) => planned),
    [2, 0, 0, 2, 0, 0, 0],
  );
});

test('today is the organisation’s own', async (t) => {
  const { server, supervisor, visit } = await start(t, { timeZone: 'America/Mexico_City' });
  server.setNow('2026-03-12T03:00:00Z');
  await visit('Alder', '03-12T01:30');
  const { today, agents } = await supervisor.get('/team');
  assert.deepEqual([today, agents[0].unplanned], [TODAY, 1]);
});

test('photos come in pages, narrow by category, chain and days, and stay within the organisation', async (t) => {
  const { server, supervisor, ana, ben, page, chains, categories, plan, visit } = await start(t);
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  for (const [name, at] of Object.entries({
    Alder: '03-11T08:00',
    Birch: '03-11T09:00',
    Cedar: '03-09T08:00',
    Damson: '02-02T08:00',
  })) {
    const visitId = await visit(name, at);
    const wanted = [...Array(10).fill(categories.Shelf), ...Array(6).fill(categories.Fridge)];
    await Promise.all(
      wanted.map((categoryId) => recordPhoto(ana.ctx, { visitId, categoryId, bytes, at: `2026-${at}:00Z` })),
    );
  }
  const photos = (filter) => supervisor.get(`${page}/photos`, filter);
  async function found(filter) {
    const { total, items } = await photos(filter);
    return [total, ...new Set(items.map(({ outlet }) => outlet))];
  }

  const first = await photos();
  const second = await photos({ after: first.next });
  assert.deepEqual(
    [first.total, new Set([...first.items, ...second.items].map(({ id }) => id)).size, second.next],
    [64, 64, null],
  );
  assert.deepEqual(await found({ chainId: chains['Fresh Mart'] }), [32, 'Alder', 'Cedar']);
  assert.deepEqual(await found({ chainId: 'none', categoryId: categories.Fridge }), [6, 'Damson']);
  assert.deepEqual(await found({ span: 'week' }), [48, 'Birch', 'Alder', 'Cedar']);
  assert.equal((await supervisor.get(`/team/agents/${ben.user.id}/photos`)).total, 0);

  const image = `/team/photos/${first.items[0].id}`;
  assert.equal((await supervisor.attempt.get(image)).headers.get('Content-Type'), 'image/jpeg');
  const stranger = (await addRouteTeam(server)).supervisor;
  await plan(ana, TODAY, ['Alder']);
  for (const path of [page, `${page}/photos`, image]) await assertRefused(stranger.attempt.get(path), 404, 'not_found');
  assert.deepEqual(await stranger.get('/team/positions'), { positions: [] });
  assert.deepEqual(await stranger.get('/team/paths', { agentIds: ana.user.id }), { paths: [] });
});

test('a visit left open on an earlier day does not put its agent in that outlet today', async (t) => {
  const { supervisor, visit } = await start(t);
  await visit('Alder', '03-09T16:00', { status: 'inProgress' });
  assertHolds((await supervisor.get('/team')).agents[0], { name: 'Ana Silva', visiting: null });
});

test('a former agent with no stops stays in the team for the day of their last visit or order', async (t) => {
  const { server, admin, supervisor, ana, page, visit, order } = await start(t);
  const listed = async () => (await supervisor.get('/team')).agents.find(({ id }) => id === ana.user.id) ?? {};
  const visitId = await visit('Alder', '03-11T08:00');
  await admin.post(`/users/${ana.user.id}/deactivate`);
  assertHolds(await listed(), { active: false, unplanned: 1, position: null });

  server.setNow('2026-03-12T12:00:00Z');
  await admin.post(`/users/${ana.user.id}/reactivate`);
  await order(visitId, '03-12T08:05', 3);
  await admin.put(`/users/${ana.user.id}/roles`, { roles: ['supervisor'] });
  assertHolds(await listed(), { active: false, unplanned: 0, orders: 1, orderValue: 300 });
  assertHolds((await supervisor.get(page)).scores.week, { visits: 1, orders: 1 });

  server.setNow('2026-03-13T12:00:00Z');
  assert.deepEqual(await listed(), {});
});
