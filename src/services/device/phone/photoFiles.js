import { Directory, File, Paths } from 'expo-file-system';

// iOS moves the documents folder when the app is updated, so only paths relative to it are handed out.
const fileAt = (path) => new File(Paths.document, path);

/** One agent's photos, in the documents folder. */
export const photoFiles = (owner) => ({
  async keep(id, uri) {
    const folder = `photos/${owner}`;
    const path = `${folder}/${id}.jpg`;
    new Directory(Paths.document, folder).create({ intermediates: true, idempotent: true });
    await new File(uri).move(fileAt(path));
    return path;
  },

  async part(path) {
    const { exists, uri, name } = fileAt(path);
    return exists ? { uri, name, type: 'image/jpeg' } : null;
  },

  source: async (path) => ({ uri: fileAt(path).uri }),
  bytes: (path) => fileAt(path).bytes(),

  async remove(path) {
    if (fileAt(path).exists) fileAt(path).delete();
  },
});
