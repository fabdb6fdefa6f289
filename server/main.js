import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createSmtpMail } from './adapters/smtp.js';
import { createApp } from './app.js';
import { isBuilt, NOT_BUILT, serveBuiltApp } from './http/builtApp.js';
import { openServices } from './services.js';
import { readSettings } from './settings.js';

const BUILT_APP = fileURLToPath(new URL('../dist', import.meta.url));

function createServer(tls, app) {
  if (!tls) return http.createServer(app);
  return https.createServer({ cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) }, app);
}

async function start() {
  const settings = readSettings(process.env);
  const log = pino();
  const services = await openServices({ settings, mail: createSmtpMail(settings), clock: () => new Date(), log });
  const app = createApp(services, { browserApp: serveBuiltApp(BUILT_APP), trustProxy: settings.trustProxy });
  const server = createServer(settings.tls, app).listen(settings.port, settings.host);
  await once(server, 'listening');

  if (!isBuilt(BUILT_APP)) log.warn(NOT_BUILT);
  log.info({ port: server.address().port }, `Shelfward is ready at ${settings.publicUrl}`);

  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => server.close(() => services.close()));
}

try {
  await start();
} catch (error) {
  console.error(`Shelfward cannot start. ${error.message}`);
  process.exit(1);
}
