import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../../../server/db/connection.js';
import { DATABASE_FILE } from '../../../server/services.js';

const FILE_KEY = /[\w-]+\/[\da-f]{2}\/[\da-f-]{36}/g;

// Found by their shape in every text column, so that one which the backup does not know of is found too.
function filesNamedIn(db) {
  const columns = db.rows(`SELECT t.name, c.name FROM sqlite_schema t, pragma_table_info(t.name) c
                           WHERE t.type = 'table' AND c.type = 'TEXT'`);
  return columns.flatMap(([table, column]) =>
    db
      .rows(`SELECT "${column}" FROM "${table}" WHERE "${column}" GLOB '*/??/*'`)
      .flatMap(([text]) => text.match(FILE_KEY) ?? [])
      .map((key) => ({ table, column, key })),
  );
}

const SUMS_AGREE = `SELECT
  (SELECT count(*) = coalesce(max(number), 0) FROM order_documents) AS numbers_have_no_gaps,
  (SELECT total(qty) FROM promised_stock) = 4 * approved AS stock_is_promised,
  (SELECT total(length(entries)) / 12 FROM sales_days) = 2 * approved + (SELECT count(*) FROM report_sales) AS sales_are_indexed
  FROM (SELECT count(*) AS approved FROM orders WHERE state = 'approved')`;

/**
 * Asserts that a data folder on which a server has started holds all of each acknowledged write, all or none of each
 * other one, and every file that it names. Gives those files as `{table, column, key}`.
 */
export function audit(dataDir, writes) {
  const db = openDatabase(path.join(dataDir, DATABASE_FILE), { readonly: true });
  try {
    for (const { kind, sql, params, whole, acknowledged } of writes) {
      const rows = db.value(sql, params);
      assert.ok(rows === whole || (rows === 0 && !acknowledged), `${rows} of ${whole} rows of ${kind}`);
    }
    assert.deepEqual(db.get(SUMS_AGREE), { numbersHaveNoGaps: 1, stockIsPromised: 1, salesAreIndexed: 1 });
    assert.equal(db.value("SELECT count(*) FROM reports WHERE state IN ('reading', 'publishing')"), 0);
    assert.deepEqual([db.value('PRAGMA quick_check'), db.rows('PRAGMA foreign_key_check')], ['ok', []]);
    const files = filesNamedIn(db);
    for (const { key } of files) assert.ok(statSync(path.join(dataDir, 'media', key)).size > 0, key);
    return files;
  } finally {
    db.close();
  }
}
