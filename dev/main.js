import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { pino } from 'pino';
import { SIGN_IN } from '../domain/signIn.js';
import { createApp } from '../server/app.js';
import { openServices } from '../server/services.js';
import { addSampleTrade } from './sample/index.js';
import { startBundler, warmUp } from './server/bundler.js';
import { devPage } from './server/devPage.js';
import { createFaultSwitch } from './server/faultSwitch.js';
import { freePort } from './server/freePort.js';
import { IN_MEMORY } from './server/inMemory.js';
import { createMailbox } from './server/mailbox.js';

const { values: options } = parseArgs({
  options: {
    data: { type: 'string', default: fileURLToPath(new URL('../.dev-data', import.meta.url)) },
    bundler: { type: 'string' },
    memory: { type: 'boolean' },
  },
});

function secretIn(folder) {
  const file = path.join(folder, 'token-secret');
  mkdirSync(folder, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

if (options.memory) {
  options.data = mkdtempSync(path.join(tmpdir(), 'shelfward-'));
  process.on('exit', () => rmSync(options.data, { recursive: true, force: true }));
}

const port = Number(process.env.PORT) || (await freePort(4000));
const publicUrl = `http://localhost:${port}`;
const bundlerUrl = options.bundler ?? (await startBundler(`${publicUrl}/api`));
const bundled = warmUp(bundlerUrl);

const services = await openServices({
  settings: { publicUrl, dataDir: options.data, tokenSecret: secretIn(options.data) },
  mail: createMailbox(),
  clock: () => new Date(),
  log: pino({ level: 'warn' }),
  ...(options.memory && IN_MEMORY),
});
if (!services.db.value('SELECT 1 FROM organisations')) {
  console.log('Making the sample trade…');
  await addSampleTrade(services);
}

const isServers = (pathname) => pathname.startsWith('/api/') || pathname.startsWith(SIGN_IN.pagePath);
const toBundler = createProxyMiddleware({
  target: bundlerUrl,
  ws: true,
  pathFilter: (pathname) => !isServers(pathname),
});
const faults = createFaultSwitch();
const app = express()
  .use('/dev', devPage(services, faults))
  .use('/api', faults.middleware)
  .use(toBundler)
  .use(createApp(services));
await once(app.listen(port, '127.0.0.1'), 'listening');

console.log('Building the app…');
await bundled;
console.log(`Shelfward is ready at ${publicUrl}`);
