import { z } from 'zod';
import { problem } from '../errors/inputs.js';
import { LIMITS } from '../limits.js';
import { day, id } from './common.js';

const outletIds = z
  .array(id)
  .max(LIMITS.routeStops)
  .refine((ids) => new Set(ids).size === ids.length, problem('outlet_twice'));

export const routePlan = z.object({ agentId: id, date: day, outletIds });
