import { dashboardExportQuery } from '../../../domain/schemas/dashboardExport.js';
import { exportDashboard } from './service.js';

export const endpoints = [
  {
    route: 'GET /analytics/export',
    permission: 'analyse',
    schema: dashboardExportQuery,
    handle: exportDashboard,
    transaction: false,
  },
];
