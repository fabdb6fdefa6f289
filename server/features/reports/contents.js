import { readFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import { barcodeKey } from '../../../domain/barcodes.js';
import { dayNumber } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import { relateItems } from '../../../domain/reportItems.js';
import { valueAt } from '../../tables/rows.js';

// A report's contents are its `rows`, the different `items` and `outlets` that they name, and each row's place among
// those in `itemAt` and `outletAt` (-1 for none). They hang on the file alone, and so are worked out once.

const ITEM_FIELDS = ['sku', 'barcode', 'productName', 'unitsPerCase', 'price'];
const OUTLET_FIELDS = ['outletCode', 'outletName', 'address', 'chain', 'status', 'lat', 'lng'];

/** Gives a function from a row's index to the matching key of one of its fields, or '' if that is empty. */
function keysOf({ columns }, name, toKey = nameKey) {
  if (!columns[name]) return () => '';
  const { values, places } = columns[name];
  const keys = values.map((value) => (value === null ? '' : toKey(value)));
  return (index) => keys[places[index]];
}

/** For each row, a number that grows with its date. Faulty rows come before all others. */
function recencyOf({ columns: { date }, faulty }) {
  const days = date?.values.map((day) => (day ? dayNumber(day) : 1));
  return (index) => (faulty[index] ? 0 : (days?.[date.places[index]] ?? 1));
}

/**
 * For each of `count` records, a field's value in the latest of its rows that fills it in. Faulty rows speak only for a
 * record that has no others.
 */
function latestValues(rows, name, placeAt, count) {
  const { values, places } = rows.columns[name];
  const recency = recencyOf(rows);
  const latest = new Int32Array(count);
  const chosen = new Array(count).fill(null);
  for (let index = 0; index < placeAt.length; index += 1) {
    const record = placeAt[index];
    if (record < 0 || recency(index) < latest[record]) continue;
    if (latest[record] === 0 && !rows.faulty[index]) [latest[record], chosen[record]] = [1, null];

    const value = values[places[index]];
    const mayBeOfACase = name === 'price' && valueAt(rows, 'measure', index) === 'cases';
    if (value === null || mayBeOfACase) continue;
    latest[record] = recency(index);
    chosen[record] = value;
  }
  return chosen;
}

/** One record of `fields` for each different key, and each row's place among them. */
function distinct(rows, fields, keyAt) {
  const places = new Map();
  const placeAt = new Int32Array(rows.rowNumbers.length);
  for (let index = 0; index < placeAt.length; index += 1) {
    const key = rows.misshapen.has(index) ? '' : keyAt(index);
    placeAt[index] = key ? (places.get(key) ?? places.set(key, places.size).size - 1) : -1;
  }
  const columns = fields.map((name) => rows.columns[name] && latestValues(rows, name, placeAt, places.size));
  const recordAt = (_, place) => Object.fromEntries(fields.map((name, at) => [name, columns[at]?.[place] ?? null]));
  return [Array.from({ length: places.size }, recordAt), places.size <= 0x7fff ? new Int16Array(placeAt) : placeAt];
}

function findItems(rows) {
  const [sku, barcode, name] = [keysOf(rows, 'sku'), keysOf(rows, 'barcode', barcodeKey), keysOf(rows, 'productName')];
  // Most barcodes have one name, and are their own key with it, which spares joining two texts on every row.
  const firstNames = new Map();
  function barcodeAndName(index) {
    const [digits, words] = [barcode(index), name(index)];
    if (!digits) return words;
    const firstName = firstNames.get(digits) ?? firstNames.set(digits, words).get(digits);
    return words === firstName ? digits : `${digits} ${words}`;
  }
  const [items, itemAt] = distinct(rows, ITEM_FIELDS, (index) => sku(index) || barcodeAndName(index));
  return { items: relateItems(items), itemAt };
}

function findOutlets(rows) {
  const [code, name, address] = ['outletCode', 'outletName', 'address'].map((field) => keysOf(rows, field));
  // Keys hold no spaces, so this one is never taken for a code.
  const nameAndAddress = (index) => name(index) && `${name(index)} ${address(index)}`;

  // A row that leaves out the code belongs with those that give it.
  const codes = new Map();
  if (rows.columns.outletCode?.values.includes(null)) {
    rows.rowNumbers.forEach((_, index) => code(index) && name(index) && codes.set(nameAndAddress(index), code(index)));
  }
  const keyAt = (index) => code(index) || codes.get(nameAndAddress(index)) || nameAndAddress(index);
  const [outlets, outletAt] = distinct(rows, OUTLET_FIELDS, keyAt);
  return { outlets, outletAt };
}

export const contentsOf = (rows) => ({ rows, ...findItems(rows), ...findOutlets(rows) });

// Reading, previewing and publishing follow each other closely. Each would otherwise add its own copy to the garbage.
let lastUsed = {};

function keepAtHand(rowsKey, contents) {
  lastUsed = { rowsKey, contents: new WeakRef(contents) };
  return contents;
}

export async function saveContents({ media, actor }, contents) {
  const rowsKey = await media.save(actor.orgId, serialize(contents));
  keepAtHand(rowsKey, contents);
  return rowsKey;
}

export function loadContents({ media }, { rowsKey }) {
  const atHand = lastUsed.rowsKey === rowsKey && lastUsed.contents.deref();
  try {
    return atHand || keepAtHand(rowsKey, deserialize(readFileSync(media.pathOf(rowsKey))));
  } catch (error) {
    // It has been published, discarded or read again since its row was looked at.
    throw error.code === 'ENOENT' ? new Problem('report_not_ready') : error;
  }
}
