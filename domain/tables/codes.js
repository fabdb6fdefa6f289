// A spreadsheet takes a code of digits for a number, and saves it as its column's number format shows it.

const DIGITS_OF_A_NUMBER = 15;
const GROUPED = /^([1-9]\d{0,2}(?:[\s,'’]\d{2,3})*[\s,'’]\d{3})(?:[.,]00?)?$/;
const WITH_NO_FRACTION = /^(\d+)(?:\.0|,00?)$|^([1-9]\d{0,2}(?:\.\d{3})+),00?$/;
const SCIENTIFIC = /^([1-9])[.,](\d+)e\+(\d\d)$/i;
const FULL_WIDTH = /^[０-９]+$/;
// Some catalogues really spell their codes 10.100 or 100.00.
const MAYBE_FORMATTED = /^([1-9]\d{0,2}(?:\.\d{3})+)$|^(\d+)\.00$/;

const digitsOf = (match) => (match[1] ?? match[2]).replace(/\D/g, '');

/** 26823 for "26,823", "26 823", "26823.0" or "2.6823E+04". Any other code stays as it is. */
export function withoutNumberFormat(written) {
  const code = written.replace(FULL_WIDTH, (text) => text.normalize('NFKC'));
  const [, first, rest, exponent] = SCIENTIFIC.exec(code) ?? [];
  if (first && rest.length === Number(exponent) && rest.length < DIGITS_OF_A_NUMBER) return first + rest;
  const match = GROUPED.exec(code) ?? WITH_NO_FRACTION.exec(code);
  return match ? digitsOf(match) : code;
}

/** What a code's key is matched by where no code is spelt just so: this also makes 26823 of "26.823". */
export function ungrouped(key) {
  const match = MAYBE_FORMATTED.exec(key);
  return match ? digitsOf(match) : withoutNumberFormat(key);
}

/** The same without leading zeros, which needs more care, since 7 and 007 can be two codes. */
export const asNumber = (key) => ungrouped(key).replace(/^0+(?=\d+$)/, '');
