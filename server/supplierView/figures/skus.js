import { differenceOf, percentOf, ratioOf, roundTo } from '../../../domain/distribution.js';
import { readRow } from './grids.js';

/** The like-for-like distribution of a grid's row, in percent. */
export const comparedPercents = ({ buyers, active }) => ({
  now: percentOf(buyers.now, active.now),
  before: percentOf(buyers.before, active.before),
});

export const distributionOf = ({ buyers, active }) => ({
  outlets: buyers.outlets,
  activeOutlets: active.outlets,
  percent: percentOf(buyers.outlets, active.outlets),
});

const reach = ({ buyers, active }) => ratioOf(buyers.outlets, active.outlets) ?? -1;

/** The products worth a row, best distributed first. One that nobody bought stays, unless it is archived. */
export function rankProducts(scope, grids, volumes) {
  return scope.products
    .map((product, row) => ({ product, row, qty: volumes.period.qtyOf[product.number], ...readRow(grids, row) }))
    .filter(({ product, qty, buyers, active }) => {
      const isOnOffer = active.outlets > 0 && (product === scope.product || product.active);
      return isOnOffer || qty !== 0 || buyers.outlets > 0 || buyers.before > 0;
    })
    .sort((a, b) => reach(b) - reach(a) || b.qty - a.qty);
}

export function presentSku(ranked, volumes, measure) {
  const { product, qty, buyers } = ranked;
  const { now, before } = comparedPercents(ranked);
  const qtyPerBuyer = ratioOf(qty, buyers.outlets) ?? ratioOf(volumes.before.qtyOf[product.number], buyers.before);
  return {
    sku: product.sku,
    name: product.name,
    ...distributionOf(ranked),
    change: differenceOf(now, before),
    gained: buyers.gained,
    lost: buyers.lost,
    qty,
    volume: measure.volumeOf(product, qty),
    qtyPerBuyer: roundTo(qtyPerBuyer, 2),
    volumePerBuyer: measure.volumeOf(product, qtyPerBuyer),
  };
}
