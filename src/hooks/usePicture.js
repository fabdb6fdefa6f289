import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';

const KEPT = { thumbnail: 300, full: 12 };
const CHUNK_BYTES = 8192;

// Pictures have a cache of their own, in memory and for one token, so that they never push out the reads kept for offline.
const caches = new WeakMap();

function cacheFor(api) {
  if (!caches.has(api)) caches.set(api, new QueryClient());
  return caches.get(api);
}

function forgetOldest(client, size) {
  const cache = client.getQueryCache();
  for (const query of cache.findAll({ queryKey: [size], type: 'inactive' }).slice(0, -KEPT[size])) cache.remove(query);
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
 * One that is also on this device comes from `local.source()`.
 */
export function usePicture(path, size, local) {
  const { api } = useSession();
  const client = cacheFor(api);

  // A mounted client hears of the connection coming back, and then fetches what had failed.
  useEffect(() => {
    client.mount();
    return () => {
      client.unmount();
      forgetOldest(client, size);
    };
  }, [client, path, size]);

  return useQuery(
    {
      queryKey: [size, path, Boolean(local)],
      queryFn: async () => (local ? local.source() : toImageSource(await api.download(path, { size }))),
      enabled: Boolean(path),
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: Infinity,
      gcTime: Infinity,
    },
    client,
  );
}
