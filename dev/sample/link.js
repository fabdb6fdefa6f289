import { listProducts } from '../../server/features/catalogue/service.js';
import { recordAcceptance, recordInvitation } from '../../server/features/links/service.js';

/** Links two organisations as their admins would, but with no mail, and gives the link's id. Call it outside `db.write()`. */
export function linkOrganisations(supplier, distributor, terms = {}) {
  const { categoryIds = [], sharesImages = false, sharesStock = false, continuesDistributorId, endMonth } = terms;
  return supplier.db.write(() => {
    const productIds = terms.productIds ?? listProducts(supplier).products.map(({ id }) => id);
    const { email } = distributor.actor;
    const { id } = recordInvitation(supplier, { email, productIds, continuesDistributorId, endMonth });
    return recordAcceptance(distributor, { id, categoryIds, sharesImages, sharesStock }).id;
  });
}
