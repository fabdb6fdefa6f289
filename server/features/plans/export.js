import { later, monthRange } from '../../../domain/calendar.js';
import { hasMeasure, outlook, shortestInMeasure } from '../../../domain/plans.js';
import { Download } from '../../http/download.js';
import { toCsv, toXlsx } from '../../tables/write.js';
import { task } from '../../workers/pools.js';
import { loadGrid } from './grid.js';
import { readPast } from './past.js';

const WRITE_WORKBOOK = task(import.meta.url, './export.js', 'writeWorkbook');

// One figure's months stand side by side, so that the block of plans can be pasted back into the grid.
const FIGURES = Object.entries({ qty: 'Plan', forecast: 'Forecast', gap: 'Gap', closing: 'Closing stock' });
const PAST_FIGURES = Object.entries({ qty: 'Plan', forecast: 'Forecast when planned', actual: 'Sold' });

const PRODUCT_HEADINGS = ['SKU', 'Product', 'Counted in'];
const productCells = (sku, measure) => [sku.sku, sku.name, hasMeasure(sku, measure) ? measure : 'units'];

const monthHeadings = (figures, months) => figures.flatMap(([, title]) => months.map((month) => `${title} ${month}`));
const monthCells = (figures, cells, sku, measure) =>
  figures.flatMap(([figure]) => cells.map((cell) => shortestInMeasure(cell[figure], sku, measure)));

export const writeWorkbook = (ctx, rows) => toXlsx([{ name: 'Plans', rows }]);

async function download(ctx, name, format, rows) {
  const body = format === 'csv' ? toCsv(rows) : await ctx.workers.job(ctx, WRITE_WORKBOOK, rows);
  return new Download({ name: `${name}.${format}`, body });
}

/** Every coming month, up to the last that has a plan or a forecast. */
export async function exportPlans(ctx, { format, measure }) {
  const { firstMonth, skus } = await loadGrid(ctx);
  const used = skus.flatMap(({ plans, forecast }) => [...Object.keys(plans), ...Object.keys(forecast)]);
  const months = monthRange(firstMonth, used.reduce(later, firstMonth));

  return download(ctx, `plans-${firstMonth}`, format, [
    [...PRODUCT_HEADINGS, 'Opening stock', ...monthHeadings(FIGURES, months), 'First month short'],
    ...skus.map((sku) => {
      const { cells, firstShortMonth } = outlook(sku, months);
      const figures = monthCells(FIGURES, cells, sku, measure);
      return [...productCells(sku, measure), shortestInMeasure(sku.stock, sku, measure), ...figures, firstShortMonth];
    }),
  ]);
}

export async function exportPast(ctx, { format, measure, from, to }) {
  const { months, skus } = await readPast(ctx, { from, to });
  return download(ctx, `plans-${from}-to-${to}`, format, [
    [...PRODUCT_HEADINGS, ...monthHeadings(PAST_FIGURES, months), 'Months not fully reported'],
    ...skus.map((sku) => [
      ...productCells(sku, measure),
      ...monthCells(PAST_FIGURES, sku.cells, sku, measure),
      sku.cells.flatMap(({ month, incomplete }) => (incomplete ? [month] : [])).join(' '),
    ]),
  ]);
}
