import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createSmtpMail } from './adapters/smtp.js';
import { createApp } from './app.js';
import { isBuilt, NOT_BUILT, serveBuiltApp } from './http/builtApp.js';
import { listen } from './http/listener.js';
import { openServices } from './services.js';
import { readSettings } from './settings.js';

const BUILT_APP = fileURLToPath(new URL('../dist', import.meta.url));
const STOPPING_SECONDS = 20;

function openLog() {
  // A log on a full disk loses its lines, and must not take the server with it.
  process.stdout.on('error', () => {});
  return pino(process.stdout);
}

async function stop(listener, { workers, log, close }) {
  setTimeout(() => {
    log.warn(`Work that was unfinished after ${STOPPING_SECONDS} seconds is cut off`);
    process.exit(1);
  }, STOPPING_SECONDS * 1000);
  const answered = listener.finish();
  log.info('Shelfward is stopping');
  await answered;
  await workers.finishJobs();
  await close();
  process.exit(0);
}

async function start() {
  const settings = readSettings(process.env);
  const log = openLog();
  const services = await openServices({ settings, mail: createSmtpMail(settings), clock: () => new Date(), log });
  const app = createApp(services, { browserApp: serveBuiltApp(BUILT_APP), trustProxy: settings.trustProxy });
  const listener = await listen(app, settings);

  // A signal often comes twice: from the terminal or service manager, and passed on by npm.
  let stopping;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (stopping ??= stop(listener, services)));

  if (!isBuilt(BUILT_APP)) log.warn(NOT_BUILT);
  log.info({ port: listener.port }, `Shelfward is ready at ${settings.publicUrl}`);
}

// What the server writes is for its own user alone.
process.umask(0o077);
try {
  await start();
} catch (error) {
  console.error(`Shelfward cannot start. ${error.message}`);
  process.exit(1);
}
