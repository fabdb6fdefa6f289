import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCell } from '../../domain/tables/cells.js';
import { FIELDS } from '../../domain/tables/fields.js';
import { numberReadings } from '../../domain/tables/numbers.js';
import { recogniseColumns } from '../../domain/tables/recognise.js';
import { REPORT_TABLES } from '../../domain/tables/reportTables.js';

const read = (name, cell, format) => readCell(cell, { ...FIELDS[name], heading: FIELDS[name].title }, format);

/** Takes `[heading, first cell, expected field]` for each column. */
function assertRecognised(kind, layout) {
  const columns = layout.map(([heading, cell]) => ({ heading, isNamed: true, cells: [cell] }));
  const expected = Object.fromEntries(layout.flatMap(([heading, , field]) => (field ? [[field, heading]] : [])));
  assert.deepEqual(recogniseColumns(REPORT_TABLES[kind], columns), expected);
  assert.deepEqual(recogniseColumns(REPORT_TABLES[kind], columns.reverse()), expected);
}

test('the usual spellings of a day mean the same', () => {
  const spellings = `2024-03-15|2024/3/15|15.03.2024|3/15/2024|15-03-24|20240315|15032024|45366|45366,75|15-Mar-24
    |March 15th, 2024|Fri, 15 Mar 2024|15. März 2024|15 de marzo de 2024|15 marca 2024 r.|15 марта 2024 г.|15MAR2024
    |2024年3月15日|2024-03-15T23:30:00.000Z|2024-03-15 00:00:00+02:00|3/15/2024 1:05 PM`;
  for (const cell of [...spellings.split(/\s*\|/), 45366, 20240315])
    assert.equal(read('date', cell), '2024-03-15', cell);
  for (const cell of ['2024-03', '03/2024', 'Mar-24', 'March 2024', '202403'])
    assert.equal(read('date', cell), '2024-03');
  for (const cell of [
    '2023-02-29',
    '31/04/2024',
    '15 Mar',
    'Mar 15',
    '2024',
    '2024-W11',
    'Q1 2024',
    '1900-01-01',
    12,
  ]) {
    assert.deepEqual(read('date', cell), { fault: 'cell_not_date' }, String(cell));
  }
});

test('a number as any country writes it reads back under that decimal mark', () => {
  const marks = { 'en-US': '.', 'en-IN': '.', 'de-CH': '.', 'de-DE': ',', 'fr-FR': ',', 'sv-SE': ',' };
  const readsBack = fc.property(fc.integer(), fc.constantFrom(...Object.keys(marks)), (cents, locale) => {
    assert.equal(numberReadings((cents / 100).toLocaleString(locale))[marks[locale]], cents / 100);
  });
  fc.assert(readsBack, { seed: 1, numRuns: 500 });
  for (const cell of ['(48)', '48-', '−48', '-48.00', '-4.8E+01']) assert.equal(read('qty', cell), -48, cell);
  for (const cell of ['5 cs', '1,2,3', '0x10', 'Infinity', '1-2', '$5']) {
    assert.deepEqual(read('qty', cell), { fault: 'cell_not_number' }, cell);
  }
  for (const cell of ['$12.50', '12,50 €', 'EUR 12,50', '12,50 zł']) assert.equal(read('price', cell), 12.5, cell);
});

test('a price or pack that is not given stays empty, and a code that a spreadsheet has rounded is refused', () => {
  for (const cell of ['', '-', 'n/a', '0'])
    assert.deepEqual([read('price', cell), read('unitsPerCase', cell)], [null, null]);
  assert.deepEqual(read('barcode', '4E+12'), { fault: 'cell_rounded' });
  assert.deepEqual(read('sku', '1,23457E+11'), { fault: 'cell_rounded' });
  assert.deepEqual(
    ['007', '2191.0', '="007"', '4E12', 31].map((cell) => read('sku', cell)),
    ['007', '2191', '007', '4E12', '31'],
  );
});

test('yes means closed under a heading that asks whether an outlet is closed', () => {
  const under = (heading) => ['Yes', '0', 'Inactive'].map((cell) => readCell(cell, { ...FIELDS.status, heading }));
  assert.deepEqual(under('Active'), ['active', 'closed', 'closed']);
  assert.deepEqual(under('Closed?'), ['closed', 'active', 'closed']);
});

test('a British ledger: costs, totals, volumes and other numbers are left alone', () => {
  assertRecognised('sales', [
    ['Invoice/Item No', 'I-1001'],
    ['Due Date', '2024-04-15'],
    ['InvoiceDate', '2024-03-15', 'date'],
    ['Acct #', '4410', 'outletCode'],
    ['Ship-to Name', 'Corner Shop', 'outletName'],
    ['Vendor Number', '85'],
    ['stock_code', 'A1', 'sku'],
    ['Description', 'Cola', 'productName'],
    ['Case Qty', '24', 'unitsPerCase'],
    ['Bottle Volume (ml)', '330'],
    ['Volume Sold (Litres)', '2'],
    ['Units Sold', '6', 'qty'],
    ['Unit Cost', '0.40'],
    ['Cost Price', '0.40'],
    ['Buying Price', '0.40'],
    ['Units Ordered', '8'],
    ['Ext Price', '3.00'],
    ['Retail Sales', '3.00'],
    ['Total Price', '3.00'],
    ['Sale (Dollars)', '3'],
  ]);
});

test('where a customer has several stores, the store is the outlet', () => {
  const outletIn = (cellsByHeading) =>
    recogniseColumns(
      REPORT_TABLES.sales,
      Object.entries(cellsByHeading).map(([heading, cells]) => ({ heading, cells })),
    );
  assert.deepEqual(outletIn({ 'Customer no': ['1', '1'], Store: ['Leeds', 'York'] }), { outletName: 'Store' });
  assert.deepEqual(outletIn({ Retailer: ['Fresh', 'Daily'], Store: ['Leeds', 'York'] }), { outletName: 'Store' });
  const sharedName = { 'Customer no': ['1', '2'], 'Store name': ['Fresh', 'Fresh'] };
  assert.deepEqual(outletIn(sharedName), { outletCode: 'Customer no', outletName: 'Store name' });
  assert.deepEqual(outletIn({ Branch: ['North', 'North'], Customer: ['Kiosk', 'Deli'] }), { outletName: 'Customer' });
});

test('a German export with compound words', () => {
  assertRecognised('sales', [
    ['Belegnummer', '70012'],
    ['Lieferdatum', '15.03.2024', 'date'],
    ['Kundennr.', '12', 'outletCode'],
    ['Kunde', 'Kiosk am Markt', 'outletName'],
    ['Straße', 'Markt 1', 'address'],
    ['Art.-Nr.', '4711', 'sku'],
    ['Artikelbezeichnung', 'Limo', 'productName'],
    ['EAN-13', '4006381333931', 'barcode'],
    ['Menge', '3', 'qty'],
    ['ME', 'Karton', 'measure'],
    ['Einzelpreis', '1,20', 'price'],
    ['Gesamtpreis', '3,60'],
  ]);
});

test('Spanish and Russian sheets, where only the values tell a code from a name', () => {
  assertRecognised('sales', [
    ['No.', '1'],
    ['Mes', 'marzo 2024', 'date'],
    ['Punto de venta', 'Abarrotes Lupita', 'outletName'],
    ['Cadena', 'Sol', 'chain'],
    ['Artículo', 'R-100', 'sku'],
    ['Cajas', '2', 'qty'],
    ['Importe', '480'],
  ]);
  assertRecognised('stock', [
    ['Артикул', 'К-1', 'sku'],
    ['Товар', 'Квас', 'productName'],
    ['Остаток, шт.', '40', 'qty'],
    ['Сумма', '4000'],
  ]);
});

test('a date and a barcode are found by their values under unknown headings, but a pack that is no number is not', () => {
  assertRecognised('sales', [
    ['Päivä', '15.3.2024', 'date'],
    ['Viivakoodi', '6410405000012', 'barcode'],
    ['Määrä', '12', 'qty'],
    ['Pack', '6 x 330 ml'],
  ]);
});

test('a "Unit" column that names units or cases is used, even beside words that cannot be read', () => {
  const stock = { heading: 'Stock', isNamed: true, cells: ['3', '4', '5'] };
  const measureOf = (...cells) =>
    recogniseColumns(REPORT_TABLES.stock, [stock, { heading: 'Unit', isNamed: true, cells }]).measure;
  assert.equal(measureOf('pallets', 'trays', 'cases'), 'Unit');
  assert.equal(measureOf('trays', 'trays', 'each'), 'Unit');
  assert.equal(measureOf('trays', 'trays', 'kg'), 'Unit');
  assert.equal(measureOf('500 ml', '0,5l', '1 kg'), undefined);
});

test('a word is units or cases only if it can be nothing else', () => {
  for (const cell of ['EA', 'pcs.', '1 each', '70cl bottle', '500 ml'])
    assert.equal(read('measure', cell), 'units', cell);
  for (const cell of ['CS', 'Case of 12', 'Case 24x330ml']) assert.equal(read('measure', cell), 'cases', cell);
  for (const cell of [
    'pallets',
    'dozen',
    '100 pcs',
    'tray of cans',
    '6 x 330 ml',
    'half case',
    '1/2 case',
    '9L case',
  ]) {
    assert.deepEqual(read('measure', cell), { fault: 'cell_not_measure' }, cell);
  }
});

test('a code loses a number format that no real code has', () => {
  for (const cell of [
    '26,823',
    '26 823',
    '26’823',
    '26,823.00',
    '26.823,00',
    '26 823,00',
    '26823,0',
    '2.6823E+04',
    '２６８２３',
  ]) {
    assert.deepEqual([read('sku', cell), read('outletCode', cell)], ['26823', '26823'], cell);
  }
  for (const cell of ['10.100', '100.00', '12,50', '012,345', 'A1,000']) assert.equal(read('sku', cell), cell);
  assert.deepEqual(read('sku', '2.68E+04'), { fault: 'cell_rounded' });
  for (const cell of ['4,006,381,333,931', '4.006.381.333.931', '4006381333931.00']) {
    assert.equal(read('barcode', cell), '4006381333931', cell);
  }
});
