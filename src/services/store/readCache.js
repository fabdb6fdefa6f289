import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

// Raise this when a reply changes shape: what was kept in the old shape is then fetched anew.
const FORMAT_VERSION = 2;
const KEPT_READS = 50;
const SAVE_DELAY_MS = 300;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Offline, a read must fail rather than wait, so that the screen can say so.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        staleTime: 5000,
        retry: (failures, error) => error.status >= 500 && failures < 1,
      },
      // Nothing looks at a write once its screen has gone, so it is not kept for the usual five minutes.
      mutations: { networkMode: 'always', gcTime: 200 },
    },
  });
}

// What someone typed is nowhere else, so neither newer reads nor a new format may push it out.
const isTyped = ({ meta, state }) => Boolean(meta?.typed && state.data);

function forgetOldReads(cache) {
  const reads = cache.getAll().filter((query) => !isTyped(query));
  const newestFirst = reads.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of newestFirst.slice(KEPT_READS)) if (query.getObserversCount() === 0) cache.remove(query);
}

function serialise(client) {
  const shouldDehydrateQuery = ({ state, meta }) => state.data !== undefined && meta?.keep !== false;
  const { queries } = dehydrate(client, { shouldDehydrateQuery });
  // What comes back from storage is shown at once and always refreshed.
  const kept = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return JSON.stringify({
    version: FORMAT_VERSION,
    queries: queries.map((query) => ({ ...query, state: { ...query.state, ...kept } })),
  });
}

/** Fills `client` with what the person last read on this device. A copy that cannot be read is just not used. */
export async function restoreReads(client, storage, personId) {
  try {
    const saved = JSON.parse(await storage.get(personId));
    if (saved) hydrate(client, saved.version === FORMAT_VERSION ? saved : { queries: saved.queries.filter(isTyped) });
  } catch (error) {
    console.warn(error);
  }
}

/** Saves the latest reads as they arrive. Gives the function that stops it. */
export function keepReads(client, storage, personId) {
  let timer = null;
  let lastSaved = null;
  let stopped = false;

  // Saving must not undo what another browser tab has typed or cleared.
  async function adoptTyped() {
    const stored = await storage.get(personId);
    if (!stored || stored === lastSaved) return;
    hydrate(client, { queries: JSON.parse(stored).queries.filter(({ meta }) => meta?.typed) });
  }

  async function save() {
    timer = null;
    await adoptTyped().catch(console.warn);
    if (stopped) return;
    forgetOldReads(client.getQueryCache());
    lastSaved = serialise(client);
    storage.set(personId, lastSaved).catch(console.warn);
  }
  const unsubscribe = client.getQueryCache().subscribe(({ action }) => {
    if (action?.type === 'success') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
