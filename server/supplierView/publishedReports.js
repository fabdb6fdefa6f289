import { earlier } from '../../domain/calendar.js';
import { groupBy } from '../../domain/lists.js';
import { remember } from './memory.js';

const BYTES_PER_REPORT = 300;
const PUBLISHED = "reports WHERE org_id = :orgId AND state = 'published'";

function summarise(published) {
  const { sales = [], outlets = [], stock = [] } = Object.fromEntries(groupBy(published, ({ kind }) => kind));
  return {
    reports: sales,
    firstDay: sales.length > 0 ? sales.map(({ fromDay }) => fromDay).reduce(earlier) : null,
    outletLists: outlets.map(({ number }) => number),
    stockReport: stock.reduce((newest, report) => (newest?.toDay > report.toDay ? newest : report), null),
  };
}

function readReports(db, orgId) {
  const published = db.all(
    `SELECT distributor_id, kind, number, from_day, to_day, overlap FROM ${PUBLISHED} ORDER BY publish_order`,
    { orgId },
  );
  const byDistributor = [...groupBy(published, ({ distributorId }) => distributorId)];
  return { count: published.length, summaries: new Map(byDistributor.map(([id, own]) => [id, summarise(own)])) };
}

/**
 * Gives a lookup of what a supplier's file distributor has published: its sales `reports` and their `firstDay`, the
 * numbers of its `outletLists`, and its newest `stockReport`.
 */
export function loadPublishedReports(db, orgId) {
  const { summaries } = remember(db, {
    key: `reports ${orgId}`,
    // A report never changes while it is published.
    stamp: db.value(`SELECT group_concat(number) FROM ${PUBLISHED}`, { orgId }),
    load: () => readReports(db, orgId),
    bytesOf: ({ count }) => count * BYTES_PER_REPORT,
  });
  return (id) => summaries.get(id) ?? summarise([]);
}
