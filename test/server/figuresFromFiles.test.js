import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthRange } from '../../domain/calendar.js';
import { gridCell } from '../../domain/distribution.js';
import { assertRefused } from '../support/client.js';
import { addLinkedTeam } from '../support/fieldTrade.js';
import { fileTradeFor } from '../support/figures/fileTrade.js';
import { publishCsv } from '../support/reports.js';

const open = (codes, chain = 'Fresh Mart') => [...codes].map((code) => `${code},${chain},active`);

test('buyers are counted over the whole period, never summed', async (t) => {
  const { addFileDistributor, colaIn, dashboard } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  await east.list(open('ABCDEFGHIJ'));
  await east.report('2025-01', ['05,A,COLA,3', '06,B,COLA,3']);
  await east.report('2025-02', ['05,B,COLA,3', '06,C,COLA,6', '07,C,TEA,3']);

  assert.equal(await colaIn('2025-01'), '2 of 10: 20%');
  assert.equal(await colaIn('2025-02'), '2 of 10: 20%');
  assert.equal(await colaIn('2025-01', '2025-02'), '3 of 10: 30%');
  assert.deepEqual((await dashboard('2025-02')).headline, {
    sellIn: { volume: 12, qty: 12, change: 100, compared: { now: 12, before: 6 } },
    distribution: {
      outlets: 2,
      activeOutlets: 10,
      percent: 20,
      averagePercent: 15,
      change: 0,
      compared: { now: 20, before: 20 },
    },
    buyingOutlets: { outlets: 2, activeOutlets: 10, gained: 1, lost: 1, change: 0, compared: { now: 2, before: 2 } },
    skusPerOutlet: { value: 1.5, pairs: 3, outlets: 2, change: 0.5, compared: { now: 1.5, before: 1 } },
  });
});

test('a return lowers volume and makes nobody a buyer', async (t) => {
  const { addFileDistributor, colaIn, sellIn } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  await east.report('2025-01', ['05,A,COLA,10', '06,B,COLA,-3', '07,C,COLA,2', '08,C,COLA,-2']);

  assert.deepEqual(await sellIn('2025-01', '2025-02'), [7, 0]);
  assert.equal(await colaIn('2025-01'), '2 of 3: 66.7%');
});

test('an outlet known from sales counts from its first month, or from the start within the first six', async (t) => {
  const { addFileDistributor, analyst, colaIn } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  await east.report('2025-01', ['05,A,COLA,1']);
  const june = await east.report('2025-06', ['30,B,COLA,1']);
  await east.report('2025-07', ['01,C,COLA,1']);

  assert.equal(await colaIn('2025-01'), '1 of 2: 50%');
  assert.equal(await colaIn('2025-07'), '1 of 3: 33.3%');
  await analyst.post(`/reports/${june.id}/undo`);
  assert.equal(await colaIn('2025-01'), '1 of 1: 100%');
});

test('an outlet that a list marks closed is active through the month of its last sale', async (t) => {
  const { addFileDistributor, colaIn } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  await east.report('2025-01', ['05,A,COLA,1', '05,B,COLA,1']);
  await east.report('2025-02', ['05,A,COLA,1', '05,B,COLA,-1']);
  await east.list(['A,,active', 'B,,closed', 'C,,closed']);

  assert.equal(await colaIn('2025-01'), '2 of 2: 100%');
  assert.equal(await colaIn('2025-01', '2025-02'), '1 of 1: 100%');
  await east.list(open('AB'));
  assert.equal(await colaIn('2025-02'), '1 of 2: 50%');
});

test('a late distributor is named, and left out of both sides of distribution and of change', async (t) => {
  const { addFileDistributor, colaIn, dashboard } = await fileTradeFor(t);
  const [north, south] = [await addFileDistributor('North'), await addFileDistributor('South')];
  await north.report('2025-01', ['05,A,COLA,200']);
  await north.report('2025-02', ['05,A,COLA,220']);
  await south.report('2025-01', ['05,Z,COLA,100']);

  assert.equal(await colaIn('2025-02'), '1 of 1: 100%');
  const late = await dashboard('2025-02');
  assert.deepEqual([late.headline.sellIn.change, late.headline.buyingOutlets.lost], [10, 0]);
  assert.deepEqual(late.missing, [{ id: south.id, name: 'South', months: [{ month: '2025-02', status: 'missing' }] }]);
  assert.deepEqual(late.notCompared, [{ id: south.id, name: 'South', months: ['2025-02'] }]);
  assert.deepEqual(
    late.months.filter(({ incomplete }) => incomplete).map(({ month }) => month),
    ['2025-02'],
  );

  await south.report('2025-02', ['05,Z,COLA,30'], { toDay: '2025-02-07' });
  const { headline, missing } = await dashboard('2025-02');
  assert.deepEqual([headline.sellIn.qty, headline.sellIn.change, missing[0].months[0].status], [250, 10, 'partial']);
});

test('the month in progress is set against the same days, and never against a monthly total', async (t) => {
  const { addFileDistributor, dashboard } = await fileTradeFor(t);
  const [daily, monthly] = [await addFileDistributor('Daily'), await addFileDistributor('Monthly')];
  await daily.report('2025-11', ['07,A,COLA,10', '08,B,COLA,500']);
  await daily.report('2025-12', ['03,A,COLA,12'], { toDay: '2025-12-07' });
  await monthly.report('2025-11', ['01,Z,COLA,900']);
  await monthly.report('2025-12', ['01,Z,COLA,300'], { toDay: '2025-12-10' });

  const { period, headline, months } = await dashboard('2025-12');
  assert.deepEqual(headline.sellIn, { volume: 312, qty: 312, change: 20, compared: { now: 12, before: 10 } });
  assert.deepEqual([headline.buyingOutlets.lost, period.soFar, months.at(-1).soFar], [0, true, true]);
});

test('cases and value name the SKUs that they leave out', async (t) => {
  const { addFileDistributor, dashboard } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  await east.report('2025-01', ['05,A,COLA,3', '05,A,TEA,1', '05,A,NEW,50']);
  async function sellInAs(measure) {
    const { headline, leftOut } = await dashboard('2025-01', '2025-01', { measure });
    return [headline.sellIn.volume, ...leftOut.map(({ sku }) => sku)];
  }

  assert.deepEqual(await sellInAs('units'), [54]);
  assert.deepEqual(await sellInAs('cases'), [0.25, 'TEA', 'NEW']);
  assert.deepEqual(await sellInAs('value'), [2344, 'NEW']);
});

test('the dashboard opens on the latest sales, and an empty period offers the nearest with some', async (t) => {
  const { addFileDistributor, analyst, dashboard } = await fileTradeFor(t);
  const empty = await dashboard();
  assert.deepEqual([empty.period.to, empty.hasData, empty.nearest, empty.skus], ['2025-12', false, null, []]);

  const east = await addFileDistributor('East');
  await east.report('2024-02', ['05,A,TEA,1']);
  await east.report('2025-02', ['05,A,COLA,4']);
  const { period, months } = await dashboard();
  assert.deepEqual(period, { from: '2024-12', to: '2025-02', soFar: false });
  assert.deepEqual([months.length, months[0].volume, months[11].volume, months[11].lastYear], [12, null, 4, 1]);
  assert.deepEqual((await dashboard('2025-08', '2025-09')).nearest, { from: '2025-01', to: '2025-02' });
  assert.deepEqual((await dashboard('2025-08', '2025-08', { sku: 'tea' })).nearest, { from: '2024-02', to: '2024-02' });
  const { firstMonth, lastMonth } = await analyst.get('/analytics/filters');
  assert.deepEqual([firstMonth, lastMonth], ['2024-02', '2025-02']);
});

test('a long history gives its early years as well as its last', async (t) => {
  const { addFileDistributor, analyst, sellIn, dashboard } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  const rows = monthRange('2020-01', '2024-12').map((month, at) => `${month},A,COLA,${at + 1}`);
  await publishCsv(analyst, east.id, ['Month,Outlet code,SKU,Quantity', ...rows].join('\n'));

  assert.deepEqual(await sellIn('2024-11', '2024-12'), [59, 60]);
  assert.deepEqual(await sellIn('2020-01', '2020-02'), [1, 2]);
  assert.deepEqual((await dashboard('2023-01', '2024-12')).headline.sellIn.compared, { now: 1164, before: 588 });
  assert.equal((await dashboard('2015-01', '2024-12')).headline.sellIn.qty, 1830);
});

test('past fifty chains, the smallest share the last column of the heat grid', async (t) => {
  const { addFileDistributor, dashboard } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  const small = Array.from({ length: 55 }, (_, at) => `S${at},Small ${at},active`);
  await east.list([...open('AB', 'Top'), ...small]);
  await east.report('2025-01', ['05,A,COLA,1', '05,S54,COLA,1']);

  const grid = (await dashboard('2025-01')).grids.chain;
  assert.deepEqual([grid.columns.length, grid.columns[0].name, gridCell(grid, 0, 0).percent], [50, 'Top', 50]);
  assert.deepEqual(grid.columns[49], { id: null, name: null, outlets: 1, activeOutlets: 7, percent: 14.3 });
  assert.equal(gridCell(grid, 0, 49).percent, 14.3);
});

test('the chain id of an own outlet filters figures, and a linked distributor’s does not', async (t) => {
  const { server, supplier, analyst, addFileDistributor, colaIn, sellIn } = await fileTradeFor(t);
  const east = await addFileDistributor('East');
  await east.list([...open('AB'), ...open('C', 'Daily')]);
  await east.report('2025-01', ['05,A,COLA,3', '06,C,COLA,4']);

  const { chainId } = (await analyst.get('/outlets')).outlets.find(({ code }) => code === 'A');
  assert.equal(await colaIn('2025-01', '2025-01', { chainId }), '1 of 2: 50%');
  assert.deepEqual(await sellIn('2025-01', '2025-01', { chainId }), [3]);

  const theirs = { from: '2025-01', to: '2025-01', chainId: (await addLinkedTeam(server, supplier)).chainId };
  await assertRefused(analyst.attempt.get('/analytics/sellin', theirs), 404, 'not_found');
});

test('a wrong period or an unknown filter is refused', async (t) => {
  const { analyst } = await fileTradeFor(t);
  for (const name of ['dashboard', 'distribution', 'sellin']) {
    const ask = (query) => analyst.attempt.get(`/analytics/${name}`, { from: '2025-01', to: '2025-03', ...query });
    for (const from of ['2025-04', '2025-13', '2015-03']) await assertRefused(ask({ from }), 400, 'invalid_input');
    for (const filter of ['distributorId', 'chainId', 'sku'])
      await assertRefused(ask({ [filter]: 'x' }), 404, 'not_found');
    for (const query of [{ sku: '' }, { from: '1900-01', to: '1909-12' }, { from: '2099-12', to: '2099-12' }]) {
      assert.equal((await ask(query)).status, 200);
    }
  }
});
