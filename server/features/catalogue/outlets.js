import { randomUUID } from 'node:crypto';
import { applyEdit } from '../../../domain/edits.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { nextUpdatedAt } from '../../../domain/instants.js';
import { looseKey, nameKey } from '../../../domain/names.js';
import { can } from '../../../domain/permissions.js';
import { todayOf } from '../../today.js';
import { findById } from './nameQueries.js';
import { listNamed } from './names.js';
import * as queries from './outletQueries.js';

export const outletSearchKey = ({ name, address, code }) => [name, address, code].map(looseKey).join(' ');

const described = (row) => Object.assign(row, { active: Boolean(row.active) });

/** The chains and file distributors that the organisation's outlets can belong to. */
export const outletChoices = (ctx) => ({
  chains: listNamed(ctx, 'chain'),
  distributors: queries.listDistributors(ctx.db, ctx.actor.orgId),
});

/** `listedClosed` marks a supplier's outlet that its distributor's latest published list calls closed. */
export const listOutlets = ({ db, actor }) =>
  queries
    .listOutlets(db, actor.orgId)
    .map((row) => Object.assign(described(row), { listedClosed: Boolean(row.listedClosed) }));

export const outletsJson = (ctx) => JSON.stringify({ outlets: listOutlets(ctx), ...outletChoices(ctx) });

function findOutlet({ db, actor }, id) {
  const outlet = queries.findOutlet(db, { orgId: actor.orgId, id });
  return outlet && described(outlet);
}

export const getOutlet = (ctx, { id }) => found(findOutlet(ctx, id));

export function addOutlet(ctx, { id = randomUUID(), origin = 'app', closedOn = null, ...outlet }) {
  const { db, actor, now } = ctx;
  return queries.insertOutlet(db, {
    ...outlet,
    id,
    origin,
    closedOn,
    orgId: actor.orgId,
    searchKey: outletSearchKey(outlet),
    addedOn: todayOf(ctx),
    createdBy: actor.personId,
    updatedAt: now.toISOString(),
  });
}

export function rewriteOutlet({ db, actor, now }, { id, updatedAt }, details) {
  const issued = { searchKey: outletSearchKey(details), updatedAt: nextUpdatedAt(now, updatedAt) };
  queries.updateOutlet(db, { ...details, ...issued, orgId: actor.orgId, id });
}

/** Imports and reports find an outlet by its distributor and code. */
function checkCanBeFound(db, outlet, stored) {
  const codeKey = nameKey(outlet.code);
  const moves = outlet.distributorId !== stored?.distributorId;
  if (stored && moves && queries.isReported(db, outlet)) throw new Problem('outlet_reported');
  if (!codeKey || !(moves || outlet.code !== stored.code)) return;
  const alike = queries.listOthersWithCode(db, { ...outlet, looseCode: looseKey(outlet.code) });
  const holder = alike.find(({ code }) => nameKey(code) === codeKey);
  if (holder) throw new Problem('outlet_code_taken', holder);
}

/** Creates or updates a whole outlet by its id, and gives it as stored. Only an admin sets a code or a distributor. */
export function saveOutlet(ctx, given) {
  const { db, actor } = ctx;
  const { orgId } = actor;
  const stored = findOutlet(ctx, given.id);
  const { code = '', distributorId = null } = { ...stored, ...(can(actor.role, 'administer') && given) };
  const { id, name, address, chainId, lat, lng } = given;
  const outlet = { orgId, id, name, address, chainId, lat, lng, code, distributorId };
  if (chainId) found(findById(db, 'chain', { orgId, id: chainId }));
  if (distributorId) found(queries.listDistributors(db, orgId).find((one) => one.id === distributorId));
  checkCanBeFound(db, outlet, stored);

  if (stored) rewriteOutlet(ctx, stored, outlet);
  else addOutlet(ctx, outlet);
  return findOutlet(ctx, id);
}

export const createOutlet = (ctx, outlet) => saveOutlet(ctx, { ...outlet, id: randomUUID() });

export const changeOutlet = (ctx, edit) => saveOutlet(ctx, applyEdit(getOutlet(ctx, edit), edit));
