import { OUTLET_IN_SIGHT } from '../features/catalogue/service.js';

const USES = {
  chain: `SELECT chain_id, coalesce(distributor_id, org_id), count(*) FROM outlets
          WHERE org_id = :orgId AND chain_id IS NOT NULL AND ${OUTLET_IN_SIGHT} GROUP BY chain_id, distributor_id`,
  category: 'SELECT category_id, org_id, count(*) FROM photos WHERE org_id = :orgId GROUP BY category_id',
};

/** For each of loadNames' entries, the `count` of its outlets or photos and the names of the `distributors` that have any. */
export function countNameUse({ db }, kind, distributors, { entries, positionOf }) {
  const uses = entries.map(() => ({ count: 0, books: new Set() }));
  for (const orgId of new Set(distributors.map((distributor) => distributor.orgId))) {
    for (const [ownId, bookId, count] of db.rows(USES[kind], { orgId })) {
      const use = uses[positionOf.get(ownId)];
      if (!use) continue;
      use.count += count;
      use.books.add(bookId);
    }
  }
  return uses.map(({ count, books }) => ({
    count,
    distributors: distributors.filter(({ bookId }) => books.has(bookId)).map(({ name }) => name),
  }));
}
