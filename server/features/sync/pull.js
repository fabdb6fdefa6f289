import { addDays } from '../../../domain/calendar.js';
import { HISTORY_KINDS, PULLED_KINDS } from '../../../domain/sync.js';
import { loadCopies } from './copyQueries.js';
import * as idQueries from './idQueries.js';
import * as queries from './queries.js';

const WORK_DAYS = 30;
const ROUTE_DAYS = 7;
const LATEST_AT_OUTLET = 3;
// A full pull is also what makes a phone drop its old records.
const DAYS_BETWEEN_FULL_PULLS = 14;

const forEachKind = (valueOf) => Object.fromEntries(PULLED_KINDS.map((kind) => [kind, valueOf(kind)]));

/** Null where the phone cannot go on from its cursor. */
function changedIds(db, scope, cursor) {
  const epoch = cursor && queries.findEpoch(db, cursor.epoch);
  if (!epoch || cursor.seq > (epoch.endSeq ?? queries.latestSeq(db))) return null;
  if (cursor.fullOn <= addDays(scope.today, -DAYS_BETWEEN_FULL_PULLS)) return null;

  const ids = forEachKind(() => []);
  for (const [kind, id] of idQueries.changedSince(db, scope)) {
    if (kind === 'link') return null;
    ids[kind].push(id);
  }
  return ids;
}

function allIds(db, scope) {
  const order = idQueries.ownOrders(db, scope);
  const visit = idQueries.ownVisits(db, { ...scope, ids: order });
  const photo = idQueries.photosOfVisits(db, { ...scope, ids: visit });
  return { ...idQueries.catalogue(db, scope), route: idQueries.ownRoutes(db, scope), visit, order, photo };
}

/**
 * What has changed since `cursor`, or with `full` everything that the phone should hold. The records just `sent` are
 * always among them, as are the latest visits and orders at the outlets in `historyOf`, to which the reply adds those
 * of the routes that it brings.
 */
export function pull(db, agent, { today, cursor, sent, historyOf }) {
  const scope = {
    ...agent,
    today,
    seq: cursor?.seq,
    workFrom: addDays(today, -WORK_DAYS),
    routesFrom: addDays(today, -ROUTE_DAYS),
  };
  const changed = changedIds(db, scope, cursor);
  const full = !changed;
  const ids = changed ?? allIds(db, scope);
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
  return { full, cursor: next, records, removed, historyOf: outlets.ids };
}
