import { nameKey } from '../names.js';
import { isBlank } from './blanks.js';
import { CELL_TYPES, readCell } from './cells.js';
import { fitsPattern, understand } from './headings.js';
import { tellsMeasure } from './measures.js';

const CLEAR = 100;
const VAGUE = 40;
const CLEARLY_MORE = 1.1;
const TOLD_BY_VALUES = ['date', 'barcode', 'quantity'];

/** The shares of a column's filled cells that a field can read, and that are typical of it. */
function suitability(field, { heading, cells }) {
  const { isTypical = () => true } = CELL_TYPES[field.type];
  const values = cells.map((cell) => readCell(cell, { ...field, heading })).filter((value) => value !== null);
  const readable = values.filter((value) => !value.fault);
  const share = (some) => some.length / Math.max(1, values.length);
  return { readable: share(readable), typical: share(readable.filter(isTypical)), filled: values.length > 0 };
}

const rankIn = (patterns = [], understood) => patterns.findIndex((pattern) => fitsPattern(understood, pattern));

// A column headed "No." that counts 1, 2, 3 numbers the rows.
const countsRows = ({ heading, cells }) =>
  /^(#|№|n[or°º]?\.?)$/i.test(heading) && cells.slice(0, 3).every((cell, index) => Number(cell) === index + 1);

function score(field, column, isRequired) {
  const understood = understand(column.heading);
  const clear = field.exact && understood.unknownWords > 0 ? -1 : rankIn(field.headings, understood);
  const vague = understood.unknownWords > 0 ? -1 : rankIn(field.vague, understood);
  if ((clear < 0 && vague < 0) || countsRows(column)) return 0;

  const { readable, typical, filled } = suitability(field, column);
  if (clear >= 0) {
    // "Pack" over "6 x 330 ml" is something else, but spoilt barcodes and unknown states or units must be mentioned.
    const mustBeMentioned = isRequired || ['barcode', 'status', 'measure'].includes(field.type);
    if (filled && readable === 0 && !mustBeMentioned) return 0;
    return CLEAR - 2 * clear - 12 * Math.min(2, understood.unknownWords) - (readable < 0.5 ? 30 : 0);
  }
  // Were "Unit" passed over for its "pallets", they would silently count as units.
  const suits = field.type === 'measure' ? tellsMeasure(column) : CELL_TYPES[field.type].isText || typical > 0.9;
  return filled && suits ? VAGUE - 2 * vague - 20 * (1 - typical) : 0;
}

function byValuesAlone(field, columns) {
  const suits = (column) =>
    understand(column.heading).meanings.length === 0 &&
    suitability(field, column).typical > 0.9 &&
    // Any five digits could be a spreadsheet's date.
    !(field.type === 'date' && column.cells.some((cell) => /^[\d.]{5,6}$/.test(cell)));
  const suited = columns.filter((column) => column.isNamed && suits(column));
  return suited.length === 1 ? suited[0] : null;
}

/** Where a file names both customers and outlets or branches, the coarser of the two: an owner, or a depot. */
function coarserColumns(columns) {
  const fitting = (pattern) =>
    columns.filter(
      ({ heading }) => understand(heading).unknownWords === 0 && fitsPattern(understand(heading), pattern),
    );
  const variety = (some) =>
    Math.max(0, ...some.map(({ cells }) => new Set(cells.filter((cell) => !isBlank(cell))).size));
  const [outlets, customers] = [fitting('outlet code? name?'), fitting('customer code? name?')];
  const namedCustomers = customers.filter(({ cells }) => !cells.every((cell) => isBlank(cell) || /\d/.test(cell)));
  if (variety(outlets) > CLEARLY_MORE * variety(customers)) return customers;
  if (variety(customers) > CLEARLY_MORE * variety(outlets)) {
    // Beside customers' numbers alone, these are their names, which a chain's outlets share.
    return outlets.filter((column) => namedCustomers.length > 0 || !fitting('outlet name').includes(column));
  }
  return outlets.length > 0 && fitting('outlet code').length === 0 ? namedCustomers : [];
}

/**
 * Gives each of a table's fields its heading, from `columns` of `{heading, isNamed, cells}`. `settled` holds those that
 * are known already, with null for a field that is to stay without.
 */
export function recogniseColumns({ fields, required }, columns, settled = {}) {
  const chosen = { ...settled };
  const coarser = coarserColumns(columns);
  const isFree = (column) => !coarser.includes(column) && !Object.values(chosen).includes(column.heading);
  const candidates = Object.entries(fields)
    .flatMap(([name, field]) =>
      columns.map((column) => ({ name, column, points: score(field, column, required.flat().includes(name)) })),
    )
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points || a.column.heading.localeCompare(b.column.heading, 'en'));
  for (const { name, column } of candidates) {
    if (!(name in chosen) && isFree(column)) chosen[name] = column.heading;
  }
  for (const type of TOLD_BY_VALUES) {
    const names = Object.keys(fields).filter((name) => fields[name].type === type && !(name in chosen));
    const column = names.length === 1 && byValuesAlone(fields[names[0]], columns.filter(isFree));
    if (column) chosen[names[0]] = column.heading;
  }
  return chosen;
}

/** How many of a row's cells read as headings of the table, or are among the `expected` ones. */
export function countHeadings({ fields }, cells, expected) {
  const patterns = Object.values(fields).flatMap((field) => [...field.headings, ...(field.vague ?? [])]);
  const expectedKeys = expected.map(nameKey);
  return cells.filter((cell) => {
    if (typeof cell !== 'string' || isBlank(cell)) return false;
    const understood = understand(cell);
    const isKnown = understood.unknownWords === 0 && !/\d/.test(cell) && rankIn(patterns, understood) >= 0;
    return isKnown || expectedKeys.includes(nameKey(cell));
  }).length;
}
