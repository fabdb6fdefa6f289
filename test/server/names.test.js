import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newOutlet } from '../../domain/schemas/catalogue.js';
import { addOutlet } from '../../server/features/catalogue/service.js';
import { assertRefused } from '../support/client.js';
import { giveName, giveOutlet, linkByMail, partnersFor } from '../support/partners.js';
import { addReporter, publishCsv } from '../support/reports.js';
import { serverFor } from '../support/server.js';

const namesOf = async ({ analyst }, kind = 'chain') => (await analyst.get(`/names/${kind}`)).names;
const countsOf = async (supplier) =>
  Object.fromEntries((await namesOf(supplier)).map(({ name, count }) => [name, count]));

async function merge(supplier, chosen, name) {
  const ids = (await namesOf(supplier)).filter((entry) => chosen.includes(entry.name)).map(({ id }) => id);
  return supplier.analyst.attempt.post('/names/chain/merges', { ids, name });
}

async function tradeFor(t) {
  const { server, supplier, distributor, cola } = await partnersFor(t);
  const shelf = await giveName(distributor, 'category', 'Shelf');
  await giveName(distributor, 'category', 'Rivals');
  const linkId = await linkByMail(supplier, distributor, { productIds: [cola] }, { categoryIds: [shelf] });
  const { id: distributorId } = await supplier.analyst.post('/distributors', { name: 'Files' });
  for (const chain of ['Joe’s Mart', 'Co-op']) {
    await giveOutlet(distributor, { name: 'Secret shop', chainId: await giveName(distributor, 'chain', chain) });
  }
  for (const chain of ["JOE'S  MART", 'Cooperative', 'Coop Food']) {
    await giveOutlet(supplier, {
      name: `Shop of ${chain}`,
      distributorId,
      chainId: await giveName(supplier, 'chain', chain),
    });
  }
  return { server, supplier, distributor, distributorId, linkId };
}

test('names that match are one, and only shared categories appear', async (t) => {
  const { supplier } = await tradeFor(t);
  assert.deepEqual(await countsOf(supplier), { 'Co-op': 1, 'Coop Food': 1, Cooperative: 1, 'Joe’s Mart': 2 });
  assert.deepEqual((await namesOf(supplier)).at(-1).distributors, ['Files', 'Vans']);
  assert.deepEqual(
    (await namesOf(supplier, 'category')).map(({ name }) => name),
    ['Shelf'],
  );
});

test('merges build on each other, reach the figures, and can be undone or taken apart', async (t) => {
  const { supplier } = await tradeFor(t);
  const atFirst = await namesOf(supplier);
  await merge(supplier, ['Co-op', 'Cooperative'], 'Co-op');
  const afterOne = await namesOf(supplier);
  assert.equal(afterOne[0].id, atFirst[0].id);

  const { body } = await merge(supplier, ['Co-op', 'Coop Food'], 'The Co-op');
  assert.deepEqual(await countsOf(supplier), { 'Joe’s Mart': 2, 'The Co-op': 3 });
  const { chains } = await supplier.analyst.get('/analytics/filters');
  assert.deepEqual(chains.map(({ name }) => name).filter(Boolean), ['Joe’s Mart', 'The Co-op']);

  await supplier.analyst.put('/names/chain/merges', { merges: body.undo });
  assert.deepEqual(await namesOf(supplier), afterOne);
  await assertRefused(merge(supplier, ['Coop Food', 'Joe’s Mart'], 'cooperative'), 409, 'name_merged');
  await supplier.analyst.put('/names/chain/merges', { merges: [{ key: afterOne[0].merged[0].key, into: null }] });
  assert.deepEqual(await namesOf(supplier), atFirst);
});

test('one supplier’s merges are not another’s', async (t) => {
  const { server, supplier, distributor } = await tradeFor(t);
  const rival = await server.addSupplier();
  await linkByMail(rival, distributor);
  const ids = (await namesOf(supplier)).map(({ id }) => id);
  await supplier.analyst.post('/names/chain/merges', { ids, name: 'All' });

  assert.deepEqual(await countsOf(rival), { 'Co-op': 1, 'Joe’s Mart': 1 });
  await assertRefused(rival.analyst.attempt.post('/names/chain/merges', { ids, name: 'All' }), 404, 'not_found');
});

test('the chain is set for everything a search finds, past its first page, and can be put back', async (t) => {
  const { supplier, distributorId } = await tradeFor(t);
  const { analyst } = supplier;
  for (let count = 0; count < 120; count += 1) {
    await giveOutlet(supplier, { name: `COOP #${count}`, address: count < 5 ? 'Leeds' : 'York', distributorId });
  }
  const first = await analyst.get('/outlet-chains', { search: 'coop' });
  const second = await analyst.get('/outlet-chains', { search: 'coop', after: first.next });
  assert.deepEqual([first.total, first.items.length, second.items.length, second.next], [122, 100, 22, null]);
  assert.equal((await analyst.get('/outlet-chains', { search: ' leeds  Coop ' })).total, 5);
  assert.equal((await analyst.get('/outlet-chains', { search: '%' })).total, 0);

  const [{ number }] = first.items;
  const { count, undo } = await analyst.post('/outlet-chains', { search: 'coop', except: [number], name: 'co-op' });
  assert.equal(count, 121);
  assert.equal((await countsOf(supplier))['Co-op'], 122);
  assert.deepEqual((await analyst.get('/outlet-chains', { chainId: 'none' })).items, [first.items[0]]);

  await analyst.put('/outlet-chains', { chains: undo });
  assert.deepEqual(await analyst.get('/outlet-chains', { search: 'coop', after: first.next }), second);
  assert.equal((await analyst.post('/outlet-chains', { only: [second.items.at(-1).number], name: null })).count, 1);
  assert.equal((await analyst.get('/outlet-chains', { chainId: 'none' })).total, 121);
});

test('undoing takes away a chain that was new, unless another outlet has joined it', async (t) => {
  const { supplier } = await tradeFor(t);
  const setChain = (search, name) => supplier.analyst.post('/outlet-chains', { search, name });
  const takeBack = ({ undo, addedChainId }) => supplier.analyst.put('/outlet-chains', { chains: undo, addedChainId });
  await giveName(supplier, 'chain', 'Unused');
  const atFirst = await countsOf(supplier);

  for (const name of ['Mistyped', 'unused']) {
    await takeBack(await setChain('shop', name));
    assert.deepEqual(await countsOf(supplier), atFirst);
  }

  const first = await setChain('cooperative', 'Newco');
  await setChain('food', 'Newco');
  await takeBack(first);
  assert.deepEqual(await countsOf(supplier), { ...atFirst, 'Coop Food': 0, Newco: 1 });
});

test('undoing a new chain keeps it if a report has named it meanwhile', async (t) => {
  const { analyst, publish, undo } = await addReporter(await serverFor(t));
  const list = (chain) => publish(`Outlet code,Chain\nS1,${chain}`, { kind: 'outlets' });
  await list('');
  const { addedChainId } = await analyst.post('/outlet-chains', { name: 'Newco' });
  await list('Newco');
  const moved = await list('Other');
  await analyst.put('/outlet-chains', { chains: [], addedChainId });
  await undo(moved);
  assert.equal((await countsOf({ analyst })).Newco, 1);
});

test('a linked distributor’s outlets can be neither found nor changed', async (t) => {
  const { supplier, distributor, linkId } = await tradeFor(t);
  const { analyst } = supplier;
  assert.equal((await analyst.get('/outlet-chains', { search: 'secret' })).total, 0);
  await assertRefused(analyst.attempt.get('/outlet-chains', { distributorId: linkId }), 404, 'not_found');
  const chains = [{ chainId: await giveName(distributor, 'chain', 'Co-op'), numbers: [0] }];
  await assertRefused(analyst.attempt.put('/outlet-chains', { chains }), 404, 'not_found');

  assert.equal((await analyst.post('/outlet-chains', { name: 'Everything' })).count, 3);
  assert.equal((await countsOf(supplier))['Co-op'], 1);
});

test('thousands of outlets get their chain, and get their own back', async (t) => {
  const { server, supplier, distributorId } = await tradeFor(t);
  const outlet = newOutlet.parse({ name: 'Kiosk', distributorId });
  await server.db.write(() => Array.from({ length: 2500 }, () => addOutlet(supplier.admin.ctx, outlet)));
  const atFirst = await countsOf(supplier);

  const { undo } = await supplier.analyst.post('/outlet-chains', { name: 'Cooperative' });
  assert.equal((await countsOf(supplier)).Cooperative, 2503);
  await supplier.analyst.put('/outlet-chains', { chains: undo });
  assert.deepEqual(await countsOf(supplier), atFirst);
});

test('an outlet is marked closed for as long as its distributor’s list says so', async (t) => {
  const { analyst } = (await partnersFor(t)).supplier;
  const { id: distributorId } = await analyst.post('/distributors', { name: 'Files' });
  const closed = async () => (await analyst.get('/outlet-chains', { distributorId })).items.map((one) => one.closed);
  const list = 'Outlet name,Status\nKiosk,Closed\nMarket,Active';

  const { id } = await publishCsv(analyst, distributorId, list, { kind: 'outlets' });
  assert.deepEqual(await closed(), [true, false]);
  await publishCsv(analyst, distributorId, 'Month,Outlet name,SKU,Quantity\n2020-01,Kiosk,COLA,1');
  await analyst.post(`/reports/${id}/undo`);
  assert.deepEqual(await closed(), [false]);
});
