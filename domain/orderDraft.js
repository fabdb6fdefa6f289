import { MAX_LINE_QTY } from './orders.js';

const WITHDRAWN = { name: '', sku: '', price: null, unitsPerCase: null, stock: null, active: false };

/** A line's product. One that has left the catalogue altogether counts as archived, so that its line can be removed. */
export const productOf = (productsById, id) => productsById.get(id) ?? { ...WITHDRAWN, id };

export const canOrder = (product) => product.active && product.price !== null;

/** How many units one step is. A product that comes in no case is counted in units. */
export const stepOf = (product, unit) => (unit === 'cases' && product.unitsPerCase) || 1;

/** The lines with this quantity of a product, where zero takes its line away. One past the limit changes nothing. */
export function withQty(lines, { id, price }, qty) {
  if (qty > MAX_LINE_QTY) return lines;
  if (qty <= 0) return lines.filter((line) => line.productId !== id);
  if (!lines.some((line) => line.productId === id)) return [...lines, { productId: id, qty, price }];
  return lines.map((line) => (line.productId === id ? { ...line, qty } : line));
}

/** A draft follows the catalogue's prices until it is submitted. A product that has lost its price keeps the last. */
export const atPresentPrices = (lines, productsById) =>
  lines.map(({ productId, qty, price }) => ({ productId, qty, price: productsById.get(productId)?.price ?? price }));

/** The lines of an earlier order that a draft lacks, and a count of those `leftOut` as no longer for sale. */
export function linesToRepeat(earlier, lines, productsById) {
  const present = new Set(lines.map((line) => line.productId));
  const lacking = earlier.filter((line) => !present.has(line.productId));
  const added = lacking.filter((line) => canOrder(productOf(productsById, line.productId)));
  return { added, leftOut: lacking.length - added.length };
}
