import { Problem } from '../../domain/errors/index.js';
import { LIMITS } from '../../domain/limits.js';
import { nameKey, tidyName } from '../../domain/names.js';
import { understand, unitOf } from '../../domain/tables/headings.js';
import { recogniseColumns } from '../../domain/tables/recognise.js';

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

/** `wanted` as this file spells its headings, without the fields whose heading it lacks. */
function locate(wanted, table, columns) {
  const find = (heading) => columns.find((column) => nameKey(column.heading) === nameKey(heading))?.heading;
  return Object.fromEntries(
    Object.entries(wanted)
      .map(([field, heading]) => [field, heading ? find(heading) : null])
      .filter(([field, heading]) => field in table.fields && heading !== undefined),
  );
}

function chooseColumns({ table, given, remembered }, columns) {
  const stated = locate(given.columns ?? {}, table, columns);
  const recalled = locate(remembered.columns ?? {}, table, columns);
  const isSameLayout =
    Boolean(remembered.columns) && Object.keys(remembered.columns).every((field) => field in recalled);
  const stillApplies = ([, heading]) => (heading ? !Object.values(stated).includes(heading) : isSameLayout);
  const settled = { ...Object.fromEntries(Object.entries(recalled).filter(stillApplies)), ...stated };
  const chosen = recogniseColumns(table, columns, settled);

  const notFound = Object.keys(given.columns ?? {}).filter((field) => field in table.fields && !(field in stated));
  for (const field of notFound) delete chosen[field];
  const unfilled = table.required.filter((group) => !group.some((field) => chosen[field] || notFound.includes(field)));

  const usualUnit = chosen.qty && ((chosen.qty === recalled.qty && remembered.unit) || unitOf(chosen.qty));
  const unit = given.unit ?? usualUnit ?? null;
  // Beside a quantity in cases, a plain "Price" may well be a case's.
  const isUnitPrice = () => 'price' in settled || understand(chosen.price).meanings.includes('unit');
  if (unit === 'cases' && chosen.price && !isUnitPrice()) delete chosen.price;

  return {
    chosen,
    unit,
    missing: [...notFound.map((field) => [field]), ...unfilled],
    isRemembered: isSameLayout && Object.keys(chosen).every((field) => chosen[field] === (recalled[field] ?? null)),
  };
}

/** Looks at the top of a sheet for its headings and the field that each holds. Null if the sheet is blank. */
export async function findLayout(sheet, request) {
  const rows = await firstRows(sheet);
  if (rows.length === 0) return null;
  const headingRow = findHeadingRow(rows, request.countHeadings);
  const body = rows.filter((row) => row.number > headingRow.number);
  const columns = nameColumns(headingRow.cells, body);
  const hasHeadings = headingRow.known > 0 || !headingRow.cells.some((cell) => /^[\d\s.,/-]+$/.test(cell));
  return { sheet, headingRow, hasHeadings, hasRows: body.length > 0, columns, ...chooseColumns(request, columns) };
}
