import { unpackRecords } from './lists.js';

const SCALES = [1, 10, 100];

/** Rounds halves away from zero, so that a fall and a rise of one size read alike. Null stays null. */
export function roundTo(number, decimals) {
  if (number === null) return null;
  const scale = SCALES[decimals];
  // The nudge keeps a half that division left at 0.4999… a half; adding 0 turns -0 into 0.
  return (Math.sign(number) * Math.round(Math.abs(number) * scale + 1e-9)) / scale + 0;
}

export const ratioOf = (part, whole) => (whole > 0 ? part / whole : null);

/** To one decimal, or null where there is no whole. */
export const percentOf = (part, whole) => roundTo(ratioOf(part * 100, whole), 1);

/** How far a figure has moved, to one decimal, or null if either side is unknown. */
export const differenceOf = (now, before) => (now === null || before === null ? null : roundTo(now - before, 1));

/**
 * One cell of a dashboard's heat grid. SKUs that the same distributors list share one row of active outlets. A reply
 * has a cell's outlets gained and lost only where the grid is of one SKU.
 */
export function gridCell(grid, row, column) {
  const outlets = grid.outlets[row][column];
  const activeOutlets = grid.bases[grid.baseOf[row]][column];
  const percent = percentOf(outlets, activeOutlets);
  return { outlets, activeOutlets, percent, gained: grid.gained?.[row][column], lost: grid.lost?.[row][column] };
}

/** A dashboard's figures from its reply. */
export const unpackDashboard = (reply) => ({ ...reply, skus: unpackRecords(reply.skus) });
