import path from 'node:path';
import { setImmediate as afterPendingWork } from 'node:timers/promises';
import { createMedia } from './adapters/media.js';
import { openDatabase } from './db/connection.js';
import { claimDataFolder, DATABASE_FILE } from './db/dataFolder.js';
import { migrate } from './db/migrate.js';
import { createTokens } from './features/auth/tokens.js';
import { startFeatures } from './features/index.js';
import { createWorkers } from './workers/pools.js';

export { DATABASE_FILE };

/** Opens the data folder and gives what every request's `ctx` is made from. `close()` releases it all. */
export async function openServices({
  settings,
  mail,
  clock,
  log,
  databaseFile = path.join(settings.dataDir, DATABASE_FILE),
  startWorkers = createWorkers,
}) {
  const release = claimDataFolder(settings.dataDir);
  const media = createMedia(settings.dataDir);
  media.clearIncoming();
  const db = openDatabase(databaseFile);
  migrate(db);
  const workers = startWorkers({ db, media });
  const tokens = await createTokens(settings.tokenSecret);

  async function close() {
    await workers.close();
    // Writes that have just been asked for join the queue first.
    await afterPendingWork();
    await db.takeTurn();
    db.close();
    release();
  }

  const services = { db, media, workers, tokens, mail, clock, log, publicUrl: settings.publicUrl, close };
  await startFeatures({ ...services, now: clock() });
  // A full sync takes 500 savepoints and changes some 15 MB of pages. Neither should spill to disk before its commit.
  db.exec('PRAGMA temp_store = MEMORY; PRAGMA cache_size = -48000');
  return services;
}
