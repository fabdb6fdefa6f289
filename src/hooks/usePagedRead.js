import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { useReadKey } from './useRead';

/** A useRead of a list that comes in pages, each naming the `offset` of the `next`. `loadMore` adds one to `data.pages`. */
export function usePagedRead(path, params) {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: useReadKey(path, params),
    queryFn: ({ pageParam: offset, signal }) => api.get(path, { ...params, offset }, signal),
    initialPageParam: 0,
    getNextPageParam: ({ next }) => next,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return { ...query, loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage() };
}
