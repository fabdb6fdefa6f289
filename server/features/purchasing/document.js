import { downloadDocument, issueDocument, printedDay } from '../documents/service.js';

/** Fixes what the order's PDF says, with the company details as they are now. */
export function issuePurchaseDocument(ctx, { id, number, supplierName, sentAt, lines }) {
  issueDocument(
    ctx,
    { kind: 'purchase', id },
    {
      title: 'Purchase order',
      number: `PO-${number}`,
      party: { label: 'Supplier', name: supplierName || '–', details: [] },
      facts: [
        ['Sent', printedDay(ctx, sentAt)],
        ['Ordered by', ctx.actor.name],
      ],
      lines: lines.map(({ sku, name, qty, price, unitsPerCase }) => ({ sku, name, qty, price, unitsPerCase })),
    },
  );
}

export const downloadPurchaseDocument = (ctx, { id }) => downloadDocument(ctx, { kind: 'purchase', id });
