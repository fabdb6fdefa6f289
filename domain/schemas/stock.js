import { z } from 'zod';
import { LEVELS, LEVELS_PER_SAVE, MAX_PURCHASE_LINES, MAX_STOCK_QTY, PURCHASE_STATES } from '../procurement.js';
import { fileType, id, list, search } from './common.js';
import { productLines } from './fieldWork.js';

export const stockQty = z.int().min(0).max(MAX_STOCK_QTY);

const quantities = productLines({ qty: stockQty.min(1) }, MAX_PURCHASE_LINES);

// The sender chooses the id of a count, an order or a receipt, so that sending the same thing again changes nothing.

export const countedQty = z.object({ qty: stockQty });
export const stockCount = countedQty.extend({ id, productId: id });

/** `seen` is the figure that the sender last saw there. */
const levelChange = z.object({ productId: id, level: z.enum(LEVELS), qty: stockQty, seen: z.int().optional() });
export const stockLevels = z.object({ levels: list(levelChange, { max: LEVELS_PER_SAVE }) });

export const stockExport = z.object({ format: fileType });

export const movementQuery = z.object({ id, after: z.coerce.number().int().min(1).optional() });

export const purchaseDraft = z.object({ id, lines: quantities });

export const newPurchase = purchaseDraft.extend({ id: id.optional(), send: z.boolean().default(false) });

/** Without `lines`, all that is still to come has arrived. */
export const purchaseReceipt = z.object({ id, receiptId: id, lines: quantities.optional() });

export const purchaseList = z.object({
  state: z.enum(PURCHASE_STATES).optional(),
  search,
  after: z.string().max(200).optional(),
});
