import { describeIssue } from '../../domain/errors/inputs.js';
import { stockQty } from '../../domain/schemas/stock.js';
import { readTypedNumber } from './typedNumber.js';

/** Typed text as units of stock: `{text, value}`, with 0 for no text, or `{text, problem: {code, details}}`. */
export function readQty(text) {
  const { value, problem } = readTypedNumber(text);
  if (problem) return { text, problem: { code: problem } };
  const { data, error } = stockQty.safeParse(value ?? 0, { reportInput: true });
  return error ? { text, problem: describeIssue(error.issues[0]) } : { text, value: data };
}

/** Those of the `{productId, value}` entries that are not 0, as an order's lines. */
export const toLines = (entries) =>
  entries.filter(({ value }) => value > 0).map(({ productId, value }) => ({ productId, qty: value }));
