import { inSkuOrder } from '../../../domain/names.js';
import { presentMonthOf } from '../../today.js';
import { listProducts } from '../catalogue/service.js';
import { acceptableInvitation } from './answers.js';
import { planCopies } from './copies.js';
import { findLink } from './queries.js';
import { isSupplier, joinedBy, ownLink, partnerName } from './sides.js';
import * as terms from './termQueries.js';
import { distributorTerms, supplierTerms } from './terms.js';

function supplierChoices(ctx, link) {
  const { db, actor } = ctx;
  const stored = supplierTerms(db, link);
  const listed = new Set(stored.productIds);
  return {
    terms: stored,
    products: inSkuOrder(listProducts(ctx).products)
      .filter(({ id, active }) => active || listed.has(id))
      .map(({ id, sku, name }) => ({ id, sku, name })),
    fileDistributors: terms
      .listFileDistributors(db, actor.orgId)
      .filter(({ linkId }) => !linkId || linkId === link?.id)
      .map(({ id, name, endMonth }) => ({ id, name, endMonth })),
    thisMonth: presentMonthOf(ctx),
  };
}

function distributorChoices({ db, actor }, link) {
  const stored = distributorTerms(db, link);
  const matches = link ? planCopies(db, joinedBy(link, actor.orgId)).matches : [];
  const named = ({ id, sku, name }) => ({ id, sku, name });
  return {
    terms: {
      ...stored,
      matches: matches.map(({ listed, own }) => ({ productId: listed.id, ownProductId: own.id, merge: false })),
    },
    categories: terms
      .listCategories(db, actor.orgId)
      .filter(({ id, active }) => active || stored.categoryIds.includes(id))
      .map(({ id, name }) => ({ id, name })),
    matches: matches.map(({ listed, own, by }) => ({ listed: named(listed), own: named(own), by })),
  };
}

const ownOrReceived = (ctx, id) =>
  findLink(ctx.db, { id, orgId: ctx.actor.orgId }) ? ownLink(ctx, id) : acceptableInvitation(ctx, id);

/** The acting side's `terms` and what it can choose them from: for a link, a received invitation or, with no id, a new one. */
export function describeTerms(ctx, { id }) {
  const link = id ? ownOrReceived(ctx, id) : null;
  const choices = isSupplier(ctx) ? supplierChoices(ctx, link) : distributorChoices(ctx, link);
  return {
    ...choices,
    side: ctx.actor.org.kind,
    partner: link && partnerName(ctx, link),
    isActive: link?.state === 'active',
  };
}
