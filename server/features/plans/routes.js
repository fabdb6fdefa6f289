import { nothing } from '../../../domain/schemas/common.js';
import { pastPlanExport, pastPlans, planChanges, planExport } from '../../../domain/schemas/plans.js';
import { exportPast, exportPlans } from './export.js';
import { loadGridJson } from './grid.js';
import { readPast } from './past.js';
import { listPlans, savePlans } from './service.js';

export const endpoints = [
  { route: 'GET /plans', schema: nothing, handle: listPlans },
  { route: 'PUT /plans', schema: planChanges, handle: savePlans },
  { route: 'GET /plans/grid', schema: nothing, handle: loadGridJson },
  { route: 'GET /plans/export', schema: planExport, handle: exportPlans },
  { route: 'GET /plans/past', schema: pastPlans, handle: readPast },
  { route: 'GET /plans/past/export', schema: pastPlanExport, handle: exportPast },
].map((endpoint) => ({ ...endpoint, permission: 'analyse', transaction: false }));
