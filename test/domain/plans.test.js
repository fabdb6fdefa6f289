import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  carryStock,
  gapOf,
  hindsight,
  monthPages,
  outlook,
  planFromForecast,
  planningMonths,
  totalOf,
} from '../../domain/plans.js';

const MONTHS = ['2026-04', '2026-05', '2026-06'];
const forecast = { '2026-04': 121, '2026-05': 129, '2026-06': 136, '2026-07': 140 };
const pick = (cells, name) => cells.map((cell) => cell[name]);

test('the gap is plan less forecast, and an empty plan is not zero', () => {
  assert.deepEqual([gapOf(100, 121), gapOf(0, 121), gapOf(null, 121), gapOf(100, null)], [-21, -121, null, null]);
  assert.deepEqual([totalOf([null, null]), totalOf([null, 0]), totalOf([5, null, -2])], [null, 0, 3]);
});

test('with no stock known, only a negative gap is a shortage', () => {
  assert.equal(outlook({ stock: null, plans: {}, forecast }, MONTHS).isShort, false);
  const { cells, firstShortMonth } = outlook(
    { stock: null, plans: { '2026-04': 121, '2026-05': 0 }, forecast },
    MONTHS,
  );
  assert.deepEqual(pick(cells, 'isShort'), [false, true, false]);
  assert.deepEqual([pick(cells, 'closing'), firstShortMonth], [[null, null, null], null]);
});

test('an opening stock gives closing stocks and the first month that runs short', () => {
  const plans = { '2026-04': 100, '2026-05': 50, '2026-06': 300 };
  const { cells, firstShortMonth } = outlook({ stock: 60, plans, forecast }, [...MONTHS, '2026-07', '2026-08']);
  assert.deepEqual(pick(cells, 'closing'), [39, -40, 124, -16, null]);
  assert.deepEqual(pick(cells, 'isShort'), [false, true, false, true, false]);
  assert.equal(firstShortMonth, '2026-05');
});

test('stock that lasts through the months shown is no shortage in them', () => {
  const { isShort, firstShortMonth } = outlook({ stock: 386, plans: {}, forecast }, MONTHS);
  assert.deepEqual([isShort, firstShortMonth], [false, '2026-07']);
  assert.equal(outlook({ stock: 0, plans: {}, forecast }, MONTHS).firstShortMonth, '2026-04');
});

test('a stock is carried on by plans and sales, and never below zero', () => {
  const past = { plans: { '2026-05': 70 }, sales: { '2026-04': 80, '2026-05': 20 } };
  assert.equal(carryStock({ stock: 100, ...past }, MONTHS), 70);
  assert.equal(carryStock({ stock: 10, ...past }, MONTHS), 50);
});

test('a past month was short if it sold more than its plan', () => {
  const { cells } = hindsight({ cells: [90, null, 100].map((qty) => ({ qty, actual: 100 })) });
  assert.deepEqual(pick(cells, 'gap'), [-10, null, 0]);
  assert.deepEqual(pick(cells, 'isShort'), [true, false, false]);
});

test('filling adds the margin and rounds up to cases', () => {
  assert.equal(planFromForecast(100, { margin: 10, step: 1 }), 110);
  assert.equal(planFromForecast(121, { margin: 10, step: 12 }), 144);
  assert.equal(planFromForecast(0, { margin: 10, step: 12 }), 0);
});

test('a filled plan is the fewest whole cases that cover forecast and margin', () => {
  const inputs = [fc.nat(10_000_000), fc.nat(100), fc.integer({ min: 1, max: 500 })];
  const isFewest = (qty, margin, step) => {
    const plan = planFromForecast(qty, { margin, step });
    const needed = qty * (100 + margin);
    return plan % step === 0 && plan * 100 >= needed && (plan - step) * 100 < needed;
  };
  fc.assert(fc.property(...inputs, isFewest), { seed: 5, numRuns: 2000 });
});

test('planning starts where history ends, however old that is, and runs twelve months past today', () => {
  const span = (...months) => Object.values(planningMonths(...months)).slice(1);
  assert.deepEqual(span('2026-03', '2026-04'), ['2026-04', '2027-04']);
  assert.deepEqual(span('2022-10', '2026-04'), ['2022-11', '2027-04']);
  assert.deepEqual(span(null, '2026-04'), ['2026-04', '2027-04']);
});

test('pages cover every month, and none mixes history with months to plan', () => {
  const pages = monthPages({ earliestMonth: '2025-12', firstMonth: '2026-04', lastMonth: '2027-04' });
  assert.deepEqual(pick(pages, 'from'), ['2025-10', '2026-01', '2026-04', '2026-07', '2026-10', '2027-01', '2027-02']);
  assert.deepEqual(pick(pages, 'isPast'), [true, true, false, false, false, false, false]);
});
