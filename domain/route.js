import { distanceM, inSpace, isPlaced, straightM } from './geo.js';
import { sum } from './lists.js';
import { shortRoundTrip } from './roundTrip.js';

// Stops are objects with `lat` and `lng`. Those without add no length, and keep their order at a route's end.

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

function legsBetween(stops) {
  const spaces = stops.map(inSpace);
  const metres = spaces.map((from) => Float64Array.from(spaces, (to) => straightM(from, to)));
  return (from, to) => metres[from][to];
}

/** The stops as a short round trip from the first: never longer than as given, nor than by nearest neighbour. */
export function shortenRoute(stops) {
  if (stops.length === 0) return [];
  const [first, ...others] = stops;
  if (!isPlaced(first)) return [first, ...shortenRoute(others.filter(isPlaced)), ...unplaced(others)];

  const given = stops.filter(isPlaced);
  const greedy = [first, ...nearestNeighbour(first, given.slice(1))];
  const start = roundTripM(greedy) < roundTripM(given) - 0.001 ? greedy : given;
  return [...shortRoundTrip(start.length, legsBetween(start)).map((index) => start[index]), ...unplaced(others)];
}
