import { readFileSync } from 'node:fs';
import { recordOrder } from '../../dev/sample/fieldWork.js';
import { addDashboardTrade, NOW } from '../support/dashboardTrade.js';
import { addFieldTeam, addProductAs } from '../support/fieldTrade.js';
import { publishCsv } from '../support/reports.js';
import { addSharedTrade, NOW as SHARED_NOW } from '../support/sharedTrade.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

test.use({ serverOptions: { now: NOW }, locale: 'en-US' });

const card = (page, name) => page.getByRole('region', { name });
const stat = (page, name) => page.getByRole('group', { name, exact: true });
const press = (within, name, role = 'button') => within.getByRole(role, { name }).click();

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return file;
}

test('an analyst reads the answers, follows one, goes back, narrows and exports', async ({ page, server }) => {
  const { analyst } = await addDashboardTrade(server);
  await openAs(page, analyst, '/dashboard');
  await expect(stat(page, 'Sell-in')).toContainText('2,040');
  await expect(stat(page, 'Numeric distribution')).toContainText('60 of 60 active outlets');
  await expect(page.getByText('Reports are missing from West (Jun 2025).')).toBeVisible();
  await expectAccessible(page);

  await press(page, /Iced tea \(TEA\) is in 20 fewer outlets, and fell hardest at Quick Stop/);
  await expect(page).toHaveURL(/sku=TEA&chainId=/);
  await expect(stat(page, 'Buying outlets')).toContainText('0 gained, 20 lost');
  await page.goBack();
  await expect(stat(page, 'Sell-in')).toContainText('2,040');

  await press(page, 'Chain', 'radio');
  await expect(page).toHaveURL(/by=chain/);
  await page.reload();
  await press(page, 'Iced tea (TEA) at Fresh Mart: 100.0%, 20 of 20 active outlets');
  await press(page, 'Value', 'radio');
  await expect(page).toHaveURL(/measure=value/);
  await page.reload();
  await expect(stat(page, 'Sell-in')).toContainText('$2,399');
  await press(card(page, 'Sell-in by month'), /^May 2025/);
  await expect(stat(page, 'Sell-in')).toContainText('$800');
  const months = await download(page, 'Export Sell-in by month as CSV');
  expect(readFileSync(await months.path(), 'utf8')).toContain('2025-05,Yes,799.6');

  await press(page, 'Clear filters');
  await press(page, 'Cases', 'radio');
  await expect(page.getByRole('status')).toContainText(/Cases leave out 1 SKU.*Iced tea \(TEA\)/);
  await press(page, /^Export$/);
  await expectAccessible(page);
  expect((await download(page, 'Whole view as Excel')).suggestedFilename()).toBe('Dashboard, 2025-05 to 2025-05.xlsx');
});

test('on a phone, SKUs are sorted and searched, and old figures stay while new ones load', async ({ page, server }) => {
  const { analyst } = await addDashboardTrade(server);
  await page.setViewportSize(PHONE);
  await openAs(page, analyst, '/dashboard?sku=GONE');
  await press(page, 'Show the latest figures');

  const skus = card(page, 'Distribution by SKU');
  await press(skus, /^Distribution$/);
  await expect(skus.getByRole('row').nth(1)).toContainText('=Novelty');
  await skus.getByRole('searchbox').fill('iced');
  await expect(skus.getByRole('row')).toHaveCount(2);
  await expectAccessible(page);

  const held = new Promise((resolve) => page.context().route('**/analytics/dashboard?*', resolve, { times: 1 }));
  await press(skus, /Iced tea/, 'row');
  await expect(page.locator('[aria-busy="true"]')).toContainText('2,040');
  await (await held).continue();
  await expect(stat(page, 'Numeric distribution')).toContainText('20 of 60 active outlets bought it');
  await expect(stat(page, 'Sell-in')).toBeInViewport();

  await press(page, /^Period/);
  await page.getByRole('combobox', { name: 'Last month' }).selectOption({ label: 'Feb 2025' });
  await expectAccessible(page);
  await press(page, 'Show Feb 2025');
  await expect(stat(page, 'Numeric distribution')).toContainText('40 of 60');
});

test('an empty period offers the nearest with sales, and a new supplier its first upload', async ({ page, server }) => {
  const { analyst } = await addDashboardTrade(server);
  await openAs(page, analyst, '/dashboard?from=2023-03&to=2023-03');
  await expect(page.getByText('No data for this period')).toBeVisible();
  await press(page, 'Show Jan 2025');
  await expect(stat(page, 'Sell-in')).toContainText('800');

  await openAs(page, (await server.addSupplier()).analyst, '/dashboard');
  await expect(page.getByText('No data for this period')).toBeVisible();
  await press(page, 'Add first report');
  await expect(page).toHaveURL(/portal\/upload/);
});

test('check 11: nothing of a distributor without a link appears on the dashboard', async ({ page, server }) => {
  server.setNow(SHARED_NOW);
  const { analyst } = await addSharedTrade(server);
  const other = await addFieldTeam(server, { name: 'Bravo Wholesale', chain: 'Bravo Markets' });
  for (const sku of ['COLA', 'BRAVO-1']) {
    const productId = await addProductAs(other.admin, { sku, name: 'Bravo fizz', price: 100 });
    const order = { outletId: other.outletId, lines: [{ productId, qty: 7, price: 100 }], at: '2026-02-10T10:00:00Z' };
    await server.db.write(() => recordOrder(other.agent.ctx, other.supervisor.ctx, order));
  }

  const replies = [];
  page.on('response', (response) => response.url().includes('/api/analytics/') && replies.push(response.text()));
  await openAs(page, analyst, '/dashboard?from=2026-02&to=2026-03');
  await expect(stat(page, 'Sell-in')).toContainText('960');
  await expect(stat(page, 'Numeric distribution')).toContainText('2 of 4 active outlets');
  await expect(page.getByRole('combobox', { name: 'Distributor' }).getByRole('option')).toHaveText([
    'All distributors',
    'North',
    'South',
  ]);
  expect(replies).toHaveLength(2);
  expect([await page.content(), ...(await Promise.all(replies))].join()).not.toMatch(/bravo|zebra/i);

  await press(card(page, 'Photo reports'), /^Shelf at Fresh Mart/);
  await expect(page).toHaveURL(/portal\?tab=photos&from=2026-02&to=2026-03&chainId=[^&]+&categoryId=[^&]+$/);
  await expect(page.getByText('1 photo', { exact: true })).toBeVisible();
});

test('the legend explains amber only while an amber bar can be seen', async ({ page, server }) => {
  const { analyst, west } = await addDashboardTrade(server);
  const sellIn = card(page, 'Sell-in by month');
  await openAs(page, analyst, '/dashboard?from=2025-04&to=2025-06');
  await expect(sellIn).toContainText('Reports missing');

  await page.goto(`/dashboard?from=2025-04&to=2025-06&distributorId=${west.id}`);
  await expect(stat(page, 'Buying outlets')).toContainText('No change');
  await expect(sellIn).not.toContainText('Reports missing');
});

test('on a phone, trillions are brief in the headline and whole in the table', async ({ page, server }) => {
  const { admin, analyst } = await server.addSupplier({ currency: 'IDR' });
  await addProductAs(admin, { sku: 'MIE', price: 4_000_000 });
  const { id } = await analyst.post('/distributors', { name: 'Java' });
  await publishCsv(analyst, id, 'Month,Outlet name,SKU,Quantity\n2024-06,Toko,MIE,500000\n2025-06,Toko,MIE,880000');
  await page.setViewportSize(PHONE);
  await openAs(page, analyst, '/dashboard?measure=value');
  await expect(stat(page, 'Sell-in')).toContainText('IDR 3.52T');

  await press(card(page, 'Sell-in by month'), /table/i);
  for (const figure of ['IDR 3,520,000,000,000', 'IDR 2,000,000,000,000']) {
    const text = page.getByRole('row', { name: 'Jun 2025' }).getByText(figure);
    const lines = () => text.evaluate((one) => one.clientHeight / parseFloat(getComputedStyle(one).lineHeight));
    await expect.poll(lines).toBe(1);
  }
});
