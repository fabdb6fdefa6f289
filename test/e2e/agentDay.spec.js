import { northOf } from '../../dev/app/northOf.js';
import { recordOrder, recordVisit } from '../../dev/sample/fieldWork.js';
import { newOutlet } from '../../domain/schemas/catalogue.js';
import { setOutletActive } from '../../server/features/catalogue/closures.js';
import { addOutlet } from '../../server/features/catalogue/service.js';
import { findRoute, saveRoute } from '../../server/features/routes/service.js';
import { act, addFieldTeam, addProductAs, SHOP } from '../support/fieldTrade.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';
import { button } from './support/openVisit.js';

const DATE = '2026-03-10';

test.use({ viewport: PHONE, permissions: ['geolocation'], serverOptions: { now: `${DATE}T09:00:00Z` } });

const stop = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const stored = (server, sql) => expect.poll(() => server.db.all(sql));

async function expectTabToReachOrder(page) {
  await expect(button(page, 'Check out')).toBeEnabled();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: /order/i }).first()).toBeFocused();
}

function standAt(context, metresFromShop) {
  const { lat, lng } = northOf(SHOP, metresFromShop);
  return context.setGeolocation({ latitude: lat, longitude: lng });
}

/** Opens Today on a route through these outlets, and gives the function that reads it from the server. */
async function startDay(page, { agent, supervisor }, outletIds) {
  const day = { agentId: agent.ctx.actor.personId, date: DATE };
  await act(supervisor, saveRoute, { ...day, outletIds });
  await openAs(page, agent);
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  return () => findRoute(supervisor.ctx, day).outletIds;
}

test('check 2: a check-in 350 m from the outlet needs a reason, and stores the distance', async ({
  page,
  context,
  server,
}) => {
  const team = await addFieldTeam(server);
  await standAt(context, 1500);
  await startDay(page, team, [team.outletId]);
  await expect(stop(page, SHOP.name)).toContainText('1.5 km');
  await context.setOffline(true);
  await standAt(context, 350);

  await stop(page, SHOP.name).click();
  await button(page, 'Check in').click();
  await shown(page, 'You are 350 m from the outlet');
  await button(page, 'Check in anyway').click();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Reason' }).fill('The road is closed');
  await button(page, 'Check in anyway').click();
  await expectTabToReachOrder(page);

  await page.getByLabel('Visit notes').click();
  await page.keyboard.type('Wants a chiller');
  await expect(button(page, 'Check out')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Check out').click();
  await shown(page, '1 of 1 visited');
  expect(server.db.all('SELECT id FROM visits')).toEqual([]);

  await context.setOffline(false);
  await stored(server, 'SELECT status, distance_m, no_gps, offsite_reason, notes FROM visits').toEqual([
    { status: 'done', distanceM: 350, noGps: 0, offsiteReason: 'The road is closed', notes: 'Wants a chiller' },
  ]);
  await stored(server, 'SELECT DISTINCT lat FROM agent_positions').toEqual([{ lat: northOf(SHOP, 350).lat }]);
});

test('a stop says that its outlet has been archived, before the agent sets out for it', async ({ page, server }) => {
  const team = await addFieldTeam(server);
  await startDay(page, team, [team.outletId, team.kioskId]);
  await act(team.admin, setOutletActive, { id: team.outletId, active: false });
  await page.reload();
  await expect(stop(page, SHOP.name)).toContainText('Archived');
  await expect(stop(page, 'Kiosk Zebra')).not.toContainText('Archived');
});

test('a toast from another tab stays off the button at the foot of Today', async ({ page, context, server }) => {
  const team = await addFieldTeam(server);
  await startDay(page, team, [team.outletId]);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Sync' }).click();
  await shown(page, 'No connection');
  await button(page, 'Sync now').click();
  await page.getByRole('tab', { name: 'Today' }).click();

  const toast = page.getByRole('alert').filter({ hasText: 'Still no connection' });
  const { y: buttonTop } = await button(page, 'Open visit').boundingBox();
  await expect.poll(() => toast.boundingBox().then(({ y, height }) => y + height)).toBeLessThan(buttonTop);
});

test('check 12: unvisited stops are reordered by nearest neighbour from where the agent is', async ({
  page,
  context,
  server,
}) => {
  const team = await addFieldTeam(server);
  const ids = {};
  // Stop D is second nearest to the agent, but last by nearest neighbour.
  for (const [letter, metres] of Object.entries({ C: 8000, D: 3500, B: 7000, A: 6000 }))
    ids[letter] = (
      await act(team.admin, addOutlet, { name: `Stop ${letter}`, ...northOf(SHOP, metres) }, newOutlet)
    ).id;
  const onServer = await startDay(page, team, [team.outletId, ...Object.values(ids)]);
  const expectOrder = (letters) =>
    expect(page.getByRole('button').getByText(/^Stop \w$/)).toHaveText([...letters].map((letter) => `Stop ${letter}`));
  await context.setOffline(true);

  await standAt(context, 200);
  await button(page, 'Open visit').click();
  await button(page, 'Check in').press('Enter');
  await expectTabToReachOrder(page);
  await button(page, 'Check out').click();

  await standAt(context, 5000);
  await button(page, 'Optimise route').click();
  await expectOrder('ABCD');
  await shown(page, 'Route shortened from 12.0 km to 7.5 km.');
  await expect(stop(page, 'Stop D')).toContainText('4.5 km');
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await expectOrder('CDBA');

  await button(page, 'Optimise route').click();
  await expectOrder('ABCD');
  await context.setOffline(false);
  await expect.poll(onServer).toEqual([team.outletId, ids.A, ids.B, ids.C, ids.D]);
});

test('stops are added and skipped, and a visit left open keeps its notes and records positions', async ({
  page,
  context,
  server,
}) => {
  await page.clock.install();
  await startDay(page, await addFieldTeam(server), []);
  await button(page, 'Add first stop').click();
  await stop(page, 'Kiosk Zebra').click();
  await button(page, 'Add stop').click();
  await page.getByRole('searchbox').fill('kiosk');
  await shown(page, 'Already among today’s stops');
  await page.getByRole('searchbox').fill('corner');
  await stop(page, SHOP.name).click();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await button(page, 'Optimise route').click();
  await shown(page, 'Location is not allowed');
  await context.grantPermissions(['geolocation']);

  await stop(page, SHOP.name).click();
  await button(page, 'Skip').click();
  await page.getByRole('checkbox', { name: 'Closed' }).click();
  await button(page, 'Skip stop').click();
  await expect(stop(page, SHOP.name)).toContainText('Skipped');
  await expect(page.getByText('Location is not allowed')).toHaveCount(0);

  await standAt(context, 900);
  await stop(page, 'Kiosk Zebra').click();
  await button(page, 'Check in').click();
  await button(page, 'Save position').click();
  await page.getByLabel('Visit notes').fill('Back on Friday');
  await stored(server, `SELECT distance_m, notes FROM visits WHERE status = 'inProgress'`).toEqual([
    { distanceM: 0, notes: 'Back on Friday' },
  ]);
  await page.goto('/sync');
  await shown(page, 'Everything is synced');
  await standAt(context, 930);
  await page.clock.fastForward('05:00');
  await stored(server, 'SELECT lat FROM agent_positions').toContainEqual({ lat: northOf(SHOP, 930).lat });

  await page.goto('/today');
  await button(page, 'Return to visit').click();
  await expect(page.getByLabel('Visit notes')).toHaveValue('Back on Friday');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await button(page, 'Back').click();
  await stop(page, SHOP.name).click();
  await button(page, 'Check in').click();
  await button(page, 'Check out there').click();
  await shown(page, 'Location is not allowed');
  await page.getByRole('checkbox', { name: 'Location is off' }).click();
  await button(page, 'Check in anyway').click();
  await stored(server, 'SELECT status, no_gps, skip_reason FROM visits ORDER BY status').toEqual([
    { status: 'done', noGps: 0, skipReason: null },
    { status: 'inProgress', noGps: 1, skipReason: null },
  ]);
});

test('checking out of yesterday’s visit says that its order is still a draft', async ({ page, server }) => {
  const team = await addFieldTeam(server);
  const lines = [{ productId: await addProductAs(team.admin, { sku: 'COLA', price: 115 }), qty: 3 }];
  const visitId = await act(team.agent, recordVisit, {
    outletId: team.outletId,
    at: '2026-03-09T16:00:00Z',
    status: 'inProgress',
  });
  await server.db.write(() => recordOrder(team.agent.ctx, team.supervisor.ctx, { visitId, lines, state: 'draft' }));
  await team.admin.put(`/products/${lines[0].productId}`, { sku: 'COLA', name: 'Cola', price: 120 });
  await startDay(page, team, []);

  await button(page, 'Return to visit').click();
  await button(page, 'Check out').click();
  await shown(page, 'The draft of $3.60 will wait under Orders');
  await button(page, 'Stay').click();
  await button(page, 'Check out').click();
  await button(page, 'Check out anyway').click();
  await stored(server, 'SELECT status, state FROM visits, orders').toEqual([{ status: 'done', state: 'draft' }]);
});

test('an outlet is added and edited with no signal, after a warning of a likely duplicate', async ({
  page,
  context,
  server,
}) => {
  const team = await addFieldTeam(server);
  await openAs(page, team.agent, '/outlets');
  await page.getByRole('searchbox').fill('fresh hidden');
  await shown(page, '1 outlet');
  await expectAccessible(page);
  await context.setOffline(true);
  await standAt(context, 60);

  await button(page, 'Add outlet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Corner Shop Zebras');
  await page.getByLabel('Latitude').fill('52');
  await button(page, 'Save outlet').click();
  await shown(page, 'Fill this in.');
  await page.getByLabel('Latitude').clear();
  await expect(page.getByText('Fill this in.')).toHaveCount(0);
  await button(page, 'Use my position').click();
  await expect(page.getByLabel('Longitude')).toHaveValue('21');
  await button(page, 'Save outlet').click();
  await shown(page, '7 Hidden Lane · 60 m away');
  await button(page, 'Save anyway').click();
  await shown(page, 'Pending');
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('9 Hidden Lane');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save outlet').click();
  await shown(page, '9 Hidden Lane');

  await context.setOffline(false);
  await stored(server, `SELECT address, lat FROM outlets WHERE name = 'Corner Shop Zebras'`).toEqual([
    { address: '9 Hidden Lane', lat: 52.200539 },
  ]);
});
