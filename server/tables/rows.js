import { Problem } from '../../domain/errors/index.js';
import { toCsv } from './write.js';

// The `rows` that readTable gives are counted by index: `rowNumbers[index]` is a row's number in the file, and
// `faulty[index]` is 1 if it cannot be used.

const LONGEST_QUOTED_VALUE = 60;
const MOST_DOWNLOADED_ROWS = 100_000;

/** A field's value in one row: null if the cell is empty or faulty, or the file has no such column. */
export function valueAt({ columns }, name, index) {
  const column = columns[name];
  return column ? column.values[column.places[index]] : null;
}

/** `{code, details}` for what is wrong with one field's cell. */
export function cellFault({ columns }, name, index, code) {
  const { field, cells, places } = columns[name];
  const text = String(cells[places[index]]);
  const value = text.length > LONGEST_QUOTED_VALUE ? `${text.slice(0, LONGEST_QUOTED_VALUE)}…` : text;
  return { code, details: { heading: field.heading, value } };
}

/** `{code, details}` for the first thing that is wrong with a faulty row. */
export function faultAt(rows, index) {
  if (rows.misshapen.has(index)) return { code: rows.misshapen.get(index), details: {} };
  for (const name in rows.columns) {
    const { faults, places } = rows.columns[name];
    if (faults.has(places[index])) return cellFault(rows, name, index, faults.get(places[index]));
  }
  const unfilled = rows.required.find((group) => group.every((name) => valueAt(rows, name, index) === null));
  const name = unfilled.find((candidate) => candidate in rows.columns);
  const { cells, places } = rows.columns[name];
  return cellFault(rows, name, index, cells[places[index]] === '' ? 'cell_empty' : 'cell_no_value');
}

export const describeBadRow = (rows, index, { code, details }) => ({
  row: rows.rowNumbers[index],
  ...new Problem(code, details).toJSON(),
});

export const badRowsName = (fileName) => `${fileName.replace(/\.\w+$/, '')} bad rows.csv`;

/** A CSV file of the rows at `indexes`, each with its number, its cause from `faultOf(index)` and its cells. */
export function badRowsCsv(rows, indexes, faultOf) {
  const columns = Object.values(rows.columns);
  const lines = indexes.slice(0, MOST_DOWNLOADED_ROWS).map((index) => {
    const { row, message } = describeBadRow(rows, index, faultOf(index));
    const written = columns.map(({ cells, places }) => cells[places[index]]);
    return [row, message, ...written.map((cell) => (/^-[1-9]\d{0,9}$/.test(cell) ? Number(cell) : cell))];
  });
  if (indexes.length > lines.length) lines.push([null, `${indexes.length - lines.length} more rows are not listed.`]);
  return toCsv([['Row', 'Cause', ...columns.map(({ field }) => field.heading)], ...lines]);
}
