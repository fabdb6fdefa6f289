import { nothing } from '../../../domain/schemas/common.js';
import * as schemas from '../../../domain/schemas/forecast.js';
import * as service from './service.js';

export const endpoints = [
  { route: 'GET /forecast', schema: schemas.forecastQuery, handle: service.skuForecast, transaction: false },
  { route: 'GET /forecast/skus', schema: nothing, handle: service.listForecasts, transaction: false },
  { route: 'GET /forecast/export', schema: schemas.exportQuery, handle: service.exportForecast, transaction: false },
  { route: 'GET /forecast/methods', schema: nothing, handle: service.compareMethods, transaction: false },
  { route: 'PUT /forecast/methods', schema: schemas.sharedMethod, handle: service.chooseMethodForAll },
  { route: 'PUT /forecast/method', schema: schemas.skuMethod, handle: service.chooseMethod },
  { route: 'PUT /forecast/figure', schema: schemas.ownFigure, handle: service.saveOwnFigure, transaction: false },
  { route: 'DELETE /forecast/figure', schema: schemas.ownFigureKey, handle: service.removeOwnFigure },
].map((endpoint) => ({ ...endpoint, permission: 'analyse' }));
