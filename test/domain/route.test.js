import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from '../../domain/geo.js';
import { nearestNeighbour, roundTripM, routeLengthM, shortenRest, shortenRoute } from '../../domain/route.js';
import { countProgress, stopStatus } from '../../domain/stops.js';
import { spanAround } from '../../domain/weeks.js';
import { bestWayM } from '../support/bestWay.js';

const SEEDED = { seed: 8, numRuns: 60 };

const pointIn = (south, west, degrees) => {
  const from = (edge) => fc.integer({ min: 0, max: 200 }).map((step) => edge + (degrees * step) / 200);
  return fc.record({ lat: from(south), lng: from(west).map((lng) => (lng > 180 ? lng - 360 : lng)) });
};
const AREAS = [pointIn(53.7, -1.7, 0.2), pointIn(-17, 179.8, 0.4), pointIn(78, 15, 1)];
const stopsOf = (minLength, maxLength) =>
  fc.oneof(...AREAS.map((point) => fc.array(point, { minLength, maxLength, size: 'max' })));

const onEquator = (...degrees) => degrees.map((lng) => ({ lat: 0, lng }));

test('nearest neighbour always goes on to the nearest stop that is left', () => {
  const property = fc.property(
    fc.oneof(stopsOf(1, 25), fc.array(pointIn(-80, 60, 160), { minLength: 1 })),
    ([start, ...stops]) => {
      const route = [start, ...nearestNeighbour(start, stops)];
      assert.equal(new Set(route).size, stops.length + 1);
      stops.forEach((_, index) => {
        const legs = route.slice(index + 1).map((stop) => distanceM(route[index], stop));
        assert.ok(legs[0] <= Math.min(...legs) + 1e-6);
      });
    },
  );
  fc.assert(property, SEEDED);
});

test('a short route is shortened to the best round trip', () => {
  const property = fc.property(stopsOf(2, 11), (stops) => {
    assert.ok(roundTripM(shortenRoute(stops)) <= bestWayM(stops[0], stops.slice(1)) * 1.0001 + 0.01);
  });
  fc.assert(property, SEEDED);
});

test('shortening keeps the same stops and the first one, and is never longer than as given or by nearest neighbour', () => {
  const property = fc.property(stopsOf(1, 40), (stops) => {
    const route = shortenRoute(Object.freeze(stops));
    assert.equal(route[0], stops[0]);
    assert.ok(route.length === stops.length && stops.every((stop) => route.includes(stop)));
    const greedy = [stops[0], ...nearestNeighbour(stops[0], stops.slice(1))];
    assert.ok(roundTripM(route) <= Math.min(roundTripM(stops), roundTripM(greedy)) + 0.01);
  });
  fc.assert(property, SEEDED);
});

test('the rest of a route under way is ordered for the best way on and back to the first stop', () => {
  const property = fc.property(stopsOf(4, 12), (stops) => {
    const [behind, ahead] = [stops.slice(0, 3), stops.slice(3)];
    const route = shortenRest(behind, ahead);
    assert.deepEqual([route.slice(0, 3), new Set(route).size], [behind, stops.length]);
    assert.ok(roundTripM(route) <= routeLengthM(behind) + bestWayM(behind[2], ahead, behind[0]) * 1.0001 + 0.01);
  });
  fc.assert(property, SEEDED);
});

test('stops with no coordinates keep their order at the end, and add no length', () => {
  const [a, b, c] = onEquator(0, 1, 2);
  const [x, y] = ['x', 'y'].map((id) => ({ id, lat: null, lng: null }));
  assert.deepEqual(nearestNeighbour(a, [x, c, y, b]), [b, c, x, y]);
  assert.deepEqual(shortenRoute([a, x, b, y, c]), [a, b, c, x, y]);
  assert.deepEqual(shortenRoute([x, y, a]), [x, a, y]);
  assert.equal(Math.round(routeLengthM([a, x, b])), 111_319);
  assert.deepEqual([shortenRoute([]), roundTripM([]), roundTripM([x])], [[], 0, 0]);
});

test('a stop counts once, however often it was skipped or visited', () => {
  const visits = ['a skipped', 'a done', 'a done', 'b skipped', 'c inProgress', 'z done'].map((text) => {
    const [outletId, status] = text.split(' ');
    return { outletId, status };
  });
  assert.deepEqual(countProgress(['a', 'b', 'c', 'd'], visits), { planned: 4, done: 1, skipped: 1, unplanned: 1 });
  assert.deepEqual([stopStatus([], false), stopStatus([], true)], ['planned', 'missed']);
});

test('a week runs from Monday to Sunday, across the end of a year', () => {
  assert.deepEqual(spanAround('week', '2027-01-03'), { from: '2026-12-28', to: '2027-01-03' });
});
