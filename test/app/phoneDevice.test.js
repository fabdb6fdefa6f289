import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { phoneDevice } from '../../src/services/device/phone';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => jest.requireActual('./support/secureStore'));

const { tokenStore, signInBrowser, readCache } = phoneDevice;

test('the token is kept in the secure store until it is cleared', async () => {
  expect(await tokenStore.get()).toBeNull();
  await tokenStore.set('a.b.c');
  expect(await tokenStore.get()).toBe('a.b.c');
  await tokenStore.clear();
  expect(await tokenStore.get()).toBeNull();
});

test('the sign-in page gives back the address that it ended on, or nothing if it was closed', async () => {
  const [page, attempt, url] = ['https://shelfward.example/sign-in', { state: 's' }, 'shelfward://signed-in?code=c'];
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url });
  expect(await signInBrowser.open(page, attempt)).toEqual({ redirectedTo: url, attempt });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(page, signInBrowser.redirectUri, { preferEphemeralSession: true });

  for (const type of ['cancel', 'dismiss']) {
    openAuthSessionAsync.mockResolvedValueOnce({ type });
    expect(await signInBrowser.open(page, attempt)).toBeNull();
  }
});

test('each person’s reads are a file of their own in the documents folder', async () => {
  await readCache.set('ann', 'a longer first text');
  await readCache.set('ann', 'Łąka');
  expect([await readCache.get('ann'), await readCache.get('bo')]).toEqual(['Łąka', null]);
  expect(new File(Paths.document, 'reads', 'ann.json').exists).toBe(true);

  await readCache.remove('ann');
  await readCache.remove('bo');
  expect(await readCache.get('ann')).toBeNull();
});

test('a picked spreadsheet becomes a form part, whether or not it has a type', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await phoneDevice.pickSpreadsheet()).toBeNull();

  const [uri, name] = ['file:///cache/1.csv', 'May.csv'];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name, size: 12 }] });
  expect(await phoneDevice.pickSpreadsheet()).toEqual({
    name,
    size: 12,
    part: { uri, name, type: 'application/octet-stream' },
  });
});

test('a file is written whole before it is shared', async () => {
  const bytes = Uint8Array.of(37, 80, 68, 70);
  await phoneDevice.shareFile({ name: 'Order 7.pdf', mimeType: 'application/pdf', bytes });
  const [[uri, options]] = shareAsync.mock.calls;
  expect(await new File(uri).bytes()).toEqual(bytes);
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
});

test('a file is shared under a name that Android takes as an address', async () => {
  await phoneDevice.shareFile({ name: 'May[1]|^.csv', mimeType: 'text/csv', bytes: Uint8Array.of(97) });
  expect(shareAsync.mock.lastCall[0]).toMatch(/\/May_1___\.csv$/);
});

test('Open settings opens the system’s page for the app', () => {
  phoneDevice.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
