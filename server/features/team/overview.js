import { indexBy } from '../../../domain/lists.js';
import { countProgress } from '../../../domain/stops.js';
import { OFFSITE_LIMIT_M } from '../../../domain/visits.js';
import { todayOf } from '../../today.js';
import { listRoutes } from '../routes/service.js';
import * as queries from './queries.js';

const agentOf = (row) => row.agentId;
const today = (ctx) => ({ orgId: ctx.actor.orgId, date: todayOf(ctx) });

export const listPositions = ({ db, actor }, { agentId = null } = {}) => ({
  positions: queries.listPositions(db, { orgId: actor.orgId, agentId }),
});

/** Where each agent is, and how their day is going. */
export function readTeam(ctx) {
  const { db } = ctx;
  const day = today(ctx);
  const positions = indexBy(listPositions(ctx).positions, agentOf);
  const routes = indexBy(listRoutes(ctx, day).routes, agentOf);
  const visits = new Map(queries.listTeamVisits(db, { ...day, offsiteM: OFFSITE_LIMIT_M }));
  const orders = indexBy(queries.listTeamOrders(db, day), agentOf);

  const agents = queries.listAgents(db, day).map((agent) => {
    const own = visits.get(agent.id) ?? [];
    return {
      ...agent,
      ...countProgress(routes.get(agent.id)?.outletIds ?? [], own),
      active: Boolean(agent.active),
      position: positions.get(agent.id) ?? null,
      flagged: own.filter((visit) => visit.flagged).length,
      orders: orders.get(agent.id)?.orders ?? 0,
      orderValue: orders.get(agent.id)?.orderValue ?? 0,
    };
  });
  return { today: day.date, currency: ctx.actor.org.currency, agents };
}

/** Today's routes of a few agents, as points for the map. */
export function readPaths(ctx, { agentIds }) {
  const rows = queries.listTeamPaths(ctx.db, { ...today(ctx), agentIds: JSON.stringify(agentIds) });
  return { paths: rows.map(([agentId, points]) => ({ agentId, points: JSON.parse(points) })) };
}
