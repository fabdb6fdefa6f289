import AsyncStorage from '@react-native-async-storage/async-storage';
import { toHex } from '../../utils/ids.js';
import { readDatabase } from '../store/database.js';
import { openFieldStore } from '../store/fieldStore.js';
import { createQueue } from '../store/queue.js';
import { createSyncEngine } from './engine.js';
import { scheduleSync } from './schedule.js';

const LAST_SYNC = 'shelfward.lastSync.';

// One agent's database is closed before the next is opened.
const inTurn = createQueue();

// A hash, since the browser's SQLite takes only short file names.
async function ownerName({ crypto }, { personId, orgId }) {
  return toHex(await crypto.sha256(new TextEncoder().encode(`${personId} ${orgId}`))).slice(0, 24);
}

/** Removes what an earlier user of this device has left, unless some of it is unsent. */
async function clearAway({ databases, photoFiles }, owner) {
  const sqlite = await databases.open(`${owner}.db`);
  try {
    const { kept, queued } = await readDatabase(sqlite);
    if (queued.length > 0 || kept.some(([kind]) => kind === 'loss')) return;
    for (const [, { localUri }] of kept) if (localUri) await photoFiles(owner).remove(localUri);
  } finally {
    await sqlite.closeAsync();
  }
  await databases.remove(`${owner}.db`);
  await AsyncStorage.removeItem(LAST_SYNC + owner);
}

async function open(device, { personId, orgId, api }) {
  const owner = await ownerName(device, { personId, orgId });
  const key = LAST_SYNC + owner;
  const otherKeys = (await AsyncStorage.getAllKeys()).filter((other) => other.startsWith(LAST_SYNC) && other !== key);
  for (const other of otherKeys) await clearAway(device, other.slice(LAST_SYNC.length)).catch(console.warn);

  const store = await openFieldStore({
    sqlite: await device.databases.open(`${owner}.db`),
    photoFiles: device.photoFiles(owner),
    agentId: personId,
    randomBytes: device.crypto.randomBytes,
  });
  const onSynced = (at) => AsyncStorage.setItem(key, at).catch(console.warn);
  const engine = createSyncEngine({ store, api, lastSyncAt: await AsyncStorage.getItem(key), onSynced });
  const { stop, ...schedule } = scheduleSync({ engine, store, watchConnection: device.watchConnection });
  function close() {
    stop();
    return store.close();
  }
  return { store, engine, ...schedule, close };
}

/** Opens the signed-in agent's store and starts syncing it. Gives the promise of it, `opened`, and the way to `close` it. */
export function openFieldWork(device, session, onBlocked) {
  const reserved = device.databases.reserve?.(onBlocked);
  const opened = inTurn(async () => {
    await reserved;
    return open(device, session);
  });
  return { opened, close: () => inTurn(async () => (await opened).close()).catch(console.warn) };
}
