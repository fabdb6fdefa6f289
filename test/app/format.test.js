import { formatBriefMoney, formatCompact } from '../../src/utils/format';

test('a compact figure takes the magnitude that it rounds to', () => {
  expect([999, 999_990, 999_999, -2_500_000, 4e13].map(formatCompact)).toEqual([
    '999',
    '999.99k',
    '1M',
    '−2.5M',
    '40T',
  ]);
});

test.each([
  [123_456, 'GBP', '£1,235'],
  [99_999_999_900, 'GBP', '£999,999,999'],
  [-338_297_364_000, 'GBP', '−£3.38B'],
  [185_157_338_500_900, 'IDR', 'IDR\u00a0185.16T'],
  [null, 'GBP', '–'],
])('%s minor units of %s are %s in brief', (minor, currency, text) => {
  expect(formatBriefMoney(minor, currency)).toBe(text);
});
