import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../domain/lists.js';
import { appendSales, ORDERS_SOURCE } from '../../../server/features/salesIndex/service.js';

// Rows written straight into the tables, so that a test can make thousands of trades in any state in a few seconds.

const snakeCase = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Gives the row as stored. */
export function insert(db, table, row) {
  const fields = Object.keys(row);
  const values = fields.map((field) => `:${field}`);
  return db.get(`INSERT INTO ${table} (${fields.map(snakeCase)}) VALUES (${values}) RETURNING *`, row);
}

const owned = ({ actor }) => ({ orgId: actor.orgId, id: randomUUID() });

export function insertReport(ctx, report) {
  return insert(ctx.db, 'reports', {
    ...owned(ctx),
    ...{ state: 'published', fileName: 'file.csv', fileKey: 'file', uploadedBy: ctx.actor.personId, uploadedAt: '' },
    publishOrder: ctx.db.value('SELECT count(*) + 1 FROM reports'),
    ...report,
  }).number;
}

/** `sales` are `{day, outletNumber, productNumber, qty}`. */
export function insertSalesReport(ctx, { sales, ...report }) {
  const { db } = ctx;
  const reportNumber = insertReport(ctx, report);
  sales.forEach((sale, rowNumber) => {
    insert(db, 'report_sales', { reportNumber, rowNumber, ...sale });
    const key = { bookId: report.distributorId, day: sale.day, source: reportNumber };
    appendSales(db, key, [sale.outletNumber, sale.productNumber, sale.qty]);
  });
  for (const [outletNumber, own] of groupBy(sales, (sale) => sale.outletNumber)) {
    insert(db, 'report_outlets', { reportNumber, outletNumber, firstDay: own.map(({ day }) => day).sort()[0] });
  }
}

function insertVisit(ctx, outlet, date) {
  const visit = { agentId: ctx.actor.personId, outletId: outlet.id, date, status: 'done', updatedAt: '' };
  return insert(ctx.db, 'visits', { ...owned(ctx), ...visit });
}

/** `lines` are `{product, qty}`. */
export function insertOrder(ctx, { outlet, day, state, lines }) {
  const { db } = ctx;
  const { id: visitId, orgId, agentId, outletId } = insertVisit(ctx, outlet, day);
  const order = { visitId, outletId, agentId, state, total: 0, saleDay: day, createdAt: '', updatedAt: '' };
  const orderId = insert(db, 'orders', { ...owned(ctx), ...order }).id;
  lines.forEach(({ product, qty }, position) => {
    insert(db, 'order_lines', { orgId, orderId, position, productId: product.id, qty, price: 1 });
    if (state !== 'approved' && state !== 'delivered') return;
    appendSales(db, { bookId: orgId, day, source: ORDERS_SOURCE }, [outlet.number, product.number, qty]);
  });
}

export function insertPhoto(ctx, { outlet, ...photo }) {
  const visitId = insertVisit(ctx, outlet, photo.day).id;
  insert(ctx.db, 'photos', { ...owned(ctx), visitId, remoteKey: '', thumbnailKey: '', takenAt: '', ...photo });
}

export function insertShipment(ctx, { linkId, productId, qty, day }) {
  const { db } = ctx;
  const order = { linkId, supplierName: '', state: 'received', createdAt: day, sentAt: day };
  const { id: purchaseOrderId, orgId } = insert(db, 'purchase_orders', { ...owned(ctx), ...order });
  const line = { orgId, purchaseOrderId, productId, qty };
  insert(db, 'purchase_order_lines', { ...line, position: 0 });
  insert(db, 'purchase_receipts', { ...line, receiptId: randomUUID(), day });
}
