import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import {
  linkedProductIds,
  recordOrder,
  recordPhoto,
  recordPurchase,
  recordStock,
  recordVisit,
} from '../../dev/sample/fieldWork.js';
import { act } from '../support/fieldTrade.js';
import { previewFile } from '../support/imports.js';
import { addPartners, giveName, giveOutlet, giveProduct, linkByMail, NOW } from '../support/partners.js';
import { ONE_THREAD, shareServer } from '../support/quickServer.js';
import { publishCsv } from '../support/reports.js';
import { READS, walkReads } from '../support/walkReads.js';

// Every withheld name holds "Zebra", and every telling figure is one that nothing else comes to.
const SHOP = { name: 'Zebra Stores', address: '7 Zebra Lane', code: 'ZEBRA 1', lat: 52.918273, lng: 21.645372 };
const SELLING_PRICE = 918_273;
const TEA = { sold: 7331, stock: 86_421, purchased: 54_329 };
const COLA = { sold: 4157, stock: 63_977, purchased: 39_883 };
const UNLISTED = { sold: 9767, stock: 71_993, purchased: 28_661 };
const AT = '2025-05-20T10:00:00Z';

const bytes = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .withExif({ IFD0: { Artist: 'Zebra' } })
  .jpeg()
  .toBuffer();

/** A distributor that works for this supplier, for a rival and on its own, and shares all that it can with both. */
async function addTrade(server) {
  const { supplier, distributor, cola, tea } = await addPartners(server);
  const { analyst, admin } = supplier;
  const rival = await server.addSupplier({ name: 'Zebra Drinks' });
  const agent = await distributor.addMember('agent', 'zebra@example.com');
  const chainId = await giveName(distributor, 'chain', 'Vans Mart');
  const outletId = await giveOutlet(distributor, { ...SHOP, chainId });
  const shared = await giveName(distributor, 'category', 'Vans shelf');
  const unshared = await giveName(distributor, 'category', 'Zebra shelf');
  const sharing = (categoryId) => ({ categoryIds: [categoryId], sharesImages: true, sharesStock: true });

  const linkId = await linkByMail(supplier, distributor, { productIds: [cola, tea] }, sharing(shared));
  const rivalCola = await giveProduct(rival, 'COLA', { name: 'Zebra cola' });
  const rivalLinkId = await linkByMail(rival, distributor, { productIds: [rivalCola] }, sharing(unshared));
  const copies = Object.fromEntries(linkedProductIds(server.db, linkId));
  const others = [linkedProductIds(server.db, rivalLinkId).get('COLA'), await giveProduct(distributor, 'ZEBRA')];

  const trade = (productId, { sold, stock, purchased }, at = AT) =>
    act(distributor.supervisor, (ctx) => {
      recordOrder(agent.ctx, ctx, { outletId, at, lines: [{ productId, qty: sold, price: SELLING_PRICE }] });
      recordPurchase(ctx, { at, state: 'received', lines: [{ productId, qty: purchased }] });
      recordStock(ctx, { at, productId, qty: stock });
    });
  const visitId = await act(agent, recordVisit, { outletId, at: AT, notes: 'Zebra owes us' });
  const photograph = (categoryId) => recordPhoto(agent.ctx, { visitId, categoryId, at: AT, bytes });

  await trade(copies.COLA, COLA, '2025-02-03T10:00:00Z');
  await trade(copies.TEA, TEA);
  for (const productId of others) await trade(productId, UNLISTED);
  const photos = [await photograph(shared), await photograph(unshared)];

  const file = await analyst.post('/distributors', { name: 'Files' });
  const csv = 'date,outlet code,sku,qty\n2025-03-01,A,COLA,5\n2025-03-31,A,COLA,5\n2025-03-02,A,COLA,some';
  const report = await publishCsv(analyst, file.id, csv, { skipBadRows: true });
  const invitation = await (await server.addDistributor()).admin.post('/links', { email: admin.user.email });
  await admin.put('/company', { legalName: 'Fizz Ltd', taxId: 'F1', bankAccount: 'F2', address: 'Spring Lane' });
  await admin.upload('/company/logo', { file: bytes });
  await (await server.addSupplier()).admin.post('/invitations', { emails: [admin.user.email], roles: ['analyst'] });
  const [toJoin] = (await admin.get('/join-invitations')).invitations;
  const ownOutlet = await admin.post('/outlets', { name: 'Depot' });
  const uploads = await Promise.all(
    ['products', 'outlets'].map((kind) => previewFile(admin, kind, 'Code,Name\nA1,Ale')),
  );
  const catalogueIds = [cola, ownOutlet.id, ...uploads.map(({ id }) => id), copies.COLA];
  const idsOf = async (kind) => (await analyst.get(`/names/${kind}`)).names.map(({ id }) => id);
  const values = {
    id: [linkId, rivalLinkId, file.id, report.id, invitation.id, outletId, ...photos],
    distributorId: [linkId, rivalLinkId, distributor.id],
    chainId: [...(await idsOf('chain')), chainId],
    categoryId: [...(await idsOf('category')), unshared],
    sku: ['COLA', 'TEA', 'ZEBRA'],
    search: ['zeb'],
    number: [1, 2, 3, 4],
    from: ['2025-01'],
    to: ['2025-06'],
  };

  const adminValues = { ...values, id: [...values.id, ...catalogueIds, toJoin.id] };

  const people = [agent, distributor.admin].map(({ ctx }) => ctx.actor.personId);
  const ids = [
    distributor.id,
    rival.id,
    rivalLinkId,
    outletId,
    chainId,
    shared,
    unshared,
    visitId,
    photos[1],
    ...people,
  ];
  const figures = [SHOP.lat, SHOP.lng, SELLING_PRICE, SELLING_PRICE / 100, ...Object.values(UNLISTED)];
  return {
    ...{ supplier, distributor, linkId, cola, copies, others, shared, unshared, photos, trade, photograph },
    withheld: ['Zebra', ...ids, ...others, ...Object.values(copies), ...figures],
    walk: async () => (await Promise.all([walkReads([analyst], values), walkReads([admin], adminValues)])).flat(),
  };
}

/** The replies that hold `value` as a whole word or number, other than by repeating what was asked. */
function holding(replies, value) {
  const pattern = new RegExp(`(?<![\\w.-])${String(value).replace('.', '\\.')}(?![\\w-])`, 'i');
  return replies.filter(({ request, text }) => pattern.test(text) && !pattern.test(request));
}

function assertAbsent(replies, values) {
  assert.deepEqual(
    values.flatMap((value) => holding(replies, value).map(({ request }) => `${value} in ${request}`)),
    [],
  );
}

const assertPresent = (replies, values) =>
  assert.deepEqual(
    values.filter((value) => holding(replies, value).length === 0),
    [],
  );

// A figure can hide inside a total, so what is withheld must also make no difference to any reply.
async function assertNoDifference({ walk }, replies, work) {
  await work();
  (await walk()).forEach((reply, index) => assert.deepEqual(reply, replies[index]));
}

const MORE = { sold: 11, stock: 12, purchased: 13 };

describe('what a supplier can read', () => {
  const running = shareServer(null, { storage: ONE_THREAD, now: NOW });

  test('no reply to a supplier holds outlets, agents, positions, selling prices or others’ products', async () => {
    const trade = await addTrade(running.server);
    const replies = await trade.walk();

    const answered = new Set(replies.filter(({ status }) => status === 200).map(({ route }) => route));
    const forbidden = (route) => replies.every((reply) => reply.route !== route || reply.status === 403);
    const neverReached = READS.map(({ route }) => route).filter((route) => !answered.has(route) && !forbidden(route));
    assert.deepEqual(neverReached, [], 'The walk needs inputs that these reads accept');
    assertAbsent(replies, trade.withheld);

    await assertNoDifference(trade, replies, async () => {
      for (const productId of trade.others) await trade.trade(productId, MORE);
      await trade.photograph(trade.unshared);
    });
  });

  test('removing a SKU takes it out of every reply on the next request', async () => {
    const trade = await addTrade(running.server);
    assertPresent(await trade.walk(), Object.values(TEA));

    await trade.supplier.admin.put(`/links/${trade.linkId}/skus`, { productIds: [trade.cola] });
    const replies = await trade.walk();
    assertAbsent(replies, [...Object.values(TEA), ...trade.withheld]);
    assertPresent(replies, Object.values(COLA));
    await assertNoDifference(trade, replies, () => trade.trade(trade.copies.TEA, MORE));
  });

  test('photos and stock that are no longer shared leave every reply on the next request', async () => {
    const trade = await addTrade(running.server);
    const onceShared = ['Vans shelf', trade.photos[0], TEA.stock, COLA.stock];
    assertPresent(await trade.walk(), onceShared);

    await trade.distributor.admin.put(`/links/${trade.linkId}/sharing`, {
      categoryIds: [],
      sharesImages: false,
      sharesStock: false,
    });
    assertAbsent(await trade.walk(), onceShared);
  });

  test('ending a link takes the distributor out of every reply on the next request', async () => {
    const trade = await addTrade(running.server);
    const shown = ['Vans Mart', 'Vans shelf', trade.photos[0], ...Object.values(TEA), ...Object.values(COLA)];
    assertPresent(await trade.walk(), shown);

    await trade.distributor.admin.post(`/links/${trade.linkId}/end`);
    const replies = await trade.walk();
    assertAbsent(replies, [...shown, ...trade.withheld]);

    // Settings still says with whom the link was.
    const elsewhere = replies.filter(({ route }) => !route.startsWith('GET /links'));
    assertAbsent(elsewhere, ['Vans', trade.linkId]);
    const byAddress = elsewhere.filter(({ route, request }) => route.includes('/:') && request.includes(trade.linkId));
    assert.deepEqual(
      byAddress.filter(({ status }) => status === 200),
      [],
    );

    await assertNoDifference(trade, replies, async () => {
      await trade.trade(trade.copies.COLA, MORE);
      await trade.photograph(trade.shared);
    });
  });
});
