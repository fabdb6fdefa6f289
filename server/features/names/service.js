import { sum } from '../../../domain/lists.js';
import { inJob, inReader } from '../../workers/pools.js';
import { ensureNamed } from '../catalogue/service.js';
import { OUTLETS_PER_WRITE, writeChains } from './chainWrites.js';

export { changeMerges, mergeNames } from './merges.js';

export const listNames = inReader(import.meta.url, './merges.js', 'listNames');
export const searchOutlets = inReader(import.meta.url, './outletSearch.js', 'searchOutlets');
const selectOutlets = inReader(import.meta.url, './outletSearch.js', 'selectOutlets');
const writeManyChains = inJob(import.meta.url, './chainWrites.js', 'writeChains');

const countOutlets = (chains) => sum(chains.map(({ numbers }) => numbers.length));

// One short write is not worth a thread, for which it might wait behind imports.
export const assignChains = (ctx, input) =>
  countOutlets(input.chains) <= OUTLETS_PER_WRITE ? writeChains(ctx, input) : writeManyChains(ctx, input);

/** Gives how many outlets it set, and as `undo` the chains that they had. */
export async function setOutletsChain(ctx, { name, ...selection }) {
  const undo = await selectOutlets(ctx, selection);
  if (undo.length > 0) {
    const chainId = name && (await ctx.db.write(() => ensureNamed(ctx, 'chain', name)));
    await assignChains(ctx, { chains: [{ chainId, numbers: undo.flatMap(({ numbers }) => numbers) }] });
  }
  return { count: countOutlets(undo), undo };
}
