// Money is whole minor units (cents) of the organisation's one currency.

// Not asked of Intl, whose answer differs between phones, browsers and versions of Node: HUF has 0 in some and 2 in
// others. Stored amounts are counted in these, so a currency's entry never changes.
const CURRENCIES_BY_DIGITS = {
  0: `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL SOS SYP UGX VND VUV
    XAF XOF XPF YER`,
  3: 'BHD JOD KWD LYD OMR TND',
};
const DIGITS = new Map(
  Object.entries(CURRENCIES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)]),
  ),
);

/** How many decimals the currency has: 2 for EUR, 0 for JPY, 3 for KWD. */
export const minorDigits = (currency) => DIGITS.get(currency) ?? 2;

// Rounding to 15 digits first keeps 1.005 from becoming 100.49999 cents.
export const toMinor = (amount, currency) => Math.round(Number((amount * 10 ** minorDigits(currency)).toPrecision(15)));
export const toMajor = (minor, currency) => minor / 10 ** minorDigits(currency);

export const linesTotal = (lines) => lines.reduce((total, line) => total + line.qty * line.price, 0);
