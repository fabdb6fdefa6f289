import { gridCell } from '../distribution.js';

/** A percentage of fewer active outlets than this says more about chance than about the trade. */
export const FEWEST_ACTIVE_OUTLETS = 10;

/** A finding is about at least this many outlets. */
export const FEWEST_OUTLETS = 3;

/**
 * The distributor or chain whose heat grid cell for the SKU in `row` gets the highest `score(cell, id)` above zero, as
 * that cell with the place's `kind`, `id` and `name`; or null. The pool of smallest chains has no view to open, so it
 * is passed over.
 */
export function bestPlace(grids, row, score) {
  let [best, highest] = [null, 0];
  for (const [kind, grid] of Object.entries(grids)) {
    grid.columns.forEach(({ id, name }, column) => {
      const cell = gridCell(grid, row, column);
      const points = id !== null && cell.activeOutlets >= FEWEST_ACTIVE_OUTLETS ? score(cell, id) : 0;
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
