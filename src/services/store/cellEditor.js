import { createCellDrafts, isTroubled, sameDrafts } from './cellDrafts.js';
import { createCellSaver } from './cellSaver.js';

const TYPING_PAUSE_MS = 1000;
const UNDO_STEPS = 100;

/**
 * The editing of a grid whose cells save by themselves. A cell is `{row, column}`, `read(cell)` gives its stored value,
 * and an entry is a cell with either a `value`, or a `problem` and the `text` that has it.
 *
 * A draft goes typing → waiting → saving → saved, or stops at invalid, failed or conflict until the user settles it.
 * It is `open` while its cell is being typed in. `seen` is the stored value that the user started from.
 */
export function createCellEditor({ read, send, batchSize, unsaved = [] }) {
  const drafts = createCellDrafts();
  const saver = createCellSaver(drafts, { send, batchSize });
  let steps = [];
  let pause = null;
  unsaved.forEach((draft) => drafts.put({ ...draft, open: false }));

  function valueOf(cell) {
    const draft = drafts.get(cell);
    return draft && !draft.problem ? draft.value : read(cell);
  }

  const draftOf = (entry) => ({ ...entry, seen: drafts.get(entry) ? drafts.get(entry).seen : read(entry) });
  const queue = (draft) => drafts.put({ ...draft, state: draft.problem ? 'invalid' : 'waiting' });

  function remember(changes) {
    const step = changes.filter(({ problem, value, before }) => problem || value !== before);
    if (step.length > 0) steps = [...steps.slice(1 - UNDO_STEPS), step];
    return step;
  }

  function restore({ row, column, before }) {
    const draft = drafts.get({ row, column });
    const neverStored = draft && (draft.state === 'conflict' || (draft.seen === before && !saver.isBusy()));
    if (neverStored) drafts.drop(draft);
    else queue(draftOf({ row, column, value: before }));
  }

  function submit(cell) {
    if (drafts.get(cell)?.state === 'typing') queue(drafts.get(cell));
    saver.flush();
  }

  return {
    ...drafts.view,
    valueOf,
    retry: saver.retry,
    canUndo: () => steps.length > 0,
    isEmpty: (cell) => valueOf(cell) === null && !drafts.get(cell)?.problem,

    /** Sends what was left unsaved. Gives the function that stops further tries. */
    start() {
      if (unsaved.length > 0) saver.retry();
      return saver.start();
    },

    /** Calls `keep` with what a later editor should be given as `unsaved`. Gives the function that stops it. */
    watchUnsaved(keep) {
      let kept = unsaved;
      return drafts.view.subscribe(() => {
        const retried = ['waiting', 'saving']
          .flatMap(drafts.inState)
          .flatMap((draft) => (draft.error ? [{ ...draft, state: 'failed' }] : []));
        const left = [...drafts.view.troubles(), ...retried];
        if (!sameDrafts(left, kept)) keep((kept = left));
      });
    },

    type(entry) {
      const draft = drafts.get(entry);
      const before = draft?.open ? draft.before : valueOf(entry);
      drafts.put({ ...draftOf(entry), before, open: true, state: 'typing' });
      drafts.publish();
      clearTimeout(pause);
      pause = setTimeout(() => submit(entry), TYPING_PAUSE_MS);
    },

    leave(cell) {
      const draft = drafts.get(cell);
      if (!draft?.open) return;
      clearTimeout(pause);
      drafts.put({ ...draft, open: false });
      if (!draft.problem) remember([draft]);
      saver.forgetSavedSoon();
      submit(cell);
    },

    /** Puts back what the cell held before it was typed in, even if a pause has saved some of the typing. */
    revert(cell) {
      const draft = drafts.get(cell);
      if (!draft?.open && !isTroubled(draft)) return;
      if (draft.open) restore(draft);
      else drafts.drop(draft);
      saver.flush();
    },

    /** Enters many cells as one step, and gives that step for `undo`. */
    enter(entries) {
      const step = remember(entries.map((entry) => ({ ...entry, before: valueOf(entry) })));
      entries.forEach((entry) => queue(draftOf(entry)));
      saver.flush();
      return step;
    },

    /** Takes a step back, except in cells that have changed since. Gives how many cells it changed. */
    undo(step = steps.at(-1) ?? []) {
      steps = steps.filter((other) => other !== step);
      const untouched = step.filter((entry) =>
        entry.problem ? drafts.get(entry)?.text === entry.text : valueOf(entry) === entry.value,
      );
      untouched.forEach(restore);
      saver.flush();
      return untouched.length;
    },

    /** Saves conflicting drafts over the values that the user has now been shown. */
    overwrite(conflicts) {
      for (const { row, column, value, theirs } of conflicts) queue({ row, column, value, seen: theirs.value });
      saver.flush();
    },

    discard(cells) {
      cells.forEach(drafts.drop);
      drafts.publish();
    },
  };
}
