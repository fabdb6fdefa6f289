import { Problem } from '../../domain/errors/index.js';
import { LIMITS } from '../../domain/limits.js';
import { CELL_TYPES } from '../../domain/tables/cells.js';
import { withoutTime } from '../../domain/tables/dates.js';
import { checkWidth, isFilled, trimCell } from './layout.js';
import { shapeTest, totalsTest } from './shapes.js';

// Each may become an outlet or a product, and all must fit in a worker's memory.
const MOST_DIFFERENT_TEXTS = 250_000;

/** A growing list of whole numbers, at two bytes each until one needs four. */
function createIntegerList() {
  let Type = Uint16Array;
  let items = new Type(1024);
  let length = 0;
  return {
    push(item) {
      if (item > 0xffff) Type = Int32Array;
      if (length === items.length || !(items instanceof Type)) {
        const earlier = items.subarray(0, length);
        items = new Type(2 * length + 1);
        items.set(earlier);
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
  const limit = CELL_TYPES[field.type].setting ? Infinity : MOST_DIFFERENT_TEXTS;
  return {
    add(written) {
      const cell = field.type === 'date' && typeof written === 'string' ? withoutTime(written) : written;
      let place = places.get(cell);
      // The copy lets go of the piece of the file that the text was cut from.
      if (place === undefined)
        places.set(cell.length > 12 ? Buffer.from(cell).toString() : cell, (place = places.size));
      if (place >= limit) throw new Problem('too_many_values', { heading: field.heading, limit });
      rows.push(place);
    },
    finish: () => ({ field, cells: [...places.keys()], places: rows.toArray() }),
  };
}

/** Reads the rows under a layout's headings into one column for each field, leaving out those that hold no record. */
export async function gatherRows(layout, table, onProgress) {
  const { sheet, headingRow, columns, chosen } = layout;
  const fields = Object.keys(table.fields)
    .filter((name) => chosen[name])
    .map((name) => {
      const { type, longest, largest } = table.fields[name];
      const index = columns.findIndex((column) => column.heading === chosen[name]);
      return { name, type, longest, largest, heading: chosen[name], index };
    });
  const gathered = fields.map(createColumn);
  const rowNumbers = createIntegerList();
  const misshapen = new Map();
  const totalsRows = [];
  const isTotals = totalsTest(fields, table.required);
  const faultOfShape = shapeTest(layout);
  const repeatsHeadings = (cells) => fields.every(({ index }) => trimCell(cells[index]) === headingRow.cells[index]);
  const { mostRows = LIMITS.tableRows } = table;
  const tooManyRows = () => new Problem('too_many_rows', { limit: mostRows });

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
    if (count > mostRows) throw tooManyRows();
    const fault = faultOfShape(cells);
    if (fault) misshapen.set(count - 1, fault);
    for (let at = 0; at < fields.length; at += 1) gathered[at].add(trimCell(cells[fields[at].index]));
  }

  await sheet.eachRow(addRow, onProgress);
  return {
    required: table.requiredInRows ?? table.required,
    rowNumbers: rowNumbers.toArray(),
    columns: Object.fromEntries(fields.map((field, at) => [field.name, gathered[at].finish()])),
    misshapen,
    totalsRows,
  };
}
