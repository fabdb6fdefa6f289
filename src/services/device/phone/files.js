import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function write(file, content) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

// Not in the cache folder, which the system may empty while the phone is offline.
const readsOf = (personId) => new File(Paths.document, 'reads', `${personId}.json`);

export const readCache = {
  get: async (personId) => (readsOf(personId).exists ? readsOf(personId).text() : null),
  set: async (personId, text) => write(readsOf(personId), text),
  async remove(personId) {
    if (readsOf(personId).exists) readsOf(personId).delete();
  },
};

export async function pickSpreadsheet() {
  // Any type is offered, because mail apps and drives label CSV files in many different ways.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ uri, name, size, mimeType }] = assets;
  return { name, size, part: { uri, name, type: mimeType ?? 'application/octet-stream' } };
}

// expo-file-system leaves these as they are in a file's address, which Android then refuses.
const NOT_IN_ADDRESSES = /[[\]|^]/g;

export async function shareFile({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, 'shared', name.replace(NOT_IN_ADDRESSES, '_'));
  write(file, bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
