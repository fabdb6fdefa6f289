import { giveName, giveOutlet, giveProduct } from '../support/partners.js';
import { expect, expectAccessible, openAs, PHONE, signInByMail, test } from './support/fixtures.js';
import { addressIn, confirm, press, tick } from './support/steps.js';

async function addSupplier(server) {
  const supplier = await server.addSupplier({ name: 'Fizz' });
  await giveProduct(supplier, 'COLA', { name: 'Cola', barcode: '501' });
  await giveProduct(supplier, 'TEA', { name: 'Iced tea', barcode: '502' });
  return supplier;
}

test('a supplier invites, the distributor merges and shares, and the link is changed and ended', async ({
  page,
  server,
}) => {
  await page.setViewportSize(PHONE);
  const supplier = await addSupplier(server);
  await supplier.analyst.post('/distributors', { name: 'Vans by file' });
  const distributor = await server.addDistributor({ name: 'Vans' });
  await giveProduct(distributor, '1', { name: 'Our cola', barcode: '501' });
  await giveProduct(distributor, '2', { name: 'Our tea', barcode: '502' });
  await giveName(distributor, 'category', 'Shelf');

  await openAs(page, supplier.admin, '/settings');
  await press(page, 'Add first distributor');
  await press(page, 'Continue');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await page.getByLabel('e-mail address').fill(distributor.admin.user.email);
  await press(page, 'Continue');
  await page.getByRole('searchbox').fill('cola');
  await tick(page, 'Select all 1');
  await expectAccessible(page);
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Have they been sending you files?' })).toBeFocused();
  await page.getByRole('radio', { name: 'Vans by file' }).click();
  await press(page, 'Send invitation');
  await expect(page.getByText('Invitation sent to')).toBeVisible();

  await openAs(page, distributor.admin, addressIn(server.mail.lastTo(distributor.admin.user.email)));
  await press(page, 'Listed SKUs');
  await expect(page.getByRole('dialog', { name: 'Listed SKUs' })).toContainText('COLA');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Listed SKUs' })).toBeFocused();
  await press(page, 'Review and accept');
  await tick(page, 'Our cola');
  await press(page, 'Continue');
  await expect(page.getByRole('region', { name: 'The supplier cannot see' })).toContainText('Stock levels');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await tick(page, 'Shelf');
  await tick(page, 'Stock levels');
  await expect(page.getByRole('region', { name: 'The supplier can see' })).toContainText('Stock levels');
  await expectAccessible(page);
  await press(page, 'Accept and link');
  await expect(page.getByRole('button', { name: 'Fizz 1 SKU' })).toBeVisible();

  await openAs(page, supplier.admin, '/settings');
  await press(page, 'Vans');
  await expect(page.getByText('Continues Vans by file after')).toBeVisible();
  await expect(page.getByRole('region', { name: 'You can see' })).toContainText('The number of photos in Shelf');
  await press(page, 'Listed SKUs');
  await tick(page, 'Iced tea');
  await tick(page, 'Cola');
  await press(page, 'Save');
  await confirm(page, 'Remove');
  await expect(page.getByText('Changes saved')).toBeVisible();
  await press(page, 'Listed SKUs');
  await expect(page.getByRole('checkbox', { checked: true })).toContainText('Iced tea');

  await openAs(page, distributor.admin, '/settings');
  await press(page, '1 to review');
  await press(page, /^Review$/);
  await tick(page, 'Our tea');
  await press(page, 'Save');
  await press(page, 'End link');
  await confirm(page, 'End link');
  await expect(page.getByRole('button', { name: 'Fizz Ended on' })).toBeVisible();
  expect((await distributor.admin.get('/products')).products.map(({ sku }) => sku)).toEqual(['COLA', 'TEA']);

  await openAs(page, supplier.analyst, addressIn(server.mail.lastTo(supplier.admin.user.email)));
  await press(page, 'Vans Ended on');
  await press(page, 'Invite again');
  await expect(page.getByLabel('e-mail address')).toHaveValue(distributor.admin.user.email);
});

test('an invitation in another currency says so without scrolling', async ({ page, server }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  const supplier = await addSupplier(server);
  const { admin } = await server.addDistributor({ name: 'Vans', currency: 'JPY' });
  await supplier.admin.post('/links', { email: admin.user.email });

  await openAs(page, admin, addressIn(server.mail.lastTo(admin.user.email)));
  await expect(page.getByText('and your company does not')).toBeInViewport({ ratio: 1 });
});

test('someone with no account follows the mail, creates their organisation and accepts', async ({ page, server }) => {
  const distributor = await server.addDistributor({ name: 'Vans', currency: 'EUR' });
  const email = 'new@example.com';
  await distributor.admin.post('/links', { email });

  await page.goto(addressIn(server.mail.lastTo(email)));
  await signInByMail(page, server, email);
  await press(page, 'A new supplier');
  await page.getByLabel('Company name').fill('Newco');
  await press(page, 'Create organisation');
  await press(page, 'Accept and link');
  await expect(page.getByRole('button', { name: 'Vans No SKUs listed' })).toBeVisible();
  await expectAccessible(page);
});

test('an analyst declines one invitation, and switches to admin for another', async ({ page, server }) => {
  const { analyst } = await addSupplier(server);
  const senders = {};
  for (const name of ['Carts', 'Vans']) {
    senders[name] = (await server.addDistributor({ name })).admin;
    await senders[name].post('/links', { email: analyst.user.email });
  }

  await openAs(page, analyst, addressIn(server.mail.lastTo(analyst.user.email)));
  await expect(page.getByText('Vans invites you to link')).toBeVisible();
  await press(page, 'Decline');
  await confirm(page, 'Decline');
  await expect(page.getByText('Invitation declined')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Vans' })).toHaveCount(0);

  await press(page, 'Carts');
  await press(page, 'Continue as admin');
  await expect(page.getByRole('heading', { name: 'Accept invitation' })).toBeVisible();

  await openAs(page, senders.Vans, addressIn(server.mail.lastTo(senders.Vans.user.email)));
  await press(page, 'Declined on');
  await press(page, 'Invite again');
  await expect(page.getByLabel('e-mail address')).toHaveValue(analyst.user.email);
});

test('an analyst merges and separates chains, and sets the chain of the outlets that a search finds', async ({
  page,
  server,
}) => {
  const supplier = await server.addSupplier();
  const { id: distributorId } = await supplier.analyst.post('/distributors', { name: 'Files' });
  for (const chain of ['Co-op', 'Cooperative']) {
    await giveOutlet(supplier, { name: 'Shop', distributorId, chainId: await giveName(supplier, 'chain', chain) });
  }
  for (const name of ['Penny 1', 'Penny 2', 'Penny Lane News']) await giveOutlet(supplier, { name, distributorId });

  await openAs(page, supplier.analyst, '/portal/chains');
  await tick(page, 'Select all 2');
  await press(page, 'Merge 2 names');
  await confirm(page, 'Merge');
  await expect(page.getByRole('checkbox', { name: 'Co-op 2 outlets' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Separate Cooperative');
  await expect(page.getByRole('checkbox', { name: 'Cooperative 1 outlet' })).toBeVisible();

  await page.getByRole('tab', { name: 'Outlets' }).click();
  await page.getByRole('searchbox').fill('penny');
  await tick(page, 'Select all 3');
  await tick(page, 'Penny Lane News');
  await press(page, 'Set the chain of 2 outlets');
  await page.getByLabel('Search, or type a new chain').fill('Pennywise');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Pennywise' })).toHaveCount(2);
  await expectAccessible(page);
  await press(page, 'Undo');
  await expect(page.getByRole('checkbox', { name: 'No chain' })).toHaveCount(3);
});
