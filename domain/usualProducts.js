import { groupBy } from './lists.js';

const REMEMBERED_ORDERS = 8;
const PLACED = ['submitted', 'approved', 'delivered'];

/** The latest of an outlet's orders, which come newest first. Drafts and rejected orders say nothing of what it buys. */
export const placedOrders = (orders) =>
  orders.filter((order) => PLACED.includes(order.state)).slice(0, REMEMBERED_ORDERS);

/** A Map from product id to its last quantity: those most often ordered first, and of these the most recent. */
export function usualProducts(placed) {
  const byProduct = groupBy(
    placed.flatMap((order) => order.lines),
    (line) => line.productId,
  );
  const ranked = [...byProduct.values()].sort((a, b) => b.length - a.length);
  return new Map(ranked.map(([{ productId, qty }]) => [productId, qty]));
}

/** 'cases' where all that comes in cases was ordered in whole ones, else 'units'. */
export function usualUnit(lines, productsById) {
  const packOf = (line) => productsById.get(line.productId)?.unitsPerCase;
  const packed = lines.filter((line) => packOf(line) > 1);
  return packed.length > 0 && packed.every((line) => line.qty % packOf(line) === 0) ? 'cases' : 'units';
}
