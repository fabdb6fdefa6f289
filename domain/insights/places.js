import { gridCell } from '../distribution.js';

/** A percentage of fewer active outlets than this says more about chance than about the trade. */
export const FEWEST_ACTIVE_OUTLETS = 10;

/** A finding is about at least this many outlets. */
export const FEWEST_OUTLETS = 3;

/**
 * The distributor or chain whose heat grid cell for the SKU in `row` gets the highest `score(cell, id)` above zero, as
 * that cell with the place's `kind`, `id` and `name`; or null. The pool of smallest chains has no view to open, so it
 * is passed over, as is any cell that `mayScore(outlets, activeOutlets)` quickly rules out.
 */
export function bestPlace(grids, row, score, mayScore = () => true) {
  let [best, highest] = [null, 0];
  for (const [kind, grid] of Object.entries(grids)) {
    const [outlets, active] = [grid.outlets[row], grid.bases[grid.baseOf[row]]];
    grid.columns.forEach(({ id, name }, column) => {
      if (id === null || active[column] < FEWEST_ACTIVE_OUTLETS || !mayScore(outlets[column], active[column])) return;
      const cell = gridCell(grid, row, column);
      const points = score(cell, id);
      if (points > highest) [best, highest] = [{ kind, id, name, ...cell }, points];
    });
  }
  return best;
}

/** What so many outlets are worth over the period, if each takes what the SKU's average buyer does. */
export const stakeOf = ({ sku, name, qtyPerBuyer, volumePerBuyer }, outlets) => ({
  sku,
  name,
  outlets,
  qty: Math.round(outlets * Math.max(0, qtyPerBuyer)),
  volume: volumePerBuyer === null ? null : Math.round(outlets * Math.max(0, volumePerBuyer)),
});
