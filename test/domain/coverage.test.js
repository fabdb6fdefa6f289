import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthStatus, owesMonth, reportsCountedOn } from '../../domain/coverage.js';

const march = (from, to, extra) => ({ fromDay: `2026-03-${from}`, toDay: `2026-03-${to}`, ...extra });
const fileDistributor = (...reports) => ({ kind: 'file', today: '2026-06-10', firstDay: reports[0]?.fromDay, reports });

test('a gap of five days makes a month partly reported, and one of four does not', () => {
  const statusOf = (...reports) => monthStatus(fileDistributor(...reports), '2026-03');
  assert.equal(statusOf(march('05', '27')), 'reported');
  assert.equal(statusOf(march('06', '31')), 'partial');
  assert.equal(statusOf(march('01', '26')), 'partial');
  assert.equal(statusOf(march('15', '31'), march('01', '10')), 'reported');
  assert.equal(statusOf(march('16', '31'), march('01', '10')), 'partial');
  assert.equal(statusOf(march('01', '31'), march('02', '03')), 'reported');
  assert.equal(statusOf(), 'missing');
});

test('a distributor owes past months from its first report to its end month', () => {
  const distributor = { ...fileDistributor(march('01', '31')), endMonth: '2026-04' };
  const months = ['2026-02', '2026-03', '2026-04', '2026-05', '2026-06'];
  assert.deepEqual(
    months.filter((month) => owesMonth(distributor, month)),
    ['2026-04'],
  );
});

test('a linked distributor has reported every month since its first sale', () => {
  const linked = { kind: 'linked', today: '2026-06-10', firstDay: '2026-03-30', reports: [] };
  const statuses = ['2026-02', '2026-03', '2026-05', '2026-06'].map((month) => monthStatus(linked, month));
  assert.deepEqual(statuses, ['notJoined', 'reported', 'reported', 'notDue']);
});

test('a day counts the newest report that replaces it, plus later additions', () => {
  const reports = [
    march('01', '31', { number: 1, overlap: 'add' }),
    march('10', '20', { number: 2, overlap: 'replace' }),
    march('15', '25', { number: 3, overlap: 'add' }),
  ];
  const countedOn = (day) => reportsCountedOn(reports, `2026-03-${day}`).map(({ number }) => number);
  assert.deepEqual(['09', '10', '15', '21'].map(countedOn), [[1], [2], [2, 3], [1, 3]]);
});
