import { letter } from '../../adapters/letter.js';
import { listAdminEmails } from './queries.js';
import { invitedKind, inviterOf, partnerId } from './sides.js';

const OFFERS = {
  distributor: 'Its products join your catalogue, and it sees their sales as totals. You choose what else it sees.',
  supplier: 'You choose which of your SKUs it carries, and see their sales as they happen.',
};

export function invitationLetter({ publicUrl }, link) {
  const kind = invitedKind(link);
  const from = inviterOf(link);
  return letter({
    to: link.invitedEmail,
    subject: `${from} invites you to link on Shelfward`,
    title: `Link with ${from}`,
    body: `${link.inviterName} (${link.inviterEmail}) invites your company to be a ${kind} of ${from}. ${OFFERS[kind]}`,
    action: { label: 'See the invitation', url: `${publicUrl}/account?invitation=${link.id}` },
    footnote:
      `Sign in as ${link.invitedEmail}. You can accept as the admin of a ${kind} that works in ${link.currency}, ` +
      'or create one if you are new. Nothing is shared until you accept.',
  });
}

// The change is saved and Settings shows it, so news that cannot be mailed is logged and fails nothing.
function sendNews({ mail, log, publicUrl }, { orgId, addresses }, { title, body }) {
  const action = { label: 'Open Settings', url: `${publicUrl}/account?admin=${orgId}` };
  const footnote = 'You get this mail because you are an admin on Shelfward.';
  for (const to of addresses) {
    mail
      .send(letter({ to, subject: title, title, body, action, footnote }))
      .catch((error) => log.warn({ err: error }, 'News of a link could not be mailed'));
  }
}

const adminsOf = (db, orgId) => ({ orgId, addresses: listAdminEmails(db, orgId) });

export function tellOfAcceptance(ctx, link) {
  sendNews(
    ctx,
    { orgId: partnerId(ctx, link), addresses: [link.inviterEmail] },
    {
      title: `${ctx.actor.org.name} has accepted your invitation`,
      body: `${link.supplierName} and ${link.distributorName} are now linked. It was accepted by ${link.invitedEmail}.`,
    },
  );
}

export function tellOfRefusal(ctx, invitation) {
  const orgId = invitation.supplierOrgId ?? invitation.distributorOrgId;
  sendNews(
    ctx,
    { orgId, addresses: [invitation.inviterEmail] },
    {
      title: 'Your invitation was declined',
      body: `${invitation.invitedEmail} has declined to link with ${inviterOf(invitation)}. You can invite them again.`,
    },
  );
}

export function tellOfMatches(ctx, link) {
  sendNews(ctx, adminsOf(ctx.db, link.distributorOrgId), {
    title: `Review products from ${link.supplierName}`,
    body: `${link.supplierName} has listed SKUs that look like products ${link.distributorName} already has. Say which are the same, so that they can be ordered over the link.`,
  });
}

export function tellOfEnd(ctx, link) {
  sendNews(ctx, adminsOf(ctx.db, partnerId(ctx, link)), {
    title: `${ctx.actor.org.name} has ended your link`,
    body: `${link.supplierName} no longer sees anything of ${link.distributorName}, which keeps the products as its own.`,
  });
}
