import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { pathsIn } from '../support/hosting/folders.js';
import { addReporter } from '../support/reports.js';
import { CODE_IN_VIEW, test } from './support/camera.js';
import { BUILT_APP, expect, openAs, signInByMail } from './support/fixtures.js';
import { addTeamInShop, button, openVisit, shown } from './support/openVisit.js';

const inProject = (name) => fileURLToPath(new URL(`../../${name}`, import.meta.url));

test('in every role the app asks no other host and breaks no rule of its CSP', async ({ page, context, server }) => {
  test.slow();
  const team = await addTeamInShop(server, { OIL: { name: 'Olive oil', price: 1250, barcode: CODE_IN_VIEW } });
  const { analyst, publish } = await addReporter(server);
  await publish('Date,Outlet code,SKU,Qty\n2024-01,S1,A1,100\n2024-02,S1,A1,110\n2024-03,S1,A1,121');
  const origins = new Set();
  const violations = [];
  context.on('request', (request) => request.url().startsWith('data:') || origins.add(new URL(request.url()).origin));
  await context.exposeFunction('reportViolation', (violation) => violations.push(violation));
  await context.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      window.reportViolation(`${violatedDirective} ${blockedURI}`),
    ),
  );

  await page.goto('/');
  await signInByMail(page, server, 'ana.silva@example.com');
  await expect(button(page, 'Add first organisation')).toBeVisible();

  await context.grantPermissions(['camera']);
  await openVisit(page, team);
  const sheet = page.getByRole('dialog');
  await button(page, /^Shelf/).click();
  await button(sheet, 'Take photo').click();
  await expect(shown(sheet, '1 of 10')).toBeVisible();
  await button(sheet, 'Done').click();
  await button(page, 'Take order').click();
  await button(page, 'Scan barcodes').click();
  await expect(sheet).toContainText('Olive oil');

  const tabs = page.getByRole('navigation').getByRole('tab');
  const starts = [
    [team.agent, '/outlets/new'],
    [team.supervisor, `/team/${team.agent.user.id}`],
    [analyst, '/dashboard?from=2024-01&to=2024-03'],
    [team.admin, '/settings/outlets/new'],
  ];
  for (const [person, start] of starts) {
    await openAs(page, person, start);
    await page.waitForLoadState('networkidle');
    await tabs.first().waitFor();
    for (const tab of await tabs.all()) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    }
  }

  expect({ origins: [...origins], violations }).toEqual({ origins: [server.url], violations: [] });
});

const DEV_TEXTS = ['/dev/sign-in', '/dev/shelf', 'Dev GPS', 'Dev camera', '350 m away', 'sample account', 'Brightwell'];

function assertNothingFromDev(folder) {
  function textsIn(where, texts) {
    const code = pathsIn(where).flatMap((file) => (/\.(js|html)$/.test(file) ? readFileSync(file, 'utf8') : []));
    return texts.filter((text) => code.some((each) => each.includes(text)));
  }
  expect(textsIn(inProject('dev'), DEV_TEXTS)).toEqual(DEV_TEXTS);
  expect(textsIn(folder, ['Scan barcodes', ...DEV_TEXTS])).toEqual(['Scan barcodes']);
}

test('the browser bundle holds nothing from dev/', () => assertNothingFromDev(BUILT_APP));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds nothing from dev/`, () => {
    test.skip(!existsSync(inProject('.expo/phones')), 'Run "npm run build:phones" first');
    assertNothingFromDev(inProject(`.expo/phones/_expo/static/js/${platform}`));
  });
}
