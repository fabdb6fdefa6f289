import { MEGABYTE } from '../../domain/limits.js';

const BUDGET_BYTES = 128 * MEGABYTE;
const OVERHEAD_BYTES = 1500;

/**
 * Gives `remember(db, {key, stamp, load, bytesOf})`, which keeps what `load()` reads from the database for as long as
 * its `stamp` stays the same. After that `load` is handed what was kept, to build on but not to change. Past the budget,
 * what was used longest ago is dropped.
 */
export function createMemory(budgetBytes) {
  const kept = new Map();
  let keptBytes = 0;

  function forget(key) {
    keptBytes -= kept.get(key)?.bytes ?? 0;
    kept.delete(key);
  }

  return function remember(db, { key, stamp, load, bytesOf }) {
    // A connection that writes may see rows that are then rolled back, and their stamp would be used again.
    if (!db.readonly) return load();

    let copy = kept.get(key);
    if (!copy || copy.stamp !== stamp) {
      const value = load(copy?.value);
      copy = { stamp, value, bytes: OVERHEAD_BYTES + bytesOf(value) };
    }
    forget(key);
    kept.set(key, copy);
    keptBytes += copy.bytes;
    while (keptBytes > budgetBytes) forget(kept.keys().next().value);
    return copy.value;
  };
}

/** A thread's copies of stored sales, and the forecasts made from them, for all tenants together. */
export const remember = createMemory(BUDGET_BYTES);

/** A stamp for an organisation's records of one kind. A product also counts as changed when its stock moves. */
export const latestChange = (db, orgId, entity) =>
  db.value('SELECT max(seq) FROM changes WHERE org_id = :orgId AND entity = :entity', { orgId, entity });

export const bytesOfArrays = (record) =>
  Object.values(record).reduce((bytes, array) => bytes + (array.byteLength ?? 0), 0);
