import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchOutlets } from '../../domain/reportMatches.js';
import { toUnits } from '../../domain/reportRows.js';

const KNOWN = [
  { number: 0, code: '007', name: 'Kiosk', address: '1 High St' },
  { number: 1, code: '', name: 'Kiosk', address: '2 Low Rd' },
  { number: 2, code: '', name: 'Joe’s', address: '3 Mill Ln' },
];

function matches(...named) {
  const outlets = named.map(([outletCode, outletName = null, address = null]) => ({ outletCode, outletName, address }));
  return matchOutlets(outlets, KNOWN).map((outlet) => outlet?.number ?? null);
}

test('outlets match by code, or by name and address', () => {
  assert.deepEqual(matches(['007', 'Renamed'], [null, 'KIOSK', '2  low rd'], [null, 'Kiosk', '9 New St']), [
    0,
    1,
    null,
  ]);
  assert.deepEqual(matches(['008', 'Kiosk', '1 High St']), [null]);
});

test('a code that has lost its zeros matches, unless the file has both', () => {
  assert.deepEqual(matches(['7']), [0]);
  assert.deepEqual(matches(['7'], ['007']), [null, 0]);
});

test('outlets stay the same when files gain codes or lose addresses, where that leaves no doubt', () => {
  assert.deepEqual(matches(['K2', 'Kiosk', '2 Low Rd'], ['K3', 'Kiosk', '2 Low Rd']), [1, null]);
  assert.deepEqual(matches([null, "joe's"], [null, 'Kiosk']), [2, null]);
});

test('parts of cases count only where they make whole units', () => {
  assert.deepEqual([toUnits(0.33, 12), toUnits(-1.5, 24)], [4, -36]);
  assert.deepEqual([toUnits(0.3, 12), toUnits(2.001, 1)], ['row_not_whole', 'row_not_whole']);
  assert.deepEqual([toUnits(2, null), toUnits(3e9, 1)], ['row_without_pack', 'cell_too_large']);
});
