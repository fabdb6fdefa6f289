import { knownVolume } from '../../../domain/knownVolume.js';
import { toMajor } from '../../../domain/money.js';
import { DASHBOARD_CARDS } from '../../../domain/schemas/dashboardExport.js';
import { Download } from '../../http/download.js';
import { toCsv } from '../../tables/write.js';
import { task } from '../../workers/pools.js';
import { getDashboard } from '../analytics/service.js';
import { filterSheet } from './filterSheet.js';
import { CARD_TABLES, placeName, unitName } from './tables.js';

const WRITE_WORKBOOK = task(import.meta.url, './workbook.js', 'writeWorkbook');
const LONGEST_NAME_PART = 40;

// A CSV has no room to state its filters, so the file's name does.
function fileName(title, { period, filters: { distributor, chain, sku } }) {
  return [title, `${period.from} to ${period.to}`, distributor?.name, chain && placeName(chain), sku?.sku]
    .filter(Boolean)
    .map((part) => part.slice(0, LONGEST_NAME_PART))
    .join(', ');
}

function cardSheet(figures, card, currency) {
  const { name, rows } = CARD_TABLES[card];
  const amount = (volume) =>
    knownVolume(figures, volume && figures.measure === 'value' ? toMajor(volume, currency) : volume);
  return { name, rows: rows(figures, { unit: unitName(figures.measure, currency), amount }) };
}

export async function exportDashboard(ctx, { card, ...view }) {
  const figures = await getDashboard(ctx, view);
  const sheetOf = (one) => cardSheet(figures, one, ctx.actor.org.currency);

  if (card) {
    const { name, rows } = sheetOf(card);
    return new Download({ name: `${fileName(name, figures)}.csv`, body: toCsv(rows) });
  }
  const body = await ctx.workers.job(ctx, WRITE_WORKBOOK, [filterSheet(ctx, figures), ...DASHBOARD_CARDS.map(sheetOf)]);
  return new Download({ name: `${fileName('Dashboard', figures)}.xlsx`, body });
}
