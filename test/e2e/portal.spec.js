import { readFile } from 'node:fs/promises';
import writeExcelFile from 'write-excel-file/node';
import { publishCsv } from '../support/reports.js';
import { chooseFile, expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

test.use({ serverOptions: { now: '2025-05-12T09:00:00Z' }, locale: 'en-GB' });

const HEADINGS = 'Date,Outlet code,Outlet name,SKU,Product name,Quantity';
const csv = (...rows) => [HEADINGS, ...rows].join('\n');
const MARCH = csv('2025-03-01,S1,Corner Shop,COLA,Cola 1 L,10', '2025-03-31,S2,Kiosk,TEA,Iced tea,5');

const button = (page, name) => page.getByRole('button', { name, exact: true });
const total = (page, name) => page.getByRole('group', { name, exact: true });

async function dropFile(page, name, content) {
  await expect(page.getByText('Choose a file, or drop it here')).toBeVisible();
  const dataTransfer = await page.evaluateHandle(
    ([fileName, text]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([text], fileName));
      return transfer;
    },
    [name, content],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

async function publish(page) {
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Published' })).toBeVisible();
}

async function sellIn(analyst, month) {
  const { months } = await analyst.get('/analytics/sellin', { from: month, to: month });
  return months[0].qty;
}

test('a first file goes from an empty organisation to the dashboard, and the next takes three taps', async ({
  page,
  server,
}) => {
  const { analyst } = await server.addSupplier();
  await page.setViewportSize(PHONE);
  await openAs(page, analyst, '/portal');
  await expect(page.getByText('No distributors yet')).toBeVisible();

  await button(page, 'Upload report').click();
  await expectAccessible(page);
  const first = csv(
    '03/03/2025,S1,Corner Shop,COLA,Cola 1 L,10',
    '04/03/2025,S2,Kiosk,TEA,Iced tea,5',
    '05/03/2025,S2,Kiosk,TEA,Iced tea,lots',
  );
  await chooseFile(page, 'march.csv', Buffer.from(first.replaceAll('Kiosk', 'Café'), 'latin1'));
  await page.getByLabel('Name', { exact: true }).fill('Northern');
  await button(page, 'Add').click();

  await expect(page.getByText('It cannot be read as Unicode (UTF-8).')).toBeVisible();
  await page.getByRole('button', { name: 'Western European (Windows) Café' }).click();
  await page.getByRole('button', { name: /Day first/ }).click();
  await expect(page.getByText('Corner Shop · Café')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm columns').click();

  await expect(total(page, 'Units')).toContainText('15');
  await button(page, 'Yes, all of it').click();
  await expect(page.getByText('1 Mar 2025 – 31 Mar 2025')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Add all 2 as new products' }).click();
  await expect(button(page, 'Publish')).toBeDisabled();
  const download = page.waitForEvent('download');
  await button(page, 'Download bad rows').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('lots');
  await page.getByRole('checkbox', { name: 'Skip this row' }).click();
  await expectAccessible(page);
  await publish(page);
  await button(page, 'Open dashboard').click();
  await expect(page).toHaveURL(/\/dashboard\?from=2025-03&to=2025-03/);
  expect(await sellIn(analyst, '2025-03')).toBe(15);

  await page.goto('/portal');
  await expect(page.getByText('Waiting for Northern')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Northern, April 2025: Missing. Upload it').click();
  await chooseFile(
    page,
    'april.csv',
    csv('01/04/2025,S1,Corner Shop,COLA,Cola 1 L,7', '30/04/2025,S1,Corner Shop,TEA,Iced tea,1'),
  );
  await publish(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Northern, April 2025: Reported' })).toBeVisible();
  expect(await sellIn(analyst, '2025-04')).toBe(8);
});

test('a dropped correction has its codes settled, replaces the month, and is undone', async ({ page, server }) => {
  const { analyst } = await server.addSupplier();
  const { id } = await analyst.post('/distributors', { name: 'Northern' });
  await publishCsv(analyst, id, MARCH);
  const corrected = csv(
    '2025-03-01,S1,Corner Shop,N-100,Cola 1 L,12',
    '2025-03-02,S1,Corner Shop,N-200,Cold brew,8',
    '2025-03-15,S1,Corner Shop,R-1,Rival crisps,100',
    '2025-03-16,S1,Corner Shop,R-2,Rival nuts,100',
    '2025-03-31,S2,Kiosk,TEA,Iced tea,5',
  );

  await openAs(page, analyst, `/portal/upload?distributorId=${id}`);
  await dropFile(page, 'corrected.csv', corrected);
  await button(page, 'Match or ignore some').click();
  await total(page, 'N-100')
    .getByRole('checkbox', { name: /COLA · Suggested match/ })
    .click();
  // A first thought that is slow to arrive must not win over the second.
  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  await page.route('**/reports/*/codes', async (route) => {
    if (route.request().postData().includes('"add"')) await delivered;
    await route.continue();
  });
  await total(page, 'N-200').getByRole('radio', { name: 'Add' }).click();
  await total(page, 'N-200').getByRole('radio', { name: 'Match' }).click();
  await page.getByRole('radio', { name: /Iced tea/ }).click();
  await button(page, 'Ignore the 2 left').click();
  deliver();
  await expect(total(page, 'R-2').getByRole('radio', { name: 'Ignore' })).toBeChecked();
  await expect(button(page, 'Done')).not.toHaveAttribute('aria-busy', 'true');
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(page.getByRole('radio', { name: /Add, making 40 units/ })).toBeVisible();
  await expect(total(page, 'SKUs').getByText('2', { exact: true })).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await page.getByRole('radio', { name: /Replace, leaving 25 units/ }).click();
  await page.route('**/publish', (route) => route.abort(), { times: 1 });
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await publish(page);
  expect(await page.getByRole('alert').count()).toBe(0);
  await expect(page.getByRole('heading', { name: 'Northern' })).toBeFocused();
  expect(await sellIn(analyst, '2025-03')).toBe(25);

  await page.goto('/portal?tab=reports');
  await expect(page.getByRole('row')).toContainText(['State', 'Published', 'Replaced']);
  await expectAccessible(page);
  await page.getByRole('row', { name: /corrected\.csv/ }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Original file').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(corrected);
  await button(page, 'Undo').click();
  await button(page, 'Undo report').click();
  await expect(page.getByText('Its sales of 1 Mar 2025 – 31 Mar 2025 no longer count in any figure.')).toBeVisible();
  expect(await sellIn(analyst, '2025-03')).toBe(15);

  await page.goto(`/portal/distributors/${id}?tab=codes`);
  await button(page, 'Change R-2').click();
  await expect(page.getByRole('dialog').getByLabel('Search')).toBeFocused();
  await page.getByRole('radio', { name: /Cola 1 L/ }).click();
  await expect(page.getByRole('row').last()).toContainText(/R-2.*COLA/);
  await expect(button(page, 'Change R-2')).toBeFocused();
  await button(page, 'Forget R-2').click();
  await button(page, 'Forget').click();
  await expect(page.getByRole('row', { name: /R-2/ })).toHaveCount(0);
});

test('a workbook is asked for its sheet and unrecognised columns, and a silent distributor for its end', async ({
  page,
  server,
}) => {
  const { analyst } = await server.addSupplier();
  const { id } = await analyst.post('/distributors', { name: 'Northern' });
  const sheet = (name, qty) => ({
    sheet: name,
    data: [
      ['Date', 'Outlet name', 'SKU', 'F1', 'F2'],
      ['2022-06-10', 'Kiosk', 'COLA', 1, qty],
      ['2022-06-30', 'Corner Shop', 'COLA', 2, qty],
    ],
  });
  await openAs(page, analyst, '/portal/upload');
  await chooseFile(page, 'june.xlsx', await writeExcelFile([sheet('East', 3), sheet('West', 20)]).toBuffer());
  await button(page, 'West').click();
  await expect(button(page, 'Confirm columns')).toBeDisabled();
  await page.getByLabel('Quantity', { exact: true }).selectOption({ label: 'F2' });
  await button(page, 'Confirm columns').click();
  await expect(total(page, 'Units')).toContainText('40');
  await page.getByRole('button', { name: /Days covered/ }).click();
  await page.getByLabel('Day', { exact: true }).first().selectOption({ label: '2' });
  await button(page, 'Save').click();
  await expect(page.getByText('2 Jun 2022 – 30 Jun 2022')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Add it as a new product' }).click();
  await publish(page);

  await page.goto(`/portal/distributors/${id}`);
  await expect(page.getByRole('img', { name: 'Northern, June 2022: Reported' })).toBeVisible();
  await expect(total(page, 'Units sold')).toContainText('40');
  await expectAccessible(page);
  await button(page, 'Set end month').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Northern, July 2022: Ended' })).toBeVisible();

  await page.getByRole('tab', { name: 'Outlets' }).click();
  await page.getByRole('searchbox').fill('kiosk');
  await expect(page.getByText('1 outlet', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('row', { name: 'Quantity F2' })).toBeVisible();
  await button(page, 'Forget').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Forget' }).click();
  await expect(page.getByText(/^None yet/)).toBeVisible();
});

test('an analyst who is an admin too goes from the portal to linking, and another is told whom to ask', async ({
  page,
  server,
}) => {
  const supplier = await server.addSupplier();
  await supplier.analyst.post('/distributors', { name: 'Northern' });
  await openAs(page, await supplier.addMember('analyst'), '/portal');
  await expect(page.getByText('Your admin can link it in Settings.')).toBeVisible();
  await expect(button(page, 'Link one as admin')).toHaveCount(0);

  await openAs(page, supplier.analyst, '/portal');
  await button(page, 'Link one as admin').click();
  await expect(page.getByRole('heading', { name: 'Invite a distributor' })).toBeVisible();
});
