import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexBy } from '../../domain/lists.js';
import { linesTotal } from '../../domain/money.js';
import { atPresentPrices, linesToRepeat, stepOf, withQty } from '../../domain/orderDraft.js';
import { productsWithCode } from '../../domain/scans.js';
import { typedQuantity } from '../../domain/schemas/orderDraft.js';
import { placedOrders, usualProducts, usualUnit } from '../../domain/usualProducts.js';

const product = (id, fields) => ({ id, barcode: '', price: 100, unitsPerCase: null, active: true, ...fields });
const cola = product('cola', { price: 115, unitsPerCase: 12, barcode: '012345678905' });
const tea = product('tea', { price: 1999 });
const catalogue = [cola, tea, product('old', { active: false }), product('unpriced', { price: null })];
const byId = indexBy(catalogue, ({ id }) => id);
const linesOf = (quantities) => Object.entries(quantities).map(([productId, qty]) => ({ productId, qty, price: 7 }));

test('3 × 1.15 and 1 × 19.99 come to 23.44, and a line keeps its place until it reaches zero', () => {
  const lines = withQty(withQty(withQty([], cola, 1), tea, 1), cola, 3);
  assert.equal(linesTotal(lines), 2344);
  assert.equal(lines[0].productId, 'cola');
  assert.deepEqual(withQty(lines, cola, -9), [lines[1]]);
});

test('no quantity passes 9999, stepped or typed in cases', () => {
  const full = withQty([], cola, 9999);
  assert.equal(withQty(full, cola, 10_000)[0].qty, 9999);
  const accepts = (count) => typedQuantity(stepOf(cola, 'cases')).safeParse({ count }).success;
  assert.deepEqual([0, 833, 834, 1.5, -1, null].map(accepts), [true, true, false, false, false, false]);
  assert.deepEqual([stepOf(tea, 'cases'), stepOf(cola, 'units')], [1, 1]);
});

test('a draft takes present prices, and keeps the last of a product that has none', () => {
  const lines = atPresentPrices(linesOf({ cola: 1, unpriced: 1, gone: 1 }), byId);
  assert.deepEqual(
    lines.map(({ price }) => price),
    [115, 7, 7],
  );
});

test('repeating an order adds only what the draft lacks and is still for sale', () => {
  const earlier = linesOf({ cola: 24, tea: 2, old: 1, unpriced: 1, gone: 1 });
  assert.deepEqual(linesToRepeat(earlier, linesOf({ tea: 5 }), byId), { added: linesOf({ cola: 24 }), leftOut: 3 });
});

test('usual products are those most often ordered, with their last quantity, and drafts and rejections do not count', () => {
  const newestFirst = [
    ['draft', { water: 1 }],
    ['rejected', { water: 1 }],
    ['submitted', { juice: 6 }],
    ['approved', { tea: 1, cola: 24 }],
    ['delivered', { cola: 12 }],
  ].map(([state, quantities]) => ({ state, lines: linesOf(quantities) }));
  assert.deepEqual([...usualProducts(placedOrders(newestFirst))], Object.entries({ cola: 24, juice: 6, tea: 1 }));
});

test('an outlet buys in cases only if it last ordered whole ones', () => {
  const units = [{ cola: 24, tea: 1 }, { cola: 25 }, { tea: 1 }, {}].map((last) => usualUnit(linesOf(last), byId));
  assert.deepEqual(units, ['cases', 'units', 'units', 'units']);
});

test('a scan finds every product with its code, whatever the leading zeros', () => {
  const twin = product('twin', { barcode: '12345678905' });
  assert.deepEqual(productsWithCode([...catalogue, twin], '0012345678905'), [cola, twin]);
  assert.deepEqual(productsWithCode(catalogue, 'cola'), []);
});

test('the short UPC on a can meets the long one in the catalogue, and the other way round', () => {
  const [short, long] = ['04252614', '042100005264'].map((barcode) => product(barcode, { barcode }));
  assert.deepEqual(productsWithCode([long], short.barcode), [long]);
  assert.deepEqual(productsWithCode([short], `0${long.barcode}`), [short]);
});
