import { z } from 'zod';
import { SENT_STATES } from '../procurement.js';
import { id, month, search, withPeriodRules } from './common.js';

const distributorId = id.optional();

/** Where the page before ended, as its reply gave it in `next`. */
const after = z.string().min(10).max(200).optional();

export const stockQuery = z.object({ distributorId, search, cover: z.enum(['low']).optional() });

export const purchaseQuery = z.object({ distributorId, search, state: z.enum(SENT_STATES).optional(), after });

export const purchaseAddress = z.object({ distributorId: id, number: id });

export const galleryQuery = withPeriodRules(
  z.object({ from: month, to: month, distributorId, categoryId: id, chainId: id, after }).partial(),
);

export const imageAddress = z.object({ distributorId: id, id, size: z.enum(['full', 'thumbnail']).default('full') });
