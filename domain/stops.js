import { groupBy } from './lists.js';

const FURTHEST_FIRST = ['inProgress', 'done', 'skipped'];

/** How far a day's stop has got, from that day's visits to it: a visit's status, or 'missed' once the day is over. */
export const stopStatus = (visits, isPast) =>
  FURTHEST_FIRST.find((status) => visits.some((visit) => visit.status === status)) ?? (isPast ? 'missed' : 'planned');

/** One day's stops: how many are `planned`, how many of those are `done` or `skipped`, and how many were `unplanned`. */
export function countProgress(outletIds, visits) {
  const planned = new Set(outletIds);
  const progress = { planned: planned.size, done: 0, skipped: 0, unplanned: 0 };
  for (const [outletId, own] of groupBy(visits, (visit) => visit.outletId)) {
    if (own.some((visit) => visit.status === 'done')) progress[planned.has(outletId) ? 'done' : 'unplanned'] += 1;
    else if (planned.has(outletId) && stopStatus(own) === 'skipped') progress.skipped += 1;
  }
  return progress;
}

export function sameOutlets(a, b) {
  const known = new Set(a);
  return a.length === b.length && b.every((id) => known.has(id));
}
