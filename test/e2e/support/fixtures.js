import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { serveBuiltApp } from '../../../server/http/builtApp.js';
import { codeIn } from '../../support/client.js';
import { startServer } from '../../support/server.js';

export const BUILT_APP = process.env.BUILT_APP ?? fileURLToPath(new URL('../../../dist', import.meta.url));

export const PHONE = { width: 390, height: 844 };

/** Each test has its own empty `server` with the production build, and fails on any error in the page's console. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startServer({ browserApp: serveBuiltApp(BUILT_APP), ...serverOptions });
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async page({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each refused or failed request, which some tests bring about.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Opens `path` with the token of one of the server's people already stored. */
export async function openAs(page, person, path = '/') {
  await page.goto('/api/health');
  await page.evaluate((token) => localStorage.setItem('shelfward.token', token), person.token);
  await page.goto(path);
}

/** Signs in from the welcome screen, by the mailed code. */
export async function signInByMail(page, server, email) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(codeIn(server.mail.lastTo(email)));
}

export async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a file/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
