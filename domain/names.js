const QUOTES = /["`´‘’‚‛“”„‟‹›«»′″ʼ]/g;
const DASHES = /[‐-―−]/g;
const SPACES_AND_INVISIBLES = /[\s\p{Cc}\p{Cf}]/gu;

/** What names are matched by: case, spacing, Unicode form and the kind of quote or dash do not count. */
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

/** What names are searched by. It leaves out accents and apostrophes too: "annes cafe" finds "Anne's Café". */
export const looseKey = (name) =>
  nameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f']/g, '');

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

/** The loose keys of a search's words, longest first, since that one rules out the most. */
export const searchWords = (query) =>
  query
    .split(/\s+/)
    .map(looseKey)
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);

/** Gives a test of whether a name's loose key holds every word of `query`. */
export function keyMatcher(query) {
  const words = searchWords(query);
  return (key) => words.every((word) => key.includes(word));
}
