import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { monthRange } from '../../domain/calendar.js';
import { assertRefused } from '../support/client.js';
import { addPlanningSupplier, IN_APRIL, storedPlans } from '../support/plans.js';
import { serverFor } from '../support/server.js';

const IN_MAY = '2026-05-04T12:00:00Z';
const cola = (qty, more) => ({ sku: 'COLA', month: '2026-04', qty, ...more });
const gridRow = async (analyst, sku) => (await analyst.get('/plans/grid')).skus.find((row) => row.sku === sku);

async function open(t, options) {
  const server = await serverFor(t, { now: IN_APRIL });
  return { server, ...(await addPlanningSupplier(server, options)) };
}

test('a plan is listed beside its forecast and gap, and an empty plan is not zero', async (t) => {
  const { analyst } = await open(t);
  const yearAhead = { sku: 'U001', month: '2027-04', qty: 7 };
  await analyst.put('/plans', { plans: [cola(90), cola(0, { month: '2026-05' }), cola(5, { month: '2026-06' })] });
  await analyst.put('/plans', { plans: [cola(100, { sku: ' cola' }), cola(null, { month: '2026-06' }), yearAhead] });

  const { plans } = await analyst.get('/plans');
  assert.deepEqual(
    plans.filter(({ sku }) => sku !== 'TEA'),
    [
      { sku: 'COLA', month: '2026-04', qty: 100, forecast: 121, gap: -21 },
      { sku: 'COLA', month: '2026-05', qty: 0, forecast: 129, gap: -129 },
      { sku: 'COLA', month: '2026-06', qty: null, forecast: 136, gap: null },
      { ...yearAhead, forecast: null, gap: null },
    ],
  );
  await analyst.put('/plans', { plans });
  assert.deepEqual(await analyst.get('/plans'), { plans });
});

test('one bad figure refuses the whole save', async (t) => {
  const { analyst } = await open(t);
  const refusals = [
    [cola(1, { sku: 'NONE' }), 404, 'plan_sku'],
    [cola(1, { month: '2027-05' }), 400, 'plan_month'],
    [cola(1, { month: '1999-01' }), 400, 'plan_month'],
    [cola(2), 400, 'plan_repeated'],
    ...[-1, 1.5, '3', 1e9, undefined].map((qty) => [cola(qty), 400, 'invalid_input']),
  ];
  for (const [bad, status, code] of refusals) {
    await assertRefused(analyst.attempt.put('/plans', { plans: [cola(1), bad] }), status, code);
  }
  for (const body of [{}, { plans: Array(25_001).fill(cola(1)) }]) {
    await assertRefused(analyst.attempt.put('/plans', body), 400, 'invalid_input');
  }
  assert.deepEqual(await storedPlans(analyst), {});
});

test('nobody overwrites or refills a figure that they have not seen', async (t) => {
  const { analyst, addMember } = await open(t);
  const colleague = await addMember('analyst');
  await colleague.put('/me', { name: 'Ada Okafor' });

  for (const kind of ['plans', 'stocks']) {
    await colleague.put('/plans', { [kind]: [cola(200, { seen: null })] });
    await colleague.put('/plans', { [kind]: [cola(200, { seen: null })] });
    const late = analyst.attempt.put('/plans', { [kind]: [cola(5, { sku: 'TEA' }), cola(150, { seen: null })] });
    const [{ at, ...conflict }] = (await assertRefused(late, 409, 'plan_conflict')).details.conflicts;
    assert.deepEqual(conflict, { kind, ...cola(200), by: 'Ada Okafor' });
    assert.match(at, /^2026-04-10/);

    await colleague.put('/plans', { [kind]: [cola(null, { seen: 200 })] });
    await assertRefused(analyst.attempt.put('/plans', { [kind]: [cola(150, { seen: 200 })] }), 409, 'plan_conflict');
  }
  const { stock, plans } = await gridRow(analyst, 'TEA');
  assert.deepEqual([stock, plans], [null, {}]);

  const race = [analyst, colleague].map(({ attempt }, qty) =>
    attempt.put('/plans', { plans: [cola(qty, { seen: null })] }),
  );
  assert.deepEqual((await Promise.all(race)).map(({ status }) => status).sort(), [200, 409]);
});

test('a year for hundreds of SKUs is still saved all or not at all', async (t) => {
  const { analyst } = await open(t, { unsold: 400 });
  const { skus, firstMonth, lastMonth } = await analyst.get('/plans/grid');
  const plans = skus.flatMap(({ sku }) => monthRange(firstMonth, lastMonth).map((month) => ({ sku, month, qty: 6 })));
  await analyst.put('/plans', { plans: [cola(1)] });

  const unaware = plans.map((plan) => ({ ...plan, seen: null }));
  await assertRefused(analyst.attempt.put('/plans', { plans: unaware }), 409, 'plan_conflict');
  assert.deepEqual(await storedPlans(analyst), { 'COLA 2026-04': 1 });
  await analyst.put('/plans', { plans });
  assert.equal(Object.keys(await storedPlans(analyst)).length, 402 * 13);
});

test('a new report moves the grid on, carries the stock, and leaves the past with its own forecast', async (t) => {
  const { server, analyst, report } = await open(t);
  await analyst.put('/plans', { plans: [cola(130), cola(140, { month: '2026-05' })], stocks: [cola(40)] });
  server.setNow(IN_MAY);
  await report('2026-04', { COLA: 150 });

  const { plans } = await analyst.get('/plans');
  assert.deepEqual(plans.slice(0, 2), [
    { ...cola(130), forecast: 121, gap: 9 },
    { ...cola(140, { month: '2026-05' }), forecast: 146, gap: -6 },
  ]);
  const { stock, stockCarriedFrom } = await gridRow(analyst, 'COLA');
  assert.deepEqual([stock, stockCarriedFrom], [40 + 130 - 150, '2026-04']);

  const { skus } = await analyst.get('/plans/past', { from: '2026-04', to: '2026-04' });
  assert.deepEqual(
    skus.slice(0, 2).flatMap(({ cells }) => cells),
    [
      { month: '2026-04', qty: 130, forecast: 121, actual: 150, incomplete: false },
      { month: '2026-04', qty: null, forecast: null, actual: 0, incomplete: false },
    ],
  );

  await analyst.put('/plans', { stocks: [cola(null, { month: '2026-05', seen: stock })] });
  assert.equal((await gridRow(analyst, 'COLA')).stock, null);
});

test('past sales are what was reported, and are marked where a report is still owed', async (t) => {
  const { server, analyst, report } = await open(t);
  server.setNow(IN_MAY);
  await report('2026-04', { COLA: 30 }, (await analyst.post('/distributors', { name: 'South' })).id);
  const { skus } = await analyst.get('/plans/past', { from: '2026-03', to: '2026-04' });
  assert.deepEqual(
    skus[0].cells.map(({ actual, incomplete }) => [actual, incomplete]),
    [
      [121, false],
      [30, true],
    ],
  );
});

test('a month that is owed for too long to be estimated is still marked, in plans and in the forecast’s export', async (t) => {
  const { analyst, report } = await open(t);
  await report('2024-11', { COLA: 30 }, (await analyst.post('/distributors', { name: 'South' })).id);
  const { skus } = await analyst.get('/plans/past', { from: '2024-11', to: '2026-03' });
  const marked = skus[0].cells.filter(({ incomplete }) => incomplete).map(({ month }) => month);
  assert.deepEqual(marked, monthRange('2024-12', '2026-03'));

  const { data } = Papa.parse(String(await analyst.get('/forecast/export', { sku: 'COLA' })), { header: true });
  assert.equal(data.find(({ Month }) => Month === '2026-03')['Not reported by'], 'South');
});

test('both exports hold the same figures, in cases where a SKU has them', async (t) => {
  const { analyst } = await open(t);
  await analyst.put('/plans', { plans: [cola(96), cola(40, { sku: 'TEA' })], stocks: [cola(36)] });
  const csv = async (path, query) =>
    Papa.parse((await analyst.get(path, query)).toString().trim(), { header: true }).data;

  const rows = await csv('/plans/export', { measure: 'cases' });
  const columns = [
    'Product',
    'Counted in',
    'Opening stock',
    'Plan 2026-04',
    'Plan 2026-05',
    'Gap 2026-04',
    'First month short',
  ];
  assert.deepEqual(
    rows.slice(0, 2).map((row) => columns.map((column) => row[column])),
    [
      ['Cola', 'cases', '3', '8', '', '-2.08', '2026-05'],
      ["'=Tea", 'units', '', '40', '', '-10', ''],
    ],
  );

  const [headings, , tea] = await readSheet(await analyst.get('/plans/export', { format: 'xlsx', measure: 'cases' }));
  assert.deepEqual(headings, Object.keys(rows[0]));
  assert.deepEqual(
    columns.map((column) => tea[headings.indexOf(column)]),
    ['=Tea', 'units', null, 40, null, -10, null],
  );

  const [past] = await csv('/plans/past/export', { from: '2026-01', to: '2026-03' });
  assert.equal(past['Sold 2026-02'], '110');
});

test('an export skips no month, so that its plans paste back where they were', async (t) => {
  const { analyst } = await open(t);
  await analyst.put('/plans', { plans: [cola(500, { month: '2026-12' })] });
  const [headings] = Papa.parse(String(await analyst.get('/plans/export'))).data;
  assert.deepEqual(
    headings.filter((heading) => heading.startsWith('Plan ')),
    monthRange('2026-04', '2026-12').map((month) => `Plan ${month}`),
  );
});

test('plans belong to one supplier and its analysts', async (t) => {
  const { server, analyst, admin } = await open(t);
  await analyst.put('/plans', { plans: [cola(100)] });
  await assertRefused(admin.attempt.get('/plans'), 403, 'forbidden');

  const { analyst: stranger } = await server.addSupplier();
  await assertRefused(stranger.attempt.put('/plans', { plans: [cola(1)] }), 404, 'plan_sku');
  assert.deepEqual(await stranger.get('/plans'), { plans: [] });
  const months = { earliestMonth: '2026-04', firstMonth: '2026-04', lastMonth: '2027-04' };
  assert.deepEqual(await stranger.get('/plans/grid'), { ...months, skus: [] });
});
