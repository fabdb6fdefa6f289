import { expect, openAs, test } from './support/fixtures.js';

const BUDGET_KB = 900;
// Only an agent's browser also fetches SQLite.
const DATABASE_ENGINE_KB = 280;

// What the service worker then stores for offline use holds nobody up, and is not counted.
test.use({ serviceWorkers: 'block' });

const FIRST_SCREENS = {
  Shelfward: async () => ({ token: '' }),
  Dashboard: async (server) => (await server.addSupplier()).analyst,
  Settings: async (server) => (await server.addSupplier()).admin,
  Team: async (server) => (await server.addDistributor()).supervisor,
  Today: async (server) => (await server.addDistributor()).addMember('agent'),
};

for (const [heading, personOn] of Object.entries(FIRST_SCREENS)) {
  const budget = BUDGET_KB + (heading === 'Today' ? DATABASE_ENGINE_KB : 0);

  test(`a first visit that opens on ${heading} downloads at most ${budget} KB`, async ({ page, server }) => {
    const sizes = [];
    page.on('requestfinished', (request) => sizes.push(request.sizes()));
    await openAs(page, await personOn(server));
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await page.waitForLoadState('networkidle');

    const bytes = (await Promise.all(sizes)).reduce((total, { responseBodySize }) => total + responseBodySize, 0);
    expect(bytes).toBeGreaterThan(100_000);
    expect(bytes).toBeLessThanOrEqual(budget * 1000);
  });
}
