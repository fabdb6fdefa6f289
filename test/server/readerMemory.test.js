import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemory } from '../../server/supplierView/memory.js';

function memoryOfTwo(db) {
  const remember = createMemory(250_000);
  const loaded = [];
  const read = (key, stamp = 1) => remember(db, { key, stamp, load: () => loaded.push(key), bytesOf: () => 100_000 });
  return { read, loaded };
}

test('a copy is kept until its stamp changes or it is the least recently used past the budget', () => {
  const { read, loaded } = memoryOfTwo({ readonly: true });
  for (const key of 'abacab') read(key);
  read('b', 2);
  assert.equal(loaded.join(''), 'abcbb');
});

test('nothing is kept from a connection that can write', () => {
  const { read, loaded } = memoryOfTwo({ readonly: false });
  for (const key of 'aa') read(key);
  assert.equal(loaded.join(''), 'aa');
});
