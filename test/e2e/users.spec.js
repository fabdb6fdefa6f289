import sharp from 'sharp';
import { giveProduct } from '../support/partners.js';
import { expect, expectAccessible, openAs, PHONE, signInByMail, test } from './support/fixtures.js';
import { addressIn, confirm, press, tick } from './support/steps.js';

test('from two empty organisations, through mailed invitations and a link, to shared products', async ({
  page,
  server,
}) => {
  const supplier = await server.addSupplier({ name: 'Fizz' });
  const distributor = await server.addDistributor({ name: 'Vans' });
  const email = 'k.lee@example.com';

  await openAs(page, distributor.admin, '/settings');
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Invite your team');
  await page.getByLabel('E-mail addresses').fill(email);
  await tick(page, 'Admin');
  await press(page, 'Send invitation');
  await expect(page.getByText('1 of 4 done')).toBeVisible();
  const joinAddress = addressIn(server.mail.lastTo(email));

  await openAs(page, supplier.admin, '/settings');
  await giveProduct(supplier, 'COLA', { name: 'Cola' });
  await press(page, 'Bring in a distributor');
  await page.getByLabel('e-mail address').fill(email);
  await press(page, 'Continue');
  await tick(page, 'Select all');
  await press(page, 'Send invitation');
  await expect(page.getByText('2 of 3 done')).toBeVisible();
  await press(page, 'Account');
  await press(page, 'Sign out everywhere');
  await confirm(page, 'Sign out everywhere');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await supplier.analyst.attempt.get('/me')).status).toBe(401);

  // The invitation does not wait for the person's name.
  let onShown;
  const shown = new Promise((resolve) => (onShown = resolve));
  await page.route('**/api/me', (route) => shown.then(() => route.continue()));
  await page.goto(joinAddress);
  await signInByMail(page, server, email);
  await expect(page.getByText('Vans invites you to join')).toBeVisible();
  onShown();
  await expect(page.getByLabel('Your name')).toHaveValue('K Lee');
  await page.getByLabel('Your name').fill('Kim Lee');
  await expectAccessible(page);
  await press(page, 'Accept and join');
  await expect(page.getByRole('button', { name: '2 active users' })).toBeVisible();

  await press(page, 'Wants you as a distributor');
  await press(page, 'Review and accept');
  await press(page, 'Accept and link');
  await press(page, /^Products/);
  await expect(page.getByRole('row', { name: 'Cola' })).toContainText('COLA');
});

test('an admin invites many, changes roles, deactivates an agent and gives up their own role', async ({
  page,
  server,
}) => {
  await page.setViewportSize(PHONE);
  const { admin, addMember } = await server.addDistributor();
  const agent = await addMember('agent', 'sam.hill@example.com');
  const emails = page.getByLabel('E-mail addresses');

  await openAs(page, admin, '/settings/users');
  await press(page, /^Invite$/);
  await emails.fill('ana@example.com, bo.example.com');
  await press(page, 'Send 2 invitations');
  await expect(page.getByRole('alert')).toHaveText([
    '“bo.example.com” is not an e-mail address.',
    'Choose at least one role.',
  ]);
  await emails.fill('Ana <ana@example.com>; sam.hill@example.com');
  await tick(page, /^Agent/);
  await press(page, 'Send 2 invitations');
  await expect(page.getByText('sam.hill@example.com is already a user.')).toBeVisible();
  await expect(emails).toHaveValue('sam.hill@example.com');
  await expectAccessible(page);
  await press(page, 'Back');
  await confirm(page, 'Leave');

  await press(page, 'ana@example.com');
  await press(page, 'Withdraw invitation');
  await confirm(page, 'Withdraw');
  await press(page, 'Sam Hill');
  await press(page, 'Deactivate');
  await expect(page.getByRole('dialog')).toContainText('Has never synced');
  await confirm(page, 'Deactivate');
  await expect(page.getByText('Sam Hill is deactivated')).toBeVisible();
  expect((await agent.attempt.get('/me')).status).toBe(401);
  await press(page, 'Reactivate');
  await tick(page, 'Admin');
  await expectAccessible(page);
  await press(page, 'Save roles');
  await expect(page.getByText('Roles saved')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Sam Hill Agent, Admin' })).toBeVisible();
  await expect(page.getByText('ana@example.com')).toHaveCount(0);

  await press(page, '(you)');
  await tick(page, 'Admin');
  await press(page, 'Save roles');
  await confirm(page, 'Change roles');
  await expect(page.getByRole('tab', { name: 'Approvals' })).toBeVisible();
});

test('company details say what is missing or cannot be printed, and take a logo', async ({ page, server }) => {
  const { admin, supervisor } = await server.addDistributor();
  const field = (name) => page.getByRole('textbox', { name });

  await openAs(page, admin, '/settings');
  await page.getByRole('button', { name: 'Hide the checklist' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await confirm(page, 'Hide');
  await expect(page.getByText('Get started')).toBeHidden();
  await press(page, 'Edit name and time zone');
  await field('Name').fill('Sol Vans');
  await press(page, /^Time zone/);
  await expect(page.getByRole('dialog', { name: 'Time zone', exact: true }).getByRole('searchbox')).toBeFocused();
  await page.getByRole('searchbox').fill('mexico city');
  await page.getByRole('radio', { name: 'Mexico City' }).click();
  await press(page, 'Save');
  await expect(page.getByText('Distributor · USD · Mexico City time')).toBeVisible();

  await press(page, 'Company details');
  await field('Legal name').fill('東 Vans');
  await press(page, 'Save');
  await expect(page.getByText('Documents need this.')).toHaveCount(3);
  await expect(page.getByText('Documents cannot print 東', { exact: true })).toBeVisible();
  for (const name of ['Legal name', 'Tax ID', 'Bank account', 'Address']) await field(name).fill(`Our ${name}`);

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add a logo')]);
  const buffer = await sharp({ create: { width: 90, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(page.getByAltText('Your logo')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Ready for documents' })).toBeVisible();

  await openAs(page, supervisor, '/settings');
  await expect(field('Tax ID')).toHaveValue('Our Tax ID');
  await field('Tax ID').fill('MX 77');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Preview a document')]);
  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
  expect((await admin.get('/company')).taxId).toBe('MX 77');
});
