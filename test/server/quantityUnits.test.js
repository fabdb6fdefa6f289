import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReporter } from '../support/reports.js';
import { serverFor } from '../support/server.js';
import { readContent } from '../support/tables.js';

/** Sales of a product in cases of 12, with further headings and each row's cells under them. */
const sales = (headings, ...rows) =>
  [`Date,Outlet,SKU,Units per case,${headings}`, ...rows.map((row) => `2024-03-04,Shop,A1,12,${row}`)].join('\n');

async function askedOf(file, given) {
  const { question } = await readContent(file, { given });
  return question && `${question.setting} ${question.details.value ?? question.details.heading}`;
}

test('a column that may be money, or counts other packs, is asked about', async () => {
  for (const heading of ['Amount', 'Sales', 'Net', 'Invoiced', 'UnitAmount', 'Myynti', 'Trays', 'Qty (pallets)']) {
    assert.equal(await askedOf(sales(heading, 120)), `unit ${heading}`);
  }
  for (const heading of ['Sold', 'Shipped', 'Sales qty', 'Cases']) {
    assert.equal(await askedOf(sales(heading, 120)), undefined, heading);
  }
  assert.equal(await askedOf(sales('Amount,Unit', '120,pcs')), undefined);
  assert.equal(await askedOf(sales('Amount', 120), { columns: { qty: 'Amount' } }), undefined);
  assert.equal(await askedOf(sales('Trays', 120), { columns: { qty: 'Trays' } }), 'unit Trays');
});

test('a row is asked about wherever its unit column leaves a doubt', async () => {
  for (const [file, asked, given] of [
    [sales('Qty,Unit', '2,trays'), 'measures trays'],
    [sales('Qty,UOM', '2,kg'), 'measures kg'],
    [sales('Qty,Sold as', '2,case', '2,pallet'), 'measures pallet'],
    [sales('Units,UOM', '2,EA', '2,CS'), 'measures CS'],
    [sales('Qty,UOM', '2,CS', '2,'), 'measures '],
    [sales('Qty,UOM', '2,CS', '2,n/a'), 'measures n/a'],
    [sales('Qty,Unit', ...Array.from({ length: 11 }, (_, at) => `2,${at + 2} x 330 ml`)), 'unit Qty'],
    [sales('Qty,UOM', '2,EA', '2,')],
    [`${sales('Qty,UOM', '2,CS', '3,EA')}\n,,,,5,`],
    [sales('Qty,Unit,ST', '2,500 ml,TX')],
    [sales('Qty,Unit', '2,trays'), undefined, { unit: 'units' }],
  ]) {
    assert.equal(await askedOf(file, given), asked, file);
  }
});

test('each word is asked about once, counted as answered, and remembered', async (t) => {
  const { upload, change, finish } = await addReporter(await serverFor(t, { now: '2024-05-10T12:00:00Z' }));
  const asked = await upload(sales('Qty,Unit', '2,trays', '1,TRAYS', '5,jars', '3,pallets'));
  assert.equal(asked.message, 'Row 2 has "trays" under Unit. Do such rows count units, cases or neither?');
  await change(asked, 'format', { measures: { trays: 'cases' } });
  await change(asked, 'format', { measures: { jars: 'units' } });
  const ready = await change(asked, 'format', { measures: { pallets: 'neither' } });
  assert.deepEqual([ready.qty, ready.preview.badRowCauses], [41, [{ code: 'cell_not_measure', count: 1 }]]);

  await finish(ready, { addUnknownProducts: true, skipBadRows: true });
  assert.equal((await upload(sales('Qty,Unit', '1,Trays', '1,jars'))).qty, 13);
});

test('the answer about a doubtful column is remembered, and refusing it asks for another', async (t) => {
  const { upload, change, finish } = await addReporter(await serverFor(t, { now: '2024-05-10T12:00:00Z' }));
  const money = await change(await upload(sales('Sales', 480)), 'format', { columns: { qty: null } });
  assert.equal(money.message, 'Choose the column for: Quantity.');
  await finish(await change(await upload(sales('Sales', 2)), 'format', { unit: 'cases' }), {
    addUnknownProducts: true,
  });
  assert.equal((await upload(sales('Sales', 3))).qty, 36);
});

test('cases of bottles stay cases in the next file', async (t) => {
  const { upload, publish } = await addReporter(await serverFor(t, { now: '2024-05-10T12:00:00Z' }));
  await publish(sales('Qty,Unit', '2,bottle'), { format: { unit: 'cases' } });
  assert.equal((await upload(sales('Qty,Unit', '3,bottle'))).qty, 36);
});
