import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { checkResendWait, JOINING, joinState } from '../../../domain/invitations.js';
import * as queries from './invitationQueries.js';
import { joinLetter } from './letters.js';
import { findMemberByEmail } from './queries.js';
import { editedRoles, fittingRoles } from './roles.js';

// An address is looked up only among the organisation's own users, so no reply can tell whether it is known elsewhere.

// Mail servers allow a sender few connections, and the app waits half a minute for its reply.
const MAILS_AT_ONCE = 3;
const MAILING_MS = 15_000;

const sentInvitation = ({ db, actor }, id) => found(queries.findSent(db, { orgId: actor.orgId, id }));

/** Stores an invitation as mailed now, in place of an `earlier` one. Gives it with the way to undo that, or a `refusal`. */
function recordMailing(ctx, { email, roles }, earlier) {
  const { db, now, actor } = ctx;
  const mail = { invitedBy: actor.personId, email, sentAt: now.toISOString() };
  queries.forgetMailsUntil(db, new Date(now - HOUR_MS).toISOString());
  const { total, toAddress } = queries.countMails(db, mail);
  if (total >= JOINING.mailsPerHour) throw new Problem('too_many_invitations', { limit: JOINING.mailsPerHour });
  if (toAddress >= JOINING.mailsPerAddress) {
    return { refusal: new Problem('too_many_invitation_mails', { email, limit: JOINING.mailsPerAddress }) };
  }

  const invitation = { ...mail, orgId: actor.orgId, id: earlier?.id ?? randomUUID(), roles, declinedAt: null };
  queries.store(db, invitation);
  queries.recordMail(db, mail);
  function undo() {
    queries.forgetMail(db, mail);
    // It may have been accepted or withdrawn while the mail was failing.
    if (queries.remove(db, invitation) && earlier) queries.store(db, earlier);
  }
  return { invitation: sentInvitation(ctx, invitation.id), undo };
}

export function recordJoinInvitation(ctx, { email, roles }) {
  const address = { orgId: ctx.actor.orgId, email };
  const refused = (code) => ({ refusal: new Problem(code, { email }) });
  const member = findMemberByEmail(ctx.db, address);
  if (member) return refused(member.active ? 'already_member' : 'member_deactivated');
  const earlier = queries.findSentTo(ctx.db, address);
  if (earlier && joinState(earlier, ctx.now) === 'invited') return refused('already_invited_to_join');
  return recordMailing(ctx, { email, roles }, earlier);
}

/** Mails what was recorded, and takes back each invitation whose mail did not leave. Gives the refusals. */
async function mailRecorded(ctx, recorded) {
  const timeUp = AbortSignal.timeout(MAILING_MS);
  async function mailOne({ refusal, invitation, undo }) {
    if (refusal) return refusal;
    try {
      timeUp.throwIfAborted();
      await ctx.mail.send(joinLetter(ctx, invitation));
    } catch (error) {
      ctx.log.warn({ err: error }, 'An invitation to join could not be mailed');
      await ctx.db.write(undo);
      return new Problem('invitation_not_mailed', { email: invitation.email });
    }
  }

  const refusals = [];
  for (let at = 0; at < recorded.length; at += MAILS_AT_ONCE) {
    refusals.push(...(await Promise.all(recorded.slice(at, at + MAILS_AT_ONCE).map(mailOne))));
  }
  return refusals;
}

/** Invites every address that can be invited, and says of each other one why not. */
export async function inviteUsers(ctx, input) {
  const roles = fittingRoles(ctx, input.roles);
  const emails = [...new Set(input.emails)];
  const recorded = await ctx.db.write(() => emails.map((email) => recordJoinInvitation(ctx, { email, roles })));
  const refusals = await mailRecorded(ctx, recorded);
  return {
    invited: emails.filter((_, at) => !refusals[at]),
    refused: emails.map((email, at) => ({ email, error: refusals[at] })).filter(({ error }) => error),
  };
}

export async function resendInvitation(ctx, { id }) {
  const recorded = await ctx.db.write(() => {
    const earlier = sentInvitation(ctx, id);
    if (joinState(earlier, ctx.now) === 'invited') checkResendWait(earlier, ctx.now);
    return recordMailing(ctx, earlier, earlier);
  });
  const [refusal] = await mailRecorded(ctx, [recorded]);
  if (refusal) throw refusal;
}

export function changeInvitedRoles(ctx, edit) {
  const invitation = sentInvitation(ctx, edit.id);
  queries.store(ctx.db, { ...invitation, roles: editedRoles(ctx, invitation, edit) });
}

/** Takes back an open invitation, or clears one that was declined or has expired. */
export function withdrawInvitation(ctx, { id }) {
  queries.remove(ctx.db, sentInvitation(ctx, id));
}
