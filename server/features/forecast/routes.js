import { forecastQuery } from '../../../domain/schemas/forecast.js';
import { skuForecast } from './service.js';

export const endpoints = [
  { route: 'GET /forecast', permission: 'analyse', schema: forecastQuery, transaction: false, handle: skuForecast },
];
