import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Props for a list or RefreshControl that refresh everything on screen. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
