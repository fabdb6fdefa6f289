import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as wait } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from './freePort.js';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_PROJECT = fileURLToPath(new URL('..', import.meta.url));
// These keep Expo from calling out, and from advertising itself on the local network.
const KEEP_LOCAL = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts Metro on the dev entry points, for as long as this process lives, and gives its address. */
export async function startBundler(apiUrl) {
  const port = await freePort(8081);
  const child = spawn(process.execPath, [EXPO, 'start', DEV_PROJECT, '--localhost', '--port', port], {
    env: { API_URL: apiUrl, ...process.env, ...KEEP_LOCAL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  child.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => child.kill());
  return `http://localhost:${port}`;
}

/** Resolves once the browser's bundle is built. */
export async function warmUp(bundlerUrl) {
  let page;
  while (!(page = await fetch(bundlerUrl, { headers: { Accept: 'text/html' } }).catch(() => null))) await wait(300);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  const bundle = await fetch(new URL(script, bundlerUrl));
  const text = await bundle.text();
  if (!bundle.ok) console.error(`The app does not build:\n${text.slice(0, 2000)}`);
}
