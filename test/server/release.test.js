import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { newPath, pathsIn } from '../support/hosting/folders.js';
import { startProduction } from '../support/production.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const ENTRY_POINTS = /(server\/main|workers\/(thread|checkpointer)|public\/page)\.js$/;

/** The server's own folders, among the production dependencies and nothing else. */
function makeRelease() {
  const release = newPath();
  for (const name of ['package.json', 'server', 'domain', 'scripts']) {
    cpSync(path.join(ROOT, name), path.join(release, name), { recursive: true });
  }
  for (const name of Object.keys(JSON.parse(readFileSync(path.join(ROOT, 'package.json'))).dependencies)) {
    const [installed, link] = [ROOT, release].map((folder) => path.join(folder, 'node_modules', name));
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(installed, link);
  }
  return release;
}

test('npm start and npm run backup need no development package or folder, and a signal to npm stops it', async (t) => {
  const cwd = makeRelease();
  // Workers load some modules only when they are first needed.
  for (const file of pathsIn(path.join(cwd, 'server'))) {
    if (file.endsWith('.js') && !ENTRY_POINTS.test(file)) await import(pathToFileURL(file));
  }

  const env = { PATH: process.env.PATH, DATA_DIR: newPath(), npm_config_update_notifier: 'false' };
  const server = await startProduction({ env, cwd, command: ['npm', 'start'] });
  t.after(() => server.stop());
  assert.equal((await (await server.signIn('ana@example.com')).get('/me')).email, 'ana@example.com');
  assert.match(await (await fetch(server.url)).text(), /npm run build/);

  const backUpTo = (folder) => execFileSync('npm', ['run', 'backup', '--', folder], { cwd, env });
  backUpTo('running');
  assert.deepEqual(await server.stop(), [0, null]);
  assert.match(server.output(), /is stopping/);
  backUpTo('stopped');
  for (const folder of ['running', 'stopped']) assert.deepEqual(readdirSync(path.join(cwd, folder)), ['shelfward.db']);
});
