import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFieldWork } from '../context/SyncContext';

/** Props for a list or RefreshControl that refresh everything on screen. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const fieldWork = useFieldWork();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await Promise.all([queryClient.invalidateQueries(), fieldWork?.syncNow()]);
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
