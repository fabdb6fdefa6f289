import { ensureCompanyDetails, recordStock } from '../../dev/sample/fieldWork.js';
import { unpackRecords } from '../../domain/lists.js';
import { act, addDrinksSupplier, addLinkedTeam } from './fieldTrade.js';

/** A linked team whose COLA has stock 5, minimum 10 and target 50, with its supplier's `analyst`. */
export async function addShortTeam(server, { withDetails = true } = {}) {
  const supplier = await addDrinksSupplier(server);
  const team = await addLinkedTeam(server, supplier);
  if (withDetails) await act(team.supervisor, ensureCompanyDetails);
  await act(team.supervisor, recordStock, { productId: team.products.COLA, qty: 5, minStock: 10, targetStock: 50 });
  return { ...team, analyst: supplier.analyst };
}

export const readStock = async (supervisor) => unpackRecords((await supervisor.get('/stock')).products);

/** `[stock, minimum, target, on order]` of a team's product. */
export async function positionOf({ supervisor, products }, sku = 'COLA') {
  const row = (await readStock(supervisor)).find(({ productId }) => productId === products[sku]);
  return [row.qty, row.minStock, row.targetStock, row.onOrder];
}
