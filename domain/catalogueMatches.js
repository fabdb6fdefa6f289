import { barcodeKey } from './barcodes.js';
import { groupBy, indexBy } from './lists.js';
import { nameKey } from './names.js';
import { matchOutlets, only } from './reportMatches.js';
import { asNumber, ungrouped } from './tables/codes.js';

const TELLING_FIELDS = { supplierName: nameKey, productName: nameKey, barcode: barcodeKey };

/** Whether a row and a product agree on one of the fields above. Null if either leaves it empty. */
export function agreeOn(field, record, fields) {
  const keyOf = TELLING_FIELDS[field];
  return record[field] && fields[field] ? keyOf(record[field]) === keyOf(fields[field]) : null;
}

const looksAlike = (record, { fields }) => agreeOn('productName', record, fields) || agreeOn('barcode', record, fields);

// Suppliers number their products without regard for each other.
function isAnotherSuppliers(record, product) {
  const differs = (field) => agreeOn(field, record, product.fields) === false;
  return (
    product.linked && record.productName && !looksAlike(record, product) && ['supplierName', 'barcode'].some(differs)
  );
}

function narrow(record, candidates) {
  const saysTheSame = ({ fields }) =>
    Object.keys(record).every((name) => (record[name] ?? fields[name]) === fields[name]);
  const agreeing = Object.keys(TELLING_FIELDS).map((field) => (product) => agreeOn(field, record, product.fields));
  return [...agreeing, saysTheSame].reduce((left, test) => (left.some(test) ? left.filter(test) : left), candidates);
}

/**
 * Gives a function from a row of a product file to the products that it may be: none if it is new, and several if it
 * does not tell. Each product has `linked`, and its values as `fields` under the file's field names.
 */
export function productFinder(products) {
  const bySku = groupBy(products, ({ fields }) => nameKey(fields.sku));
  const byShortSku = groupBy(products, ({ fields }) => asNumber(nameKey(fields.sku)));

  // A spreadsheet may have dropped a SKU's zeros, but 7 and 007 can also be two products.
  const speltOtherwise = (record, key) =>
    (byShortSku.get(asNumber(key)) ?? []).filter(
      (product) =>
        ungrouped(nameKey(product.fields.sku)) === ungrouped(key) || !record.productName || looksAlike(record, product),
    );

  return (record, skuKeysInFile) => {
    const key = nameKey(record.sku);
    const alike =
      bySku.get(key) ?? speltOtherwise(record, key).filter(({ fields }) => !skuKeysInFile.has(nameKey(fields.sku)));
    const candidates = alike.filter((product) => !isAnotherSuppliers(record, product));
    return candidates.length > 1 ? narrow(record, candidates) : candidates;
  };
}

export const isSameCode = (a, b) => Boolean(a && b) && asNumber(nameKey(a)) === asNumber(nameKey(b));

const wholeKey = (...texts) => texts.map((text) => nameKey(text ?? '')).join(' ');

/**
 * For each row of an outlet file, with its `distributorId`, the `known` outlet that it is, or null. An exported id
 * settles it; the others match among their distributor's outlets, as a report's do.
 */
export function findOutlets(rows, known) {
  const byId = indexBy(known, (outlet) => outlet.id);
  const matches = new Map(rows.map((row) => [row, byId.get(row.id) ?? null]));
  const claimed = new Set(matches.values());
  const knownOf = groupBy(known, (outlet) => outlet.distributorId);
  const unmatched = () => rows.filter((row) => !matches.get(row));

  for (const [distributorId, own] of groupBy(unmatched(), (row) => row.distributorId)) {
    matchOutlets(own, knownOf.get(distributorId) ?? []).forEach((outlet, at) => {
      if (!outlet) return;
      matches.set(own[at], outlet);
      claimed.add(outlet);
    });
  }

  // A list may be imported once with its distributor and once without.
  const rest = unmatched();
  const free = rest.length > 0 ? known.filter((outlet) => !claimed.has(outlet)) : [];
  const twins = groupBy(free, ({ code, name, address }) => wholeKey(code, name, address));
  for (const row of free.length > 0 ? rest : []) {
    const alike = twins.get(wholeKey(row.outletCode, row.outletName ?? row.outletCode, row.address)) ?? [];
    matches.set(row, only(alike.filter((outlet) => !outlet.distributorId !== !row.distributorId)));
  }
  return rows.map((row) => matches.get(row));
}

/** For each row, what makes it the same new outlet as another. One that leaves out the code goes with one that gives it. */
export function newOutletKeys(rows) {
  const places = rows.map((row) => wholeKey(row.distributorId, row.outletName, row.address));
  const codes = rows.map((row) => row.outletCode && wholeKey(row.distributorId, row.outletCode));
  const codeAt = new Map(places.flatMap((place, at) => (codes[at] ? [[place, codes[at]]] : [])));
  return rows.map((row, at) => codes[at] ?? row.id ?? codeAt.get(places[at]) ?? places[at]);
}
