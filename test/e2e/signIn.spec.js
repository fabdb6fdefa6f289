import { codeIn } from '../support/client.js';
import { expect, expectAccessible, openAs, PHONE, signInByMail, test } from './support/fixtures.js';

// Runs in the page. Reads are saved shortly after they arrive.
async function keptReads() {
  const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await resultOf(indexedDB.open('keyval-store'));
  const values = await resultOf(database.transaction('keyval').objectStore('keyval').getAll());
  database.close();
  return values.join();
}

test('a newcomer signs in, creates an organisation, switches role and signs out', async ({ page, server }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Shelfward' })).toBeVisible();
  await expectAccessible(page);
  await signInByMail(page, server, 'ana.silva@example.com');

  await page.getByRole('button', { name: 'Add first organisation' }).click();
  await page.getByLabel('Company name').fill('Sol Foods');
  await expect(page.getByLabel('Your name')).toHaveValue('Ana Silva');
  await page.getByLabel('Your name').fill('Ana da Silva');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(['Choose one.', 'Choose a currency, such as EUR.']);
  await expectAccessible(page);
  const radio = (name) => page.getByRole('radio', { name });
  await radio(/^Supplier/).press('ArrowDown');
  await page.keyboard.press('Space');
  await expect(radio(/^Distributor/)).toBeChecked();
  // The group is one stop, and Tab comes back to the chosen radio.
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('radiogroup').locator(':focus')).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(radio(/^Distributor/)).toBeFocused();
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(radio(/^Supplier/)).toBeChecked();
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('searchbox').fill('euro');
  await radio('EUR · Euro').click();
  await page.getByRole('button', { name: 'Create organisation' }).click();

  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await page.getByRole('button', { name: /Sol Foods.*Admin/ }).click();
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await expect(page.getByRole('button', { name: /Sol Foods.*Analyst/ })).toBeVisible();
  await expect(page.getByText('Ana da Silva')).toBeVisible();
  await page.getByRole('button', { name: 'Edit your name' }).press('Enter');
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Edit your name' })).toBeFocused();
  await expectAccessible(page);
  await page.getByText('Sign out', { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => server.db.value('SELECT count(*) FROM sessions')).toBe(0);
});

test('the sign-in page explains a bad address and a wrong code, and keeps one that it could not send', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill('<b>ana');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter an e-mail address, such as name@company.com.')).toBeVisible();
  await page.getByLabel('E-mail address').fill('ana@example.com');
  await page.keyboard.press('Enter');
  await page.context().route('**/api/auth/verify', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Sign-in code').fill('0000 0000');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await expect(page.getByLabel('Sign-in code')).toHaveValue('00000000');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await expect(page.getByLabel('Sign-in code')).toHaveValue('');
  await expectAccessible(page);
});

test('the sign-in page fits a long address, and still takes the code after a reload', async ({ page, server }) => {
  const email = `${'alexandria'.repeat(6)}@${'wholesale'.repeat(6)}.example.com`;
  await page.setViewportSize(PHONE);
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.keyboard.press('Enter');
  await page.getByText(email).waitFor();

  await page.reload();
  await expect(page.getByText(email)).toBeVisible();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PHONE.width);
  await page.getByLabel('Sign-in code').fill(codeIn(server.mail.lastTo(email)));
  await expect(page.getByText('No organisation yet')).toBeVisible();
});

test('a sign-in link that was cut short does not blame the address', async ({ page }) => {
  await page.goto('/sign-in?codeChallenge=abc');
  const address = page.getByLabel('E-mail address');
  await address.fill('ana@example.com');
  await address.press('Enter');
  await expect(address).toHaveAccessibleDescription('This sign-in link is incomplete. Start again from the app.');
});

test('an unreachable server fails the sign-in with a message', async ({ page, context }) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
});

test('with a stored token the app opens offline, and shows what it read with its age', async ({
  page,
  context,
  server,
}) => {
  const { analyst } = await server.addSupplier({ name: 'Sol Foods' });
  await openAs(page, analyst, '/account');
  await expect(page.getByText('Admin · Supplier')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(keptReads)).toContain('/orgs');

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole('status')).toContainText('You are offline. This is from less than a minute ago.');
  await expect(page.getByText('Admin · Supplier')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('status')).toBeHidden();
});
