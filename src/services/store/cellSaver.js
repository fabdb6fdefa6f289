import { isRefusal } from '../../utils/outage.js';

const RETRY_MS = 10_000;
const SHOW_SAVED_MS = 2500;

/**
 * Sends waiting drafts, one request at a time. `send(drafts)` saves all or none, and gives the cells that someone else
 * has changed, as `{row, column, theirs}`.
 */
export function createCellSaver(drafts, { send, batchSize }) {
  const timers = {};
  let busy = false;
  let stopped = false;

  function later(name, work, delay) {
    clearTimeout(timers[name]);
    if (!stopped) timers[name] = setTimeout(work, delay);
  }

  function forgetSaved() {
    for (const draft of drafts.inState('saved')) if (!draft.open) drafts.drop(draft);
    drafts.publish();
  }
  const forgetSavedSoon = () => later('forget', forgetSaved, SHOW_SAVED_MS);

  // A draft that was edited again while its request was out is no longer 'saving', and so keeps its newer state.
  function move(from, changes) {
    for (const draft of drafts.inState(from)) drafts.put({ ...draft, ...changes });
  }

  function settle(batch, conflicts) {
    for (const { theirs, ...cell } of conflicts) {
      if (drafts.get(cell)?.state === 'saving') drafts.put({ ...drafts.get(cell), state: 'conflict', theirs });
    }
    if (conflicts.length > 0) return move('saving', { state: 'waiting' });

    for (const sent of batch) if (drafts.get(sent)) drafts.put({ ...drafts.get(sent), seen: sent.value });
    move('saving', { state: 'saved' });
    return forgetSavedSoon();
  }

  async function flush() {
    const batch = busy ? [] : drafts.inState('waiting').slice(0, batchSize);
    for (const draft of batch) drafts.put({ ...draft, state: 'saving' });
    drafts.publish();
    if (batch.length === 0) return;

    busy = true;
    try {
      settle(batch, await send(batch));
    } catch (error) {
      move('saving', { state: 'failed', error });
      if (!isRefusal(error)) later('retry', retry, RETRY_MS);
    }
    busy = false;
    await flush();
  }

  function retry() {
    move('failed', { state: 'waiting' });
    return flush();
  }

  /** Gives the function that stops its timers. */
  function start() {
    stopped = false;
    return () => {
      stopped = true;
      Object.values(timers).forEach((timer) => clearTimeout(timer));
    };
  }

  return { flush, retry, start, forgetSavedSoon, isBusy: () => busy };
}
