import { readFile } from 'node:fs/promises';
import { chooseFile, expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

test.use({ locale: 'en-US' });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const count = (page, name) => page.getByRole('group', { name, exact: true });

for (const [kind, add, price] of [
  ['distributor', 'addDistributor', 'Selling price'],
  ['supplier', 'addSupplier', 'List price'],
]) {
  test(`check 1: a new ${kind}’s product, chain and outlet are in their lists after a restart`, async ({
    page,
    server,
  }) => {
    const onPhone = kind === 'distributor';
    if (onPhone) await page.setViewportSize(PHONE);
    await openAs(page, (await server[add]()).admin, '/settings');
    const products = page.getByRole('button', { name: /^Products/ });
    await expect(products).toBeVisible();
    await expect(page.getByRole('button', { name: /^Photo categories/ })).toHaveCount(kind === 'distributor' ? 1 : 0);
    await products.click();
    const openTab = (name) => page.getByRole('tab', { name }).click();

    await button(page, 'Add first product').click();
    await field(page, 'Name').fill('Cola 1 L');
    await field(page, 'SKU').fill('COLA');
    await field(page, price).fill('12,50');
    await field(page, 'Barcode').fill('012345678906');
    await button(page, 'Save').click();
    await expect(page.getByText('The last digit does not fit')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Barcode').fill('012345678905');
    await (onPhone ? button(page, 'Save').click() : page.keyboard.press('Enter'));

    await openTab('Chains');
    await button(page, 'Add first chain').click();
    await field(page, 'Name').fill('Freshway');
    await button(page, 'Save').click();

    await openTab('Outlets');
    await button(page, 'Add first outlet').click();
    await field(page, 'Name').fill('Corner Shop');
    await page.getByRole('combobox', { name: 'Chain' }).selectOption({ label: 'Freshway' });
    await field(page, 'Latitude').fill('52.237, -1.25');
    await expect(field(page, 'Longitude')).toHaveValue('-1.25');
    await button(page, 'Save and add another').click();
    await expect(field(page, 'Longitude')).toHaveValue('');
    await button(page, 'Back').click();
    await expect(shown(page, 'Corner Shop')).toBeVisible();

    await page.reload();
    await expect(shown(page, 'Corner Shop')).toBeVisible();
    await openTab('Chains');
    await expect(button(page, 'Rename Freshway')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Chains' })).toBeFocused();
    await openTab('Products');
    await expect(shown(page, 'Cola 1 L')).toBeVisible();
    await expect(shown(page, '$12.50')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Add product').press('Enter');
    await expect(field(page, 'Name')).toBeFocused();
    await button(page, 'Back').press('Enter');
    await expect(button(page, 'Add product')).toBeFocused();
  });
}

test('a price list is imported, searched, archived from, exported and imported back', async ({ page, server }) => {
  await openAs(page, (await server.addDistributor()).admin, '/settings/catalogues');
  await button(page, 'Import a spreadsheet').click();
  await chooseFile(page, 'prices.csv', 'Item no;Description;EAN;Tariff\n007;Ice;;1,250\n8;=Tea;;2\n9;Cups;4E+12;3');
  await page.getByRole('combobox', { name: 'Price' }).selectOption({ label: 'Tariff' });
  await button(page, 'Confirm columns').click();
  await page.getByRole('button', { name: /^1\.25/ }).click();
  await expect(count(page, 'New')).toHaveText('New2');
  await expect(button(page, 'Import 2 rows')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Skip this row' }).click();
  await button(page, 'Import 2 rows').click();

  await page.getByRole('searchbox').fill('007');
  await expect(shown(page, '=Tea')).toBeHidden();
  await page.getByRole('row', { name: /Ice.*\$1\.25/ }).click();
  await button(page, 'Archive').click();
  await expect(page.getByRole('checkbox', { name: 'Archived (1)' })).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('checkbox', { name: 'Archived (0)' })).toBeVisible();

  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /XLSX/ }).click();
  const exported = await readFile(await (await download).path());
  await button(page, 'Import').click();
  await chooseFile(page, 'products.xlsx', exported);
  await expect(count(page, 'Unchanged')).toHaveText('Unchanged2');
  await expect(page.getByText('There is nothing to import.')).toBeVisible();
});
