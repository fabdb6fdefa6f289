import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelledMonths } from '../../src/components/charts/scale.js';

test('a crowded axis names every other month, always with the last that has a tag', () => {
  assert.deepEqual(labelledMonths(6, 40, []), [0, 1, 2, 3, 4, 5]);
  assert.deepEqual(labelledMonths(6, 20, []), [1, 3, 5]);
  assert.deepEqual(labelledMonths(6, 20, ['', '', 'est.', '', '', '']), [0, 2, 4]);
});
