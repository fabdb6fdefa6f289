import { isPlaced } from '../../domain/geo';
import { CITY_CENTRE } from '../sample/outlets';
import { northOf } from './northOf';

export const LOCATION_MODES = { real: 'Real', atOutlet: 'At the outlet', away: '350 m away', denied: 'Denied' };

/** A device's `location` that is where the dev panel puts it. "The outlet" is the one last checked in at. */
export function createStandInLocation(real) {
  let mode = 'atOutlet';
  let outlet = CITY_CENTRE;

  return {
    getMode: () => mode,
    setMode: (next) => (mode = next),
    async find(request) {
      if (isPlaced(request.expected)) outlet = request.expected;
      if (mode === 'real') return real.find(request);
      if (mode === 'denied') return { problem: 'denied' };
      return { position: northOf(outlet, mode === 'away' ? 350 : 8) };
    },
  };
}
