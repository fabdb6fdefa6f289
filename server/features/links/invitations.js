import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { checkResendWait } from '../../../domain/invitations.js';
import { invitationLetter } from './letters.js';
import * as queries from './queries.js';
import { ownLink } from './sides.js';
import { storeOwnTerms } from './terms.js';

// Nothing here looks the address up, so no reply can tell whether it is known.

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

/** Takes back an open invitation, or clears one that was declined. */
export function withdrawInvitation(ctx, { id }) {
  ownLink(ctx, id, ['invited', 'declined']);
  queries.close(ctx.db, { id, state: 'withdrawn', at: ctx.now.toISOString() });
}

async function mailOrUndo(ctx, link, undo) {
  try {
    await ctx.mail.send(invitationLetter(ctx, link));
  } catch (error) {
    await ctx.db.write(undo);
    throw error;
  }
}

export async function sendInvitation(ctx, invitation) {
  const link = await ctx.db.write(() => ownLink(ctx, recordInvitation(ctx, invitation).id));
  await mailOrUndo(ctx, link, () => withdrawInvitation(ctx, link));
  return { id: link.id };
}

export async function resendInvitation(ctx, { id }) {
  const { db, now } = ctx;
  const link = await db.write(() => {
    const open = ownLink(ctx, id, ['invited']);
    checkResendWait(open, now);
    queries.markResent(db, { id, at: now.toISOString() });
    return open;
  });
  await mailOrUndo(ctx, link, () => queries.markResent(db, { id, at: link.sentAt }));
}
