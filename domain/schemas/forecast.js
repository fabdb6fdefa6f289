import { z } from 'zod';
import { line, month } from './common.js';

export const METHODS = ['standard', 'seasonal'];
export const DEFAULT_METHOD = 'standard';
export const FEWEST_MONTHS = 3;
export const SHOWN_HISTORY_MONTHS = 12;
export const SHORT_HORIZON = 3;
export const LONG_HORIZON = 6;

const sku = line();
const method = z.enum(METHODS);
const horizon = z.coerce.number().pipe(z.int().min(1).max(LONG_HORIZON)).default(SHORT_HORIZON);

export const forecastQuery = z.object({ sku, method: method.optional(), horizon });
export const exportQuery = z.object({ sku: sku.optional(), horizon });

export const skuMethod = z.object({ sku, method });
export const sharedMethod = z.object({ method });

export const ownFigureKey = z.object({ sku, month });
export const ownFigure = ownFigureKey.extend({ qty: z.int().min(0).max(1e9), reason: line() });
