import { indexBy } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { freeSku, matchProducts } from '../../../domain/productMatches.js';
import { storeProduct } from '../catalogue/service.js';
import { refileDrafts } from '../purchasing/service.js';
import * as queries from './copyQueries.js';

// Merging turns the private row itself into the copy, and ending turns it back, so its stock and orders never move.

/** Sorts the listed SKUs that the distributor has no copy of into those it had before, those that match, and new ones. */
export function planCopies(db, { id, distributorOrgId }) {
  const uncopied = queries.listUncopied(db, id);
  const ownProducts = uncopied.length > 0 ? queries.listPrivate(db, distributorOrgId) : [];
  const formerCopies = indexBy(ownProducts, (own) => own.formerProductId);
  const uncopiedIds = new Set(uncopied.map((listed) => listed.id));

  const strangers = uncopied.filter((listed) => !formerCopies.has(listed.id));
  const matches = matchProducts(
    strangers,
    ownProducts.filter((own) => !uncopiedIds.has(own.formerProductId)),
  );
  const matched = new Set(matches.map(({ listed }) => listed));
  return {
    returning: uncopied.map((listed) => ({ listed, own: formerCopies.get(listed.id) })).filter(({ own }) => own),
    matches,
    fresh: strangers.filter((listed) => !matched.has(listed)),
  };
}

/** Gives the distributor a copy of each listed SKU. One that matches a private product waits for its entry in `decisions`. */
export function placeCopies(db, link, decisions = []) {
  const { id: linkId, distributorOrgId: orgId, supplierOrgId } = link;
  const merge = ({ listed, own }) =>
    queries.makeCopy(db, { linkId, orgId, supplierOrgId, ownId: own.id, productId: listed.id });
  const add = (listed) => storeProduct(db, orgId, { ...listed, linkId, supplierProductId: listed.id });

  const { returning, matches, fresh } = planCopies(db, link);
  returning.forEach(merge);
  fresh.forEach(add);

  const decisionOn = indexBy(decisions, ({ productId }) => productId);
  for (const match of matches) {
    const decision = decisionOn.get(match.listed.id);
    // A pair that has changed since it was shown is asked about again.
    if (decision?.ownProductId !== match.own.id) continue;
    if (decision.merge) merge(match);
    else add(match.listed);
  }
  refileDrafts(db, orgId);
}

/** Leaves the distributor its copies of SKUs that are no longer listed, as private products. */
export function releaseCopies(db, { id: linkId, distributorOrgId: orgId, supplierName }) {
  const copies = queries.listUnlistedCopies(db, linkId);
  const privateKeys = new Set(queries.listPrivate(db, orgId).map(({ skuKey }) => skuKey));
  const takenKeys = new Set([...privateKeys, ...copies.map(({ skuKey }) => skuKey)]);
  for (const copy of copies) {
    const sku = privateKeys.has(copy.skuKey) ? freeSku(copy.sku, takenKeys) : copy.sku;
    takenKeys.add(nameKey(sku));
    queries.makePrivate(db, { orgId, id: copy.id, sku, skuKey: nameKey(sku), supplierName });
  }
  refileDrafts(db, orgId);
}

export const countWaiting = (db, link) => queries.listUncopied(db, link.id).length;
