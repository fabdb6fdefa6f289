import { formatEntry, readEntry } from '../../src/utils/planCells';

const packOf = (unitsPerCase, figures) => ({ unitsPerCase, stock: null, plans: {}, ...figures });

test('any part of a case can be typed again as the grid shows it', () => {
  for (const sku of [8, 100, 120, 144, 200, 1000].map((size) => packOf(size))) {
    const quantities = [...Array(2 * sku.unitsPerCase).keys()];
    expect(quantities.map((qty) => readEntry(formatEntry(qty, sku, 'cases'), sku, 'cases').value)).toEqual(quantities);
  }
});

test('three decimals from an export are read if they are one of the SKU’s own figures, and questioned if not', () => {
  const sku = packOf(200, { stock: 475, plans: { '2026-04': 225, '2026-05': 250 } });
  expect(['1.125', ' 2.375 '].map((text) => readEntry(text, sku, 'cases').value)).toEqual([225, 475]);
  for (const entry of [
    readEntry('1.375', sku, 'cases'),
    readEntry('1.250', sku, 'cases'),
    readEntry('1.125', sku, 'units'),
  ]) {
    expect(entry.problem).toEqual({ code: 'unclear_number' });
  }
});
