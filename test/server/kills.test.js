import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { createRandom } from '../../dev/sample/random.js';
import { audit } from '../support/hosting/audit.js';
import { hostTrade } from '../support/hosting/trade.js';
import { createWorkload } from '../support/hosting/workload.js';
import { startProduction } from '../support/production.js';
import { serverFor } from '../support/server.js';

const KILLS = Number(process.env.KILLS ?? 4);
const SEED = Number(process.env.KILL_SEED ?? 1);
// Each kill comes at most this many milliseconds into a write of one kind, and anywhere in the others.
const AIMS = Object.entries({
  publishing: 200,
  sync: 15,
  approvals: 60,
  import: 80,
  photo: 30,
  approval: 10,
  upload: 80,
});

test(`killed ${KILLS} times at work, the server loses no acknowledged write and keeps no half of one`, async (t) => {
  const trade = await hostTrade(t);
  const { writes, steps, run } = createWorkload(trade);
  const random = createRandom(SEED);

  for (let kill = 0; kill < KILLS; kill += 1) {
    const [kind, withinMs] = AIMS[kill % AIMS.length];
    let killed = false;
    async function strike() {
      for (let count = random.integer(1, 3); count > 0; count -= 1) await once(steps, kind);
      await pause(random.integer(0, withinMs));
      killed = true;
      assert.deepEqual(await trade.server.stop('SIGKILL'), [null, 'SIGKILL']);
    }
    await Promise.all([strike(), run(() => killed)]);
    trade.server = await startProduction({ dataDir: trade.dataDir });
    audit(trade.dataDir, writes);
  }

  const acknowledged = writes.filter((write) => write.acknowledged).length;
  assert.ok(acknowledged > 0);
  t.diagnostic(`${acknowledged} writes were acknowledged, and ${writes.length - acknowledged} were cut off`);
});

test('a commit waits for the disk, which a kill alone cannot show', async (t) => {
  const { db } = await serverFor(t);
  const FULL = 2;
  assert.deepEqual([db.value('PRAGMA journal_mode'), db.value('PRAGMA synchronous')], ['wal', FULL]);
});
