import { ensureCompanyDetails, recordStock } from '../../dev/sample/fieldWork.js';
import { saveRoute } from '../../server/features/routes/service.js';
import { act, addDrinksSupplier, addLinkedTeam, SHOP } from '../support/fieldTrade.js';
import { expect, openAs, PHONE, test } from './support/fixtures.js';
import { button, shown } from './support/openVisit.js';

const DATE = '2026-03-10';
const DESK = { width: 1440, height: 900 };

test.use({
  viewport: PHONE,
  permissions: ['geolocation'],
  geolocation: { latitude: SHOP.lat, longitude: SHOP.lng },
  serverOptions: { now: `${DATE}T09:00:00Z` },
});

test("an order taken offline becomes a purchase order in the supplier's inbox and a sale on its dashboard", async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const supplier = await addDrinksSupplier(server);
  const { agent, supervisor, outletId, products } = await addLinkedTeam(server, supplier, { name: 'North' });
  await act(supervisor, (ctx) => {
    ensureCompanyDetails(ctx);
    recordStock(ctx, { productId: products.COLA, qty: 30, minStock: 10, targetStock: 50 });
    saveRoute(ctx, { agentId: agent.ctx.actor.personId, date: DATE, outletIds: [outletId] });
  });
  const shop = page.getByRole('button', { name: SHOP.name });
  const order = page.getByRole('region', { name: 'Order', exact: true });

  await test.step('the agent takes the order with no signal, and it syncs', async () => {
    await openAs(page, agent);
    await expect(shop).toBeVisible();
    await context.setOffline(true);
    await shop.click();
    await button(page, 'Check in').click();
    await button(page, 'Take order').click();
    await button(page.getByRole('group', { name: 'Cola 500 ml, COLA' }), /Type a quantity/).click();
    await page.getByLabel('Number of units').fill('24');
    await button(page, 'Set quantity').click();
    await button(page, 'Review order').click();
    await button(page, 'Submit order').click();
    await expect(order).toContainText(/\$27\.60.*Submitted.*Pending/);
    expect((await supervisor.get('/approvals')).counts.waiting).toBe(0);

    await context.setOffline(false);
    await expect(order).toContainText(/Submitted.*Synced/);
  });

  await test.step('the supervisor approves and delivers it, and buys in what is now short', async () => {
    await page.setViewportSize(DESK);
    await openAs(page, supervisor, '/approvals');
    await expect(order).toContainText('Total$27.60');
    await button(page, 'Approve').click();
    await button(page, 'See orders to deliver').click();
    await button(page, 'Mark delivered').click();
    await expect(shown(page, 'Nothing to deliver')).toBeVisible();

    await shown(page, 'Procurement').click();
    await expect(page.getByRole('textbox', { name: 'Quantity of COLA' })).toHaveValue('44');
    await button(page, 'Send order').click();
    await expect(page.getByText('PO-1 sent to Drinks Co.')).toBeVisible();
  });

  await test.step('the supplier has the purchase order and the sale', async () => {
    await openAs(page, supplier.analyst, '/portal?tab=orders');
    await expect(page.getByRole('row', { name: /PO-1/ })).toContainText(/North.*44.*\$50\.60/);
    await page.goto('/dashboard?from=2026-03&to=2026-03&sku=COLA');
    const stat = (name) => page.getByRole('group', { name, exact: true });
    await expect(shown(stat('Sell-in'), '24')).toBeVisible();
    await expect(stat('Numeric distribution')).toContainText('1 of 2 active outlets');
  });

  await test.step('the agent sees it delivered, with its document', async () => {
    await page.setViewportSize(PHONE);
    await openAs(page, agent, '/orders');
    await expect(shop).toContainText('Delivered');
    await shop.click();
    const [pdf] = await Promise.all([page.waitForEvent('download'), button(page, 'Open or share the PDF').click()]);
    expect(pdf.suggestedFilename()).toBe('Sales order SO-1.pdf');
  });
});
