import { MAX_EXPORTED_ORDERS, orderNumber } from '../../../domain/approvals.js';
import { dayIn } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { toMajor } from '../../../domain/money.js';
import { toCsv, toCsvLines } from '../../tables/write.js';
import { todayOf } from '../../today.js';
import { listPrintedLines } from '../orders/service.js';
import { findOrderIds } from './finding.js';
import * as queries from './queries.js';

const STATES = { approved: 'Approved', delivered: 'Delivered', rejected: 'Rejected' };

const ORDER_COLUMNS = {
  Document: ({ number }) => number && orderNumber(number),
  Submitted: (order) => order.saleDay,
  State: (order) => STATES[order.state],
  Outlet: (order) => order.outlet,
  Address: (order) => order.address,
  Chain: (order) => order.chain,
  Agent: (order) => order.agent,
  'Decided by': (order) => order.decider,
  Delivered: ({ deliveredAt }, { timeZone }) => deliveredAt && dayIn(timeZone, deliveredAt),
  'Reason for rejecting': (order) => order.rejectReason,
};

const LINE_COLUMNS = {
  SKU: (line) => line.sku,
  Product: (line) => line.name,
  Units: (line) => line.qty,
  'Unit price': ({ price }, { currency }) => toMajor(price, currency),
  Amount: ({ qty, price }, { currency }) => toMajor(qty * price, currency),
  Currency: (line, { currency }) => currency,
};

function linesOf({ db, actor: { orgId, org } }, id) {
  const cells = (columns, record) => Object.values(columns).map((cell) => cell(record, org));
  const order = cells(ORDER_COLUMNS, queries.findOrder(db, { orgId, id }));
  const lines = listPrintedLines(db, { orgId, id }).map((line) => cells(LINE_COLUMNS, line));
  return toCsvLines(order, lines);
}

/** A job: the past orders inside the filters as a CSV file with a row for each line. */
export function exportOrders(ctx, filters) {
  return ctx.db.atomically(() => {
    const { ids, next } = findOrderIds(ctx, { ...filters, view: 'past' }, MAX_EXPORTED_ORDERS);
    if (next) throw new Problem('too_many_orders', { limit: MAX_EXPORTED_ORDERS });

    const heading = Buffer.from(toCsv([Object.keys({ ...ORDER_COLUMNS, ...LINE_COLUMNS })]));
    // Each order becomes bytes at once, so that a million rows are never held as cells.
    const orders = ids.map((id) => Buffer.from(linesOf(ctx, id)));
    return { name: `orders-${todayOf(ctx)}.csv`, body: Buffer.concat([heading, ...orders]) };
  });
}
