import { newOutlet, newProduct } from '../../domain/schemas/catalogue.js';
import { addOutlet, addProduct, ensureNamed } from '../../server/features/catalogue/service.js';
import { addMember, addOrganisation } from './actors.js';
import { PLACE } from './cast.js';
import { addCompanyDetails } from './company.js';
import { linkedProductIds } from './fieldWork.js';
import { linkOrganisations } from './link.js';
import { inventOutlets } from './outlets.js';
import { inventProducts } from './products.js';

const PHOTO_CATEGORIES = ['Shelf', 'Fridge', 'Display', 'Competitors'];

export function addSupplier({ atStart }, cast) {
  const { name, email } = cast;
  const admin = addOrganisation(atStart, { ...PLACE, kind: 'supplier', name, email });
  const products = inventProducts(cast);
  for (const product of products) addProduct(admin, newProduct.parse(product));
  return { admin, analyst: addMember(admin, { email, role: 'analyst' }), products };
}

function addTeamAndOutlets({ atStart, random }, cast) {
  const { name, email } = cast;
  const admin = addOrganisation(atStart, { ...PLACE, kind: 'distributor', name, email });
  const agents = cast.agents.map((agent) =>
    addMember(admin, { email: email.replace(/.*@/, `${agent}@`), role: 'agent' }),
  );

  const outlets = inventOutlets(random, cast).map((outlet, index) => {
    const chainId = outlet.chain && ensureNamed(admin, 'chain', outlet.chain);
    const { id } = addOutlet(admin, newOutlet.parse({ ...outlet, chainId }));
    return { ...outlet, id, agent: agents[Math.floor((index / cast.outletCount) * agents.length)] };
  });
  const categoryIds = Object.fromEntries(
    PHOTO_CATEGORIES.map((category) => [category, ensureNamed(admin, 'category', category)]),
  );
  return { admin, supervisor: addMember(admin, { email, role: 'supervisor' }), agents, outlets, categoryIds };
}

/** Gives the distributor's people and outlets, and `ranges`: each supplier's products under the distributor's ids. */
export async function addLinkedDistributor(world, cast, suppliers) {
  const distributor = await world.db.write(() => addTeamAndOutlets(world, cast));
  await addCompanyDetails(distributor.admin);
  const ranges = [];
  for (const [key, { categories, ...sharing }] of Object.entries(cast.links)) {
    const categoryIds = categories.map((category) => distributor.categoryIds[category]);
    const linkId = await linkOrganisations(suppliers[key].admin, distributor.admin, { ...sharing, categoryIds });
    const ids = linkedProductIds(world.db, linkId);
    ranges.push(suppliers[key].products.map((product) => ({ ...product, id: ids.get(product.sku) })));
  }
  return { ...distributor, ranges };
}
