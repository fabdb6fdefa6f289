import sharp from 'sharp';
import { recordOrder, recordPhoto, recordPurchase, recordStock, recordVisit } from '../../dev/sample/fieldWork.js';
import { act, addDrinksSupplier, addLinkedTeam, addProductAs, linesOf } from './fieldTrade.js';

/** Start the server at this instant. The recent rate of sale then runs from 1 February, for 40 days. */
export const NOW = '2026-03-12T12:00:00Z';

const bytes = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export async function photograph(team, day, { outletId = team.outletId, categoryId = team.shelf } = {}) {
  const at = `${day}T10:00:00Z`;
  const visitId = await act(team.agent, recordVisit, { outletId, at });
  return recordPhoto(team.agent.ctx, { visitId, categoryId, at, bytes });
}

function trade(north, south) {
  const buy = (team, day, quantities, more) =>
    recordPurchase(team.supervisor.ctx, { lines: linesOf(team, quantities), at: `${day}T09:00:00Z`, ...more });
  buy(north, '2026-01-05', { COLA: 120 }, { state: 'received', receivedAt: '2026-02-02T09:00:00Z' });
  buy(south, '2026-02-10', { TEA: 6 }, { state: 'cancelled' });
  buy(north, '2026-03-02', { COLA: 3, TEA: 1, NEW: 7 }, { receivedLines: linesOf(north, { COLA: 1 }) });
  buy(north, '2026-03-03', { COLA: 999 }, { state: 'draft' });
  buy(north, '2026-03-04', { OWN: 5 });

  for (const team of [north, south]) {
    const { agent, supervisor, outletId } = team;
    for (const [day, sold] of [
      ['2026-01-20', { COLA: 5000 }],
      ['2026-02-20', { COLA: 400, TEA: 80 }],
    ]) {
      const lines = linesOf(team, sold).map((line) => ({ ...line, price: 987_654_321 }));
      recordOrder(agent.ctx, supervisor.ctx, { outletId, lines, at: `${day}T10:00:00Z` });
    }
    for (const line of linesOf(team, { COLA: 300, TEA: 9, NEW: 4, OWN: 1 })) {
      recordStock(supervisor.ctx, { ...line, at: '2026-03-11T08:00:00Z' });
    }
  }
}

/** A supplier and two linked distributors with sales, stock, purchase orders and photos. South shares only photo counts. */
export async function addSharedTrade(server) {
  const supplier = await addDrinksSupplier(server);
  const north = await addLinkedTeam(server, supplier, { name: 'North' });
  const terms = { sharesImages: false, sharesStock: false };
  const south = await addLinkedTeam(server, supplier, { name: 'South', chain: 'FRESH MART', category: 'SHELF', terms });
  for (const team of [north, south])
    team.products.OWN = await addProductAs(team.admin, { sku: 'OWN', name: 'Zebra bread' });
  await server.db.write(() => trade(north, south));

  const photos = {
    inChain: await photograph(north, '2026-03-05'),
    kiosk: await photograph(north, '2026-02-05', { outletId: north.kioskId }),
    rivals: await photograph(north, '2026-03-05', { categoryId: north.rivals }),
    south: await photograph(south, '2026-03-06'),
  };
  return { supplier, analyst: supplier.analyst, north, south, photos };
}
