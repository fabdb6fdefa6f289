import { createListeners } from '../../utils/listeners.js';
import { createLane } from './lane.js';
import { sendPhotos } from './sendPhotos.js';
import { sendRecords } from './sendRecords.js';

/** Moves a store's outbox to the server and the server's changes back. Photos never hold up the other records. */
export function createSyncEngine({ store, api, lastSyncAt = null, onSynced }) {
  const link = { store, api, deliveredPhotos: new Map(), wantedHistories: new Set() };
  const listeners = createListeners();
  let status = { syncing: false, connected: true, failure: null, lastSyncAt };
  let runs = 0;
  let stopped = false;

  function show(change) {
    status = { ...status, ...change };
    listeners.notify();
  }

  const runRecords = createLane(async (options) => {
    if (stopped) return;
    await sendRecords(link, options);
    show({ failure: null, lastSyncAt: store.clock().toISOString() });
    onSynced?.(status.lastSyncAt);
  });
  const runPhotos = createLane(async (options) => stopped || sendPhotos(link, options, runRecords));

  async function runBothLanes() {
    const failure = (await runRecords()) ?? (await runPhotos());
    return link.deliveredPhotos.size > 0 ? ((await runRecords()) ?? failure) : failure;
  }

  return {
    getStatus: () => status,
    subscribe: listeners.subscribe,

    /** Sends all that is waiting. Gives the error that stopped it, or null. */
    async sync() {
      runs += 1;
      show({ syncing: true });
      const failure = await runBothLanes();
      runs -= 1;
      show({ syncing: runs > 0, failure });
      return failure;
    },

    /** Has the next sync bring an outlet's latest visits and orders. */
    wantHistory(outletId) {
      link.wantedHistories.delete(outletId);
      link.wantedHistories.add(outletId);
    },
    setConnected: (connected) => show({ connected }),
    stop() {
      stopped = true;
    },
  };
}
