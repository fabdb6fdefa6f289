import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { placeCopies } from './copies.js';
import * as queries from './queries.js';
import { endContinued } from './termQueries.js';
import { storeOwnTerms } from './terms.js';

const INVITATIONS_PER_HOUR = 50;

export function recordInvitation(ctx, { email, ...terms }) {
  const { db, now } = ctx;
  const { orgId, personId, org } = ctx.actor;
  if (queries.hasInvited(db, { orgId, email })) throw new Problem('already_invited', { email });
  if (queries.countSentSince(db, { personId, since: new Date(now - HOUR_MS).toISOString() }) >= INVITATIONS_PER_HOUR) {
    throw new Problem('too_many_invitations', { limit: INVITATIONS_PER_HOUR });
  }
  const id = randomUUID();
  queries.insertInvitation(db, { id, orgId, kind: org.kind, email, personId, at: now.toISOString() });
  storeOwnTerms(ctx, { ...terms, id });
  return { id };
}

export function acceptInvitation(ctx, { matches, ...terms }) {
  const { db, now, actor } = ctx;
  const { id } = terms;
  const invitation = found(queries.findReceived(db, { id, email: actor.email }));
  const link = {
    id,
    supplierOrgId: invitation.supplierOrgId ?? actor.orgId,
    distributorOrgId: invitation.distributorOrgId ?? actor.orgId,
  };
  queries.activate(db, { ...link, at: now.toISOString() });
  storeOwnTerms(ctx, terms);
  endContinued(db, id);
  placeCopies(db, link, matches);
  return { id };
}
