import { dayIn } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { joinState } from '../../../domain/invitations.js';
import { listSent } from './invitationQueries.js';
import * as queries from './queries.js';
import { editedRoles, fittingRoles, tokenFor } from './roles.js';

/** Invitations, then members. An invitation shows only its address, whether or not someone has signed in with it. */
export function listUsers(ctx) {
  const { db, now } = ctx;
  const { orgId, org } = ctx.actor;
  const invited = listSent(db, { orgId }).map((invitation) => {
    const { id, email, roles, inviterName, declinedAt, sentAt } = invitation;
    const since = dayIn(org.timeZone, declinedAt ?? sentAt);
    return { id, email, roles, inviterName, since, state: joinState(invitation, now) };
  });
  const members = queries.listMembers(db, orgId).map(({ active, joinedAt, roles, ...member }) => ({
    ...member,
    roles: fittingRoles(ctx, roles),
    since: dayIn(org.timeZone, joinedAt),
    state: active ? 'active' : 'deactivated',
  }));
  return { kind: org.kind, users: [...invited, ...members] };
}

/** Admins who give up their own role get a `token` for what is left to them, so that they stay signed in. */
async function changeMember(ctx, id, change) {
  const { db, actor } = ctx;
  const address = { orgId: actor.orgId, id };
  const member = await db.write(() => {
    change({ ...found(queries.findMember(db, address)), ...address });
    if (!queries.hasAdmin(db, actor.orgId)) throw new Problem('last_admin');
    return queries.findMember(db, address);
  });
  const roles = member.active ? fittingRoles(ctx, member.roles) : [];
  if (id !== actor.personId || roles.includes(actor.role)) return {};
  return { token: await tokenFor(ctx, actor.orgId, roles) };
}

export const changeRoles = (ctx, edit) =>
  changeMember(ctx, edit.id, (member) =>
    queries.replaceRoles(ctx.db, { ...member, roles: editedRoles(ctx, member, edit) }),
  );

const setActive =
  (active) =>
  (ctx, { id }) =>
    changeMember(ctx, id, (member) => queries.setActive(ctx.db, { ...member, active }));

export const deactivateUser = setActive(0);
export const reactivateUser = setActive(1);
