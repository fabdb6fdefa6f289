import { z } from 'zod';
import { MAX_STOCK_QTY } from '../procurement.js';
import { id } from './common.js';
import { productLines } from './fieldWork.js';

const level = z.int().min(0).max(MAX_STOCK_QTY);
const quantities = productLines({ qty: level.min(1) });

export const stockCount = z.object({ id, productId: id, qty: level });

export const stockLevels = z.object({ productId: id, minStock: level, targetStock: level });

export const purchaseDraft = z.object({ id, lines: quantities });

/** Without `lines`, all that is still to come has arrived. */
export const purchaseReceipt = z.object({ id, receiptId: id, lines: quantities.optional() });
