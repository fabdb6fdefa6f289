import { z } from 'zod';
import { dashboardFields } from './analytics.js';
import { withPeriodRules } from './common.js';

export const DASHBOARD_CARDS = ['headline', 'findings', 'sellIn', 'skus', 'trend', 'distributor', 'chain', 'photos'];

/** Without a `card`, the whole view is exported. */
export const dashboardExportQuery = withPeriodRules(
  z.object({ ...dashboardFields, card: z.enum(DASHBOARD_CARDS).optional() }),
);
