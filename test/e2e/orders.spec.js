import { recordOrder } from '../../dev/sample/fieldWork.js';
import { addProductAs, linesOf } from '../support/fieldTrade.js';
import { CODE_IN_VIEW, test } from './support/camera.js';
import { expect, expectAccessible, openAs, PHONE } from './support/fixtures.js';
import { addTeamInShop, button, openVisit, shown } from './support/openVisit.js';

const CATALOGUE = {
  OIL: { name: 'Olive oil', price: 1250, unitsPerCase: 6, barcode: CODE_IN_VIEW },
  TEA: { name: 'Green tea', price: 400, barcode: '012345678905' },
  MINT: { name: 'Mint tea', price: 450, barcode: '012345678905' },
  NEW: { name: 'Novelty' },
};

const product = (scope, sku) => scope.getByRole('group', { name: `${CATALOGUE[sku].name}, ${sku}` });
const storedOrders = (server) => server.db.all('SELECT state, total FROM orders ORDER BY total');

const addOrder = (server, team, state, quantities) =>
  server.db.write(() =>
    recordOrder(team.agent.ctx, team.supervisor.ctx, {
      visitId: team.visitId,
      state,
      lines: linesOf(team, quantities),
    }),
  );

test.describe('on a phone', () => {
  test.use({ viewport: PHONE, permissions: ['camera'] });

  test('a submitted order that is longer than the screen scrolls by keyboard, and leads to its outlet', async ({
    page,
    server,
  }) => {
    const team = await addTeamInShop(server, CATALOGUE);
    await addOrder(server, team, 'submitted', { OIL: 1, TEA: 2, MINT: 3 });
    await page.setViewportSize({ width: 360, height: 400 });
    await openAs(page, team.agent, `/orders/${server.db.value('SELECT id FROM orders')}`);

    await button(page, 'Outlet details').focus();
    await expect(shown(page, 'Total')).not.toBeInViewport();
    await expectAccessible(page);
    await page.keyboard.press('Tab');
    await page.keyboard.press('End');
    await expect(shown(page, 'Total')).toBeInViewport();
    await button(page, 'Outlet details').press('Enter');
    await expect(page).toHaveURL(`/outlets/${team.outletId}`);
  });

  test('with no catalogue the builder says so, and opens once the first product has synced', async ({
    page,
    server,
  }) => {
    const team = await addTeamInShop(server, {});
    await openVisit(page, team);
    await button(page, 'Take order').click();
    await expect(page.getByText(/^Ask your admin/)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Review order')).toHaveCount(0);

    await button(page, 'Sync now').focus();
    await addProductAs(team.admin, { sku: 'OIL', ...CATALOGUE.OIL });
    await page.keyboard.press('Enter');
    await expect(product(page, 'OIL')).toBeVisible();
  });

  test('check 3: an order taken offline outlives a reload, comes to 45.50, and is pending until it syncs', async ({
    page,
    context,
    server,
  }) => {
    await openVisit(page, await addTeamInShop(server, CATALOGUE));
    await context.setOffline(true);

    await button(page, 'Take order').click();
    await expect(product(page, 'NEW')).toContainText('No price');
    await expect(product(page, 'NEW').getByRole('button')).toHaveCount(0);
    await button(product(page, 'OIL'), 'More').click({ clickCount: 3 });
    await page.getByRole('searchbox').fill('tea green');
    await expect(page.getByRole('group')).toHaveCount(1);
    await button(product(page, 'TEA'), /Type a quantity/).click();
    await page.getByLabel('Number of units').fill('10000');
    await button(page, 'Set quantity').click();
    await expect(page.getByText('Enter 9,999 or less')).toBeVisible();
    await page.getByLabel('Number of units').fill('2');
    await page.keyboard.press('Enter');
    await expect(shown(page, '$45.50')).toBeVisible();
    await expectAccessible(page);

    await page.reload();
    await button(page, 'Review order').click();
    await expect(page.getByRole('dialog')).toContainText('Total$45.50');
    await button(page, 'Submit order').click();
    const card = page.getByRole('button', { name: /Corner Shop Zebra/ });
    await expect(card).toContainText(/Submitted.*Pending/);
    expect(storedOrders(server)).toEqual([]);

    await context.setOffline(false);
    await expect(card).toContainText(/Submitted.*Synced/);
    expect(storedOrders(server)).toEqual([{ state: 'submitted', total: 4550 }]);
  });

  test('check 4: a draft can be deleted, and a submitted order cannot', async ({ page, server }) => {
    const team = await addTeamInShop(server, CATALOGUE);
    const submittedId = await addOrder(server, team, 'submitted', { OIL: 1 });
    await addOrder(server, team, 'draft', { TEA: 1 });

    await openAs(page, team.agent, `/visits/${team.visitId}/orders/${submittedId}`);
    await expect(page.getByText('Waiting for your supervisor.')).toBeVisible();
    await expect(button(page, /Delete|Edit|More/)).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'Back').click();
    await page.getByRole('checkbox', { name: 'Submitted (1)' }).click();
    await expect(button(page, 'Delete')).toHaveCount(0);

    await page.getByRole('checkbox', { name: 'Drafts (1)' }).click();
    await expectAccessible(page);
    await button(page, 'Delete').click();
    await button(page, 'Delete draft').click();
    await button(page, 'Clear filters').click();
    await expect(page.getByRole('checkbox', { name: 'All (1)' })).toBeChecked();
    await expect.poll(() => storedOrders(server)).toEqual([{ state: 'submitted', total: 1250 }]);
  });

  test('an EAN-13 is scanned offline, once, with no request to another host, and a shared code offers the choice', async ({
    page,
    context,
    server,
  }) => {
    const hosts = new Set();
    context.on('request', (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin));
    await openVisit(page, await addTeamInShop(server, CATALOGUE));
    await context.setOffline(true);

    await button(page, 'Take order').click();
    await page.getByRole('radio', { name: 'Cases' }).click();
    await button(page, 'Scan barcodes').click();
    const sheet = page.getByRole('dialog');
    await expect(product(sheet, 'OIL')).toContainText('6 units');

    for (const code of ['96385074', '0012345678905']) {
      await sheet.getByLabel('Type a barcode').fill(code);
      await button(sheet, 'Find').click();
    }
    await expect(sheet).toContainText('No product has the barcode 96385074.');
    await expect(sheet).toContainText('2 products share this barcode.');
    await button(product(sheet, 'MINT'), 'More').click();
    await expectAccessible(page);
    await button(sheet, 'Done').click();
    await expect(page.getByRole('region', { name: 'This order' })).toContainText('2 products$79.50');
    expect([...hosts]).toEqual([server.url]);
  });
});

test('an outlet’s history shows a draft at present prices, and a submitted order at its own', async ({
  page,
  server,
}) => {
  const team = await addTeamInShop(server, CATALOGUE);
  for (const state of ['submitted', 'draft']) await addOrder(server, team, state, { OIL: 2 });
  await server.db.write(() => server.db.run("UPDATE products SET price = 1300 WHERE sku = 'OIL'"));
  await openAs(page, team.agent, `/outlets/${team.outletId}`);
  await expect(page.getByRole('button', { name: 'Draft' })).toContainText('$26.00');
  await expect(page.getByRole('button', { name: 'Submitted' })).toContainText('$25.00');
});

test('a rejected order is mended at present prices, which then stay, and an approved one has its PDF', async ({
  page,
  server,
}) => {
  const team = await addTeamInShop(server, CATALOGUE);
  const approvedId = await addOrder(server, team, 'approved', { OIL: 12, MINT: 1 });
  const rejectedId = await addOrder(server, team, 'rejected', { TEA: 5 });
  const change = (sql) => server.db.write(() => server.db.run(`UPDATE products SET ${sql}`));
  await change("active = 0 WHERE sku IN ('TEA', 'MINT')");
  await change("price = 1300 WHERE sku = 'OIL'");

  await openAs(page, team.agent, '/orders');
  await expect(page.getByRole('row', { name: /Approved/ })).toContainText('SO-1');
  await page.getByRole('row', { name: /unpaid invoices.*Rejected/ }).click();
  await button(page, 'Edit as draft').click();
  const panel = page.getByRole('region', { name: 'This order' });
  await expect(page.getByRole('group').first()).toContainText(/Olive oil.*Last time 2 cases/);
  await expect(product(panel, 'TEA')).toContainText('No longer for sale.');
  // Added has a card beside each line of the panel, and keeps it when the line goes.
  await page.getByRole('checkbox', { name: 'Added' }).click();
  await expect(product(page, 'OIL')).toHaveCount(0);
  await expect(product(page, 'TEA')).toHaveText([/Archived.*5 units/, /No longer for sale/]);
  await button(panel, 'Add the rest of the last order').click();
  await expect(page.getByText('Added 1 product. 1 is no longer for sale.')).toBeVisible();
  await expect(product(page, 'OIL')).toHaveCount(2);
  await button(product(panel, 'TEA'), 'Remove').click();
  await expect(product(page, 'TEA')).toHaveText([/Archived/]);
  await button(page, 'Undo').click();
  await expect(product(panel, 'TEA')).toContainText('5 × $4.00');
  await button(product(panel, 'TEA'), 'Remove').click();
  await button(product(panel, 'OIL'), 'Less').click();
  await expect(panel).toContainText('6 × $13.00');
  await expectAccessible(page);
  await button(panel, 'Submit order').click();
  await expect.poll(() => storedOrders(server)[0]).toEqual({ state: 'submitted', total: 7800 });

  await change("price = 9900, name = 'Dear oil' WHERE sku = 'OIL'");
  await page.goto(`/orders/${rejectedId}`);
  await expect(page.getByRole('listitem')).toContainText(/Dear oil.*6 × \$13\.00/);

  await page.goto(`/orders/${approvedId}`);
  const download = page.waitForEvent('download');
  await button(page, 'Open or share the PDF').click();
  expect((await download).suggestedFilename()).toMatch(/SO-1\.pdf$/);
});

test('at a desk the keyboard skips the products, and reaches Submit order from any of them', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1440, height: 800 });
  await openVisit(page, await addTeamInShop(server, CATALOGUE));
  await button(page, 'Take order').click();
  await button(page, /^Skip to the order/).press('Enter');
  await expect(page.getByRole('region', { name: 'This order' })).toBeFocused();

  const more = button(product(page, 'OIL'), 'More').first();
  await more.press('Enter');
  await expect(button(page, 'Submit order')).toBeEnabled();
  await more.press('Control+Enter');
  await expect(button(page, 'Submit order')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect.poll(() => storedOrders(server)).toEqual([{ state: 'submitted', total: 1250 }]);
});
