import { distanceM, inSpace, isPlaced, straightM } from './geo.js';
import { sum } from './lists.js';
import { shortRoundTrip } from './roundTrip.js';

// Stops are objects with `lat` and `lng`. Those without add no length, and keep their order at a route's end.

const MILLIMETRE = 0.001;
// No saving elsewhere on Earth makes up for leaving out a leg of this length.
const UNBREAKABLE_LEG_M = -1e8;

const unplaced = (stops) => stops.filter((stop) => !isPlaced(stop));

/** An agent has one route a day, so phone and server can each name it without asking the other. */
export const routeId = (agentId, date) => `${agentId}_${date}`;

/** Metres from the first point to the last, through all in order. */
export function routeLengthM(points) {
  const placed = points.filter(isPlaced);
  return sum(placed.slice(1).map((point, index) => distanceM(placed[index], point)));
}

/** The same, and back to the first. */
export const roundTripM = (points) => routeLengthM([...points, points.find(isPlaced)]);

// Straight lines cost little, and rule out nearly every stop before a geodesic is needed.
function indexOfNearest(point, candidates) {
  const from = inSpace(point);
  const straight = candidates.map(({ space }) => straightM(from, space));
  let nearest = straight.reduce((best, metres, index) => (metres < straight[best] ? index : best), 0);
  let shortest = distanceM(point, candidates[nearest].stop);
  straight.forEach((atLeast, index) => {
    const metres = atLeast < shortest ? distanceM(point, candidates[index].stop) : Infinity;
    if (metres < shortest) [nearest, shortest] = [index, metres];
  });
  return nearest;
}

/** The stops in the order of always going on to the nearest one left, from `start`. */
export function nearestNeighbour(start, stops) {
  const left = stops.filter(isPlaced).map((stop) => ({ stop, space: inSpace(stop) }));
  const ordered = [];
  while (left.length > 0) {
    const [next] = left.splice(indexOfNearest(ordered[ordered.length - 1] ?? start, left), 1);
    ordered.push(next.stop);
  }
  return [...ordered, ...unplaced(stops)];
}

/** The shortest way found from `from` through `stops` to `to`, all of which have a place. */
function shortestWay(from, stops, to) {
  const lengthOf = (order) => routeLengthM([from, ...order, to]);
  const greedy = nearestNeighbour(from, stops);
  const points = [from, ...(lengthOf(greedy) < lengthOf(stops) - MILLIMETRE ? greedy : stops)];
  const last = points.length;
  if (to !== from) points.push(to);

  const spaces = points.map(inSpace);
  const metres = spaces.map((a) => Float64Array.from(spaces, (b) => straightM(a, b)));
  if (to !== from) metres[0][last] = metres[last][0] = UNBREAKABLE_LEG_M;
  const order = shortRoundTrip(points.length, (a, b) => metres[a][b]).slice(1);
  if (order[0] === last) order.reverse();
  return order.slice(0, stops.length).map((index) => points[index]);
}

/** Keeps the stops `behind` as they are, and orders those `ahead` for a short way on and back to the first. */
export function shortenRest(behind, ahead) {
  const [known, placed] = [behind.filter(isPlaced), ahead.filter(isPlaced)];
  const start = known.length > 0 ? [] : placed.splice(0, 1);
  const fixed = [...known, ...start];
  return [
    ...behind,
    ...start,
    ...(placed.length > 1 ? shortestWay(fixed[fixed.length - 1], placed, fixed[0]) : placed),
    ...unplaced(ahead),
  ];
}

/** The stops as a short round trip from the first: never longer than as given, nor than by nearest neighbour. */
export const shortenRoute = (stops) => shortenRest(stops.slice(0, 1), stops.slice(1));
