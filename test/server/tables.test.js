import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { dayNumber } from '../../domain/calendar.js';
import { LIMITS, MEGABYTE } from '../../domain/limits.js';
import { formatToRemember } from '../../server/tables/read.js';
import { toXlsx } from '../../server/tables/write.js';
import { readContent } from '../support/tables.js';

const HEADINGS = 'Date;Outlet;SKU;Qty';
const SALES = [
  { date: '2024-03-01', outletName: 'Café "Zoë", Leeds', sku: '007', price: 1234.5, qty: 1250 },
  { date: '2024-03-04', outletName: 'Total', sku: 'B2', price: 12.5, qty: -3 },
  { date: '2024-03-28', outletName: 'Corner; Shop', sku: 'B2', price: 0.75, qty: 6 },
];
const DATE_SPELLINGS = [
  (day) => day,
  (day) => day.split('-').reverse().join('.'),
  (day) => new Date(day).toLocaleString('en-US', { timeZone: 'UTC' }),
  (day) => `${day.slice(8)}-Mar-24`,
  (day) => dayNumber(day) + 25_569,
];

const lines = (...rows) => [HEADINGS, ...rows].join('\n');
const datesOf = (...dates) => lines(...dates.map((date) => `${date};Shop;A1;1`));
const valuesOf = async (reading, name) => (await reading).records.map((record) => record[name]);
const problemOf = async (content) => (await readContent(content)).problem?.code;
const sheet = (name, qty) => ({ name, rows: [HEADINGS.split(';'), ['2024-03-01', 'Shop', 'A1', qty]] });

function write({ spellDate, locale, order, title, blanks, totals, shouted, padded, bom, isWorkbook, ...dialect }) {
  const spell = (number) => (locale ? number.toLocaleString(locale) : number);
  const headings = ['Date', 'Outlet name', 'SKU', 'Price', 'Qty', 'Notes'].map((text) =>
    shouted ? text.toUpperCase() : text,
  );
  const body = SALES.map((sale) => [
    spellDate(sale.date),
    sale.outletName,
    sale.sku,
    spell(sale.price),
    spell(sale.qty),
    'a\nb',
  ]);
  if (totals !== null) body.push([totals, '', '', '', spell(1253), '']);
  const pad = (cell) => (padded && typeof cell === 'string' ? ` ${cell} ` : cell);
  const table = [headings, ...body].map((cells) => order.map((index) => pad(cells[index])));
  const above = title ? [['Sales, March'], ['Customer', 'Brightwell'], []] : [];
  const rows = [...above, ...table.flatMap((cells) => (blanks ? [cells, ['', '']] : [cells]))];
  return isWorkbook ? toXlsx([{ name: 'Sales', rows }]) : bom + Papa.unparse(rows, dialect);
}

test('the same sales read the same however they are saved', async () => {
  const styles = fc.record({
    ...Object.fromEntries(['title', 'blanks', 'shouted', 'padded', 'isWorkbook'].map((name) => [name, fc.boolean()])),
    spellDate: fc.constantFrom(...DATE_SPELLINGS),
    locale: fc.constantFrom(null, 'en', 'de', 'fr'),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    totals: fc.constantFrom(null, '', 'Grand total:', 'March total', 'Итого'),
    bom: fc.constantFrom('', '\uFEFF'),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });
  const readsAlike = fc.asyncProperty(styles, async (style) => {
    const { records, faults } = await readContent(await write(style));
    assert.deepEqual({ records, faults }, { records: SALES, faults: [] });
  });
  await fc.assert(readsAlike, { seed: 7, numRuns: 80 });
});

test('the date order is settled by the whole file, then by memory, and is otherwise asked', async () => {
  const late = await readContent(datesOf(...Array(9000).fill('01/02/2024'), '01/13/2024'));
  assert.equal(late.records[0].date, '2024-01-02');

  const { question } = await readContent(datesOf('01/01/2024', '01/02/2024'));
  assert.deepEqual([question.setting, question.choices, question.details.row], ['dateOrder', ['DMY', 'MDY'], 3]);
  assert.deepEqual(await valuesOf(readContent(datesOf('03/03/2024')), 'date'), ['2024-03-03']);
  assert.deepEqual((await readContent(datesOf('24-03-01', '24-03-15'))).question.choices, ['DMY', 'YMD']);

  const usuallyDayFirst = (...dates) => readContent(datesOf(...dates), { remembered: { dateOrder: 'DMY' } });
  assert.deepEqual(await valuesOf(usuallyDayFirst('01/02/2024'), 'date'), ['2024-02-01']);
  assert.equal((await usuallyDayFirst('01/02/2024', '02/13/2024')).question.code, 'which_date_order');
  assert.equal((await usuallyDayFirst('01/02/2024', '01/13/2024', '01/14/2024')).records[0].date, '2024-01-02');
});

test('1,250 is asked about only when nothing else in the file settles it', async () => {
  const file = lines('2024-03-01;Shop;A1;1,250');
  assert.deepEqual((await readContent(file)).question.details.readings, { '.': 1250, ',': 1.25 });
  assert.deepEqual(await valuesOf(readContent(file, { given: { decimal: '.' } }), 'qty'), [1250]);
  assert.deepEqual(await valuesOf(readContent(`${HEADINGS};Value\n2024-03-01;Shop;A1;1.250;99,90`), 'qty'), [1250]);
  assert.deepEqual(await valuesOf(readContent('SKU;Cases\nA1;12,50', { kind: 'stock' }), 'qty'), [12.5]);
});

test('bad rows are named by their number in the file and their cause', async () => {
  const good = Array(60).fill('2024-03-01;Shop;A1;1');
  const bad = ['soon;Shop;A1;1', '', '2024-03-01;;A1;1', '2024-03-01;Shop;2;A1;5', HEADINGS, '2024-03-01;Total;A1;'];
  const { records, faults } = await readContent(lines(...bad, '2024-03-01;A1;5', 'Printed by Ana', ...good));
  assert.equal(records.length, 60);
  assert.deepEqual(Object.fromEntries(faults), {
    2: 'cell_not_date',
    4: 'cell_empty',
    5: 'row_too_wide',
    7: 'cell_empty',
    8: 'row_too_short',
    9: 'row_is_note',
  });
});

test('a remembered column is asked about once a likelier one appears beside it', async () => {
  const earlier = await readContent('Date;Outlet;SKU;Amount\n2024-03-01;Shop;A1;5', { given: { unit: 'units' } });
  const remembered = formatToRemember(earlier.findings, {});
  const withExtra = (heading) =>
    readContent(`Date;Outlet;SKU;Amount;${heading}\n2024-04-01;Shop;A1;90;6`, { remembered });
  assert.equal((await withExtra('Route')).findings.remembered, true);
  assert.deepEqual((await withExtra('Quantity')).question.details.missing, [['qty']]);
});

test('units beside cases are the quantity, unless they are only the loose ones', async () => {
  const withUnits = (units) => readContent(`Date;Outlet;SKU;Cases;Units\n2024-03-01;Shop;A1;5;${units}`);
  assert.deepEqual(await valuesOf(withUnits(60), 'qty'), [60]);
  assert.deepEqual((await withUnits(2)).question.details.missing, [['qty']]);
});

test('units ordered beside cases shipped are asked about', async () => {
  const { question } = await readContent('Date;Outlet;SKU;Qty Ordered;Cases Shipped\n2024-03-01;Shop;A1;60;4');
  assert.deepEqual(question.details.missing, [['qty']]);
});

test('NA and NAN are a name or code, unless the file shows that it writes them for no value', async () => {
  const outletsOf = async (...rows) =>
    (await readContent(['Code,Name,Chain', ...rows].join('\n'), { kind: 'outlets' })).records.map((record) =>
      Object.values(record).join(),
    );
  assert.deepEqual(await outletsOf('NA,Nan,NAN', '2,Null,n/a', '3,NaN,NULL'), ['NA,Nan,NAN', '2,Null,', '3,,']);
  assert.deepEqual(await outletsOf('NA,Kiosk,Fresh', 'NA,Deli,#N/A'), [',Kiosk,Fresh', ',Deli,']);
  assert.deepEqual(await outletsOf('None,Kiosk,Fresh', '2,Deli,None'), [',Kiosk,Fresh', '2,Deli,']);
});

test('NA is no price, and a bad row where a quantity is needed', async () => {
  const { records, faults } = await readContent(`${HEADINGS};Price\n2024-03-01;Shop;A1;2;NA\n2024-03-01;Shop;A1;n/a;1`);
  assert.deepEqual([records.map(({ price }) => price), faults], [[null], [[3, 'cell_no_value']]]);
});

test('a count under an outlet list is no outlet, but a filling station named Total is', async () => {
  const list = readContent('Code,Name\n1,Total\n2,Kiosk\nTotal,2', { kind: 'outlets' });
  assert.deepEqual(await valuesOf(list, 'outletName'), ['Total', 'Kiosk']);
});

test('a totals row that also sums numeric codes is neither a sale nor a bad row', async () => {
  const { records, faults } = await readContent(lines('2024-03-01;11;100;2', '2024-03-02;12;200;3', 'Total;23;300;5'));
  assert.deepEqual(
    records.map(({ qty }) => qty),
    [2, 3],
  );
  assert.deepEqual(Object.fromEntries(faults), {});
});

test('text in another encoding is asked about, never patched', async () => {
  const text = lines('2024-03-01;Café;A1;1');
  for (const [saved, encoding] of Object.entries({ latin1: 'windows-1252', utf16le: 'utf-16le' })) {
    const bytes = Buffer.from(text, saved);
    const { choices, details } = (await readContent(bytes)).question;
    assert.ok(choices.includes(encoding));
    assert.match(details.readings[encoding], saved === 'latin1' ? /^Café$/ : /^Date;Outlet/);
    assert.deepEqual(await valuesOf(readContent(bytes, { given: { encoding } }), 'outletName'), ['Café']);
  }
});

test('a workbook is read as its cells are shown, from the one sheet that holds sales', async () => {
  const date = (format) => ({ value: new Date('2024-03-01'), type: Date, format });
  const rows = [
    HEADINGS.split(';'),
    [date('dd/mm/yyyy'), 'Fish & <Chips>', { value: 7, format: '000' }, 2.9999999999999996],
    [date('mmm-yy'), 'Shop', 12, 1],
  ];
  const { records } = await readContent(
    await toXlsx([
      { name: 'Notes', rows: [['Hello'], ['Ana']] },
      { name: 'Sales', rows },
    ]),
  );
  assert.deepEqual(records, [
    { date: '2024-03-01', outletName: 'Fish & <Chips>', sku: '007', qty: 3 },
    { date: '2024-03', outletName: 'Shop', sku: '12', qty: 1 },
  ]);
});

test('a choice of sheet is remembered until the workbook gains one', async () => {
  const workbook = await toXlsx([sheet('March', 3), sheet('April', 4)]);
  const recalling = (sheets) => readContent(workbook, { remembered: { sheet: 'March', sheets } });
  assert.deepEqual((await readContent(workbook)).question.choices, ['March', 'April']);
  assert.deepEqual(await valuesOf(readContent(workbook, { given: { sheet: 'April' } }), 'qty'), [4]);
  assert.deepEqual(await valuesOf(recalling(['March', 'April']), 'qty'), [3]);
  assert.equal((await recalling(['March'])).question.code, 'which_sheet');
});

test('a column keeps more different values than two bytes can count', async () => {
  const names = Array.from({ length: 66_000 }, (_, index) => `Shop ${index}`);
  const list = readContent(['Name', ...names].join('\n'), { kind: 'outlets' });
  assert.deepEqual(await valuesOf(list, 'outletName'), names);
});

test('a file that cannot be read says why', async () => {
  const workbook = await toXlsx([sheet('Sales', 1)]);
  assert.equal(await problemOf(''), 'table_empty');
  assert.equal(await problemOf(HEADINGS), 'table_empty');
  assert.equal(await problemOf('2024-03-01;Kiosk;A1;1\n2024-03-02;Kiosk;A1;1'), 'table_without_headings');
  assert.equal(await problemOf('%PDF-1.7'), 'table_wrong_type');
  assert.equal(await problemOf(lines('2024-03-01;"Big Shop;A1;1', '2024-03-02;"Shop";A1;1')), 'quote_not_closed');
  assert.equal(await problemOf(workbook.subarray(0, 900)), 'workbook_unreadable');
  assert.equal(
    await problemOf(Buffer.from(workbook).fill(7, 60, workbook.indexOf('PK\x01\x02'))),
    'workbook_unreadable',
  );
});

test('files past a limit are refused', async () => {
  const workbook = await toXlsx([sheet('Sales', 1)]);
  function statingSize(bytes) {
    const altered = Buffer.from(workbook);
    altered.writeUInt32LE(bytes, altered.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
    return altered;
  }
  assert.equal(await problemOf(statingSize(301 * MEGABYTE)), 'workbook_unpacks_too_large');
  assert.equal(await problemOf(statingSize(10)), 'workbook_unreadable');
  assert.equal(await problemOf(Buffer.concat([workbook, Buffer.alloc(30 * MEGABYTE)])), 'workbook_too_large');
  assert.equal(await problemOf(await toXlsx([{ name: 'Wide', rows: [Array(201).fill('x')] }])), 'too_many_columns');
  assert.equal(await problemOf(lines('x;'.repeat(201))), 'too_many_columns');
  assert.equal(await problemOf(lines(`"${'x\n'.repeat(600_000)}`)), 'row_too_long');
  const everyShop = Array.from({ length: 250_001 }, (_, index) => `Shop ${index}`).join('\n');
  assert.equal((await readContent(`Name\n${everyShop}`, { kind: 'outlets' })).problem.code, 'too_many_values');
  const tooLong = await readContent(`Outlet\n${'A\n'.repeat(LIMITS.tableRows + 1)}`, { kind: 'outlets' });
  assert.equal(tooLong.problem.code, 'too_many_rows');
});
