import { roundTo } from '../../../domain/distribution.js';

const PER_UNIT = {
  units: () => 1,
  cases: ({ unitsPerCase }) => unitsPerCase && 1 / unitsPerCase,
  value: ({ price }) => price,
};

export const roundVolume = (volume) => roundTo(volume, 2);

/** Turns units into the chosen measure. `perUnit` is by row, with 0 for a product that has no pack or price to go by. */
export function createMeasure(measure, { products, firstProduct, anyRow }) {
  const perUnitOf = PER_UNIT[measure];
  const perUnit = new Float64Array(anyRow);
  for (const product of products) perUnit[product.number - firstProduct] = perUnitOf(product) ?? 0;
  const leavesOut = (product) => perUnitOf(product) === null;
  const volumeOf = (product, qty) =>
    qty === null || leavesOut(product) ? null : roundVolume(qty * perUnitOf(product));
  return { name: measure, perUnit, leavesOut, volumeOf };
}
