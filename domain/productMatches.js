import { groupBy } from './lists.js';
import { nameKey } from './names.js';

const SKU_LENGTH = 64;

// Surest first. A rule gives nothing for a product that it cannot judge.
const RULES = {
  both: ({ barcodeKey, skuKey }) => barcodeKey && `${barcodeKey} ${skuKey}`,
  barcode: ({ barcodeKey }) => barcodeKey,
  sku: ({ skuKey }) => skuKey,
};

/** Pairs a supplier's products with a distributor's private ones, each at most once: `[{listed, own, by}]`. */
export function matchProducts(listedProducts, ownProducts) {
  const matches = new Map();
  const taken = new Set();
  for (const [by, keyOf] of Object.entries(RULES)) {
    const free = groupBy(
      ownProducts.filter((own) => keyOf(own) && !taken.has(own)),
      keyOf,
    );
    for (const listed of listedProducts) {
      const own = !matches.has(listed) && free.get(keyOf(listed))?.shift();
      if (!own) continue;
      matches.set(listed, { listed, own, by });
      taken.add(own);
    }
  }
  return listedProducts.flatMap((listed) => matches.get(listed) ?? []);
}

/** `sku` itself, or else the first of "sku-2", "sku-3"… whose key is not among `takenKeys`. */
export function freeSku(sku, takenKeys) {
  let candidate = sku;
  for (let count = 2; takenKeys.has(nameKey(candidate)); count += 1) {
    const suffix = `-${count}`;
    candidate = sku.slice(0, SKU_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
