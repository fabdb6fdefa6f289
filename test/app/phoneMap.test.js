import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { fitted } from '../../src/components/map/camera';
import { StreetMap } from '../../src/services/device/phone/StreetMap';

jest.mock('react-native-maps', () => jest.requireActual('./support/maps'));
jest.mock('../../src/components/map/MapButtons', () => ({ MapButtons: () => null }));

const FRAME = { width: 350, height: 300 };
const STOP = { id: 'a', lat: 52.2, lng: 21, label: 'Shop', text: '1', color: 'grey' };
const streetMap = (pins, lines = []) => <StreetMap {...{ pins, lines }} frame={FRAME} overview={fitted(FRAME, pins)} />;
const nativeMap = () => screen.UNSAFE_getByType(MapView);

test('Android gets a new map for other pins or lines, but not for a pin that has only moved', () => {
  render(streetMap([STOP]));
  function isNewAfter(...contents) {
    const before = nativeMap().instance;
    screen.rerender(streetMap(...contents));
    return nativeMap().instance !== before;
  }
  const done = { ...STOP, color: 'green' };
  expect(isNewAfter([{ ...STOP, lat: 52.3 }])).toBe(false);
  expect(isNewAfter([done])).toBe(Platform.OS === 'android');
  expect(isNewAfter([done], [{ id: 'route', points: [STOP], color: 'blue' }])).toBe(Platform.OS === 'android');
});

test('the map stays where the user has moved it when its pins change', () => {
  const moved = { latitude: 50, longitude: 20, latitudeDelta: 1, longitudeDelta: 1 };
  render(streetMap([STOP]));
  fireEvent(nativeMap(), 'mapReady');
  fireEvent(nativeMap(), 'touchStart');
  fireEvent(nativeMap(), 'regionChangeComplete', moved, { isGesture: true });

  const animate = jest.spyOn(MapView.prototype, 'animateToRegion');
  screen.rerender(streetMap([STOP, { ...STOP, id: 'b', lat: 53 }]));
  fireEvent(nativeMap(), 'mapReady');
  expect(nativeMap().props.initialRegion).toEqual(moved);
  expect(animate).not.toHaveBeenCalled();
});
