const QUOTES = /["`´‘’‚‛“”„‟‹›«»′″ʼ]/g;
const DASHES = /[‐-―−]/g;
const SPACES_AND_INVISIBLES = /[\s\p{Cc}\p{Cf}]/gu;

/** What names are matched and searched by: case, spacing, Unicode form and the kind of quote or dash do not count. */
export function nameKey(name) {
  return name
    .replace(QUOTES, "'")
    .normalize('NFKC')
    .toUpperCase() // Upper case first, so that "ß" meets "SS".
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(DASHES, '-')
    .replace(SPACES_AND_INVISIBLES, '');
}

/** A name as it is stored and shown: one line, single spaces, composed accents. */
export function tidyName(name) {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The order in which the server lists names and SKUs: "A2" comes before "A10". */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;

/** Sorts rows in place. SQLite orders text alone, which puts BW-1001 before BW-101. */
export const inSkuOrder = (rows) => rows.sort((a, b) => compareNames(a.sku, b.sku));

/** Gives a test of whether a name's key holds every word of `query`. */
export function keyMatcher(query) {
  const words = query.split(/\s+/).map(nameKey);
  return (key) => words.every((word) => key.includes(word));
}
