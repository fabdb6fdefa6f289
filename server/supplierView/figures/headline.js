import { differenceOf, percentOf, ratioOf, roundTo } from '../../../domain/distribution.js';
import { sum } from '../../../domain/lists.js';
import { roundVolume } from './measure.js';
import { comparedPercents, distributionOf } from './skus.js';
import { BEFORE, IN_PERIOD, NOW, totalIn } from './tally.js';

const NOT_COMPARED = { change: null, compared: null };

function sellInOf({ rows, qtyByState, measure, censuses }) {
  const qty = sum(rows.map(({ row }) => totalIn(qtyByState, row, IN_PERIOD)));
  const volumeIn = (set) =>
    roundVolume(sum(rows.map(({ row }) => totalIn(qtyByState, row, set) * measure.perUnit[row])));
  const compared = { now: volumeIn(NOW), before: volumeIn(BEFORE) };
  const change = percentOf(compared.now - compared.before, compared.before);
  const isCompared = censuses.some(({ pairs }) => pairs.length > 0);
  return { volume: volumeIn(IN_PERIOD), qty, ...(isCompared ? { change, compared } : NOT_COMPARED) };
}

/** The four cards at the top. */
export function presentHeadline(counts) {
  const { rows, any } = counts;
  const { buyers, active } = any;
  const compare = ({ now, before }) =>
    active.now + active.before > 0 ? { change: differenceOf(now, before), compared: { now, before } } : NOT_COMPARED;
  const pairsIn = (set) => sum(rows.map((row) => row.buyers[set]));
  const skusPerOutlet = (set) => roundTo(ratioOf(pairsIn(set), buyers[set]), 1);
  const possiblePairs = sum(rows.map((row) => (row.buyers.outlets > 0 ? row.active.outlets : 0)));
  const { outlets, gained, lost } = buyers;

  return {
    sellIn: sellInOf(counts),
    distribution: {
      ...distributionOf(any),
      averagePercent: percentOf(pairsIn('outlets'), possiblePairs),
      ...compare(comparedPercents(any)),
    },
    buyingOutlets: { outlets, activeOutlets: active.outlets, gained, lost, ...compare(buyers) },
    skusPerOutlet: {
      value: skusPerOutlet('outlets'),
      pairs: pairsIn('outlets'),
      outlets,
      ...compare({ now: skusPerOutlet('now'), before: skusPerOutlet('before') }),
    },
  };
}
