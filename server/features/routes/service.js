import { found } from '../../../domain/errors/index.js';
import { nextUpdatedAt } from '../../../domain/instants.js';
import { can } from '../../../domain/permissions.js';
import { routeId } from '../../../domain/route.js';
import * as queries from './queries.js';

/** `{id, agentId, date, outletIds, updatedAt}`, if that day was ever planned. */
export const findRoute = ({ db, actor }, { agentId, date }) =>
  queries.findRoute(db, { orgId: actor.orgId, id: routeId(agentId, date) });

/** Sets a day's stops for any of a supervisor's agents, or for the acting agent, and gives the route as stored. */
export function saveRoute(ctx, { agentId, date, outletIds }) {
  const { db, actor, now } = ctx;
  const { orgId } = actor;
  found(can(actor.role, 'supervise') ? queries.isAgent(db, { orgId, agentId }) : agentId === actor.personId);
  found(queries.countOutlets(db, { orgId, outletIds }) === outletIds.length);

  const updatedAt = nextUpdatedAt(now, findRoute(ctx, { agentId, date })?.updatedAt);
  const route = { id: routeId(agentId, date), agentId, date, outletIds, updatedAt };
  queries.storeRoute(db, { ...route, orgId });
  return route;
}
