import { barcodeKey } from './barcodes.js';
import { groupBy, indexBy } from './lists.js';
import { nameKey } from './names.js';
import { only } from './reportMatches.js';
import { ungrouped } from './tables/codes.js';

// An item is what a report's rows say of one product: `{sku, barcode, productName}`, any two of which may be null.

/** For each item without a SKU, the one fuller item that agrees with all that it says. */
function findFuller(clues) {
  const withSku = groupBy(
    clues.filter(({ sku }) => sku),
    ({ barcode, name }) => `${barcode} ${name}`,
  );
  const agreeing = ({ barcode, name }) =>
    only([`${barcode} ${name}`, `${barcode} `, ` ${name}`].flatMap((pair) => withSku.get(pair)?.slice(0, 2) ?? []));
  const withBoth = clues.filter(({ sku, barcode, name }) => !sku && barcode && name);
  const fuller = new Map();
  // Two that differ from each other cannot both be the same SKU.
  for (const [whole, parts] of groupBy(withBoth, agreeing)) if (only(parts)) fuller.set(parts[0], whole);
  for (const field of ['barcode', 'name']) {
    for (const [key, alike] of groupBy(clues, (clue) => clue[field])) {
      const bare = key && alike.find(({ sku, barcode, name }) => !sku && !(barcode && name));
      if (!bare) continue;
      const others = alike.filter((clue) => clue !== bare).map((clue) => fuller.get(clue) ?? clue);
      fuller.set(bare, only([...new Set(others)]));
    }
  }
  return fuller;
}

/**
 * Adds what a file itself says of its items: whether one `sharesBarcode` with an item of another name and, if it has no
 * SKU, in `fullerAt` the place of the only other item that it can be.
 */
export function relateItems(items) {
  if (items.every(({ sku, barcode }) => sku && !barcode)) return items;
  const clues = items.map(({ sku, barcode, productName }, at) => ({
    at,
    sku,
    barcode: barcode ? barcodeKey(barcode) : '',
    name: nameKey(productName ?? ''),
  }));
  const fuller = items.every(({ sku }) => sku) ? new Map() : findFuller(clues);
  const named = clues.filter(({ barcode, name }) => barcode && name);
  const lastNamed = indexBy(named, ({ barcode }) => barcode);
  const shared = new Set(named.filter((one) => one.name !== lastNamed.get(one.barcode).name).map((one) => one.barcode));
  return items.map((item, at) => ({
    ...item,
    sharesBarcode: shared.has(clues[at].barcode),
    fullerAt: fuller.get(clues[at])?.at,
  }));
}

/**
 * Gives a function from an item to the `code` and `key` that it is asked about and remembered by, with its `product`,
 * or as `isIgnored`, or with neither if it is unknown. It `isInDoubt` if several products could be meant.
 * `itemCodes` maps the keys of the distributor's remembered codes to a product's id, or to null for another supplier's.
 */
export function productMatcher(products, itemCodes, skuKeysInFile = new Set()) {
  const byId = indexBy(products, (product) => product.id);
  const bySku = indexBy(products, (product) => product.skuKey);
  const byBarcode = groupBy(products, (product) => product.barcodeKey);
  const byName = groupBy(products, (product) => nameKey(product.name));
  const spellings = groupBy([...new Set([...itemCodes.keys(), ...bySku.keys()])], ungrouped);

  function lookUp(code, inCatalogue) {
    const key = nameKey(code);
    // 26.823 is the known 26823, unless the file has both.
    const known =
      only(spellings.get(ungrouped(key))?.filter((other) => other === key || !skuKeysInFile.has(other))) ?? key;
    const isIgnored = itemCodes.get(known) === null;
    return { code, key, isIgnored, product: isIgnored ? null : (byId.get(itemCodes.get(known)) ?? inCatalogue(known)) };
  }

  return ({ sku, barcode, productName, sharesBarcode }) => {
    const digits = barcode && barcodeKey(barcode);
    const namesakes = (productName && byName.get(nameKey(productName))) || [];
    const byBoth = () => only(namesakes.filter((product) => product.barcodeKey === digits));
    const alike = barcode ? (byBarcode.get(digits) ?? []) : sku ? [] : namesakes;
    if (sku) return lookUp(sku, (key) => bySku.get(key) ?? (sharesBarcode ? only(alike) && byBoth() : only(alike)));

    const isInDoubt = alike.length > 1;
    const plain = lookUp(barcode ?? productName, (key) => (isInDoubt ? null : (bySku.get(key) ?? only(alike))));
    if (!barcode || !productName) return { ...plain, isInDoubt };

    // A barcode that stands for several products is no code without the name.
    const named = lookUp(`${barcode} ${productName}`, byBoth);
    const needsName = itemCodes.has(named.key) || ((sharesBarcode || isInDoubt) && !plain.isIgnored);
    return { ...(needsName ? named : plain), isInDoubt };
  };
}
