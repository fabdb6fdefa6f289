import { z } from 'zod';
import { byId, id, line, month } from './common.js';

export const newDistributor = z.object({ name: line() });

/** What is left out stays as it is; an `endMonth` of null clears it. */
export const distributorChanges = byId.extend({ name: line().optional(), endMonth: month.nullable().optional() });

export const rememberedFormat = byId.extend({ kind: z.enum(['sales', 'stock', 'outlets']) });

export const itemCode = byId.extend({ code: line(500) });

/** With no product, the code is another supplier's and its rows are ignored. */
export const itemCodeMeaning = itemCode.extend({ productId: id.nullable() });
