import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { PhoneMap } from '../../src/services/device/phone/PhoneMap';
import { renderApp } from './support/renderApp';

jest.mock('react-native-maps', () => jest.requireActual('./support/maps'));
jest.mock('expo-constants', () => ({ ...jest.requireActual('expo-constants'), __esModule: true, default: {} }));

async function layOutMap(label) {
  const [frame] = await screen.findAllByLabelText(label);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 350, height: 300 } } });
}

async function openTeam({ hasAndroidMapsKey }) {
  Constants.expoConfig = { extra: { hasAndroidMapsKey } };
  const device = await renderApp('supervisor-priya', { MapView: PhoneMap });
  await layOutMap('Map of the team');
  return device;
}

test('a supervisor goes from the map to an agent’s day, shares a photo and shortens the route', async () => {
  const { shareFile } = await openTeam({ hasAndroidMapsKey: true });
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(4));
  const { initialRegion: region, showsUserLocation } = screen.UNSAFE_getByType(MapView).props;
  const markers = screen.UNSAFE_getAllByType(Marker);
  expect([markers.length, showsUserLocation]).toEqual([4, undefined]);
  for (const { coordinate } of markers.map(({ props }) => props)) {
    expect(Math.abs(coordinate.latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(coordinate.longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }

  const animate = jest.spyOn(MapView.prototype, 'animateToRegion');
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  expect(animate).toHaveBeenLastCalledWith(region);

  fireEvent(
    markers.find(({ props }) => props.title.startsWith('Sam Okafor')),
    'calloutPress',
  );
  expect(await screen.findByText('Visits made')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByLabelText(/^\d+ photos$/)[0]);
  fireEvent.press(await screen.findByLabelText('Share'));
  await waitFor(() => expect(shareFile.mock.calls[0]?.[0].mimeType).toBe('image/jpeg'));
  fireEvent.press(screen.getByLabelText('Close'));

  fireEvent.press(screen.getByLabelText('Plan route'));
  fireEvent.press(await screen.findByLabelText('Add outlets'));
  const [listed] = (await screen.findByText(/^Select all \d+$/)).props.children.match(/\d+/);
  expect(screen.getByText(`The first ${listed} of`, { exact: false })).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search outlets'), 'daybreak');
  fireEvent.press(await screen.findByText(/^Select all \d\d$/));
  fireEvent.press(screen.getByLabelText(/^Add \d+ stops$/));
  fireEvent.press(screen.getByLabelText('Shorten route'));
  expect(await screen.findByText(/km shorter$/)).toBeOnTheScreen();
});

test('with no map key, Android draws the map itself and iOS still shows its own', async () => {
  await openTeam({ hasAndroidMapsKey: false });
  await screen.findByLabelText('Show everything');
  const shown = {
    native: Boolean(screen.UNSAFE_queryByType(MapView)),
    drawn: Boolean(screen.queryByLabelText(/^Scale: /)),
  };
  expect(shown).toEqual({ native: Platform.OS === 'ios', drawn: Platform.OS === 'android' });
});
