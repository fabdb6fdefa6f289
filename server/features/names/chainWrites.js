import { found } from '../../../domain/errors/index.js';
import * as queries from './queries.js';

export const OUTLETS_PER_WRITE = 2000;

/** Gives each group of outlets its chain, in writes short enough for others to get their turn. */
export async function writeChains({ db, actor: { orgId }, now }, { chains }) {
  for (const { chainId } of chains) if (chainId) found(queries.hasChain(db, { orgId, chainId }));
  const pairs = chains
    .flatMap(({ chainId, numbers }) => numbers.map((number) => [number, chainId]))
    .sort(([a], [b]) => a - b);
  for (let from = 0; from < pairs.length; from += OUTLETS_PER_WRITE) {
    const some = pairs.slice(from, from + OUTLETS_PER_WRITE);
    await db.write(() => queries.setChains(db, { orgId, pairs: some, at: now.toISOString() }));
  }
}
