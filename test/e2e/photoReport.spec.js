import sharp from 'sharp';
import { test } from './support/camera.js';
import { expect, expectAccessible, PHONE } from './support/fixtures.js';
import { addTeamInShop, button, openVisit, shown } from './support/openVisit.js';

test.use({ viewport: PHONE });

test('check 7: an eleventh photo in a category is blocked, and photos taken offline are kept and uploaded', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const team = await addTeamInShop(server);
  const stored = (categoryId) =>
    server.db.value('SELECT count(*) FROM photos WHERE category_id = :categoryId', { categoryId });
  await context.grantPermissions(['camera']);
  await openVisit(page, team);
  await context.setOffline(true);

  await button(page, /^Shelf/).click();
  const sheet = page.getByRole('dialog');
  for (let count = 1; count <= 10; count += 1) {
    await button(sheet, 'Take photo').click();
    await expect(shown(sheet, `${count} of 10`)).toBeVisible();
    await expect(button(sheet, 'Done')).toBeEnabled();
  }
  // The camera opens again on the category last used, though another is first by name.
  await button(sheet, 'Done').click();
  await button(page, 'Take photos').click();
  await expect(sheet.getByRole('checkbox', { name: 'Shelf (10)' })).toBeChecked();
  await button(sheet, 'Take photo').click();
  await expect(sheet.getByRole('alert')).toContainText('A category takes at most 10 photos in one visit.');
  await expect(shown(sheet, '10 of 10')).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole('checkbox', { name: 'Rivals (0)' }).click();
  await button(sheet, 'Take photo').click();
  await expect(shown(sheet, '1 of 10')).toBeVisible();
  await button(sheet, 'Done').click();

  await button(page, /^Shelf/).click();
  await expect(page).toHaveURL(/\/photos/);
  await page.reload();
  await expect(button(page, /Pending/)).toHaveCount(10);
  await expectAccessible(page);
  await button(page, /Pending/)
    .first()
    .click();
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect(await sharp(await (await download).path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 1200,
  });
  await button(page, 'Delete photo').press('ArrowRight');
  await expect(shown(sheet, '2 of 10')).toBeVisible();
  await page.keyboard.press('Enter');
  await button(page, 'Delete').click();

  await context.setOffline(false);
  await expect(button(page, /Synced/)).toHaveCount(9);
  await expect.poll(() => [team.shelf, team.rivals].map(stored)).toEqual([9, 1]);
});

test('the shutter waits for a slow camera’s first picture, and a camera that will not start says so', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['camera']);
  await page.addInitScript(() => {
    const film = document.createElement('canvas');
    let isBusy = true;
    window.freeCamera = () => (isBusy = false);
    window.startFilming = () => setInterval(() => film.getContext('2d').fillRect(0, 0, 9, 9), 50);
    // Asking for permission names no direction, and succeeds.
    navigator.mediaDevices.getUserMedia = async ({ video }) => {
      if (isBusy && video.facingMode) throw new DOMException('In use', 'NotReadableError');
      return film.captureStream();
    };
  });
  await openVisit(page, await addTeamInShop(server));

  await button(page, 'Take photos').click();
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'Try again')).toBeVisible();
  await expect(button(sheet, 'Take photo')).toBeDisabled();

  await page.evaluate(() => window.freeCamera());
  await button(sheet, 'Try again').click();
  await page.waitForFunction(() => document.querySelector('video')?.srcObject);
  await expect(button(sheet, 'Take photo')).toBeDisabled();

  await page.evaluate(() => window.startFilming());
  await button(sheet, 'Take photo').click();
  await expect(shown(sheet, '1 of 10')).toBeVisible();
});

test('a refused camera is explained and takes no photo, and a barcode can still be typed', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions([]);
  await openVisit(page, await addTeamInShop(server, { TEA: { price: 400, barcode: '96385074' } }));

  await button(page, 'Take photos').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('status')).toContainText(/camera.*browser/is);
  await expect(button(sheet, 'Take photo')).toBeDisabled();
  await button(sheet, 'Done').click();

  await button(page, 'Take order').click();
  await button(page, 'Scan barcodes').click();
  await sheet.getByLabel('Type a barcode').fill('96385074');
  await page.keyboard.press('Enter');
  await expect(sheet.getByRole('group')).toContainText('1 unit');
  await expect(sheet.getByLabel('Type a barcode')).toBeFocused();
});
