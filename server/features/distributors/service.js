import { randomUUID } from 'node:crypto';
import { Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import * as queries from './queries.js';

export function addFileDistributor({ db, actor, now }, { name }) {
  const distributor = { orgId: actor.orgId, id: randomUUID(), name, nameKey: nameKey(name) };
  const namesake = queries.findByName(db, distributor);
  if (namesake) throw new Problem('distributor_name_taken', { name: namesake.name });
  queries.insertDistributor(db, { ...distributor, createdAt: now.toISOString() });
  return { id: distributor.id };
}

export function listDistributors(ctx) {
  return { distributors: loadDistributors(ctx).map(({ id, name, kind, endMonth }) => ({ id, name, kind, endMonth })) };
}
