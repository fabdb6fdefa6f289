import { dayIn } from '../../domain/calendar.js';
import { RECEIVED } from '../features/purchasing/service.js';

// A supplier sees the orders that were sent under a live link, and of those only the lines for SKUs that it still lists.

const LINES = `purchase_order_lines l
  CROSS JOIN products copy ON copy.org_id = l.org_id AND copy.id = l.product_id AND copy.link_id = :linkId
  CROSS JOIN link_skus listed ON listed.link_id = :linkId AND listed.product_id = copy.supplier_product_id`;
const OF_ORDER = 'l.org_id = o.org_id AND l.purchase_order_id = o.id';
const SENT = 'o.link_id = :linkId AND o.sent_at IS NOT NULL';

/** Units that linked distributors received, as `{distributorId, month, productNumber, qty}` with the supplier's numbers. */
export function monthlyShipments({ db }, { distributors, fromDay, toDay }) {
  return distributors.flatMap(({ id: linkId, orgId, products }) =>
    db
      .all(
        `SELECT month, p.number, qty
         FROM (SELECT substr(r.day, 1, 7) AS month, r.product_id, sum(r.qty) AS qty FROM purchase_receipts r
               WHERE r.org_id = :orgId AND r.day BETWEEN :fromDay AND :toDay
                 AND +r.purchase_order_id IN (SELECT id FROM purchase_orders WHERE link_id = :linkId)
               GROUP BY month, r.product_id)
         CROSS JOIN products p ON p.org_id = :orgId AND p.id = product_id`,
        { linkId, orgId, fromDay, toDay },
      )
      .filter(({ number }) => products[number] >= 0)
      .map(({ month, number, qty }) => ({ distributorId: linkId, month, productNumber: products[number], qty })),
  );
}

/** A Map from the supplier's product id to the units that a distributor still awaits. */
export const unitsOnOrder = ({ db }, distributor) =>
  new Map(
    db.rows(
      `SELECT listed.product_id, sum(l.qty - ${RECEIVED}) FROM purchase_orders o CROSS JOIN ${LINES}
       WHERE ${SENT} AND o.state = 'sent' AND ${OF_ORDER} GROUP BY listed.product_id`,
      { linkId: distributor.id },
    ),
  );

/** A distributor's orders as `{number, state, sentAt}`: all of them, or those that hold one of `productIds`. */
export const listSentOrders = ({ db }, distributor, productIds) =>
  db.all(
    `SELECT o.number, o.state, o.sent_at FROM purchase_orders o
     WHERE ${SENT} AND EXISTS (
       SELECT 1 FROM purchase_order_lines l WHERE ${OF_ORDER} AND l.product_id IN (
         SELECT copy.id FROM products copy
         CROSS JOIN link_skus listed ON listed.link_id = :linkId AND listed.product_id = copy.supplier_product_id
         WHERE copy.link_id = :linkId AND (:ids IS NULL OR listed.product_id IN (SELECT value FROM json_each(:ids)))))`,
    { linkId: distributor.id, ids: productIds ? JSON.stringify(productIds) : null },
  );

/** An order with its lines under the supplier's own SKUs and names, if the supplier may see any of them. */
export function findSentOrder({ db }, distributor, number) {
  const key = { linkId: distributor.id, orgId: distributor.orgId, number };
  const order = db.get(
    `SELECT o.id, o.state, o.sent_at FROM purchase_orders o WHERE ${SENT} AND o.org_id = :orgId AND o.number = :number`,
    key,
  );
  if (!order) return null;
  const lines = db.all(
    `SELECT own.sku, own.name, own.units_per_case, l.qty, l.price, ${RECEIVED} AS received_qty
     FROM ${LINES} CROSS JOIN products own ON own.org_id = listed.org_id AND own.id = listed.product_id
     WHERE l.org_id = :orgId AND l.purchase_order_id = :id ORDER BY l.position`,
    { ...key, id: order.id },
  );
  const sender = { distributorId: distributor.id, distributor: distributor.name };
  const day = dayIn(distributor.timeZone, order.sentAt);
  return lines.length > 0 ? { ...sender, number, state: order.state, day, lines } : null;
}
