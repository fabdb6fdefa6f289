import { dayIn, earlier, later, MINUTE_MS } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { eventTime, nextUpdatedAt } from '../../../domain/instants.js';
import { canMoveVisit, hasBegun, judgeCheckIn, OFFSITE_LIMIT_M } from '../../../domain/visits.js';
import { todayOf } from '../../today.js';
import * as queries from './queries.js';

// A fix that was asked for at check-out arrives a little after it.
const LATE_FIX_MS = 5 * MINUTE_MS;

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
  if (visit) visit.noGps = Boolean(visit.noGps);
  return visit;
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
  const { db, actor } = ctx;
  const outlet = found(queries.findOutletPlace(db, { orgId: actor.orgId, id: visit.outletId }));
  if (hasBegun(visit)) return checkIn(ctx, visit, visit.outletPlace ?? outlet);
  return { ...NO_CHECK_IN, date: visit.date ?? todayOf(ctx) };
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
  if (!begun && visit.checkInLat !== null) {
    queries.storePosition(db, { ...row, at: visit.checkInAt, lat: visit.checkInLat, lng: visit.checkInLng });
  }
  return visit;
}

/** Records where the acting agent was during one of their visits. A position from outside the visit is not kept. */
export function savePosition(ctx, { visitId, lat, lng, at: claimed }) {
  const { db, actor, now } = ctx;
  const visit = found(findOwnVisit(ctx, visitId));
  const takenAt = eventTime(now, claimed);
  const end = visit.checkOutAt ?? takenAt;
  if (!hasBegun(visit) || Date.parse(takenAt) - Date.parse(end) > LATE_FIX_MS) return;
  const at = later(visit.checkInAt, earlier(takenAt, end));
  queries.storePosition(db, { orgId: actor.orgId, agentId: actor.personId, at, lat, lng });
}
