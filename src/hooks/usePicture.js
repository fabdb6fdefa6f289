import { QueryClient, useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';

const KEPT_MS = 2 * 60_000;
const CHUNK_BYTES = 8192;

// Pictures have a cache of their own, in memory and for one token, so that they never push out the reads kept for offline.
const caches = new WeakMap();

function cacheFor(api) {
  if (!caches.has(api)) {
    caches.set(api, new QueryClient());
    caches.get(api).mount();
  }
  return caches.get(api);
}

function toImageSource({ mimeType, bytes }) {
  let binary = '';
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    binary += String.fromCharCode.apply(null, bytes.subarray(at, at + CHUNK_BYTES));
  }
  return { uri: `data:${mimeType};base64,${btoa(binary)}` };
}

/**
 * Reads the 'full' or 'thumbnail' picture at an API `path`, as a source for expo-image. Given headers instead, the
 * browser's expo-image would fetch again for each new source object, keep every blob, and hide a 401.
 */
export function usePicture(path, size) {
  const { api } = useSession();
  return useQuery(
    {
      queryKey: [path, size],
      queryFn: async () => toImageSource(await api.download(path, { size })),
      enabled: Boolean(path),
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: Infinity,
      gcTime: KEPT_MS,
    },
    cacheFor(api),
  );
}
