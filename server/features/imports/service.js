import { found } from '../../../domain/errors/index.js';
import { LIMITS } from '../../../domain/limits.js';
import { exportFormat, importSchemas, templateType } from '../../../domain/schemas/imports.js';
import { Download } from '../../http/download.js';
import { templateOf } from '../../tables/template.js';
import { inJob } from '../../workers/pools.js';
import { findUpload } from './queries.js';
import { keepUpload } from './uploads.js';

export { exportTable } from './export.js';

const importJob = (name) => inJob(import.meta.url, './jobs.js', name);

/** The endpoints of one kind of import. docs/report-files.md says what a kind is made of. */
export function importEndpoints({ name: kind, permission, source, tableFor, options, list }) {
  const schemas = importSchemas(options);
  const inWorker =
    (job) =>
    (ctx, { id, ...choices }) => {
      const upload = found(findUpload(ctx.db, { orgId: ctx.actor.orgId, id, kind }));
      return importJob(job)(ctx, { source, upload, choices });
    };
  const preview = inWorker('previewImport');

  function template({ actor }, { type }) {
    const fields = Object.values(tableFor(actor.org).fields).filter((field) => !field.isIssued);
    return templateOf({ fields }, kind, type);
  }

  return [
    {
      route: `POST /imports/${kind}`,
      schema: schemas.upload,
      uploadMegabytes: LIMITS.csvMegabytes,
      handle: async (ctx, { file, ...choices }) => preview(ctx, { ...choices, id: await keepUpload(ctx, kind, file) }),
    },
    { route: `POST /imports/${kind}/:id/preview`, schema: schemas.preview, handle: preview },
    { route: `POST /imports/${kind}/:id/apply`, schema: schemas.apply, handle: inWorker('applyImport') },
    {
      route: `GET /imports/${kind}/:id/bad-rows`,
      schema: schemas.preview,
      handle: async (ctx, input) => new Download(await inWorker('listBadRows')(ctx, input)),
    },
    { route: `GET /imports/${kind}/template`, schema: templateType, handle: template },
    list && {
      route: `GET /exports/${kind}`,
      schema: exportFormat,
      handle: async (ctx, { format: type }) => new Download(await importJob('exportAll')(ctx, { source, type })),
    },
  ]
    .filter(Boolean)
    .map((endpoint) => ({ ...endpoint, permission, transaction: false }));
}
