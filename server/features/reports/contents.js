import { readFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import { barcodeKey } from '../../../domain/barcodes.js';
import { Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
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

/** One record for each key. Where its rows differ in a field, the latest to fill it in is believed. */
function distinct(rows, fields, keyAt) {
  const present = fields.filter((name) => name in rows.columns);
  const blank = Object.fromEntries(fields.map((name) => [name, null]));
  const places = new Map();
  const records = [];
  const placeAt = rows.rowNumbers.map((_, index) => {
    const key = keyAt(index);
    if (!key || rows.misshapen.has(index)) return -1;
    if (!places.has(key)) places.set(key, records.push({ ...blank, latest: '' }) - 1);
    const place = places.get(key);
    const record = records[place];
    const date = valueAt(rows, 'date', index) ?? '';
    const isLatest = !rows.faulty[index] && date >= record.latest;
    if (isLatest) record.latest = date;
    for (const name of present) {
      if (isLatest || record[name] === null) record[name] = valueAt(rows, name, index) ?? record[name];
    }
    return place;
  });
  return [records, placeAt];
}

function findItems(rows) {
  const [sku, barcode, name] = [keysOf(rows, 'sku'), keysOf(rows, 'barcode', barcodeKey), keysOf(rows, 'productName')];
  const [records, itemAt] = distinct(rows, ITEM_FIELDS, (index) => sku(index) || barcode(index) || name(index));
  const items = records.map((item) => {
    const code = item.sku ?? item.barcode ?? item.productName;
    return { ...item, code, key: nameKey(code) };
  });
  return { items, itemAt };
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

export const saveContents = ({ media, actor }, contents) => media.save(actor.orgId, serialize(contents));

export function loadContents({ media }, { rowsKey }) {
  try {
    return deserialize(readFileSync(media.pathOf(rowsKey)));
  } catch (error) {
    // It has been published, discarded or read again since its row was looked at.
    throw error.code === 'ENOENT' ? new Problem('report_not_ready') : error;
  }
}
