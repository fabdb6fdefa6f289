import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isMistyped } from '../../domain/barcodes.js';
import { nameKey, tidyName } from '../../domain/names.js';
import { readCell, textCell } from '../../domain/tables/cells.js';
import { FIELDS } from '../../domain/tables/fields.js';
import { readCoordinate, readPosition } from '../../src/utils/typedPosition.js';

test('check digits of EAN-13, EAN-8, UPC-A, UPC-E and GTIN-14 pass, with or without leading zeros', () => {
  const sound = ['4006381333931', '96385074', '012345678905', '12345678905', '0 12345 67890 5', '10012345678902'];
  const upcE = ['04252614', '01234531', '01234543', '01234565'];
  assert.deepEqual([...sound, ...upcE, '42', ''].filter(isMistyped), []);
  assert.deepEqual(['4006381333932', '4006381339331', '96385075'].map(isMistyped), [true, true, true]);
});

test('any name or code is exported as a cell that reads back the same', () => {
  const pieces = ["'", '=', '"', '+', '-', '@', '0', '7', '.0', 'E+12', 'N/A', '#REF!', 'null', 'NA', ',000', 'a', ' '];
  const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 5 }).map((some) => tidyName(some.join('')));
  fc.assert(
    fc.property(texts.filter(nameKey), fc.constantFrom(FIELDS.sku, FIELDS.productName), (text, field) => {
      assert.equal(readCell(textCell(text, field), field), text);
    }),
    { seed: 6, numRuns: 20_000 },
  );
});

test('a typed coordinate takes either decimal mark, and a pasted pair gives both', () => {
  assert.deepEqual(['52.237', '52,237', '−0.5°', ' ', '5x'].map(readCoordinate), [52.237, 52.237, -0.5, null, NaN]);
  assert.deepEqual(['52.2297, -21.0122', '52,2297'].map(readPosition), [{ lat: 52.2297, lng: -21.0122 }, null]);
});
