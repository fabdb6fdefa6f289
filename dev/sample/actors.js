import { createOrganisation, ensurePerson, findMembership, grantRole } from '../../server/features/accounts/service.js';

// These give the `ctx` that a request would, so that sample data and tests go through the real services.
// Call them inside `db.write()`.

/** Gives `email` a role in the organisation that `ctx` acts in (or in `orgId`), and the ctx in which they act. */
export function addMember(ctx, { email, role, orgId = ctx.actor.orgId }) {
  const { id: personId, name } = ensurePerson(ctx, email);
  const membership = { orgId, personId, role };
  grantRole(ctx, membership);
  return { ...ctx, actor: { ...membership, email, name, org: findMembership(ctx.db, membership) } };
}

/** Creates an organisation, and gives the ctx of its founder as admin. */
export function addOrganisation(ctx, { email, ...org }) {
  const founder = { ...ctx, actor: { personId: ensurePerson(ctx, email).id } };
  return addMember(ctx, { email, role: 'admin', orgId: createOrganisation(founder, org).id });
}
