import { del, get, set } from 'idb-keyval';

const addresses = new Map();

/** One agent's photos, in IndexedDB. They are kept as bytes, since Safari's private windows refuse to store a Blob. */
export function photoFiles(owner) {
  async function part(path) {
    const bytes = await get(path);
    return bytes ? new File([bytes], 'photo.jpg', { type: 'image/jpeg' }) : null;
  }

  return {
    part,
    bytes: (path) => get(path),

    async keep(id, uri) {
      const path = `photos/${owner}/${id}.jpg`;
      await set(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
      URL.revokeObjectURL(uri);
      return path;
    },

    async source(path) {
      if (!addresses.has(path)) addresses.set(path, URL.createObjectURL(await part(path)));
      return { uri: addresses.get(path) };
    },

    async remove(path) {
      await del(path);
      URL.revokeObjectURL(addresses.get(path));
      addresses.delete(path);
    },
  };
}
