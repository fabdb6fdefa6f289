import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkedProductIds, recordPurchase, recordStock } from '../../dev/sample/fieldWork.js';
import { receivePurchase, sendPurchase } from '../../server/features/purchasing/service.js';
import { giveProduct, giveSale, linkByMail, partnersFor } from '../support/partners.js';

const catalogueOf = ({ db }, { id }) =>
  db.rows('SELECT sku, link_id IS NOT NULL, price, selling_price FROM products WHERE org_id = :id ORDER BY number', {
    id,
  });

const draftsOf = ({ db }) =>
  db.all(
    `SELECT o.id, o.link_id, o.supplier_name, group_concat(p.sku || ' ' || l.qty ORDER BY p.sku) AS lines FROM purchase_orders o
     LEFT JOIN purchase_order_lines l ON l.purchase_order_id = o.id LEFT JOIN products p ON p.id = l.product_id
     WHERE o.state = 'draft' GROUP BY o.id ORDER BY lines`,
  );

async function unitsSeenBy({ analyst }) {
  const { months } = await analyst.get('/analytics/sellin', { from: '2025-06', to: '2025-06' });
  return months[0]?.qty ?? 0;
}

async function decisionsFor({ admin }, id, mergedIds) {
  const { terms } = await admin.get('/link-terms', { id });
  return terms.matches.map((match) => ({ ...match, merge: mergedIds.includes(match.productId) }));
}

test('linking merges the ticked matches with their stock, orders and price, and keeps the others apart', async (t) => {
  const { server, supplier, distributor, cola, tea } = await partnersFor(t);
  const ownCola = await giveProduct(distributor, '1001', { barcode: '12345678905', price: 150 });
  const rivalTea = await giveProduct(distributor, 'tea', { price: 90 });
  await giveSale(distributor, [
    { productId: ownCola, qty: 7 },
    { productId: rivalTea, qty: 500 },
  ]);
  await server.db.write(() => recordStock(distributor.supervisor.ctx, { productId: ownCola, qty: 40 }));

  const { id } = await supplier.admin.post('/links', { email: distributor.admin.user.email, productIds: [cola, tea] });
  const { matches } = await distributor.admin.get('/link-terms', { id });
  assert.deepEqual(
    matches.map(({ listed, own, by }) => [listed.sku, own.sku, by]),
    [
      ['COLA', '1001', 'barcode'],
      ['TEA', 'tea', 'sku'],
    ],
  );
  await distributor.admin.post(`/link-invitations/${id}/accept`, {
    matches: await decisionsFor(distributor, id, [cola]),
  });

  assert.deepEqual(catalogueOf(server, distributor), [
    ['COLA', 1, 100, 150],
    ['tea', 0, 90, null],
    ['TEA', 1, 200, null],
  ]);
  assert.equal(linkedProductIds(server.db, id).get('COLA'), ownCola);
  assert.equal(server.db.value('SELECT qty FROM stock WHERE product_id = :ownCola', { ownCola }), 40);
  assert.equal(await unitsSeenBy(supplier), 7);
});

test('a SKU listed later that matches a private product waits for the distributor, unknown to the supplier', async (t) => {
  const { server, supplier, distributor, cola, tea } = await partnersFor(t);
  const ownTea = await giveProduct(distributor, 'TEA', { barcode: '42', unitsPerCase: 6 });
  await giveSale(distributor, [{ productId: ownTea, qty: 9 }]);
  const id = await linkByMail(supplier, distributor, { productIds: [cola] });

  await supplier.admin.put(`/links/${id}/skus`, { productIds: [cola, tea] });
  assert.equal(server.mail.lastTo(distributor.admin.user.email).subject, 'Review products from Fizz');
  await distributor.admin.put(`/links/${id}/matches`, {
    matches: [{ productId: tea, ownProductId: 'other', merge: true }],
  });
  assert.equal((await distributor.admin.get(`/links/${id}`)).waiting, 1);
  assert.equal((await supplier.admin.get(`/links/${id}`)).waiting, 0);
  assert.equal(await unitsSeenBy(supplier), 0);
  const teaDistribution = async () => {
    const month = server.db.value('SELECT substr(min(day), 1, 7) FROM sales_days');
    const { skus } = await supplier.analyst.get('/analytics/distribution', { from: month, to: month, sku: 'TEA' });
    return skus.map(({ outlets, activeOutlets }) => [outlets, activeOutlets]);
  };
  assert.deepEqual(await teaDistribution(), []);

  await distributor.admin.put(`/links/${id}/matches`, { matches: await decisionsFor(distributor, id, [tea]) });
  assert.deepEqual(await teaDistribution(), [[1, 1]]);
  assert.equal(await unitsSeenBy(supplier), 9);
  const merged = server.db.get('SELECT barcode, units_per_case FROM products WHERE id = :ownTea', { ownTea });
  assert.deepEqual(merged, { barcode: '42', unitsPerCase: 6 });
});

test('a distributor’s copy follows the supplier’s product until the link ends', async (t) => {
  const { server, supplier, distributor, cola } = await partnersFor(t);
  const id = await linkByMail(supplier, distributor, { productIds: [cola] });
  const change = (set) => server.db.write(() => server.db.run(`UPDATE products SET ${set} WHERE id = :cola`, { cola }));
  const whose = { id: null, linked: null, supplierName: null };
  const firstOf = async ({ admin }) => ({ ...(await admin.get('/products')).products[0], ...whose });

  await change("sku = 'C2', sku_key = 'c2', name = 'New', barcode = '7', price = 110, units_per_case = 12, active = 0");
  assert.deepEqual(await firstOf(distributor), await firstOf(supplier));
  await distributor.admin.post(`/links/${id}/end`);
  await change('price = 999');
  assert.equal((await firstOf(distributor)).price, 110);
});

test('ending a link leaves private products at their selling price under a free SKU, and linking again merges them back', async (t) => {
  const { server, supplier, distributor, cola, tea } = await partnersFor(t);
  const first = await linkByMail(supplier, distributor, { productIds: [cola, tea] });
  const productId = linkedProductIds(server.db, first).get('COLA');
  await server.db.write(() =>
    server.db.run('UPDATE products SET selling_price = 130 WHERE id = :productId', { productId }),
  );
  await giveProduct(distributor, 'cola', { price: 55 });
  await giveSale(distributor, [{ productId, qty: 3 }]);

  await supplier.admin.post(`/links/${first}/end`);
  assert.equal(await unitsSeenBy(supplier), 0);
  assert.equal(server.mail.lastTo(distributor.admin.user.email).subject, 'Fizz has ended your link');
  assert.deepEqual(catalogueOf(server, distributor), [
    ['COLA-2', 0, 130, null],
    ['TEA', 0, 200, null],
    ['cola', 0, 55, null],
  ]);
  assert.deepEqual(server.db.get('SELECT supplier_name, cost FROM products WHERE id = :productId', { productId }), {
    supplierName: 'Fizz',
    cost: 100,
  });

  await linkByMail(supplier, distributor, { productIds: [cola, tea] });
  assert.deepEqual(catalogueOf(server, distributor), [
    ['COLA', 1, 100, 130],
    ['TEA', 1, 200, null],
    ['cola', 0, 55, null],
  ]);
  assert.equal(await unitsSeenBy(supplier), 3);
  assert.deepEqual(
    (await supplier.admin.get('/links')).links.map(({ state }) => state),
    ['active'],
  );
});

test('drafts follow their products off and onto a link, and a sent purchase order can still be received', async (t) => {
  const { server, supplier, distributor, cola, tea } = await partnersFor(t);
  const { db } = server;
  const { ctx } = distributor.supervisor;
  const linkId = await linkByMail(supplier, distributor, { productIds: [cola, tea] });
  const lines = [...linkedProductIds(db, linkId).values()].map((productId) => ({ productId, qty: 5 }));
  const sent = await db.write(() => recordPurchase(ctx, { lines }));
  await db.write(() => recordPurchase(ctx, { lines, state: 'draft' }));
  const filed = () => draftsOf(server).map((draft) => [draft.linkId, draft.supplierName, draft.lines]);

  await supplier.admin.put(`/links/${linkId}/skus`, { productIds: [cola] });
  assert.deepEqual(filed(), [
    [linkId, 'Fizz', 'COLA 5'],
    [null, 'Fizz', 'TEA 5'],
  ]);
  await distributor.admin.post(`/links/${linkId}/end`);
  assert.deepEqual(filed(), [[null, 'Fizz', 'COLA 5,TEA 5']]);
  assert.equal((await db.write(() => receivePurchase(ctx, { id: sent, receiptId: 'first' }))).state, 'received');

  const again = await linkByMail(supplier, distributor, { productIds: [cola, tea] });
  assert.deepEqual(filed(), [[again, 'Fizz', 'COLA 5,TEA 5']]);
  assert.equal((await supplier.analyst.get(`/supply/purchase-orders/${again}/1`)).state, 'received');
  assert.equal((await db.write(() => sendPurchase(ctx, draftsOf(server)[0]))).state, 'sent');
});

test('catalogues and links list SKUs in the order of their numbers', async (t) => {
  const { supplier, distributor } = await partnersFor(t);
  const inOrder = ['BW-99', 'BW-101', 'BW-1001'];
  const productIds = [];
  for (const sku of inOrder.toReversed()) {
    productIds.push(await giveProduct(supplier, sku));
    await giveProduct(distributor, sku);
  }
  const { id } = await supplier.admin.post('/links', { email: distributor.admin.user.email, productIds });
  const skusOf = (products) => products.slice(0, 3).map(({ sku }) => sku);

  for (const path of ['/products', '/link-terms', `/links/${id}`])
    assert.deepEqual(skusOf((await supplier.admin.get(path)).products), inOrder, path);
  const { matches } = await distributor.admin.get('/link-terms', { id });
  assert.deepEqual(skusOf(matches.map(({ listed }) => listed)), inOrder);
});
