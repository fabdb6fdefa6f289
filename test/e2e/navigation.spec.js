import { giveProduct } from '../support/partners.js';
import { expect, openAs, test } from './support/fixtures.js';
import { addTeamInShop, button } from './support/openVisit.js';

test.use({ viewport: { width: 1440, height: 900 } });

test('the keyboard’s focus moves into each screen that opens, and Back returns it', async ({ page, server }) => {
  const team = await addTeamInShop(server);
  const tab = (name) => page.getByRole('tab', { name });
  const title = (name) => page.getByRole('heading', { name, level: 1 });
  await openAs(page, team.agent, '/today');

  await tab('Outlets').press('Enter');
  await expect(title('Outlets')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Add outlet')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(title('New outlet')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Add outlet')).toBeFocused();

  await page.getByRole('navigation').getByRole('button').press('Enter');
  await expect(title('Account')).toBeFocused();
  await tab('Orders').press('Enter');
  await expect(title('Account')).toHaveCount(0);
  await expect(title('Orders')).toBeFocused();
});

test('an admin’s form keeps what was typed while Account covers it', async ({ page, server }) => {
  const supplier = await server.addSupplier();
  const productId = await giveProduct(supplier, 'COLA');
  const firstField = page.getByRole('textbox').first();

  for (const path of [`/settings/products/${productId}`, '/settings/links/new']) {
    await openAs(page, supplier.admin, path);
    await firstField.fill('Typed');
    await page.getByRole('navigation').getByRole('button').click();
    await expect(page.getByText('Admin · Supplier')).toBeVisible();
    await button(page, 'Back').click();
    await expect(firstField).toHaveValue('Typed');
  }
});
