// Quantities are units. `plans` and `forecast` are objects keyed by month, and an empty figure is null, never 0.
import { addMonths, earlier, later, monthRange } from './calendar.js';
import { LIMITS } from './limits.js';

export const PLANNING = {
  monthsAhead: 12,
  monthsShown: 3,
  monthsStockIsCarried: 12,
  maxQty: 999_999_999,
  cellsPerSave: 25_000,
};

export const gapOf = (qty, forecast) => (qty === null || forecast === null ? null : qty - forecast);

/** Planning starts where history ends. Plans can be stored from `oldestMonth` to `lastMonth`. */
export function planningMonths(lastHistoryMonth, presentMonth) {
  const firstMonth = lastHistoryMonth ? addMonths(lastHistoryMonth, 1) : presentMonth;
  return {
    oldestMonth: addMonths(firstMonth, -LIMITS.periodMonths),
    firstMonth,
    lastMonth: addMonths(later(firstMonth, presentMonth), PLANNING.monthsAhead),
  };
}

/** The runs of months that are shown together, oldest first. Each lies wholly in history or wholly after it. */
export function monthPages({ earliestMonth, firstMonth, lastMonth }) {
  const { monthsShown } = PLANNING;
  const starts = [];
  for (let next = firstMonth; next > earliestMonth; next = starts[0]) starts.unshift(addMonths(next, -monthsShown));
  for (let from = firstMonth; from <= lastMonth; from = addMonths(from, monthsShown)) {
    starts.push(earlier(from, addMonths(lastMonth, 1 - monthsShown)));
  }
  return starts.map((from) => {
    const to = addMonths(from, monthsShown - 1);
    return { from, to, months: monthRange(from, to), isPast: from < firstMonth };
  });
}

/**
 * The stock at the end of each month, up to the last with a forecast. A month with no plan adds nothing, one with no
 * forecast (before a launch) takes nothing, and a shortage is carried on.
 */
export function closingStocks({ stock, plans, forecast }) {
  if (stock === null) return {};
  const last = Object.keys(forecast).at(-1) ?? '';
  const months = Object.keys({ ...plans, ...forecast }).filter((month) => month <= last);
  let left = stock;
  return Object.fromEntries(
    months.sort().map((month) => [month, (left += (plans[month] ?? 0) - (forecast[month] ?? 0))]),
  );
}

/** An opening stock as it stands after some past `months`, if their plans were kept to. */
export const carryStock = ({ stock, plans, sales }, months) =>
  months.reduce((left, month) => Math.max(0, left + (plans[month] ?? 0) - (sales[month] ?? 0)), stock);

/** A SKU's figures for `months`. A month is short if stock runs out in it or, with no stock known, its gap is negative. */
export function outlook(sku, months) {
  const closings = closingStocks(sku);
  const cells = months.map((month) => {
    const [qty, forecast, closing] = [sku.plans[month] ?? null, sku.forecast[month] ?? null, closings[month] ?? null];
    const gap = gapOf(qty, forecast);
    return { month, qty, forecast, gap, closing, isShort: (closing ?? gap) < 0 };
  });
  return {
    cells,
    isShort: cells.some((cell) => cell.isShort),
    firstShortMonth: Object.keys(closings).find((month) => closings[month] < 0) ?? null,
  };
}

/** The same for a SKU's past months, where the gap is between plan and sales. */
export function hindsight(sku) {
  const cells = sku.cells.map((cell) => {
    const gap = gapOf(cell.qty, cell.actual);
    return { ...cell, gap, isShort: gap < 0 };
  });
  return { cells, isShort: cells.some((cell) => cell.isShort) };
}

/** The plan that covers a forecast with `margin` percent to spare, rounded up to a multiple of `step` units. */
export function planFromForecast(forecast, { margin, step }) {
  // Rounding to 12 digits first keeps 100 plus 10% from being a hair over 110.
  const steps = Number(((forecast * (1 + margin / 100)) / step).toPrecision(12));
  return Math.min(Math.ceil(steps) * step, PLANNING.maxQty);
}

/** How many units one shown figure stands for. A SKU with no case size stays in units. */
export const unitSize = ({ unitsPerCase }, measure) => (measure === 'cases' && unitsPerCase) || 1;

export const hasMeasure = ({ unitsPerCase }, measure) => measure === 'units' || unitsPerCase !== null;

export const inMeasure = (qty, sku, measure) => (qty === null ? null : qty / unitSize(sku, measure));

// Three would look like thousands.
const CASE_DECIMALS = [2, 4, 6];
export const MOST_CASE_DECIMALS = CASE_DECIMALS.at(-1);

/** Whole units in a measure, with no more decimals than part of a case needs to be read back as the same units. */
export function shortestInMeasure(qty, sku, measure) {
  if (qty === null) return null;
  const size = unitSize(sku, measure);
  const roundings = CASE_DECIMALS.map((decimals) => Number((qty / size).toFixed(decimals)));
  return roundings.find((figure) => Math.round(figure * size) === qty);
}

/** The sum of the figures that are there, or null if none is. */
export const totalOf = (figures) =>
  figures.reduce((total, figure) => (figure === null ? total : (total ?? 0) + figure), null);
