import { found, Problem } from '../../../domain/errors/index.js';
import { LIMITS } from '../../../domain/limits.js';
import { readTable } from '../../tables/read.js';
import { badRowsCsv, badRowsName, describeBadRow } from '../../tables/rows.js';
import { exportTable } from './export.js';
import { planImport } from './plan.js';
import { deleteUpload } from './queries.js';

const LISTED = { entries: 100, badRows: 100, totalsRows: 20 };

const loadKind = async ({ url, name }) => (await import(url))[name];

async function readUpload(ctx, { source, upload, choices }) {
  const kind = await loadKind(source);
  const table = { ...kind.tableFor(ctx.actor.org), mostRows: LIMITS.importRows };
  try {
    const read = await readTable({ path: ctx.media.pathOf(upload.fileKey), table, given: choices.format });
    return {
      ...read,
      kind,
      table,
      plan: () => planImport(ctx, kind, read.rows, { ...choices, format: read.findings.format }),
    };
  } catch (error) {
    // It has been imported since its row was looked at.
    throw error.code === 'ENOENT' ? new Problem('not_found') : error;
  }
}

async function readWhole(ctx, request) {
  const read = await readUpload(ctx, request);
  const obstacle = read.question ?? read.problem;
  if (obstacle) throw new Problem(obstacle.code, obstacle.details);
  return read;
}

const badIndexes = (faults) => [...faults.keys()].sort((a, b) => a - b);

function describeEntry({ row, title, detail, stored, given, changes }) {
  return { row, title, detail, changes: changes.map((field) => ({ field, from: stored?.[field], to: given[field] })) };
}

function describePlan(rows, { entries, counts, notes, faults }) {
  const list = (isWanted) => entries.filter(isWanted).slice(0, LISTED.entries).map(describeEntry);
  return {
    ...counts,
    notes,
    addedList: list((entry) => !entry.stored),
    changedList: list((entry) => entry.stored),
    badRowList: badIndexes(faults)
      .slice(0, LISTED.badRows)
      .map((index) => describeBadRow(rows, index, faults.get(index))),
    totalsRows: rows.totalsRows.slice(0, LISTED.totalsRows),
  };
}

/** A worker's job: how an upload reads, and what importing it would do. */
export async function previewImport(ctx, request) {
  const { table, findings, rows, plan, question = null, problem = null } = await readUpload(ctx, request);
  const { id, fileName } = request.upload;
  const fields = Object.fromEntries(Object.entries(table.fields).map(([name, { type }]) => [name, { type }]));
  const preview = rows ? describePlan(rows, plan()) : null;
  // An export or a template needs no check of its columns.
  const titles = Object.values(table.fields).map((field) => field.title);
  const isRead = ({ heading, samples }) =>
    samples.length === 0 || Object.values(findings.format.columns).includes(heading);
  const hasOwnHeadings = findings.headings.every((column) => titles.includes(column.heading) && isRead(column));
  const outline = { fields, required: table.required, main: table.main };
  return { id, fileName, ...findings, hasOwnHeadings, table: outline, question, problem, preview };
}

/** A worker's job. It matches and writes in one transaction, so that nothing added meanwhile is doubled. */
export async function applyImport(ctx, request) {
  const { upload, choices } = request;
  const { kind, plan } = await readWhole(ctx, request);
  const outcome = await ctx.db.write(() => {
    const { entries, counts } = plan();
    if (counts.badRows > 0 && !choices.skipBadRows) throw new Problem('bad_rows', { count: counts.badRows });
    found(deleteUpload(ctx.db, upload));
    kind.save(ctx, entries);
    return counts;
  });
  await ctx.media.remove(upload.fileKey);
  return outcome;
}

export async function listBadRows(ctx, request) {
  const { rows, plan } = await readWhole(ctx, request);
  const { faults } = plan();
  const body = badRowsCsv(rows, badIndexes(faults), (index) => faults.get(index));
  return { name: badRowsName(request.upload.fileName), body };
}

export async function exportAll(ctx, { source, type }) {
  const { name, tableFor, list } = await loadKind(source);
  const { org } = ctx.actor;
  const records = ctx.db.atomically(() => list(ctx));
  return exportTable({ table: tableFor(org), name, type, records, currency: org.currency });
}
