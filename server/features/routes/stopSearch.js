import { LIMITS } from '../../../domain/limits.js';
import { searchWords } from '../../../domain/names.js';
import { NO_CHAIN } from '../../../domain/schemas/analytics.js';
import { todayOf } from '../../today.js';
import * as queries from './stopQueries.js';

/** As many open outlets as a route can take, each with its last visit and who already has it on `date`. */
export function searchStops(ctx, { search, chainId = null, visitedBy = null, date }) {
  const { db, actor } = ctx;
  const { orgId } = actor;
  // Most searches have at most two words, and those are tested faster than a list is.
  const [firstWord = '', secondWord = '', ...words] = searchWords(search);
  const limit = LIMITS.routeStops;
  const filter = {
    orgId,
    chainId,
    noChain: NO_CHAIN,
    visitedBy,
    firstWord,
    secondWord,
    words: JSON.stringify(words),
    limit,
  };

  const outlets = queries.listMatches(db, filter);
  const ids = JSON.stringify(outlets.map(({ id }) => id));
  const planned = new Map(queries.listPlannedStops(db, { orgId, ids, date: date ?? todayOf(ctx) }));
  return {
    outlets: outlets.map((outlet) => ({ ...outlet, plannedFor: planned.get(outlet.id) ?? null })),
    total: outlets.length < limit ? outlets.length : queries.countMatches(db, filter),
    chains: queries.listChains(db, orgId),
  };
}
