import { handOver, routeAssignment, routesQuery, stopQuery } from '../../../domain/schemas/routes.js';
import { assignRoute, handOverStops } from './planning.js';
import { listRoutes } from './service.js';
import { searchStops } from './stopSearch.js';

export const endpoints = [
  { route: 'GET /routes', permission: 'readRoutes', schema: routesQuery, handle: listRoutes },
  { route: 'PUT /routes', permission: 'supervise', schema: routeAssignment, handle: assignRoute },
  { route: 'POST /routes/hand-over', permission: 'supervise', schema: handOver, handle: handOverStops },
  { route: 'GET /routes/outlets', permission: 'supervise', schema: stopQuery, handle: searchStops },
];
