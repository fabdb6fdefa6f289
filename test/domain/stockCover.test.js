import assert from 'node:assert/strict';
import { test } from 'node:test';
import { coverLevel, daysOfCover, recentWindow } from '../../domain/stockCover.js';

const today = '2026-06-10';

function windowOf(...ranges) {
  const reports = ranges.map(([fromDay, toDay]) => ({ fromDay, toDay }));
  return recentWindow({ kind: 'file', today, lastDay: today, firstDay: reports[0]?.fromDay, reports });
}

test('the recent rate ends with the last report, so a late distributor does not look slow', () => {
  assert.deepEqual(windowOf(['2026-01-02', '2026-03-30']), { fromDay: '2026-03-01', toDay: '2026-03-31', days: 31 });
  assert.deepEqual(windowOf(['2026-01-02', '2026-06-07']), { fromDay: '2026-05-01', toDay: '2026-06-07', days: 38 });
  assert.equal(windowOf(), null);
});

test('days that nobody has reported do not thin out the rate', () => {
  assert.equal(windowOf(['2026-05-11', '2026-05-17'], ['2026-06-01', '2026-06-07']).days, 14);
  assert.equal(windowOf(['2026-06-03', '2026-06-04']).days, 4);
  assert.equal(recentWindow({ kind: 'linked', today, lastDay: today, firstDay: '2026-06-06' }).days, 5);
});

test('cover is in whole days, is low under two weeks, and is not given for what does not sell', () => {
  const level = (qty, sold) => coverLevel({ qty, daysOfCover: daysOfCover(qty, sold, 30) });
  assert.equal(daysOfCover(139, 300, 30), 13);
  assert.deepEqual(
    [level(0, 300), level(1, 300), level(139, 300), level(140, 300), level(0, 0)],
    ['out', 'low', 'low', 'enough', 'idle'],
  );
});
