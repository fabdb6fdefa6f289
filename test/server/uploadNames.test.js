import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApi } from '../../src/services/api/client.js';
import { settled } from '../support/reports.js';
import { serverFor } from '../support/server.js';

test('a file keeps its name though a phone percent-encodes the name of its part', async (t) => {
  const server = await serverFor(t);
  const { analyst } = await server.addSupplier();
  const { id: distributorId } = await analyst.post('/distributors', { name: 'Nord' });
  const name = 'Ventes de février 100%.csv';
  const part = new File(['Date,Outlet,SKU,Qty\n2024-02-05,Shop,A1,3'], encodeURIComponent(name));

  const api = createApi({ apiUrl: `${server.url}/api`, token: analyst.token });
  const { id } = await api.upload('/reports', { distributorId, kind: 'sales', file: { name, part } });
  assert.equal((await settled(analyst, id)).fileName, name);
});
