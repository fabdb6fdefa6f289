import { sum } from './lists.js';
import { linesTotal } from './money.js';
import { nameKey } from './names.js';

export const MAX_STOCK_QTY = 100_000_000;

export const LEVELS = ['minStock', 'targetStock'];
export const LEVELS_PER_SAVE = 2000;
export const MAX_PURCHASE_LINES = 5000;

/** The states in which a supplier may meet a purchase order. */
export const SENT_STATES = ['sent', 'received', 'cancelled'];

export const PURCHASE_STATES = ['draft', ...SENT_STATES];

/** How much to buy, or 0 where nothing is suggested. */
export function suggestedQty({ qty, minStock, targetStock, onOrder }) {
  return qty < minStock && targetStock > minStock ? Math.max(0, targetStock - qty - onOrder) : 0;
}

export const isLow = ({ qty, minStock }) => qty < minStock;

/** A minimum without a target above it, which never leads to a suggestion. */
export const lacksTarget = ({ minStock, targetStock }) => minStock > 0 && targetStock <= minStock;

export const inWholeCases = (qty, unitsPerCase) => (unitsPerCase ? Math.ceil(qty / unitsPerCase) * unitsPerCase : qty);

/** Products with the same key are bought on the same purchase order. */
export const supplierKey = ({ linkId, supplierName }) => linkId ?? `private:${nameKey(supplierName)}`;

export const outstandingQty = (line) => line.qty - line.receivedQty;

export const lineAmount = ({ qty, price }) => (price === null ? null : qty * price);

/** What a purchase order's lines come to. The total leaves out those with no price, and is null if none has one. */
export function summariseLines(lines) {
  const priced = lines.filter(({ price }) => price !== null);
  return {
    lineCount: lines.length,
    qty: sum(lines.map((line) => line.qty)),
    receivedQty: sum(lines.map((line) => line.receivedQty)),
    total: priced.length > 0 ? linesTotal(priced) : null,
    unpricedLines: lines.length - priced.length,
  };
}

/** A purchase order's state as people speak of it: 'draft', 'open', 'partReceived', 'received' or 'cancelled'. */
export function purchaseProgress({ state, receivedQty }) {
  if (state !== 'sent') return state;
  return receivedQty > 0 ? 'partReceived' : 'open';
}
