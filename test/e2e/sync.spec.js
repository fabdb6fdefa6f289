import express from 'express';
import { createFaultSwitch } from '../../dev/server/faultSwitch.js';
import { saveOutlet } from '../../server/features/catalogue/service.js';
import { act, SHOP } from '../support/fieldTrade.js';
import { expect, expectAccessible, openAs, PHONE, signInByMail, test } from './support/fixtures.js';
import { addTeamInShop, button, openVisit, shown } from './support/openVisit.js';

const faults = createFaultSwitch();
const BANNER = 'Offline. Your work is saved on this device.';

test.use({ viewport: PHONE, serverOptions: { wrap: (app) => express().use('/api', faults.middleware).use(app) } });
test.beforeEach(() => faults.set(null));

const syncTab = (page) => page.getByRole('tab', { name: 'Sync' });
const pending = (page) => page.getByRole('group', { name: 'Pending' });

test('A signs out with two pending orders: B neither sees nor sends them, and they sync when A is back', async ({
  page,
  context,
  server,
}) => {
  const team = await addTeamInShop(server, { OIL: { price: 1250 } });
  const stored = () => server.db.rows('SELECT agent_id FROM orders').flat();
  await openVisit(page, team);
  await context.setOffline(true);
  await expect(shown(page, BANNER)).toBeVisible();
  for (const start of ['Take order', 'Take another order']) {
    for (const name of [start, 'More', 'Review order', 'Submit order']) await button(page, name).click();
  }
  await button(page, 'Take another order').waitFor();

  await page.goto('/sync');
  await expect(pending(page)).toHaveText('Pending2');
  await expect(syncTab(page)).toContainText('2');
  await expectAccessible(page);
  await page.goto('/account');
  await button(page, /^Sign out(?! everywhere)/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('2 records have not been sent');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Sign in').waitFor();
  await page.reload();
  await context.setOffline(false);

  // More agents than the browser's SQLite has files for.
  for (let count = 0; count < 6; count += 1) {
    await openAs(page, await team.addMember('agent'), '/orders');
    await expect(shown(page, 'No orders yet')).toBeVisible();
  }
  expect(stored()).toEqual([]);
  await openAs(page, team.agent, '/sync');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(stored()).toEqual([team.agent.user.id, team.agent.user.id]);
});

test('an agent whose session has ended is told that unsent work is kept, and it syncs after signing in', async ({
  page,
  context,
  server,
}) => {
  const team = await addTeamInShop(server, { OIL: { price: 1250 } });
  await openVisit(page, team);
  await context.setOffline(true);
  for (const name of ['Take order', 'More', 'Review order', 'Submit order']) await button(page, name).click();
  await button(page, 'Take another order').waitFor();
  await team.agent.post('/auth/logout');

  await context.setOffline(false);
  await expect(shown(page, 'Sign-in failed, try again')).toBeVisible();
  await expect(page.getByText('Any unsent work is kept on this device.')).toBeVisible();
  await signInByMail(page, server, team.agent.user.email);
  await page.getByRole('button', { name: /Agent · Distributor/ }).click();
  await expect.poll(() => server.db.rows('SELECT state, total FROM orders')).toEqual([['submitted', 1250]]);
});

test('Sync explains a fault, a server that is down, a refusal and an edit that lost', async ({ page, server }) => {
  const team = await addTeamInShop(server);
  await openAs(page, team.agent, `/outlets/${team.outletId}/edit`);
  await page.getByRole('textbox', { name: 'Address' }).fill('9 Market Street');
  faults.set('500');
  await button(page, 'Save outlet').click();
  await page.getByText('Corner Shop Zebra was saved').waitFor();
  await page.goto('/sync');
  await expect(shown(page, 'The last sync did not finish')).toBeVisible();
  await expect(pending(page)).toHaveText('Pending1');

  faults.set('502');
  await button(page, 'Sync now').click();
  await expect(shown(page, 'The server cannot be reached just now')).toBeVisible();
  await expect(shown(page, BANNER)).toBeHidden();
  await expect(pending(page)).toHaveText('Pending1');

  faults.set('403');
  await button(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toContainText('Your role does not allow this.Ask your admin');
  await expectAccessible(page);

  await act(team.admin, saveOutlet, { ...SHOP, id: team.outletId, chainId: team.chainId, address: '1 High Road' });
  faults.set(null);
  await page.reload();
  await expect(page.getByRole('group', { name: 'You entered' })).toHaveText('9 Market Street');
  await expect(page.getByRole('group', { name: 'Kept' })).toHaveText('1 High Road');
  await expectAccessible(page);
  await button(page, 'Got it').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
});

test('an agent’s second tab says why it waits, and goes on when the first is closed', async ({
  page,
  context,
  server,
}) => {
  await openVisit(page, await addTeamInShop(server));
  const second = await context.newPage();
  await second.goto('/sync');
  await expect(second.getByText('Shelfward is open in another tab')).toBeVisible();
  await expectAccessible(second);
  await page.close();
  await expect(second.getByText('Everything is synced')).toBeVisible();
});
