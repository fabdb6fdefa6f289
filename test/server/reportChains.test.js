import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { publishCsv } from '../support/reports.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2024-05-10T12:00:00Z' });
after(() => server.stop());

async function addSupplier() {
  const { admin, analyst } = await server.addSupplier();
  const { id: distributorId } = await analyst.post('/distributors', { name: 'Wholesale' });
  const fileOf = (month, chains) =>
    ['Date,Outlet code,Chain,SKU,Qty', ...chains.map((chain) => `2024-${month},${chain} 1,${chain},A1,1`)].join('\n');

  async function assertChains(expected) {
    const lists = [
      (await analyst.get('/analytics/filters')).chains,
      (await analyst.get('/names/chain')).names,
      (await admin.get('/chains')).chains,
      (await admin.get('/outlets')).chains,
    ];
    for (const names of lists.map((list) => list.map(({ name }) => name))) assert.deepEqual(names, expected);
  }
  return {
    admin,
    analyst,
    assertChains,
    sellTo: (month, ...chains) => publishCsv(analyst, distributorId, fileOf(month, chains)),
    undo: ({ id }) => analyst.post(`/reports/${id}/undo`),
  };
}

test('a chain goes with the last report that names it, and comes back with the next', async () => {
  const { admin, sellTo, undo, assertChains } = await addSupplier();
  await admin.post('/chains', { name: 'By hand' });
  const [first, second] = [await sellTo('01', 'By hand', 'Shared', 'Wrong'), await sellTo('02', 'Shared')];
  await assertChains(['By hand', 'Shared', 'Wrong']);
  await undo(first);
  await assertChains(['By hand', 'Shared']);
  await undo(second);
  await assertChains(['By hand']);
  await sellTo('01', 'Shared');
  await assertChains(['By hand', 'Shared']);
});

test('Settings does not count the outlets and chains of an undone report', async () => {
  const { admin, sellTo, undo } = await addSupplier();
  await sellTo('01', 'Kept');
  await undo(await sellTo('02', 'Wrong', 'Worse'));
  const { outlets, chains } = (await admin.get('/organisation')).counts;
  assert.deepEqual({ outlets, chains }, { outlets: 1, chains: 1 });
});

test('a report’s chains are not listed before its publishing has finished', async () => {
  const { sellTo, assertChains } = await addSupplier();
  const { id } = await sellTo('01', 'Mart');
  const setState = (state) =>
    server.db.write(() => server.db.run('UPDATE reports SET state = :state WHERE id = :id', { state, id }));
  await setState('publishing');
  await assertChains([]);
  await setState('published');
  await assertChains(['Mart']);
});

test('the name of an undone report’s chain can be added, given to an outlet or given to another chain', async () => {
  const { admin, analyst, sellTo, undo, assertChains } = await addSupplier();
  await sellTo('01', 'Kept');
  await undo(await sellTo('02', 'ADDED', 'Given', 'RENAMED'));
  await assertChains(['Kept']);

  await analyst.post('/outlet-chains', { name: 'Given' });
  await assertChains(['Given', 'Kept']);
  await admin.post('/chains', { name: 'Added' });
  const { id } = await admin.post('/chains', { name: 'Old name' });
  await admin.put(`/chains/${id}`, { name: 'Renamed' });
  await assertChains(['Added', 'Given', 'Kept', 'Renamed']);
  await sellTo('02', 'ADDED', 'RENAMED');
  await assertChains(['Added', 'Given', 'Kept', 'Renamed']);
});

test('an undone report’s outlets are not counted in the chain that they were given by hand', async () => {
  const { analyst, sellTo, undo } = await addSupplier();
  const report = await sellTo('01', 'Mart');
  await analyst.post('/outlet-chains', { name: 'By hand' });
  await undo(report);
  const [{ name, count, distributors }] = (await analyst.get('/names/chain')).names;
  assert.deepEqual([name, count, distributors], ['By hand', 0, []]);
});
