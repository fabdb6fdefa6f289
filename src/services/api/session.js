import { jwtDecode } from 'jwt-decode';
import { SIGN_IN } from '../../../domain/signIn';
import { createListeners } from '../../utils/listeners';
import { createApi } from './client';

const base64Url = (bytes) =>
  btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');

export function readIdentity(token) {
  try {
    const { sub: personId, orgId = null, role = null } = jwtDecode(token);
    return { personId, orgId, role };
  } catch {
    return { personId: null, orgId: null, role: null };
  }
}

/** Who is signed in on this device, as a store to subscribe to. Its state is null until `start()` has finished. */
export function createSession({ apiUrl, tokenStore, readCache, signInBrowser, crypto }) {
  const listeners = createListeners();
  let state = null;

  function show(token, extra) {
    const identity = readIdentity(token);
    const onUnauthorised = () => end(token, { failed: true, endedRole: identity.role });
    state = { token, api: createApi({ apiUrl, token, onUnauthorised }), ...identity, ...extra };
    listeners.notify();
  }

  async function adopt(token, returnTo = '/') {
    await tokenStore.set(token);
    show(token, { returnTo });
  }

  async function end(token, extra) {
    if (state.token !== token) return;
    const { personId } = state;
    show(null, extra);
    // Another browser tab may have signed in since.
    if ((await tokenStore.get()) === token) await tokenStore.clear();
    if (personId) await readCache.remove(personId);
  }

  async function finishSignIn({ redirectedTo, attempt }) {
    const answer = new URLSearchParams(/\?([^#]*)/.exec(redirectedTo)?.[1]);
    if (answer.get('state') !== attempt?.state) throw new Error('This sign-in was not started here');
    const grant = { code: answer.get('code'), codeVerifier: attempt.codeVerifier };
    const { token } = await createApi({ apiUrl }).post('/auth/login', grant);
    await adopt(token, attempt.returnTo);
  }

  async function openSignInPage() {
    // Without this, a server that is down would leave the user on the browser's error page.
    await state.api.get('/health');
    const attempt = { state: base64Url(crypto.randomBytes(16)), codeVerifier: base64Url(crypto.randomBytes(32)) };
    const codeChallenge = base64Url(await crypto.sha256(new TextEncoder().encode(attempt.codeVerifier)));
    const query = new URLSearchParams({ codeChallenge, redirectUri: signInBrowser.redirectUri, state: attempt.state });
    return signInBrowser.open(`${new URL(apiUrl).origin}${SIGN_IN.pagePath}?${query}`, attempt);
  }

  return {
    getState: () => state,
    subscribe: listeners.subscribe,

    async start() {
      const returned = signInBrowser.resume();
      const stored = await tokenStore.get();
      if (returned) await finishSignIn(returned).catch(() => show(stored, { failed: true }));
      else show(stored);
      signInBrowser.watchLateReturn?.((late) => finishSignIn(late).catch(() => show(state.token, { failed: true })));
    },

    async signIn() {
      show(null);
      try {
        const returned = await openSignInPage();
        if (returned) await finishSignIn(returned);
      } catch {
        show(null, { failed: true });
      }
    },

    /** Goes on with a token that the server gave for another organisation or role. */
    adopt,

    async selectOrg({ landOn, ...choice }) {
      const { token } = await state.api.post('/auth/select-org', choice);
      // The address opened before signing in waits for a role, unless it is Account, for which the picker has stood in.
      const waits = !state.role && !state.returnTo?.startsWith('/account');
      await adopt(token, landOn ?? (waits ? state.returnTo : '/'));
    },

    async signOut() {
      const { api, token } = state;
      await end(token);
      // With no network the server cannot be told, but the token has left this device.
      await api.post('/auth/logout').catch(() => {});
    },

    async signOutEverywhere() {
      await state.api.post('/auth/logout', { everywhere: true });
      await end(state.token);
    },
  };
}
