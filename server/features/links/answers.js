import { Problem } from '../../../domain/errors/index.js';
import { inheritPurchaseOrders } from '../purchasing/service.js';
import { countWaiting, placeCopies } from './copies.js';
import { tellOfAcceptance, tellOfMatches, tellOfRefusal } from './letters.js';
import * as queries from './queries.js';
import { invitedKind, inviterOf, joinedBy, ownLink, receivedInvitation } from './sides.js';
import { endContinued } from './termQueries.js';
import { inheritHandover, storeOwnTerms } from './terms.js';

/** The Problem that keeps `org` from accepting an invitation, or null. */
export function obstacleTo(db, invitation, org) {
  const kind = invitedKind(invitation);
  const name = inviterOf(invitation);
  if (org.kind !== kind) return new Problem('link_needs_kind', { kind });
  if (org.currency !== invitation.currency) {
    return new Problem('link_needs_currency', { name, theirs: invitation.currency, ours: org.currency });
  }
  return queries.areLinked(db, joinedBy(invitation, org.id)) ? new Problem('already_linked', { name }) : null;
}

/** An invitation that the acting organisation may accept. */
export function acceptableInvitation(ctx, id) {
  const invitation = receivedInvitation(ctx, id);
  const obstacle = obstacleTo(ctx.db, invitation, ctx.actor.org);
  if (obstacle) throw obstacle;
  return invitation;
}

export function recordAcceptance(ctx, { id, matches, ...terms }) {
  const { db, now, actor } = ctx;
  const link = joinedBy(acceptableInvitation(ctx, id), actor.orgId);
  queries.activate(db, { ...link, at: now.toISOString() });
  storeOwnTerms(ctx, { ...terms, id });
  inheritHandover(ctx, link);
  endContinued(db, id);
  inheritPurchaseOrders(db, link);
  placeCopies(db, link, matches);
  return ownLink(ctx, id);
}

export async function acceptInvitation(ctx, acceptance) {
  const link = await ctx.db.write(() => recordAcceptance(ctx, acceptance));
  tellOfAcceptance(ctx, link);
  if (countWaiting(ctx.db, link) > 0) tellOfMatches(ctx, link);
  return { id: link.id };
}

export async function declineInvitation(ctx, { id }) {
  const declined = await ctx.db.write(() => {
    const invitation = receivedInvitation(ctx, id);
    queries.close(ctx.db, { id, state: 'declined', at: ctx.now.toISOString() });
    return invitation;
  });
  tellOfRefusal(ctx, declined);
}
