// Copies SQLite's log into the database as it grows. Otherwise the commit that fills the log does so, and everyone waits.
import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../db/connection.js';

const EVERY_MS = 500;

const db = openDatabase(workerData);

const timer = setInterval(() => {
  try {
    db.exec('PRAGMA wal_checkpoint(PASSIVE)');
  } catch {
    // The log keeps every commit until a later try succeeds, and writers report a full disk themselves.
  }
}, EVERY_MS);

parentPort.once('message', () => {
  clearInterval(timer);
  db.close();
});
