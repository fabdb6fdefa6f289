import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { flushFile, flushFolder } from './flush.js';

/** Files that rows name by key: uploaded reports, photos, documents. Each is on disk for good before its key is given. */
export function createMedia(dataDir) {
  const incomingDir = path.resolve(dataDir, 'incoming');
  const mediaDir = path.resolve(dataDir, 'media');
  const pathOf = (key) => path.resolve(mediaDir, key);
  /** From a file's own folder up to the data folder. */
  const foldersAbove = (key) => ['..', '../..', '../../..', '../../../..'].map((up) => path.resolve(pathOf(key), up));

  async function keep(orgId, incomingFile) {
    const name = randomUUID();
    const key = `${orgId}/${name.slice(0, 2)}/${name}`;
    const [folder, ...above] = foldersAbove(key);
    const isNew = await mkdir(folder, { recursive: true });
    await flushFile(incomingFile);
    await rename(incomingFile, pathOf(key));
    await Promise.all([folder, ...(isNew ? above : [])].map(flushFolder));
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

  async function listKeys() {
    const names = existsSync(mediaDir) ? await readdir(mediaDir, { recursive: true }) : [];
    return names.map((name) => name.replaceAll(path.sep, '/')).filter((name) => name.split('/').length === 3);
  }

  const remove = (key) => rm(pathOf(key), { force: true });

  return { dataDir, incomingDir, mediaDir, pathOf, foldersAbove, listKeys, keep, save, remove, clearIncoming };
}
