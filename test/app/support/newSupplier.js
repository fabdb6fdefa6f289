import axios from 'axios';
import { createDevice } from './renderApp';

/** A `device` signed in to a supplier that no other test knows, and an `api` that acts there in the same role. */
export async function newSupplier(role) {
  const device = await createDevice('analyst-tomas');
  const client = (token) => axios.create({ baseURL: device.apiUrl, headers: { Authorization: `Bearer ${token}` } });
  const founder = client(await device.tokenStore.get());
  const org = await founder.post('/orgs', { name: 'Tide Mill', kind: 'supplier', timeZone: 'UTC', currency: 'GBP' });
  const { token } = (await founder.post('/auth/select-org', { orgId: org.data.id, role })).data;
  await device.tokenStore.set(token);
  return { device, api: client(token) };
}
