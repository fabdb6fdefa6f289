import { randomUUID } from 'node:crypto';
import { addSellingTeam, COMPANY } from '../documents.js';
import { SHOP } from '../fieldTrade.js';
import { startProduction } from '../production.js';
import { addReporter } from '../reports.js';
import { startServer } from '../server.js';
import { newPath } from './folders.js';

/** The production server, with a distributor's and a supplier's `people` signed in. It stops when the test `t` ends. */
export async function hostTrade(t) {
  const setup = await startServer({ dataDir: newPath() });
  const team = await addSellingTeam(setup);
  const { agent, supervisor, admin } = team;
  await supervisor.put('/company', COMPANY);
  const { analyst, distributorId } = await addReporter(setup);
  const members = { agent, photographer: await team.addMember('agent'), supervisor, admin, analyst };
  await setup.stop({ keepData: true });

  const { dataDir } = setup;
  const trade = { dataDir, team, distributorId, people: {}, server: await startProduction({ dataDir }) };
  t.after(() => trade.server.stop('SIGKILL'));
  for (const [name, { user }] of Object.entries(members)) {
    trade.people[name] = await trade.server.signIn(user.email, { orgId: user.orgId, role: user.role });
  }
  return trade;
}

const entry = (kind, record) => ({ kind, record, series: record.id, step: 1 });

/** A sync's `records` for a finished visit whose orders have two lines each, for 4 units and 23.44. */
export function newVisit({ outletId, products }, orders = 0) {
  const visitId = randomUUID();
  const now = new Date().toISOString();
  const place = { outletId, checkInLat: SHOP.lat, checkInLng: SHOP.lng };
  const lines = [
    { productId: products.COLA, qty: 3, price: 115 },
    { productId: products.TEA, qty: 1, price: 1999 },
  ];
  const orderIds = Array.from({ length: orders }, () => randomUUID());
  const records = [
    entry('visit', { id: visitId, ...place, status: 'done', checkInAt: now, checkOutAt: now }),
    ...orderIds.map((id) => entry('order', { id, visitId, state: 'submitted', lines })),
  ];
  return { visitId, orderIds, records };
}

export const csvOf = (headings, length, rowAt) =>
  [headings, ...Array.from({ length }, (_, at) => rowAt(at))].join('\n');

/** A report of `rows` single units in March 2024, at 20 outlets and of one product that all bear `name`. */
export const salesFile = (name, rows) =>
  csvOf('Date,Outlet code,SKU,Qty', rows, (at) => `2024-03-01,${name}-${at % 20},${name},1`);
