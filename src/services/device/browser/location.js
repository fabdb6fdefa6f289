import { getForegroundPermissionsAsync } from 'expo-location';
import { findPosition } from '../location';

const explain = (error) => (error.code === globalThis.GeolocationPositionError.PERMISSION_DENIED ? 'denied' : 'noFix');

export const browserLocation = {
  // A browser asks for permission as part of the first reading, so the question counts towards the wait.
  async find({ ask, expected }) {
    const mayRead = ask || (await getForegroundPermissionsAsync()).granted;
    return mayRead ? findPosition(expected, explain) : { problem: 'denied' };
  },
};
