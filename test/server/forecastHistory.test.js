import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { recordOrder } from '../../dev/sample/fieldWork.js';
import { addDrinksSupplier, addLinkedTeam, linesOf } from '../support/fieldTrade.js';
import { addReporter } from '../support/forecast.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2026-04-10T12:00:00Z' });
after(() => server.stop());

const units = (months) => months.map(({ qty }) => qty);

async function addSupplier(...names) {
  const { analyst } = await server.addSupplier();
  const reporters = [];
  for (const name of names) reporters.push(await addReporter(analyst, name));
  return { analyst, reporters, forecastOf: (sku = 'A') => analyst.get('/forecast', { sku }) };
}

test('the month in progress is never history', async () => {
  const { reporters, forecastOf } = await addSupplier('North');
  await reporters[0].report('2026-01', { A: [100, 110, 121] });
  await reporters[0].publish(['2026-04-03,Shop,A,Drink A,20']);

  const { history, forecast } = await forecastOf();
  assert.deepEqual(units(history), [100, 110, 121]);
  assert.deepEqual(
    forecast.map(({ month, qty }) => `${month} ${qty}`),
    ['2026-04 121', '2026-05 129', '2026-06 136'],
  );
});

test('history runs from a SKU’s first sale to the last reported month, and a reported month without sales is zero', async () => {
  const { reporters, forecastOf } = await addSupplier('North');
  await reporters[0].report('2022-07', { B: [1, 1, 1, 1] });
  await reporters[0].publish(['2022-08,Shop,A,Drink A,90', '2022-10,Shop,A,Drink A,90'], { overlap: 'add' });
  await reporters[0].report('2022-09', { C: [5, 5] }, { overlap: 'add' });

  const { history, forecast } = await forecastOf();
  assert.deepEqual(units(history), [90, 0, 90]);
  assert.deepEqual([forecast[0].month, forecast[0].qty], ['2022-11', 48]);
  const young = await forecastOf('C');
  assert.deepEqual([units(young.history), young.forecast], [[5, 5], []]);
});

test('an owed month is estimated and named until its report comes, and again when that is undone', async () => {
  const { analyst, reporters, forecastOf } = await addSupplier('North', 'South');
  const [north, south] = reporters;
  await north.report('2026-01', { A: [200, 200, 200], B: [9, 9, 9] });
  await south.report('2026-01', { A: [100, 100] });

  const { history, forecast } = await forecastOf();
  assert.deepEqual([units(history), forecast[0].qty], [[300, 300, 300], 300]);
  assert.deepEqual(
    history.map(({ estimatedFor }) => estimatedFor),
    [[], [], ['South']],
  );
  assert.equal((await forecastOf('B')).history[2].estimated, false);

  const { id } = await south.report('2026-03', { A: [40] });
  const march = (await forecastOf()).history[2];
  assert.deepEqual([march.qty, march.estimated], [240, false]);
  await analyst.post(`/reports/${id}/undo`);
  assert.deepEqual(units((await forecastOf()).history), [300, 300, 300]);
});

test('the estimate of a partly reported month is never less than what has come in', async () => {
  const { reporters, forecastOf } = await addSupplier('North', 'South');
  const [north, south] = reporters;
  await north.report('2026-01', { A: [200, 200, 200], B: [200, 200, 200] });
  await south.report('2026-01', { A: [100, 100], B: [100, 100] });
  await south.publish(['2026-03-02,Shop,A,Drink A,30', '2026-03-09,Shop,B,Drink B,150']);

  assert.equal((await forecastOf('A')).history[2].qty, 300);
  assert.equal((await forecastOf('B')).history[2].qty, 350);
});

test('estimates use the last three reported months, stop after three, and end with the distributor', async () => {
  const { analyst, reporters, forecastOf } = await addSupplier('North', 'South');
  const [north, south] = reporters;
  await north.report('2025-08', { A: Array(8).fill(200) });
  await south.report('2025-08', { A: [500, 90, 100, 110] });

  const { history, methods } = await forecastOf();
  assert.deepEqual(units(history), [700, 290, 300, 310, 300, 300, 300, 200]);
  assert.deepEqual(history.at(-1).missingFor, ['South']);
  assert.deepEqual(
    methods.standard.replay.map(({ month }) => month),
    ['2025-11', '2026-03'],
  );

  await analyst.put(`/distributors/${south.id}`, { name: 'South', endMonth: '2025-11' });
  assert.deepEqual(units((await forecastOf()).history), [700, 290, 300, 310, 200, 200, 200, 200]);
});

test('a last month that nobody has fully reported is left out, and the list says so', async () => {
  const { analyst, reporters } = await addSupplier('North');
  await reporters[0].report('2025-12', { A: [10, 10, 10] });
  await reporters[0].publish(['2026-03-02,Shop,A,Drink A,1']);

  const { lastHistoryMonth, partlyReportedMonth, skus } = await analyst.get('/forecast/skus');
  assert.deepEqual([lastHistoryMonth, partlyReportedMonth, skus[0].next], ['2026-02', '2026-03', 10]);
});

test('a late approval and an ended link each show in the very next forecast', async () => {
  const supplier = await addDrinksSupplier(server);
  const team = await addLinkedTeam(server, supplier);
  const historyOf = async () => units((await supplier.analyst.get('/forecast', { sku: 'COLA' })).history);
  function sell(day, COLA) {
    const order = { outletId: team.outletId, at: `${day}T10:00:00Z`, lines: linesOf(team, { COLA }) };
    return server.db.write(() => recordOrder(team.agent.ctx, team.supervisor.ctx, order));
  }

  await sell('2026-01-20', 90);
  await sell('2026-04-02', 5);
  assert.deepEqual(await historyOf(), [90, 0, 0]);
  await sell('2026-03-31', 90);
  assert.deepEqual(await historyOf(), [90, 0, 90]);
  await team.admin.post(`/links/${team.linkId}/end`);
  assert.deepEqual(await historyOf(), []);
});
