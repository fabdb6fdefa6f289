import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barcodeKey } from '../../domain/barcodes.js';
import { nameKey } from '../../domain/names.js';
import { freeSku, matchProducts } from '../../domain/productMatches.js';

const product = (sku, barcode = '') => ({ sku, skuKey: nameKey(sku), barcodeKey: barcodeKey(barcode) });
const pairs = (listed, own) => matchProducts(listed, own).map((match) => [match.listed.sku, match.own.sku, match.by]);

test('products match by barcode with any padding, or by SKU in any case, but never by having no barcode', () => {
  const listed = [product('A', '012345678905'), product('b-1'), product('C')];
  const own = [product('X', '0012345678905'), product('B–1'), product('Y')];
  assert.deepEqual(pairs(listed, own), [
    ['A', 'X', 'barcode'],
    ['b-1', 'B–1', 'sku'],
  ]);
});

test('a product is in one pair at most, and the surest wins', () => {
  const listed = [product('A', '1'), product('B', '1'), product('C'), product('D', '2')];
  const own = [product('B', '1'), product('C', '2')];
  assert.deepEqual(pairs(listed, own), [
    ['B', 'B', 'both'],
    ['D', 'C', 'barcode'],
  ]);
});

test('a SKU that is taken gets the first free number, within the longest length', () => {
  assert.equal(freeSku('A', new Set(['b'])), 'A');
  assert.equal(freeSku('A', new Set(['a', 'a-2'])), 'A-3');
  assert.equal(freeSku('a'.repeat(64), new Set(['a'.repeat(64)])), `${'a'.repeat(62)}-2`);
});
