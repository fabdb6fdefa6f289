import { readFile } from 'node:fs/promises';
import { addReporter, summerSales } from '../support/forecast.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

test.use({ serverOptions: { now: '2026-04-10T12:00:00Z' } });

const headline = (page) => page.getByRole('group', { name: 'Forecast for April 2026' });

test('check 10: sales of 100, 110 and 121 forecast 121, which the analyst can overrule and export', async ({
  page,
  server,
}) => {
  const { analyst } = await server.addSupplier();
  await (await addReporter(analyst)).report('2026-01', { COLA: [100, 110, 121] });
  await openAs(page, analyst, '/forecast');

  const months = page.getByRole('table', { name: 'Month by month' }).getByRole('row');
  await expect(headline(page).getByText('121', { exact: true })).toBeVisible();
  await expect(months).toHaveText([/Computed/, /^Apr121.*121$/, /^May129.*129$/, /^Jun136.*136$/]);
  await expect(page.getByText('The last three months sold 100, 110 and 121: on average 110.3.')).toBeVisible();
  await expect(page.getByText('110.3 + 10.0% makes 121 for April.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Add your figure for April 2026' }).click();
  await page.getByLabel('Units', { exact: true }).fill('1,500');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await page.getByLabel('Reason').fill('New listing');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(headline(page)).toContainText('1,500unitsYour figure, in place of 121');
  await expect(months.nth(2)).toContainText(/New listing.+2026/);

  await page.getByRole('radio', { name: '6 months' }).click();
  await expect(months.last()).toContainText('Sep');
  await page.getByRole('button', { name: 'Export' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await downloading).path(), 'utf8');
  expect(csv).toContain('COLA,Drink COLA,2026-04,Forecast,1500,Standard,121');
  expect(csv).toContain('2026-09,Forecast');

  await page.getByRole('button', { name: 'Remove your figure for April 2026' }).click();
  await expect(headline(page)).toContainText('121units');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(headline(page)).toContainText('1,500units');
});

test('on a phone an analyst finds a SKU, compares the methods and takes the better one', async ({ page, server }) => {
  const { analyst } = await server.addSupplier();
  await page.setViewportSize(PHONE);
  await openAs(page, analyst, '/forecast');
  await page.getByRole('button', { name: 'Add first report' }).click();
  await expect(page).toHaveURL(/portal\/upload/);

  const { report } = await addReporter(analyst);
  await report('2023-01', { ICE: summerSales(39), TEA: summerSales(39, 7) });
  await report('2026-02', { NEW: [4, 6] }, { overlap: 'add' });
  await page.goto('/forecast');
  const seasonal = page.getByRole('radio', { name: /^Seasonal.*Off by \d% on average/ });
  await seasonal.click();
  await expect(page.getByRole('heading', { name: 'How Seasonal works it out' })).toBeVisible();

  await page.getByRole('button', { name: 'Choose for all SKUs' }).click();
  await expect(page.getByText(/the last twelve months were off by \d+%/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use Seasonal for all' }).click();

  for (const sku of ['TEA', 'NEW']) {
    await page.getByRole('button', { name: /Choose another/ }).click();
    await page.getByRole('searchbox').fill(sku.toLowerCase());
    await page.getByRole('row', { name: `Drink ${sku}` }).click();
    await expect(page).toHaveURL(`/forecast?sku=${sku}`);
  }
  await expect(page.getByRole('heading', { name: 'Not enough history' })).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await expect(page.getByRole('button', { name: /^Drink TEA/ })).toBeVisible();
  await expect(seasonal).toBeChecked();
});

test('a launch opened by its link is in sight in the list, and its own figure reaches Plans', async ({
  page,
  server,
}) => {
  const { analyst } = await server.addSupplier();
  const { report } = await addReporter(analyst);
  await report('2026-01', Object.fromEntries(Array.from({ length: 60 }, (_, at) => [`S${at}`, [50, 50, 50]])));
  await report('2026-03', { NEW: [7] }, { overlap: 'add' });
  await openAs(page, analyst, '/forecast?sku=NEW');
  await expect(page.getByRole('row', { name: 'Drink NEW' })).toBeInViewport();

  await page.getByRole('button', { name: 'Add your figure for May 2026' }).click();
  await page.getByLabel('Units', { exact: true }).fill('900');
  await page.getByLabel('Reason').fill('Launch');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Edit your figure for May 2026' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open in Plans' }).click();
  await expect(page.getByRole('row', { name: 'Drink NEW' })).toContainText('900');

  await page.getByRole('searchbox').fill('S10');
  await page.getByRole('button', { name: /Drink S10/ }).click();
  await expect(page.getByRole('row', { name: /Drink S10.*Standard/ })).toBeInViewport();
});
