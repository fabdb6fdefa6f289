import { sum } from '../../lists.js';
import { smooth } from './smoothing.js';
import { NO_SEASON, YEAR } from './year.js';

// SKUs with months of no sales: those sold in one season only, those that have stopped, and those sold now and then.

const SPARSE_SHARE = 1 / 3;
const SPARSE_RATE = 0.12;
const FEWEST_SILENT_MONTHS = 3;
const LARGEST_CHANCE_OF_PAUSE = 0.002;
const LEAST_YEARLY_OVERLAP = 0.7;
const FEWEST_UNITS_FOR_A_SEASON = 24;
const SHARE_OF_LATEST_YEAR = 2 / 3;

const countEmpty = (months) => months.filter((qty) => qty === 0).length;
const yearEnding = (history, end) => NO_SEASON.map((_, slot) => history[end - YEAR + slot] ?? 0);

export function isSparse(history) {
  const recent = history.slice(-YEAR);
  return countEmpty(recent) >= recent.length * SPARSE_SHARE;
}

/** Whether the run of empty months at the end is too long to be one of this SKU's usual pauses. */
function hasStopped(history) {
  let end = history.length;
  while (end > 0 && history[end - 1] === 0) end -= 1;
  const silent = history.length - end;
  if (silent < FEWEST_SILENT_MONTHS) return false;
  const before = history.slice(Math.max(0, end - 2 * YEAR), end);
  return ((countEmpty(before) + 1) / (before.length + 2)) ** silent < LARGEST_CHANCE_OF_PAUSE;
}

/** The coming year of a SKU whose last two years sold in the same few months, or null for any other. */
function repeatedYear(history) {
  const [latest, earlier] = [yearEnding(history, history.length), yearEnding(history, history.length - YEAR)];
  const [latestTotal, earlierTotal] = [sum(latest), sum(earlier)];
  if (Math.min(latestTotal, earlierTotal) < FEWEST_UNITS_FOR_A_SEASON || !isSparse(earlier)) return null;
  const overlap = sum(latest.map((qty, slot) => Math.min(qty / latestTotal, earlier[slot] / earlierTotal)));
  if (overlap < LEAST_YEARLY_OVERLAP) return null;
  return latest.map((qty, slot) => earlier[slot] + SHARE_OF_LATEST_YEAR * (qty - earlier[slot]));
}

/** The coming twelve months of a SKU with gaps in its sales, or null for one that sells steadily. */
export function yearWithGaps(history) {
  const everyMonth = (qty) => Array(YEAR).fill(qty);
  if (!isSparse(history)) return hasStopped(history) ? everyMonth(0) : null;
  const { level } = smooth(history, Array(history.length).fill(1), SPARSE_RATE);
  return repeatedYear(history) ?? everyMonth(hasStopped(history) ? 0 : level);
}
