import { percentOf } from '../distribution.js';
import { bestPlace, FEWEST_ACTIVE_OUTLETS, FEWEST_OUTLETS, stakeOf } from './places.js';

const FEWEST_POINTS = 10;
// Among thousands of cells some are always low by chance, so a gap must be this many standard deviations wide.
const DEVIATIONS = 3;

const percentElsewhere = (sku, cell) => percentOf(sku.outlets - cell.outlets, sku.activeOutlets - cell.activeOutlets);

function outletsShort(sku, cell) {
  if (sku.activeOutlets - cell.activeOutlets < FEWEST_ACTIVE_OUTLETS) return 0;
  const usual = percentElsewhere(sku, cell);
  const farBelow = cell.percent <= usual / 2 && usual - cell.percent >= FEWEST_POINTS;
  const short = Math.round((usual * cell.activeOutlets) / 100) - cell.outlets;
  const byChance = (DEVIATIONS * Math.sqrt(cell.activeOutlets * usual * (100 - usual))) / 100;
  return farBelow && short >= Math.max(FEWEST_OUTLETS, byChance) ? short : 0;
}

/** Each SKU's widest gap: a distributor or chain where it has at most half the distribution that it has elsewhere. */
export function findGaps({ skus, grids, partlySeen }) {
  // A place whose sales are known for only part of the period merely looks weak.
  const excused = new Set(partlySeen);
  const largestPlace = Math.max(
    0,
    ...Object.values(grids).flatMap(({ bases }) => bases.map((base) => Math.max(...base))),
  );

  return skus.flatMap((sku, row) => {
    const isRareEverywhere = sku.outlets * 100 < (FEWEST_POINTS - 1) * (sku.activeOutlets - largestPlace);
    if (isRareEverywhere) return [];

    // Under two thirds of the rate elsewhere, which leaves room for rounding.
    const isWellBelow = (outlets, active) =>
      3 * outlets * (sku.activeOutlets - active) < 2 * (sku.outlets - outlets) * active;
    const place = bestPlace(grids, row, (cell, id) => (excused.has(id) ? 0 : outletsShort(sku, cell)), isWellBelow);
    if (!place) return [];
    return {
      kind: 'gap',
      ...stakeOf(sku, outletsShort(sku, place)),
      place,
      usualPercent: percentElsewhere(sku, place),
    };
  });
}
