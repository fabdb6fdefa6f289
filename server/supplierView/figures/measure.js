import { roundTo } from '../../../domain/distribution.js';

const PER_UNIT = {
  units: () => 1,
  cases: ({ unitsPerCase }) => unitsPerCase && 1 / unitsPerCase,
  value: ({ price }) => price,
};

export const roundVolume = (volume) => roundTo(volume, 2);

/** Turns units into the chosen measure, and notes the products that it had to leave out for want of a pack or price. */
export function createMeasure(measure, products) {
  const size = (products.at(-1)?.number ?? -1) + 1;
  const perUnit = new Float64Array(size);
  const met = new Uint8Array(size);
  for (const product of products) perUnit[product.number] = PER_UNIT[measure](product) ?? 0;
  const isLeftOut = (product) => PER_UNIT[measure](product) === null;

  return {
    /** Adds `units[i]` of each product numbered `products[i]` to a `{qty, volume}`. */
    addTo(total, { products: numbers, units }) {
      let [qty, volume] = [0, 0];
      for (let at = 0; at < numbers.length; at += 1) {
        qty += units[at];
        volume += units[at] * perUnit[numbers[at]];
        met[numbers[at]] = 1;
      }
      total.qty += qty;
      total.volume += volume;
    },
    volumeOf: (product, qty) =>
      qty === null || isLeftOut(product) ? null : roundVolume(qty * perUnit[product.number]),
    leftOut: () =>
      products.filter((each) => met[each.number] && isLeftOut(each)).map(({ sku, name }) => ({ sku, name })),
  };
}

export const emptyTotal = () => ({ qty: 0, volume: 0 });
