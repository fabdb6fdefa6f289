import { Problem } from '../../../domain/errors/index.js';
import { byId, nothing } from '../../../domain/schemas/common.js';
import * as schemas from '../../../domain/schemas/links.js';
import { acceptInvitation, declineInvitation } from './answers.js';
import { changeHandover, changeSharing, changeSkus, decideMatches, endLink } from './changes.js';
import { describeTerms } from './choices.js';
import { resendInvitation, sendInvitation, withdrawInvitation } from './invitations.js';
import { describeInvitation, describeLink, listInvitations, listLinks } from './views.js';

// Both sides' admins hold the same role, but each may change only its own terms.
const onlyFor = (kind, handle) => (ctx, input) => {
  if (ctx.actor.org.kind !== kind) throw new Problem('forbidden');
  return handle(ctx, input);
};

const mails = { transaction: false };
// The person invited may have no organisation yet.
const invitee = { permission: 'signedIn' };

export const endpoints = [
  { route: 'GET /links', schema: nothing, handle: listLinks },
  { route: 'POST /links', schema: schemas.newInvitation, handle: sendInvitation, ...mails },
  { route: 'GET /links/:id', schema: byId, handle: describeLink },
  { route: 'POST /links/:id/resend', schema: byId, handle: resendInvitation, ...mails },
  { route: 'POST /links/:id/withdraw', schema: byId, handle: withdrawInvitation },
  { route: 'POST /links/:id/end', schema: byId, handle: endLink, ...mails },
  { route: 'PUT /links/:id/skus', schema: schemas.skuChange, handle: onlyFor('supplier', changeSkus), ...mails },
  { route: 'PUT /links/:id/handover', schema: schemas.handoverChange, handle: onlyFor('supplier', changeHandover) },
  { route: 'PUT /links/:id/sharing', schema: schemas.sharingChange, handle: onlyFor('distributor', changeSharing) },
  { route: 'PUT /links/:id/matches', schema: schemas.matchDecisions, handle: onlyFor('distributor', decideMatches) },
  { route: 'GET /link-terms', schema: schemas.termsQuery, handle: describeTerms },
  { route: 'GET /link-invitations', schema: nothing, handle: listInvitations, ...invitee },
  { route: 'GET /link-invitations/:id', schema: byId, handle: describeInvitation, ...invitee },
  { route: 'POST /link-invitations/:id/accept', schema: schemas.acceptance, handle: acceptInvitation, ...mails },
  { route: 'POST /link-invitations/:id/decline', schema: byId, handle: declineInvitation, ...invitee, ...mails },
].map((endpoint) => ({ permission: 'administer', ...endpoint }));
