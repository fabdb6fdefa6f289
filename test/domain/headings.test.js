import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCell } from '../../domain/tables/cells.js';
import { FIELDS } from '../../domain/tables/fields.js';
import { recogniseColumns } from '../../domain/tables/recognise.js';
import { REPORT_TABLES } from '../../domain/tables/reportTables.js';

/** The heading that a field gets among columns that all hold the same `cell`. */
function chosen(kind, field, cell, headings) {
  const columns = headings.map((heading) => ({ heading, isNamed: true, cells: [cell] }));
  return recogniseColumns(REPORT_TABLES[kind], columns)[field];
}

function assertLastIsChosen(field, cell, choices) {
  for (const headings of choices) assert.equal(chosen('sales', field, cell, headings), headings.at(-1));
}

test('an outlet’s address is where the goods go, not where the bill does', () => {
  assertLastIsChosen('address', '1 High St', [
    ['Billing address', 'Delivery address'],
    ['Bill to address', 'Ship to address'],
    ['Billing Street', 'Shipping Street'],
    ['Customer address', 'Store address'],
    ['Billing address', 'Street'],
    ['Address Line 2', 'Address Line 1'],
    ['Billing address'],
  ]);
});

test('figures of other periods, and budgets, are not taken for the quantity', () => {
  assertLastIsChosen('qty', '12', [
    ['Units LY', 'Units TY'],
    ['Qty last year', 'Qty this year'],
    ['Qty sold YTD', 'Units MTD'],
    ['Budget qty', 'Cases'],
    ['Menge Vorjahr', 'Kartons'],
    ['Monthly qty'],
  ]);
  assert.equal(chosen('sales', 'qty', '12', ['Qty YTD']), undefined);
});

test('the day on which a report was drawn up dates its sales only where nothing else does', () => {
  assertLastIsChosen('date', '2024-03-01', [
    ['Report date', 'Transaction date'],
    ['Report date', 'Report month'],
    ['Report date', 'Week'],
    ['Report date'],
  ]);
});

test('stock is not dated by when it expires, arrived or last sold', () => {
  for (const heading of ['Best before', 'Exp. date', 'MHD', 'Received date', 'Last sale date']) {
    assert.equal(chosen('stock', 'date', '2024-03-01', [heading]), undefined);
  }
  assert.equal(chosen('stock', 'date', '2024-03-01', ['Snapshot date']), 'Snapshot date');
});

test('week 3 is never read as March', () => {
  const read = (heading, cell) => readCell(cell, { ...FIELDS.date, heading });
  for (const heading of ['Week', 'YearWeek', 'KW', 'Semana']) {
    assert.deepEqual(read(heading, '202403'), { fault: 'cell_is_week' });
  }
  assert.deepEqual([read('Week ending', '2024-03-10'), read('Period', '202403')], ['2024-03-10', '2024-03']);
});
