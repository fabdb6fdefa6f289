import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import readXlsxFile from 'read-excel-file/node';
import { assertRefused } from '../support/client.js';
import { addDashboardTrade, NOW } from '../support/dashboardTrade.js';
import { serverFor, startServer } from '../support/server.js';
import { addSharedTrade, NOW as SHARED_NOW } from '../support/sharedTrade.js';

const server = await startServer({ now: NOW });
after(() => server.stop());
const { analyst, east } = await addDashboardTrade(server);

const csv = async (query, person = analyst) =>
  String(await person.get('/analytics/export', query))
    .trim()
    .split('\r\n');

async function workbook(query, person = analyst) {
  const sheets = await readXlsxFile(await person.get('/analytics/export', query));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

test('a card exports its rows inside the filters, and names them in the file', async () => {
  const query = { card: 'skus', distributorId: east.id, measure: 'value' };
  assert.deepEqual(await csv(query), [
    'SKU,Product,Distribution (%),Buying outlets,Active outlets,Change (points),Outlets gained,Outlets lost,Sell-in (USD at list price)',
    'COLA,Cola 500 ml,100,40,40,0,0,0,1656',
    'TEA,Iced tea,50,20,40,-50,0,20,2398.8',
    `NEW,"'=Novelty",0,0,40,0,0,0,`,
  ]);
  const { headers } = await analyst.attempt.get('/analytics/export', query);
  assert.match(headers.get('Content-Disposition'), /Distribution by SKU, 2025-04 to 2025-06, East\.csv/);
});

test('the heat grid exports as it is drawn, and a chain’s name stays text', async () => {
  const [heading, , tea] = await csv({ card: 'chain' });
  assert.equal(heading, `SKU,Product,"'=Depot (%)",Fresh Mart (%),Quick Stop (%)`);
  assert.equal(tea, 'TEA,Iced tea,0,100,0');
});

test('findings export with what is at stake, and months with what they lack', async () => {
  assert.equal((await csv({ card: 'findings' }))[1], 'Distribution lost,TEA,Iced tea,Quick Stop,20,0,,,120');
  assert.equal((await csv({ card: 'sellIn' })).at(-1), '2025-06,Yes,520,,,Reports missing');
});

test('a volume that the measure cannot count is empty, not zero', async () => {
  const query = { sku: 'TEA', measure: 'cases' };
  assert.match((await csv({ ...query, card: 'headline' }))[1], /^Sell-in \(cases\),,/);
});

test('the workbook states its filters and what it leaves out, then holds every card', async () => {
  const { Filters, ...cards } = await workbook({ measure: 'cases' });
  assert.deepEqual(Filters, [
    ['Dashboard', 'Drinks Co'],
    ['Exported on', '2025-07-15'],
    ['Period', '2025-04 to 2025-06'],
    ['Compared with', '2025-01 to 2025-03'],
    ['Distributor', 'All'],
    ['Chain', 'All'],
    ['SKU', 'All'],
    ['Volumes in', 'cases'],
    ['Report missing', 'West, 2025-06'],
    ['Left out of changes', 'West, 2025-06'],
    ['Left out of cases', 'Iced tea (TEA)'],
  ]);
  assert.equal(Object.keys(cards).length, 8);
  assert.deepEqual(cards['Headline figures'][1], ['Sell-in (cases)', 160, 0, 'percent', 160, 160]);
  assert.deepEqual(cards['Distribution by month'].at(-2), ['2025-05', 'Yes', 100, 60, 60, null]);
});

test('another supplier exports an empty view, and none of these distributors', async () => {
  const { analyst: stranger } = await server.addSupplier();
  assert.equal((await workbook({}, stranger))['Distribution by SKU'].length, 1);
  await assertRefused(stranger.attempt.get('/analytics/export', { distributorId: east.id }), 404, 'not_found');
  await assertRefused(stranger.attempt.get('/analytics/export', { card: 'outlets' }), 400, 'invalid_input');
});

test('photo shares export by category and chain', async (t) => {
  const trade = await addSharedTrade(await serverFor(t, { now: SHARED_NOW }));
  const [, ...rows] = await csv({ card: 'photos', from: '2026-02', to: '2026-03' }, trade.analyst);
  assert.deepEqual(rows.sort(), ['Shelf,Fresh Mart,2,66.7', 'Shelf,No chain,1,33.3']);
});
