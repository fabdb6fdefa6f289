import { z } from 'zod';
import { id, line, month, withPeriodRules } from './common.js';

export const MEASURES = ['units', 'cases', 'value'];

/** Stands for the outlets that belong to no chain, wherever a chain's id would. */
export const NO_CHAIN = 'none';

// A form or a script sends a filter that is not set as `sku=`.
const unlessEmpty = (schema) => z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

const filterFields = { distributorId: unlessEmpty(id), chainId: unlessEmpty(id), sku: unlessEmpty(line()) };

export const periodQuery = withPeriodRules(z.object({ from: month, to: month, ...filterFields }));

export const dashboardFields = {
  from: unlessEmpty(month),
  to: unlessEmpty(month),
  ...filterFields,
  measure: z.enum(MEASURES).default('units'),
};

export const dashboardQuery = withPeriodRules(z.object(dashboardFields));
