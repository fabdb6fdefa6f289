import { createHash, randomBytes } from 'node:crypto';
import { render } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../../App';
import { DrawnMap } from '../../../src/components/map/DrawnMap';
import { createDatabases } from '../../support/deviceDatabases';

export const SERVER_URL = process.env.SAMPLE_SERVER_URL;

function memoryStore() {
  const values = new Map();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => values.set(key, value),
    remove: async (key) => values.delete(key),
  };
}

/** A device that keeps everything in memory, signed in as a sample `account` (such as 'analyst-marta') if one is named. */
export async function createDevice(account, overrides) {
  let token = account ? (await axios.post(`${SERVER_URL}/dev/sign-in/${account}`)).data.token : null;
  return {
    apiUrl: `${SERVER_URL}/api`,
    tokenStore: { get: async () => token, set: async (next) => (token = next), clear: async () => (token = null) },
    readCache: memoryStore(),
    databases: createDatabases(),
    signInBrowser: { redirectUri: 'shelfward://signed-in', open: jest.fn(), resume: () => null },
    crypto: { randomBytes, sha256: async (bytes) => createHash('sha256').update(bytes).digest() },
    pickSpreadsheet: jest.fn(),
    shareFile: jest.fn(),
    MapView: DrawnMap,
    watchConnection: () => () => {},
    ...overrides,
  };
}

export const renderOn = (device) => render(<App device={device} />);

/** Starts the whole app against the sample trade, and gives its device. */
export async function renderApp(account, overrides) {
  const device = await createDevice(account, overrides);
  renderOn(device);
  return device;
}

/** Options for finding a text without the unseen points at which a long e-mail address may wrap. */
export const AS_READ = { normalizer: (text) => text.replaceAll('\u200b', '') };
