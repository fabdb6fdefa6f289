import { Problem } from '../../domain/errors/index.js';
import { LIMITS } from '../../domain/limits.js';
import { CELL_TYPES } from '../../domain/tables/cells.js';
import { withoutTime } from '../../domain/tables/dates.js';
import { checkWidth, isFilled, trimCell } from './layout.js';

const TOTAL =
  '(grand |sub-? ?|sous-)?total(s|e|es)?( g[eé]n[eé]ral)?|sum|(gesamt|zwischen)?summe|gesamt(ergebnis)?|totaal|razem|suma|ogółem|итого?|всего|разом|всього';
const IS_TOTAL = new RegExp(`^(${TOTAL}) ?:?$`, 'i');
const MENTIONS_TOTAL = new RegExp(`^(${TOTAL})[ :]|(^| )(${TOTAL}):?$`, 'i');

function createIntegerList() {
  let items = new Int32Array(1024);
  let length = 0;
  return {
    push(item) {
      if (length === items.length) {
        const smaller = items;
        items = new Int32Array(length * 2);
        items.set(smaller);
      }
      items[length] = item;
      return (length += 1);
    },
    toArray: () => items.subarray(0, length),
  };
}

/** Holds each different cell once, and for each row its place among them: a million rows name few days and products. */
function createColumn(field) {
  const places = new Map();
  const rows = createIntegerList();
  return {
    add(written) {
      const cell = field.type === 'date' && typeof written === 'string' ? withoutTime(written) : written;
      let place = places.get(cell);
      // The copy lets go of the piece of the file that the text was cut from.
      if (place === undefined)
        places.set(cell.length > 12 ? Buffer.from(cell).toString() : cell, (place = places.size));
      rows.push(place);
    },
    finish: () => ({ field, cells: [...places.keys()], places: rows.toArray() }),
  };
}

/** A totals row has a label and figures, and nothing else. A sale to a filling station named Total has more. */
function totalsTest(fields, required) {
  const indexOf = (name) => fields.find((field) => field.name === name)?.index;
  const groups = required.map((group) => group.map(indexOf).filter((index) => index !== undefined));
  const texts = fields.filter((field) => !CELL_TYPES[field.type].isFigure).map((field) => field.index);
  return (cells) => {
    const isComplete = groups.every((group) => group.some((index) => isFilled(cells[index])));
    const isLabel = (cell) => (isComplete ? IS_TOTAL : MENTIONS_TOTAL).test(trimCell(cell));
    return texts.every((index) => !isFilled(cells[index]) || isLabel(cells[index])) && cells.some(isLabel);
  };
}

/** Reads the rows under a layout's headings into one column for each field, leaving out those that hold no record. */
export async function gatherRows({ sheet, headingRow, columns, chosen }, table, onProgress) {
  const fields = Object.keys(table.fields)
    .filter((name) => chosen[name])
    .map((name) => {
      const { type, longest, largest } = table.fields[name];
      const index = columns.findIndex((column) => column.heading === chosen[name]);
      return { name, type, longest, largest, heading: chosen[name], index };
    });
  const gathered = fields.map(createColumn);
  const rowNumbers = createIntegerList();
  const misshapen = new Set();
  const totalsRows = [];
  const isTotals = totalsTest(fields, table.required);
  const repeatsHeadings = (cells) => fields.every(({ index }) => trimCell(cells[index]) === headingRow.cells[index]);
  const tooManyRows = () => new Problem('too_many_rows', { limit: LIMITS.tableRows });

  function addRow(cells, number) {
    // Leaves room for a blank row after each record.
    if (number - headingRow.number > 2 * LIMITS.tableRows + 1) throw tooManyRows();
    if (number <= headingRow.number || !cells.some(isFilled) || repeatsHeadings(cells)) return;
    checkWidth(cells, number);
    if (isTotals(cells)) {
      totalsRows.push(number);
      return;
    }
    const count = rowNumbers.push(number);
    if (count > LIMITS.tableRows) throw tooManyRows();
    const overflows = cells.length > columns.length && cells.slice(headingRow.cells.length).some(isFilled);
    if (overflows && sheet.cellsCanShift) misshapen.add(count - 1);
    for (let at = 0; at < fields.length; at += 1) gathered[at].add(trimCell(cells[fields[at].index]));
  }

  await sheet.eachRow(addRow, onProgress);
  return {
    required: table.required,
    rowNumbers: rowNumbers.toArray(),
    columns: Object.fromEntries(fields.map((field, at) => [field.name, gathered[at].finish()])),
    misshapen,
    totalsRows,
  };
}
