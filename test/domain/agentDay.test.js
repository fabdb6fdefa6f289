import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inOrderOf, lastPlace, optimiseDay, stopsOfDay, withLegs } from '../../domain/agentDay.js';
import { likelyDuplicates } from '../../domain/duplicateOutlets.js';
import { indexBy } from '../../domain/lists.js';
import { northOf } from '../../dev/app/northOf.js';

const DEPOT = { lat: 52.2, lng: 21 };
const UNPLACED = { lat: null, lng: null };
const shop = (id, metres, more) => ({
  id,
  name: id,
  address: '',
  ...(metres === null ? UNPLACED : northOf(DEPOT, metres)),
  ...more,
});
const outlets = indexBy(
  [shop('A', 1000), shop('B', 2000), shop('C', 3000), shop('D', 4000), shop('K', null)],
  ({ id }) => id,
);
const visit = (outletId, status, time, more) => ({
  outletId,
  status,
  checkInAt: time ? `2026-03-10T${time}:00Z` : null,
  ...more,
});

test('a day lists the route, then unplanned calls, each by its furthest and latest visit', () => {
  const visits = [
    visit('A', 'done', '11:00'),
    visit('A', 'done', '09:00'),
    visit('A', 'skipped'),
    visit('D', 'inProgress', '12:00'),
    visit('K', 'planned'),
    visit('B', 'skipped'),
  ];
  const stops = stopsOfDay(['B', 'A', 'unknown', 'C'], visits, outlets);
  assert.deepEqual(
    stops.map(({ outlet, status, planned }) => `${outlet.id} ${status} ${planned}`),
    ['B skipped true', 'A done true', 'C planned true', 'D inProgress false'],
  );
  assert.equal(stops[1].visit, visits[0]);
});

test('distances run from the last known place through the stops still to visit', () => {
  const stops = stopsOfDay(['A', 'B', 'K', 'D', 'C'], [visit('A', 'done', '09:00'), visit('B', 'skipped')], outlets);
  const legsFrom = (start) => withLegs(stops, start).map(({ legM }) => legM && Math.round(legM));
  const fixAt = (time) => ({ ...DEPOT, at: Date.parse(`2026-03-10T${time}:00Z`) });

  assert.deepEqual(legsFrom(undefined), [null, null, null, null, 1000]);
  assert.deepEqual(legsFrom(lastPlace(stops, fixAt('08:00'))), [null, null, null, 3000, 1000]);
  assert.deepEqual(legsFrom(lastPlace(stops, fixAt('10:00'))), [null, null, null, 4000, 1000]);
});

test('optimising orders only the stops still to visit, and puts those with no position last', () => {
  const stops = stopsOfDay(['K', 'C', 'D', 'A', 'B'], [visit('D', 'done', '09:00')], outlets);
  const { order, changed, beforeM, afterM } = optimiseDay(stops, DEPOT);
  assert.deepEqual(
    [order, changed, Math.round(beforeM), Math.round(afterM)],
    [['D', 'A', 'B', 'C', 'K'], true, 6000, 3000],
  );
  assert.equal(optimiseDay(stopsOfDay(['A', 'B'], [], outlets), DEPOT).changed, false);
});

test('an order keeps a stop that was added meanwhile, and brings back none that was removed', () => {
  assert.deepEqual(inOrderOf(['C', 'B', 'A'], ['A', 'D', 'C']), ['C', 'A', 'D']);
});

const CAFE = shop('cafe', 0, { name: 'St. Anne’s Café', address: '7 Mill Lane' });

for (const [title, name, address, metres, expected] of [
  ['its name, typed otherwise', 'st annes cafe', '', null, true],
  ['its name at an address written otherwise', 'St. Anne’s Café', '7 Mill Ln', null, true],
  ['a slip in its name, nearby', 'St Anns Cafe', '', 120, true],
  ['part of its name, nearby', 'Annes', 'Mill Lane', 120, true],
  ['another name at its address', 'The Kettle', '7, mill lane', null, true],
  ['another name at its door', 'The Kettle', '', 12, true],
  ['another name down the road', 'The Kettle', '19 Mill Lane', 60, false],
  ['a branch across town', 'St. Anne’s Café', '', 900, false],
  ['its street in another town', 'The Kettle', '7 Mill Lane', 40_000, false],
  ['a like name at another address', 'St Anns Cafe', '2 High Street', null, false],
  ['a name too short to go by', 'St', '', null, false],
]) {
  test(`an outlet ${expected ? 'is' : 'is not'} likely doubled by ${title}`, () => {
    assert.equal(likelyDuplicates(shop('new', metres, { name, address }), [CAFE]).length, Number(expected));
  });
}

test('the likeliest three duplicates are given, and an edit is warned only of what it brings about', () => {
  const namesakes = ['a', 'b', 'c'].map((id) => shop(id, null, { name: CAFE.name, address: `${id} Street` }));
  const kettle = shop('kettle', 90, { name: 'The Kettle' });
  const idsFor = (details, before) =>
    likelyDuplicates(details, [...namesakes, kettle, CAFE], before).map(({ outlet }) => outlet.id);

  assert.deepEqual(idsFor(CAFE), ['cafe', 'a', 'b']);
  assert.deepEqual(idsFor({ ...CAFE, address: '8 Mill Lane' }, CAFE), []);
  assert.deepEqual(idsFor({ ...CAFE, name: 'The Kettle' }, CAFE), ['kettle']);
});
