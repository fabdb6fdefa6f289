// In the plan grid a cell's row is its SKU, and its column a month or the opening stock of one.
import { describeIssue } from '../../domain/errors/inputs';
import { inMeasure, MOST_CASE_DECIMALS, PLANNING, shortestInMeasure, unitSize } from '../../domain/plans';
import { planQty } from '../../domain/schemas/plans';
import { formatNumber } from './format';
import { readTypedNumber } from './typedNumber';

const STOCK = 'stock ';

export const stockColumn = (month) => STOCK + month;
export const isStockColumn = (column) => column.startsWith(STOCK);
export const monthOfColumn = (column) => column.replace(STOCK, '');

export const figureIn = (sku, column) => (isStockColumn(column) ? sku?.stock : sku?.plans[column]) ?? null;

/** A SKU with these `{column, value}` figures in place of its own. */
export function withFigures(sku, figures) {
  const changed = { ...sku, plans: { ...sku.plans } };
  for (const { column, value } of figures) {
    if (isStockColumn(column)) Object.assign(changed, { stock: value, stockCarriedFrom: null });
    else changed.plans[column] = value;
  }
  return changed;
}

const shortestText = (qty, sku, measure) => formatNumber(shortestInMeasure(qty, sku, measure), MOST_CASE_DECIMALS);

/** Units as the grid shows them. Part of a case has decimals. */
export function formatEntry(qty, sku, measure) {
  if (qty === null) return '';
  const text = shortestText(qty, sku, measure);
  const looksLikeThousands = qty % unitSize(sku, measure) !== 0 && readTypedNumber(text).problem === 'unclear_number';
  return looksLikeThousands ? text + formatNumber(0) : text;
}

// An export has 1.125 where the grid shows 1.1250. That is no guess if it is one of the SKU's own figures.
function readFigure(text, sku, measure) {
  const reading = readTypedNumber(text);
  if (reading.problem !== 'unclear_number') return reading;
  const own = [sku.stock, ...Object.values(sku.plans)].find((qty) => shortestText(qty, sku, measure) === text.trim());
  return own ? { value: inMeasure(own, sku, measure) } : reading;
}

/** What typed text means for a SKU: `{text, value}` in units, or `{text, problem: {code, details}}`. */
export function readEntry(text, sku, measure) {
  const { value, problem } = readFigure(text, sku, measure);
  if (problem) return { text, problem: { code: problem } };
  const size = unitSize(sku, measure);
  const units = value !== null && size > 1 ? Math.round(value * size) : value;
  const [issue] = planQty.safeParse(units, { reportInput: true }).error?.issues ?? [];
  if (!issue) return { text, value: units };
  return { text, problem: describeIssue({ ...issue, maximum: Math.floor(PLANNING.maxQty / size) }) };
}
