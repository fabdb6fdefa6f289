import { open } from 'node:fs/promises';
import { MEGABYTE } from '../../domain/limits.js';

// A commit waits for whatever else the disk is flushing.
const MOST_AT_ONCE = 4 * MEGABYTE;

async function flush(file, flags) {
  const handle = await open(file, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export const flushFile = (file) => flush(file, 'r+');

/** Flushes `file` in steps while `source` is written to it. Gives the function that waits for the steps so far. */
export function flushInSteps(source, file) {
  let [unflushed, steps] = [0, Promise.resolve()];
  source.on('data', ({ length }) => {
    unflushed += length;
    if (unflushed < MOST_AT_ONCE) return;
    unflushed = 0;
    steps = steps.then(() => flushFile(file));
    // Nobody waits for the steps of an upload that was cut off.
    steps.catch(() => {});
  });
  return () => steps;
}

/** Makes the names in a folder outlast a power cut. Windows cannot, and does not need to. */
export async function flushFolder(folder) {
  if (process.platform !== 'win32') await flush(folder, 'r');
}
