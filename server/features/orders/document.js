import { orderNumber } from '../../../domain/approvals.js';
import { issueDocument, printedDay } from '../documents/service.js';
import * as queries from './decidingQueries.js';

/** What the document says of an order that is approved now. */
export const orderDocument = (ctx, { number, outlet, address, agent, submittedAt, lines }) => ({
  title: 'Sales order',
  number,
  party: { label: 'Deliver to', name: outlet, details: [address] },
  facts: [
    ['Ordered', printedDay(ctx, submittedAt)],
    ['Agent', agent],
    ['Approved', printedDay(ctx, ctx.now)],
    ['Approved by', ctx.actor.name],
  ],
  lines,
});

/** Gives an order the organisation's next number and its document, in the transaction that approves it. */
export function issueOrderDocument(ctx, order) {
  const { db, actor } = ctx;
  const key = { ...order, orgId: actor.orgId };
  const number = queries.lastDocumentNumber(db, actor.orgId) + 1;
  const said = { ...order, ...queries.findParties(db, key), lines: queries.listPrintedLines(db, key) };
  issueDocument(ctx, { kind: 'order', id: order.id }, orderDocument(ctx, { ...said, number: orderNumber(number) }));
  queries.insertDocumentNumber(db, { ...key, number });
}
