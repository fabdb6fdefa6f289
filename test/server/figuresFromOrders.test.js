import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordOrder } from '../../dev/sample/fieldWork.js';
import { assertRefused } from '../support/client.js';
import { act, addFieldTeam, addLinkedTeam, addProductAs, linesOf } from '../support/fieldTrade.js';
import { fileTradeFor } from '../support/figures/fileTrade.js';
import { serverFor } from '../support/server.js';
import { addSharedTrade, NOW } from '../support/sharedTrade.js';

function sell(team, at, quantities, more) {
  const order = { outletId: team.outletId, at, lines: linesOf(team, quantities), ...more };
  return act(team.agent, (ctx) => recordOrder(ctx, team.supervisor.ctx, order));
}

/** A linked team whose two outlets have been there since New Year. */
async function addTeam({ server, supplier }, details) {
  const now = server.services.clock();
  server.setNow('2025-01-01T12:00:00Z');
  const team = await addLinkedTeam(server, supplier, details);
  server.setNow(now);
  return team;
}

test('an order counts once approved, on the day it was submitted in its distributor’s time zone', async (t) => {
  const trade = await fileTradeFor(t);
  const team = await addTeam(trade, { timeZone: 'America/Mexico_City' });
  await sell(team, '2025-03-31T19:30:00-06:00', { COLA: 7 }, { decidedAt: '2025-04-02T12:00:00Z' });
  for (const state of ['draft', 'submitted', 'rejected'])
    await sell(team, '2025-04-10T12:00:00Z', { COLA: 100 }, { state });
  assert.deepEqual(await trade.sellIn('2025-03', '2025-04'), [7, 0]);

  await sell(team, '2025-04-10T12:00:00Z', { COLA: 2 }, { state: 'delivered' });
  assert.deepEqual(await trade.sellIn('2025-03', '2025-04'), [7, 2]);
});

test('a SKU is measured against the outlets of the distributors that list it and have joined', async (t) => {
  const trade = await fileTradeFor(t);
  const full = await addTeam(trade, { name: 'Full range' });
  const teaOnly = await addTeam(trade, { name: 'Tea only', terms: { productIds: [trade.supplier.products.TEA] } });
  const newcomer = await addTeam(trade, { name: 'Newcomer' });
  await sell(full, '2025-03-05T12:00:00Z', { COLA: 1 });
  await sell(teaOnly, '2025-03-05T12:00:00Z', { TEA: 1 });
  await sell(newcomer, '2025-04-05T12:00:00Z', { TEA: 1 });

  const { skus } = await trade.dashboard('2025-03');
  assert.deepEqual(
    skus.map(({ sku, outlets, activeOutlets }) => `${sku} ${outlets}/${activeOutlets}`),
    ['COLA 1/2', 'TEA 1/4', 'NEW 0/2'],
  );
  assert.equal(await trade.colaIn('2025-03', '2025-04'), '1 of 4: 25%');
});

test('a distributor that moves from files to the app is counted once', async (t) => {
  const trade = await fileTradeFor(t);
  const files = await trade.addFileDistributor('Vans');
  await files.report('2025-03', ['05,A,COLA,10', '05,B,COLA,10']);
  await files.report('2025-04', ['05,A,COLA,7']);
  const team = await addTeam(trade, { terms: { continuesDistributorId: files.id, endMonth: '2025-03' } });
  await sell(team, '2025-03-05T12:00:00Z', { COLA: 10 });
  await sell(team, '2025-04-05T12:00:00Z', { COLA: 7 });

  assert.deepEqual(await trade.sellIn('2025-03', '2025-04'), [20, 7]);
  assert.equal(await trade.colaIn('2025-03'), '2 of 2: 100%');
  assert.equal(await trade.colaIn('2025-03', '2025-04'), '1 of 2: 50%');
});

test('check 11: no figure holds anything of a distributor without a link, or whose link has ended', async (t) => {
  const trade = await fileTradeFor(t);
  const { analyst, server, supplier } = trade;
  const linked = await addTeam(trade, { name: 'Linked' });
  const stranger = await addFieldTeam(server, { name: 'Zebra Vans', chain: 'Zebra Stores' });
  stranger.products = { COLA: await addProductAs(stranger.admin, { sku: 'COLA' }) };
  for (const team of [linked, stranger]) {
    team.products.ZEBRA = await addProductAs(team.admin, { sku: 'ZEBRA' });
    await sell(team, '2025-12-10T10:00:00Z', { COLA: 5, ZEBRA: 900 });
  }
  const period = { from: '2025-12', to: '2025-12' };
  const names = ['filters', 'dashboard', 'distribution', 'sellin'];
  const everything = async () =>
    JSON.stringify(await Promise.all(names.map((name) => analyst.get(`/analytics/${name}`, period))));

  assert.deepEqual([await trade.sellIn('2025-12'), await trade.colaIn('2025-12')], [[5], '1 of 2: 50%']);
  assert.doesNotMatch(
    await everything(),
    new RegExp(['zebra', stranger.id, linked.outletId, linked.chainId].join('|'), 'i'),
  );
  await assertRefused(analyst.attempt.get('/analytics/dashboard', { distributorId: stranger.id }), 404, 'not_found');
  const rival = (await server.addSupplier()).analyst;
  await assertRefused(rival.attempt.get('/analytics/dashboard', { distributorId: linked.linkId }), 404, 'not_found');
  assert.equal((await rival.get('/analytics/dashboard')).hasData, false);

  await supplier.admin.post(`/links/${linked.linkId}/end`);
  assert.deepEqual([await trade.sellIn('2025-12'), await trade.colaIn('2025-12')], [[0], undefined]);
  assert.doesNotMatch(await everything(), /Linked|Fresh Mart/);
});

test('photo share ignores the SKU filter, shipments have no chain, and stock shows the lowest cover first', async (t) => {
  const { analyst } = await addSharedTrade(await serverFor(t, { now: NOW }));
  const ask = (filters) => analyst.get('/analytics/dashboard', { from: '2026-02', to: '2026-03', ...filters });
  const shipped = ({ months }) => months.slice(-2).map(({ shipments }) => shipments);

  const all = await ask();
  assert.deepEqual(
    all.photos.chains.map(({ name, percent }) => `${name} ${percent}`),
    ['Fresh Mart 66.7', 'null 33.3'],
  );
  assert.deepEqual(
    all.stock.map(({ sku, distributorName }) => `${sku} ${distributorName}`),
    ['TEA North', 'COLA North', 'NEW North'],
  );
  assert.deepEqual(shipped(all), [120, 1]);

  const tea = await ask({ sku: 'TEA' });
  assert.deepEqual([tea.photos, shipped(tea), tea.stock.length], [all.photos, [0, 0], 1]);
  const chain = await ask({ chainId: all.photos.chains[0].id });
  assert.deepEqual([chain.photos.total, chain.photos.cells[0].percent, shipped(chain)], [2, 100, [null, null]]);
});
