import { randomUUID } from 'node:crypto';
import { found, Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { presentMonthOf } from '../../today.js';
import * as queries from './queries.js';

const ownDistributor = ({ db, actor }, id) => found(queries.findDistributor(db, { orgId: actor.orgId, id }));

function withFreeName(db, distributor) {
  const named = { ...distributor, nameKey: nameKey(distributor.name) };
  const namesake = queries.findByName(db, named);
  if (namesake && namesake.id !== named.id) throw new Problem('distributor_name_taken', { name: namesake.name });
  return named;
}

/** What domain/coverage.js needs, so that the app can tell the state of any month without asking again. */
function withCoverage({ id, name, kind, today, firstDay, endMonth, reports }) {
  return {
    id,
    name,
    kind,
    today,
    firstDay,
    endMonth,
    reports: reports.map(({ fromDay, toDay }) => ({ fromDay, toDay })),
  };
}

export function addFileDistributor({ db, actor, now }, { name }) {
  const distributor = withFreeName(db, { orgId: actor.orgId, id: randomUUID(), name });
  queries.insertDistributor(db, { ...distributor, createdAt: now.toISOString() });
  return { id: distributor.id };
}

export function listDistributors(ctx) {
  const thisMonth = presentMonthOf(ctx);
  return { thisMonth, distributors: loadDistributors(ctx).map(withCoverage) };
}

export function describeDistributor(ctx, { id }) {
  const distributor = found(loadDistributors(ctx).find((one) => one.id === id));
  if (distributor.kind === 'linked') {
    const { sharesImages, sharesStock } = distributor;
    return { ...withCoverage(distributor), sharesImages: Boolean(sharesImages), sharesStock: Boolean(sharesStock) };
  }
  const key = { orgId: ctx.actor.orgId, id };
  return {
    ...withCoverage(distributor),
    formats: queries.listFormats(ctx.db, key).map(({ kind, format }) => ({ kind, format: JSON.parse(format) })),
    successor: queries.findSuccessor(ctx.db, key) ?? null,
    removable: !queries.isInUse(ctx.db, key),
  };
}

export function changeDistributor(ctx, { id, ...changes }) {
  const distributor = withFreeName(ctx.db, { ...ownDistributor(ctx, id), ...changes });
  const successor = !distributor.endMonth && queries.findSuccessor(ctx.db, distributor);
  if (successor) throw new Problem('distributor_continued', { name: successor.name });
  queries.updateDistributor(ctx.db, distributor);
}

export function removeDistributor(ctx, { id }) {
  const distributor = ownDistributor(ctx, id);
  if (queries.isInUse(ctx.db, distributor)) throw new Problem('distributor_in_use');
  queries.deleteDistributor(ctx.db, distributor);
}

export function forgetFormat(ctx, { id, kind }) {
  queries.deleteFormat(ctx.db, { ...ownDistributor(ctx, id), kind });
}

export const listItemCodes = (ctx, { id }) => ({ codes: queries.listItemCodes(ctx.db, ownDistributor(ctx, id)) });

export function changeItemCode(ctx, { id, code, productId }) {
  const meaning = { ...ownDistributor(ctx, id), codeKey: nameKey(code), productId };
  if (productId) found(queries.findProduct(ctx.db, meaning));
  found(queries.updateItemCode(ctx.db, meaning));
}

export function forgetItemCode(ctx, { id, code }) {
  queries.deleteItemCode(ctx.db, { ...ownDistributor(ctx, id), codeKey: nameKey(code) });
}
