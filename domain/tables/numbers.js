const LONGEST_NUMBER = 40;

// Groups of two are India's: 1,25,000.
const SPELLINGS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?(e[+-]\d\d?)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?(e[+-]\d\d?)?$/i,
};
const NEGATIVE = /^\((.*)\)$|^-(.*)$|^(.*)-$/;
const CURRENCY = /[A-Z]{0,2}\p{Sc}|^[a-z]{3}(?![a-z])|(?<![a-z])[a-z]{3}$|zł|kč|kr\.?|руб\.?|грн\.?/giu;

function readWith(mark, digits, sign) {
  const [, whole, fraction = '', exponent = ''] = (/^[.,]?\d/.test(digits) && SPELLINGS[mark].exec(digits)) || [];
  return whole === undefined ? null : sign * Number(`0${whole.replace(/\D/g, '')}.${fraction}${exponent}`) + 0;
}

/** The number that a cell means with each decimal mark, as `{'.': …, ',': …}`, with null where it means none. */
export function numberReadings(cell) {
  if (typeof cell === 'number') return { '.': cell, ',': cell };
  if (cell.length > LONGEST_NUMBER) return { '.': null, ',': null };
  const text = cell.normalize('NFKC').replace(/[−–]/g, '-').replace(/’/g, "'").trim();
  const negative = NEGATIVE.exec(text);
  const digits = (negative ? negative.slice(1).join('') : text.replace(/^\+/, '')).trim();
  const sign = negative ? -1 : 1;
  return { '.': readWith('.', digits, sign), ',': readWith(',', digits, sign) };
}

/** The same for an amount, which may carry its currency's sign or code. */
export const amountReadings = (cell) => numberReadings(typeof cell === 'number' ? cell : cell.replace(CURRENCY, ''));
