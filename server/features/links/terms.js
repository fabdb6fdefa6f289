import { addMonths } from '../../../domain/calendar.js';
import { applyEdit } from '../../../domain/edits.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { presentMonthOf } from '../../today.js';
import { isSupplier } from './sides.js';
import * as queries from './termQueries.js';

// Each side sets its own terms: the supplier its SKUs and the handover, the distributor what it shares.

const idsOf = (records) => records.map(({ id }) => id);

/** With no `link`, these two give the terms that a new invitation starts from. */
export const supplierTerms = (db, link) => ({
  productIds: link ? idsOf(queries.listSkus(db, link.id)) : [],
  continuesDistributorId: link?.continuesDistributorId ?? null,
  endMonth: link?.handoverMonth ?? null,
});

export const distributorTerms = (db, link) => ({
  categoryIds: link ? idsOf(queries.listSharedCategories(db, link.id)) : [],
  sharesImages: Boolean(link?.sharesImages),
  sharesStock: Boolean(link?.sharesStock),
});

/** The acting side's terms of `link` after an `edit`. */
export function editedTerms(ctx, link, edit) {
  const stored = (isSupplier(ctx) ? supplierTerms : distributorTerms)(ctx.db, link);
  return applyEdit({ ...stored, id: link.id }, edit);
}

export function storeSkus({ db, actor }, { id, productIds }) {
  found(queries.replaceSkus(db, { id, orgId: actor.orgId, ids: productIds }) === new Set(productIds).size);
}

export function storeSharing({ db, actor }, { id, categoryIds, sharesImages, sharesStock }) {
  found(queries.replaceCategories(db, { id, orgId: actor.orgId, ids: categoryIds }) === new Set(categoryIds).size);
  queries.setSharing(db, { id, images: Number(sharesImages), stock: Number(sharesStock) });
}

function handOver(ctx, id, file, endMonth) {
  const lastMonth = addMonths(presentMonthOf(ctx), -1);
  queries.setHandover(ctx.db, { id, distributorId: file.id, month: endMonth ?? file.endMonth ?? lastMonth });
}

export function storeHandover(ctx, { id, continuesDistributorId: distributorId, endMonth }) {
  const { db, actor } = ctx;
  if (!distributorId) {
    queries.setHandover(db, { id, distributorId: null, month: null });
    return;
  }
  const file = found(queries.listFileDistributors(db, actor.orgId).find((each) => each.id === distributorId));
  if (file.linkId && file.linkId !== id) throw new Problem('already_continued', { name: file.name });
  handOver(ctx, id, file, endMonth);
}

/** A company that links again is still the one that sent those files, whose months would otherwise count twice. */
export function inheritHandover(ctx, link) {
  const files = queries.listFileDistributors(ctx.db, link.supplierOrgId);
  const formerId = queries.findFormerlyContinued(ctx.db, link);
  const former = files.find(({ id, linkId }) => id === formerId && !linkId);
  if (former && !files.some(({ linkId }) => linkId === link.id)) handOver(ctx, link.id, former);
}

export function storeOwnTerms(ctx, terms) {
  if (isSupplier(ctx)) {
    storeSkus(ctx, terms);
    storeHandover(ctx, terms);
  } else {
    storeSharing(ctx, terms);
  }
}
