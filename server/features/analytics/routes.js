import { dashboardQuery, periodQuery } from '../../../domain/schemas/analytics.js';
import { nothing } from '../../../domain/schemas/common.js';
import { getDashboardJson, getDistribution, getFilters, getSellIn } from './service.js';

const analyst = { permission: 'analyse', transaction: false };

export const endpoints = [
  { route: 'GET /analytics/filters', ...analyst, schema: nothing, handle: getFilters },
  { route: 'GET /analytics/dashboard', ...analyst, schema: dashboardQuery, handle: getDashboardJson },
  { route: 'GET /analytics/distribution', ...analyst, schema: periodQuery, handle: getDistribution },
  { route: 'GET /analytics/sellin', ...analyst, schema: periodQuery, handle: getSellIn },
];
