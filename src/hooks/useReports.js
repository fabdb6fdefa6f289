import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useRead, useReadKey } from './useRead';
import { useWrite } from './useWrite';

const REPORT_POLL_MS = 300;
const HISTORY_POLL_MS = 1500;

const isWorking = (report) => report?.state === 'reading' || report?.state === 'publishing';

/** Publishing ends long after its request was answered, and changes every figure when it does. */
function useRefreshAfterPublishing(reports) {
  const queryClient = useQueryClient();
  const publishing = reports.filter((report) => report?.state === 'publishing').length;
  const before = useRef(publishing);
  useEffect(() => {
    if (publishing < before.current) queryClient.invalidateQueries();
    before.current = publishing;
  }, [publishing, queryClient]);
}

export function useReports(filters) {
  const query = useRead('/reports', filters, {
    keepPrevious: true,
    refetchInterval: ({ state }) => state.data?.reports.some(isWorking) && HISTORY_POLL_MS,
  });
  useRefreshAfterPublishing(query.data?.reports ?? []);
  return query;
}

export function useReport(id) {
  const refetchInterval = ({ state }) => isWorking(state.data) && (state.error ? HISTORY_POLL_MS : REPORT_POLL_MS);
  const query = useRead(`/reports/${id}`, {}, { refetchInterval });
  useRefreshAfterPublishing([query.data]);
  return query;
}

export function useUploadReport() {
  const [progress, setProgress] = useState(0);
  function send(api, upload) {
    setProgress(0);
    return api.upload('/reports', upload, setProgress);
  }
  return { ...useWrite(send, { inline: true }), progress };
}

/** A write that sets the server to work. The report shows that `state` at once, not the step that was just left. */
function useStartWork(id, state, send) {
  const queryClient = useQueryClient();
  const queryKey = useReadKey(`/reports/${id}`);
  async function start(api, input) {
    await send(api, input);
    queryClient.setQueryData(queryKey, (report) => ({ ...report, state, progress: 0 }));
  }
  return useWrite(start);
}

export const useSetReportFormat = (id) =>
  useStartWork(id, 'reading', (api, format) => api.put(`/reports/${id}/format`, format));

export const usePublishReport = (id) =>
  useStartWork(id, 'publishing', (api, choices) => api.post(`/reports/${id}/publish`, choices));

export const useSetReportRange = (id) =>
  useWrite((api, { fromDay, toDay }) => api.put(`/reports/${id}/range`, { fromDay, toDay }), { inline: true });

export const useUndoReport = (id) => useWrite((api) => api.post(`/reports/${id}/undo`));

export const useDiscardReport = (id) => useWrite((api) => api.delete(`/reports/${id}`));
