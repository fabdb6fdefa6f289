import { randomUUID } from 'node:crypto';
import { addOrganisation } from '../../../dev/sample/actors.js';
import { addDays, addMonths, monthOf, monthRange } from '../../../domain/calendar.js';
import { newOutlet } from '../../../domain/schemas/catalogue.js';
import { addOutlet, ensureNamed, storeProduct } from '../../../server/features/catalogue/service.js';
import { addFileDistributor } from '../../../server/features/distributors/service.js';
import { EVENTS, reportMonth } from './events.js';
import { insert } from './rows.js';

// The longest takes more than one ledger.
const HISTORY_MONTHS = [16, 16, 44];
const CATALOGUE = [
  { sku: 'A', price: 115, unitsPerCase: 6 },
  { sku: 'B', price: 1999, unitsPerCase: 12 },
  { sku: 'C', price: null, unitsPerCase: 4 },
  { sku: 'D', price: 0, unitsPerCase: null },
].map((product) => ({ ...product, name: 'Juice', barcode: '' }));

function addSeller({ random, anyDay }, ctx, { distributorId, origins }) {
  const spellings = random.pick([
    ['North', 'South'],
    ['NORTH', 'East'],
  ]);
  const chainIds = [null, ...spellings.map((name) => ensureNamed(ctx, 'chain', name))];
  const newOne = () => {
    const outlet = newOutlet.parse({ name: 'Shop', distributorId, chainId: random.pick(chainIds) });
    return addOutlet({ ...ctx, now: new Date(anyDay()) }, { ...outlet, origin: random.pick(origins) });
  };
  return { ctx, chainIds, newOutlet: newOne, outlets: Array.from({ length: random.integer(3, 9) }, newOne) };
}

function addFileSeller(trade, name) {
  const { id } = addFileDistributor(trade.ctx, { name });
  const origins = ['report', 'report', 'report', 'list', 'app'];
  return { id, ...addSeller(trade, trade.ctx, { distributorId: id, origins }) };
}

function addLinkedSeller(trade, name) {
  const { db, actor } = trade.ctx;
  const org = { kind: 'distributor', name, timeZone: 'UTC', currency: 'USD', email: `${randomUUID()}@example.com` };
  const ctx = addOrganisation(trade.ctx, org);
  const { orgId } = ctx.actor;
  const { id: linkId } = insert(db, 'supply_links', {
    ...{ id: randomUUID(), supplierOrgId: actor.orgId, distributorOrgId: orgId, state: 'active' },
    ...{
      invitedEmail: org.email,
      invitedBy: actor.personId,
      createdAt: '',
      sharesStock: Number(trade.random.chance(0.8)),
    },
  });

  // A private product with one of the supplier's SKUs comes first, so that the two sides' product numbers differ.
  const products = [storeProduct(db, orgId, CATALOGUE[0])];
  for (const { id, ...product } of trade.products.filter(() => trade.random.chance(0.8)).reverse()) {
    insert(db, 'link_skus', { linkId, orgId: actor.orgId, productId: id });
    products.push(storeProduct(db, orgId, { ...product, linkId, supplierProductId: id }));
  }
  const categoryIds = ['Shelf', 'Fridge', 'Rivals'].map((category) => ensureNamed(ctx, 'category', category));
  for (const categoryId of categoryIds.slice(0, 2)) insert(db, 'link_photo_categories', { linkId, orgId, categoryId });
  return { id: linkId, products, categoryIds, ...addSeller(trade, ctx, { origins: ['list', 'list', 'app'] }) };
}

/** Fills the acting supplier with a small untidy trade, to which EVENTS can then happen. Call it in `db.write()`. */
export function randomTrade(ctx, random, today) {
  const historyMonths = random.pick(HISTORY_MONTHS);
  const trade = {
    ctx,
    random,
    today,
    anyDay: () => addDays(trade.today, -Math.floor(random.next() ** 2 * historyMonths * 30)),
  };
  trade.products = CATALOGUE.map((product) => ({ ...product, ...storeProduct(ctx.db, ctx.actor.orgId, product) }));
  trade.files = ['File 1', 'File 2'].map((name) => addFileSeller(trade, name));
  trade.links = ['Linked 1', 'Linked 2'].map((name) => addLinkedSeller(trade, name));

  for (const seller of trade.files) {
    const months = monthRange(
      addMonths(monthOf(today), -random.integer(historyMonths - 13, historyMonths)),
      monthOf(today),
    );
    for (const month of months) if (random.chance(0.85)) reportMonth(trade, seller, month);
  }
  for (let round = 0; round < 12; round += 1) {
    for (const name of ['takeOrders', 'takePhoto', 'receiveShipment']) EVENTS[name](trade);
  }
  for (const name of ['reportStock', 'countStock', 'countStock']) EVENTS[name](trade);
  return trade;
}
