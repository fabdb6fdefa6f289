import { distanceM } from '../../domain/geo.js';

/** The exact length of the shortest way from `from` through up to about 16 `stops` to `to`, by Held and Karp's method. */
export function bestWayM(from, stops, to = from) {
  const count = stops.length;
  const legs = stops.map((a) => stops.map((b) => distanceM(a, b)));
  const best = new Float64Array(count << count).fill(Infinity);
  stops.forEach((stop, index) => (best[(1 << index) * count + index] = distanceM(from, stop)));

  for (let seen = 1; seen < 1 << count; seen += 1) {
    for (let last = 0; last < count; last += 1) {
      for (let next = 0; next < count && seen & (1 << last); next += 1) {
        const at = (seen | (1 << next)) * count + next;
        if (!(seen & (1 << next))) best[at] = Math.min(best[at], best[seen * count + last] + legs[last][next]);
      }
    }
  }
  return Math.min(...stops.map((stop, last) => best[((1 << count) - 1) * count + last] + distanceM(stop, to)));
}
