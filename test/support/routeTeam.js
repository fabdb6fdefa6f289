import { newOutlet } from '../../domain/schemas/catalogue.js';
import { addOutlet, ensureNamed } from '../../server/features/catalogue/service.js';
import { saveRoute } from '../../server/features/routes/service.js';
import { act, addProductAs } from './fieldTrade.js';

/** A Wednesday. */
export const TODAY = '2026-03-11';
export const NOW = `${TODAY}T12:00:00Z`;

// The first four are the corners of a square, in order around it.
const OUTLETS = {
  Alder: [52.2, 21, 'Fresh Mart'],
  Birch: [52.2, 21.03, 'Pennywise'],
  Cedar: [52.22, 21.03, 'Fresh Mart'],
  Damson: [52.22, 21],
  Elm: [null, null],
};

/** A distributor with the agents `ana` and `ben`, `outlets` by name, two `chains`, two photo `categories` and a product. */
export async function addRouteTeam(server, details) {
  const org = await server.addDistributor(details);
  const ana = await org.addMember('agent', `ana.silva@${org.id}.example.com`);
  const ben = await org.addMember('agent', `ben.cole@${org.id}.example.com`);
  const productId = await addProductAs(org.admin, { sku: 'COLA', price: 100 });
  const { ctx } = org.admin;
  const named = (kind, names) => Object.fromEntries(names.map((name) => [name, ensureNamed(ctx, kind, name)]));

  return server.db.write(() => {
    const chains = named('chain', ['Fresh Mart', 'Pennywise']);
    const outlets = {};
    for (const [name, [lat, lng, chain]] of Object.entries(OUTLETS)) {
      outlets[name] = addOutlet(
        ctx,
        newOutlet.parse({ name, address: `1 ${name} Road`, lat, lng, chainId: chains[chain] }),
      ).id;
    }
    const idsOf = (names) => names.map((name) => outlets[name]);
    return {
      ...org,
      ...{ ana, ben, productId, chains, outlets, idsOf },
      categories: named('category', ['Shelf', 'Fridge']),
      /** Stores a route for any day, past ones too. */
      plan: (agent, date, names) =>
        act(org.supervisor, saveRoute, { agentId: agent.user.id, date, outletIds: idsOf(names) }),
      /** The names on a route, as its agent reads it. */
      async routeOf(agent, date) {
        const { routes } = await agent.get('/routes', { date });
        return routes.flatMap((route) =>
          route.outletIds.map((id) => Object.keys(outlets).find((name) => outlets[name] === id)),
        );
      },
    };
  });
}
