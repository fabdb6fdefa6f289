import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordVisit } from '../../dev/sample/fieldWork.js';
import { saveRoute } from '../../server/features/routes/service.js';
import { assertRefused } from '../support/client.js';
import { act } from '../support/fieldTrade.js';
import { addRouteTeam, NOW, TODAY } from '../support/routeTeam.js';
import { serverFor } from '../support/server.js';

async function start(t) {
  const server = await serverFor(t, { now: NOW });
  const team = await addRouteTeam(server);
  const { supervisor, ana, ben, idsOf } = team;
  const stops = (names, more) => ({ agentId: ana.user.id, date: TODAY, outletIds: idsOf(names), ...more });
  return {
    ...team,
    server,
    stops,
    assign: (names, more) => supervisor.attempt.put('/routes', stops(names, more)),
    handOver: (names, more) =>
      supervisor.attempt.post('/routes/hand-over', stops(names, { toAgentId: ben.user.id, ...more })),
    change: (sql, params) => server.db.write(() => server.db.run(sql, params)),
  };
}

test('a supervisor assigns and reorders a route, and each agent reads and saves only their own', async (t) => {
  const { supervisor, ana, ben, assign, routeOf, stops } = await start(t);
  const first = await assign(['Alder', 'Birch']);
  const second = await assign(['Birch', 'Elm', 'Alder']);
  assert.ok(second.body.updatedAt > first.body.updatedAt);
  assert.deepEqual(await routeOf(ana, TODAY), ['Birch', 'Elm', 'Alder']);
  assert.deepEqual(await supervisor.get('/routes', { date: TODAY }), { routes: [second.body] });

  assert.deepEqual(await ben.get('/routes'), { routes: [] });
  await assertRefused(ben.attempt.get('/routes', { agentId: ana.user.id }), 404, 'not_found');
  await assert.rejects(act(ben, saveRoute, stops([])), { code: 'not_found' });
  assert.deepEqual((await act(ana, saveRoute, stops([]))).outletIds, []);
});

test('a bad route is refused, and the stored one stays', async (t) => {
  const { server, ana, outlets, assign, routeOf, change } = await start(t);
  const other = await addRouteTeam(server);
  await assign(['Alder']);
  await change(`UPDATE outlets SET closed_on = '2026-03-01' WHERE id IN (:Alder, :Elm)`, outlets);

  await assertRefused(assign(['Birch', 'Birch']), 400, 'invalid_input');
  await assertRefused(
    assign([], { outletIds: Array.from({ length: 201 }, (_, index) => `o${index}`) }),
    400,
    'invalid_input',
  );
  await assertRefused(assign(['Birch'], { date: '9999-12-31', repeatWeeks: 2 }), 400, 'invalid_input');
  await assertRefused(assign(['Birch'], { date: '2026-03-10' }), 409, 'route_in_past');
  await assertRefused(assign(['Elm']), 409, 'route_outlet_closed');
  await assertRefused(assign([], { outletIds: [other.outlets.Birch] }), 404, 'not_found');
  await assertRefused(assign(['Birch'], { agentId: other.ana.user.id }), 404, 'not_found');
  assert.deepEqual(await routeOf(ana, TODAY), ['Alder']);

  await assign(['Birch', 'Alder'], { repeatWeeks: 1 });
  assert.deepEqual([await routeOf(ana, TODAY), await routeOf(ana, '2026-03-18')], [['Birch', 'Alder'], ['Birch']]);
});

test('an edit of a route that has changed since is refused, but a repeated save is not', async (t) => {
  const { assign } = await start(t);
  await assign(['Alder'], { basedOn: null });
  const repeated = await assign(['Alder'], { basedOn: null });
  await assertRefused(assign(['Birch'], { basedOn: null }), 409, 'route_changed');
  assert.equal((await assign(['Birch'], { basedOn: repeated.body.updatedAt })).status, 200);
});

test('a stop that has been checked in at can be moved but not removed, also if that came after the route was read', async (t) => {
  const { ana, ben, outlets, assign, routeOf } = await start(t);
  const { updatedAt: basedOn } = (await assign(['Alder', 'Birch', 'Cedar', 'Damson'])).body;
  await act(ana, recordVisit, { outletId: outlets.Damson, at: '2026-03-10T09:00:00Z' });
  await act(ben, recordVisit, { outletId: outlets.Damson });
  await act(ana, recordVisit, { outletId: outlets.Cedar, status: 'skipped', skipReason: 'Closed', checkInAt: null });
  for (const name of ['Alder', 'Elm']) await act(ana, recordVisit, { outletId: outlets[name] });
  await act(ana, recordVisit, { outletId: outlets.Birch, status: 'inProgress' });

  await assertRefused(assign(['Birch'], { basedOn, repeatWeeks: 1 }), 409, 'stop_visited');
  assert.match((await assign(['Alder'])).body.error.message, /checked in at Birch/);
  assert.deepEqual(await routeOf(ana, TODAY), ['Alder', 'Birch', 'Cedar', 'Damson']);
  assert.deepEqual(await routeOf(ana, '2026-03-18'), []);

  await assign(['Birch', 'Alder'], { basedOn });
  assert.deepEqual(await routeOf(ana, TODAY), ['Birch', 'Alder']);
});

test('a weekly repeat replaces its own copies, and another route only when told to', async (t) => {
  const { supervisor, ana, assign, routeOf } = await start(t);
  const weeks = () =>
    Promise.all(['03-11', '03-18', '03-25', '04-01'].map(async (day) => String(await routeOf(ana, `2026-${day}`))));

  await assign(['Alder'], { repeatWeeks: 2 });
  assert.equal((await supervisor.get(`/team/agents/${ana.user.id}`)).repeatWeeks, 2);
  await assign(['Birch'], { repeatWeeks: 2 });
  await assign(['Elm'], { date: '2026-03-25' });
  await assertRefused(assign(['Cedar'], { repeatWeeks: 3 }), 409, 'routes_differ');
  assert.deepEqual(await weeks(), ['Birch', 'Birch', 'Elm', '']);

  await assign(['Cedar'], { repeatWeeks: 3, replaceOthers: true });
  await assign([], { date: '2026-03-25', repeatWeeks: 1 });
  assert.deepEqual(await weeks(), ['Cedar', 'Cedar', '', '']);
});

test('copies that leave out a closed outlet still count as copies', async (t) => {
  const { supervisor, ana, outlets, assign, change } = await start(t);
  await assign(['Alder', 'Birch']);
  await change(`UPDATE outlets SET closed_on = '2026-03-01' WHERE id = :Alder`, outlets);
  await assign(['Alder', 'Birch'], { repeatWeeks: 2 });

  const { repeatWeeks } = await supervisor.get(`/team/agents/${ana.user.id}`);
  const { status } = await assign(['Birch', 'Cedar'], { repeatWeeks: 2 });
  assert.deepEqual({ repeatWeeks, status }, { repeatWeeks: 2, status: 200 });
});

test('unvisited stops move to the end of another route, once each', async (t) => {
  const { server, ana, ben, outlets, plan, handOver, routeOf } = await start(t);
  await plan(ana, TODAY, ['Alder', 'Birch', 'Cedar', 'Damson']);
  await plan(ben, TODAY, ['Cedar', 'Elm']);
  await act(ana, recordVisit, { outletId: outlets.Alder, status: 'inProgress' });

  await assertRefused(handOver(['Alder', 'Birch']), 409, 'stop_not_open');
  await assertRefused(handOver(['Elm']), 409, 'stop_not_open');
  await assertRefused(handOver(['Birch'], { toAgentId: ana.user.id }), 400, 'hand_over_to_self');
  await assertRefused(handOver(['Birch'], { toAgentId: (await addRouteTeam(server)).ben.user.id }), 404, 'not_found');
  await handOver(['Cedar', 'Birch']);
  assert.deepEqual(await routeOf(ana, TODAY), ['Alder', 'Damson']);
  assert.deepEqual(await routeOf(ben, TODAY), ['Cedar', 'Elm', 'Birch']);
});

test('a stop that was missed on a past day stays on that route, and is planned for today', async (t) => {
  const { ana, ben, plan, handOver, routeOf } = await start(t);
  await plan(ana, '2026-03-09', ['Alder']);
  await handOver(['Alder'], { date: '2026-03-09' });
  assert.deepEqual([await routeOf(ana, '2026-03-09'), await routeOf(ben, TODAY)], [['Alder'], ['Alder']]);
});

test('a former agent gets no stops, and stays in the team until theirs are handed over', async (t) => {
  const { supervisor, ana, assign, handOver, change } = await start(t);
  const names = async () => (await supervisor.get('/team')).agents.map(({ name }) => name);
  await assign(['Alder']);
  await change('UPDATE memberships SET active = 0 WHERE person_id = :id', ana.user);

  await assertRefused(assign(['Alder', 'Birch']), 409, 'route_agent_inactive');
  assert.deepEqual(await names(), ['Ana Silva', 'Ben Cole']);
  await handOver(['Alder']);
  assert.deepEqual(await names(), ['Ben Cole']);
});

test('an agent who is made a supervisor stays in the team until their stops are handed over', async (t) => {
  const { admin, supervisor, ana, assign, handOver } = await start(t);
  const team = async () => (await supervisor.get('/team')).agents.map(({ name, active }) => `${name} ${active}`);
  await assign(['Alder']);
  await admin.put(`/users/${ana.user.id}/roles`, { roles: ['supervisor', 'admin'] });

  assert.deepEqual(await team(), ['Ana Silva false', 'Ben Cole true']);
  await assertRefused(assign(['Alder', 'Birch']), 409, 'route_agent_inactive');
  await assertRefused(handOver(['Alder'], { toAgentId: supervisor.user.id }), 404, 'not_found');
  await handOver(['Alder']);
  assert.deepEqual(await team(), ['Ben Cole true']);
});

test('outlets to add are found by words, chain or past visits, and say who has them', async (t) => {
  const { server, supervisor, ana, ben, chains, outlets, plan } = await start(t);
  await addRouteTeam(server);
  await plan(ben, TODAY, ['Cedar']);
  await act(ana, recordVisit, { outletId: outlets.Cedar, at: '2026-03-02T09:00:00Z' });
  const find = async (filter) => (await supervisor.get('/routes/outlets', filter)).outlets;
  const names = async (filter) => (await find(filter)).map(({ name }) => name);

  assert.deepEqual(await names({}), Object.keys(outlets));
  assert.deepEqual(await names({ search: ' road  ÉLM' }), ['Elm']);
  assert.deepEqual(await names({ search: '%' }), []);
  assert.deepEqual(await names({ chainId: chains['Fresh Mart'] }), ['Alder', 'Cedar']);
  assert.deepEqual(await names({ chainId: 'none' }), ['Damson', 'Elm']);
  const visited = await find({ visitedBy: ana.user.id });
  assert.deepEqual(
    visited.map((one) => [one.name, one.lastVisitedOn, one.plannedFor]),
    [['Cedar', '2026-03-02', 'Ben Cole']],
  );
});
