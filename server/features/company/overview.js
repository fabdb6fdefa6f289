import { listUsers } from '../users/service.js';
import * as queries from './queries.js';
import { readCompanyDetails } from './service.js';

// Only what the organisation cannot work without: a supplier prints no documents, and its outlets come with reports.
const STEPS = {
  distributor: ['products', 'outlets', 'company', 'team'],
  supplier: ['products', 'distributors', 'team'],
};

/** What Settings shows at a glance. `checklist` is empty once every step is done or an admin has hidden it. */
export function readOverview(ctx) {
  const { orgId, org } = ctx.actor;
  const { users } = listUsers(ctx);
  const count = (state) => users.filter((user) => user.state === state).length;
  const { complete } = readCompanyDetails(ctx);

  const progress = { ...queries.findProgress(ctx.db, orgId), company: complete, team: users.length > 1 };
  const steps = STEPS[org.kind].map((step) => ({ step, done: Boolean(progress[step]) }));
  return {
    org,
    counts: { ...queries.countCatalogues(ctx.db, orgId), users: count('active'), invited: count('invited') },
    company: { complete },
    checklist: progress.checklistHidden || steps.every(({ done }) => done) ? [] : steps,
  };
}

export function hideChecklist({ db, actor }) {
  queries.hideChecklist(db, actor.orgId);
}
