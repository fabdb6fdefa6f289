import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createForecaster } from '../../domain/forecast/forecaster.js';
import { forecastAll } from '../../domain/forecast/index.js';
import { pastError } from '../../domain/forecast/pastError.js';
import { METHODS } from '../../domain/schemas/forecast.js';
import { summerSales } from '../support/forecast.js';

const SEEDED = { seed: 10, numRuns: 150 };

const shown = (points) => points.map(({ qty }) => Math.round(qty));
const standard = (history) => shown(forecastAll([history], { method: 'standard', horizon: 3 })[0]);
const seasonal = (history, others = [], horizon = 3) =>
  shown(forecastAll([history, ...others], { method: 'seasonal', horizon })[0]);
const repeated = (months, times) => Array(times).fill(months).flat();

function assertNear(quantities, expected, share) {
  const near = expected.every((qty, step) => Math.abs(quantities[step] - qty) <= share * qty);
  assert.ok(near, `${quantities} is not within ${share * 100}% of ${expected}`);
}

test('standard: each forecast joins the history for the next, unrounded', () => {
  assert.deepEqual(standard([100, 110, 121]), [121, 129, 136]);
  assert.equal(forecastAll([[100, 110, 121]])[0][0].qty.toFixed(3), '121.367');
});

test('standard: a change from zero or less is skipped, and with none left there is no change', () => {
  assert.equal(standard([90, 0, 90])[0], 48);
  assert.equal(standard([-30, 0, 90])[0], 20);
});

test('standard: six months give five changes, held to 20% either way', () => {
  assert.equal(standard([1, 100, 100, 100, 100, 100, 100])[0], 100);
  assert.equal(standard([1, 80, 100, 100, 100, 100, 100])[0], 105);
  assert.equal(standard([10, 100, 190])[0], 120);
  assert.equal(standard([190, 100, 10])[0], 80);
});

test('under three months there is no forecast, and an unknown method is named', () => {
  for (const method of METHODS) assert.deepEqual(forecastAll([[], [5], [5, 5]], { method }), [null, null, null]);
  assert.throws(() => forecastAll([], { method: 'toString' }), /standard or seasonal, not toString/);
});

test('seasonal: a peak is forecast before it comes', () => {
  const sales = summerSales(46);
  assertNear(seasonal(sales.slice(0, 40), [], 6), sales.slice(40), 0.07);
});

test('seasonal: a new SKU takes the season of the others', () => {
  const others = [7, 10, 23].map((size) => summerSales(40, size));
  const launched = summerSales(43, 5).slice(36);
  assertNear(seasonal(launched.slice(0, 4), others), launched.slice(4), 0.08);
});

test('seasonal: a winter SKU keeps its own season among summer ones', () => {
  const others = [7, 10, 23, 31].map((size) => summerSales(40, size));
  const winter = summerSales(49, 5).slice(6);
  assertNear(seasonal(winter.slice(0, 40), others), winter.slice(40), 0.1);
});

test('seasonal: steady growth is not taken for a season', () => {
  const growing = Array.from({ length: 30 }, (_, month) => 1000 + 50 * month);
  for (const known of [12, 13, 16, 20, 27]) assertNear(seasonal(growing.slice(0, known)), [growing[known]], 0.08);
});

test('seasonal: level, occasional, discontinued and once-a-year SKUs', () => {
  assert.deepEqual(seasonal(repeated([40], 30)), [40, 40, 40]);
  assertNear(seasonal(repeated([0, 0, 50, 0, 0], 6)), [10, 10, 10], 0.2);
  assert.deepEqual(seasonal([...summerSales(28), 0, 0, 0]), [0, 0, 0]);
  const festive = repeated([300, 900, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0], 2);
  assert.deepEqual(seasonal(festive), [300, 900, 0]);
});

const month = fc.oneof(fc.constant(0), fc.integer({ min: -50, max: 500 }), fc.constantFrom(1, 2e9, -2e9, 1e-3));
const mostlySteady = fc.oneof({ arbitrary: fc.constant(7), weight: 8 }, { arbitrary: month, weight: 1 });
const histories = fc.array(
  fc.oneof(...[month, mostlySteady].map((kind) => fc.array(kind, { minLength: 3, maxLength: 60, size: 'max' }))),
  { minLength: 1, maxLength: 6 },
);

test('no history gives NaN or a negative figure, and the range holds the forecast', () => {
  const property = fc.property(histories, fc.constantFrom(...METHODS), (group, method) => {
    for (const { qty, low, high } of forecastAll(group, { method, horizon: 6 }).flat()) {
      assert.ok(low >= 0 && low <= qty && qty <= high && Number.isFinite(high), `${low}, ${qty}, ${high}`);
    }
  });
  fc.assert(property, SEEDED);
});

test('three months are the first three of six', () => {
  const property = fc.property(histories, fc.constantFrom(...METHODS), (group, method) => {
    const six = forecastAll(group, { method, horizon: 6 }).map((points) => points.slice(0, 3));
    assert.deepEqual(forecastAll(group, { method, horizon: 3 }), six);
  });
  fc.assert(property, { ...SEEDED, numRuns: 30 });
});

test('a replay says what was forecast at the time, whatever any SKU sold later', () => {
  const group = [7, 10, 23].map((size) => summerSales(40, size));
  const [replayed] = createForecaster(group, 'seasonal').replay(group[0], 1);
  assert.equal(replayed.length, 12);
  for (const { index, forecast, actual } of replayed) {
    const known = group.map((history) => history.slice(0, index));
    assert.equal(forecast, forecastAll(known, { method: 'seasonal', horizon: 1 })[0][0].qty);
    assert.equal(actual, group[0][index]);
  }
});

test('past error is all misses over all sales, and leans where two months in three do', () => {
  const errorOf = (...pairs) => pastError(pairs.map(([forecast, actual]) => ({ forecast, actual })));
  assert.deepEqual(errorOf([120, 100], [110, 100], [94, 100]), { percent: 12, lean: 'high' });
  assert.deepEqual(errorOf([80, 100], [90, 100], [10, 0]), { percent: 20, lean: 'low' });
  assert.deepEqual(errorOf([110, 100], [90, 100], [200, 200]), { percent: 5, lean: null });
  assert.equal(errorOf([5, 0]), null);
  assert.equal(errorOf(), null);
});
