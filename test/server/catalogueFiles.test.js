import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { assertRefused } from '../support/client.js';
import { importFile, previewFile } from '../support/imports.js';
import { linkByMail, partnersFor } from '../support/partners.js';
import { publishCsv } from '../support/reports.js';

const AWKWARD = [
  '=SUM(A1)',
  '+48',
  '-196',
  '@home',
  "'=x",
  '007',
  '7',
  "'007",
  '1.0',
  '4E+12',
  'N/A',
  '-',
  'Total',
  'a;"b", c',
];

const countsOf = ({ added, changed, unchanged, badRows }) => [added, changed, unchanged, badRows];
const causesOf = ({ badRowList }) => badRowList.map(({ row, code }) => `${row} ${code}`);
const listed = async (admin, list, ...fields) =>
  (await admin.get(`/${list}`))[list].map((record) => fields.map((field) => record[field]));

test('a preview writes nothing; importing again updates, and blanks nothing', async (t) => {
  const { admin } = (await partnersFor(t)).distributor;
  const file =
    'Artikelnummer;Bezeichnung;EAN;Preis;Einkaufspreis;Lieferant\n007;Ice;012345678905;12,50;9,00;Fell\nA1;Cups;;3,00;;';
  assert.deepEqual(countsOf((await previewFile(admin, 'products', file)).preview), [2, 0, 0, 0]);
  assert.deepEqual(await listed(admin, 'products'), []);
  await importFile(admin, 'products', file);
  assert.deepEqual(countsOf(await importFile(admin, 'products', file)), [0, 0, 2, 0]);

  const prices = 'SKU,Barcode,Price\n7,12345678905,13.00\na1,,';
  assert.deepEqual((await previewFile(admin, 'products', prices)).preview.changedList, [
    { row: 2, title: 'Ice', detail: '007', changes: [{ field: 'price', from: 1250, to: 1300 }] },
  ]);
  await importFile(admin, 'products', prices);
  assert.deepEqual(await listed(admin, 'products', 'sku', 'name', 'barcode', 'price', 'cost', 'supplierName'), [
    ['007', 'Ice', '012345678905', 1300, 900, 'Fell'],
    ['A1', 'Cups', '', 300, null, ''],
  ]);
});

test('bad rows stop the whole import until they are skipped, and an upload is imported once', async (t) => {
  const { supplier, distributor } = await partnersFor(t);
  const { admin } = distributor;
  const file = 'SKU,Name,Barcode,Price\nA,Ale,,1\nB,Beer,4E+12,1\nA,Ale,,1\nA,Ale,,2\nC,,,1\nD,Dip,,-1';
  const { id, preview } = await previewFile(admin, 'products', file);
  const path = `/imports/products/${id}`;
  assert.deepEqual(causesOf(preview), ['3 cell_rounded', '5 row_contradicts', '6 row_without_name', '7 cell_negative']);
  assert.match(String(await admin.get(`${path}/bad-rows`)), /^3,.*Beer,4E\+12/m);
  await assertRefused(supplier.admin.attempt.post(`${path}/preview`), 404, 'not_found');
  await assertRefused(admin.attempt.post(`${path}/apply`), 409, 'bad_rows');
  assert.deepEqual(await listed(admin, 'products'), []);

  const twice = await Promise.all([1, 2].map(() => admin.attempt.post(`${path}/apply`, { skipBadRows: true })));
  assert.deepEqual(twice.map(({ status }) => status).sort(), [200, 404]);
  assert.deepEqual(await listed(admin, 'products', 'sku', 'price'), [['A', 100]]);
});

test('a file that can be read two ways asks, and one past the limit names it', async (t) => {
  const { admin } = (await partnersFor(t)).distributor;
  const file = 'SKU;Name;Price\nA;Ale;1,250';
  const { id, question } = await previewFile(admin, 'products', file);
  assert.equal(question.setting, 'decimal');
  await assertRefused(admin.attempt.post(`/imports/products/${id}/apply`), 409, 'which_decimal');
  await importFile(admin, 'products', file, { format: { decimal: ',' } });
  assert.deepEqual(await listed(admin, 'products', 'price'), [[125]]);

  const { problem } = await previewFile(admin, 'products', `SKU,Name\n${'A,Ale\n'.repeat(LIMITS.importRows + 1)}`);
  assert.match(problem.message, /limit of 100,000 rows/);
});

test('a file sets only a linked product’s selling price, and tells products of one SKU apart', async (t) => {
  const { supplier, distributor, cola } = await partnersFor(t);
  const { admin } = distributor;
  await linkByMail(supplier, distributor, { productIds: [cola] });
  await importFile(admin, 'products', 'SKU,Name,Price,Pack\nCOLA,Our cola,1.50,6');
  await importFile(admin, 'products', 'SKU,Name,Price,Supplier\nCOLA,Rival cola,0.90,Pop Works');
  assert.deepEqual((await listed(admin, 'products', 'supplierName', 'price', 'sellingPrice', 'unitsPerCase')).sort(), [
    ['Fizz', 100, 150, 24],
    ['Pop Works', 90, null, null],
  ]);
  assert.deepEqual(causesOf((await previewFile(admin, 'products', 'SKU,Price\nCOLA,2')).preview), [
    '2 row_of_several_products',
  ]);
  const { preview } = await previewFile(admin, 'products', await admin.get('/exports/products'));
  assert.deepEqual([countsOf(preview), preview.notes], [[0, 0, 2, 0], {}]);
});

for (const [format, currency] of [
  ['csv', 'KWD'],
  ['xlsx', 'USD'],
]) {
  test(`an export as ${format} imports back unchanged, and into an empty organisation alike`, async (t) => {
    const { server } = await partnersFor(t);
    const [{ admin }, { admin: other }] = [
      await server.addDistributor({ currency }),
      await server.addDistributor({ currency }),
    ];
    for (const [at, text] of AWKWARD.entries()) {
      const product = { sku: text, name: text, supplierName: text, barcode: '012345678905', price: 1255 * at, cost: 1 };
      const { id: chainId } = await admin.post('/chains', { name: text });
      const outlet = { name: text, code: text, address: text, chainId, lat: -1.234, lng: at / 1e7 };
      const [{ id: productId }, { id }] = [
        await admin.post('/products', product),
        await admin.post('/outlets', outlet),
      ];
      if (at === 1)
        for (const path of [`/products/${productId}`, `/outlets/${id}`]) await admin.post(`${path}/archive`);
    }
    for (const lat of [1, 2]) await admin.post('/outlets', { name: 'Kiosk', lat, lng: 3 });

    for (const [list, ...fields] of [
      ['products', 'sku', 'name', 'barcode', 'price', 'cost', 'supplierName', 'unitsPerCase', 'active'],
      ['outlets', 'code', 'name', 'address', 'lat', 'lng', 'active'],
    ]) {
      const [file, records] = [await admin.get(`/exports/${list}`, { format }), await listed(admin, list, ...fields)];
      if (format === 'csv') assert.doesNotMatch(String(file), /(^|,)"?[=+@]/m);
      const { preview } = await previewFile(admin, list, file);
      assert.deepEqual(
        [causesOf(preview), preview.changedList, countsOf(preview)],
        [[], [], [0, 0, records.length, 0]],
      );
      await importFile(other, list, file);
      assert.deepEqual(await listed(other, list, ...fields), records);
      assert.deepEqual(countsOf(await importFile(other, list, file)), [0, 0, records.length, 0]);
    }
    assert.deepEqual(
      await listed(other, 'chains', 'name', 'outlets'),
      await listed(admin, 'chains', 'name', 'outlets'),
    );
  });
}

test('outlets match by code, or else by name and address', async (t) => {
  const { admin } = (await partnersFor(t)).distributor;
  await admin.post('/outlets', { name: 'Kiosk', address: '1 High St', lat: 1, lng: 2 });
  await importFile(admin, 'outlets', 'Code,Name,Address,Chain\n01,Kiosk,1 High St,Mart\n02,Kiosk,2 Low St,MART');
  const file = 'Code,Name,Latitude,Longitude,Status\n1,Big Kiosk,0,0,\n2,,,,Closed.\n3,Half,5,,';
  assert.deepEqual(causesOf((await previewFile(admin, 'outlets', file)).preview), ['4 row_half_position']);
  await importFile(admin, 'outlets', file, { skipBadRows: true });
  assert.deepEqual(await listed(admin, 'outlets', 'code', 'name', 'address', 'lat', 'active'), [
    ['01', 'Big Kiosk', '1 High St', 1, true],
    ['02', 'Kiosk', '2 Low St', null, false],
  ]);
  assert.deepEqual(await listed(admin, 'chains', 'name', 'outlets'), [['Mart', 1]]);
  assert.deepEqual(countsOf(await importFile(admin, 'outlets', 'Code,Name,Address\n1,Deli,9 Mill Rd')), [1, 0, 0, 0]);
});

test('a supplier’s outlets match within their distributor, those of an undone report included', async (t) => {
  const { admin, analyst } = (await partnersFor(t)).supplier;
  const { id: north } = await analyst.post('/distributors', { name: 'North' });
  const { id: south } = await analyst.post('/distributors', { name: 'South' });
  const report = await publishCsv(analyst, south, 'Date,Outlet code,SKU,Quantity\n2025-04-01,S1,COLA,1');
  await analyst.post(`/reports/${report.id}/undo`);
  assert.deepEqual(await listed(admin, 'outlets'), []);

  const file = 'Code,Name\nS1,Corner';
  assert.deepEqual(countsOf(await importFile(admin, 'outlets', file)), [1, 0, 0, 0]);
  assert.deepEqual(countsOf(await importFile(admin, 'outlets', file, { distributorId: north })), [0, 1, 0, 0]);
  assert.deepEqual(countsOf(await importFile(admin, 'outlets', file)), [0, 0, 1, 0]);
  const mixed = 'Code,Name,Distributor\nS1,Depot,south\nS1,Other,East';
  assert.deepEqual(countsOf(await importFile(admin, 'outlets', mixed, { skipBadRows: true })), [1, 0, 0, 1]);
  assert.deepEqual(await listed(admin, 'outlets', 'name', 'distributorId'), [
    ['Corner', north],
    ['Depot', south],
  ]);

  await publishCsv(analyst, north, 'Date,Outlet code,SKU,Quantity\n2025-04-01,S1,COLA,1');
  await publishCsv(analyst, north, 'Outlet code,Status\nS1,closed', { kind: 'outlets' });
  assert.deepEqual(await listed(admin, 'outlets', 'listedClosed'), [[true], [false]]);
  const [corner] = (await admin.get('/outlets')).outlets;
  await assertRefused(
    admin.attempt.put(`/outlets/${corner.id}`, { ...corner, distributorId: null }),
    409,
    'outlet_reported',
  );
});

test('a position with more digits than a workbook keeps is unchanged by it', async (t) => {
  const { admin } = (await partnersFor(t)).distributor;
  await admin.post('/outlets', { name: 'Kiosk', lat: 100 / 3, lng: -10 / 7 });
  const { preview } = await previewFile(admin, 'outlets', await admin.get('/exports/outlets', { format: 'xlsx' }));
  assert.deepEqual(countsOf(preview), [0, 0, 1, 0]);
});
