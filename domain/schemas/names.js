import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, line, list, search } from './common.js';

const MOST_NAMES = 20_000;
const outletNumbers = list(z.int().min(0), { max: LIMITS.tableRows });

export const nameKind = z.object({ kind: z.enum(['chain', 'category']) });
export const chosenName = z.object({ name: line() });
export const nameMerge = nameKind.extend({ ...chosenName.shape, ids: list(id, { min: 2, max: MOST_NAMES }) });

export const mergeChanges = nameKind.extend({
  merges: list(z.object({ key: z.string().min(1).max(1000), into: line().nullable() }), { max: MOST_NAMES }),
});

const outletFilter = z.object({
  search,
  distributorId: id.optional(),
  chainId: id.optional(),
});

export const outletSearch = outletFilter.extend({ after: z.coerce.number().int().min(0).default(0) });

/** For the outlets that the filter finds: `only` those numbers, or all `except` those. No `name` takes the chain off. */
export const chainChange = outletFilter.extend({
  name: line().nullable(),
  only: outletNumbers.optional(),
  except: outletNumbers.default([]),
});

export const formerChains = z.object({
  chains: list(z.object({ chainId: id.nullable(), numbers: outletNumbers }), { max: MOST_NAMES }),
  addedChainId: id.nullish(),
});
