import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildLedger, DAY_SLOTS } from '../../server/supplierView/ledger.js';
import { updateLedger } from '../../server/supplierView/ledgerUpdate.js';

const months = ['2026-01', '2026-02', '2026-03', '2026-04'];
const productOf = new Int32Array([2, -1, 0, 5, 1]);
const between = (min, max) => fc.integer({ min, max });

const sales = fc.array(
  fc.record({
    month: between(0, 3),
    day: between(1, 28),
    entry: fc.tuple(between(0, 5), between(0, 4), between(-3, 9)),
  }),
  { maxLength: 40, size: 'max' },
);

function ledgerOf(sold) {
  const parts = sold.map(({ month, day, entry }) => ({ day: month * DAY_SLOTS + day, entries: new Int32Array(entry) }));
  return buildLedger({ months, parts: parts.sort((a, b) => a.day - b.day), productOf, splitDay: 12 });
}

test('a ledger whose later months are replaced equals one built from nothing', () => {
  const property = fc.property(sales, sales, between(1, 4), (before, after, keptMonths) => {
    const kept = before.filter(({ month }) => month < keptMonths);
    const latest = after.filter(({ month }) => month >= keptMonths);
    assert.deepEqual(updateLedger(ledgerOf(before), ledgerOf(latest), keptMonths), ledgerOf([...kept, ...latest]));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
