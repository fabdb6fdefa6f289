import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthStatus } from '../../domain/coverage.js';
import { assertRefused } from '../support/client.js';
import { linkByMail, partnersFor } from '../support/partners.js';
import { publishCsv, settled, uploadReport } from '../support/reports.js';
import { serverFor } from '../support/server.js';

const csv = (...rows) => ['Date,Outlet code,SKU,Quantity', ...rows].join('\n');
const JANUARY = csv('2025-01-01,S1,COLA,10', '2025-01-31,S2,TEA,5');
const EARLY_MARCH = csv('2025-03-01,S1,COLA,3', '2025-03-10,S1,COLA,4');

async function setUp(t) {
  const server = await serverFor(t, { now: '2025-04-15T12:00:00Z' });
  const supplier = await server.addSupplier();
  const { id } = await supplier.analyst.post('/distributors', { name: '  Northern   Trade ' });
  return { server, supplier, analyst: supplier.analyst, id, path: `/distributors/${id}` };
}

test('a name is tidied, needed, and unique whatever its case or spacing', async (t) => {
  const { analyst, path } = await setUp(t);
  await analyst.post('/distributors', { name: 'Eastern' });
  await assertRefused(analyst.attempt.post('/distributors', { name: 'northerntrade' }), 409, 'distributor_name_taken');
  await assertRefused(analyst.attempt.put(path, { name: 'EASTERN' }), 409, 'distributor_name_taken');
  await assertRefused(analyst.attempt.post('/distributors', { name: ' ' }), 400, 'invalid_input');
  assert.equal((await analyst.get(path)).name, 'Northern Trade');

  await analyst.put(path, { name: 'NORTHERN Trade' });
  const { distributors } = await analyst.get('/distributors');
  assert.deepEqual(
    distributors.map(({ name }) => name),
    ['Eastern', 'NORTHERN Trade'],
  );
});

test('the list tells the state of each month, following undo and the end month', async (t) => {
  const { analyst, id, path } = await setUp(t);
  async function states() {
    const [distributor] = (await analyst.get('/distributors')).distributors;
    return ['2025-01', '2025-02', '2025-03', '2025-04'].map((month) => monthStatus(distributor, month));
  }
  await publishCsv(analyst, id, JANUARY);
  const march = await publishCsv(analyst, id, EARLY_MARCH);
  assert.deepEqual(await states(), ['reported', 'missing', 'partial', 'notDue']);

  await analyst.put(path, { endMonth: '2025-01' });
  await analyst.put(path, { name: 'Northern' });
  assert.deepEqual(await states(), ['reported', 'ended', 'ended', 'ended']);
  await assertRefused(analyst.attempt.put(path, { endMonth: '2025-13' }), 400, 'invalid_input');

  await analyst.put(path, { endMonth: null });
  await analyst.post(`/reports/${march.id}/undo`);
  assert.deepEqual(await states(), ['reported', 'missing', 'missing', 'notDue']);
});

test('a forgotten format is no longer applied', async (t) => {
  const { analyst, id, path } = await setUp(t);
  await publishCsv(analyst, id, JANUARY);
  const [{ kind, format }] = (await analyst.get(path)).formats;
  assert.deepEqual([kind, format.columns.qty], ['sales', 'Quantity']);
  assert.equal((await uploadReport(analyst, id, EARLY_MARCH)).remembered, true);

  await analyst.delete(`${path}/formats/sales`);
  assert.deepEqual((await analyst.get(path)).formats, []);
  assert.equal((await uploadReport(analyst, id, EARLY_MARCH)).remembered, false);
});

test('a changed item code holds for the next file, and a forgotten one is asked about again', async (t) => {
  const { server, analyst, id, path } = await setUp(t);
  const first = await uploadReport(analyst, id, csv('2025-01-01,S1,COLA,10', '2025-01-31,S1,N/100,5'));
  await analyst.put(`/reports/${first.id}/codes`, { codes: [{ code: 'N/100', action: 'ignore' }] });
  await analyst.post(`/reports/${first.id}/publish`, { addUnknownProducts: true });
  await settled(analyst, first.id);
  const meaning = async () => (await analyst.get(`${path}/codes`)).codes.find(({ code }) => code === 'N/100');
  assert.equal((await meaning()).productId, null);

  const rival = (await server.addSupplier()).analyst;
  await publishCsv(rival, (await rival.post('/distributors', { name: 'Theirs' })).id, JANUARY);
  const [theirs] = (await rival.get('/products')).products;
  await assertRefused(analyst.attempt.put(`${path}/codes`, { code: 'N/100', productId: theirs.id }), 404, 'not_found');
  await assertRefused(analyst.attempt.put(`${path}/codes`, { code: 'N/999', productId: null }), 404, 'not_found');

  const [cola] = (await analyst.get('/products')).products;
  await analyst.put(`${path}/codes`, { code: 'n/100', productId: cola.id });
  assert.equal((await meaning()).sku, 'COLA');
  const february = csv('2025-02-14,S1,N/100,7');
  const { qty, preview } = await uploadReport(analyst, id, february);
  assert.deepEqual([qty, preview.unknownCount], [7, 0]);

  await analyst.delete(`${path}/codes`, { code: 'N/100' });
  assert.equal((await uploadReport(analyst, id, february)).preview.unknownCount, 1);
});

test('only a distributor that has never been used can be removed', async (t) => {
  const { analyst, id, path } = await setUp(t);
  await publishCsv(analyst, id, JANUARY);
  await assertRefused(analyst.attempt.delete(path), 409, 'distributor_in_use');

  const mistake = await analyst.post('/distributors', { name: 'Mistake' });
  await analyst.delete(`/distributors/${mistake.id}`);
  await assertRefused(analyst.attempt.get(`/distributors/${mistake.id}`), 404, 'not_found');
});

test('another supplier finds nothing of a file distributor', async (t) => {
  const { server, path } = await setUp(t);
  const { analyst: rival } = await server.addSupplier();
  const code = { code: 'A', productId: null };
  assert.deepEqual((await rival.get('/distributors')).distributors, []);
  for (const attempted of [
    rival.attempt.get(path),
    rival.attempt.put(path, { name: 'Mine' }),
    rival.attempt.delete(path),
    rival.attempt.delete(`${path}/formats/sales`),
    rival.attempt.get(`${path}/codes`),
    rival.attempt.put(`${path}/codes`, code),
    rival.attempt.delete(`${path}/codes`, code),
  ]) {
    await assertRefused(attempted, 404, 'not_found');
  }
});

test('a linked distributor is listed but not editable, and the one that it continues keeps an end month', async (t) => {
  const { supplier, distributor, cola } = await partnersFor(t);
  const { analyst } = supplier;
  const before = await analyst.post('/distributors', { name: 'Vans by mail' });
  const offer = { productIds: [cola], continuesDistributorId: before.id, endMonth: '2025-03' };
  const id = await linkByMail(supplier, distributor, offer, { sharesStock: true });

  assert.deepEqual(await analyst.get(`/distributors/${id}`), {
    ...{ id, name: 'Vans', kind: 'linked', today: '2025-06-15', firstDay: null, endMonth: null, reports: [] },
    ...{ sharesImages: false, sharesStock: true },
  });
  await assertRefused(analyst.attempt.put(`/distributors/${id}`, { name: 'Mine' }), 404, 'not_found');
  await assertRefused(
    analyst.attempt.put(`/distributors/${before.id}`, { endMonth: null }),
    409,
    'distributor_continued',
  );
});
