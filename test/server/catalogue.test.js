import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agentOutlet } from '../../domain/schemas/catalogue.js';
import { saveOutlet } from '../../server/features/catalogue/service.js';
import { assertRefused } from '../support/client.js';
import { act } from '../support/fieldTrade.js';
import { importFile } from '../support/imports.js';
import { linkByMail, partnersFor } from '../support/partners.js';
import { publishCsv } from '../support/reports.js';

const namesOf = (records) => records.map(({ name }) => name);
const assertHas = (record, fields) => assert.deepEqual(record, { ...record, ...fields });

test('a product is added, edited, archived and restored, under a SKU of its own', async (t) => {
  const { admin } = (await partnersFor(t)).distributor;
  const ice = { sku: 'Ice-1', name: 'Ice', barcode: '96385074', price: 130, supplierName: 'Fell', cost: 85 };
  const { id } = await admin.post('/products', ice);
  await assertRefused(admin.attempt.post('/products', { sku: 'ICE-1 ', name: 'Other' }), 409, 'sku_taken');
  await admin.put(`/products/${id}`, { ...ice, name: 'Ice cubes', price: null });
  await admin.post(`/products/${id}/archive`);
  await assertRefused(admin.attempt.post('/products', ice), 409, 'sku_archived');
  await admin.post(`/products/${id}/restore`);
  assertHas((await admin.get('/products')).products[0], { ...ice, name: 'Ice cubes', price: null, active: true });
});

test('a mistyped barcode is refused, but one that a file brought holds up no other change', async (t) => {
  const { admin } = (await partnersFor(t)).distributor;
  const product = { sku: 'A', name: 'Apple', barcode: '4006381333932' };
  await assertRefused(admin.attempt.post('/products', product), 400, 'invalid_input');
  await importFile(admin, 'products', 'SKU,Name,EAN\nA,Apple,4006381333932');
  const [{ id }] = (await admin.get('/products')).products;
  await admin.put(`/products/${id}`, { ...product, price: 5 });
  await assertRefused(admin.attempt.put(`/products/${id}`, { ...product, barcode: '96385075' }), 400, 'invalid_input');
});

test('of a linked product only the selling price is set, and agents see no other', async (t) => {
  const { supplier, distributor, cola } = await partnersFor(t);
  const { admin } = distributor;
  await linkByMail(supplier, distributor, { productIds: [cola] });
  const [{ id }] = (await admin.get('/products')).products;
  await assertRefused(admin.attempt.put(`/products/${id}`, { sku: 'X', name: 'X' }), 409, 'product_linked');
  await assertRefused(admin.attempt.post(`/products/${id}/archive`), 409, 'product_linked');
  await admin.put(`/products/${id}/selling-price`, { sellingPrice: 150 });
  await supplier.admin.put(`/products/${cola}`, { sku: 'COLA', name: 'Cola Zero', price: 110 });

  assertHas(await admin.get(`/products/${id}`), {
    name: 'Cola Zero',
    price: 110,
    sellingPrice: 150,
    supplierName: 'Fizz',
  });
  const [{ price, cost }] = (await (await distributor.addMember('agent')).get('/products')).products;
  assert.deepEqual([price, cost], [150, undefined]);
  assert.equal((await supplier.admin.get(`/products/${cola}`)).sellingPrice, null);
});

test('a new distributor has the usual photo categories, whose names stay unique', async (t) => {
  const { supplier, distributor } = await partnersFor(t);
  const { admin } = distributor;
  const { categories } = await admin.get('/photo-categories');
  assert.deepEqual(namesOf(categories), ['Competitors', 'Display', 'Fridge', 'Shelf']);
  assert.deepEqual(await supplier.admin.get('/photo-categories'), { categories: [] });

  const path = `/photo-categories/${categories[0].id}`;
  await assertRefused(admin.attempt.put(path, { name: ' SHELF' }), 409, 'name_taken');
  await admin.put(path, { name: 'Rivals' });
  await admin.post(`${path}/archive`);
  await assertRefused(admin.attempt.post('/photo-categories', { name: 'rivals' }), 409, 'name_archived');
});

test('another organisation’s records are not found', async (t) => {
  const { supplier, distributor, cola } = await partnersFor(t);
  const { id: chainId } = await supplier.admin.post('/chains', { name: 'Mart' });
  const { id: distributorId } = await supplier.analyst.post('/distributors', { name: 'Wholesale' });
  const { id } = await supplier.admin.post('/outlets', { name: 'Shop', chainId, distributorId });
  const { get, post, put } = distributor.admin.attempt;
  for (const attempt of [
    get(`/products/${cola}`),
    put(`/products/${cola}`, { sku: 'A', name: 'A' }),
    post(`/products/${cola}/archive`),
    put(`/outlets/${id}`, { name: 'A' }),
    post(`/outlets/${id}/archive`),
    put(`/chains/${chainId}`, { name: 'A' }),
    post('/outlets', { name: 'A', chainId }),
    post('/outlets', { name: 'A', distributorId }),
  ]) {
    await assertRefused(attempt, 404, 'not_found');
  }
});

test('an agent’s edit keeps an outlet’s code and its archiving, and gets a later updatedAt', async (t) => {
  const { distributor } = await partnersFor(t);
  const { admin } = distributor;
  const { id, updatedAt } = await admin.post('/outlets', { name: 'Shop', code: 'S1' });
  await assertRefused(admin.attempt.post('/outlets', { name: 'Other', code: 's1' }), 409, 'outlet_code_taken');
  await assertRefused(admin.attempt.post('/outlets', { name: 'Other', lat: 1 }), 400, 'invalid_input');
  await admin.post(`/outlets/${id}/archive`);

  const edit = { ...agentOutlet.parse({ id, name: 'Kiosk' }), code: '', active: true };
  const saved = await act(await distributor.addMember('agent'), saveOutlet, edit);
  assertHas(saved, { name: 'Kiosk', code: 'S1', active: false });
  assert.ok(saved.updatedAt > updatedAt);
});

test('archiving and restoring outlets leaves past periods as they were', async (t) => {
  const { server, supplier } = await partnersFor(t);
  const { admin, analyst } = supplier;
  const { id: distributorId } = await analyst.post('/distributors', { name: 'Wholesale' });
  await importFile(admin, 'outlets', 'Code,Status\nA1,open\nB1,open\nC1,closed\nD1,closed', { distributorId });
  const sales = (...rows) => publishCsv(analyst, distributorId, ['Date,Outlet code,SKU,Quantity', ...rows].join('\n'));
  await sales('2025-04-01,C1,COLA,1', '2025-06-15,A1,COLA,1');
  const [, open, closed] = (await admin.get('/outlets')).outlets;
  async function activeIn(month) {
    return (await analyst.get('/analytics/distribution', { from: month, to: month, sku: 'COLA' })).skus[0]
      .activeOutlets;
  }
  const active = () => Promise.all(['2025-04', '2025-05', '2025-06', '2025-07'].map(activeIn));

  await admin.post(`/outlets/${open.id}/archive`);
  server.setNow('2025-07-05T12:00:00Z');
  await sales('2025-06-16,A1,COLA,1', '2025-07-05,A1,COLA,1');
  assert.deepEqual(await active(), [3, 2, 1, 1]);
  for (const { id } of [open, closed]) await admin.post(`/outlets/${id}/restore`);
  assert.deepEqual(await active(), [3, 2, 1, 3]);
  for (const move of ['archive', 'restore', 'restore']) await admin.post(`/outlets/${open.id}/${move}`);
  assert.deepEqual(await active(), [3, 2, 1, 3]);
});
