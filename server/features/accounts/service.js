import { randomUUID } from 'node:crypto';
import { applyEdit } from '../../../domain/edits.js';
import { Problem } from '../../../domain/errors/index.js';
import { INPUT_PROBLEMS } from '../../../domain/errors/inputs.js';
import { FOUNDER_ROLE } from '../../../domain/permissions.js';
import { addUsualCategories } from '../catalogue/service.js';
import * as queries from './queries.js';

export { findMembership } from './queries.js';

const CURRENCIES = Intl.supportedValuesOf('currency');

// "ana.silva@…" starts as "Ana Silva", until she says otherwise.
function nameFromEmail(email) {
  const words = email
    .split(/[@+]/)[0]
    .split(/[._-]+/)
    .filter(Boolean);
  return words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ') || email;
}

export function ensurePerson({ db, now }, email) {
  const known = queries.findPerson(db, email);
  if (known) return known;
  const person = { id: randomUUID(), email, name: nameFromEmail(email) };
  queries.insertPerson(db, { ...person, createdAt: now.toISOString() });
  return person;
}

export function grantRole({ db, now }, membership) {
  queries.upsertMembership(db, { ...membership, createdAt: now.toISOString() });
}

export function createOrganisation(ctx, org) {
  if (!CURRENCIES.includes(org.currency)) {
    throw new Problem('invalid_input', { field: 'currency', problem: INPUT_PROBLEMS.currency });
  }
  const id = randomUUID();
  queries.insertOrganisation(ctx.db, { ...org, id, createdAt: ctx.now.toISOString() });
  for (const role of ['admin', FOUNDER_ROLE[org.kind]]) {
    grantRole(ctx, { orgId: id, personId: ctx.actor.personId, role });
  }
  if (org.kind === 'distributor') addUsualCategories(ctx.db, id);
  return { id };
}

export function changeOrganisation({ db, actor }, edit) {
  const { orgId } = actor;
  queries.updateOrganisation(db, { ...applyEdit(queries.findOrganisation(db, orgId), edit), orgId });
}

export const listOrganisations = ({ db, actor }) => ({ orgs: queries.listMemberships(db, actor.personId) });

export function describeActor({ actor: { personId, email, name, orgId, role, org } }) {
  return { id: personId, email, name, orgId, role, org };
}

export function updateProfile({ db, actor }, { name }) {
  queries.renamePerson(db, { personId: actor.personId, name });
}

/** The choices for a new organisation. They come from here because a phone's Intl cannot list them. */
export function listRegions() {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  const currencies = CURRENCIES.map((code) => ({ code, name: names.of(code) }));
  return {
    timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone')],
    // Withdrawn currencies carry their years in their names.
    currencies: currencies.filter(({ name }) => !/\d{4}/.test(name)),
  };
}
