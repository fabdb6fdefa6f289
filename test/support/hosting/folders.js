import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { temporaryFolder } from '../server.js';

const scratch = temporaryFolder();
process.once('exit', () => rmSync(scratch, { recursive: true }));
let paths = 0;

/** A path at which there is nothing yet. Whatever is put there goes when the process ends. */
export const newPath = () => path.join(scratch, String((paths += 1)));

export const checksum = (file) => createHash('sha256').update(readFileSync(file)).digest('hex');

export const pathsIn = (folder) => readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));

/** Every path in a folder, with a file's checksum. SQLite's shared memory holds no data, and counts by name alone. */
export const contentsOf = (folder) =>
  pathsIn(folder).map((file) => [file, statSync(file).isFile() && !file.endsWith('-shm') && checksum(file)]);

export async function until(holds) {
  while (!(await holds())) await pause(60);
}
