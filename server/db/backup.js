import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { flushFile, flushFolder } from '../adapters/flush.js';
import { createMedia } from '../adapters/media.js';
import { openDatabase } from './connection.js';
import { DATABASE_FILE, UNFINISHED_BACKUP } from './dataFolder.js';

const FILES_AT_ONCE = 16;

/** Where each table names files. */
export const FILE_COLUMNS = {
  organisations: ['logo_key'],
  reports: ['file_key', 'rows_key', 'bad_rows_key'],
  documents: ['file_key', "contents ->> '$.company.logoKey'"],
  photos: ['remote_key', 'thumbnail_key'],
  imports: ['file_key'],
};

const NAMED_FILES = Object.entries(FILE_COLUMNS)
  .flatMap(([table, columns]) => columns.map((column) => `SELECT ${column} FROM ${table} WHERE ${column} NOT NULL`))
  .join(' UNION ');

function createCopier(from, to) {
  const copied = new Set();
  const gone = new Set();

  async function copyOne(key) {
    await mkdir(path.dirname(to.pathOf(key)), { recursive: true });
    try {
      await copyFile(from.pathOf(key), to.pathOf(key));
      await flushFile(to.pathOf(key));
      copied.add(key);
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      gone.add(key);
    }
  }

  /** Copies the files that it has not tried before, and gives whether all of those were there. */
  async function copy(keys) {
    const untried = keys.filter((key) => !copied.has(key) && !gone.has(key));
    for (let start = 0; start < untried.length; start += FILES_AT_ONCE) {
      const outcomes = await Promise.allSettled(untried.slice(start, start + FILES_AT_ONCE).map(copyOne));
      for (const { reason } of outcomes) if (reason) throw reason;
    }
    return untried.every((key) => copied.has(key));
  }
  return { copy, copied };
}

async function copyData(db, from, to) {
  const { copy, copied } = createCopier(from, to);
  // Files never change, so most can go before a snapshot is taken, which makes the server's log grow while it is held.
  await copy(await from.listKeys());

  // The server deletes a row before its file. If a file has gone, the next snapshot names it only if it is lost.
  let named;
  for (;;) {
    db.exec('BEGIN');
    named = db.rows(NAMED_FILES).flat();
    if (await copy(named)) break;
    db.exec('COMMIT');
  }
  await db.copyTo(path.join(to.dataDir, UNFINISHED_BACKUP));
  db.exec('COMMIT');

  for (const folder of new Set([...copied].flatMap(to.foldersAbove))) await flushFolder(folder);
  return { files: copied.size, lost: named.filter((key) => !copied.has(key)) };
}

async function checkFolders(dataDir, target) {
  if (!existsSync(path.join(dataDir, DATABASE_FILE))) throw new Error(`${dataDir} holds no Shelfward database.`);
  if (`${path.resolve(target)}${path.sep}`.startsWith(`${path.resolve(dataDir)}${path.sep}`)) {
    throw new Error(`${target} is inside DATA_DIR. Name a folder elsewhere.`);
  }
  if (existsSync(target) && (await readdir(target)).length > 0) {
    throw new Error(`${target} is not empty. Name a new folder.`);
  }
}

/** Copies a data folder that may be in use. Gives the number of `files`, and the keys of any that it had `lost`. */
export async function backUp(dataDir, target) {
  await checkFolders(dataDir, target);
  const isNew = await mkdir(target, { recursive: true });
  const unfinished = path.join(target, UNFINISHED_BACKUP);
  await writeFile(unfinished, '', { flag: 'wx' });
  await flushFolder(target);

  const copy = createMedia(target);
  let db;
  try {
    db = openDatabase(path.join(dataDir, DATABASE_FILE), { readonly: true });
    const outcome = await copyData(db, createMedia(dataDir), copy);
    await flushFile(unfinished);
    await rename(unfinished, path.join(target, DATABASE_FILE));
    await flushFolder(target);
    return outcome;
  } catch (error) {
    // The likeliest cause is a full disk, which may be the server's too.
    for (const made of [copy.mediaDir, isNew ? target : unfinished]) await rm(made, { recursive: true, force: true });
    throw error;
  } finally {
    db?.close();
  }
}
