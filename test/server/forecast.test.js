import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { closingStocks } from '../../domain/plans.js';
import { assertRefused } from '../support/client.js';
import { addReporter, summerSales } from '../support/forecast.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2026-04-10T12:00:00Z' });
after(() => server.stop());

const APRIL = { sku: 'COLA', month: '2026-04' };

async function addSupplier() {
  const { analyst } = await server.addSupplier();
  const { report } = await addReporter(analyst);
  await report('2023-01', { ICE: summerSales(39) });
  await report('2026-01', { COLA: [100, 110, 121] }, { overlap: 'add' });
  await report('2026-03', { NEW: [7] }, { overlap: 'add' });
  return { analyst, report };
}

const methodsOf = async (analyst) => (await analyst.get('/forecast/skus')).skus.map(({ method }) => method);

test('the list starts with the best seller, and gives next month’s figure and past error', async () => {
  const { analyst } = await addSupplier();
  const { nextMonth, skus } = await analyst.get('/forecast/skus');
  const ice = await analyst.get('/forecast', { sku: 'ice', horizon: 6 });

  assert.equal(nextMonth, '2026-04');
  assert.deepEqual(
    skus.map(({ sku, next, error }) => [sku, next, error]),
    [
      ['ICE', ice.forecast[0].qty, ice.methods.standard.error],
      ['COLA', 121, null],
      ['NEW', null, null],
    ],
  );
  assert.deepEqual([ice.history.length, ice.forecast.length], [12, 6]);
  assert.equal(ice.forecast[0].lastYear, ice.history[0].qty);
  assert.ok(ice.methods.seasonal.error.percent < 5 && ice.methods.standard.error.percent > 30);
});

test('a method is chosen for one SKU or for all, and asking for one chooses nothing', async () => {
  const { analyst, report } = await addSupplier();
  const seasonal = await analyst.get('/forecast', { sku: 'ICE', method: 'seasonal' });
  assert.deepEqual(await methodsOf(analyst), ['standard', 'standard', 'standard']);
  const before = await analyst.get('/forecast/methods');
  assert.deepEqual(before.now, before.methods.standard);

  await analyst.put('/forecast/method', { sku: 'ICE', method: 'seasonal' });
  assert.deepEqual(await analyst.get('/forecast', { sku: 'ICE' }), seasonal);
  await analyst.put('/forecast/method', { sku: 'COLA', method: 'standard' });
  assert.deepEqual(await methodsOf(analyst), ['seasonal', 'standard', 'standard']);

  await analyst.put('/forecast/methods', { method: 'seasonal' });
  assert.deepEqual((await analyst.get('/forecast/methods')).now, before.methods.seasonal);
  await report('2026-03', { LATER: [1] }, { overlap: 'add' });
  assert.deepEqual(await methodsOf(analyst), Array(4).fill('seasonal'));
});

test('an own figure is signed, is final in plans whatever the method, and can be removed', async () => {
  const { analyst } = await addSupplier();
  const april = async () => (await analyst.get('/forecast', { sku: 'COLA' })).forecast[0];
  await analyst.put('/me', { name: 'Ana Silva' });
  await analyst.put('/forecast/figure', { ...APRIL, qty: 0, reason: 'Line closed' });

  const { qty, computed, own } = await april();
  assert.deepEqual([qty, computed, own.reason, own.by], [0, 121, 'Line closed', 'Ana Silva']);
  assert.match(own.at, /^2026-04-10T/);
  assert.equal((await analyst.get('/forecast', { sku: 'COLA', method: 'seasonal' })).forecast[0].qty, 0);

  await analyst.put('/plans', { plans: [{ ...APRIL, qty: 30 }] });
  const plan = (await analyst.get('/plans')).plans.find(({ sku, month }) => sku === 'COLA' && month === '2026-04');
  assert.deepEqual([plan.forecast, plan.gap], [0, 30]);

  await analyst.delete('/forecast/figure', APRIL);
  assert.deepEqual([(await april()).qty, (await april()).own], [121, null]);
});

test('a launch has no computed forecast, but its own figures are planned against and exported', async () => {
  const { analyst } = await addSupplier();
  await analyst.put('/forecast/figure', { sku: 'NEW', month: '2026-05', qty: 900, reason: 'Launch' });
  const april = { sku: 'NEW', month: '2026-04' };
  await analyst.put('/plans', { plans: [{ ...april, qty: 1000 }], stocks: [{ ...april, qty: 50 }] });

  const { forecast, ownMonths } = await analyst.get('/forecast', { sku: 'NEW' });
  assert.deepEqual([forecast, ownMonths.map(({ qty }) => qty)], [[], [null, 900, null]]);
  assert.equal((await analyst.get('/forecast/skus')).skus.at(-1).next, null);
  const planned = (await analyst.get('/plans/grid')).skus.find(({ sku }) => sku === 'NEW');
  assert.deepEqual(closingStocks(planned), { '2026-04': 1050, '2026-05': 150 });
  assert.match(String(await analyst.get('/forecast/export', { sku: 'NEW' })), /2026-05,Forecast,900,,,,,900,Launch/);
});

test('bad requests are refused by name', async () => {
  const { analyst } = await addSupplier();
  const save = (change) => analyst.attempt.put('/forecast/figure', { ...APRIL, qty: 5, reason: 'Why', ...change });
  for (const change of [{ qty: -1 }, { qty: 1.5 }, { reason: ' ' }, { month: '2026-13' }]) {
    await assertRefused(save(change), 400, 'invalid_input');
  }
  for (const month of ['2026-03', '2026-10']) await assertRefused(save({ month }), 409, 'month_not_forecast');
  await assertRefused(save({ sku: 'NEW', month: '2026-10' }), 409, 'month_not_forecast');
  for (const query of [{}, { sku: 'COLA', method: 'magic' }, { sku: 'COLA', horizon: 7 }]) {
    await assertRefused(analyst.attempt.get('/forecast', query), 400, 'invalid_input');
  }
});

test('one supplier’s SKUs and choices are not another’s', async () => {
  const [first, second] = [await addSupplier(), await addSupplier()];
  await first.analyst.put('/forecast/figure', { ...APRIL, qty: 5, reason: 'Ours' });
  await first.analyst.put('/forecast/methods', { method: 'seasonal' });
  assert.equal((await second.analyst.get('/forecast', { sku: 'COLA' })).forecast[0].qty, 121);

  const { analyst } = await server.addSupplier();
  const { hasSales, skus } = await analyst.get('/forecast/skus');
  assert.deepEqual([hasSales, skus], [false, []]);
  await assertRefused(analyst.attempt.get('/forecast', { sku: 'COLA' }), 404, 'not_found');
  await assertRefused(analyst.attempt.get('/forecast/export', { sku: 'COLA' }), 404, 'not_found');
  await assertRefused(analyst.attempt.delete('/forecast/figure', APRIL), 404, 'not_found');
});

test('the export holds one SKU or all, and a reason stays text', async () => {
  const { analyst } = await addSupplier();
  await analyst.put('/forecast/figure', { sku: 'COLA', month: '2026-05', qty: 200, reason: '=1+1, "promo"' });
  async function exported(query) {
    const text = String(await analyst.get('/forecast/export', query));
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }

  const cola = await exported({ sku: 'COLA' });
  assert.deepEqual(
    cola.map(({ Kind, Units }) => `${Kind} ${Units}`),
    ['Sales 100', 'Sales 110', 'Sales 121', 'Forecast 121', 'Forecast 200', 'Forecast 136'],
  );
  assert.deepEqual([cola[4].Month, cola[4].Computed, cola[4].Reason], ['2026-05', '129', `'=1+1, "promo"`]);

  const all = await exported({ horizon: 6 });
  assert.equal(all.filter(({ SKU }) => SKU === 'ICE').length, 18);
  assert.deepEqual([all.at(-1).SKU, all.at(-1).Kind], ['NEW', 'Not enough history']);
});
