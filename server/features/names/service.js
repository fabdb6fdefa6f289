import { sum } from '../../../domain/lists.js';
import { task } from '../../workers/pools.js';
import { ensureNamed } from '../catalogue/service.js';
import { OUTLETS_PER_WRITE, writeChains } from './chainWrites.js';

export { changeMerges, mergeNames } from './merges.js';

const inReader = (file, name) => (ctx, input) => ctx.workers.read(ctx, task(import.meta.url, file, name), input);

export const listNames = inReader('./merges.js', 'listNames');
export const searchOutlets = inReader('./outletSearch.js', 'searchOutlets');
const selectOutlets = inReader('./outletSearch.js', 'selectOutlets');

const countOutlets = (chains) => sum(chains.map(({ numbers }) => numbers.length));

// One short write is not worth a thread, for which it might wait behind imports.
export const assignChains = (ctx, input) =>
  countOutlets(input.chains) <= OUTLETS_PER_WRITE
    ? writeChains(ctx, input)
    : ctx.workers.job(ctx, task(import.meta.url, './chainWrites.js', 'writeChains'), input);

/** Gives how many outlets it set, and as `undo` the chains that they had. */
export async function setOutletsChain(ctx, { name, ...selection }) {
  const undo = await selectOutlets(ctx, selection);
  if (undo.length > 0) {
    const chainId = name && (await ctx.db.write(() => ensureNamed(ctx, 'chain', name)));
    await assignChains(ctx, { chains: [{ chainId, numbers: undo.flatMap(({ numbers }) => numbers) }] });
  }
  return { count: countOutlets(undo), undo };
}
