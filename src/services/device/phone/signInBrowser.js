import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { SIGN_IN } from '../../../../domain/signIn';

const ATTEMPT_KEY = 'shelfward.signIn';

let isWaiting = false;

async function takeReturn(redirectedTo) {
  const attempt = JSON.parse(await SecureStore.getItemAsync(ATTEMPT_KEY));
  await SecureStore.deleteItemAsync(ATTEMPT_KEY);
  return attempt && { redirectedTo, attempt };
}

/** The sign-in page opens over the app, and `open` gives its answer. */
export const signInBrowser = {
  redirectUri: SIGN_IN.phoneRedirectUri,

  async open(url, attempt) {
    await SecureStore.setItemAsync(ATTEMPT_KEY, JSON.stringify(attempt));
    isWaiting = true;
    try {
      // The page keeps no cookie, and a private session spares iOS users the prompt about sharing them.
      const result = await openAuthSessionAsync(url, SIGN_IN.phoneRedirectUri, { preferEphemeralSession: true });
      return result.type === 'success' ? await takeReturn(result.url) : null;
    } finally {
      isWaiting = false;
    }
  },

  resume: () => null,

  /**
   * On Android the page outlives `open` if the user looks at the app while fetching the code, or the system ends the app
   * meanwhile. Its answer then comes as a link.
   */
  watchLateReturn(onReturn) {
    async function follow(url) {
      const returned = !isWaiting && url?.startsWith(SIGN_IN.phoneRedirectUri) && (await takeReturn(url));
      if (returned) onReturn(returned);
    }
    Linking.getInitialURL().then(follow).catch(console.warn);
    Linking.addEventListener('url', ({ url }) => follow(url).catch(console.warn));
  },
};
