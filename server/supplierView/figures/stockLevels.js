import { indexBy } from '../../../domain/lists.js';
import { isRunningLow } from '../../../domain/stockCover.js';
import { stockCover } from '../stock.js';

const lasting = ({ daysOfCover }) => daysOfCover ?? Number.MAX_VALUE;

/** Present stock inside the distributor and SKU filters, lowest cover first: `count` levels, and all that run low. */
export function stockLevels(ctx, { distributors, products }, measure, count) {
  const productOf = indexBy(products, ({ number }) => number);
  const distributorOf = indexBy(distributors, ({ id }) => id);
  return stockCover(ctx, distributors)
    .filter(({ productNumber }) => productOf.has(productNumber))
    .sort((a, b) => lasting(a) - lasting(b) || b.dailyRate - a.dailyRate)
    .filter((level, rank) => rank < count || isRunningLow(level))
    .map(({ productNumber, distributorId, qty, day, dailyRate, daysOfCover }) => {
      const product = productOf.get(productNumber);
      const { sku, name } = product;
      const distributorName = distributorOf.get(distributorId).name;
      const dailyVolume = measure.volumeOf(product, dailyRate);
      return { sku, name, distributorId, distributorName, qty, day, dailyRate, dailyVolume, daysOfCover };
    });
}
