import { found } from '../../../domain/errors/index.js';
import { sum } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { inJob, inReader } from '../../workers/pools.js';
import { ensureNamed } from '../catalogue/service.js';
import { OUTLETS_PER_WRITE, writeChains } from './chainWrites.js';
import * as queries from './queries.js';

export { changeMerges, mergeNames } from './merges.js';

export const listNames = inReader(import.meta.url, './merges.js', 'listNames');
export const searchOutlets = inReader(import.meta.url, './outletSearch.js', 'searchOutlets');
const selectOutlets = inReader(import.meta.url, './outletSearch.js', 'selectOutlets');
const writeManyChains = inJob(import.meta.url, './chainWrites.js', 'writeChains');

const countOutlets = (chains) => sum(chains.map(({ numbers }) => numbers.length));

// One short write is not worth a thread, for which it might wait behind imports.
const assignChains = (ctx, input) =>
  countOutlets(input.chains) <= OUTLETS_PER_WRITE ? writeChains(ctx, input) : writeManyChains(ctx, input);

function ensureChain(ctx, name) {
  const isNew = !queries.hasChainNamed(ctx.db, { orgId: ctx.actor.orgId, key: nameKey(name) });
  return { id: ensureNamed(ctx, 'chain', name), isNew };
}

/** Gives how many outlets it set, as `undo` the chains that they had, and the `addedChainId` if the name was new. */
export async function setOutletsChain(ctx, { name, ...selection }) {
  const undo = await selectOutlets(ctx, selection);
  const numbers = undo.flatMap((former) => former.numbers);
  const chain = name && numbers.length > 0 ? await ctx.db.write(() => ensureChain(ctx, name)) : { id: null };
  await assignChains(ctx, { chains: [{ chainId: chain.id, numbers }] });
  return { count: numbers.length, undo, addedChainId: chain.isNew ? chain.id : null };
}

/** Undoes setOutletsChain. A chain that it added goes too, unless other outlets have joined it since. */
export async function restoreChains(ctx, { chains, addedChainId: chainId }) {
  const added = { orgId: ctx.actor.orgId, chainId };
  if (chainId) found(queries.hasChain(ctx.db, added));
  await assignChains(ctx, { chains });
  if (chainId) await ctx.db.write(() => queries.deleteEmptyChain(ctx.db, added));
}
