// Past this, those who have been written wait no longer for those who have not.
const LONGEST_GROUP_MS = 20;

/**
 * Gives `write(work)`, which waits for the write turn, runs `work` all or nothing, and resolves once that is on disk.
 * Works that have waited together share a commit, so a server that falls behind flushes less often and catches up.
 */
export function createWrites(sqlite, takeTurn) {
  const transaction = sqlite.transaction((work) => work());
  const waiting = [];

  function runInSavepoints(group) {
    const deadline = performance.now() + LONGEST_GROUP_MS;
    for (const entry of group) {
      try {
        entry.result = transaction(entry.work);
      } catch (error) {
        // A full disk ends the whole transaction.
        if (!sqlite.inTransaction) throw error;
        entry.failure = { error };
      }
      if (waiting.length > 0 && performance.now() < deadline) group.push(waiting.shift());
    }
  }

  function commitWaiting() {
    const group = waiting.splice(0, 1);
    const [first] = group;
    if (!first) return;
    try {
      transaction.immediate(() => (waiting.length > 0 ? runInSavepoints(group) : (first.result = first.work())));
    } catch (error) {
      for (const entry of group) entry.failure = { error };
    }
    for (const { result, failure, resolve, reject } of group) {
      if (failure) reject(failure.error);
      else resolve(result);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      // Requests that have arrived together are first all read.
      setImmediate(async () => {
        if (waiting.length === 0) return;
        const endTurn = await takeTurn();
        commitWaiting();
        endTurn();
      });
    });
}
