import { Problem } from '../../domain/errors/index.js';
import { LIMITS } from '../../domain/limits.js';
import { nameKey, tidyName } from '../../domain/names.js';
import { chooseColumns } from '../../domain/tables/columns.js';

const SAMPLE_ROWS = 250;
const ROWS_ABOVE_HEADINGS = 50;

/** A cell without the spaces around it, or the quotation marks that such spaces hid from the parser. */
export function trimCell(cell = '') {
  if (typeof cell !== 'string') return cell;
  const text = cell.trim();
  return cell[0] === ' ' && /^".*"$/.test(text) ? text.slice(1, -1).replaceAll('""', '"').trim() : text;
}

export const isFilled = (cell) => trimCell(cell) !== '';

export function checkWidth(cells, row) {
  const limit = LIMITS.tableColumns;
  if (cells.length > limit && cells.slice(limit).some(isFilled)) throw new Problem('too_many_columns', { row, limit });
}

async function firstRows(sheet) {
  const rows = [];
  await sheet.eachRow((cells, number) => {
    checkWidth(cells, number);
    if (cells.some(isFilled)) rows.push({ number, cells: Array.from(cells.slice(0, LIMITS.tableColumns), trimCell) });
    return rows.length < SAMPLE_ROWS && number < LIMITS.tableRows;
  });
  return rows;
}

/** Titles above a table are narrower than it, and hold fewer of the words that headings do. */
function findHeadingRow(rows, countHeadings) {
  const rated = rows
    .slice(0, ROWS_ABOVE_HEADINGS)
    .map((row) => ({ ...row, known: countHeadings(row.cells), width: row.cells.filter(isFilled).length }));
  const usualWidth = rated.map((row) => row.width).sort((a, b) => a - b)[Math.floor(rated.length / 2)];
  const wide = rated.filter((row) => row.known > 1 || row.width > usualWidth / 2);
  return wide.sort((a, b) => Math.max(1, b.known) - Math.max(1, a.known))[0];
}

function nameColumns(headingCells, body) {
  const usedWidth = (cells) => cells.findLastIndex(isFilled) + 1;
  const widths = body.map(({ cells }) => usedWidth(cells));
  // A last column without a heading is a column only if the heading row leaves room for it.
  const width = Math.min(headingCells.length, Math.max(usedWidth(headingCells), ...widths));
  const taken = new Set();
  return headingCells.slice(0, width).map((cell, index) => {
    const name = tidyName(String(cell)).slice(0, 200) || `Column ${index + 1}`;
    let heading = name;
    for (let count = 2; taken.has(nameKey(heading)); count += 1) heading = `${name} (${count})`;
    taken.add(nameKey(heading));
    return { heading, isNamed: isFilled(cell), cells: body.map(({ cells }) => cells[index] ?? '') };
  });
}

/** Looks at the top of a sheet for its headings and the field that each holds. Null if the sheet is blank. */
export async function findLayout(sheet, request) {
  const rows = await firstRows(sheet);
  if (rows.length === 0) return null;
  const headingRow = findHeadingRow(rows, request.countHeadings);
  const body = rows.filter((row) => row.number > headingRow.number);
  const columns = nameColumns(headingRow.cells, body);
  const hasHeadings = headingRow.known > 0 || !headingRow.cells.some((cell) => /^[\d\s.,/-]+$/.test(cell));
  return { sheet, headingRow, hasHeadings, body, columns, ...chooseColumns(request, columns) };
}
