import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryObserver, skipToken } from '@tanstack/react-query';
import { createQueryClient, keepReads, restoreReads } from '../../src/services/store/readCache.js';

const TYPED_KEY = ['unsaved /plans/grid'];
const TYPED = [{ row: 'COLA', column: '2027-02', text: '480' }];

/** Starts the app on `device.stored`. Gives the function that does `use(client)` in it, and waits until that is stored. */
async function openTab(device) {
  const client = createQueryClient();
  let onStored;
  const storage = { get: async () => device.stored, set: async (personId, text) => onStored((device.stored = text)) };
  await restoreReads(client, storage, 'ann');
  keepReads(client, storage, 'ann');
  return (use) =>
    new Promise((resolve) => {
      onStored = resolve;
      use(client);
    });
}

const afterUse = async (stored, use) => (await openTab({ stored }))(use);

function type(client, typed = TYPED, updatedAt = 1) {
  const observer = new QueryObserver(client, { queryKey: TYPED_KEY, queryFn: skipToken, meta: { typed: true } });
  client.setQueryData(observer.options.queryKey, typed, { updatedAt });
}

function readMany(client) {
  for (let read = 1; read <= 60; read += 1) client.setQueryData([read], read, { updatedAt: 1 + read });
}

async function restored(stored, keys) {
  const client = createQueryClient();
  await restoreReads(client, { get: async () => stored }, 'ann');
  return keys.map((key) => client.getQueryData(key));
}

test('old reads make way for new ones, and what was typed does not', async () => {
  const stored = await afterUse(await afterUse(null, type), readMany);
  assert.deepEqual(await restored(stored, [TYPED_KEY, [10], [11], [60]]), [TYPED, undefined, 11, 60]);
});

test('another format drops the reads, and keeps what was typed', async () => {
  const stored = JSON.parse(await afterUse(await afterUse(null, type), readMany));
  assert.deepEqual(await restored(JSON.stringify({ ...stored, version: 0 }), [TYPED_KEY, [60]]), [TYPED, undefined]);
});

test('a second tab neither loses what was typed in the first, nor brings it back once it is sent', async () => {
  const device = { stored: null };
  const [first, second] = [await openTab(device), await openTab(device)];
  await first(type);
  assert.deepEqual(await restored(await second(readMany), [TYPED_KEY, [60]]), [TYPED, 60]);
  await first((client) => type(client, null, 100));
  assert.deepEqual(await restored(await second(readMany), [TYPED_KEY]), [null]);
});
