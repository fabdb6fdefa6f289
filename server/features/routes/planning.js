import { later } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { LIMITS } from '../../../domain/limits.js';
import { sameOutlets } from '../../../domain/stops.js';
import { followingWeeks } from '../../../domain/weeks.js';
import { todayOf } from '../../today.js';
import * as queries from './queries.js';
import { findAgent, findRoute, openAmong, saveRoute } from './service.js';

const stopsOf = (ctx, agentId, date) => findRoute(ctx, { agentId, date })?.outletIds ?? [];
const without = (ids, others) => ids.filter((id) => !others.includes(id));

const findVisitedAmong = ({ db, actor }, { agentId, date }, outletIds) =>
  queries.listVisitedOutlets(db, { orgId: actor.orgId, agentId, date }).find(({ id }) => outletIds.includes(id));

function checkNewStops({ db, actor }, agent, outletIds) {
  if (outletIds.length > 0 && !agent.active) throw new Problem('route_agent_inactive', { name: agent.name });
  const [closed] = queries.listClosedOutlets(db, { orgId: actor.orgId, outletIds });
  if (closed) throw new Problem('route_outlet_closed', { name: closed.name });
}

/** Copies a route to the same day of later weeks. Their routes are replaced unasked only if they were copies too. */
function repeatWeekly(ctx, agent, { date, outletIds, repeatWeeks, replaceOthers }, before) {
  const open = openAmong(ctx, outletIds);
  checkNewStops(ctx, agent, open);

  const days = followingWeeks(date, repeatWeeks);
  const copies = [[], before, openAmong(ctx, before), open];
  const isOwnPlan = (stops) => !copies.some((copy) => sameOutlets(copy, stops));
  const count = days.filter((day) => isOwnPlan(stopsOf(ctx, agent.id, day))).length;
  if (count > 0 && !replaceOthers) throw new Problem('routes_differ', { count });
  for (const day of days) saveRoute(ctx, { agentId: agent.id, date: day, outletIds: open });
}

export function assignRoute(ctx, plan) {
  const { agentId, date, outletIds, basedOn } = plan;
  const agent = findAgent(ctx, agentId);
  if (date < todayOf(ctx)) throw new Problem('route_in_past');

  const { outletIds: before = [], updatedAt = null } = findRoute(ctx, plan) ?? {};
  // Saving what is already there loses nothing, so a repeat after a lost reply is no conflict.
  if (basedOn !== undefined && basedOn !== updatedAt && String(before) !== String(outletIds)) {
    throw new Problem('route_changed');
  }
  const visited = findVisitedAmong(ctx, plan, without(before, outletIds));
  if (visited) throw new Problem('stop_visited', { name: visited.name });
  checkNewStops(ctx, agent, without(outletIds, before));
  if (plan.repeatWeeks > 0) repeatWeekly(ctx, agent, plan, before);
  return saveRoute(ctx, plan);
}

/** Moves unvisited stops to the end of another agent's route. Those of a past day stay missed, and are planned for today. */
export function handOverStops(ctx, { agentId, date, toAgentId, outletIds }) {
  const [giver, taker] = [findAgent(ctx, agentId), findAgent(ctx, toAgentId)];
  const toDate = later(date, todayOf(ctx));
  if (giver.id === taker.id && date === toDate) throw new Problem('hand_over_to_self');

  const planned = stopsOf(ctx, agentId, date);
  if (without(outletIds, planned).length > 0 || findVisitedAmong(ctx, { agentId, date }, outletIds)) {
    throw new Problem('stop_not_open');
  }
  checkNewStops(ctx, taker, outletIds);

  const moved = planned.filter((id) => outletIds.includes(id));
  const taken = [...new Set([...stopsOf(ctx, toAgentId, toDate), ...moved])];
  if (taken.length > LIMITS.routeStops) throw new Problem('route_too_long', { limit: LIMITS.routeStops });
  if (date === toDate) saveRoute(ctx, { agentId, date, outletIds: without(planned, moved) });
  return saveRoute(ctx, { agentId: toAgentId, date: toDate, outletIds: taken });
}
