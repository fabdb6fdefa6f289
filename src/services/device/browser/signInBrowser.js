import { SIGN_IN } from '../../../../domain/signIn';

const ATTEMPT_KEY = 'shelfward.signIn';

// Read before navigation rewrites it, so that a bookmarked screen opens after signing in.
const openedAt = location.pathname + location.search;

/** The whole page leaves for the sign-in page, and `resume()` picks the attempt up when it loads again. */
export const signInBrowser = {
  redirectUri: location.origin + SIGN_IN.browserRedirectPath,

  async open(url, attempt) {
    sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify({ ...attempt, returnTo: openedAt }));
    location.assign(url);
    return null;
  },

  resume() {
    if (location.pathname !== SIGN_IN.browserRedirectPath) return null;
    const returned = { redirectedTo: location.href, attempt: JSON.parse(sessionStorage.getItem(ATTEMPT_KEY)) };
    sessionStorage.removeItem(ATTEMPT_KEY);
    history.replaceState(null, '', '/');
    return returned;
  },
};
