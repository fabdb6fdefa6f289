import { addDays } from '../../domain/calendar.js';
import { newProduct } from '../../domain/schemas/catalogue.js';
import { addProduct } from '../../server/features/catalogue/service.js';
import { recordPurchase, recordStock } from './fieldWork.js';

const SHARE_RUNNING_LOW = 0.2;

const UNLINKED_SUPPLIER = 'Holloway Paper Goods';
const UNLINKED_RANGE = [
  { sku: 'HPG-12', name: 'Paper Cups 250 ml, sleeve of 50', cost: 210, price: 295, unitsPerCase: 20, qty: 34 },
  { sku: 'HPG-31', name: 'Paper Straws, box of 250', cost: 165, price: 240, unitsPerCase: 12, qty: 0 },
  { sku: 'HPG-47', name: 'Napkins, pack of 100', cost: 95, price: 140, unitsPerCase: 24, qty: 150 },
];

/** Levels in whole cases that suit how much of the product so many outlets buy. */
export function inventLevels(random, { reach, unitsPerCase }, outletCount) {
  const weekOfCases = (outletCount * reach * (1.2 + 3 * reach)) / 5.5;
  const weeks = (count) => Math.ceil(weekOfCases * count) * unitsPerCase;
  const qty = weeks(random.chance(SHARE_RUNNING_LOW) ? random.between(0.4, 1.7) : random.between(2.4, 6));
  return { qty, minStock: weeks(2), targetStock: weeks(6) };
}

/** The distributor's own products, from a supplier that is not on Shelfward, with a draft order. */
function addUnlinkedRange({ admin, supervisor }, at) {
  const lines = UNLINKED_RANGE.map(({ qty, ...product }) => {
    const { id: productId } = addProduct(admin, newProduct.parse({ ...product, supplierName: UNLINKED_SUPPLIER }));
    recordStock(supervisor, { productId, qty, minStock: 60, targetStock: 200, at });
    return { productId, qty: 5 * product.unitsPerCase };
  });
  recordPurchase(supervisor, { lines: lines.slice(1), at, state: 'draft' });
}

/** Today's stock, with purchase orders that are on their way, partly in and cancelled. */
export function addWarehouse({ random, today, instant }, { admin, supervisor, ranges, outlets }) {
  addUnlinkedRange({ admin, supervisor }, instant(today, 6));
  for (const product of ranges.flat()) {
    recordStock(supervisor, {
      productId: product.id,
      ...inventLevels(random, product, outlets.length),
      at: instant(today, 6),
    });
  }

  const ordersOf = ({ start, daysAgo }) =>
    ranges.map((range, index) => ({
      at: instant(addDays(today, -daysAgo), 11 + index),
      lines: range.slice(start, start + 4).map(({ id, unitsPerCase }) => ({ productId: id, qty: 40 * unitsPerCase })),
    }));
  for (const order of ordersOf({ start: 0, daysAgo: 3 })) recordPurchase(supervisor, { ...order, state: 'cancelled' });
  for (const order of ordersOf({ start: 4, daysAgo: 2 })) {
    recordPurchase(supervisor, { ...order, receivedAt: instant(today, 7), receivedLines: order.lines.slice(0, 2) });
  }
  for (const order of ordersOf({ start: 8, daysAgo: 1 })) recordPurchase(supervisor, order);
}
