import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { importFile } from '../support/imports.js';
import { publishCsv, uploadReport } from '../support/reports.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2024-05-10T12:00:00Z' });
after(() => server.stop());

/** Takes items such as 'A1,Cola,1.15'. */
const sales = (month, items) =>
  ['Date,Outlet,SKU,Product name,Price,Qty', ...items.map((item) => `2024-${month},Shop,${item},5`)].join('\n');

async function addSupplier() {
  const { admin, analyst } = await server.addSupplier();
  const { id } = await analyst.post('/distributors', { name: 'Wholesale' });
  const products = async () => (await admin.get('/products')).products;
  return {
    admin,
    analyst,
    products,
    upload: (month, ...items) => uploadReport(analyst, id, sales(month, items)),
    sell: (month, ...items) => publishCsv(analyst, id, sales(month, items)),
    undo: (report) => analyst.post(`/reports/${report.id}/undo`),
    inUse: async () =>
      (await products()).filter(({ active }) => active).map(({ sku, name, price }) => [sku, name, price].join()),
  };
}

test('a product that reports added is archived once the last that names it is undone', async () => {
  const { sell, undo, inUse } = await addSupplier();
  const [first, second] = [await sell('02', 'A1,Cola,1', 'B2,Beer,2'), await sell('03', 'A1,Cola,1')];
  await undo(first);
  assert.deepEqual(await inUse(), ['A1,Cola,100']);
  await undo(second);
  assert.deepEqual(await inUse(), []);
});

test('it stays if someone has edited it or planned for it', async () => {
  const { admin, analyst, products, sell, undo, inUse } = await addSupplier();
  const report = await sell('03', 'A1,Cola,1', 'B2,Beer,2', 'C3,Tea,3');
  const [cola] = await products();
  await admin.put(`/products/${cola.id}`, { ...cola, name: 'Cola Zero' });
  await analyst.put('/plans', { plans: [{ sku: 'B2', month: '2024-06', qty: 10 }] });
  await undo(report);
  assert.deepEqual(await inUse(), ['A1,Cola Zero,100', 'B2,Beer,200']);
});

test('a corrected file is asked about it again, and gives it its own name and price', async () => {
  const { analyst, upload, sell, undo, inUse } = await addSupplier();
  await undo(await sell('03', 'A1,Wrong,115'));
  assert.equal((await upload('03', 'A1,Cola,1.15')).preview.unknownCount, 1);
  const corrected = await sell('03', 'A1,Cola,1.15');
  const { months } = await analyst.get('/analytics/sellin', { from: '2024-03', to: '2024-03', sku: 'A1' });
  assert.deepEqual([await inUse(), months[0].qty], [['A1,Cola,115'], 5]);
  await undo(corrected);
  assert.deepEqual(await inUse(), []);
});

test('its SKU can be added by hand or imported, and an export still imports back unchanged', async () => {
  const { admin, sell, undo, inUse } = await addSupplier();
  await undo(await sell('03', 'A1,Wrong,115', 'B2,Wrong,115'));
  assert.equal(
    (await importFile(admin, 'products', await admin.get('/exports/products', { format: 'csv' }))).unchanged,
    2,
  );
  await admin.post('/products', { sku: 'A1', name: 'Cola', price: 100 });
  assert.equal((await importFile(admin, 'products', 'SKU,Name\nB2,Beer')).added, 1);
  await undo(await sell('04', 'A1,Wrong,115', 'B2,Wrong,115'));
  assert.deepEqual(await inUse(), ['A1,Cola,100', 'B2,Beer,']);
});
