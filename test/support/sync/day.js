import { addSellingTeam, COMPANY } from '../documents.js';
import { faultyServerFor, syncedPhone } from '../phone.js';

export const MORNING = '2025-03-10T09:00:00Z';

/** A team whose agent has synced once and then checked in with no signal. */
export async function startDay(t, { server: given, ...phoneOptions } = {}) {
  const server = given ?? (await faultyServerFor(t, { now: MORNING }));
  const team = await addSellingTeam(server);
  await team.supervisor.put('/company', COMPANY);
  const phone = await syncedPhone(server, team.agent, phoneOptions);
  return {
    server,
    team,
    phone,
    visitId: await phone.checkIn(team.outletId),
    cola: (qty) => [{ productId: team.products.COLA, qty, price: 115 }],
    stored: (sql) => server.db.rows(sql),
  };
}
