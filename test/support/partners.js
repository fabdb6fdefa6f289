import { recordOrder } from '../../dev/sample/fieldWork.js';
import { newOutlet } from '../../domain/schemas/catalogue.js';
import { addOutlet, ensureNamed } from '../../server/features/catalogue/service.js';
import { act, addProductAs } from './fieldTrade.js';
import { serverFor } from './server.js';

export const NOW = '2025-06-15T12:00:00Z';

export const giveProduct = ({ admin }, sku, details) => addProductAs(admin, { sku, ...details });

export const giveOutlet = async ({ admin }, details) =>
  (await act(admin, addOutlet, { ...newOutlet.parse(details), origin: 'list' })).id;

export const giveName = ({ admin }, kind, name) => act(admin, (ctx) => ensureNamed(ctx, kind, name));

/** An approved order of `{productId, qty}` lines at a new outlet. */
export async function giveSale(distributor, lines) {
  const agent = await distributor.addMember('agent');
  const outletId = await giveOutlet(distributor, { name: 'Shop' });
  await act(agent, (ctx) => recordOrder(ctx, distributor.supervisor.ctx, { outletId, lines, at: NOW }));
}

/** Links two organisations over the API, with the supplier inviting. Gives the link's id. */
export async function linkByMail(supplier, distributor, offer, answer) {
  const { id } = await supplier.admin.post('/links', { email: distributor.admin.user.email, ...offer });
  await distributor.admin.post(`/link-invitations/${id}/accept`, answer);
  return id;
}

/** A supplier with two products and a distributor, not yet linked. */
export async function addPartners(server) {
  const supplier = await server.addSupplier({ name: 'Fizz' });
  const distributor = await server.addDistributor({ name: 'Vans' });
  const cola = await giveProduct(supplier, 'COLA', { barcode: '012345678905', price: 100, unitsPerCase: 24 });
  const tea = await giveProduct(supplier, 'TEA', { price: 200 });
  return { server, supplier, distributor, cola, tea };
}

export const partnersFor = async (t) => addPartners(await serverFor(t, { now: NOW }));
