import { render, screen } from '@testing-library/react-native';
import { Figure } from '../../src/screens/analyst/plans/Figure';
import { formatEntry, readEntry } from '../../src/utils/planCells';

const packOf = (unitsPerCase, figures) => ({ unitsPerCase, stock: null, plans: {}, ...figures });

test('any part of a case can be typed again as the grid shows it', () => {
  for (const sku of [8, 100, 120, 144, 200, 1000].map((size) => packOf(size))) {
    const quantities = [...Array(2 * sku.unitsPerCase).keys()];
    expect(quantities.map((qty) => readEntry(formatEntry(qty, sku, 'cases'), sku, 'cases').value)).toEqual(quantities);
  }
});

test('part of a case has no more decimals than it needs', () => {
  const shown = (qty, size) => formatEntry(qty, packOf(size), 'cases');
  expect([shown(288, 144), shown(176_000, 144), shown(2, 144), shown(162, 144), shown(1, 99_999)]).toEqual([
    '2',
    '1,222.22',
    '0.0139',
    '1.1250',
    '0.00001',
  ]);
});

test.each([
  [-1, 24, '−0.04'],
  [-1, 1000, '−0.001'],
  [-759, 24, '−31.6'],
  [0, 24, '0'],
])('a gap of %i units in cases of %i reads %s', (gap, size, text) => {
  render(<Figure cell={{ gap }} name="gap" sku={packOf(size)} measure="cases" />);
  expect(screen.getByText(text)).toBeOnTheScreen();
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
