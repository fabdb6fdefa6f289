import * as Location from 'expo-location';
import { northOf } from '../../dev/app/northOf';
import { phoneLocation } from '../../src/services/device/phone/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const SHOP = { lat: 52.2, lng: 21 };
const fix = ({ lat, lng }, accuracy = 10) => ({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp: 0 });
const never = () => new Promise(() => {});
const find = () => phoneLocation.find({ ask: true, expected: SHOP });

beforeEach(() => {
  jest.useFakeTimers();
  Location.enableNetworkProviderAsync.mockReset().mockResolvedValue();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockReset().mockResolvedValue(fix(SHOP));
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

test.each([
  { granted: false },
  { granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  { granted: true, android: { accuracy: 'coarse' } },
])('no position is read under the permission %j', async (permission) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await find()).toEqual({ problem: 'denied' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a reading during a visit puts no question', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await phoneLocation.find({ ask: false })).toEqual({ position: SHOP });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
});

test('GPS alone will do after a slow "No thanks" to the offer of network location', async () => {
  const refuseSlowly = () => new Promise((_, reject) => setTimeout(reject, 20_000, new Error('Unsatisfied settings')));
  Location.enableNetworkProviderAsync.mockImplementation(refuseSlowly);
  const found = find();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await found).toEqual({ position: SHOP });
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([
    [expect.objectContaining({ mayShowUserSettingsDialog: false })],
  ]);
});

test.each([true, false])('location that is switched off is called so, with permission granted: %s', async (granted) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await find()).toEqual({ problem: 'off' });
});

test('a failed reading is no position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  expect(await find()).toEqual({ problem: 'noFix' });
});

test('no fix within 15 seconds is no position', async () => {
  Location.getCurrentPositionAsync.mockImplementation(never);
  const answered = jest.fn();
  find().then(answered);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith({ problem: 'noFix' });
});

test('a rough fix that puts the agent off site is taken again, and stands if no better one comes', async () => {
  const away = northOf(SHOP, 350);
  Location.getCurrentPositionAsync.mockResolvedValueOnce(fix(away, 20));
  expect(await find()).toEqual({ position: away });

  Location.getCurrentPositionAsync.mockResolvedValueOnce(fix(away, 500));
  expect(await find()).toEqual({ position: SHOP });

  Location.getCurrentPositionAsync.mockResolvedValueOnce(fix(away, 500)).mockImplementationOnce(never);
  const found = find();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await found).toEqual({ position: away });
});
