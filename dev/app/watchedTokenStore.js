import { readIdentity } from '../../src/services/api/session';

/** A token store that also tells the dev panel which role is signed in. */
export function watchTokenStore(tokenStore) {
  const listeners = new Set();
  let role;

  function note(token) {
    role = readIdentity(token).role;
    listeners.forEach((listener) => listener());
    return token;
  }

  return {
    get: async () => note(await tokenStore.get()),
    set: (token) => tokenStore.set(note(token)),
    clear() {
      note(null);
      return tokenStore.clear();
    },
    getRole: () => role,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
