import { OUTLET_IN_SIGHT, PRODUCT_WITHDRAWN } from '../catalogue/service.js';

const JSON_FIELDS = ['answers', 'codeChoices', 'findings', 'problem', 'preview'];

const SUMMARY = `r.number, r.id, r.distributor_id, d.name AS distributor_name, d.end_month, r.kind, r.state,
  r.file_name, uploader.name AS uploaded_by, r.uploaded_at, r.published_at, r.undone_at, undoer.name AS undone_by,
  r.from_day, r.to_day, r.overlap, r.row_count AS rows, r.bad_row_count AS bad_rows, r.qty
  FROM reports r
  JOIN file_distributors d ON d.org_id = r.org_id AND d.id = r.distributor_id
  JOIN people uploader ON uploader.id = r.uploaded_by
  LEFT JOIN people undoer ON undoer.id = r.undone_by`;

const FILTER = `r.org_id = :orgId AND r.distributor_id = coalesce(:distributorId, r.distributor_id)
  AND r.kind = coalesce(:kind, r.kind)`;

export const findDistributor = (db, params) =>
  db.get('SELECT end_month FROM file_distributors WHERE org_id = :orgId AND id = :distributorId', params);

export function findReport(db, orgId, id) {
  const report = db.get('SELECT * FROM reports WHERE org_id = :orgId AND id = :id', { orgId, id });
  if (report) for (const field of JSON_FIELDS) report[field] = JSON.parse(report[field]);
  return report;
}

export const findSummary = (db, { number }) => db.get(`SELECT ${SUMMARY} WHERE r.number = :number`, { number });

export const listSummaries = (db, filter) =>
  db.all(`SELECT ${SUMMARY} WHERE ${FILTER} ORDER BY r.number DESC LIMIT :limit`, filter);

export const countReports = (db, filter) => db.value(`SELECT count(*) FROM reports r WHERE ${FILTER}`, filter);

export const listPublished = (db, report) =>
  db.all(
    `SELECT number, id, file_name, file_hash, findings ->> '$.format.sheet' AS sheet, from_day, to_day, overlap,
            published_at
     FROM reports WHERE org_id = :orgId AND distributor_id = :distributorId AND kind = :kind AND state = 'published'
     ORDER BY publish_order`,
    report,
  );

export const listMonthTotals = (db, { number }) =>
  JSON.parse(db.value(`SELECT preview -> '$.monthTotals' FROM reports WHERE number = :number`, { number }) ?? '[]');

export const listUnfinished = (db) =>
  db.all(`SELECT number, org_id, distributor_id, state FROM reports WHERE state IN ('reading', 'publishing')`);

export const insertReport = (db, report) =>
  db.run(
    `INSERT INTO reports (org_id, id, distributor_id, kind, state, file_name, file_key, answers, uploaded_by, uploaded_at)
     VALUES (:orgId, :id, :distributorId, :kind, 'reading', :fileName, :fileKey, :answers, :uploadedBy, :uploadedAt)`,
    { ...report, answers: JSON.stringify(report.answers) },
  );

export const deleteReport = (db, { number }) => db.run('DELETE FROM reports WHERE number = :number', { number });

export const markReading = (db, { number }, answers) =>
  db.run(
    `UPDATE reports SET state = 'reading', answers = :answers, problem = NULL, rows_key = NULL, from_day = NULL,
                        to_day = NULL, row_count = 0, bad_row_count = 0, qty = 0
     WHERE number = :number`,
    { number, answers: JSON.stringify(answers) },
  );

export const markRead = (db, { number }, { findings, problem, ...outcome }) =>
  db.run(
    `UPDATE reports SET state = :state, findings = :findings, problem = :problem, file_hash = :fileHash, rows_key = :rowsKey
     WHERE number = :number`,
    { ...outcome, number, findings: JSON.stringify(findings), problem: JSON.stringify(problem) },
  );

export const saveTotals = (db, { number }, { rows, badRows, qty }) =>
  db.run('UPDATE reports SET row_count = :rows, bad_row_count = :badRows, qty = :qty WHERE number = :number', {
    number,
    rows,
    badRows,
    qty,
  });

export const markFailed = (db, { number }, problem) =>
  db.run(
    `UPDATE reports SET state = 'failed', problem = :problem WHERE number = :number AND state IN ('reading', 'publishing')`,
    { number, problem: JSON.stringify(problem) },
  );

export const markPublishing = (db, { number }) =>
  db.run(`UPDATE reports SET state = 'publishing' WHERE number = :number`, { number });

export const markPublished = (db, report, { preview, ...outcome }) =>
  db.run(
    `UPDATE reports SET state = 'published', from_day = :fromDay, to_day = :toDay, overlap = :overlap, preview = :preview,
       rows_key = NULL, bad_rows_key = :badRowsKey, published_at = :publishedAt, names_chains = :chains > 0,
       publish_order = (SELECT coalesce(max(publish_order), 0) + 1 FROM reports
                        WHERE org_id = :orgId AND distributor_id = :distributorId)
     WHERE number = :number`,
    { ...report, ...outcome, chains: preview.chains, preview: JSON.stringify(preview) },
  );

export const markUndone = (db, params) =>
  db.run(
    `UPDATE reports SET state = 'undone', undone_by = :personId, undone_at = :at
     WHERE number = :number AND state = 'published'`,
    params,
  );

export const saveRange = (db, params) =>
  db.run('UPDATE reports SET from_day = :fromDay, to_day = :toDay WHERE number = :number', params);

export const saveCodeChoices = (db, { number }, choices) =>
  db.run('UPDATE reports SET code_choices = :json WHERE number = :number', { number, json: JSON.stringify(choices) });

export function findFormat(db, report) {
  const sql =
    'SELECT format FROM report_formats WHERE org_id = :orgId AND distributor_id = :distributorId AND kind = :kind';
  return JSON.parse(db.value(sql, report) ?? '{}');
}

export const saveFormat = (db, report, format) =>
  db.run(
    'REPLACE INTO report_formats (org_id, distributor_id, kind, format) VALUES (:orgId, :distributorId, :kind, :format)',
    { ...report, format: JSON.stringify(format) },
  );

export const listItemCodes = (db, report) =>
  db.rows(
    'SELECT code_key, product_id FROM item_codes WHERE org_id = :orgId AND distributor_id = :distributorId',
    report,
  );

export const saveItemCode = (db, params) =>
  db.run(
    `REPLACE INTO item_codes (org_id, distributor_id, code_key, code, product_id)
     VALUES (:orgId, :distributorId, :key, :code, :productId)`,
    params,
  );

export const listProducts = (db, { orgId }) =>
  db.all(
    `SELECT id, number, sku, sku_key, name, barcode_key, units_per_case FROM products
     WHERE org_id = :orgId AND NOT ${PRODUCT_WITHDRAWN}`,
    { orgId },
  );

// Worked out once for a statement, which spares most distributors a look through their reports for each outlet.
const HAS_UNDONE = `EXISTS (
  SELECT 1 FROM reports WHERE org_id = :orgId AND distributor_id = :distributorId AND state = 'undone')`;

export const listOutlets = (db, report) =>
  db.all(
    `SELECT number, code, name, address, lat, lng, iif(${HAS_UNDONE}, NOT ${OUTLET_IN_SIGHT}, 0) AS hidden FROM outlets
     WHERE org_id = :orgId AND distributor_id = :distributorId ORDER BY number`,
    report,
  );
