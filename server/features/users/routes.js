import { byId, nothing } from '../../../domain/schemas/common.js';
import { joining, newInvitations, roleChange } from '../../../domain/schemas/users.js';
import { acceptInvitation, declineInvitation, describeInvitation, listReceivedInvitations } from './answers.js';
import { changeInvitedRoles, inviteUsers, resendInvitation, withdrawInvitation } from './invitations.js';
import { changeRoles, deactivateUser, listUsers, reactivateUser } from './members.js';

// These wait for a mail or a signed token.
const awaits = { transaction: false };
// The person invited may have no organisation yet.
const invitee = { permission: 'signedIn' };

export const endpoints = [
  { route: 'GET /users', schema: nothing, handle: listUsers },
  { route: 'PUT /users/:id/roles', schema: roleChange, handle: changeRoles, ...awaits },
  { route: 'POST /users/:id/deactivate', schema: byId, handle: deactivateUser, ...awaits },
  { route: 'POST /users/:id/reactivate', schema: byId, handle: reactivateUser, ...awaits },
  { route: 'POST /invitations', schema: newInvitations, handle: inviteUsers, ...awaits },
  { route: 'PUT /invitations/:id/roles', schema: roleChange, handle: changeInvitedRoles },
  { route: 'POST /invitations/:id/resend', schema: byId, handle: resendInvitation, ...awaits },
  { route: 'POST /invitations/:id/withdraw', schema: byId, handle: withdrawInvitation },
  { route: 'GET /join-invitations', schema: nothing, handle: listReceivedInvitations, ...invitee },
  { route: 'GET /join-invitations/:id', schema: byId, handle: describeInvitation, ...invitee },
  { route: 'POST /join-invitations/:id/accept', schema: joining, handle: acceptInvitation, ...invitee, ...awaits },
  { route: 'POST /join-invitations/:id/decline', schema: byId, handle: declineInvitation, ...invitee },
].map((endpoint) => ({ permission: 'administer', ...endpoint }));
