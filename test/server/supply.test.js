import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { recordPurchase } from '../../dev/sample/fieldWork.js';
import { loadDistributors } from '../../server/supplierView/distributors.js';
import { photoCounts } from '../../server/supplierView/photos.js';
import { monthlyShipments } from '../../server/supplierView/purchaseOrders.js';
import { assertRefused } from '../support/client.js';
import { linesOf } from '../support/fieldTrade.js';
import { serverFor } from '../support/server.js';
import { addSharedTrade, NOW, photograph } from '../support/sharedTrade.js';

const [STOCK, INBOX, PHOTOS] = ['/supply/stock', '/supply/purchase-orders', '/supply/photos'];
const LISTS = [STOCK, `${STOCK}/export`, INBOX, `${INBOX}/export`, PHOTOS];

async function setUp(t) {
  const server = await serverFor(t, { now: NOW });
  return { server, ...(await addSharedTrade(server)) };
}

const csvRows = (file) => file.toString().trim().split('\r\n').slice(1);

async function textOf(client, paths) {
  const replies = await Promise.all(paths.map((path) => client.get(path)));
  return replies.map((reply) => (Buffer.isBuffer(reply) ? reply : JSON.stringify(reply))).join('\n');
}

async function allPages(client, path, after) {
  const { items, next } = await client.get(path, { after });
  return next ? [items, ...(await allPages(client, path, next))] : [items];
}

test('shared stock comes lowest cover first, with its date, rate of sale and what is on order', async (t) => {
  const { analyst } = await setUp(t);
  assert.deepEqual(csvRows(await analyst.get(`${STOCK}/export`)), [
    'TEA,Iced tea,North,2026-03-11,9,2,4,1',
    'COLA,Cola 500 ml,North,2026-03-11,300,10,30,2',
    `NEW,"'=Novelty",North,2026-03-11,4,0,,7`,
  ]);
  for (const filter of [{ cover: 'low' }, { search: 'ICED north' }]) {
    assert.deepEqual(csvRows(await analyst.get(`${STOCK}/export`, filter)), ['TEA,Iced tea,North,2026-03-11,9,2,4,1']);
  }
});

test('the inbox holds what was sent to this supplier, newest first, and can be narrowed', async (t) => {
  const { analyst, south } = await setUp(t);
  const listed = async (query) =>
    (await analyst.get(INBOX, query)).items.map((order) => `${order.distributor} ${order.number}`);
  assert.deepEqual(await listed(), ['North 2', 'South 1', 'North 1']);
  assert.deepEqual(await listed({ state: 'received' }), ['North 1']);
  assert.deepEqual(await listed({ distributorId: south.linkId }), ['South 1']);
  assert.deepEqual(await listed({ search: 'iced' }), ['North 2', 'South 1']);
  assert.deepEqual(await listed({ search: 'po-1 north' }), ['North 1']);
  assert.deepEqual((await analyst.get(INBOX, { state: 'sent' })).counts, { sent: 1, received: 1, cancelled: 1 });
  await assertRefused(analyst.attempt.get(INBOX, { state: 'draft' }), 400, 'invalid_input');
});

test('a purchase order gives its lines, and a missing price stays empty', async (t) => {
  const { analyst, north } = await setUp(t);
  const { total, unpricedLines } = await analyst.get(`${INBOX}/${north.linkId}/2`);
  assert.deepEqual([total, unpricedLines], [2344, 1]);
  assert.deepEqual(csvRows(await analyst.get(`${INBOX}/${north.linkId}/2/export`)), [
    'North,PO-2,2026-03-02,Part received,COLA,Cola 500 ml,12,3,1,2,1.15,3.45,USD',
    'North,PO-2,2026-03-02,Part received,TEA,Iced tea,,1,0,1,19.99,19.99,USD',
    `North,PO-2,2026-03-02,Part received,NEW,"'=Novelty",,7,0,7,,,USD`,
  ]);
  for (const number of [3, 'x'])
    await assertRefused(analyst.attempt.get(`${INBOX}/${north.linkId}/${number}`), 404, 'not_found');
});

test('shipments count in the month of their receipt, and photo counts join names that match', async (t) => {
  const { ctx } = (await setUp(t)).analyst;
  const scope = { distributors: loadDistributors(ctx), fromDay: '2026-01-01', toDay: '2026-03-31' };
  assert.deepEqual(
    monthlyShipments(ctx, scope).map(({ month, qty }) => `${month} ${qty}`),
    ['2026-02 120', '2026-03 1'],
  );
  assert.deepEqual(
    photoCounts(ctx, scope)
      .map(({ category, chain, count }) => `${category} ${chain} ${count}`)
      .sort(),
    ['Shelf Fresh Mart 2', 'Shelf null 1'],
  );
});

test('the gallery shows only shared images of shared categories, by period, distributor and chain', async (t) => {
  const { analyst, north, south, photos } = await setUp(t);
  const shown = async (query) => (await analyst.get(PHOTOS, query)).items.map(({ id }) => id);
  const { total, countedOnly, categories, chains, period } = await analyst.get(PHOTOS);
  assert.deepEqual([total, countedOnly, categories.length, period.from, period.to], [2, 1, 1, '2026-02', '2026-03']);

  assert.deepEqual(await shown({ categoryId: categories[0].id }), [photos.inChain, photos.kiosk]);
  assert.deepEqual(await shown({ chainId: chains[0].id }), [photos.inChain]);
  assert.deepEqual(await shown({ chainId: 'none' }), [photos.kiosk]);
  assert.deepEqual(await shown({ from: '2026-01', to: '2026-02' }), [photos.kiosk]);
  assert.deepEqual(await shown({ distributorId: south.linkId }), []);

  const widthOf = async (size) =>
    (await sharp(await analyst.get(`${PHOTOS}/${north.linkId}/${photos.kiosk}`, { size })).metadata()).width;
  const { headers } = await analyst.attempt.get(`${PHOTOS}/${north.linkId}/${photos.kiosk}`);
  assert.equal(headers.get('Content-Type'), 'image/jpeg');
  assert.deepEqual([await widthOf(), await widthOf('thumbnail')], [640, 480]);
  for (const withheld of [
    `${north.linkId}/${photos.rivals}`,
    `${south.linkId}/${photos.south}`,
    `${north.linkId}/${photos.south}`,
  ]) {
    await assertRefused(analyst.attempt.get(`${PHOTOS}/${withheld}`), 404, 'not_found');
  }
});

test('pages of orders and of photos miss and repeat nothing, even when all are from one moment', async (t) => {
  const { server, analyst, north, south } = await setUp(t);
  await south.admin.put(`/links/${south.linkId}/sharing`, {
    categoryIds: [south.shelf],
    sharesImages: true,
    sharesStock: false,
  });
  const teams = Array.from({ length: 64 }, (_, index) => (index % 3 ? north : south));
  await server.db.write(() =>
    teams.map((team) => recordPurchase(team.supervisor.ctx, { lines: linesOf(team, { TEA: 1 }), at: NOW })),
  );
  await Promise.all(teams.map((team) => photograph(team, '2026-03-09')));

  for (const [path, sizes] of [
    [INBOX, [40, 27]],
    [PHOTOS, [60, 7]],
  ]) {
    const pages = await allPages(analyst, path);
    assert.deepEqual(
      pages.map((page) => page.length),
      sizes,
    );
    assert.equal(new Set(pages.flat().map((item) => JSON.stringify(item))).size, 67);
  }
});

test('no reply holds an outlet, an agent, a selling price, a private product or a time of day', async (t) => {
  const { analyst, north } = await setUp(t);
  const text = await textOf(analyst, [...LISTS, `${INBOX}/${north.linkId}/2`]);
  const { personId, email } = north.agent.ctx.actor;
  const ids = [north.id, north.outletId, north.chainId, north.products.COLA, personId];
  const withheld = ['Zebra', 'Hidden Lane', 'Rivals', '987654321', 'T10:', email, ...ids];
  assert.deepEqual(
    withheld.filter((secret) => text.includes(secret)),
    [],
  );
});

test('removing a SKU or ending the link takes it out of the next reply', async (t) => {
  const { supplier, analyst, north, south, photos } = await setUp(t);
  await south.admin.post(`/links/${south.linkId}/end`);
  await supplier.admin.put(`/links/${north.linkId}/skus`, { productIds: [supplier.products.TEA] });
  assert.doesNotMatch(await textOf(analyst, [...LISTS, `${INBOX}/${north.linkId}/2`]), /COLA|South/);
  assert.deepEqual(
    (await analyst.get(INBOX)).items.map(({ total }) => total),
    [1999],
  );

  await north.admin.post(`/links/${north.linkId}/end`);
  assert.doesNotMatch(await textOf(analyst, LISTS), /North|TEA|Shelf|Mart/);
  for (const path of [`${INBOX}/${north.linkId}/2`, `${PHOTOS}/${north.linkId}/${photos.inChain}`]) {
    await assertRefused(analyst.attempt.get(path), 404, 'not_found');
  }
});

test('another supplier finds none of it', async (t) => {
  const { server, north, photos } = await setUp(t);
  const { analyst } = await server.addSupplier();
  assert.doesNotMatch(await textOf(analyst, LISTS), /North/);
  const filtered = [INBOX, `${INBOX}/export`, PHOTOS].map((path) => `${path}?distributorId=${north.linkId}`);
  for (const path of [...filtered, `${INBOX}/${north.linkId}/2`, `${PHOTOS}/${north.linkId}/${photos.inChain}`]) {
    await assertRefused(analyst.attempt.get(path), 404, 'not_found');
  }
});
