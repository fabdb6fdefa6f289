import { readFile } from 'node:fs/promises';
import { found } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import { COMPANY_FIELDS } from '../../../domain/schemas/company.js';
import { Download } from '../../http/download.js';
import { cleanLogo } from '../photos/service.js';
import * as queries from './queries.js';

export function readCompanyDetails({ db, actor }) {
  const details = queries.findDetails(db, actor.orgId);
  return { ...details, complete: COMPANY_FIELDS.every((field) => nameKey(details[field])) };
}

export function saveCompanyDetails(ctx, details) {
  queries.updateDetails(ctx.db, { ...details, orgId: ctx.actor.orgId });
  return readCompanyDetails(ctx);
}

// The logo is a file as well as a row, so these take their own turn to write.

function setLogo(ctx, logoKey) {
  return ctx.db.write(() => {
    // The old file stays, as a document that was approved with it may not be printed yet.
    queries.updateLogo(ctx.db, { orgId: ctx.actor.orgId, logoKey });
    return readCompanyDetails(ctx);
  });
}

export async function saveLogo(ctx, bytes) {
  return setLogo(ctx, await ctx.media.save(ctx.actor.orgId, await cleanLogo(bytes)));
}

export const uploadLogo = async (ctx, { file }) => saveLogo(ctx, await readFile(file.path));

export const removeLogo = (ctx) => setLogo(ctx, null);

export function downloadLogo(ctx) {
  return new Download({ name: 'logo.png', path: ctx.media.pathOf(found(readCompanyDetails(ctx).logoKey)) });
}
