import { addDays } from '../../../domain/calendar.js';
import { PULLED_KINDS } from '../../../domain/sync.js';
import { loadCopies } from './copyQueries.js';
import * as idQueries from './idQueries.js';
import * as queries from './queries.js';

const WORK_DAYS = 30;
const ROUTE_DAYS = 7;
const LATEST_AT_OUTLET = 3;
const HISTORY_KINDS = ['visit', 'order'];
// A full pull is also what makes a phone drop its old records.
const DAYS_BETWEEN_FULL_PULLS = 14;

const forEachKind = (valueOf) => Object.fromEntries(PULLED_KINDS.map((kind) => [kind, valueOf(kind)]));

function canContinue(db, { orgId, today }, cursor) {
  const epoch = cursor && queries.findEpoch(db, cursor.epoch);
  if (!epoch || cursor.seq > (epoch.endSeq ?? queries.latestSeq(db))) return false;
  const changedLinks = queries.listChanged(db, { orgId, kind: 'link', seq: cursor.seq });
  return changedLinks.length === 0 && cursor.fullOn > addDays(today, -DAYS_BETWEEN_FULL_PULLS);
}

function allIds(db, scope) {
  const order = idQueries.ownOrders(db, scope);
  const visit = idQueries.ownVisits(db, { ...scope, ids: order });
  const photo = idQueries.photosOfVisits(db, { ...scope, ids: visit });
  return { ...idQueries.catalogue(db, scope), route: idQueries.ownRoutes(db, scope), visit, order, photo };
}

function changedIds(db, scope, { seq }) {
  const ids = forEachKind((kind) => queries.listChanged(db, { ...scope, kind, seq }));
  let ownOutlets;
  const isElsewhere = ({ outletId }) => !(ownOutlets ??= new Set(idQueries.ownOutlets(db, scope))).has(outletId);
  for (const kind of idQueries.OWNED_KINDS) {
    const elsewhere = idQueries.ofColleagues(db, kind, { ...scope, ids: ids[kind] }).filter(isElsewhere);
    const unwanted = new Set(elsewhere.map(({ id }) => id));
    ids[kind] = ids[kind].filter((id) => !unwanted.has(id));
  }
  return ids;
}

/**
 * What has changed since `cursor`, or with `full` everything that the phone should hold. The records just `sent` are
 * always among them, as are the latest visits and orders at the outlets in `historyOf`.
 */
export function pull(db, agent, { today, cursor, sent, historyOf }) {
  const scope = { ...agent, today, workFrom: addDays(today, -WORK_DAYS), routesFrom: addDays(today, -ROUTE_DAYS) };
  const full = !canContinue(db, scope, cursor);
  const ids = full ? allIds(db, scope) : changedIds(db, scope, cursor);
  for (const { kind, record } of sent) ids[kind]?.push(record.id);

  const routes = loadCopies(db, agent, 'route', ids.route);
  const stops = full ? idQueries.ownOutlets(db, scope) : routes.flatMap(({ outletIds }) => outletIds);
  const outlets = { ...scope, ids: [...new Set([...stops, ...historyOf])], count: LATEST_AT_OUTLET };
  for (const kind of HISTORY_KINDS) ids[kind] = ids[kind].concat(idQueries.latestAtOutlets(db, kind, outlets));

  const records = forEachKind((kind) => (kind === 'route' ? routes : loadCopies(db, agent, kind, ids[kind])));
  const removed = forEachKind((kind) => {
    const present = new Set(records[kind].map(({ id }) => id));
    return ids[kind].filter((id) => !present.has(id));
  });
  const next = { epoch: queries.presentEpoch(db), seq: queries.latestSeq(db), fullOn: full ? today : cursor.fullOn };
  return { full, cursor: next, records, removed };
}
