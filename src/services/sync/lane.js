const FIRST_TIMEOUT_MS = 30_000;
const LONGEST_TIMEOUT_MS = 240_000;

/**
 * Runs `pass({timeout})` one at a time. Asking during a pass brings one more after it. A pass that follows a timed-out one
 * gets longer, so that a slow line gets there in the end. `run()` gives the error that stopped it, or null.
 */
export function createLane(pass) {
  let running = null;
  let wanted = false;
  let timeout = FIRST_TIMEOUT_MS;

  async function drain() {
    const startedAt = Date.now();
    try {
      while (wanted) {
        wanted = false;
        await pass({ timeout });
      }
      timeout = FIRST_TIMEOUT_MS;
      return null;
    } catch (error) {
      if (Date.now() - startedAt >= timeout) timeout = Math.min(timeout * 2, LONGEST_TIMEOUT_MS);
      return error;
    } finally {
      running = null;
    }
  }

  return function run() {
    wanted = true;
    return (running ??= drain());
  };
}
