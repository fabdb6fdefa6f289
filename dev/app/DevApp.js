import { useState, useSyncExternalStore } from 'react';
import { App } from '../../App';
import { Column } from '../../src/components/Column';
import { DevPanel } from './DevPanel';
import { createStandInLocation } from './standInLocation';
import { StandInViewfinder } from './StandInViewfinder';
import { watchTokenStore } from './watchedTokenStore';

/** The app on `device` with the stand-in location, and that one's panel for as long as an agent is signed in. */
export function DevApp({ device: given }) {
  const [device] = useState(() => ({
    ...given,
    location: createStandInLocation(given.location),
    loadViewfinder: async () => (await given.loadViewfinder()) ?? StandInViewfinder,
    tokenStore: watchTokenStore(given.tokenStore),
  }));
  const role = useSyncExternalStore(device.tokenStore.subscribe, device.tokenStore.getRole);

  return (
    <Column grow>
      <App device={device} />
      {role === 'agent' && <DevPanel location={device.location} />}
    </Column>
  );
}
