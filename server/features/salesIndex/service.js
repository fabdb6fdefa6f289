import * as queries from './queries.js';

// One BLOB for each book, day and source holds its sales as 32-bit triples: outlet number, product number, quantity.

export const ENTRY_LENGTH = 3;
export const ORDERS_SOURCE = 0;

export {
  deleteSource as dropSales,
  firstDayWrittenSince,
  latestVersion as latestSalesVersion,
  listDays as listSalesDays,
} from './queries.js';

/** Adds flat triples to `{bookId, day, source}`. Call it in the transaction that writes their rows. */
export function appendSales(db, key, triples) {
  const added = Buffer.from(Int32Array.from(triples).buffer);
  const stored = queries.readEntries(db, key);
  queries.writeEntries(db, { ...key, entries: stored ? Buffer.concat([stored, added]) : added });
}

export function readSales(db, version) {
  const { buffer, byteOffset, byteLength } = queries.readVersion(db, version);
  return new Int32Array(buffer, byteOffset, byteLength / Int32Array.BYTES_PER_ELEMENT);
}

export function rebuildSalesIndex(db) {
  queries.deleteAll(db);
  for (const { bookId, source } of queries.listSources(db)) {
    const days = source === ORDERS_SOURCE ? queries.orderSalesByDay(db, bookId) : queries.reportSalesByDay(db, source);
    for (const [day, triples] of days) appendSales(db, { bookId, day, source }, JSON.parse(triples).flat());
  }
}

export async function rebuildIfEmpty({ db }) {
  if (queries.isEmpty(db)) await db.write(() => rebuildSalesIndex(db));
}
