import { nameKey } from './names.js';

export const MAX_STOCK_QTY = 100_000_000;

/** How much to buy, or 0 where nothing is suggested. */
export function suggestedQty({ qty, minStock, targetStock, onOrder }) {
  return qty < minStock && targetStock > minStock ? Math.max(0, targetStock - qty - onOrder) : 0;
}

/** Products with the same key are bought on the same purchase order. */
export const supplierKey = ({ linkId, supplierName }) => linkId ?? `private:${nameKey(supplierName)}`;

export const outstandingQty = (line) => line.qty - line.receivedQty;
