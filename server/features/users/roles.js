import { applyEdit } from '../../../domain/edits.js';
import { Problem } from '../../../domain/errors/index.js';
import { ROLES_BY_KIND } from '../../../domain/permissions.js';

/** These roles, each once, with the working ones before admin. Refuses one that this kind of organisation lacks. */
export function fittingRoles({ actor }, roles) {
  const { kind } = actor.org;
  const role = roles.find((chosen) => !ROLES_BY_KIND[kind].includes(chosen));
  if (role) throw new Problem('role_does_not_fit', { kind, role });
  return ROLES_BY_KIND[kind].filter((fitting) => roles.includes(fitting));
}

/** The roles of a member or an invitation after an `edit`. */
export function editedRoles(ctx, holder, edit) {
  const { roles } = applyEdit(holder, edit);
  if (roles.length === 0) throw new Problem('no_role_left');
  return fittingRoles(ctx, roles);
}

/** A token of the acting person's session for the first of `roles`, or for choosing an organisation if there is none. */
export const tokenFor = ({ tokens, actor, now }, orgId, [role]) =>
  tokens.sign({ ...actor, orgId: role && orgId, role }, now);
