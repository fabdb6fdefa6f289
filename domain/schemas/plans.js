import { z } from 'zod';
import { problem } from '../errors/inputs.js';
import { PLANNING } from '../plans.js';
import { fileType, line, list, month, withPeriodRules } from './common.js';

export const planQty = z.int().min(0).max(PLANNING.maxQty).nullable();

/** `qty: null` clears a figure. `seen` is the figure that the sender last saw there. */
const figure = z.object({ sku: line(64), month, qty: planQty, seen: z.int().nullish() });
const figures = list(figure, { max: PLANNING.cellsPerSave }).optional();

export const planChanges = z
  .object({ plans: figures, stocks: figures })
  .refine(({ plans, stocks }) => plans || stocks, problem('required', {}, ['plans']));

const file = { format: fileType, measure: z.enum(['units', 'cases']).default('units') };
const period = { from: month, to: month };

export const planExport = z.object(file);
export const pastPlans = withPeriodRules(z.object(period));
export const pastPlanExport = withPeriodRules(z.object({ ...period, ...file }));

export const safetyMargin = z.number().min(0).max(100);
