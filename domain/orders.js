import { Problem } from './errors/index.js';
import { linesTotal } from './money.js';

export const MAX_LINE_QTY = 9999;
export const MAX_LINES = 2000;

const MOVES = {
  agent: { draft: ['draft', 'submitted'], rejected: ['draft'] },
  supervisor: { submitted: ['approved', 'rejected'], approved: ['delivered'] },
};

export const canMoveOrder = (role, from, to) => MOVES[role][from]?.includes(to) ?? false;

export const canDeleteOrder = (order) => order.state === 'draft';

export const sameLines = (a, b, fields = ['productId', 'qty', 'price']) =>
  a.length === b.length && a.every((line, index) => fields.every((field) => line[field] === b[index][field]));

/** The lines' total, refused where it is too large to be exact. */
export function exactTotal(lines) {
  const total = linesTotal(lines);
  if (!Number.isSafeInteger(total)) throw new Problem('total_too_large');
  return total;
}
