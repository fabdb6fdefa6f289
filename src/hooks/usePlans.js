import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { createPlanEditor } from '../services/store/planEditor';
import { useDownload } from './useDownload';
import { useRead, useReadKey } from './useRead';

const GRID = '/plans/grid';
const COLLEAGUES_CHANGES_MS = 30_000;

export const usePlanGrid = () => useRead(GRID, {}, { refetchInterval: COLLEAGUES_CHANGES_MS });

export const usePastPlans = ({ from, to, isPast }) => useRead('/plans/past', { from, to }, { enabled: isPast });

export const usePlanExport = ({ isPast }) => useDownload(isPast ? '/plans/past/export' : '/plans/export');

/** The grid's cell editor. What it could not save is kept with the cached reads, and so outlives the app. */
export function usePlanEditor() {
  const { api } = useSession();
  const { watchConnection } = useDevice();
  const queryClient = useQueryClient();
  const gridKey = useReadKey(GRID);
  const [unsavedKey] = useState(useReadKey('unsaved plans'));
  const { data: unsaved } = useQuery({ queryKey: unsavedKey, queryFn: skipToken, notifyOnChangeProps: [] });
  const [editor] = useState(() => createPlanEditor({ api, queryClient, gridKey, unsaved }));

  useEffect(
    () => editor.watchUnsaved((drafts) => queryClient.setQueryData(unsavedKey, drafts)),
    [editor, queryClient, unsavedKey],
  );
  useEffect(() => editor.start(), [editor]);
  useEffect(
    () => watchConnection((online) => online && editor.status() === 'unsaved' && editor.retry()),
    [editor, watchConnection],
  );
  return editor;
}
