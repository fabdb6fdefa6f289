import { setImmediate as letOthersRun } from 'node:timers/promises';
import { dropSales } from '../salesIndex/service.js';
import { deleteAdded, deleteRows, takeAdditions } from './batchQueries.js';

const ROWS_A_TURN = 10_000;
const ADDITIONS_A_TURN = 200;

async function untilNoneLeft(db, removeSome) {
  while ((await db.write(removeSome)) > 0) await letOthersRun();
}

function removeAdditions(db, report, entity) {
  const ids = takeAdditions(db, report, entity, ADDITIONS_A_TURN);
  for (const id of ids) {
    try {
      deleteAdded(db, report, entity, id);
    } catch (error) {
      // Someone has put it to use meanwhile, so it stays.
      if (error.code !== 'SQLITE_CONSTRAINT_FOREIGNKEY') throw error;
    }
  }
  return ids.length;
}

/** Takes out all that an unfinished publishing wrote. If this is cut short too, running it again finishes the job. */
export async function purgeBatch(db, report) {
  for (const entity of ['products', 'outlets', 'chains']) {
    await untilNoneLeft(db, () => removeAdditions(db, report, entity));
  }
  for (const table of ['report_sales', 'report_outlets', 'report_stock']) {
    await untilNoneLeft(db, () => deleteRows(db, report, table, ROWS_A_TURN));
  }
  await db.write(() => dropSales(db, { bookId: report.distributorId, source: report.number }));
}
