import { getDocumentAsync } from 'expo-document-picker';
import { del, get, set } from 'idb-keyval';
import { z } from 'zod';
import { pickImage } from '../pickImage';
import { BrowserMap } from './BrowserMap';
import { watchPaste } from './clipboard';
import { databases } from './databases';
import { browserFocus } from './focus';
import { browserLocation } from './location';
import './page.css';
import { photoFiles } from './photoFiles';
import { signInBrowser } from './signInBrowser';
import { keepTabPlace } from './tabPlace';

// zod would otherwise try eval, which the page's security policy forbids.
z.config({ jitless: true });

keepTabPlace();

const TOKEN_KEY = 'shelfward.token';

const asFile = (file) => ({ name: file.name, size: file.size, part: file });

function listen(handlers) {
  const stop = new AbortController();
  for (const [event, handler] of Object.entries(handlers)) addEventListener(event, handler, { signal: stop.signal });
  return () => stop.abort();
}

export const browserDevice = {
  apiUrl: `${location.origin}/api`,
  signInBrowser,
  databases,
  location: browserLocation,
  watchPaste,
  focus: browserFocus,
  MapView: BrowserMap,
  pickImage,
  photoFiles,
  loadViewfinder: async () => (await import('./camera')).findViewfinder(),

  tokenStore: {
    get: async () => localStorage.getItem(TOKEN_KEY),
    set: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },

  readCache: {
    get: async (personId) => (await get(`reads.${personId}`)) ?? null,
    set: (personId, text) => set(`reads.${personId}`, text),
    remove: (personId) => del(`reads.${personId}`),
  },

  crypto: {
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
  },

  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: ['.csv', '.tsv', '.txt', '.xlsx'], base64: false });
    return assets?.[0] ? asFile(assets[0].file) : null;
  },

  /** Takes a file that is dropped anywhere on the page. Gives the function that stops it. */
  watchFileDrops({ onHover, onDrop }) {
    const withFiles = (handle) => (event) => {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      handle(event);
    };
    return listen({
      dragover: withFiles(() => onHover(true)),
      dragleave: withFiles(({ relatedTarget }) => onHover(Boolean(relatedTarget))),
      drop: withFiles(({ dataTransfer: { files } }) => {
        onHover(false);
        if (files[0]) onDrop(asFile(files[0]));
      }),
    });
  },

  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },

  watchConnection(onChange) {
    const report = () => onChange(navigator.onLine);
    report();
    return listen({ online: report, offline: report });
  },

  /** Calls the handler named after each key that is pressed on its own. Gives the function that stops it. */
  watchKeys: (handlers) =>
    listen({ keydown: ({ key, altKey, ctrlKey, metaKey }) => !(altKey || ctrlKey || metaKey) && handlers[key]?.() }),

  // A page left open across an upgrade asks for scripts that are gone, and only a reload mends that.
  restart: () => location.reload(),
  askBeforeClosing: () => listen({ beforeunload: (event) => event.preventDefault() }),
};
