import { open } from 'node:fs/promises';

async function flush(file, flags) {
  const handle = await open(file, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export const flushFile = (file) => flush(file, 'r+');

/** Makes the names in a folder outlast a power cut. Windows cannot, and does not need to. */
export async function flushFolder(folder) {
  if (process.platform !== 'win32') await flush(folder, 'r');
}
