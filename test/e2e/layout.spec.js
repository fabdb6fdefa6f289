import { saveRoute } from '../../server/features/routes/service.js';
import { addDashboardTrade, NOW } from '../support/dashboardTrade.js';
import { act, addFieldTeam } from '../support/fieldTrade.js';
import { giveName, giveOutlet } from '../support/partners.js';
import { expect, expectAccessible, openAs, test } from './support/fixtures.js';
import { press, tick } from './support/steps.js';

test.use({ serverOptions: { now: NOW } });

const DESKTOP = { width: 1180, height: 820 };
const SMALL_PHONE = { width: 360, height: 740 };
const ENOUGH_TO_SEARCH = 25;

const sidebar = (page) => page.getByRole('navigation').filter({ hasText: 'Shelfward' });

const TYPED_IN_OVERLAYS = [
  { path: '/forecast', opener: /^Add your figure/, field: 'Reason' },
  { path: '/plans', opener: 'Fill from forecast', field: 'margin' },
  { path: '/portal?tab=reports', opener: /^Distributor: /, field: 'Search' },
];

for (const { path, opener, field } of TYPED_IN_OVERLAYS) {
  test(`a dialog of ${path} keeps its text when the layout changes, and the screen follows`, async ({
    page,
    server,
  }) => {
    const { analyst } = await addDashboardTrade(server);
    for (let count = 0; count < ENOUGH_TO_SEARCH; count++)
      await analyst.post('/distributors', { name: `Depot ${count}` });
    await page.setViewportSize(DESKTOP);
    await openAs(page, analyst, path);
    await expect(sidebar(page)).toBeVisible();
    await page.getByRole('button', { name: opener }).first().click();
    const box = page.getByRole('dialog').locator('input').and(page.getByLabel(field));
    await box.fill('12');

    await page.setViewportSize(SMALL_PHONE);
    await expect.poll(async () => (await box.boundingBox()).width).toBeLessThan(SMALL_PHONE.width - 40);
    await page.keyboard.type('5');
    await expect(box).toHaveValue('125');
    await page.keyboard.press('Escape');
    await expect(sidebar(page)).toBeHidden();
  });
}

test('a card keeps its search when the columns change', async ({ page, server }) => {
  const { analyst } = await addDashboardTrade(server);
  await page.setViewportSize(DESKTOP);
  await openAs(page, analyst, '/dashboard');
  const search = page.getByRole('region', { name: 'Distribution by SKU' }).getByRole('searchbox');
  await search.fill('iced');
  await page.setViewportSize(SMALL_PHONE);
  await expect(sidebar(page)).toBeHidden();
  await expect(search).toHaveValue('iced');
});

test('the forecast keeps its search, sort and table as its list moves into a sheet and back', async ({
  page,
  server,
}) => {
  const { analyst } = await addDashboardTrade(server);
  const search = page.getByRole('searchbox');
  const byError = page.getByRole('columnheader', { name: 'Off by' });
  const picker = page.getByRole('button', { name: /Cola 500 ml/ }).first();
  async function resize(size) {
    await page.setViewportSize(size);
    await expect(sidebar(page)).toBeVisible({ visible: size === DESKTOP });
  }
  await page.setViewportSize(DESKTOP);
  await openAs(page, analyst, '/forecast');
  await search.fill('iced');
  await press(page, 'Off by');
  await press(page, 'Show as table');
  for (const size of [SMALL_PHONE, DESKTOP]) await resize(size);
  await expect(search).toHaveValue('iced');
  await expect(byError).toHaveAttribute('aria-sort', 'descending');

  await resize(SMALL_PHONE);
  await expect(page.getByRole('table', { name: 'Units a month' })).toBeVisible();
  await picker.click();
  await expect(search).toHaveValue('iced');
  await press(page.getByRole('dialog'), 'Close');
  await picker.click();
  await expect(search).toHaveValue('');
  await expect(byError).toHaveAttribute('aria-sort', 'descending');
});

test('a SKU in a sentence stays on one line at any width, and is copied as it is', async ({ page, server }) => {
  const { analyst } = await addDashboardTrade(server);
  await server.db.write(() => server.db.run("UPDATE products SET sku = 'TEA-ICE-05' WHERE sku = 'TEA'"));
  await page.context().grantPermissions(['clipboard-read']);
  await openAs(page, analyst, '/dashboard');
  const sentence = page.getByText(/Iced tea \(TEA-.* fewer outlets/);
  const widthsThatBreakIt = await sentence.evaluate((text) => {
    const sku = text.ownerDocument.createRange();
    const nodeWith = (part) => [...text.childNodes].find(({ data }) => data?.includes(part));
    sku.setStart(nodeWith('(TEA'), nodeWith('(TEA').data.indexOf('(TEA') + 1);
    sku.setEnd(nodeWith('05)'), nodeWith('05)').data.indexOf('05)') + 2);
    return Array.from({ length: 100 }, (_, step) => 100 + step).filter((width) => {
      text.style.width = `${width}px`;
      return new Set([...sku.getClientRects()].map(({ top }) => top)).size > 1;
    });
  });
  expect(widthsThatBreakIt).toEqual([]);

  await sentence.selectText();
  await page.keyboard.press('ControlOrMeta+C');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Iced tea (TEA-ICE-05) is in');
});

test('all five tabs of the portal are whole on a small phone', async ({ page, server }) => {
  const { analyst } = await server.addSupplier();
  await page.setViewportSize(SMALL_PHONE);
  await openAs(page, analyst, '/portal');
  await expect(page.getByRole('tab', { name: 'Photos' })).toBeInViewport({ ratio: 1 });
});

test('the sidebar leads to Account before anything could be read', async ({ page, server }) => {
  const { analyst } = await server.addSupplier();
  await page.context().route('**/api/me', (route) => route.abort());
  await page.setViewportSize(DESKTOP);
  await openAs(page, analyst, '/portal');
  await press(sidebar(page), 'Account Analyst');
  await expect(page).toHaveURL(/\/account/);
});

test('a screen that is open when the signal goes says so until it is back', async ({ page, context, server }) => {
  const { analyst } = await addDashboardTrade(server);
  const [figures, notice] = [page.getByText('Sell-in by month'), page.getByText(/^You are offline\. This is from/)];
  await page.clock.install();
  await openAs(page, analyst, '/dashboard');
  await expect(figures).toBeVisible();
  await context.setOffline(true);
  await expect(notice).toBeVisible();
  await expect(figures).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(notice).toContainText(/1[01] minutes ago/);
  await context.setOffline(false);
  await expect(notice).toBeHidden();
});

test('a footer that appears does not hide the cell being typed in', async ({ page, server }) => {
  const { analyst } = await addDashboardTrade(server);
  await page.setViewportSize(SMALL_PHONE);
  await openAs(page, analyst, '/plans');
  const cell = page.getByLabel(/^Plan for/).nth(2);
  await page
    .context()
    .route('**/api/plans**', (route) => (route.request().method() === 'GET' ? route.continue() : route.abort()));
  await cell.fill('12');
  await cell.evaluate((box) => box.scrollIntoView({ block: 'end' }));
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(cell).toBeInViewport({ ratio: 0.9 });
});

test('the chains to choose from are one stop for Tab', async ({ page, server }) => {
  const supplier = await server.addSupplier();
  const { id: distributorId } = await supplier.analyst.post('/distributors', { name: 'Northern' });
  await giveOutlet(supplier, { name: 'Kiosk', distributorId });
  for (const name of ['Alpha', 'Beta']) await giveName(supplier, 'chain', name);
  await openAs(page, supplier.analyst, '/portal/chains?tab=outlets');
  await tick(page, /Kiosk/);
  await press(page, /^Set/);
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  for (const key of ['Tab', 'ArrowDown']) await page.keyboard.press(key);
  await expect(page.getByRole('radio', { name: 'Beta' })).toBeFocused();
  await expect(page.locator('[role="radio"][tabindex="0"]')).toHaveCount(1);
});

test('Tab goes on from the footer once a route is saved', async ({ page, server }) => {
  const { supervisor, agent, outletId } = await addFieldTeam(server);
  const agentId = agent.ctx.actor.personId;
  await act(supervisor, saveRoute, { agentId, date: NOW.slice(0, 10), outletIds: [outletId] });
  await openAs(page, supervisor, `/team/${agentId}/route`);
  const repeat = page.getByRole('combobox', { name: 'Repeat weekly' });
  const save = page.getByRole('button', { name: 'Save route' });
  await repeat.selectOption({ index: 2 });
  await save.press('Enter');
  await expect(save).toBeDisabled();
  await page.keyboard.press('Tab');
  await expect(repeat).toBeFocused();
});

test('Tab stays on the page once a dialog has done away with the button that opened it', async ({ page, server }) => {
  const supplier = await server.addSupplier();
  await supplier.analyst.post('/distributors', { name: 'Northern' });
  for (const name of ['Alpha', 'Beta']) await giveName(supplier, 'chain', name);
  await openAs(page, supplier.analyst, '/portal/chains');
  for (const name of [/Alpha/, /Beta/]) await tick(page, name);
  const merge = page.getByRole('button', { name: /^Merge/ });
  await merge.press('Enter');
  await page.getByRole('dialog').locator(merge).press('Enter');
  await expect(page.getByRole('checkbox', { name: /Alpha|Beta/ })).toHaveCount(1);
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toBeVisible();
  await expect(sidebar(page).locator(':focus')).toHaveCount(0);
});

test('a sheet that overflows and has no controls can be scrolled by keyboard', async ({ page, server }) => {
  const supplier = await server.addSupplier();
  const { admin } = await server.addDistributor();
  const { id } = await supplier.admin.post('/links', { email: admin.user.email });
  await page.setViewportSize({ ...SMALL_PHONE, height: 480 });
  await openAs(page, admin, `/account?invitation=${id}`);
  await expect(page.getByRole('dialog').locator('[tabindex="0"]', { hasText: 'Accept for' })).toBeVisible();
  await expectAccessible(page);
});

test('a long word in a toast leaves its action in sight', async ({ page, server }) => {
  const supplier = await server.addSupplier();
  await giveName(supplier, 'chain', 'Lebensmitteleinzelhandelsgenossenschaft');
  await page.setViewportSize(SMALL_PHONE);
  await openAs(page, supplier.admin, '/settings/catalogues?tab=chains');
  await press(page, /^Archive Lebensmittel/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport({ ratio: 1 });
});
