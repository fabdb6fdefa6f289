import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordOrder, recordPurchase } from '../../dev/sample/fieldWork.js';
import { loadPositions } from '../../server/features/purchasing/position.js';
import { assertRefused } from '../support/client.js';
import { act, addDrinksSupplier, addLinkedTeam, addProductAs, linesOf, SHOP } from '../support/fieldTrade.js';
import { importFile, previewFile } from '../support/imports.js';
import { serverFor } from '../support/server.js';
import { addShortTeam, positionOf, readStock } from '../support/warehouse.js';

test('levels are saved one at a time, and never over a colleague’s unseen change', async (t) => {
  const server = await serverFor(t);
  const team = await addShortTeam(server);
  const save = (person, change) =>
    person.attempt.put('/stock/levels', { levels: [{ productId: team.products.COLA, ...change }] });
  const colleague = await team.addMember('supervisor');

  await save(colleague, { level: 'minStock', qty: 20, seen: 10 });
  assert.equal((await save(colleague, { level: 'minStock', qty: 20, seen: 10 })).status, 200);
  await save(team.supervisor, { level: 'targetStock', qty: 60, seen: 50 });
  const { details } = await assertRefused(
    save(team.supervisor, { level: 'minStock', qty: 15, seen: 10 }),
    409,
    'level_conflict',
  );
  assert.equal(details.conflicts[0].qty, 20);
  await assertRefused(save(colleague, { level: 'minStock', qty: -1 }), 400, 'invalid_input');
  await assertRefused(
    save((await server.addDistributor()).supervisor, { level: 'minStock', qty: 1 }),
    404,
    'not_found',
  );
  assert.deepEqual(await positionOf(team), [5, 20, 60, 0]);
});

test('stock is listed by SKU, with numbers in their order', async (t) => {
  const { admin, supervisor } = await (await serverFor(t)).addDistributor();
  for (const sku of ['BW-1001', 'bw-20', 'BW-101']) await addProductAs(admin, { sku });
  const products = await readStock(supervisor);
  assert.deepEqual(
    products.map(({ sku }) => sku),
    ['bw-20', 'BW-101', 'BW-1001'],
  );
});

test('the list that the server keeps follows every kind of change', async (t) => {
  const server = await serverFor(t);
  const supplier = await addDrinksSupplier(server);
  const { admin, supervisor, linkId, products } = await addLinkedTeam(server, supplier);
  const productId = products.COLA;
  const setMinimum = (qty) => () =>
    supervisor.put('/stock/levels', { levels: [{ productId, level: 'minStock', qty }] });
  const changes = [
    setMinimum(4),
    setMinimum(9),
    () => supervisor.post('/stock/counts', { id: 'count', productId, qty: 7 }),
    () => act(supervisor, recordPurchase, { lines: [{ productId, qty: 3 }], state: 'sent' }),
    () => addProductAs(admin, { sku: 'DRY' }),
    () => supplier.admin.put(`/products/${supplier.products.TEA}`, { sku: 'ASSAM', name: 'Tea' }),
    () => supplier.admin.post(`/products/${supplier.products.NEW}/archive`),
    () => supplier.admin.post(`/products/${supplier.products.NEW}/restore`),
    () => supplier.admin.put('/organisation', { name: 'Renamed', timeZone: 'UTC' }),
    () => admin.post(`/links/${linkId}/end`),
  ];
  let before = await readStock(supervisor);
  for (const change of changes) {
    await change();
    const after = await readStock(supervisor);
    assert.notDeepEqual(after, before);
    assert.deepEqual(after, loadPositions(supervisor.ctx));
    before = after;
  }
});

test('movements name their cause and the stock that they left, from page to page', async (t) => {
  const team = await addShortTeam(await serverFor(t));
  const { supervisor, agent, outletId } = team;
  const count = { id: 'c1', productId: team.products.COLA, qty: 100 };
  await supervisor.post('/stock/counts', count);
  await act(supervisor, (ctx) => {
    for (let sale = 0; sale < 40; sale += 1)
      recordOrder(agent.ctx, ctx, { outletId, lines: linesOf(team, { COLA: 2 }), state: 'delivered' });
    recordPurchase(ctx, { lines: linesOf(team, { COLA: 12 }), state: 'received' });
  });
  await supervisor.post('/stock/counts', count);

  const path = `/stock/${team.products.COLA}/movements`;
  const {
    items: [receipt, delivery],
    next,
  } = await supervisor.get(path);
  assert.deepEqual(
    [receipt.purchaseNumber, receipt.balance, delivery.outlet, delivery.balance],
    [1, 32, SHOP.name, 20],
  );
  const older = await supervisor.get(path, { after: next });
  assert.deepEqual(
    older.items.map(({ kind, qty, balance }) => `${kind} ${qty} ${balance}`),
    ['delivery -2 98', 'count 95 100', 'count 5 5'],
  );
  assert.equal(older.next, null);
});

test('an import counts stock and sets levels, in units or cases, and keeps what it leaves empty', async (t) => {
  const team = await addShortTeam(await serverFor(t));
  team.products.OWN = await addProductAs(team.admin, { sku: 'OWN', barcode: '012345678905' });
  for (const [file, sku, position] of [
    ['Item code,On hand,Reorder point,Max\ncola,7,,70', 'COLA', [7, 10, 70, 0]],
    ['Artikelnummer;Bestand;Mindestbestand;Sollbestand\nCOLA;0;1;2', 'COLA', [0, 1, 2, 0]],
    ['SKU,Cases,Min,Target units\nCOLA,2.5,1,48', 'COLA', [30, 12, 48, 0]],
    ['SKU,Stock,Min,Aisle\nCOLA,3,4,9', 'COLA', [3, 4, 48, 0]],
    ['SKU,Counted\nCOLA,\nOWN,2', 'COLA', [3, 4, 48, 0]],
    ['EAN,Stock,Counted\n12345678905,1,8', 'OWN', [8, 0, 0, 0]],
  ]) {
    await importFile(team.supervisor, 'stock', file);
    assert.deepEqual(await positionOf(team, sku), position, file);
  }
});

test('an import names each row that it cannot use', async (t) => {
  const { supervisor, admin } = await addShortTeam(await serverFor(t));
  await addProductAs(admin, { sku: 'NEW' });
  const file = 'SKU,Qty,UOM\nGONE,1,pcs\nNEW,0,pcs\nCOLA,1.5,pcs\nCOLA,-1,pcs\nTEA,2,cases';
  const { preview } = await previewFile(supervisor, 'stock', file);
  assert.deepEqual(
    preview.badRowList.map(({ code }) => code),
    ['row_unknown_product', 'row_of_several_products', 'row_not_whole', 'cell_negative', 'row_without_pack'],
  );
});

test('a dash, which may be zero, never leaves a figure standing unasked', async (t) => {
  const { supervisor } = await addShortTeam(await serverFor(t));
  const { preview } = await previewFile(supervisor, 'stock', 'SKU,Stock,Min\nCOLA, -  ,n/a\nNEW,4,-');
  assert.deepEqual(
    [preview.changed, preview.badRowList.map(({ row, code }) => [row, code])],
    [1, [[2, 'cell_is_dash']]],
  );
});

test('importing an old export does not undo what has moved since', async (t) => {
  const team = await addShortTeam(await serverFor(t));
  const { supervisor } = team;
  const files = await Promise.all(['csv', 'xlsx'].map((format) => supervisor.get('/stock/export', { format })));
  assert.match(files[0].toString(), /COLA,Cola 500 ml,Drinks Co,5,,10,50,0\r\nNEW,"?'=Novelty/);
  await supervisor.post('/stock/counts', { id: 'c1', productId: team.products.COLA, qty: 2 });

  for (const file of files) assert.equal((await importFile(supervisor, 'stock', file)).unchanged, 3);
  assert.deepEqual(await positionOf(team), [2, 10, 50, 0]);
  await importFile(supervisor, 'stock', files[0].toString().replace(',5,,10,', ',5,6,11,'));
  assert.deepEqual(await positionOf(team), [6, 11, 50, 0]);
});
