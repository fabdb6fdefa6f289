import { byId } from '../../../domain/schemas/common.js';
import * as schemas from '../../../domain/schemas/reports.js';
import { LIMITS } from '../../../domain/limits.js';
import { REPORT_TABLES } from '../../../domain/tables/reportTables.js';
import { templateOf } from '../../tables/template.js';
import * as service from './service.js';

export const onStart = service.clearAbandoned;

export const endpoints = [
  {
    route: 'POST /reports',
    schema: schemas.newReport,
    handle: service.uploadReport,
    transaction: false,
    uploadMegabytes: LIMITS.csvMegabytes,
  },
  { route: 'GET /reports', schema: schemas.reportFilter, handle: service.listReports },
  { route: 'GET /reports/:id', schema: byId, handle: service.getReport, transaction: false },
  { route: 'DELETE /reports/:id', schema: byId, handle: service.discardReport, transaction: false },
  { route: 'PUT /reports/:id/format', schema: schemas.reportFormat, handle: service.changeFormat, transaction: false },
  { route: 'PUT /reports/:id/range', schema: schemas.reportRange, handle: service.changeRange },
  { route: 'PUT /reports/:id/codes', schema: schemas.reportCodes, handle: service.chooseCodes },
  {
    route: 'POST /reports/:id/publish',
    schema: schemas.publishChoices,
    handle: service.publishReport,
    transaction: false,
  },
  { route: 'POST /reports/:id/undo', schema: byId, handle: service.undoReport, transaction: false },
  { route: 'GET /reports/:id/file', schema: byId, handle: service.downloadOriginal },
  { route: 'GET /reports/:id/bad-rows', schema: byId, handle: service.downloadBadRows, transaction: false },
  {
    route: 'GET /report-templates/:kind',
    schema: schemas.templateChoice,
    handle: (ctx, { kind, type }) => templateOf(REPORT_TABLES[kind], kind, type),
    transaction: false,
  },
].map((endpoint) => ({ ...endpoint, permission: 'analyse' }));
