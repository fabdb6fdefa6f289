import { distanceM, isPlaced } from './geo.js';

export const OFFSITE_LIMIT_M = 200;
export const FIX_WAIT_MS = 15_000;
export const NOTES_LENGTH = 5000;
export const PHOTOS_PER_CATEGORY = 10;
export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_QUALITY = 0.7;

// A visit made offline may reach the server already done, and a skipped outlet may be visited after all.
const MOVES = {
  planned: ['planned', 'inProgress', 'done', 'skipped'],
  skipped: ['planned', 'inProgress', 'done', 'skipped'],
  inProgress: ['inProgress', 'done'],
  done: ['done'],
};

export const VISIT_STATUSES = Object.keys(MOVES);

export const canMoveVisit = (from, to) => MOVES[from].includes(to);

export const hasBegun = (visit) => visit.status === 'inProgress' || visit.status === 'done';

/** What a check-in at `position` records, in whole metres, and whether it needs a reason. Either place may be unknown. */
export function judgeCheckIn(position, outlet) {
  if (!isPlaced(position)) return { noGps: true, distanceM: null, needsReason: true };
  const distance = isPlaced(outlet) ? Math.round(distanceM(position, outlet)) : null;
  return { noGps: false, distanceM: distance, needsReason: distance > OFFSITE_LIMIT_M };
}
