import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { createGridEditor } from '../services/store/gridEditor';
import { useKept } from './useKept';
import { useRead, useReadKey } from './useRead';

const COLLEAGUES_CHANGES_MS = 30_000;

export const useGrid = ({ path, unpack }, options) =>
  useRead(path, {}, { unpack, refetchInterval: COLLEAGUES_CHANGES_MS, ...options });

/** A grid's cell editor. What it could not save is kept with the cached reads, and so outlives the app. */
export function useGridEditor(grid) {
  const { api } = useSession();
  const { watchConnection } = useDevice();
  const queryClient = useQueryClient();
  const gridKey = useReadKey(grid.path);
  const [unsaved, keepUnsaved] = useKept(`unsaved ${grid.path}`);
  const [editor] = useState(() => createGridEditor(grid, { api, queryClient, gridKey, unsaved }));

  useEffect(() => editor.watchUnsaved(keepUnsaved), [editor, keepUnsaved]);
  useEffect(() => editor.start(), [editor]);
  useEffect(
    () => watchConnection((online) => online && editor.status() === 'unsaved' && editor.retry()),
    [editor, watchConnection],
  );
  return editor;
}
