import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function flush(file, flags) {
  const handle = await open(file, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Files that rows name by key: uploaded reports, photos, documents. Each is on disk for good before its key is given. */
export function createMedia(dataDir) {
  const incomingDir = path.resolve(dataDir, 'incoming');
  const pathOf = (key) => path.resolve(dataDir, 'media', key);

  async function keep(orgId, incomingFile) {
    const name = randomUUID();
    const key = `${orgId}/${name.slice(0, 2)}/${name}`;
    const folder = path.dirname(pathOf(key));
    await mkdir(folder, { recursive: true });
    await flush(incomingFile, 'r+');
    await rename(incomingFile, pathOf(key));
    // Windows cannot flush a folder, and does not need to.
    if (process.platform !== 'win32') await flush(folder, 'r');
    return key;
  }

  async function save(orgId, bytes) {
    const incomingFile = path.join(incomingDir, randomUUID());
    try {
      await writeFile(incomingFile, bytes);
      return await keep(orgId, incomingFile);
    } finally {
      await rm(incomingFile, { force: true });
    }
  }

  function clearIncoming() {
    rmSync(incomingDir, { recursive: true, force: true });
    mkdirSync(incomingDir, { recursive: true });
  }

  return { dataDir, incomingDir, pathOf, keep, save, clearIncoming, remove: (key) => rm(pathOf(key), { force: true }) };
}
