import { groupBy } from '../../../domain/lists.js';
import { stopStatus } from '../../../domain/stops.js';
import { todayOf } from '../../today.js';
import { countRepeats, findAgent, findRoute } from '../routes/service.js';
import * as queries from './agentQueries.js';
import { listPositions } from './overview.js';
import { listPhotos } from './photoQueries.js';
import { scoreAround } from './scorecard.js';

function describeVisits(db, day) {
  const orders = groupBy(queries.listDayOrders(db, day), (order) => order.visitId);
  const photos = groupBy(listPhotos(db, { ...day, from: day.date, to: day.date }).reverse(), (photo) => photo.visitId);
  return queries.listDayVisits(db, day).map((visit) => ({
    ...visit,
    noGps: Boolean(visit.noGps),
    orders: orders.get(visit.id) ?? [],
    photos: photos.get(visit.id) ?? [],
  }));
}

/** The route's stops in order, and after them the outlets that the agent called on unplanned. */
function describeStops(db, day, outletIds) {
  const visits = groupBy(describeVisits(db, day), (visit) => visit.outletId);
  const ids = [...new Set([...outletIds, ...visits.keys()])];
  return queries.listOutlets(db, { ...day, ids }).map((outlet, index) => {
    const own = visits.get(outlet.id) ?? [];
    const status = stopStatus(own, day.date < day.today);
    return { ...outlet, closed: Boolean(outlet.closed), planned: index < outletIds.length, status, visits: own };
  });
}

export function readAgentDay(ctx, { id: agentId, date }) {
  const { db, actor } = ctx;
  const agent = findAgent(ctx, agentId);
  const today = todayOf(ctx);
  const day = { orgId: actor.orgId, agentId, date: date ?? today, today };
  const route = findRoute(ctx, day);
  const [position = null] = listPositions(ctx, day).positions;

  return {
    agent: { ...agent, position, syncedAt: queries.findLastSync(db, day) ?? null },
    date: day.date,
    today,
    currency: actor.org.currency,
    routeUpdatedAt: route?.updatedAt ?? null,
    repeatWeeks: route ? countRepeats(ctx, route) : 0,
    stops: describeStops(db, day, route?.outletIds ?? []),
    ...scoreAround(db, day),
  };
}
