const AFTER_WRITE_MS = 800;
const FIRST_RETRY_MS = 3000;
const RESTING_MS = 60_000;

/** Syncs soon after a write, on reconnecting and every minute, and after a failure sooner at first. */
export function scheduleSync({ engine, store, watchConnection }) {
  let timer = null;
  let isDueSoon = false;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  function syncIn(delayMs) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(syncNow, delayMs);
  }

  async function syncNow() {
    clearTimeout(timer);
    isDueSoon = false;
    const failure = await engine.sync();
    if (!isDueSoon) syncIn(failure ? retryMs : RESTING_MS);
    retryMs = failure ? Math.min(retryMs * 2, RESTING_MS) : FIRST_RETRY_MS;
    return failure;
  }

  function syncSoon() {
    if (isDueSoon || !engine.getStatus().connected) return;
    isDueSoon = true;
    syncIn(AFTER_WRITE_MS);
  }

  store.onWrite(syncSoon);
  const stopWatching = watchConnection((connected) => {
    const isBack = connected && !engine.getStatus().connected;
    engine.setConnected(connected);
    if (isBack) syncNow();
  });
  syncNow();

  return {
    syncNow,
    syncSoon,
    stop() {
      stopped = true;
      clearTimeout(timer);
      stopWatching();
      engine.stop();
    },
  };
}
