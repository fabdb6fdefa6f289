import { hasMeasure, hindsight, inMeasure, outlook, totalOf } from '../../../../domain/plans';

const SUMMED = ['qty', 'forecast', 'gap', 'actual'];

export const figuresOf = (sku, page) => (page.isPast ? hindsight(sku) : outlook(sku, page.months));

/** The three figures that each month shows. */
export const monthFigures = ({ isPast }) => ['forecast', 'qty', isPast ? 'actual' : 'gap'];

const sumEach = (items, valueOf) =>
  Object.fromEntries(SUMMED.map((name) => [name, totalOf(items.map((item) => valueOf(item, name)))]));

/** The sums of each month (`cells`) and of the page (`overall`) in the view's measure, and how much is planned or short. */
export function totalsOf(skus, { page, measure }) {
  const lines = skus.map((sku) => ({ sku, ...figuresOf(sku, page) }));
  const counted = lines.filter(({ sku }) => hasMeasure(sku, measure));
  const cells = page.months.map((month, at) => ({
    month,
    incomplete: counted.some((line) => line.cells[at].incomplete),
    ...sumEach(counted, (line, name) => inMeasure(line.cells[at][name] ?? null, line.sku, measure)),
  }));
  return {
    cells,
    overall: sumEach(cells, (cell, name) => cell[name]),
    skuCount: skus.length,
    summedCount: counted.length,
    shortCount: lines.filter(({ isShort }) => isShort).length,
    plannedCount: lines.flatMap((line) => line.cells).filter(({ qty }) => qty !== null).length,
  };
}
