import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryObserver, skipToken } from '@tanstack/react-query';
import { createQueryClient, keepReads, restoreReads } from '../../src/services/store/readCache.js';

const TYPED_KEY = ['unsaved /plans/grid'];
const TYPED = [{ row: 'COLA', column: '2027-02', text: '480' }];

/** What is stored after the app starts on `stored`, and `use(client)` is done in it. */
async function afterUse(stored, use) {
  const client = createQueryClient();
  await restoreReads(client, { get: async () => stored }, 'ann');
  return new Promise((resolve) => {
    keepReads(client, { set: async (personId, text) => resolve(text) }, 'ann');
    use(client);
  });
}

function type(client) {
  const observer = new QueryObserver(client, { queryKey: TYPED_KEY, queryFn: skipToken, meta: { typed: true } });
  client.setQueryData(observer.options.queryKey, TYPED, { updatedAt: 1 });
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
