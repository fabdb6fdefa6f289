import { addDays, MINUTE_MS } from '../../domain/calendar.js';
import { groupBy } from '../../domain/lists.js';
import { nearestNeighbour } from '../../domain/route.js';
import { daysFrom, weekdayOf } from '../../domain/weeks.js';
import { saveRoute } from '../../server/features/routes/service.js';
import { workingDayNumber } from './demand.js';
import { recordVisit } from './fieldWork.js';

const DAYS_BACK = 42;
const DAYS_AHEAD = 7;
const BEATS = 5;
const CALLS_ON_A_QUIET_DAY = 3;
const MINUTES_TO_NEXT_CALL = 24;

export const NOTES = [
  'New manager from next month. Wants a second facing for water.',
  'Well stocked. Call again after the weekend.',
  'Asked for deliveries before 10, to the side door.',
  'The owner was out, and staff cannot order.',
  'Fridge is broken, so no chilled lines until it is mended.',
];
const SKIP_REASONS = ['Shop closed', 'Road closed', 'The owner asked to move the visit'];

export const NO_GPS = { checkInLat: null, checkInLng: null, offsiteReason: 'No signal in the basement' };
export const skipped = (skipReason) => ({ status: 'skipped', skipReason });
export const offsite = ({ lat }) => ({ checkInLat: lat + 0.0031, offsiteReason: 'Met the owner at their storeroom' });

/** The outlets of a patch that are called on on this day of the week. */
export const beatOf = (patch, day) => patch.filter((_, index) => index % BEATS === weekdayOf(day) % BEATS);

const isWorkingDay = (day) => workingDayNumber(day) !== null;

function callWithoutOrder(random, agent, outlet, at) {
  const luck = random.next();
  const call = (fields) => recordVisit(agent, { outletId: outlet.id, at, minutes: 8, ...fields });
  if (luck < 0.55) call({ notes: random.pick(NOTES) });
  else if (luck < 0.63) call(offsite(outlet));
  else if (luck < 0.69) call(NO_GPS);
  else if (luck < 0.84) call(skipped(random.pick(SKIP_REASONS)));
}

/** Past days' routes hold the visits that brought orders, and between them calls that brought none or were missed. */
export function addPastRoutes({ db, random, today, instant }, supervisor, agent, patch) {
  const visits = db.all(
    `SELECT date, outlet_id, check_in_at FROM visits
     WHERE org_id = :orgId AND agent_id = :personId AND date >= :first AND date < :today AND status = 'done'
     ORDER BY check_in_at`,
    { ...agent.actor, first: addDays(today, -DAYS_BACK), today },
  );
  const madeOn = groupBy(visits, (visit) => visit.date);
  for (const date of daysFrom(addDays(today, -DAYS_BACK), DAYS_BACK).filter(isWorkingDay)) {
    const made = madeOn.get(date) ?? [];
    const quietCalls = made.length > 0 ? [] : beatOf(patch, date).slice(0, CALLS_ON_A_QUIET_DAY);
    quietCalls.forEach((outlet, index) => callWithoutOrder(random, agent, outlet, instant(date, 9 + index)));
    const outletIds = new Set(quietCalls.map(({ id }) => id));
    const isFree = ({ id }) => !outletIds.has(id) && !made.some(({ outletId }) => outletId === id);
    made.forEach(({ outletId, checkInAt }, index) => {
      outletIds.add(outletId);
      const at = Date.parse(checkInAt) + MINUTES_TO_NEXT_CALL * MINUTE_MS;
      const isRushed = Date.parse(made[index + 1]?.checkInAt) - at < MINUTES_TO_NEXT_CALL * MINUTE_MS;
      if (isRushed || random.chance(0.2)) return;
      const here = patch.find(({ id }) => id === outletId);
      if (!here) return;
      const [nearby] = nearestNeighbour(here, patch.filter(isFree));
      outletIds.add(nearby.id);
      callWithoutOrder(random, agent, nearby, at);
    });
    saveRoute(supervisor, { agentId: agent.actor.personId, date, outletIds: [...outletIds] });
  }
}

export function addComingRoutes({ today }, supervisor, agent, patch) {
  for (const date of daysFrom(addDays(today, 1), DAYS_AHEAD).filter(isWorkingDay)) {
    const beat = beatOf(patch, date);
    const outletIds = nearestNeighbour(beat[0], beat).map(({ id }) => id);
    saveRoute(supervisor, { agentId: agent.actor.personId, date, outletIds });
  }
}
