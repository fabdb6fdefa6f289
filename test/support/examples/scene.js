import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import * as work from '../../../dev/sample/fieldWork.js';
import { linkOrganisations } from '../../../dev/sample/link.js';
import { addMonths, dayIn, lastDayOf, monthOf } from '../../../domain/calendar.js';
import { act } from '../fieldTrade.js';
import { publishCsv, uploadReport } from '../reports.js';

export const PLACE = { lat: 52.918273, lng: 21.645372 };

export const PICTURE = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export const unique = () => `n${randomUUID().slice(0, 8)}`;
export const newEmail = () => `${unique()}@example.com`;

export const csvOf = (rows) =>
  rows.map((cells) => cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join()).join('\n');

const add = async (person, path, record) => (await person.post(path, record)).id;

async function renamed(org, name) {
  await org.admin.put('/organisation', { name, timeZone: 'UTC' });
  return { ...org, name };
}

async function furnishSupplier({ admin, analyst }, named, month) {
  const sku = named('SKU');
  const productId = await add(admin, '/products', { sku, name: named('cola'), price: 115, unitsPerCase: 12 });
  const fileDistributorId = await add(analyst, '/distributors', { name: named('wholesale') });
  const itemCode = named('item');

  /** Three whole months of sales, and one bad row. No two are the same file. */
  const salesFile = () =>
    csvOf([
      ['Date', 'Outlet code', 'Outlet name', 'Chain', 'SKU', 'Quantity'],
      ...[-3, -2, -1]
        .flatMap((back) => [`${month(back)}-01`, lastDayOf(month(back))])
        .map((day) => [day, 'A1', named('store'), named('mart'), itemCode, 50]),
      [`${month(-1)}-02`, 'A1', named('store'), named('mart'), itemCode, named(unique())],
    ]);
  const readyReport = async () => (await uploadReport(analyst, fileDistributorId, salesFile())).id;
  const codes = [{ code: itemCode, action: 'match', productId }];
  const choices = { name: `${named('sales')}.csv`, codes, skipBadRows: true, overlap: 'replace' };
  const publishedReport = async () => (await publishCsv(analyst, fileDistributorId, salesFile(), choices)).id;
  const reportId = await publishedReport();
  return { sku, productId, fileDistributorId, itemCode, salesFile, readyReport, publishedReport, reportId };
}

async function furnishDistributor({ admin }, named) {
  const chainId = await add(admin, '/chains', { name: named('chain') });
  const outlet = { name: named('shop'), address: named('lane'), chainId, ...PLACE };
  const company = { legalName: named('Ltd'), taxId: named('T'), bankAccount: named('bank'), address: named('road') };
  await admin.put('/company', company);
  return {
    ...{ chainId, outlet, company },
    outletId: await add(admin, '/outlets', outlet),
    categoryId: await add(admin, '/photo-categories', { name: named('shelf') }),
  };
}

async function addFieldWork({ supervisor, agent, outletId, categoryId, copyId, named, today }) {
  const lines = [{ productId: copyId, qty: 3 }];
  const visit = () => act(agent, work.recordVisit, { outletId, minutes: 0, notes: named('note') });
  const order = (state) =>
    act(agent, (ctx) => work.recordOrder(ctx, supervisor.ctx, { outletId, lines, state, reason: named('reason') }));
  const photo = async () => work.recordPhoto(agent.ctx, { visitId: await visit(), categoryId, bytes: PICTURE });
  const purchase = (state) => act(supervisor, work.recordPurchase, { lines, state });

  // In a benchmark the agent has a route already, whose visited stops must stay.
  const planned = (await agent.get('/routes')).routes.flatMap(({ outletIds }) => outletIds);
  await supervisor.put('/routes', { agentId: agent.user.id, date: today, outletIds: [...planned, outletId] });
  await act(supervisor, work.recordStock, { productId: copyId, qty: 5, minStock: 10, targetStock: 50 });
  await order('rejected');
  const ids = { orderId: await order('approved'), photoId: await photo(), purchaseId: await purchase('sent') };
  return { lines, visit, order, photo, purchase, ...ids };
}

/**
 * A linked supplier and distributor with one record of every kind, and functions that make more. Every name in it
 * starts with `label`. A `supplier`, `distributor`, `agent` and `linkId` that are given are used, and else made.
 */
export async function addScene(server, { label = 'Example', ...given } = {}) {
  const named = (word) => `${label} ${word}`;
  const supplier = given.supplier ?? (await renamed(await server.addSupplier(), named('drinks')));
  const distributor = given.distributor ?? (await renamed(await server.addDistributor(), named('vans')));
  const today = dayIn(distributor.admin.user.org.timeZone, server.services.clock());
  const month = (offset) => addMonths(monthOf(today), offset);

  const scene = {
    ...{ server, named, supplier, distributor, today, month },
    ...{ analyst: supplier.analyst, admin: distributor.admin, supervisor: distributor.supervisor },
    agent: given.agent ?? (await distributor.addMember('agent')),
    colleague: await distributor.addMember('agent'),
    ...(await furnishSupplier(supplier, named, month)),
    ...(await furnishDistributor(distributor, named)),
  };
  scene.sharing = { categoryIds: [scene.categoryId], sharesImages: true, sharesStock: true };
  scene.productIds = (await supplier.admin.get('/products')).products.map(({ id }) => id);
  scene.linkId = given.linkId ?? (await linkOrganisations(supplier.admin.ctx, distributor.admin.ctx));
  await supplier.admin.put(`/links/${scene.linkId}/skus`, { productIds: scene.productIds });
  await distributor.admin.put(`/links/${scene.linkId}/sharing`, scene.sharing);

  const copies = work.linkedProductIds(server.db, scene.linkId);
  scene.copyId = copies.get((await supplier.admin.get(`/products/${scene.productId}`)).sku);
  return { ...scene, ...(await addFieldWork(scene)) };
}
