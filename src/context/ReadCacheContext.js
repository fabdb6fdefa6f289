import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createQueryClient, keepReads, restoreReads } from '../services/store/readCache';
import { useDevice } from './DeviceContext';
import { useSession } from './SessionContext';

/** Gives each person their own cache of reads, which outlives the app. */
export function ReadCacheProvider({ children }) {
  const { readCache, watchConnection } = useDevice();
  const { personId } = useSession();
  const [opened, setOpened] = useState(null);

  useEffect(() => watchConnection((online) => onlineManager.setOnline(online)), [watchConnection]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const client = createQueryClient();
    const stopKeeping = personId && keepReads(client, readCache, personId);
    let wanted = true;
    Promise.resolve(personId && restoreReads(client, readCache, personId)).then(() => {
      if (wanted) setOpened({ personId, client });
    });
    return () => {
      wanted = false;
      stopKeeping?.();
    };
  }, [personId, readCache]);

  // The failure is what makes a screen that is open when the signal goes say so, and give its age.
  useEffect(() => onlineManager.subscribe((online) => online || opened?.client.invalidateQueries()), [opened]);

  if (opened?.personId !== personId) return null;
  return <QueryClientProvider client={opened.client}>{children}</QueryClientProvider>;
}
