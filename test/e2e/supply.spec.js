import { readFileSync } from 'node:fs';
import { addSharedTrade, NOW, photograph } from '../support/sharedTrade.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

test.use({ serverOptions: { now: NOW } });

async function downloadBy(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name, exact: true }).click(),
  ]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('an analyst finds what is running low, then opens and exports a purchase order', async ({ page, server }) => {
  const { analyst } = await addSharedTrade(server);
  await openAs(page, analyst, '/portal?tab=stock');
  const rows = page.getByRole('row');
  await expect(rows).toHaveText([/Days of cover/, /Iced tea.*4 days/, /Cola.*25 cases.*30 days/, /No recent sales/]);
  await expect(page.getByText('South has shared no stock.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Running low (1)' }).click();
  await expect(page).toHaveURL(/cover=low/);
  await page.reload();
  await expect(rows).toHaveCount(2);
  expect((await downloadBy(page, 'Export')).text).toMatch(/order\r\nTEA,[^\n]+\n$/);

  await page.getByRole('tab', { name: 'Purchase orders' }).click();
  await page.getByRole('searchbox').fill('novelty');
  await expect(rows).toHaveText([/Total/, /PO-2North.*Part received.*\$23\.44/]);
  await expectAccessible(page);
  await rows.last().click();
  await expect(page.getByRole('table', { name: 'Lines' }).getByRole('row')).toHaveCount(4);
  const { name, text } = await downloadBy(page, 'Export order');
  expect([name, text]).toEqual(['North PO-2.csv', expect.stringContaining('COLA,Cola 500 ml,12,3,1,2,1.15,3.45')]);
  await expectAccessible(page);
});

test('the gallery narrows by chain, its viewer goes on past the first page, and both end with the link', async ({
  page,
  server,
}) => {
  const { analyst, north } = await addSharedTrade(server);
  await Promise.all(Array.from({ length: 60 }, () => photograph(north, '2026-03-09')));
  await page.setViewportSize(PHONE);
  await openAs(page, analyst, `/portal?tab=photos&from=2026-01&to=2026-03&distributorId=${north.linkId}`);

  const tiles = page.getByRole('button', { name: /^Shelf, / });
  await expect(tiles.first().locator('img')).toHaveJSProperty('naturalWidth', 480);
  await expectAccessible(page);
  await tiles.first().click();
  await expect(page.getByRole('img', { name: 'Shelf', exact: true }).last()).toHaveJSProperty('naturalWidth', 640);
  await page.mouse.click(200, 400);
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await expect(page.getByText('2 of 62')).toBeVisible();
  await expect(async () => {
    for (let presses = 0; presses < 30; presses += 1) await page.keyboard.press('ArrowRight');
    expect(await page.getByText('62 of 62').count()).toBe(1);
  }).toPass();
  expect((await downloadBy(page, 'Download')).name).toMatch(/^North 2026-02-05 \w+\.jpg$/);
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await page.getByRole('combobox', { name: 'Chain' }).selectOption({ label: 'No chain' });
  await expect(tiles).toHaveCount(1);

  const narrowed = page.url();
  await page.goto('/portal?tab=photos&from=2026-03&to=2026-01');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByRole('combobox', { name: 'Category' })).toBeInViewport({ ratio: 1 });

  await north.admin.post(`/links/${north.linkId}/end`);
  await page.goto(narrowed);
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByText('No shared photos yet')).toBeVisible();
});
