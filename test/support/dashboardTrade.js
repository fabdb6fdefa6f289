import { monthRange } from '../../domain/calendar.js';
import { addDrinksSupplier } from './fieldTrade.js';
import { publishCsv } from './reports.js';

/** Start the server at this instant. */
export const NOW = '2025-07-15T12:00:00Z';

const OUTLETS_A_CHAIN = 20;

function salesFile(lastMonth, chains, basketOf) {
  const lines = monthRange('2025-01', lastMonth).flatMap((month) =>
    chains.flatMap((chain) =>
      Array.from({ length: OUTLETS_A_CHAIN }, (_, outlet) =>
        Object.entries(basketOf(chain, month)).map((sale) => [month, `${chain} ${outlet}`, chain, ...sale]),
      ).flat(),
    ),
  );
  return ['Month,Outlet name,Chain,SKU,Quantity', ...lines].join('\n');
}

/**
 * Three chains of 20 outlets that each buy 12 COLA a month from January 2025. East serves Fresh Mart and Quick Stop,
 * whose outlets also buy 2 TEA a month, until Quick Stop drops it in April. West serves "=Depot" and owes June.
 */
export async function addDashboardTrade(server) {
  const supplier = await addDrinksSupplier(server);
  const { analyst } = supplier;
  const east = await analyst.post('/distributors', { name: 'East' });
  const west = await analyst.post('/distributors', { name: 'West' });
  const eastBasket = (chain, month) =>
    chain === 'Quick Stop' && month >= '2025-04' ? { COLA: 12 } : { COLA: 12, TEA: 2 };

  await publishCsv(analyst, east.id, salesFile('2025-06', ['Fresh Mart', 'Quick Stop'], eastBasket));
  await publishCsv(
    analyst,
    west.id,
    salesFile('2025-05', ['=Depot'], () => ({ COLA: 12 })),
  );
  return { analyst, east, west };
}
