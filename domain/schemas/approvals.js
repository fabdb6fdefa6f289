import { z } from 'zod';
import { MAX_DECIDED_AT_ONCE, VIEW_STATES } from '../approvals.js';
import { id, list, month, search, withPeriodRules } from './common.js';

const filters = {
  search,
  agentId: id.optional(),
  state: z.enum(VIEW_STATES.past).optional(),
  from: month.optional(),
  to: month.optional(),
};

export const orderQuery = withPeriodRules(
  z.object({
    ...filters,
    view: z.enum(Object.keys(VIEW_STATES)).default('waiting'),
    after: z.string().min(35).max(200).optional(),
  }),
);

export const orderAddress = z.object({ id, agentId: filters.agentId });

export const orderExport = withPeriodRules(z.object(filters));

/** An order's `updatedAt` as the approver saw it. An order that has changed since is neither approved nor rejected. */
const version = z.iso.datetime();

export const approval = z.object({ id, version: version.optional() });

export const manyOrders = z.object({ ids: list(id, { min: 1, max: MAX_DECIDED_AT_ONCE }) });

export const manyApprovals = manyOrders.extend({ versions: list(version, { max: MAX_DECIDED_AT_ONCE }).optional() });
