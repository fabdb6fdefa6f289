import { found } from '../../../domain/errors/index.js';
import { groupBy } from '../../../domain/lists.js';
import { keyMatcher, searchWords } from '../../../domain/names.js';
import { NO_CHAIN } from '../../../domain/schemas/analytics.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { loadNames } from '../../supplierView/names.js';
import * as queries from './queries.js';

const PAGE_LENGTH = 100;

function findOutlets(ctx, { search, distributorId = null, chainId }) {
  const distributors = loadDistributors(ctx);
  if (distributorId) found(distributors.find(({ id, kind }) => id === distributorId && kind === 'file'));
  const { entries, positionOf } = loadNames(ctx, 'chain', distributors);
  const chainOf = (ownId) => entries[positionOf.get(ownId)];

  // SQLite narrows by the longest word, which leaves few rows to test for the others.
  const [word = ''] = searchWords(search);
  const isMatch = keyMatcher(search);
  const rows = queries
    .searchOutlets(ctx.db, { orgId: ctx.actor.orgId, distributorId, word })
    .filter(([, ownId, key]) => isMatch(key) && (!chainId || chainId === (chainOf(ownId)?.id ?? NO_CHAIN)));
  return { rows, chainOf };
}

export function searchOutlets(ctx, { after: offset, ...filter }) {
  const { rows, chainOf } = findOutlets(ctx, filter);
  const end = offset + PAGE_LENGTH;
  const numbers = rows.slice(offset, end).map(([number]) => number);
  const outlets = queries.listOutlets(ctx.db, { orgId: ctx.actor.orgId, numbers }).map(({ chainId, ...outlet }) => ({
    ...outlet,
    closed: Boolean(outlet.closed),
    chain: chainOf(chainId)?.name ?? null,
  }));
  return { items: outlets, total: rows.length, next: end < rows.length ? end : null };
}

/** The numbers of the outlets that a change is for, grouped by the chain that they have now. */
export function selectOutlets(ctx, { only, except, ...filter }) {
  const named = new Set(only ?? except);
  const rows = findOutlets(ctx, filter).rows.filter(([number]) => named.has(number) === Boolean(only));
  return [...groupBy(rows, ([, chainId]) => chainId)].map(([chainId, members]) => ({
    chainId,
    numbers: members.map(([number]) => number),
  }));
}
