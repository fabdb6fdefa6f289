import { found } from '../../../domain/errors/index.js';
import { findLink, findReceived } from './queries.js';

export const OPEN_STATES = ['invited', 'active'];

export const isSupplier = ({ actor }) => actor.org.kind === 'supplier';
export const partnerId = (ctx, link) => (isSupplier(ctx) ? link.distributorOrgId : link.supplierOrgId);
export const partnerName = (ctx, link) => (isSupplier(ctx) ? link.distributorName : link.supplierName);

// Until it is accepted, a link has only the side that sent the invitation.
export const invitedKind = (invitation) => (invitation.supplierOrgId ? 'distributor' : 'supplier');
export const inviterOf = (invitation) => invitation.supplierName ?? invitation.distributorName;

/** The link that an invitation becomes if `orgId` accepts it. */
export const joinedBy = ({ id, supplierOrgId, distributorOrgId }, orgId) => ({
  id,
  supplierOrgId: supplierOrgId ?? orgId,
  distributorOrgId: distributorOrgId ?? orgId,
});

/** The acting organisation's link, which must be in one of `states`. */
export function ownLink({ db, actor }, id, states = OPEN_STATES) {
  const link = findLink(db, { id, orgId: actor.orgId });
  return found(states.includes(link?.state) && link);
}

export const receivedInvitation = ({ db, actor }, id) => found(findReceived(db, { id, email: actor.email }));
