import { dayIn } from '../../../domain/calendar.js';
import { groupBy } from '../../../domain/lists.js';
import { findMembership, listOrganisations } from '../accounts/service.js';
import { obstacleTo } from './answers.js';
import { countWaiting } from './copies.js';
import * as queries from './queries.js';
import {
  invitedKind,
  inviterOf,
  isSupplier,
  OPEN_STATES,
  ownLink,
  partnerId,
  partnerName,
  receivedInvitation,
} from './sides.js';
import * as terms from './termQueries.js';

const sharingOf = (db, link) => ({
  categories: terms.listSharedCategories(db, link.id).map(({ name }) => name),
  sharesImages: Boolean(link.sharesImages),
  sharesStock: Boolean(link.sharesStock),
});

function summarise(ctx, link) {
  const { id, state, skuCount } = link;
  return {
    id,
    state,
    skuCount,
    name: partnerName(ctx, link) ?? link.invitedEmail,
    since: dayIn(ctx.actor.org.timeZone, link.endedAt ?? link.acceptedAt ?? link.sentAt),
    // What matches a distributor's private products is not for its supplier to know.
    waiting: state === 'active' && !isSupplier(ctx) ? countWaiting(ctx.db, link) : 0,
  };
}

/** Open and declined invitations, and the latest link with each partner. */
export function listLinks(ctx) {
  const byPartner = groupBy(queries.listLinks(ctx.db, ctx.actor.orgId), (link) =>
    link.acceptedAt ? link.supplierOrgId + link.distributorOrgId : link.id,
  );
  const latest = [...byPartner.values()].map((links) => links.find(({ state }) => state === 'active') ?? links[0]);
  return { side: ctx.actor.org.kind, links: latest.map((link) => summarise(ctx, link)) };
}

/** The invited address, if this side typed it. A sender who belongs to both sides leaves that in doubt. */
function typedAddress(ctx, link) {
  const orgIds = queries.listInviterOrgs(ctx.db, link.id);
  return orgIds.includes(ctx.actor.orgId) && !orgIds.includes(partnerId(ctx, link)) ? link.invitedEmail : null;
}

export function describeLink(ctx, { id }) {
  const link = ownLink(ctx, id, [...OPEN_STATES, 'declined', 'ended']);
  const continues = isSupplier(ctx) && link.continuesName;
  return {
    ...summarise(ctx, link),
    side: ctx.actor.org.kind,
    invitedEmail: typedAddress(ctx, link),
    products: terms.listSkus(ctx.db, id),
    sharing: link.distributorOrgId ? sharingOf(ctx.db, link) : null,
    continues: continues ? { name: link.continuesName, endMonth: link.handoverMonth } : null,
  };
}

function summariseInvitation(invitation) {
  const { id, inviterName, inviterEmail, currency } = invitation;
  return {
    id,
    from: inviterOf(invitation),
    side: invitedKind(invitation),
    inviterName,
    inviterEmail,
    currency,
  };
}

export const listInvitations = ({ db, actor }) => ({
  invitations: queries.listReceived(db, actor.email).map(summariseInvitation),
});

/** An invitation with the organisations of the invited kind that the person administers, and what stops each. */
export function describeInvitation(ctx, { id }) {
  const { db, actor } = ctx;
  const invitation = receivedInvitation(ctx, id);
  const orgs = listOrganisations(ctx)
    .orgs.filter(({ kind, role }) => role === 'admin' && kind === invitedKind(invitation))
    .map(({ id: orgId, role }) => findMembership(db, { orgId, role, personId: actor.personId }))
    .map((org) => ({ id: org.id, name: org.name, obstacle: obstacleTo(db, invitation, org) }));
  const sharing = invitation.distributorOrgId ? sharingOf(db, invitation) : null;
  return { ...summariseInvitation(invitation), orgs, sharing, products: terms.listSkus(db, id) };
}
