import { dayIn, HOUR_MS, MINUTE_MS } from '../../domain/calendar.js';
import { shortenRoute } from '../../domain/route.js';
import { saveRoute } from '../../server/features/routes/service.js';
import { PLACE } from './cast.js';
import { recordOrder, recordVisit } from './fieldWork.js';
import { addPhotoOf, orderLines } from './pastOrders.js';
import { createRandom } from './random.js';
import { addComingRoutes, addPastRoutes, beatOf, NO_GPS, NOTES, offsite, skipped } from './routes.js';

const HOURS_OUT = 3;
const MINUTES_A_VISIT = 14;

// Each agent's stops so far, as the state of the order taken there and whatever sets the visit apart.
const STORIES = [
  [{ order: 'submitted', notes: NOTES[0] }, { order: 'rejected' }, { order: 'submitted' }, { order: 'draft' }],
  [{ order: 'submitted' }, { order: 'submitted', away: true }, { notes: NOTES[1] }, {}, { status: 'inProgress' }],
  [{ order: 'submitted' }, skipped('Closed for a refit'), { order: 'submitted', ...NO_GPS }],
  [{ order: 'submitted' }, { order: 'submitted', notes: NOTES[2] }, { order: 'submitted' }, { status: 'inProgress' }],
];

// The last few hours, or as much of them as belongs to today.
function hoursSoFar({ now, today }) {
  const midnight = Date.parse(today);
  const dayStart = dayIn(PLACE.timeZone, midnight - HOUR_MS) === today ? midnight - HOUR_MS : midnight;
  const start = Math.max(dayStart, now - HOURS_OUT * HOUR_MS);
  return { start, length: now - start };
}

function addToday(world, { supervisor, ranges }, agent, patch, story) {
  const { today, random, demand } = world;
  const beat = beatOf(patch, today);
  const tidy = shortenRoute(beat);
  const called = tidy.slice(0, story.length);
  // The first agent's other stops are in no useful order, so that optimising the route has something to do.
  const outletIds = [...new Set([...called, ...(story === STORIES[0] ? beat : tidy)])].map(({ id }) => id);
  saveRoute(supervisor, { agentId: agent.actor.personId, date: today, outletIds });

  const { start, length } = hoursSoFar(world);
  const slot = length / story.length;
  return story.map(({ order: state, away, ...fields }, index) => {
    const outlet = called[index];
    const at = new Date(start + slot * (index + random.between(0.3, 0.6)));
    const minutes = Math.min(MINUTES_A_VISIT, (0.4 * slot) / MINUTE_MS);
    const visitId = recordVisit(agent, { outletId: outlet.id, at, minutes, ...fields, ...(away && offsite(outlet)) });
    const lines = orderLines(demand.basket(outlet, ranges.flat(), today).slice(0, random.integer(4, 12)));
    if (state) recordOrder(agent, supervisor, { visitId, at, lines, state });
    return { outlet, visitId, at, state };
  });
}

/** Routes for recent weeks and the coming one, and today under way, whatever the day and the hour. */
export async function addFieldDay(sharedWorld, distributor) {
  const world = { ...sharedWorld, random: createRandom(8) };
  const { db, now, random } = world;
  for (const [index, agent] of distributor.agents.entries()) {
    const patch = distributor.outlets.filter((outlet) => outlet.agent === agent);
    const visits = await db.write(() => {
      addPastRoutes(world, distributor.supervisor, agent, patch);
      addComingRoutes(world, distributor.supervisor, agent, patch);
      db.run('REPLACE INTO agent_syncs (org_id, agent_id, synced_at) VALUES (:orgId, :personId, :syncedAt)', {
        ...agent.actor,
        syncedAt: new Date(now - random.between(1, 9) * MINUTE_MS).toISOString(),
      });
      return addToday(world, distributor, agent, patch, STORIES[index % STORIES.length]);
    });
    const pictured = visits.filter(({ state }) => state === 'submitted');
    await Promise.all([...pictured, ...pictured].map((visit) => addPhotoOf(world, distributor, visit)));
  }
}
