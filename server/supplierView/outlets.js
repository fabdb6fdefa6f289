import { dayNumber, later } from '../../domain/calendar.js';
import { groupBy } from '../../domain/lists.js';
import { activeSpans, CLOSED_ON_ARRIVAL } from '../../domain/outletActivity.js';
import { loadLedgers } from './ledgers.js';
import { bytesOfArrays, latestChange, remember } from './memory.js';
import { openSales } from './sales.js';

const BYTES_PER_RECORD = 150;

const countNumbers = (db, orgId) =>
  db.value('SELECT coalesce(max(number) + 1, 0) FROM outlets WHERE org_id = :orgId', { orgId });

const PUBLISHED = "r.org_id = :orgId AND r.distributor_id = :id AND r.state = 'published'";

/** A Map from outlet number to the month in which it last bought. */
function lastPurchases(db, sales) {
  const monthOfOutlet = new Map();
  for (const { months, outlets, bought } of loadLedgers(db, sales)) {
    outlets.forEach((outlet, at) => {
      const month = months[31 - Math.clz32(bought[at])];
      if (month) monthOfOutlet.set(outlet, later(month, monthOfOutlet.get(outlet) ?? month));
    });
  }
  return monthOfOutlet;
}

export const lastSaleMonths = (db, distributor) => lastPurchases(db, openSales(db, distributor));

/** A Map from outlet number to what the distributor's published reports say of that outlet. */
function readReported(db, distributor, sales) {
  const firstNamed = db.rows(
    `SELECT o.outlet_number, min(o.first_day) FROM reports r JOIN report_outlets o ON o.report_number = r.number
     WHERE ${PUBLISHED} AND r.kind = 'sales' GROUP BY o.outlet_number`,
    distributor,
  );
  const listings = db.rows(
    `SELECT o.outlet_number, o.closed FROM reports r JOIN report_outlets o ON o.report_number = r.number
     WHERE ${PUBLISHED} AND r.kind = 'outlets' ORDER BY r.publish_order`,
    distributor,
  );
  const lastSales = listings.some(([, closed]) => closed) ? lastPurchases(db, sales) : new Map();

  const reported = new Map(firstNamed.map(([number, day]) => [number, { firstNamed: day }]));
  for (const [number, closed] of listings) {
    const known = reported.get(number);
    const listedClosed = closed ?? known?.listedClosed;
    reported.set(number, { ...known, listed: true, listedClosed, lastSaleMonth: lastSales.get(number) });
  }
  return reported;
}

function readSpans(db, distributor, reported) {
  const { orgId, firstDay } = distributor;
  const outlets = db.rows(
    'SELECT number, id, origin, added_on, closed_on FROM outlets WHERE org_id = :orgId AND distributor_id IS :fileId',
    { orgId, fileId: distributor.kind === 'file' ? distributor.id : null },
  );
  const closuresOf = groupBy(
    db.all('SELECT outlet_id, closed_on, reopened_on FROM outlet_closures WHERE org_id = :orgId ORDER BY closed_on', {
      orgId,
    }),
    (closure) => closure.outletId,
  );

  const [numbers, from, until] = [[], [], []];
  const dayNumbers = {};
  let lastSales;
  const lastSaleOf = (number) => ({ lastSaleMonth: (lastSales ??= lastSaleMonths(db, distributor)).get(number) });
  for (const [number, id, origin, addedOn, closedOn] of outlets.sort((a, b) => a[0] - b[0])) {
    const outlet = { origin, addedOn, closedOn, closures: closuresOf.get(id) ?? [] };
    const known = closedOn === CLOSED_ON_ARRIVAL ? lastSaleOf(number) : reported.get(number);
    for (const span of activeSpans(outlet, known ?? {}, firstDay)) {
      numbers.push(number);
      from.push((dayNumbers[span.from] ??= dayNumber(span.from)));
      until.push((dayNumbers[span.until] ??= dayNumber(span.until)));
    }
  }
  return { numbers: new Int32Array(numbers), from: new Int32Array(from), until: new Int32Array(until) };
}

/**
 * When the outlets of a distributor's `openSales` are active, as spans in order of outlet: the outlet `numbers[i]` is
 * active from the day numbered `from[i]` up to, but not on, `until[i]`. An outlet's spans never overlap.
 */
export function loadActivity(db, sales) {
  const { distributor } = sales;
  const { id, kind, orgId, outletLists } = distributor;
  const stamp = kind === 'file' ? `${sales.stamp} ${outletLists}` : '';
  // Kept apart, so that editing one outlet does not have every distributor's reports read again.
  const loadReported = () =>
    remember(db, {
      key: `reported ${id}`,
      stamp,
      load: () => readReported(db, distributor, sales),
      bytesOf: (reported) => reported.size * BYTES_PER_RECORD,
    });

  return remember(db, {
    key: `activity ${id}`,
    stamp: `${latestChange(db, orgId, 'outlet')} ${stamp}`,
    load: () => readSpans(db, distributor, loadReported()),
    bytesOf: bytesOfArrays,
  });
}

/** An organisation's outlets' present chains: the outlet of a number is in `chainIds[chainOf[number]]`, or null. */
export function loadOutletChains(db, orgId) {
  function load() {
    const chainOf = new Int32Array(countNumbers(db, orgId));
    const chains = db.rows(
      `SELECT chain_id, json_group_array(number) FROM outlets
       WHERE org_id = :orgId AND chain_id IS NOT NULL GROUP BY chain_id`,
      { orgId },
    );
    chains.forEach(([, numbers], at) => JSON.parse(numbers).forEach((number) => (chainOf[number] = at + 1)));
    return { chainIds: [null, ...chains.map(([id]) => id)], chainOf };
  }
  const bytesOf = ({ chainIds, chainOf }) => chainIds.length * BYTES_PER_RECORD + chainOf.byteLength;
  return remember(db, { key: `chains ${orgId}`, stamp: latestChange(db, orgId, 'outlet'), load, bytesOf });
}
