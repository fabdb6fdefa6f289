import { firstDayOf, lastDayOf } from '../../../domain/calendar.js';
import { percentOf } from '../../../domain/distribution.js';
import { groupBy, sum } from '../../../domain/lists.js';
import { photoCounts, sharingImages } from '../photos.js';

const countOf = (cells) => sum(cells.map(({ count }) => count));

/** Photos have no SKU, so only the period, distributor and chain narrow them. */
export function photoShare(ctx, { distributors, chain }, { from, to }) {
  const counts = photoCounts(ctx, { distributors, fromDay: firstDayOf(from), toDay: lastDayOf(to) });
  const cells = counts.filter(({ chainId }) => !chain || chainId === chain.id);
  const total = countOf(cells);
  const share = (count) => ({ count, percent: percentOf(count, total) });
  const totalsBy = (label) =>
    [...groupBy(cells, (cell) => cell[`${label}Id`])]
      .map(([id, own]) => ({ id, name: own[0][label], ...share(countOf(own)) }))
      .sort((a, b) => b.count - a.count);

  return {
    total,
    categories: totalsBy('category'),
    chains: totalsBy('chain'),
    cells: cells.map(({ categoryId, chainId, count }) => ({ categoryId, chainId, ...share(count) })),
    hasImages: sharingImages(distributors).length > 0,
  };
}
