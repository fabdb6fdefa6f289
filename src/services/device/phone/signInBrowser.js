import { openAuthSessionAsync } from 'expo-web-browser';
import { SIGN_IN } from '../../../../domain/signIn';

/** The sign-in page opens over the app, which keeps running, so there is never an attempt to resume. */
export const signInBrowser = {
  redirectUri: SIGN_IN.phoneRedirectUri,

  async open(url, attempt) {
    // The page keeps no cookie, and a private session spares iOS users the prompt about sharing them.
    const result = await openAuthSessionAsync(url, SIGN_IN.phoneRedirectUri, { preferEphemeralSession: true });
    return result.type === 'success' ? { redirectedTo: result.url, attempt } : null;
  },

  resume: () => null,
};
