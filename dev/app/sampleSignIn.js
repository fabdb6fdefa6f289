import { palette } from '../../domain/palette';

function createDevLink() {
  const link = Object.assign(document.createElement('a'), { href: '/dev', hidden: true });
  link.textContent = 'Development: sample accounts and mail';
  link.style.cssText = `position:fixed;inset:0 0 auto;padding:12px;background:${palette.darkBar};color:${palette.onAccent};
    font:600 14px/20px Roboto,system-ui,sans-serif;text-align:center`;
  return document.body.appendChild(link);
}

/** A token store that takes the sample account named in the address, and points to the dev page while it is empty. */
export function withSampleSignIn(tokenStore) {
  const devLink = createDevLink();

  async function adoptSampleAccount() {
    const address = new URL(location.href);
    const account = address.searchParams.get('sample');
    if (!account) return;
    const response = await fetch(`/dev/sign-in/${account}`, { method: 'POST' });
    await tokenStore.set((await response.json()).token);
    address.searchParams.delete('sample');
    history.replaceState(null, '', address);
  }

  return {
    async get() {
      await adoptSampleAccount();
      const token = await tokenStore.get();
      devLink.hidden = Boolean(token);
      return token;
    },
    set(token) {
      devLink.hidden = true;
      return tokenStore.set(token);
    },
    clear() {
      devLink.hidden = false;
      return tokenStore.clear();
    },
  };
}
