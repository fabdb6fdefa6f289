import { CELL_TYPES, readCell } from '../../domain/tables/cells.js';
import { settleDateOrder, settleDecimal } from '../../domain/tables/settle.js';
import { readMeasure } from './measures.js';
import { findPlaceholders } from './placeholders.js';
import { Question } from './question.js';
import { valueAt } from './rows.js';

const SETTINGS = {
  dateOrder: { settle: settleDateOrder, code: 'which_date_order' },
  decimal: { settle: settleDecimal, code: 'which_decimal' },
};

/** The file's 'dateOrder' or 'decimal', judged from every cell that hangs on it. Throws a Question if they leave it open. */
export function settleSetting(rows, setting, clues) {
  const cells = Object.values(rows.columns)
    .filter(({ field }) => CELL_TYPES[field.type].setting === setting)
    .flatMap((column) => column.cells.map((cell, place) => ({ column, cell, place })));
  const readings = cells.map(({ column, cell }) => CELL_TYPES[column.field.type].readings(cell));
  const { choice, choices, doubt } = SETTINGS[setting].settle(readings, clues);
  if (!choices) return choice;

  const { column, cell, place } = cells[doubt];
  const row = rows.rowNumbers[column.places.indexOf(place)];
  const details = { row, heading: column.field.heading, value: cell, readings: readings[doubt] };
  const possible = choices.filter((option) => readings[doubt][option] !== null);
  throw new Question(SETTINGS[setting].code, details, setting, possible);
}

/** Whether the last row holds only figures, with the sum of the quantities above it. */
function endsInBareTotal(rows) {
  const last = rows.rowNumbers.length - 1;
  const texts = Object.values(rows.columns).filter(({ field }) => !CELL_TYPES[field.type].isFigure);
  if (last < 1 || !texts.every(({ cells, places }) => cells[places[last]] === '')) return false;
  let total = 0;
  for (let index = 0; index < last; index += 1) total += Number(valueAt(rows, 'qty', index)) || 0;
  return total !== 0 && Math.abs(total - valueAt(rows, 'qty', last)) < 0.005;
}

function markFaulty({ rowNumbers, columns, required, misshapen }) {
  const faulty = new Uint8Array(rowNumbers.length);
  const mark = (isFaulty) => {
    for (let index = 0; index < faulty.length; index += 1) if (isFaulty(index)) faulty[index] = 1;
  };
  for (const index of misshapen.keys()) faulty[index] = 1;
  for (const { faults, places } of Object.values(columns)) {
    if (faults.size > 0) mark((index) => faults.has(places[index]));
  }
  for (const group of required) {
    const present = group.flatMap((name) => columns[name] ?? []);
    const hasGaps = present.every(({ values }) => values.includes(null));
    if (hasGaps) mark((index) => present.every(({ values, places }) => values[places[index]] === null));
  }
  return faulty;
}

/** Reads each different cell once, and gives the rows in the form that rows.js works on. */
export function readValues(gathered, format, unusedColumns) {
  const placeholders = findPlaceholders(gathered, unusedColumns);
  const rows = { ...gathered, columns: {} };
  for (const [name, column] of Object.entries(gathered.columns)) {
    const faults = new Map();
    const read = name === 'measure' ? readMeasure : readCell;
    const values = column.cells.map((cell, place) => {
      const value = placeholders.has(cell) ? null : read(cell, column.field, format);
      if (value?.fault) faults.set(place, value.fault);
      return value?.fault ? null : value;
    });
    rows.columns[name] = { ...column, values, faults };
  }
  if (endsInBareTotal(rows)) {
    rows.totalsRows = [...rows.totalsRows, rows.rowNumbers.at(-1)];
    rows.rowNumbers = rows.rowNumbers.subarray(0, -1);
  }
  return { ...rows, faulty: markFaulty(rows) };
}
