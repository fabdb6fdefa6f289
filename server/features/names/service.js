import { setImmediate as letOthersRun } from 'node:timers/promises';
import { found } from '../../../domain/errors/index.js';
import { sum } from '../../../domain/lists.js';
import { task } from '../../workers/pools.js';
import { ensureNamed } from '../catalogue/service.js';
import * as queries from './queries.js';

export { changeMerges, mergeNames } from './merges.js';

const OUTLETS_PER_WRITE = 500;

const inReader = (file, name) => (ctx, input) => ctx.workers.read(ctx, task(import.meta.url, file, name), input);

export const listNames = inReader('./merges.js', 'listNames');
export const searchOutlets = inReader('./outletSearch.js', 'searchOutlets');
const selectOutlets = inReader('./outletSearch.js', 'selectOutlets');

/** Gives each group of outlets its chain. Short writes keep other requests moving, without queueing behind imports. */
export async function assignChains({ db, actor: { orgId }, now }, { chains }) {
  for (const { chainId } of chains) if (chainId) found(queries.hasChain(db, { orgId, chainId }));
  for (const { chainId, numbers } of chains) {
    for (let from = 0; from < numbers.length; from += OUTLETS_PER_WRITE) {
      const some = numbers.slice(from, from + OUTLETS_PER_WRITE);
      await db.write(() => queries.setChain(db, { orgId, chainId, numbers: some, at: now.toISOString() }));
      await letOthersRun();
    }
  }
}

/** Gives how many outlets it set, and as `undo` the chains that they had. */
export async function setOutletsChain(ctx, { name, ...selection }) {
  const undo = await selectOutlets(ctx, selection);
  const count = sum(undo.map(({ numbers }) => numbers.length));
  if (count > 0) {
    const chainId = name && (await ctx.db.write(() => ensureNamed(ctx, 'chain', name)));
    await assignChains(ctx, {
      chains: [{ chainId, numbers: undo.flatMap(({ numbers }) => numbers).sort((a, b) => a - b) }],
    });
  }
  return { count, undo };
}
