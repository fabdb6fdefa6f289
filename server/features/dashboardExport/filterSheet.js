import { todayOf } from '../../today.js';
import { placeName, unitName } from './tables.js';

const OWED = { missing: 'Report missing', partial: 'Partly reported' };

const periodText = ({ from, to }) => `${from} to ${to}`;
const productText = ({ sku, name }) => `${name} (${sku})`;

/** A workbook's first sheet: the view that it holds, and all that its figures leave out. */
export function filterSheet(ctx, { period, previous, measure, filters, missing, notCompared, leftOut }) {
  const { org } = ctx.actor;
  const rows = [
    ['Dashboard', org.name],
    ['Exported on', todayOf(ctx)],
    ['Period', periodText(period) + (period.soFar ? ', so far' : '')],
    ['Compared with', periodText(previous) + (period.soFar ? ', the same days' : '')],
    ['Distributor', filters.distributor?.name ?? 'All'],
    ['Chain', filters.chain ? placeName(filters.chain) : 'All'],
    ['SKU', filters.sku ? `${productText(filters.sku)}; does not apply to photos` : 'All'],
    ['Volumes in', unitName(measure, org.currency)],
    ...missing.flatMap(({ name, months }) => months.map(({ month, status }) => [OWED[status], `${name}, ${month}`])),
    ...notCompared.map(({ name, months }) => ['Left out of changes', `${name}, ${months.join(', ')}`]),
    ...leftOut.map((product) => [`Left out of ${measure}`, productText(product)]),
  ];
  return { name: 'Filters', rows };
}
