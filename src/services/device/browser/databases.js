const LOCK = 'shelfward.databases';
// A page that is being reloaded lets go of the lock within this time.
const PATIENCE_MS = 1000;

let reserved = null;

export const databases = {
  /** Only one tab can have SQLite's files, and it has them until it is closed. Another calls `onBlocked`, and waits. */
  async reserve(onBlocked) {
    reserved ??= new Promise((resolve, reject) => {
      navigator.locks.request(LOCK, () => new Promise(() => resolve())).catch(reject);
      // Without this the browser may clear the files, unsent work and all, when it is short of space.
      navigator.storage.persist().catch(console.warn);
    });
    const timer = setTimeout(onBlocked, PATIENCE_MS);
    await reserved.finally(() => clearTimeout(timer));
  },

  open: async (name) => (await import('expo-sqlite')).openDatabaseAsync(name),
  remove: async (name) => (await import('expo-sqlite')).deleteDatabaseAsync(name),
};
