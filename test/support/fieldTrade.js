import { linkedProductIds } from '../../dev/sample/fieldWork.js';
import { linkOrganisations } from '../../dev/sample/link.js';
import { newOutlet, newProduct } from '../../domain/schemas/catalogue.js';
import { parseInput } from '../../domain/schemas/common.js';
import { addOutlet, addProduct, ensureNamed } from '../../server/features/catalogue/service.js';

export const SHOP = { name: 'Corner Shop Zebra', address: '7 Hidden Lane', lat: 52.2, lng: 21 };

/** Calls a service as `person` the way that a route would: checked by `schema`, in one transaction. */
export const act = (person, service, input, schema) =>
  person.ctx.db.write(() => service(person.ctx, schema ? parseInput(schema, input) : input));

export const addProductAs = async (person, product) =>
  (await act(person, addProduct, { name: `Product ${product.sku}`, ...product }, newProduct)).id;

/** A distributor with an agent, an outlet in a chain and one in none, and the photo categories `shelf` and `rivals`. */
export async function addFieldTeam(server, { chain = 'Fresh Mart', category = 'Shelf', ...details } = {}) {
  const org = await server.addDistributor(details);
  const agent = await org.addMember('agent');
  const { ctx } = org.admin;
  return server.db.write(() => {
    const chainId = ensureNamed(ctx, 'chain', chain);
    const outlet = (fields) => addOutlet(ctx, parseInput(newOutlet, fields)).id;
    return {
      ...org,
      agent,
      chainId,
      outletId: outlet({ ...SHOP, chainId }),
      kioskId: outlet({ name: 'Kiosk Zebra' }),
      shelf: ensureNamed(ctx, 'category', category),
      rivals: ensureNamed(ctx, 'category', 'Rivals'),
    };
  });
}

/** A supplier of COLA (1.15, in cases of 12), TEA (19.99) and NEW (no price). */
export async function addDrinksSupplier(server) {
  const org = await server.addSupplier({ name: 'Drinks Co' });
  const products = {
    COLA: await addProductAs(org.admin, { sku: 'COLA', name: 'Cola 500 ml', price: 115, unitsPerCase: 12 }),
    TEA: await addProductAs(org.admin, { sku: 'TEA', name: 'Iced tea', price: 1999 }),
    NEW: await addProductAs(org.admin, { sku: 'NEW', name: '=Novelty' }),
  };
  return { ...org, products };
}

/** A field team linked to `supplier` for all its SKUs. It shares its stock and its shelf images unless `terms` differ. */
export async function addLinkedTeam(server, supplier, { terms, ...details } = {}) {
  const team = await addFieldTeam(server, details);
  const shared = { categoryIds: [team.shelf], sharesImages: true, sharesStock: true, ...terms };
  const linkId = await linkOrganisations(supplier.admin.ctx, team.admin.ctx, shared);
  return { ...team, linkId, products: Object.fromEntries(linkedProductIds(server.db, linkId)) };
}

/** `{COLA: 3}` as lines for a team's products. */
export const linesOf = (team, quantities) =>
  Object.entries(quantities).map(([sku, qty]) => ({ productId: team.products[sku], qty }));
