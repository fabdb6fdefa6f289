import { after, before } from 'node:test';
import { pino } from 'pino';
import { IN_MEMORY } from '../../dev/server/inMemory.js';
import { createWorkers } from '../../server/workers/pools.js';
import { withoutRateLimits } from './examples/index.js';
import { lightFetch } from './lightFetch.js';
import { startServer } from './server.js';

/** Storage with the real analyser and reader threads, which keep what they have read. Jobs keep nothing, and are slow to get a thread. */
export const ONE_THREAD = {
  startWorkers(services) {
    const { job, draw } = IN_MEMORY.startWorkers(services);
    return { ...createWorkers(services), job, draw };
  },
};

/**
 * One server for all of a file's tests, for thousands of calls. The object that is given is filled in before the first
 * test, with the `server`, its `logged` lines, the `faults()` among them and whatever `furnish(server)` gives.
 */
export function shareServer(furnish, { storage = IN_MEMORY, now = '2026-03-11T12:00:00Z' } = {}) {
  const shared = { logged: [], faults: () => shared.logged.flatMap((line) => JSON.parse(line).err?.stack ?? []) };
  const log = pino({}, { write: (line) => shared.logged.push(line) });
  before(async () => {
    shared.server = await startServer({
      now,
      wrap: withoutRateLimits,
      transport: lightFetch,
      storage: { ...storage, log },
    });
    Object.assign(shared, await furnish?.(shared.server));
  });
  after(() => shared.server.stop());
  return shared;
}
