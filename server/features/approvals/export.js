import { MAX_EXPORTED_ORDERS, orderNumber } from '../../../domain/approvals.js';
import { dayIn } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { toMajor } from '../../../domain/money.js';
import { CSV_NEWLINE, toCsv, toCsvCells } from '../../tables/write.js';
import { todayOf } from '../../today.js';
import * as queries from './exportQueries.js';
import { findOrderIds } from './finding.js';

const STATES = { approved: 'Approved', delivered: 'Delivered', rejected: 'Rejected' };
const HEADINGS = [
  ...['Document', 'Submitted', 'State', 'Outlet', 'Address', 'Chain', 'Agent', 'Decided by', 'Delivered'],
  ...['Reason for rejecting', 'SKU', 'Product', 'Units', 'Unit price', 'Amount', 'Currency'],
];
const ORDERS_AT_ONCE = 1000;
const MINUTE_LENGTH = '2027-01-07T12:00'.length;

/** Gives the CSV text of `cellsOf(key)`, which it works out once for each key. No key gives an empty cell. */
function escapedOnce(cellsOf) {
  const texts = new Map();
  return (key) => {
    if (!texts.has(key)) texts.set(key, key ? toCsvCells(cellsOf(key)) : '');
    return texts.get(key);
  };
}

/** Gives the function that writes an order's rows. What people have typed is escaped; numbers and codes need not be. */
function createWriter({ db, actor: { orgId, org } }) {
  const { timeZone, currency } = org;
  const described = (kind) => escapedOnce((id) => queries.describe(db, kind, { orgId, id }));
  const [outlet, person, product] = ['outlet', 'person', 'product'].map(described);
  const day = escapedOnce((minute) => [dayIn(timeZone, `${minute}Z`)]);
  const reason = escapedOnce((text) => [text]);

  return ({ number, saleDay, state, outletId, agentId, decidedBy, deliveredAt, rejectReason, lines }) => {
    const order = [
      ...[number && orderNumber(number), saleDay, STATES[state], outlet(outletId), person(agentId), person(decidedBy)],
      ...[day(deliveredAt?.slice(0, MINUTE_LENGTH)), reason(rejectReason)],
    ].join();
    const row = ([productId, qty, price]) =>
      [order, product(productId), qty, toMajor(price, currency), toMajor(qty * price, currency), currency].join();
    return JSON.parse(lines).map(row).join(CSV_NEWLINE) + CSV_NEWLINE;
  };
}

/** A job: the past orders inside the filters as a CSV file with a row for each line. */
export function exportOrders(ctx, filters) {
  return ctx.db.atomically(() => {
    const { ids, next } = findOrderIds(ctx, { ...filters, view: 'past' }, MAX_EXPORTED_ORDERS);
    if (next) throw new Problem('too_many_orders', { limit: MAX_EXPORTED_ORDERS });

    const rowsOf = createWriter(ctx);
    const parts = [Buffer.from(toCsv([HEADINGS]))];
    for (let from = 0; from < ids.length; from += ORDERS_AT_ONCE) {
      const orders = queries.listOrders(ctx.db, { ...ctx.actor, ids: ids.slice(from, from + ORDERS_AT_ONCE) });
      parts.push(Buffer.from(orders.map(rowsOf).join('')));
    }
    return { name: `orders-${todayOf(ctx)}.csv`, body: Buffer.concat(parts) };
  });
}
