import { minorDigits, toMajor } from '../../../domain/money.js';
import { textCell } from '../../../domain/tables/cells.js';
import { toCsv, toXlsx } from '../../tables/write.js';

/** `{name, body}` of a 'csv' or 'xlsx' file of `records` by the table's field names, which an import reads back alike. */
export async function exportTable({ table, name, type, records, currency }) {
  const digits = minorDigits(currency);
  function cellOf(value, field) {
    if (value === null || value === '') return null;
    if (field.type === 'name' || field.type === 'code') return textCell(value, field);
    if (field.type === 'status') return value === 'active' ? 'Active' : 'Archived';
    if (field.type !== 'amount') return value;
    const amount = toMajor(value, currency);
    // Exactly three decimals would also read as thousands.
    return type === 'csv' ? amount.toFixed(digits === 3 ? 4 : digits) : amount;
  }

  const fields = Object.entries(table.fields);
  const rows = [
    fields.map(([, field]) => field.title),
    ...records.map((record) => fields.map(([key, field]) => cellOf(record[key], field))),
  ];
  return { name: `shelfward-${name}.${type}`, body: type === 'csv' ? toCsv(rows) : await toXlsx([{ name, rows }]) };
}
