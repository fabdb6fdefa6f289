import { createListeners } from '../../utils/listeners.js';

const TROUBLES = ['conflict', 'failed', 'invalid'];

export const isTroubled = (draft) => TROUBLES.includes(draft?.state);
export const sameDrafts = (a, b) => a.length === b.length && a.every((draft, at) => draft === b[at]);

/**
 * What has been typed into a grid, by `{row, column}`, as a store to subscribe to. A row's drafts are one object that
 * changes only when one of them does, so a keystroke redraws one row.
 */
export function createCellDrafts() {
  const rows = new Map();
  const listeners = createListeners();
  let troubles = [];
  let status = 'idle';

  const all = () => [...rows.values()].flatMap(Object.values);

  function publish() {
    const drafts = all();
    const troubled = drafts.filter(isTroubled);
    if (!sameDrafts(troubled, troubles)) troubles = troubled;
    if (troubled.length > 0) status = 'unsaved';
    else status = drafts.some(({ state }) => state !== 'saved') ? 'saving' : 'saved';
    listeners.notify();
  }

  return {
    get: ({ row, column }) => rows.get(row)?.[column],
    inState: (state) => all().filter((draft) => draft.state === state),
    put: (draft) => rows.set(draft.row, { ...rows.get(draft.row), [draft.column]: draft }),
    drop({ row, column }) {
      const { [column]: dropped, ...others } = rows.get(row) ?? {};
      if (Object.keys(others).length > 0) rows.set(row, others);
      else rows.delete(row);
    },
    publish,

    view: {
      ofRow: (row) => rows.get(row),
      troubles: () => troubles,
      status: () => status,
      subscribe: listeners.subscribe,
    },
  };
}
