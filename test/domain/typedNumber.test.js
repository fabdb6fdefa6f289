import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { numberReader } from '../../src/utils/typedNumber.js';

const [english, german] = ['en-US', 'de-DE'].map(numberReader);

test('a number that can be read only one way is read so in any region', () => {
  const spellings = [
    [1250, ['1250', ' 1 250 ', '1\u202f250', '1’250', '+1250', '１２５０', '1250.', '1,250.00', '1.250,00']],
    [1234567, ['1,234,567', '1.234.567', '12,34,567']],
    [12.5, ['12.5', '12,5', '12,50']],
    [0.125, ['0.125', '0,125', '.125']],
    [-3, ['-3', '−3']],
    [0, ['0', '-0']],
    [null, ['', '  ']],
  ];
  for (const [value, texts] of spellings) {
    for (const text of texts) assert.deepEqual([english(text), german(text)], [{ value }, { value }], text);
  }
});

test('one mark before three digits is thousands in its own region, and is questioned in the other', () => {
  assert.deepEqual([english('1,250'), german('1.250')], [{ value: 1250 }, { value: 1250 }]);
  for (const reading of [english('12.000'), german('12,000')]) assert.deepEqual(reading, { problem: 'unclear_number' });
});

test('what is not a number is never read as one', () => {
  for (const text of ['abc', '12x', '1e3', '0x10', '-', '.', '1,2,3', '1 2', '1..2', '1,234,5', '#N/A', '10%', '1-2']) {
    assert.deepEqual(english(text), { problem: 'number' }, text);
  }
});

test('each region reads back what it writes', () => {
  for (const locale of ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pl-PL', 'es-ES', 'ar-EG', 'fa-IR', 'bn-BD']) {
    const [read, { format }] = [numberReader(locale), new Intl.NumberFormat(locale)];
    const roundTrip = (cents) => assert.deepEqual(read(format(cents / 100)), { value: cents / 100 }, locale);
    fc.assert(
      fc.property(
        fc.oneof(
          fc.nat(),
          fc.nat(99_999).map((whole) => whole * 100),
        ),
        roundTrip,
      ),
      { seed: 3 },
    );
  }
});
