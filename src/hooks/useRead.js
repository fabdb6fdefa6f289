import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';

/** The cache key of a read, for a hook that updates it in place. */
export function useReadKey(path, params = {}) {
  const { orgId, role } = useSession();
  return [orgId, role, path, params];
}

/**
 * Options for a read that a form starts from, which must be what the server has now. It is dropped when the form
 * closes, and not when another screen covers it, which would take what was typed along.
 */
export const FOR_FORM = { gcTime: 0, subscribed: true, meta: { keep: false } };

/**
 * Reads `GET path?params` through the cache. A screen that is out of sight does not refresh until it is back.
 * With `keepPrevious`, the old answer stays while one for new `params` loads. `unpack` turns a reply into what is cached.
 * Other options are react-query's.
 */
export function useRead(path, params = {}, { keepPrevious = false, unpack, ...options } = {}) {
  const { api } = useSession();
  return useQuery({
    queryKey: useReadKey(path, params),
    queryFn: ({ signal }) => api.get(path, params, signal).then(unpack),
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}
