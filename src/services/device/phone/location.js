import * as Location from 'expo-location';
import { findPosition } from '../location';

async function isAllowed(ask) {
  const { granted, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  // An approximate position is kilometres out, and would put every check-in off site.
  return granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
}

// Android's offer to switch location on. Left to a reading, a refusal would fail it even where GPS alone is on, and the
// time spent answering would count towards the wait.
const offerToSwitchOn = () => Location.enableNetworkProviderAsync().catch(() => {});

export const phoneLocation = {
  /**
   * Gives `{position: {lat, lng}}` or `{problem: 'denied' | 'off' | 'noFix'}`. The system's questions are put only
   * with `ask`. `expected` is the place where the agent should be, if any.
   */
  async find({ ask, expected }) {
    const allowed = await isAllowed(ask);
    if (allowed && ask) await offerToSwitchOn();
    // This comes first, since iOS calls every app refused while location is switched off.
    if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };
    return allowed ? findPosition(expected) : { problem: 'denied' };
  },
};
