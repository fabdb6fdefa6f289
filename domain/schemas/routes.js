import { z } from 'zod';
import { problem } from '../errors/inputs.js';
import { LIMITS } from '../limits.js';
import { day, id, list, search } from './common.js';
import { plainDay } from './team.js';

const stops = (min) =>
  list(id, { min, max: LIMITS.routeStops }).refine((ids) => new Set(ids).size === ids.length, problem('outlet_twice'));

export const routePlan = z.object({ agentId: id, date: day, outletIds: stops(0) });

export const MAX_REPEAT_WEEKS = 52;

export const routesQuery = z.object({ date: day, agentId: id }).partial();

export const routeAssignment = routePlan.extend({
  date: plainDay,
  /** The `updatedAt` of the route that was edited, or null if there was none. Left out, any route is replaced. */
  basedOn: z.string().max(40).nullish(),
  repeatWeeks: z.int().min(0).max(MAX_REPEAT_WEEKS).default(0),
  replaceOthers: z.boolean().default(false),
});

export const handOver = z.object({ agentId: id, date: plainDay, toAgentId: id, outletIds: stops(1) });

export const stopQuery = z.object({
  search,
  chainId: id.optional(),
  visitedBy: id.optional(),
  date: day.optional(),
});
