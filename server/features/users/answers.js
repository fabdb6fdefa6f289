import { found } from '../../../domain/errors/index.js';
import { joinState } from '../../../domain/invitations.js';
import { grantRole, updateProfile } from '../accounts/service.js';
import * as queries from './invitationQueries.js';
import { tokenFor } from './roles.js';

const isOpen = (invitation, now) => joinState(invitation, now) === 'invited';

function openInvitation({ db, actor, now }, id) {
  const invitation = found(queries.findReceived(db, { email: actor.email, id }));
  return found(isOpen(invitation, now) && invitation);
}

function summarise({ id, orgName, kind, roles, inviterName, inviterEmail }) {
  return { id, from: orgName, kind, roles, inviterName, inviterEmail };
}

export function listReceivedInvitations({ db, actor, now }) {
  const received = queries.listReceived(db, { email: actor.email });
  return { invitations: received.filter((invitation) => isOpen(invitation, now)).map(summarise) };
}

export const describeInvitation = (ctx, { id }) => summarise(openInvitation(ctx, id));

/** Joins the organisation, under `name` if one is given, and gives a `token` for working in it. */
export async function acceptInvitation(ctx, { id, name }) {
  const { orgId, roles } = await ctx.db.write(() => {
    const invitation = openInvitation(ctx, id);
    for (const role of invitation.roles)
      grantRole(ctx, { orgId: invitation.orgId, personId: ctx.actor.personId, role });
    queries.remove(ctx.db, invitation);
    if (name) updateProfile(ctx, { name });
    return invitation;
  });
  return { token: await tokenFor(ctx, orgId, roles) };
}

export function declineInvitation(ctx, { id }) {
  queries.store(ctx.db, { ...openInvitation(ctx, id), declinedAt: ctx.now.toISOString() });
}
