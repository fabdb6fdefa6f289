import path from 'node:path';
import { openSync } from 'fontkit';
import { BUILT_APP, expect, openAs, test } from './support/fixtures.js';

const BUDGET_KB = 900;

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
  test(`a first visit that opens on ${heading} downloads at most ${BUDGET_KB} KB, with every icon`, async ({
    page,
    server,
  }) => {
    const sizes = [];
    page.on('requestfinished', (request) => sizes.push(request.sizes()));
    await openAs(page, await personOn(server));
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await page.waitForLoadState('networkidle');

    const bytes = (await Promise.all(sizes)).reduce((total, { responseBodySize }) => total + responseBodySize, 0);
    console.log(`${heading}: ${Math.round(bytes / 1000)} KB`);
    expect(bytes).toBeGreaterThan(100_000);
    expect(bytes).toBeLessThanOrEqual(BUDGET_KB * 1000);

    const font = openSync(path.join(BUILT_APP, 'icons.woff2'));
    const icons = (await page.locator('body').innerText()).match(/\p{Private_Use}/gu);
    expect(icons.filter((icon) => !font.hasGlyphForCodePoint(icon.codePointAt(0)))).toEqual([]);
  });
}
