import * as Location from 'expo-location';
import { findPosition } from '../location';

async function isAllowed(ask) {
  const { granted, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  // An approximate position is kilometres out, and would put every check-in off site.
  return granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
}

const explain = async () => ((await Location.hasServicesEnabledAsync()) ? 'noFix' : 'off');

export const phoneLocation = {
  /**
   * Gives `{position: {lat, lng}}` or `{problem: 'denied' | 'off' | 'noFix'}`. The system's questions are put only
   * with `ask`. `expected` is the place where the agent should be, if any.
   */
  find: async (request) => ((await isAllowed(request.ask)) ? findPosition(request, explain) : { problem: 'denied' }),
};
