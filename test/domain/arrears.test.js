import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasGoneSilent, latestMonthOf, openingMonth, owedMonths } from '../../domain/arrears.js';

function sender(today, ranges, endMonth = null) {
  const reports = ranges.map(([fromDay, toDay]) => ({ fromDay, toDay }));
  return { kind: 'file', today, endMonth, reports, firstDay: reports[0]?.fromDay ?? null };
}
const JANUARY = ['2025-01-01', '2025-01-31'];

test('a distributor owes the missing and partly reported months since its first report', () => {
  assert.deepEqual(owedMonths(sender('2025-04-10', [JANUARY, ['2025-03-01', '2025-03-14']])), ['2025-02', '2025-03']);
  assert.deepEqual(owedMonths(sender('2025-04-10', [JANUARY], '2025-02')), ['2025-02']);
  assert.deepEqual(owedMonths(sender('2025-04-10', [])), []);
});

test('an end month is asked for after three owed months running, until there is one', () => {
  assert.equal(hasGoneSilent(sender('2025-04-30', [JANUARY])), false);
  assert.equal(hasGoneSilent(sender('2025-05-01', [JANUARY])), true);
  assert.equal(hasGoneSilent(sender('2025-05-01', [JANUARY], '2025-04')), false);
  assert.equal(hasGoneSilent(sender('2025-07-01', [JANUARY, ['2025-05-01', '2025-05-31']])), false);
  assert.equal(hasGoneSilent(sender('2025-07-01', [])), false);
});

test('the latest month stops at the end month, and a linked distributor is always current', () => {
  assert.equal(latestMonthOf(sender('2025-07-01', [['2025-01-01', '2025-05-31']], '2025-03')), '2025-03');
  assert.equal(latestMonthOf({ kind: 'linked', today: '2025-07-09', firstDay: '2024-01-05' }), '2025-07');
  assert.equal(latestMonthOf(sender('2025-07-01', [])), null);
});

test('the grid opens on the present, or just after the last report where that is long past', () => {
  assert.equal(openingMonth([sender('2025-04-10', [JANUARY])], '2025-04'), '2025-04');
  assert.equal(openingMonth([sender('2029-04-10', [JANUARY])], '2029-04'), '2025-02');
  assert.equal(openingMonth([sender('2029-04-10', [])], '2029-04'), '2029-04');
});
