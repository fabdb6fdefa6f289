import { Download } from '../http/download.js';
import { toCsv, toXlsx } from './write.js';

/** A 'csv' or 'xlsx' file of a table's headings. It has no example row, which someone would leave in. */
export async function templateOf({ fields }, name, type) {
  const rows = [Object.values(fields).map((field) => field.title)];
  const body = type === 'csv' ? toCsv(rows) : await toXlsx([{ name, rows }]);
  return new Download({ name: `shelfward-${name}-template.${type}`, body });
}
