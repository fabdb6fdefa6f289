import { barcodeKey } from './barcodes.js';
import { groupBy, indexBy } from './lists.js';
import { nameKey } from './names.js';
import { asNumber } from './tables/codes.js';
import { plainText } from './tables/headings.js';

const MOST_SUGGESTIONS = 3;
const LEAST_LIKENESS = 0.5;
// A word that this many products share says little about any of them.
const COMMON_WORD_PRODUCTS = 500;

export const only = (candidates = []) => (candidates.length === 1 ? candidates[0] : null);

// Three letters are enough to meet a word's abbreviation; numbers, which are sizes, count whole.
const stemsOf = (name) =>
  new Set((plainText(name).match(/\d+|\p{L}+/gu) ?? []).map((word) => (/\d/.test(word) ? word : word.slice(0, 3))));

const looseCode = (code) => asNumber(nameKey(code).replace(/[^\p{L}\d]/gu, ''));

/** Gives a function from an unknown item to the products that it may be, the likeliest first. */
export function productSuggester(products) {
  const byCode = groupBy(products, (product) => looseCode(product.sku));
  const byBarcode = groupBy(products, (product) => product.barcodeKey);
  const stems = new Map(products.map((product) => [product, stemsOf(product.name)]));
  const uses = products.flatMap((product) => [...stems.get(product)].map((stem) => ({ stem, product })));
  const byStem = groupBy(uses, (use) => use.stem);

  return ({ code, barcode, productName }) => {
    const likeness = new Map();
    const add = (product, amount) => likeness.set(product, (likeness.get(product) ?? 0) + amount);
    const wanted = stemsOf(productName ?? code);
    for (const stem of wanted) {
      const sharing = byStem.get(stem) ?? [];
      if (sharing.length > COMMON_WORD_PRODUCTS) continue;
      for (const { product } of sharing) add(product, 2 / (wanted.size + stems.get(product).size));
    }
    const digits = barcodeKey(barcode ?? code);
    for (const product of byCode.get(looseCode(code)) ?? []) add(product, 1);
    for (const product of (digits && byBarcode.get(digits)) ?? []) add(product, 1);
    return [...likeness]
      .filter(([, amount]) => amount >= LEAST_LIKENESS)
      .sort(([, a], [, b]) => b - a)
      .slice(0, MOST_SUGGESTIONS)
      .map(([product]) => product);
  };
}

// 7 is 007 without its zeros, unless it has another name and another address too.
function isAnotherOutlet({ outletCode, outletName, address }, outlet) {
  const differs = (a, b) => a && b && a !== b && nameKey(a) !== nameKey(b);
  return differs(outletCode, outlet.code) && differs(outletName, outlet.name) && differs(address, outlet.address);
}

function matchAmong(named, known) {
  const byCode = indexBy(known, (outlet) => nameKey(outlet.code));
  const exact = named.map(({ outletCode }) => (outletCode && byCode.get(nameKey(outletCode))) ?? null);
  if (known.length === 0 || exact.every(Boolean)) return exact;

  const placeKey = (name, address) => `${nameKey(name)} ${nameKey(address ?? '')}`;
  const byPlace = groupBy(known, (outlet) => placeKey(outlet.name, outlet.address));
  const byName = groupBy(known, (outlet) => nameKey(outlet.name));
  const byShortCode = groupBy(known, (outlet) => asNumber(nameKey(outlet.code)));
  const namesakes = groupBy(named, (outlet) => nameKey(outlet.outletName ?? ''));
  const taken = new Set(exact);

  // A name alone will do where one side has no address, and neither has a second outlet of that name.
  function atPlace({ outletName, address }) {
    if (!outletName) return [];
    const namesake = only(namesakes.get(nameKey(outletName))) && only(byName.get(nameKey(outletName)));
    return byPlace.get(placeKey(outletName, address)) ?? (namesake && !(address && namesake.address) ? [namesake] : []);
  }

  return named.map((outlet, index) => {
    if (exact[index] || !outlet.outletCode) return exact[index] ?? atPlace(outlet)[0] ?? null;
    // A spreadsheet has taken the code for a number, or earlier files gave no codes.
    const uncoded = only(atPlace(outlet));
    const match = only(byShortCode.get(asNumber(nameKey(outlet.outletCode)))) ?? (uncoded?.code ? null : uncoded);
    if (!match || taken.has(match) || isAnotherOutlet(outlet, match)) return null;
    taken.add(match);
    return match;
  });
}

/**
 * For each outlet that a file names, the distributor's `known` outlet that it is, or null if it is new. One that is
 * `hidden`, since only undone reports name it, comes back only where no other fits.
 */
export function matchOutlets(named, known) {
  const inSight = matchAmong(
    named,
    known.filter((outlet) => !outlet.hidden),
  );
  const hidden = known.filter((outlet) => outlet.hidden);
  return hidden.length === 0 ? inSight : matchAmong(named, hidden).map((outlet, at) => inSight[at] ?? outlet);
}
