import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeBlock, readPastedBlock } from '../../src/utils/pastedBlock.js';

const SKUS = ['COLA', 'TEA', '100'].map((sku) => ({ sku }));
const place = (text, top = 0) =>
  placeBlock(readPastedBlock(text), SKUS, top)?.map(({ sku, texts }) => `${sku?.sku ?? 'none'}: ${texts}`);

test('figures run down from the corner, keeping their empty cells and lines', () => {
  assert.deepEqual(place('1\t\t3\r\n\r\n4\t5\r\n', 1), ['TEA: 1,,3', '100: ', 'none: 4,5']);
  assert.deepEqual(place('#N/A\t-\n2\t-'), ['COLA: #N/A,-', 'TEA: 2,-']);
});

test('lines that start with a SKU go to it, in any order and with or without names', () => {
  assert.deepEqual(place('SKU\tApr\ntea\t5\n100\t6\nCOLA\t7'), ['none: Apr', 'TEA: 5', '100: 6', 'COLA: 7']);
  assert.deepEqual(place('100\tLemonade\tunits\t6\t8'), ['100: 6,8']);
});

test('a quantity that equals a SKU is still a quantity', () => {
  assert.deepEqual(place('100\t6'), ['COLA: 100,6']);
});

test('figures under headings are not placed a row too low', () => {
  assert.equal(place('Apr\t2026-05\n1\t2'), undefined);
});

test('lines that name only other products are not given to the rows in view', () => {
  assert.deepEqual(place('JUICE\t5\nWATER\t6'), ['none: 5', 'none: 6']);
  assert.deepEqual(place('200\tJuice\t5'), ['none: 5']);
  assert.equal(place('Apr\tMay'), undefined);
});

test('labels with no figure are refused', () => {
  for (const text of ['200\tJuice\tunits', 'COLA\nTEA']) assert.equal(place(text), undefined);
});
