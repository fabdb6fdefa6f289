import { once } from 'node:events';
import { workerData } from 'piscina';
import { createMedia } from '../adapters/media.js';
import { openDatabase } from '../db/connection.js';
import { expectedProblem } from '../faults.js';

let mainThread = null;

async function takeTurn() {
  mainThread.postMessage({ type: 'takeTurn' });
  await once(mainThread, 'message');
  return () => mainThread.postMessage({ type: 'endTurn' });
}

const { databaseFile, dataDir, readonly } = workerData;
const db = openDatabase(databaseFile, { readonly, takeTurn });
const media = createMedia(dataDir);
const progress = (value) => mainThread.postMessage({ type: 'progress', value });

const modules = new Map();

export default async function runTask({ target, input, now, actor, port }) {
  mainThread = port;
  if (!modules.has(target.url)) modules.set(target.url, await import(target.url));
  const work = modules.get(target.url)[target.name];
  const ctx = { db, media, now, actor, progress };
  try {
    return { result: readonly ? db.atomically(() => work(ctx, input)) : await work(ctx, input) };
  } catch (error) {
    // An error loses its code on the way between threads, so an expected one travels as data.
    const problem = expectedProblem(error);
    if (!problem) throw error;
    return { problem: problem.toJSON() };
  }
}
