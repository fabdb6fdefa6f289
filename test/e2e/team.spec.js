import { recordOrder, recordPhoto, recordVisit } from '../../dev/sample/fieldWork.js';
import { act } from '../support/fieldTrade.js';
import { addRouteTeam, NOW, TODAY } from '../support/routeTeam.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

test.use({ serverOptions: { now: NOW }, hasTouch: true });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choose = (page, name, label) => page.getByRole('combobox', { name, exact: true }).selectOption({ label });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

test('check 8: filtering an agent’s photos by one chain shows only that chain’s', async ({ page, server }) => {
  const { supervisor, ana, outlets, categories } = await addRouteTeam(server);
  for (const outletId of [outlets.Alder, outlets.Birch]) {
    const visitId = await act(ana, recordVisit, { outletId });
    for (const categoryId of Object.values(categories)) await recordPhoto(ana.ctx, { visitId, categoryId });
  }
  await page.setViewportSize(PHONE);
  await openAs(page, supervisor, '/team');
  await button(page, /^Ana Silva: Position/).tap();
  await page.getByRole('tab', { name: 'Photos' }).click();
  const tiles = button(page, /^(Shelf|Fridge), /);
  await expect(tiles).toHaveCount(4);

  await choose(page, 'Chain', 'Pennywise');
  await expect(tiles).toHaveText([/BirchPennywise/, /BirchPennywise/]);
  await choose(page, 'Category', 'Fridge');
  await expect(page).toHaveURL(/categoryId=/);
  await page.reload();
  await expect(tiles).toHaveText([/FridgeBirchPennywise/]);
  await expectAccessible(page);

  await tiles.click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(download.suggestedFilename()).toMatch(/^Birch 2026-03-11 .*\.jpg$/);
});

test('the team refreshes by itself, and its map moves by pointer, keyboard and touch', async ({ page, server }) => {
  const { supervisor, ana, outlets, productId, plan } = await addRouteTeam(server);
  await plan(ana, TODAY, ['Alder', 'Birch', 'Cedar']);
  await page.clock.install({ time: NOW });
  await openAs(page, supervisor, '/team');
  await expect(button(page, /Ana Silva.*0 of 3 visits.*No position yet/)).toBeVisible();

  const visitId = await act(ana, recordVisit, {
    outletId: outlets.Alder,
    checkInLat: 52.21,
    checkInLng: 21.015,
    offsiteReason: 'Storeroom',
  });
  await server.db.write(() =>
    recordOrder(ana.ctx, supervisor.ctx, { visitId, state: 'submitted', lines: [{ productId, qty: 12 }] }),
  );
  await page.clock.fastForward(21_000);
  await expect(button(page, /Ana Silva.*1 of 3 visits.*1 order · \$12\.00/)).toBeVisible();
  await expectAccessible(page);

  const pin = button(page, /^Ana Silva: Position/);
  const scale = page.getByRole('img', { name: /^Scale/ });
  const [{ x, y }, wholeScale] = [await middleOf(pin), await scale.textContent()];
  const expectPinMoved = (across, down) => expect.poll(() => middleOf(pin)).toEqual({ x: x + across, y: y + down });
  async function expectZoomedThenReset() {
    await expect(scale).not.toHaveText(wholeScale);
    await button(page, 'Show everything').press('Enter');
    await expectPinMoved(0, 0);
    await expect(scale).toHaveText(wholeScale);
  }

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y - 40, { steps: 4 });
  await page.mouse.up();
  await expectPinMoved(60, -40);
  await page.mouse.wheel(0, -500);
  await expectZoomedThenReset();

  await page.getByRole('group', { name: 'Map of the team' }).press('ArrowRight');
  await expectPinMoved(-80, 0);
  for (const key of '++') await page.keyboard.press(key);
  await expectZoomedThenReset();

  const screen = await page.context().newCDPSession(page);
  async function touch(...moments) {
    for (const [index, fingers] of [...moments, []].entries()) {
      const type = index === 0 ? 'touchStart' : fingers.length > 0 ? 'touchMove' : 'touchEnd';
      await screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: fingers.map((across, id) => ({ id, x: x + across, y: y + 80 })),
      });
    }
  }
  await touch([0], [25], [50]);
  await expectPinMoved(50, 0);
  await touch([-20, 20], [-40, 40], [-80, 80], [-160, 160]);
  await expectZoomedThenReset();

  await pin.press('Enter');
  await expect(page.getByText(/^Offsite, 1\.5\skm away$/)).toBeVisible();
  await expect(page.getByText('Storeroom')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Scorecard' })).toContainText(/1 of 3.*100%.*\$12\.00/);
  await expectAccessible(page);
  await button(page, 'Order of $12.00, Submitted').click();
  await expect(page).toHaveURL(/\/approvals\/./);
});

test('a search shows its agent first, and can be cleared once the team is short', async ({ page, server }) => {
  const { admin, supervisor, ana, addMember, plan } = await addRouteTeam(server);
  await plan(ana, TODAY, ['Alder']);
  for (let more = 0; more < 5; more += 1) await addMember('agent');
  await page.clock.install({ time: NOW });
  // What a phone's keyboard leaves of the screen.
  await page.setViewportSize({ ...PHONE, height: 420 });
  await openAs(page, supervisor, '/team');
  await page.getByRole('searchbox').fill('Silva');
  await expect(page.getByText('0 of 1 visit')).toBeInViewport();

  await plan(ana, TODAY, []);
  await admin.post(`/users/${ana.user.id}/deactivate`);
  await page.clock.fastForward(21_000);
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('searchbox').clear();
  await expect(page.getByText('Ben Cole')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();
});

test('a supervisor plans, shortens and repeats a route, then hands stops over', async ({ page, server }) => {
  const { supervisor, ana, ben, plan, routeOf } = await addRouteTeam(server);
  const tomorrow = '2026-03-12';
  await openAs(page, supervisor, `/team/${ana.user.id}`);
  await page.getByRole('radio', { name: /^Thu.*No stops$/ }).click();
  await expect(page.getByRole('radio', { name: /^Thu/ })).toBeChecked();
  await button(page, 'Add first stop').click();
  for (const name of ['Elm', 'Alder', 'Cedar', 'Birch']) await page.getByRole('checkbox', { name }).click();
  for (const key of ['ArrowDown', 'ArrowDown', 'Space', 'Tab']) await page.keyboard.press(key);
  await expect(button(page, 'Add 5 stops')).toBeFocused();
  await expectAccessible(page);
  await button(page, 'Add 5 stops').click();

  await button(page, 'Shorten route').click();
  await expect(page.getByText(/^2\.0\skm shorter$/)).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Move Birch up').click();
  await button(page, 'Remove Damson').click();
  await button(page, 'Move Elm to another place').click();
  await choose(page, 'Place in the route', '4');
  await page.setViewportSize({ width: 360, height: 700 });
  await button(page, 'Move').click();
  await expect(page.getByRole('button', { name: /to another place$/ }).first()).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 360, height: 400 });
  for (const way of ['down', 'up']) {
    await button(page, `Move Alder ${way}`).focus();
    for (let step = 0; step < 3; step += 1) await page.keyboard.press('Enter');
    await expect(button(page, 'Remove Alder')).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize(PHONE);
  await page.getByRole('combobox', { name: 'Repeat weekly' }).selectOption({ index: 2 });
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await plan(ana, tomorrow, ['Damson']);
  await button(page, 'Save route').click();
  await expect(page.getByText('This route has changed since you opened it.')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(page.getByText(/^The saved route repeats every Thursday/)).toBeVisible();
  expect(await routeOf(ana, '2026-03-26')).toEqual(['Alder', 'Birch', 'Cedar', 'Elm']);

  await button(page, 'Back').click();
  await button(page, 'Hand over').click();
  await choose(page, 'To agent', 'Ben Cole');
  await page.getByRole('checkbox', { name: 'Alder' }).click();
  await button(page, 'Hand over 3 stops').click();
  await expect(page.getByRole('radio', { name: /^Thu.*1 stop$/ })).toBeVisible();
  expect(await routeOf(ben, tomorrow)).toEqual(['Birch', 'Cedar', 'Elm']);
});

test('a stop that is visited while it is being removed or handed over stays with its agent', async ({
  page,
  server,
}) => {
  const { supervisor, ana, ben, outlets, plan, routeOf } = await addRouteTeam(server);
  await plan(ana, TODAY, ['Alder', 'Birch', 'Cedar', 'Damson']);
  // The check-in lands just ahead of the save, so that no refresh can show it first.
  const visitBefore = (path, outletId) =>
    page.route(path, (route) => act(ana, recordVisit, { outletId }).then(() => route.fallback()), { times: 1 });
  await visitBefore('**/api/routes', outlets.Alder);
  await visitBefore('**/api/routes/hand-over', outlets.Cedar);
  await openAs(page, supervisor, `/team/${ana.user.id}`);

  for (const name of ['Plan route', 'Remove Alder', 'Remove Birch', 'Save route']) await button(page, name).click();
  await expect(page.getByText(/^The agent has checked in at Alder/)).toBeVisible();
  await expect(button(page, 'Remove Alder')).toBeDisabled();
  await button(page, 'Save route').click();
  await expect(page.getByText('Route saved')).toBeVisible();

  for (const name of ['Back', 'Hand over']) await button(page, name).click();
  await choose(page, 'To agent', 'Ben Cole');
  for (const name of ['Hand over 2 stops', 'Hand over 1 stop']) await button(page, name).click();
  await expect(page.getByText('1 stop handed to Ben Cole')).toBeVisible();
  expect([await routeOf(ana, TODAY), await routeOf(ben, TODAY)]).toEqual([['Alder', 'Cedar'], ['Damson']]);
});

test('a skipped stop is offered for handing over with its reason, and starts unticked', async ({ page, server }) => {
  const { supervisor, ana, outlets, plan } = await addRouteTeam(server);
  await plan(ana, TODAY, ['Alder', 'Birch']);
  const skip = { status: 'skipped', skipReason: 'Closed', checkInAt: null, minutes: 0 };
  await act(ana, recordVisit, { outletId: outlets.Alder, ...skip });
  await openAs(page, supervisor, `/team/${ana.user.id}`);
  await button(page, 'Hand over').click();
  await expect(page.getByRole('checkbox', { name: /^Alder.*Skipped · Closed/ })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Birch' })).toBeChecked();
});

test('an agent with no photos leads on to planning a visit', async ({ page, server }) => {
  const { supervisor, ana } = await addRouteTeam(server);
  await openAs(page, supervisor, `/team/${ana.user.id}?tab=photos`);
  await button(page, 'Plan a visit').click();
  await expect(page.getByRole('dialog', { name: 'Add outlets' })).toBeVisible();
});

test('an empty team leads its founder to inviting agents', async ({ page, server }) => {
  await openAs(page, (await server.addDistributor()).supervisor, '/team');
  await button(page, 'Add first agent').click();
  await expect(page).toHaveURL(/\/settings\/users\/new$/);
});

test('only a device with no connection is told that it is offline', async ({ page, context, server }) => {
  const { supervisor } = await addRouteTeam(server);
  const answerWith = (handler) => context.route('**/api/team', handler);
  await answerWith((route) => route.fulfill({ status: 502, body: '<h1>502 Bad Gateway</h1>' }));
  await page.clock.install({ time: NOW });
  await openAs(page, supervisor, '/team');
  await expect(page.getByText('The server cannot be reached just now. Try again')).toBeVisible();
  await expect(page.getByText(/offline/)).toBeHidden();

  await answerWith((route) => route.continue());
  await button(page, 'Try again').click();
  await expect(button(page, /Ana Silva.*No route today/)).toBeVisible();
  await answerWith((route) => route.abort('connectionrefused'));
  await page.clock.fastForward(21_000);
  await expect(page.getByText('The server cannot be reached just now. This is from')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('You are offline. This is from')).toBeVisible();
});
