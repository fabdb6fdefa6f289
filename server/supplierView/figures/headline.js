import { differenceOf, percentOf, ratioOf, roundTo } from '../../../domain/distribution.js';
import { sum } from '../../../domain/lists.js';
import { roundVolume } from './measure.js';
import { comparedPercents, distributionOf } from './skus.js';

const NOT_COMPARED = { change: null, compared: null };

function sellInOf({ period, now, before, isCompared }) {
  const compared = { now: roundVolume(now.volume), before: roundVolume(before.volume) };
  const change = percentOf(compared.now - compared.before, compared.before);
  return { volume: roundVolume(period.volume), qty: period.qty, ...(isCompared ? { change, compared } : NOT_COMPARED) };
}

/** The four cards, from the ranked products' rows and the row of outlets that bought `any` of them. */
export function presentHeadline(ranked, any, volumes) {
  const { buyers, active } = any;
  const compare = ({ now, before }) =>
    active.now + active.before > 0 ? { change: differenceOf(now, before), compared: { now, before } } : NOT_COMPARED;
  const pairsIn = (set) => sum(ranked.map((row) => row.buyers[set]));
  const skusPerOutlet = (set) => roundTo(ratioOf(pairsIn(set), buyers[set]), 1);
  const possiblePairs = sum(ranked.map((row) => (row.buyers.outlets > 0 ? row.active.outlets : 0)));
  const { outlets, gained, lost } = buyers;

  return {
    sellIn: sellInOf(volumes),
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
