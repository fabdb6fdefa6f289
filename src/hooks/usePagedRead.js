import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { useReadKey } from './useRead';

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/**
 * A read whose replies are pages of `items`, each with the `next` to send as `after`. The data of `query` is the first
 * reply with all the items so far, and `loadMore()` adds a page if there is one. `options` are react-query's.
 */
export function usePagedRead(path, params, options) {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: useReadKey(path, params),
    queryFn: ({ pageParam: after, signal }) => api.get(path, { ...params, after }, signal),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: joinPages,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    ...options,
  });
  return { query, loadMore: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage() };
}
