import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { REPORT_KINDS } from '../../domain/schemas/reports.js';
import { REPORT_TABLES } from '../../domain/tables/reportTables.js';
import { assertRefused } from '../support/client.js';
import { importFile } from '../support/imports.js';
import { addReporter, publishCsv } from '../support/reports.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2024-05-10T12:00:00Z' });
after(() => server.stop());

const MARCH = `Date,Outlet code,SKU,Barcode,Product name,Pack,Price,Qty
2024-03-01,S1,A1,012345678905,Cola 330 ml,24,1.15,6
2024-03-31,S2,B2,,Lemon Soda 1 l,,,4`;

async function withMarch() {
  const reporter = await addReporter(server);
  await reporter.publish(MARCH);
  return reporter;
}

const outletsOf = ({ distributorId }) =>
  server.db.all(
    `SELECT o.name, c.name AS chain FROM outlets o LEFT JOIN chains c ON c.org_id = o.org_id AND c.id = o.chain_id
     WHERE o.distributor_id = :distributorId ORDER BY o.number`,
    { distributorId },
  );

test('added products take what the file gives, and no more', async () => {
  const { products } = await (await withMarch()).analyst.get('/products');
  assert.deepEqual(
    products.map(({ sku, name, barcode, price, unitsPerCase }) => [sku, name, barcode, price, unitsPerCase]),
    [
      ['A1', 'Cola 330 ml', '012345678905', 115, 24],
      ['B2', 'Lemon Soda 1 l', '', null, null],
    ],
  );
});

test('a new SKU loses the spaces between its thousands, and no others', async () => {
  const { analyst, publish, upload } = await addReporter(server);
  const file = (...skus) => ['Date,Outlet code,SKU,Qty', ...skus.map((sku) => `2024-03-01,S1,${sku},1`)].join('\n');
  await publish(file('26 823', '1\u00a0026\u00a0824', '12 34', '012 345'));
  const { products } = await analyst.get('/products');
  assert.deepEqual(products.map(({ sku }) => sku).sort(), ['012 345', '1026824', '12 34', '26823']);
  assert.equal((await upload(file('26823', '1 026 824'))).preview.unknownCount, 0);
});

test('a code in a number format is the same product, outlet and remembered code', async () => {
  const { analyst, publish, upload } = await addReporter(server);
  const file = (...codes) =>
    ['Date;Outlet code;SKU;Qty', ...codes.map((code) => `2024-03-01;${code};${code};1`)].join('\n');
  await publish(file('26,823', '26823', '10.100', '90001'), { codes: [{ code: '90001', action: 'ignore' }] });
  assert.deepEqual(
    (await analyst.get('/products')).products.map(({ sku }) => sku),
    ['10.100', '26823'],
  );
  const { preview } = await upload(file('26.823', '10100', '90.001'));
  assert.deepEqual([preview.products, preview.unknownCount, preview.newOutlets, preview.ignoredRows], [2, 0, 0, 1]);
  assert.equal((await upload(file('26.823', '26823'))).preview.unknownCount, 1);
});

test('a barcode matches without its leading zero, and 4E+12 is a bad row', async () => {
  const { upload } = await withMarch();
  const { qty, preview } = await upload('Date,Outlet code,EAN,Qty\n2024-04-01,S1,12345678905,3\n2024-04-01,S1,4E+12,1');
  assert.deepEqual([qty, preview.unknownCount, preview.badRowCauses], [3, 0, [{ code: 'cell_rounded', count: 1 }]]);
});

test('unknown codes are matched, added or ignored, and are known the next time', async () => {
  const { analyst, upload, change, attemptToPublish, finish } = await withMarch();
  const file = (day) =>
    ['Date,Outlet code,Item no,Description,Qty', '900,LEM. SODA 1L,5', '901,Tonic,7', '902,Rival beer,100']
      .map((line, index) => (index > 0 ? `${day},S1,${line}` : line))
      .join('\n');
  const report = await upload(file('2024-04-01'));
  await assertRefused(attemptToPublish(report), 409, 'unknown_products');
  const suggested = report.preview.unknownCodes.map(({ suggestions }) => suggestions);
  assert.deepEqual(
    suggested.map((products) => products.map(({ sku }) => sku)),
    [['B2'], [], []],
  );

  const match = { code: '900', action: 'match', productId: suggested[0][0].id };
  await assertRefused(
    analyst.attempt.put(`/reports/${report.id}/codes`, { codes: [{ ...match, productId: 'x' }] }),
    404,
    'not_found',
  );
  await change(report, 'codes', { codes: [match, { code: '902', action: 'ignore' }] });
  await change(report, 'codes', { codes: [{ code: '901', action: 'add' }] });
  await finish(report);
  assert.deepEqual(
    (await analyst.get('/products')).products.map(({ sku }) => sku),
    ['901', 'A1', 'B2'],
  );
  assert.equal(
    (await analyst.get('/analytics/sellin', { from: '2024-04', to: '2024-04', sku: 'B2' })).months[0].qty,
    5,
  );

  const { qty, preview } = await upload(file('2024-05-01'));
  assert.deepEqual([qty, preview.ignoredRows, preview.unknownCodes], [12, 1, []]);
});

test('cases become units by the pack, for the whole file or row by row, and never by a guess', async () => {
  const { upload } = await withMarch();
  const cases = await upload(
    'Date,Outlet code,SKU,Unit,Cases,Price\n2024-04-01,S1,A1,can,1.5,20\n2024-04-01,S1,B2,bottle,2,9',
  );
  assert.deepEqual(
    [cases.qty, cases.preview.badRowList[0].code, cases.format.columns.price],
    [36, 'row_without_pack', undefined],
  );
  const mixed = await upload('Date,Outlet code,SKU,Qty,UOM\n2024-04-01,S1,A1,2,CS\n2024-04-01,S1,A1,2,EA');
  assert.equal(mixed.qty, 50);
});

test('a stock report sums a product over its rows, as of its latest date or else today', async () => {
  const { analyst, publish, undo } = await withMarch();
  const levels = async () => (await analyst.get('/supply/stock')).rows.map(({ qty, day }) => [qty, day]);
  const dated = 'Date,Warehouse,SKU,On hand\n2024-04-30,N,A1,10\n2024-04-30,S,A1,5\n2024-03-31,N,A1,99';
  await publish(dated, { kind: 'stock', skipBadRows: true });
  const undated = await publish('SKU,Stock (cases)\nA1,2', { kind: 'stock' });
  assert.deepEqual(await levels(), [[48, '2024-05-10']]);
  await undo(undated);
  assert.deepEqual(await levels(), [[15, '2024-04-30']]);
});

test('an outlet list adds, names and closes outlets, and undoing it restores the figures', async () => {
  const reporter = await withMarch();
  await reporter.publish('Date,Outlet code,SKU,Qty\n2024-04,S1,A1,1');
  const percentInApril = async () =>
    (await reporter.analyst.get('/analytics/distribution', { from: '2024-04', to: '2024-04', sku: 'A1' })).skus[0]
      .percent;
  const file = 'Code,Name,Status\nS1,One,open\nS2,Two,closed\nS3,Three,open\nS4,Four,\nS5,Five,A';
  const list = await reporter.publish(file, { kind: 'outlets' });
  assert.deepEqual([list.preview.newOutlets, outletsOf(reporter)[0].name, await percentInApril()], [3, 'One', 25]);
  await reporter.undo(list);
  assert.equal(await percentInApril(), 50);
  assert.equal((await reporter.analyst.get('/outlet-chains')).total, 2);
});

test('undoing lists in any order puts chains back, and a chain set by hand outlives them', async () => {
  const reporter = await addReporter(server);
  const { analyst, publish, undo } = reporter;
  const chain = () => outletsOf(reporter)[0].chain;
  const list = (name) => publish(`Code,Chain\nS1,${name}`, { kind: 'outlets' });
  const sell = (month, name) => publish(`Date,Outlet code,Chain,SKU,Qty\n2024-${month},S1,${name},A1,1`);

  const [first, second] = [await list('First'), await list('Second')];
  await sell('01', 'Sold');
  await undo(first);
  assert.equal(chain(), 'Second');
  await undo(second);
  assert.equal(chain(), 'Sold');

  await analyst.post('/outlet-chains', { name: 'By hand' });
  await sell('02', 'Sold again');
  assert.equal(chain(), 'By hand');
  const [third, fourth] = [await list('Third'), await list('Fourth')];
  await undo(third);
  assert.equal(chain(), 'Fourth');
  await undo(fourth);
  assert.equal(chain(), 'By hand');

  const fifth = await list('Fifth');
  await analyst.post('/outlet-chains', { name: 'Corrected' });
  await undo(fifth);
  assert.equal(chain(), 'Corrected');
});

const describedOutlets = async ({ analyst }) =>
  (await analyst.get('/outlets')).outlets.map(({ code, name, address }) => [code, name, address].join());
const saleTo = (outlet, month = '03') => `Date,Outlet code,Outlet,Address,SKU,Qty\n2024-${month},${outlet},A1,5`;

test('an outlet does not keep the name and address that only an undone report gave it', async () => {
  const reporter = await addReporter(server);
  await reporter.undo(await reporter.publish(saleTo('S1,Wrong shop,Far Street')));
  await reporter.publish(saleTo('S1,Corner shop,Near Street'));
  await reporter.publish(saleTo('S1,Later name,Later Street', '04'));
  assert.deepEqual(await describedOutlets(reporter), ['S1,Corner shop,Near Street']);
});

test('an outlet that is given its code is matched before the twin that an undone report left', async () => {
  const { admin, analyst } = await server.addSupplier();
  const { id: distributorId } = await analyst.post('/distributors', { name: 'Wholesale' });
  const outlet = await admin.post('/outlets', { name: 'Corner shop', distributorId });
  const { id } = await publishCsv(analyst, distributorId, saleTo('S1,,'));
  await analyst.post(`/reports/${id}/undo`);
  await admin.put(`/outlets/${outlet.id}`, { ...outlet, code: 'S1' });

  await publishCsv(analyst, distributorId, saleTo('S1,,'));
  await importFile(admin, 'outlets', 'Code,Address\nS1,Near Street', { distributorId });
  assert.deepEqual(await describedOutlets({ analyst }), ['S1,Corner shop,Near Street']);
});

test('7 is not the outlet 007 if it has another name and another address', async () => {
  const reporter = await addReporter(server);
  await reporter.publish(saleTo('007,Corner shop,Near Street'));
  await reporter.publish(saleTo('7,Kiosk,Far Street', '04'));
  assert.deepEqual(await describedOutlets(reporter), ['007,Corner shop,Near Street', '7,Kiosk,Far Street']);
});

test('an outlet known only by a code with spaces between its thousands takes its name from a later list', async () => {
  const reporter = await addReporter(server);
  await reporter.publish(saleTo('26 823,,'));
  await reporter.publish('Code,Name\n26823,Corner shop', { kind: 'outlets' });
  assert.deepEqual(await describedOutlets(reporter), ['26823,Corner shop,']);
});

test('a skipped row closes no outlet and prices no product', async () => {
  const { analyst, publish } = await addReporter(server);
  const skip = { skipBadRows: true };
  await publish('Date,Outlet code,SKU,Price,Qty\n2024-03-01,S1,A1,,5\n2024-03-32,S1,A1,9.99,1', skip);
  await publish('Code,Status,Latitude,Longitude\nS1,,1,1\nS1,closed,999,1', { kind: 'outlets', ...skip });
  assert.equal((await analyst.get('/products')).products[0].price, null);
  assert.equal((await analyst.get('/outlets')).outlets[0].listedClosed, false);
});

test('the price on a row that counts cases is not taken for that of one unit', async () => {
  const { analyst, publish } = await addReporter(server);
  await publish(`Date,Outlet code,SKU,UOM,Units per case,Unit price,Qty
2024-03-01,S1,A1,EA,12,1.15,5
2024-03-31,S1,A1,CS,12,13.80,2
2024-03-31,S1,B2,CS,6,9.00,2`);
  const { products } = await analyst.get('/products');
  assert.deepEqual(
    products.map(({ price }) => price),
    [115, null],
  );
});

test('every column of every template is recognised', async () => {
  const { analyst, upload } = await addReporter(server);
  const cells = { date: '2024-04-01', outletCode: 'S1', sku: 'A1', qty: '1' };
  for (const kind of REPORT_KINDS) {
    const fields = Object.entries(REPORT_TABLES[kind].fields);
    const template = await analyst.get(`/report-templates/${kind}`);
    const { format } = await upload(template + fields.map(([name]) => cells[name]).join(), { kind });
    assert.deepEqual(format.columns, Object.fromEntries(fields.map(([name, { title }]) => [name, title])));
    const workbook = await analyst.get(`/report-templates/${kind}`, { type: 'xlsx' });
    assert.equal((await upload(workbook, { kind })).problem.code, 'table_empty');
  }
});
