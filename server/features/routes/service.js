import { found } from '../../../domain/errors/index.js';
import { nextUpdatedAt } from '../../../domain/instants.js';
import { can } from '../../../domain/permissions.js';
import { routeId } from '../../../domain/route.js';
import { MAX_REPEAT_WEEKS } from '../../../domain/schemas/routes.js';
import { sameOutlets } from '../../../domain/stops.js';
import { followingWeeks } from '../../../domain/weeks.js';
import { todayOf } from '../../today.js';
import * as queries from './queries.js';

/** One of the organisation's agents, past or present. */
export function findAgent({ db, actor }, agentId) {
  const agent = found(queries.findAgent(db, { orgId: actor.orgId, agentId }));
  return { ...agent, active: Boolean(agent.active) };
}

/** `{id, agentId, date, outletIds, updatedAt}`, if that day was ever planned. */
export const findRoute = ({ db, actor }, { agentId, date }) =>
  queries.findRoute(db, { orgId: actor.orgId, id: routeId(agentId, date) });

/** A day's routes: the whole team's for a supervisor, and their own for an agent. */
export function listRoutes(ctx, { date = todayOf(ctx), agentId = null }) {
  const { db, actor } = ctx;
  const whose = can(actor.role, 'supervise') ? agentId : actor.personId;
  found(!agentId || agentId === whose);
  return { routes: queries.listRoutes(db, { orgId: actor.orgId, date, agentId: whose }) };
}

/** Those of the outlets that have not closed, which is what a route's weekly copies hold. */
export function openAmong({ db, actor }, outletIds) {
  const closed = queries.listClosedOutlets(db, { orgId: actor.orgId, outletIds }).map(({ id }) => id);
  return outletIds.filter((id) => !closed.includes(id));
}

/** For how many weeks running a route's outlets are planned again on the same day. */
export function countRepeats(ctx, { agentId, date, outletIds }) {
  const open = openAmong(ctx, outletIds);
  function differs(day) {
    const stops = findRoute(ctx, { agentId, date: day })?.outletIds ?? [];
    return !sameOutlets(outletIds, stops) && !sameOutlets(open, stops);
  }
  const firstOther = open.length === 0 ? 0 : followingWeeks(date, MAX_REPEAT_WEEKS).findIndex(differs);
  return firstOther < 0 ? MAX_REPEAT_WEEKS : firstOther;
}

/** Sets a day's stops for any of a supervisor's agents, or for the acting agent, and gives the route as stored. */
export function saveRoute(ctx, { agentId, date, outletIds }) {
  const { db, actor, now } = ctx;
  const { orgId } = actor;
  found(can(actor.role, 'supervise') ? findAgent(ctx, agentId) : agentId === actor.personId);
  found(queries.countOutlets(db, { orgId, outletIds }) === outletIds.length);

  const updatedAt = nextUpdatedAt(now, findRoute(ctx, { agentId, date })?.updatedAt);
  const route = { id: routeId(agentId, date), agentId, date, outletIds, updatedAt };
  queries.storeRoute(db, { ...route, orgId });
  return route;
}
