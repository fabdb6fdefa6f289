import { addEventListener, configure } from '@react-native-community/netinfo';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { configuredApiUrl } from '../../../config/apiUrl';
import { databases } from './databases';
import { pickImage } from '../pickImage';
import { pickSpreadsheet, readCache, shareFile } from './files';
import { photoFiles } from './photoFiles';
import { phoneLocation } from './location';
import { PhoneMap } from './PhoneMap';
import { signInBrowser } from './signInBrowser';
import { TidyViewfinder } from './TidyViewfinder';

const TOKEN_KEY = 'shelfward.token';

// NetInfo would otherwise test the connection against a host of Google's.
configure({ reachabilityShouldRun: () => false });

export const phoneDevice = {
  apiUrl: configuredApiUrl,
  signInBrowser,
  databases,
  location: phoneLocation,
  openSettings: () => Linking.openSettings(),
  readCache,
  pickImage,
  pickSpreadsheet,
  shareFile,
  MapView: PhoneMap,
  photoFiles,
  loadViewfinder: async () => TidyViewfinder,

  tokenStore: {
    get: () => SecureStore.getItemAsync(TOKEN_KEY),
    set: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
    clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },

  crypto: {
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  },

  haptics: {
    tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  },

  watchConnection: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
