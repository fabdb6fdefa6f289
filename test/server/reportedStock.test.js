import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReporter } from '../support/reports.js';
import { serverFor } from '../support/server.js';

test('a file distributor’s stock is its newest published stock report, until its end month has passed', async (t) => {
  const server = await serverFor(t, { now: '2026-06-20T12:00:00Z' });
  const { analyst, distributorId, publish, undo } = await addReporter(server);
  const count = (day, qty) => publish(`Date,SKU,Quantity\n${day},COLA,${qty}\n`, { kind: 'stock' });
  async function levels() {
    const { rows } = await analyst.get('/supply/stock');
    return rows.map(({ day, qty, dailyRate, daysOfCover, onOrder }) => [day, qty, dailyRate, daysOfCover, onOrder]);
  }

  await publish('Date,Outlet,SKU,Quantity\n2026-04-02,Kiosk,COLA,100\n2026-04-29,Kiosk,COLA,200\n');
  const newest = await count('2026-05-31', 70);
  await count('2026-04-30', 500);
  assert.deepEqual(await levels(), [['2026-05-31', 70, 10, 7, null]]);

  await undo(newest);
  assert.deepEqual(await levels(), [['2026-04-30', 500, 10, 50, null]]);

  await analyst.put(`/distributors/${distributorId}`, { name: 'Wholesale', endMonth: '2026-05' });
  assert.deepEqual(await levels(), []);
});
