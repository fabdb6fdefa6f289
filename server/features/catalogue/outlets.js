import { randomUUID } from 'node:crypto';
import { dayIn } from '../../../domain/calendar.js';
import { found } from '../../../domain/errors/index.js';
import { nextUpdatedAt } from '../../../domain/instants.js';
import { nameKey } from '../../../domain/names.js';
import { can } from '../../../domain/permissions.js';
import * as queries from './outletQueries.js';

export const outletSearchKey = ({ name, address, code }) => [name, address, code].map(nameKey).join(' ');

export function findOutlet({ db, actor }, id) {
  const outlet = queries.findOutlet(db, { orgId: actor.orgId, id });
  return outlet && { ...outlet, active: Boolean(outlet.active) };
}

export function addOutlet({ db, actor, now }, { id = randomUUID(), origin = 'app', ...outlet }) {
  return queries.insertOutlet(db, {
    ...outlet,
    id,
    origin,
    orgId: actor.orgId,
    searchKey: outletSearchKey(outlet),
    addedOn: dayIn(actor.org.timeZone, now),
    createdBy: actor.personId,
    updatedAt: now.toISOString(),
  });
}

/** Creates or updates a whole outlet by its id, and gives it as stored. Only an admin sets a code or a distributor. */
export function saveOutlet(ctx, given) {
  const { db, actor, now } = ctx;
  const stored = findOutlet(ctx, given.id);
  const { code = '', distributorId = null } = { ...stored, ...(can(actor.role, 'administer') && given) };
  const outlet = { ...given, orgId: actor.orgId, code, distributorId };
  if (outlet.chainId) found(queries.hasChain(db, outlet));
  if (distributorId) found(queries.hasDistributor(db, outlet));

  if (stored) {
    const updatedAt = nextUpdatedAt(now, stored.updatedAt);
    queries.updateOutlet(db, { ...outlet, searchKey: outletSearchKey(outlet), updatedAt });
  } else addOutlet(ctx, outlet);
  return findOutlet(ctx, outlet.id);
}
