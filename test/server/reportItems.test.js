import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addReporter } from '../support/reports.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2024-05-10T12:00:00Z' });
after(() => server.stop());

const [EAN, OTHER_EAN] = ['4006381333931', '5000112637922'];

const fileOf =
  (headings) =>
  (month, ...rows) =>
    [`Date,Outlet code,${headings},Qty`, ...rows.map((row) => `2024-${month},S1,${row}`)].join('\n');
const withSkus = fileOf('SKU,Barcode,Product name');
const withoutSkus = fileOf('Barcode,Product name');

const unknownIn = ({ preview }) => preview.unknownCodes.map(({ code, qty }) => [code, qty]);

async function soldIn({ analyst }, month) {
  const period = { from: `2024-${month}`, to: `2024-${month}` };
  const { products } = await analyst.get('/products');
  const qtyOf = async (sku) => (await analyst.get('/analytics/sellin', { ...period, sku })).months[0].qty;
  return Promise.all(products.map(async ({ sku, name }) => [sku, name, await qtyOf(sku)]));
}

test('with no SKUs, names tell apart the products that share a barcode, also in later files', async () => {
  const reporter = await addReporter(server);
  await reporter.publish(withoutSkus('01', `${EAN},Cola,1`, `0${EAN},COLA ZERO,2`, `${EAN},Cola Zero,4`));
  await reporter.publish(withoutSkus('02', `${EAN},Cola Zero,8`), { addUnknownProducts: false });
  const sold = (cola, zero) => [
    [EAN, 'Cola', cola],
    [`${EAN}-2`, 'Cola Zero', zero],
  ];
  assert.deepEqual([await soldIn(reporter, '01'), await soldIn(reporter, '02')], [sold(1, 6), sold(0, 8)]);
  assert.deepEqual(unknownIn(await reporter.upload(withoutSkus('03', `${EAN},,1`, `${EAN},Cola,2`))), [[EAN, 1]]);
});

test('a match for a shared barcode is remembered for that name alone', async () => {
  const reporter = await addReporter(server);
  await reporter.publish(withSkus('01', `A1,${EAN},Cola,1`, `A2,${EAN},Cola Zero,1`));
  const { products } = await reporter.analyst.get('/products');
  const report = await reporter.upload(withSkus('02', `,${EAN},CL ZR,5`, 'A1,,,1'));
  const [{ code }] = report.preview.unknownCodes;
  await reporter.change(report, 'codes', { codes: [{ code, action: 'match', productId: products[1].id }] });
  await reporter.finish(report);

  assert.deepEqual(unknownIn(await reporter.upload(withSkus('03', `,${EAN},CL ZR,5`, 'A1,,,1'))), []);
  assert.deepEqual(unknownIn(await reporter.upload(withSkus('03', `,${EAN},CL,7`, 'A1,,,1'))), [[`${EAN} CL`, 7]]);
});

test('a second name beside a known barcode is asked about, unless the barcode is ignored', async () => {
  const { publish, upload } = await addReporter(server);
  const codes = [{ code: OTHER_EAN, action: 'ignore' }];
  await publish(withoutSkus('01', `${EAN},Cola,1`, `${OTHER_EAN},Rival,1`), { codes });
  const rows = [`${EAN},Cola,1`, `${EAN},Cola Zero,2`, `${OTHER_EAN},Rival,4`, `${OTHER_EAN},Rival Light,8`];
  assert.deepEqual(unknownIn(await upload(withoutSkus('02', ...rows))), [[`${EAN} Cola Zero`, 2]]);
  assert.deepEqual(unknownIn(await upload(withoutSkus('02', `${EAN},Cola 330 ml,1`))), []);
});

test('a new SKU is not taken for a product whose barcode it has, if the file gives the two different names', async () => {
  const { publish, upload } = await addReporter(server);
  await publish(withSkus('01', `A1,${EAN},Cola,1`));
  assert.deepEqual(unknownIn(await upload(withSkus('02', `900,${EAN},Cola,1`, `901,${EAN},Zero,2`))), [['901', 2]]);
});

test('rows that leave out a new product’s SKU join those that give it', async () => {
  const reporter = await addReporter(server);
  const rows = [`,${EAN},,1`, 'N1,,Tonic,2', ',,TONIC,4', `,${EAN},Tonic,8`, `,${OTHER_EAN},Soda,16`, ',,Soda,32'];
  const report = await reporter.publish(withSkus('01', ...rows), { codes: [{ code: OTHER_EAN, action: 'add' }] });
  assert.equal(report.preview.unknownCodes.length, 2);
  assert.deepEqual(await soldIn(reporter, '01'), [
    [OTHER_EAN, 'Soda', 48],
    ['N1', 'Tonic', 15],
  ]);
  assert.deepEqual(unknownIn(await reporter.upload(withSkus('02', `,${EAN},,1`, 'N1,,,1'))), []);
});

test('a row without a SKU joins nothing where it could be either of two, or says otherwise', async () => {
  const { upload, publish } = await addReporter(server);
  const unknownCount = async (...rows) => (await upload(withSkus('02', ...rows))).preview.unknownCount;
  assert.equal(await unknownCount('N1,,Tonic,1', 'N2,,Tonic,1', ',,Tonic,1'), 3);
  assert.equal(await unknownCount(`N1,${EAN},Tonic,1`, `N2,${EAN},Soda,1`, `,${EAN},,1`, `,${EAN},Soda,1`), 3);
  assert.equal(await unknownCount(`N1,${EAN},Tonic,1`, `,${OTHER_EAN},Tonic,1`, `,${EAN},Soda,1`), 3);
  assert.equal(await unknownCount('N1,,Tonic,1', `,${EAN},Tonic,1`, `,${OTHER_EAN},Tonic,1`), 3);

  await publish(withSkus('01', 'N1,,Tonic,1', 'N2,,Tonic,1'));
  assert.equal(await unknownCount('N1,,Tonic,1', ',,Tonic,1'), 1);
});
