// Money is whole minor units (cents) of the organisation's one currency.

const digitsByCurrency = new Map();

/** How many decimals the currency has: 2 for EUR, 0 for JPY, 3 for KWD. */
export function minorDigits(currency) {
  if (!digitsByCurrency.has(currency)) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    digitsByCurrency.set(currency, format.resolvedOptions().maximumFractionDigits);
  }
  return digitsByCurrency.get(currency);
}

// Rounding to 15 digits first keeps 1.005 from becoming 100.49999 cents.
export const toMinor = (amount, currency) => Math.round(Number((amount * 10 ** minorDigits(currency)).toPrecision(15)));
export const toMajor = (minor, currency) => minor / 10 ** minorDigits(currency);

export const linesTotal = (lines) => lines.reduce((total, line) => total + line.qty * line.price, 0);
