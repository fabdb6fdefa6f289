import { useSyncExternalStore } from 'react';

/** One row's drafts by column, or undefined. Other rows' changes do not redraw it. */
export const useRowDrafts = (editor, row) => useSyncExternalStore(editor.subscribe, () => editor.ofRow(row));

/** The drafts that are invalid, failed to save or conflict with someone else's. */
export const useTroubles = (editor) => useSyncExternalStore(editor.subscribe, editor.troubles);

/** 'idle' before the first edit, then 'saving', 'saved' or 'unsaved'. */
export const useSaveStatus = (editor) => useSyncExternalStore(editor.subscribe, editor.status);

export const useCanUndo = (editor) => useSyncExternalStore(editor.subscribe, editor.canUndo);
