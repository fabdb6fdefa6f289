import { differenceOf, percentOf, ratioOf, roundTo } from '../../../domain/distribution.js';
import { BEFORE, inPeriod, STATES, totalIn } from './tally.js';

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

/** The rows worth showing, best distributed first. A product that nobody bought stays, unless it is archived. */
export function rankRows({ scope, rows, qtyByState }) {
  const qtyOf = ({ row }) => inPeriod(qtyByState, row);
  return rows
    .filter((each) => {
      const isOnOffer = each.active.outlets > 0 && (scope.product || each.product.active);
      return isOnOffer || qtyOf(each) !== 0 || each.buyers.outlets > 0 || each.buyers.before > 0;
    })
    .sort((a, b) => reach(b) - reach(a) || qtyOf(b) - qtyOf(a));
}

export function presentSku({ qtyByState, measure }, { product, row, buyers, active }) {
  const { now, before } = comparedPercents({ buyers, active });
  const { outlets, activeOutlets, percent } = distributionOf({ buyers, active });
  const qty = inPeriod(qtyByState, row);
  const qtyPerBuyer = ratioOf(qty, outlets) ?? ratioOf(totalIn(qtyByState, row, BEFORE), buyers.before);
  return {
    sku: product.sku,
    name: product.name,
    outlets,
    activeOutlets,
    percent,
    change: differenceOf(now, before),
    gained: buyers.gained,
    lost: buyers.lost,
    qty,
    volume: measure.volumeOf(product, qty),
    qtyPerBuyer: roundTo(qtyPerBuyer, 2),
    volumePerBuyer: measure.volumeOf(product, qtyPerBuyer),
  };
}

/** The products with sales or shipments that are in no volume, for want of a pack or a price. */
export function leftOutSkus({ rows, qtyByState, measure }, shipments) {
  const shipped = new Set(shipments?.map(({ productNumber }) => productNumber));
  const hasSold = (row) => qtyByState.subarray(row * STATES, (row + 1) * STATES).some(Boolean);
  return rows
    .filter(({ product, row }) => measure.leavesOut(product) && (hasSold(row) || shipped.has(product.number)))
    .map(({ product: { sku, name } }) => ({ sku, name }));
}
