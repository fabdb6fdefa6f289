import { setTimeout as pause } from 'node:timers/promises';
import { Problem } from '../../../domain/errors/index.js';
import { createTurns } from '../../db/turns.js';
import { expectedProblem } from '../../faults.js';
import { task } from '../../workers/pools.js';
import { purgeBatch } from './purge.js';
import * as queries from './queries.js';
import { withdrawReport } from './undoing.js';

const READ = task(import.meta.url, './reading.js', 'readReport');
const PUBLISH = task(import.meta.url, './publishing.js', 'publishRows');
const PREVIEW = task(import.meta.url, './preview.js', 'previewReport');
const BAD_ROWS = task(import.meta.url, './reading.js', 'listBadRows');
const UNDO = task(import.meta.url, './undoing.js', 'withdrawReport');
// Above this, work on a report would hold up the threads that answer everyone else.
const SMALL_REPORT_ROWS = 20_000;
const FEW_PRODUCTS = 5000;
const WAIT_FOR_SPACE_MS = 1000;
// A small report may be queued behind a large one, and its request must not time out meanwhile.
const WAIT_FOR_PUBLISHING_MS = 20_000;

const progress = new Map();
const unsavedFailures = new Map();
const publishingTurns = new Map();

export const progressOf = (report) => progress.get(report.id) ?? 0;

/** A report's `state` and `problem`, while a full disk keeps its failure from being saved. */
export const unsavedFailureOf = (id) => unsavedFailures.get(id);

const isSmall = (report) => report.rowCount + report.badRowCount <= SMALL_REPORT_ROWS;

const look = (ctx, target, report) =>
  isSmall(report) ? ctx.workers.read(ctx, target, report) : ctx.workers.job(ctx, target, report);

export const previewOf = (ctx, report) => look(ctx, PREVIEW, report);
export const badRowsOf = (ctx, report) => look(ctx, BAD_ROWS, report);

export function undo(ctx, report) {
  const changesMany = !isSmall(report) && (report.namesChains || report.preview?.products > FEW_PRODUCTS);
  return changesMany ? ctx.workers.job(ctx, UNDO, report) : withdrawReport(ctx, report);
}

const isUnfinished = ({ db }, report) => queries.listUnfinished(db).some(({ number }) => number === report.number);

async function giveUp({ db }, report, problem) {
  await purgeBatch(db, report);
  await db.write(() => queries.markFailed(db, report, problem));
}

async function giveUpOnceThereIsSpace(ctx, report, problem) {
  while (isUnfinished(ctx, report)) {
    await giveUp(ctx, report, problem).catch((error) => {
      if (expectedProblem(error)?.code !== 'storage_full') throw error;
      unsavedFailures.set(report.id, { state: 'failed', problem });
      return pause(WAIT_FOR_SPACE_MS, null, { ref: false });
    });
  }
}

/** Never rejects: nobody waits for a job, so its failure is kept in its report. */
async function runJob(ctx, report, work) {
  const logFault = (error) => ctx.log.error({ err: error, report: report.id }, 'report failed');
  async function fail(error) {
    if (!isUnfinished(ctx, report)) return;
    if (!expectedProblem(error)) logFault(error);
    await giveUpOnceThereIsSpace(ctx, report, expectedProblem(error) ?? new Problem('server_fault'));
  }
  await work((share) => progress.set(report.id, share))
    .catch(fail)
    .catch(logFault);
  progress.delete(report.id);
  unsavedFailures.delete(report.id);
}

export const startReading = (ctx, report) =>
  runJob(ctx, report, (onProgress) => ctx.workers.job(ctx, READ, report, onProgress));

/** An organisation publishes one report at a time, so that none builds on outlets or products that may be taken out. */
async function publishInTurn(ctx, report, choices) {
  if (!publishingTurns.has(report.orgId)) publishingTurns.set(report.orgId, createTurns());
  const endTurn = await publishingTurns.get(report.orgId)();
  await runJob(ctx, report, async (onProgress) => {
    // Even the clearing up after a failure can fail.
    const isLeftOver = ({ orgId, number }) => orgId === report.orgId && number !== report.number;
    for (const other of queries.listUnfinished(ctx.db).filter(isLeftOver)) await purgeBatch(ctx.db, other);
    await ctx.workers.job(ctx, PUBLISH, { report, choices }, onProgress);
    await ctx.media.remove(report.rowsKey);
  });
  endTurn();
}

/** Resolves once a small report counts, so that a script's next read includes it. A large one is not waited for. */
export async function startPublishing(ctx, report, choices) {
  const published = publishInTurn(ctx, report, choices);
  if (isSmall(report)) await Promise.race([published, pause(WAIT_FOR_PUBLISHING_MS, null, { ref: false })]);
}

export async function clearAbandoned(ctx) {
  for (const report of queries.listUnfinished(ctx.db)) await giveUp(ctx, report, new Problem('report_interrupted'));
}
