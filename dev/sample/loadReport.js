import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import {
  changeRange,
  chooseCodes,
  getReport,
  publishReport,
  uploadReport,
} from '../../server/features/reports/service.js';

// Slow enough, in the end, to stay under the limit of requests a minute.
const LONGEST_PAUSE_MS = 80;

/** Calls `fetchReport` until the report is no longer being read or published. */
export async function untilSettled(fetchReport) {
  for (let waited = 5; ; waited = Math.min(waited * 1.5, LONGEST_PAUSE_MS)) {
    await pause(waited);
    const report = await fetchReport();
    if (!['reading', 'publishing'].includes(report.state)) return report;
  }
}

/**
 * Uploads and publishes a file as the analyst of `ctx`, adding the unknown products that `codes` does not settle.
 * `range` is `{fromDay, toDay}`.
 */
export async function loadReport(
  ctx,
  { distributorId, kind = 'sales', name, text, format = {}, range, codes, ...choices },
) {
  const file = { name, path: path.join(ctx.media.incomingDir, randomUUID()) };
  await writeFile(file.path, text);
  const { id } = await uploadReport(ctx, { distributorId, kind, format, file });

  async function reach(state) {
    const report = await untilSettled(() => getReport(ctx, { id }));
    if (report.state !== state) throw new Error(`${name} is not ${state}: ${report.message}`);
    return report;
  }
  await reach('ready');
  if (range) await ctx.db.write(() => changeRange(ctx, { id, ...range }));
  if (codes) await ctx.db.write(() => chooseCodes(ctx, { id, codes }));
  await publishReport(ctx, { id, addUnknownProducts: true, ...choices });
  return reach('published');
}
