import { dayIn } from '../../../domain/calendar.js';
import { keyMatcher, looseKey, nameKey } from '../../../domain/names.js';
import { PURCHASE_STATES, summariseLines } from '../../../domain/procurement.js';
import * as queries from './queries.js';

const PAGE_SIZE = 30;
const NEWER_THAN_ALL = '~';

/** A purchase order with its sums, and the `day` on which it was sent or else begun. */
export function withSummary({ actor: { org } }, purchase, lines = purchase.lines) {
  const day = dayIn(org.timeZone, purchase.sentAt ?? purchase.createdAt);
  return { ...purchase, ...summariseLines(lines), day, currency: org.currency };
}

/** The number, the suppliers and the SKU that `search` could mean. */
function readSearch({ db, actor: { orgId } }, search) {
  const key = nameKey(search);
  if (!key) return { orgId, number: null, suppliers: null, skuKey: null };
  const isMatch = keyMatcher(search);
  const names = queries.countBySupplier(db, orgId).map(({ supplierName }) => supplierName);
  return {
    orgId,
    number: Number(/^(?:po-?)?(\d+)$/.exec(key)?.[1] ?? 0),
    suppliers: JSON.stringify(names.filter((name) => isMatch(looseKey(name)))),
    skuKey: key,
  };
}

/** One page of purchase orders, newest first and without their lines, and how many there are in each state. */
export function listPurchases(ctx, { state = null, search, after = NEWER_THAN_ALL }) {
  const { db, actor } = ctx;
  const sought = readSearch(ctx, search);
  const counts = new Map(queries.countByState(db, sought));
  const orders = queries.listPurchases(db, { ...sought, state, after, limit: PAGE_SIZE + 1 });
  const summarise = ({ place, ...order }) =>
    withSummary(ctx, order, queries.listLineFigures(db, { orgId: actor.orgId, id: order.id }));
  return {
    hasOrders: counts.size > 0 || queries.countBySupplier(db, actor.orgId).length > 0,
    counts: Object.fromEntries(PURCHASE_STATES.map((each) => [each, counts.get(each) ?? 0])),
    items: orders.slice(0, PAGE_SIZE).map(summarise),
    next: orders.length > PAGE_SIZE ? orders[PAGE_SIZE - 1].place : null,
  };
}
