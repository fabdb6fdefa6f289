import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDrinksSupplier } from '../support/fieldTrade.js';
import { publishCsv } from '../support/reports.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2025-07-15T12:00:00Z' });
after(() => server.stop());

const QUARTER = ['2025-04', '2025-05', '2025-06'];
const EVERY_THIRD_MONTH = (outlet, month) => QUARTER[outlet % 3] === month;

/** A distributor with a chain of its own, whose 60 outlets buy COLA each month, and TEA when `buysTea` says so. */
async function addDistributor(analyst, name, months, buysTea) {
  const { id } = await analyst.post('/distributors', { name });
  const linesOf = (month, outlet) =>
    ['COLA', ...(buysTea(outlet, month) ? ['TEA'] : [])].map((sku) => [
      month,
      `Shop ${outlet}`,
      `${name} Mart`,
      sku,
      6,
    ]);
  const lines = months.flatMap((month) => Array.from({ length: 60 }, (_, outlet) => linesOf(month, outlet)).flat());
  await publishCsv(analyst, id, ['Month,Outlet name,Chain,SKU,Quantity', ...lines].join('\n'));
}

async function gapsWithWest(months, buysTea) {
  const { analyst } = await addDrinksSupplier(server);
  await addDistributor(analyst, 'East', QUARTER, EVERY_THIRD_MONTH);
  await addDistributor(analyst, 'West', months, buysTea);
  const { findings } = await analyst.get('/analytics/dashboard');
  return findings.filter(({ kind }) => kind === 'gap').map(({ sku, place }) => [sku, place.name]);
}

test('neither a distributor that joined during the period nor its chain is called a gap', async () => {
  assert.deepEqual(await gapsWithWest(['2025-06'], EVERY_THIRD_MONTH), []);
});

test('the same reach over the whole period is a gap', async () => {
  assert.deepEqual(await gapsWithWest(QUARTER, (outlet) => outlet % 3 === 0), [['TEA', 'West']]);
});
