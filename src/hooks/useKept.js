import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useReadKey } from './useRead';

/** What was kept under `name` with the cached reads, which outlive the app, and the function that keeps more. */
export function useKept(name) {
  const queryClient = useQueryClient();
  const [queryKey] = useState(useReadKey(name));
  const { data } = useQuery({ queryKey, queryFn: skipToken, notifyOnChangeProps: [], meta: { typed: true } });
  return [data, useCallback((value) => queryClient.setQueryData(queryKey, value), [queryClient, queryKey])];
}
