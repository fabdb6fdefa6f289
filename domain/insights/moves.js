import { bestPlace, FEWEST_ACTIVE_OUTLETS, FEWEST_OUTLETS, stakeOf } from './places.js';

const DIRECTIONS = { loss: -1, gain: 1 };

/** The SKUs that are in fewer outlets than before (`kind` 'loss') or in more ('gain'). */
export function findMoves({ skus, gridsOfSku }, kind) {
  const moved = ({ gained, lost }) => DIRECTIONS[kind] * (gained - lost);

  return skus.flatMap((sku, row) => {
    const outlets = moved(sku);
    if (outlets < FEWEST_OUTLETS || sku.activeOutlets < FEWEST_ACTIVE_OUTLETS) return [];

    // Only a move beyond a place's share of the outlets points to it, or the largest place would always be named.
    const beyondShare = (cell) => moved(cell) - (outlets * cell.activeOutlets) / sku.activeOutlets;
    const findPlace = () =>
      bestPlace(gridsOfSku(row), 0, (cell) => (moved(cell) >= FEWEST_OUTLETS ? beyondShare(cell) : 0));
    return { kind, ...stakeOf(sku, outlets), percent: sku.percent, findPlace };
  });
}
