import { z } from 'zod';
import { byId, email, id, list, month, seen } from './common.js';

const MOST_ENTRIES = 20_000;
const ids = list(id, { max: MOST_ENTRIES });
const matches = list(z.object({ productId: id, ownProductId: id, merge: z.boolean() }), { max: MOST_ENTRIES });
const endMonth = month.nullable().default(null);

// A supplier's terms are the first three and a distributor's the rest. What is left out is not listed or shared.
const terms = z.object({
  productIds: ids.default([]),
  continuesDistributorId: id.nullable().default(null),
  endMonth,
  categoryIds: ids.default([]),
  sharesImages: z.boolean().default(false),
  sharesStock: z.boolean().default(false),
});

export const linkTerms = terms.extend({ matches: matches.default([]) });
export const newInvitation = terms.extend({ email });
export const acceptance = linkTerms.extend({ id });
export const termsQuery = z.object({ id: id.optional() });

export const skuChange = byId.extend({ productIds: ids, seen });
export const handoverChange = byId.extend({ continuesDistributorId: id.nullable(), endMonth, seen });
export const sharingChange = byId.extend({
  categoryIds: ids,
  sharesImages: z.boolean(),
  sharesStock: z.boolean(),
  seen,
});
export const matchDecisions = byId.extend({ matches });
