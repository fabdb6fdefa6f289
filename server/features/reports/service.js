import { randomUUID } from 'node:crypto';
import { found, Problem } from '../../../domain/errors/index.js';
import { indexBy } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { Download } from '../../http/download.js';
import { badRowsName } from '../../tables/rows.js';
import { todayOf } from '../../today.js';
import { badRowsOf, previewOf, progressOf, startPublishing, startReading, undo, unsavedFailureOf } from './jobs.js';
import { checkChoices } from './preview.js';
import * as queries from './queries.js';
import { withStandings } from './standing.js';

export { clearAbandoned } from './jobs.js';

const WAITING = ['needsInput', 'ready', 'failed'];

const ownReport = ({ db, actor }, id) => found(queries.findReport(db, actor.orgId, id));

function reportIn(ctx, id, states, refusal) {
  const report = ownReport(ctx, id);
  if (!states.includes(report.state)) throw new Problem(unsavedFailureOf(id) ? 'storage_full' : refusal);
  return report;
}

const readyReport = (ctx, id) => reportIn(ctx, id, ['ready'], 'report_not_ready');

export async function uploadReport(ctx, { distributorId, kind, format, file }) {
  const { db, media, actor, now } = ctx;
  const { orgId, personId } = actor;
  found(queries.findDistributor(db, { orgId, distributorId }));
  const id = randomUUID();
  const upload = { fileName: file.name || 'report', uploadedBy: personId, uploadedAt: now.toISOString() };
  const fileKey = await media.keep(orgId, file.path);
  try {
    await db.write(() => {
      found(queries.findDistributor(db, { orgId, distributorId }));
      queries.insertReport(db, { ...upload, orgId, id, distributorId, kind, fileKey, answers: format });
    });
  } catch (error) {
    await media.remove(fileKey);
    throw error;
  }
  startReading(ctx, ownReport(ctx, id));
  return { id };
}

export function listReports(ctx, { distributorId = null, kind = null, limit }) {
  const { db, actor } = ctx;
  const filter = { orgId: actor.orgId, distributorId, kind, limit };
  if (distributorId) found(queries.findDistributor(db, filter));
  return { reports: withStandings(ctx, queries.listSummaries(db, filter)), total: queries.countReports(db, filter) };
}

function describeReport(ctx, report) {
  const { state, problem, findings, answers, preview } = report;
  return {
    ...withStandings(ctx, [queries.findSummary(ctx.db, report)])[0],
    state,
    ...(findings ?? {
      fileType: null,
      sheets: [],
      headings: [],
      format: { columns: {}, ...answers },
      remembered: false,
    }),
    progress: ['reading', 'publishing'].includes(state) ? progressOf(report) : null,
    message: problem?.message ?? null,
    question: state === 'needsInput' ? problem : null,
    problem: state === 'failed' ? problem : null,
    preview,
  };
}

/** A ready report's preview is worked out each time, since the catalogue and what is published change under it. */
export async function getReport(ctx, { id }) {
  const [report, description] = ctx.db.atomically(() => {
    const current = { ...ownReport(ctx, id), ...unsavedFailureOf(id) };
    return [current, describeReport(ctx, current)];
  });
  if (report.state !== 'ready') return description;
  try {
    return { ...description, ...(await previewOf(ctx, report)) };
  } catch (error) {
    if (ownReport(ctx, id).rowsKey === report.rowsKey) throw error;
    return getReport(ctx, { id });
  }
}

export async function changeFormat(ctx, { id, ...format }) {
  const { rowsKey } = await ctx.db.write(() => {
    const report = reportIn(ctx, id, WAITING, 'report_locked');
    // Another sheet or encoding has other headings.
    const isNewSource = ['sheet', 'encoding'].some(
      (key) => format[key] && format[key] !== report.findings?.format[key],
    );
    const keepsColumns = !isNewSource || !report.findings?.headings.length;
    const reused = ([, heading]) => heading && Object.values(format.columns ?? {}).includes(heading);
    const earlier = Object.entries((keepsColumns && report.answers.columns) || {}).filter((entry) => !reused(entry));
    const columns = { ...Object.fromEntries(earlier), ...format.columns };
    const measures = { ...report.answers.measures, ...format.measures };
    queries.markReading(ctx.db, report, { ...report.answers, ...format, columns, measures });
    return report;
  });
  startReading(ctx, ownReport(ctx, id));
  if (rowsKey) await ctx.media.remove(rowsKey);
  return { id };
}

export function changeRange(ctx, { id, fromDay, toDay }) {
  const { number, kind } = readyReport(ctx, id);
  if (toDay > todayOf(ctx)) throw new Problem('range_in_future');
  if (kind === 'outlets') throw new Problem('list_has_no_range');
  queries.saveRange(ctx.db, { number, fromDay: kind === 'stock' ? toDay : fromDay, toDay });
  return { id };
}

export function chooseCodes(ctx, { id, codes }) {
  const report = readyReport(ctx, id);
  const productIds = new Set(queries.listProducts(ctx.db, report).map((product) => product.id));
  for (const { action, productId } of codes) if (action === 'match') found(productIds.has(productId));
  const choices = indexBy([...report.codeChoices, ...codes], (choice) => nameKey(choice.code));
  const decided = [...choices.values()].filter((choice) => choice.action);
  queries.saveCodeChoices(ctx.db, report, decided);
  return { id };
}

export async function publishReport(ctx, { id, ...choices }) {
  checkChoices(await previewOf(ctx, readyReport(ctx, id)), choices);
  const report = await ctx.db.write(() => {
    const stillReady = readyReport(ctx, id);
    queries.markPublishing(ctx.db, stillReady);
    return stillReady;
  });
  await startPublishing(ctx, report, choices);
  return { id };
}

export async function undoReport(ctx, { id }) {
  await undo(ctx, ownReport(ctx, id));
  return { id };
}

export async function discardReport(ctx, { id }) {
  const { fileKey, rowsKey } = await ctx.db.write(() => {
    const report = reportIn(ctx, id, ['reading', ...WAITING], 'report_locked');
    queries.deleteReport(ctx.db, report);
    return report;
  });
  await Promise.all([fileKey, rowsKey].filter(Boolean).map(ctx.media.remove));
}

export function downloadOriginal(ctx, { id }) {
  const { fileName, fileKey } = ownReport(ctx, id);
  return new Download({ name: fileName, path: ctx.media.pathOf(fileKey) });
}

export async function downloadBadRows(ctx, { id }) {
  const report = ownReport(ctx, id);
  const name = badRowsName(report.fileName);
  if (report.state === 'ready') return new Download({ name, body: await badRowsOf(ctx, report) });
  return new Download({ name, path: ctx.media.pathOf(found(report.badRowsKey)) });
}
