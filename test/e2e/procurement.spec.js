import { recordPurchase } from '../../dev/sample/fieldWork.js';
import { act, addProductAs, linesOf } from '../support/fieldTrade.js';
import { addShortTeam, positionOf } from '../support/warehouse.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const cell = (page, name) => page.getByRole('textbox', { name });

/** The next request to `url` reaches the server, but its reply is lost. */
const loseReply = (page, url) => page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('check 9: stock 5, minimum 10, target 50 and 15 on order suggest 30', async ({ page, server }) => {
  const team = await addShortTeam(server);
  await act(team.supervisor, recordPurchase, { lines: linesOf(team, { COLA: 15 }) });
  await openAs(page, team.supervisor, '/procurement');
  await expect(cell(page, 'Quantity of COLA')).toHaveValue('30');
  await expect(page.getByText('Target 50 − stock 5 − on order 15 = 30')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Round to cases');
  await press(page, 'Add product');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.getByRole('radio', { name: /Novelty/ }).click();
  await press(page, 'Remove NEW');
  await press(page, 'Add product');
  await page.getByRole('radio', { name: /Iced tea/ }).click();
  await cell(page, 'Quantity of TEA').fill('1.5');
  await expect(page.getByText('TEA: Enter a whole number.')).toBeVisible();
  await cell(page, 'Quantity of TEA').fill('2');
  await openTab(page, 'Stock');
  await openTab(page, 'To buy');
  await expect(cell(page, 'Quantity of COLA')).toHaveValue('36');

  await loseReply(page, '**/api/purchase-orders');
  await press(page, 'Send order');
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await press(page, 'Send order');
  await expect(page.getByText('PO-2 sent to Drinks Co.')).toBeVisible();
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  expect((await team.analyst.get('/supply/purchase-orders')).items.map(({ qty }) => qty)).toEqual([38, 15]);

  await openTab(page, 'Purchase orders');
  await page.getByRole('row', { name: /PO-2/ }).click();
  const [pdf] = await Promise.all([page.waitForEvent('download'), press(page, 'PDF')]);
  expect(pdf.suggestedFilename()).toBe('Purchase order PO-2.pdf');
  await press(page, 'Receive goods');
  await cell(page, 'Units of COLA that arrived').fill('12');
  await expectAccessible(page);
  await loseReply(page, '**/receive');
  await press(page, 'Add 14 units to stock');
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await press(page, 'Add 14 units to stock');
  await expect(page.getByText(/14 of 38 units received/)).toBeVisible();
  expect(await positionOf(team)).toEqual([17, 10, 50, 39]);

  await press(page, 'Cancel the rest');
  await press(page.getByRole('dialog'), 'Cancel the rest');
  await expect.poll(() => positionOf(team)).toEqual([17, 10, 50, 15]);
});

test('stock is imported, edited in place and counted, and suggestions follow', async ({ page, server }) => {
  const team = await addShortTeam(server);
  await openAs(page, team.supervisor, '/procurement?tab=stock');
  await press(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /Choose a file/ }).click(),
  ]);
  await chooser.setFiles({
    name: 'count.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('SKU;Counted\nCOLA;40\nTEA;3'),
  });
  await page.getByRole('button', { name: /^Import 2/ }).click();
  await expect(page.getByRole('button', { name: '40 in stock: count COLA' })).toBeVisible();

  await cell(page, 'Minimum of TEA').click();
  await page.keyboard.type('6');
  await page.keyboard.press('Tab');
  await page.keyboard.type('20');
  await openTab(page, 'To buy');
  await expect(cell(page, 'Quantity of TEA')).toHaveValue('17');

  await openTab(page, 'Stock');
  await expectAccessible(page);
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('12\t500'));
  await cell(page, 'Minimum of COLA').press('ControlOrMeta+v');
  await expect.poll(() => positionOf(team)).toEqual([40, 12, 500, 0]);
  await cell(page, 'Minimum of TEA').press('Shift+Tab');
  await expect(page.getByRole('button', { name: '3 in stock: count TEA' })).toBeFocused();
  await page.keyboard.press('Enter');
  await cell(page, 'Units counted').fill('1');
  await press(page, 'Save count');
  await page.getByRole('button', { name: /^Iced tea/ }).click();
  await expect(page.getByRole('table', { name: 'Movements' }).getByRole('row')).toHaveText([
    /Stock after/,
    /−21$/,
    /\+33$/,
  ]);
  await expectAccessible(page);
});

test('on a phone, a draft waits for the company details and is then sent', async ({ page, server }) => {
  const team = await addShortTeam(server, { withDetails: false });
  await page.setViewportSize(PHONE);
  await openAs(page, team.supervisor, '/procurement');
  await press(page, 'Save draft');
  await press(page, 'Open draft');
  await expect(page.getByRole('heading', { name: 'Draft purchase order' })).toBeVisible();
  await press(page, 'Remove COLA');
  await expect(page.getByText('Every line is removed')).toBeVisible();
  await press(page, 'Undo changes');
  await cell(page, 'Quantity of COLA').fill('60');
  // What was saved must be what is sent, though the draft cannot be read back meanwhile.
  await page.route('**/api/purchase-orders/*', (route) => route.abort());
  await press(page, 'Save draft');
  await expect(page.getByRole('button', { name: 'Undo changes' })).toBeHidden();
  await expect(cell(page, 'Quantity of COLA')).toHaveValue('60');
  await page.unrouteAll();
  await press(page, 'Send order');

  await press(page, 'Fill them in');
  for (const field of ['Legal name', 'Tax ID', 'Bank account', 'Address']) await cell(page, field).fill(`${field} 1`);
  await page.getByRole('button', { name: /^Save/ }).click();
  await press(page, 'Send order');
  await expect(page.getByRole('heading', { name: 'PO-1' })).toBeVisible();
  expect(await positionOf(team)).toEqual([5, 10, 50, 60]);
  await expectAccessible(page);
});

test('an added product leaves the order once it is archived or has another supplier', async ({ page, server }) => {
  const { admin, supervisor } = await server.addDistributor();
  const product = (sku, supplierName) => ({ sku, name: sku, supplierName });
  const ids = {};
  for (const sku of ['CUP', 'LID', 'TRAY']) ids[sku] = await addProductAs(admin, product(sku, 'Paper Co'));
  await page.clock.install();
  await openAs(page, supervisor, '/procurement');
  for (const name of Object.keys(ids)) {
    await press(page, 'Add product');
    await page.getByRole('radio', { name }).click();
  }
  await expect(cell(page, 'Quantity of')).toHaveCount(3);

  await admin.put(`/products/${ids.TRAY}`, product('TRAY', 'Plastic Co'));
  await admin.post(`/products/${ids.LID}/archive`);
  await page.clock.fastForward(31_000);
  await expect(cell(page, 'Quantity of')).toHaveCount(1);
  await expect(cell(page, 'Quantity of CUP')).toHaveValue('1');
});
