import { SIGN_IN } from '../../domain/signIn.js';
import { codeIn } from '../support/client.js';
import { expect, test } from './support/fixtures.js';

// Runs in the page.
function blockLeaving() {
  globalThis.blocked = [];
  globalThis.navigation.addEventListener('navigate', (event) => {
    if (event.destination.sameDocument) return;
    event.preventDefault();
    globalThis.blocked.push(event.destination.url);
  });
}

test('where the browser will not open the app by itself, Continue opens it', async ({ page, server }) => {
  const email = 'on.android@example.com';
  const fromApp = { codeChallenge: 'c'.repeat(43), redirectUri: SIGN_IN.phoneRedirectUri, state: 's' };
  const blocked = () => page.evaluate(() => globalThis.blocked);
  await page.goto(`${SIGN_IN.pagePath}?${new URLSearchParams(fromApp)}`);
  await page.evaluate(blockLeaving);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(codeIn(server.mail.lastTo(email)));
  await expect.poll(blocked).toEqual([expect.stringMatching(/^shelfward:\/\/signed-in\?code=/)]);

  const [link] = await blocked();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect.poll(blocked).toEqual([link, link]);
});
