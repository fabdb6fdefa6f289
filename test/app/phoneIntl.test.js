// Hermes takes its Intl from the phone's system, which answers otherwise than Node's.
const { DateTimeFormat, NumberFormat } = Intl;

const load = (path) => jest.requireActual(`../../${path}`);

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetModules();
});

test('an amount means the same on a device that gives its currency other decimals', () => {
  const ownDigits = { HUF: 2, IDR: 2, IQD: 3, RSD: 0 };
  jest.spyOn(Intl, 'NumberFormat').mockImplementation((locale, options) => {
    const digits = ownDigits[options?.currency];
    return new NumberFormat('en', { minimumFractionDigits: digits, maximumFractionDigits: digits, ...options });
  });
  const { formatMoney } = load('src/utils/format');
  const { toMinor } = load('domain/money');
  const currencies = Object.keys(ownDigits);

  const shown = currencies.map((currency) => formatMoney(1250, currency).replace(/\s/, ' '));
  expect(shown).toEqual(['HUF 1,250', 'IDR 1,250', 'IQD 1,250', 'RSD 12.50']);
  expect(currencies.map((currency) => toMinor(12, currency))).toEqual([12, 12, 12, 1200]);
});

test('a month keeps its name in a region that has a calendar of its own', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale ?? 'en-u-ca-persian', options));
  expect(load('src/utils/format').formatMonth('2026-03', 'long')).toBe('March 2026');
});

test('a phone that does not know the organisation’s time zone goes by its own', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, { timeZone = 'Europe/Kiev', ...options }) => {
    if (timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, { timeZone, ...options });
  });
  expect(load('domain/calendar').dayIn('Europe/Kyiv', '2026-03-31T21:30:00Z')).toBe('2026-04-01');
});
