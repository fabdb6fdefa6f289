import { mean, sum } from '../../lists.js';
import { yearlyLevels } from './levels.js';
import { NO_SEASON, YEAR } from './year.js';

const YEARLY_DISCOUNT = 0.65;
const DISCOUNT_IN_LAST_YEAR = NO_SEASON.map((_, slot) => YEARLY_DISCOUNT ** (1 - slot / YEAR));
// Until a few months have come round twice, nothing tells a season from chance.
const MONTHS_TO_JUDGE_NOISE = YEAR + 4;
const MOST_TRUST_IN_ONE_YEAR = 0.75;
const PULL_TO_SHARED_STRENGTH = 4;

function aroundOne(pattern) {
  const average = mean(pattern);
  return average > 0 ? pattern.map((factor) => factor / average) : NO_SEASON;
}

/** Each calendar month's ratio of sales to level, and the variance that chance alone would give those ratios. */
function measure(sales, levels) {
  const pattern = [...NO_SEASON];
  let scatter = 0;
  let freedom = 0;
  let concentration = 0;
  for (let slot = 0; slot < YEAR; slot += 1) {
    let total = 0;
    let totalSquared = 0;
    let ratios = 0;
    let ratiosSquared = 0;
    let discount = DISCOUNT_IN_LAST_YEAR[slot];
    for (let index = sales.length - YEAR + slot; index >= 0; index -= YEAR) {
      const weight = levels[index] * discount;
      discount *= YEARLY_DISCOUNT;
      if (weight <= 0) continue;
      const ratio = sales[index] / levels[index];
      total += weight;
      totalSquared += weight * weight;
      ratios += weight * ratio;
      ratiosSquared += weight * ratio * ratio;
    }
    if (total === 0) continue;
    pattern[slot] = ratios / total;
    scatter += Math.max(0, ratiosSquared - (ratios * ratios) / total);
    freedom += total - totalSquared / total;
    concentration += totalSquared / (total * total) / YEAR;
  }
  const canJudge = sales.length >= MONTHS_TO_JUDGE_NOISE && freedom > 0;
  return { pattern: aroundOne(pattern), noise: canJudge ? (scatter / freedom) * concentration : null };
}

const moved = (from, to, share) => from.map((factor, slot) => Math.max(0, factor + share * (to[slot] - factor)));
const agreement = (a, b) => sum(a.map((factor, slot) => (factor - 1) * (b[slot] - 1)));

/** Moves from `expected` towards a measured pattern, as far as their difference is more than chance. */
function refine(expected, { pattern, noise }) {
  const difference = sum(pattern.map((factor, slot) => (factor - expected[slot]) ** 2)) / (YEAR - 1);
  return difference > noise ? moved(expected, pattern, 1 - noise / difference) : expected;
}

/** The season that a supplier's SKUs have in common. Large SKUs count for more, but cannot drown the rest. */
export function sharedSeason(histories) {
  const known = histories.filter((history) => history.length >= YEAR);
  if (known.length === 0) return NO_SEASON;
  const length = known.reduce((longest, history) => Math.max(longest, history.length), 0);
  const [sales, levels] = [new Float64Array(length), new Float64Array(length)];

  for (const history of known) {
    const weight = 1 / Math.sqrt(mean(history));
    const offset = length - history.length;
    yearlyLevels(history).forEach((level, index) => {
      sales[offset + index] += weight * history[index];
      levels[offset + index] += weight * level;
    });
  }
  const measured = measure(sales, levels);
  if (measured.noise !== null) return refine(NO_SEASON, measured);
  return moved(NO_SEASON, measured.pattern, (MOST_TRUST_IN_ONE_YEAR * known.length) / (known.length + 1));
}

/** One SKU's season: the shared one, as strongly as this SKU has followed it, and then its own steady differences. */
export function ownSeason(history, shared) {
  const own = history.length >= MONTHS_TO_JUDGE_NOISE && measure(history, yearlyLevels(history));
  if (!own || own.noise === null) return shared;
  const pull = own.noise * PULL_TO_SHARED_STRENGTH + Number.EPSILON;
  const strength = (agreement(shared, own.pattern) + pull) / (agreement(shared, shared) + pull);
  return refine(aroundOne(moved(NO_SEASON, shared, strength)), own);
}
