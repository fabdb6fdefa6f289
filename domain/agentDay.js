import { distanceM, isPlaced } from './geo.js';
import { groupBy } from './lists.js';
import { nearestNeighbour, routeLengthM } from './route.js';
import { stopStatus } from './stops.js';

const checkInTime = (visit) => Date.parse(visit.checkInAt) || 0;
const byCheckIn = (a, b) => checkInTime(a) - checkInTime(b);

/** Of one outlet's visits, the one that says how its stop stands: the open one, else the latest done, else a skip. */
export function leadingVisit(visits) {
  const status = stopStatus(visits);
  return visits
    .filter((visit) => visit.status === status)
    .sort(byCheckIn)
    .pop();
}

export const isToVisit = (stop) => stop.status === 'planned';

/** A day as `{outlet, visit, status, planned}` stops: the route's, then those that were called on unplanned. */
export function stopsOfDay(outletIds, visits, outlets) {
  const planned = new Set(outletIds);
  const visitsAt = groupBy([...visits].sort(byCheckIn), (visit) => visit.outletId);
  return [...new Set([...planned, ...visitsAt.keys()])]
    .filter((id) => outlets.has(id))
    .map((id) => {
      const visit = leadingVisit(visitsAt.get(id) ?? []);
      return { outlet: outlets.get(id), visit, status: visit?.status ?? 'planned', planned: planned.has(id) };
    })
    .filter((stop) => stop.planned || !isToVisit(stop));
}

/** Where the agent was last: at `fix` (`{lat, lng, at}`, if there is one) or at their latest check-in since. */
export function lastPlace(stops, fix) {
  const checkIns = stops
    .filter(({ visit }) => visit?.checkInAt)
    .map(({ visit, outlet }) => ({
      lat: visit.checkInLat ?? outlet.lat,
      lng: visit.checkInLng ?? outlet.lng,
      at: checkInTime(visit),
    }));
  return [...checkIns, fix].filter(isPlaced).sort((a, b) => b.at - a.at)[0];
}

/** Gives each stop still to visit its `legM` from the one before, or from `start`. It is null where that is unknown. */
export function withLegs(stops, start) {
  let from = start;
  return stops.map((stop) => {
    if (!isToVisit(stop) || !isPlaced(stop.outlet)) return { ...stop, legM: null };
    const legM = from ? distanceM(from, stop.outlet) : null;
    from = stop.outlet;
    return { ...stop, legM };
  });
}

/** `outletIds` in the order of `wanted`, followed by any that `wanted` does not name. */
export function inOrderOf(wanted, outletIds) {
  const present = new Set(outletIds);
  return [...new Set([...wanted.filter((id) => present.has(id)), ...outletIds])];
}

/** The settled stops, then the rest by nearest neighbour from `start`, and the way through those before and after. */
export function optimiseDay(stops, start) {
  const settled = stops.filter((stop) => !isToVisit(stop)).map(({ outlet }) => outlet);
  const before = stops.filter(isToVisit).map(({ outlet }) => outlet);
  const after = nearestNeighbour(start, before);
  return {
    order: [...settled, ...after].map(({ id }) => id),
    changed: after.some((outlet, index) => outlet !== before[index]),
    beforeM: routeLengthM([start, ...before]),
    afterM: routeLengthM([start, ...after]),
  };
}
