import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { ensureCompanyDetails, recordOrder, recordPurchase, recordStock } from '../../dev/sample/fieldWork.js';
import { Problem } from '../../domain/errors/index.js';
import { inWholeCases, suggestedQty } from '../../domain/procurement.js';
import { purchaseDraft } from '../../domain/schemas/stock.js';
import { deliverOrder } from '../../server/features/orders/service.js';
import { loadPositions } from '../../server/features/purchasing/position.js';
import * as purchasing from '../../server/features/purchasing/service.js';
import { countStock, listStock } from '../../server/features/stock/service.js';
import { act, addDrinksSupplier, addLinkedTeam, addProductAs, linesOf } from '../support/fieldTrade.js';
import { serverFor } from '../support/server.js';

const { cancelPurchase, receivePurchase, savePurchase, sendPurchase, suggestPurchases } = purchasing;

async function setUp(t) {
  const server = await serverFor(t);
  const team = await addLinkedTeam(server, await addDrinksSupplier(server));
  const { supervisor } = team;
  const run = (service, input, schema) => act(supervisor, service, input, schema);
  const runShort = (productId) => run(recordStock, { productId, qty: 5, minStock: 10, targetStock: 50 });
  await run(ensureCompanyDetails);
  await runShort(team.products.COLA);
  return {
    server,
    team,
    run,
    runShort,
    send: (quantities) => run(recordPurchase, { lines: linesOf(team, quantities) }),
    suggested: () =>
      suggestPurchases(supervisor.ctx).suppliers.flatMap(({ lines }) => lines.map((line) => line.suggestedQty)),
    inStock: (productId = team.products.COLA) =>
      listStock(supervisor.ctx).find((row) => row.productId === productId).qty,
  };
}

test('a suggestion needs stock below the minimum and a target above it', () => {
  const stock = { qty: 5, minStock: 10, targetStock: 50, onOrder: 15 };
  assert.equal(suggestedQty(stock), 30);
  for (const change of [{ qty: 10 }, { targetStock: 10, onOrder: 0 }, { onOrder: 46 }]) {
    assert.equal(suggestedQty({ ...stock, ...change }), 0);
  }
});

test('rounding goes up to whole cases, where the pack is known', () => {
  assert.deepEqual([inWholeCases(30, 12), inWholeCases(24, 12), inWholeCases(30, null)], [36, 24, 30]);
});

test('sending puts goods on order and cancelling releases them, once each', async (t) => {
  const { run, send, suggested } = await setUp(t);
  const id = await send({ COLA: 45 });
  assert.deepEqual(suggested(), []);
  for (const step of [sendPurchase, cancelPurchase, cancelPurchase, sendPurchase]) await run(step, { id });
  assert.deepEqual(suggested(), [45]);

  const second = await run(sendPurchase, { id: await send({ COLA: 15 }) });
  assert.deepEqual([second.number, suggested()], [2, [30]]);
});

test('an order received in part stays sent, and each receipt counts once', async (t) => {
  const { team, run, send, suggested, inStock } = await setUp(t);
  const id = await send({ COLA: 15, TEA: 20_000 });
  const receive = (receiptId, quantities) =>
    run(receivePurchase, { id, receiptId, lines: quantities && linesOf(team, quantities) });

  await receive('first', { COLA: 4 });
  assert.equal((await receive('first', { COLA: 4 })).state, 'sent');
  assert.deepEqual([inStock(), suggested()], [9, [30]]);
  await assert.rejects(receive('second', { COLA: 12 }), { message: /Only 11 of COLA/ });

  assert.equal((await receive('second')).state, 'received');
  await receive('third');
  assert.deepEqual([inStock(), inStock(team.products.TEA)], [20, 20_000]);
  await assert.rejects(run(cancelPurchase, { id }), { code: 'purchase_locked' });
});

test('a purchase order goes to one supplier, at that supplier’s price or a private product’s cost', async (t) => {
  const { server, team, run, runShort } = await setUp(t);
  team.products.OWN = await addProductAs(team.admin, { sku: 'OWN', price: 900 });
  await server.db.write(() => {
    server.db.run("UPDATE products SET supplier_name = 'Bakery', cost = 500 WHERE sku = 'OWN'");
    server.db.run('UPDATE products SET selling_price = 777 WHERE link_id IS NOT NULL');
  });
  await runShort(team.products.OWN);
  const { suppliers } = suggestPurchases(team.supervisor.ctx);
  assert.deepEqual(
    suppliers.map(({ supplierName, lines }) => [supplierName, lines[0].price]),
    [
      ['Bakery', 500],
      ['Drinks Co', 115],
    ],
  );

  const save = (quantities) => run(savePurchase, { id: 'p1', lines: linesOf(team, quantities) }, purchaseDraft);
  await assert.rejects(save({ COLA: 1, OWN: 1 }), { code: 'mixed_suppliers' });
  assert.equal((await save({ COLA: 1 })).lines[0].price, 115);
  await assert.rejects(run(receivePurchase, { id: 'p1', receiptId: 'r' }), { code: 'purchase_not_open' });
  await run(sendPurchase, { id: 'p1' });
  assert.equal((await save({ COLA: 1 })).state, 'sent');
  await assert.rejects(save({ COLA: 2 }), { code: 'purchase_locked' });

  const { supervisor: stranger } = await server.addDistributor();
  await assert.rejects(act(stranger, cancelPurchase, { id: 'p1' }), { code: 'not_found' });
  await assert.rejects(act(stranger, countStock, { id: 'c', productId: team.products.COLA, qty: 1 }), {
    code: 'not_found',
  });
});

test('in any order of steps, stock is the sum of its movements and repeating a step changes nothing', async (t) => {
  const { server, team, run, send } = await setUp(t);
  const productId = team.products.COLA;
  const position = () => loadPositions(team.supervisor.ctx).find((row) => row.productId === productId);
  const sell = (lines) => run((ctx) => recordOrder(team.agent.ctx, ctx, { outletId: team.outletId, lines }));
  const kinds = [countStock, deliverOrder, receivePurchase, receivePurchase, cancelPurchase, sendPurchase];
  const steps = fc.array(fc.tuple(fc.constantFrom(...kinds), fc.integer({ min: 1, max: 12 })));

  function expectedAfter({ qty, onOrder }, step, units) {
    if (step === countStock) return { qty: units, onOrder };
    if (step === deliverOrder) return { qty: qty - units, onOrder };
    if (step === receivePurchase && units <= onOrder) return { qty: qty + units, onOrder: onOrder - units };
    return { qty, onOrder: step === cancelPurchase ? 0 : onOrder };
  }

  const holds = fc.asyncProperty(steps, async (history) => {
    const purchaseId = await send({ COLA: 20 });
    let expected = { qty: position().qty, onOrder: 20 };
    for (const [step, units] of [...history, [cancelPurchase, 1]]) {
      const lines = [{ productId, qty: units }];
      let id = step === countStock ? randomUUID() : purchaseId;
      if (step === deliverOrder) id = await sell(lines);
      const input = { id, productId, qty: units, receiptId: randomUUID(), lines };
      expected = expectedAfter(expected, step, units);

      for (let repeat = 0; repeat < 2; repeat += 1) {
        await run(step, input).catch((error) => assert.ok(error instanceof Problem, error));
        const { qty, onOrder } = position();
        assert.deepEqual({ qty, onOrder }, expected);
        assert.equal(qty, server.db.value('SELECT sum(qty) FROM stock_movements'));
      }
    }
  });
  await fc.assert(holds, { seed: 8, numRuns: 25 });
});
