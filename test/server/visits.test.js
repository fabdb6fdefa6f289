import assert from 'node:assert/strict';
import { test } from 'node:test';
import geodesic from 'geographiclib-geodesic';
import { agentVisit } from '../../domain/schemas/fieldWork.js';
import { saveVisit } from '../../server/features/visits/service.js';
import { act, addFieldTeam, SHOP } from '../support/fieldTrade.js';
import { serverFor } from '../support/server.js';

function metresAway(distance) {
  const { lat2, lon2 } = geodesic.Geodesic.WGS84.Direct(SHOP.lat, SHOP.lng, 40, distance);
  return { checkInLat: lat2, checkInLng: lon2 };
}

async function setUp(t) {
  const server = await serverFor(t, { now: '2026-03-10T12:00:00Z' });
  const team = await addFieldTeam(server);
  const visit = { id: 'v1', outletId: team.outletId, status: 'inProgress', ...metresAway(0) };
  const save = (fields, agent = team.agent) => act(agent, saveVisit, { ...visit, ...fields }, agentVisit);
  return { server, team, save };
}

test('a check-in above 200 m needs a reason, and the server measures the distance itself', async (t) => {
  const { save } = await setUp(t);
  await assert.rejects(save({ ...metresAway(350), distanceM: 5, offsiteReason: ' ' }), {
    code: 'offsite_reason_needed',
  });
  await assert.rejects(save(metresAway(201)), { code: 'offsite_reason_needed' });
  assert.equal((await save({ ...metresAway(350), offsiteReason: 'Road works' })).distanceM, 350);
  assert.equal((await save({ ...metresAway(200), id: 'v2', status: 'done' })).distanceM, 200);
});

test('a check-in with no position is flagged and needs a reason; an outlet with none needs nothing', async (t) => {
  const { team, save } = await setUp(t);
  const blind = { checkInLat: null, checkInLng: null, status: 'done' };
  await assert.rejects(save(blind), { code: 'no_gps_reason_needed' });
  assert.equal((await save({ ...blind, offsiteReason: 'In a cellar' })).noGps, true);

  const { noGps, distanceM } = await save({ id: 'v2', outletId: team.kioskId });
  assert.deepEqual({ noGps, distanceM }, { noGps: false, distanceM: null });
});

test('an agent has one visit in progress, and a visit never goes back or changes its check-in', async (t) => {
  const { team, save } = await setUp(t);
  const first = await save({ checkInAt: '2026-03-10T10:00:00+01:00' });
  await assert.rejects(save({ id: 'v2' }), { code: 'visit_in_progress' });
  await assert.rejects(save({ outletId: team.kioskId }), { code: 'visit_locked' });

  const done = await save({
    ...metresAway(90),
    status: 'done',
    notes: 'Wants a fridge',
    checkOutAt: '2026-03-10T08:00:00Z',
  });
  assert.deepEqual(
    [done.checkInAt, done.checkOutAt, done.distanceM, done.notes],
    ['2026-03-10T09:00:00.000Z', first.checkInAt, 0, 'Wants a fridge'],
  );
  await assert.rejects(save({}), { code: 'visit_locked' });
  assert.equal((await save({ id: 'v2' })).status, 'inProgress');
});

test('skipping takes a reason, and the outlet can still be visited afterwards', async (t) => {
  const { save } = await setUp(t);
  await assert.rejects(save({ status: 'skipped' }), { message: 'skipReason: Fill this in.' });
  assert.equal((await save({ status: 'skipped', skipReason: 'Closed' })).checkInAt, null);
  assert.equal((await save({ skipReason: 'Closed' })).skipReason, null);
});

test('an agent reaches neither another agent’s visit nor another organisation’s outlet', async (t) => {
  const { server, team, save } = await setUp(t);
  await save({});
  await assert.rejects(save({ status: 'done' }, await team.addMember('agent')), { code: 'not_found' });
  await assert.rejects(save({ orgId: team.id }, (await addFieldTeam(server)).agent), { code: 'not_found' });
});
