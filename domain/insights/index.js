import { findGaps } from './gaps.js';
import { findMoves } from './moves.js';
import { findShortages } from './stock.js';

const MOST_FINDINGS = 5;

const byStake = (a, b) => (b.volume ?? 0) - (a.volume ?? 0) || b.qty - a.qty;

/**
 * What changed, from a dashboard's figures: the largest finding of each kind, then the next largest about other SKUs,
 * ranked by the volume at stake. `figures.gridsOfSku(position)` gives one SKU's grids, with outlets gained and lost.
 *
 * A finding is `{kind, sku, name, place, qty, volume}`. What is at stake is `qty` in units and `volume` in the
 * dashboard's measure (null where that leaves the SKU out). `place` is `{kind, id, name}` or null. Further, by kind:
 * - 'loss' and 'gain': the net `outlets`, the SKU's `percent` now, and the place's `gained` and `lost`;
 * - 'gap': the `outlets` that closing it would bring, the place's `percent` and the `usualPercent` elsewhere;
 * - 'stock': the `days` that the distributor's stock will last, from the `day` that it is of.
 */
export function findInsights(figures) {
  const kinds = [findMoves(figures, 'loss'), findMoves(figures, 'gain'), findGaps(figures), findShortages(figures)];
  const chosen = [];
  // Where a move happened does not change its rank, so it is looked up for the chosen few alone.
  const choose = ({ findPlace, ...finding }) => chosen.push(findPlace ? { ...finding, place: findPlace() } : finding);
  // A chain that drops a SKU is both a loss and a gap, and another gap says more than the same story twice.
  const isNews = ({ sku, place }) => !chosen.some((told) => told.sku === sku && told.place?.id === place?.id);

  for (const findings of kinds.filter(({ length }) => length > 0)) {
    choose(findings.sort(byStake).find((finding) => finding.kind !== 'gap' || isNews(finding)) ?? findings[0]);
  }
  for (const finding of kinds.flat().sort(byStake)) {
    if (chosen.length === MOST_FINDINGS) break;
    if (!chosen.some(({ sku }) => sku === finding.sku)) choose(finding);
  }
  return chosen.sort(byStake);
}
