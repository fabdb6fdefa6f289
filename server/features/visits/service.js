import { dayIn, later } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { eventTime, nextUpdatedAt } from '../../../domain/instants.js';
import { canMoveVisit, hasBegun, judgeCheckIn, OFFSITE_LIMIT_M } from '../../../domain/visits.js';
import * as queries from './queries.js';

const NO_CHECK_IN = {
  checkInAt: null,
  checkInLat: null,
  checkInLng: null,
  distanceM: null,
  noGps: false,
  offsiteReason: null,
};

/** The acting agent's visit, if there is one with this id. Another agent's answers 404. */
export function findOwnVisit({ db, actor }, id) {
  const visit = queries.findVisit(db, { orgId: actor.orgId, id });
  if (visit && visit.agentId !== actor.personId) throw new Problem('not_found');
  return visit && { ...visit, noGps: Boolean(visit.noGps) };
}

function checkIn({ actor, now }, { checkInLat, checkInLng, offsiteReason, ...visit }, outlet) {
  const { noGps, distanceM, needsReason } = judgeCheckIn({ lat: checkInLat, lng: checkInLng }, outlet);
  if (needsReason && !offsiteReason) {
    throw noGps
      ? new Problem('no_gps_reason_needed')
      : new Problem('offsite_reason_needed', { distance: distanceM, limit: OFFSITE_LIMIT_M });
  }
  const checkInAt = eventTime(now, visit.checkInAt);
  const date = dayIn(actor.org.timeZone, checkInAt);
  return { date, checkInAt, checkInLat, checkInLng, distanceM, noGps, offsiteReason };
}

function arrival(ctx, visit) {
  const { db, actor, now } = ctx;
  const outlet = found(queries.findOutletPlace(db, { orgId: actor.orgId, id: visit.outletId }));
  if (hasBegun(visit)) return checkIn(ctx, visit, outlet);
  return { ...NO_CHECK_IN, date: visit.date ?? dayIn(actor.org.timeZone, now) };
}

/** Takes an agent's whole visit, new or changed, and gives it as stored. A check-in or check-out is recorded once. */
export function saveVisit(ctx, given) {
  const { db, actor, now } = ctx;
  const { id, outletId, status, notes } = given;
  const stored = findOwnVisit(ctx, id);
  const begun = stored && hasBegun(stored);
  if (stored && !canMoveVisit(stored.status, status)) throw new Problem('visit_locked');
  if (begun && stored.outletId !== outletId) throw new Problem('visit_locked');

  const start = begun ? stored : arrival(ctx, given);
  const checkOut = () => stored?.checkOutAt ?? later(start.checkInAt, eventTime(now, given.checkOutAt));
  const visit = {
    ...start,
    id,
    agentId: actor.personId,
    outletId,
    status,
    notes,
    skipReason: status === 'skipped' ? given.skipReason : null,
    checkOutAt: status === 'done' ? checkOut() : null,
    updatedAt: nextUpdatedAt(now, stored?.updatedAt),
  };

  const row = { ...visit, orgId: actor.orgId };
  if (status === 'inProgress' && queries.hasOtherInProgress(db, row)) throw new Problem('visit_in_progress');
  queries.storeVisit(db, row);
  if (!begun && visit.checkInLat !== null) queries.storeCheckInPosition(db, row);
  return visit;
}
