import { readFile } from 'node:fs/promises';
import { recordStock } from '../../dev/sample/fieldWork.js';
import { saveCompanyDetails } from '../../server/features/company/service.js';
import { addSellingTeam, COMPANY, textOf } from '../support/documents.js';
import { act } from '../support/fieldTrade.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';
import { button } from './support/openVisit.js';

async function addTeamWithDetails(server) {
  const team = await addSellingTeam(server);
  await act(team.supervisor, saveCompanyDetails, COMPANY);
  await act(team.supervisor, recordStock, { productId: team.products.COLA, qty: 100 });
  return team;
}

test('check 5: approving an order links a PDF with the legal name and tax ID', async ({ page, server }) => {
  const team = await addTeamWithDetails(server);
  await team.submit();
  await openAs(page, team.supervisor, '/approvals');
  await expect(page.getByText('0 in stock.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Approve').click();
  await expect(page.getByText('All orders are decided')).toBeVisible();

  await button(page, 'See orders to deliver').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'PDF').click()]);
  expect(download.suggestedFilename()).toBe('Sales order SO-1.pdf');
  const text = textOf(await readFile(await download.path()));
  for (const words of [COMPANY.legalName, COMPANY.taxId, '23.44 USD']) expect(text).toContain(words);
});

test('check 6: approving without company details asks for them and makes no document', async ({ page, server }) => {
  const team = await addSellingTeam(server);
  await team.submit();
  const id = await team.submit({ TEA: 2 }, { outletId: team.kioskId });
  await openAs(page, team.supervisor, '/approvals');
  await page.getByRole('button', { name: /^Kiosk Zebra/ }).click();
  await button(page, 'Approve').click();
  await expect(page.getByRole('heading', { name: 'Company details are needed' })).toBeVisible();
  expect(await team.supervisor.get(`/approvals/orders/${id}`)).toMatchObject({ state: 'submitted', documentUrl: null });
  expect(server.db.value('SELECT count(*) FROM documents')).toBe(0);

  await button(page, 'Fill them in').click();
  const labels = { legalName: 'Legal name', taxId: 'Tax ID', bankAccount: 'Bank account', address: 'Address' };
  for (const [field, name] of Object.entries(labels)) await page.getByRole('textbox', { name }).fill(COMPANY[field]);
  await page.getByRole('button', { name: /^Save/ }).last().click();

  await expect(page.getByRole('heading', { name: 'Kiosk Zebra' })).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByText('SO-1 approved for Kiosk Zebra')).toBeVisible();
});

test('many orders are approved and delivered together, then found and exported', async ({ page, server }) => {
  const team = await addTeamWithDetails(server);
  await team.submit({ COLA: 10 });
  await team.submit({ COLA: 20 }, { outletId: team.kioskId });
  await team.submit({ TEA: 1 });
  await openAs(page, team.supervisor, '/approvals');
  const dialog = page.getByRole('dialog');

  await button(page, 'Select 2 without warnings').click();
  await button(page, 'Approve 2').click();
  await expect(page.getByText('The total is $34.50. An approval is final.')).toBeVisible();
  await button(dialog, 'Approve').click();
  await page.getByRole('tab', { name: 'To deliver (2)' }).click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Mark 2 delivered').click();
  await button(dialog, 'Mark delivered').click();
  await button(page, 'See past orders').click();
  expect(server.db.value('SELECT qty FROM stock')).toBe(70);

  await expect(page.getByRole('row', { name: /Delivered/ })).toHaveCount(2);
  await page.getByRole('searchbox').fill('kiosk');
  await expect(page.getByRole('row', { name: /Delivered/ })).toHaveCount(1);
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  const rows = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows.slice(1)).toEqual([expect.stringMatching(/^SO-2,.*Kiosk Zebra.*,20,1.15,23,USD$/)]);
});

test('on a phone, deciding an order opens the next, and a double tap decides only one', async ({ page, server }) => {
  const team = await addTeamWithDetails(server);
  await team.submit({ COLA: 1 });
  await team.submit({ COLA: 2 }, { outletId: team.kioskId });
  await page.setViewportSize(PHONE);
  await openAs(page, team.supervisor, '/approvals');
  await expect(page.getByText('2 × Cola 500 ml')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Corner Shop Zebra/ }).click();
  await expect(page.getByRole('heading', { name: 'Corner Shop Zebra' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Approve').dblclick();
  await expect(page.getByRole('heading', { name: 'Kiosk Zebra' })).toBeVisible();

  await button(page, 'Reject').click();
  await button(page, 'Reject order').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Unpaid invoices');
  await button(page, 'Reject order').click();
  await expect(page.getByText('All orders are decided')).toBeVisible();
  expect(server.db.rows('SELECT state, reject_reason FROM orders ORDER BY total')).toEqual([
    ['approved', null],
    ['rejected', 'Unpaid invoices'],
  ]);
});

test('orders are chosen and decided by keyboard, and a typed reason outlasts a change of layout', async ({
  page,
  server,
}) => {
  const team = await addTeamWithDetails(server);
  for (const COLA of [1, 2, 3]) await team.submit({ COLA });
  const { items } = await team.supervisor.get('/approvals/orders?view=waiting');
  await openAs(page, team.supervisor, '/approvals');
  const rows = page.getByRole('button', { name: /^Corner Shop Zebra/ });
  const pane = page.getByRole('region', { name: 'Order' });
  const totalOf = (place) => `$${(items[place].total / 100).toFixed(2)}`;

  await rows.first().press('ArrowDown');
  await expect(rows.nth(1)).toBeFocused();
  await expect(pane).toContainText(totalOf(1));
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(pane.locator(':focus')).toContainText(totalOf(2));
  expect(server.db.rows("SELECT id FROM orders WHERE state = 'approved'")).toEqual([[items[1].id]]);

  await button(page, 'Reject').press('Enter');
  const reason = page.getByRole('textbox', { name: 'Reason' });
  await reason.fill('Unpaid');
  await page.setViewportSize(PHONE);
  await expect(reason).toHaveValue('Unpaid');
  await reason.press('Enter');
  await expect(reason).toBeHidden();
  await expect(page.getByText('× Cola 500 ml')).toHaveCount(1);
  expect(server.db.rows("SELECT id FROM orders WHERE reject_reason = 'Unpaid'")).toEqual([[items[2].id]]);
});

test('offline, the queue gives its age once, and a search that fails can be cleared', async ({
  page,
  context,
  server,
}) => {
  const team = await addTeamWithDetails(server);
  await team.submit();
  await openAs(page, team.supervisor, '/approvals');
  await button(page, 'Approve').waitFor();
  await context.setOffline(true);
  await button(page, 'Approve').click();
  const notices = page.getByText('You are offline. This is from');
  await expect(notices).toHaveCount(1);

  await page.getByRole('searchbox').fill('kiosk');
  await button(page, 'Clear filters').click();
  await expect(button(page, 'Approve')).toBeVisible();
  await expect(notices).toHaveCount(1);
});
