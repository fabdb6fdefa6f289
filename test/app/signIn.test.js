import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { signInBrowser } from '../../src/services/device/phone/signInBrowser';
import { createDevice, renderApp, renderOn, SERVER_URL } from './support/renderApp';

jest.mock('expo-secure-store', () => jest.requireActual('./support/secureStore'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

// Does what a person does on the sign-in page.
const signInAs = (email) => async (url, attempt) => {
  const request = { ...Object.fromEntries(new URL(url).searchParams), email };
  const { requestId } = (await axios.post(`${SERVER_URL}/api/auth/code`, request)).data;
  const { text } = (await axios.get(`${SERVER_URL}/dev/mail`)).data.findLast(({ to }) => to === email);
  const { data } = await axios.post(`${SERVER_URL}/api/auth/verify`, { requestId, code: /\d{8}/.exec(text)[0] });
  return { redirectedTo: data.redirectTo, attempt };
};

test('a newcomer signs in, is offered a first organisation, and signs out', async () => {
  const device = await renderApp();
  device.signInBrowser.open.mockImplementation(signInAs(`new.${process.pid}@example.com`));

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('No organisation yet')).toBeOnTheScreen();
  expect(await device.tokenStore.get()).toMatch(/^ey/);

  fireEvent.press(screen.getByRole('button', { name: 'Account' }));
  fireEvent.press(await screen.findByText('Sign out'));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(async () => expect(await device.tokenStore.get()).toBeNull());
});

test('an answer to some other sign-in is not accepted', async () => {
  const device = await renderApp();
  const signIn = signInAs(`other.${process.pid}@example.com`);
  device.signInBrowser.open.mockImplementation((url, attempt) => signIn(url, { ...attempt, state: 'another' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  expect(await device.tokenStore.get()).toBeNull();
});

describe('a sign-in page that the app has stopped waiting for', () => {
  async function leaveAndFinish(name) {
    Linking.addEventListener.mockClear();
    openAuthSessionAsync.mockReset().mockResolvedValue({ type: 'dismiss' });
    const device = await renderApp(null, { signInBrowser });
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    const [page] = openAuthSessionAsync.mock.lastCall;
    const { redirectedTo: url } = await signInAs(`${name}.${process.pid}@example.com`)(page);
    return { device, url };
  }

  test('signs the running app in', async () => {
    const { url } = await leaveAndFinish('late');
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
    expect(await screen.findByText('No organisation yet')).toBeOnTheScreen();
  });

  test('signs in an app that the system has ended meanwhile', async () => {
    const { device, url } = await leaveAndFinish('ended');
    screen.unmount();
    Linking.getInitialURL.mockResolvedValueOnce(url);
    renderOn(device);
    expect(await screen.findByText('No organisation yet')).toBeOnTheScreen();
  });
});

test('a 401 clears the session and says so', async () => {
  const device = await createDevice('analyst-marta');
  const headers = { Authorization: `Bearer ${await device.tokenStore.get()}` };
  await axios.post(`${SERVER_URL}/api/auth/logout`, {}, { headers });

  renderOn(device);
  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  expect(await device.tokenStore.get()).toBeNull();
});
