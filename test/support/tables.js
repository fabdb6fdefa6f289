import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPORT_TABLES } from '../../domain/tables/reportTables.js';
import { readTable } from '../../server/tables/read.js';
import { faultAt, valueAt } from '../../server/tables/rows.js';
import { temporaryFolder } from './server.js';

/** Reads text or bytes as a kind of report, and adds its good `records` and its `faults` as `[row, code]`. */
export async function readContent(content, { kind = 'sales', ...options } = {}) {
  const folder = temporaryFolder();
  const file = path.join(folder, 'table');
  writeFileSync(file, content);
  const result = await readTable({ path: file, table: REPORT_TABLES[kind], ...options });
  rmSync(folder, { recursive: true });

  const { rows } = result;
  const indexes = [...(rows?.rowNumbers.keys() ?? [])];
  const recordAt = (index) =>
    Object.fromEntries(Object.keys(rows.columns).map((name) => [name, valueAt(rows, name, index)]));
  return {
    ...result,
    records: indexes.filter((index) => !rows.faulty[index]).map(recordAt),
    faults: indexes
      .filter((index) => rows.faulty[index])
      .map((index) => [rows.rowNumbers[index], faultAt(rows, index).code]),
  };
}
