import { monthRange } from '../../../domain/calendar.js';
import { emptyTotal } from './measure.js';

/** Sell-in to be added to: of the `period`, and of the months that compare, `now` and `before`. */
export function emptyVolumes(products) {
  const size = (products.at(-1)?.number ?? -1) + 1;
  const empty = () => ({ ...emptyTotal(), qtyOf: new Float64Array(size) });
  return { period: empty(), now: empty(), before: empty(), isCompared: false };
}

export function addBookToVolumes(volumes, { period, pairs }, blockOf, measure) {
  function add(total, block) {
    measure.addTo(total, block);
    const { products, units } = block;
    for (let at = 0; at < products.length; at += 1) total.qtyOf[products[at]] += units[at];
  }

  for (const month of monthRange(period.from, period.to)) add(volumes.period, blockOf(month));
  for (const { month, counterpart, days } of pairs) {
    add(volumes.now, blockOf(month, days));
    add(volumes.before, blockOf(counterpart, days));
    volumes.isCompared = true;
  }
}
