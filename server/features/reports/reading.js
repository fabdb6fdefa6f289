import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { REPORT_TABLES } from '../../../domain/tables/reportTables.js';
import { readTable } from '../../tables/read.js';
import { badRowsCsv } from '../../tables/rows.js';
import { assess } from './assess.js';
import { contentsOf, loadContents, saveContents } from './contents.js';
import * as queries from './queries.js';

async function hashOf(path) {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(path)) hash.update(bytes);
  return hash.digest('hex');
}

/** A worker's job: reads an uploaded file, and leaves its report ready, failed or with a question. */
export async function readReport(ctx, report) {
  const { db, media } = ctx;
  const path = media.pathOf(report.fileKey);
  const { findings, rows, question, problem } = await readTable({
    path,
    table: REPORT_TABLES[report.kind],
    given: report.answers,
    remembered: queries.findFormat(db, report),
    onProgress: (share) => ctx.progress(0.9 * share),
  });

  const contents = rows && contentsOf(rows);
  const totals = rows && assess(ctx, { ...report, findings }, contents).totals;
  const outcome = {
    state: rows ? 'ready' : question ? 'needsInput' : 'failed',
    findings,
    problem: question ?? problem ?? null,
    fileHash: rows ? (report.fileHash ?? (await hashOf(path))) : null,
    rowsKey: rows ? await saveContents(ctx, contents) : null,
  };
  const { changes } = await db.write(() => {
    if (totals) queries.saveTotals(db, report, totals);
    return queries.markRead(db, report, outcome);
  });
  const wasDiscarded = changes === 0;
  if (wasDiscarded && outcome.rowsKey) await media.remove(outcome.rowsKey);
}

export function listBadRows(ctx, report) {
  const { rows, bad, faultOf } = assess(ctx, report, loadContents(ctx, report));
  return badRowsCsv(rows, bad, faultOf);
}
