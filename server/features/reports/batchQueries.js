// The rows that publishing writes. `number` is the report's.

const SALE_COLUMNS = 6;

/** Takes many rows' values in one flat list, which binds several times faster than a row at a time by name. */
export function insertSales(db, values) {
  const rows = Array(values.length / SALE_COLUMNS).fill('(?, ?, ?, ?, ?, ?)');
  db.run(
    `INSERT INTO report_sales (report_number, row_number, day, outlet_number, product_number, qty) VALUES ${rows}`,
    values,
  );
}

export const insertStock = (db, level) => db.run('INSERT INTO report_stock VALUES (:number, :product, :qty)', level);

export const insertNamedOutlet = (db, params) =>
  db.run(
    `INSERT INTO report_outlets (report_number, outlet_number, first_day, closed, chain_id)
     VALUES (:number, :outlet, :firstDay, :closed, :chainId)
     ON CONFLICT DO UPDATE SET first_day = min(first_day, excluded.first_day), closed = excluded.closed,
                               chain_id = coalesce(excluded.chain_id, chain_id)`,
    params,
  );

export const describeOutlet = (db, outlet) =>
  db.run(
    `UPDATE outlets SET name = :name, address = :address, search_key = :searchKey, lat = :lat, lng = :lng,
                        updated_at = :updatedAt
     WHERE org_id = :orgId AND number = :number`,
    outlet,
  );

export const listChainIds = (db, { orgId }) => db.rows('SELECT id FROM chains WHERE org_id = :orgId', { orgId }).flat();

export const noteAddition = (db, { number }, entity, id) =>
  db.run('INSERT OR IGNORE INTO report_additions VALUES (:number, :entity, :id)', { number, entity, id });

/** Forgets some of a report's additions to the `entity` table, and gives their ids. */
export const takeAdditions = (db, { number }, entity, limit) =>
  db
    .rows('DELETE FROM report_additions WHERE report_number = :number AND entity = :entity RETURNING id LIMIT :limit', {
      number,
      entity,
      limit,
    })
    .flat();

export const deleteAdded = (db, { orgId }, entity, id) =>
  db.run(`DELETE FROM ${entity} WHERE org_id = :orgId AND id = :id`, { orgId, id });

export const deleteRows = (db, { number }, table, limit) =>
  db.run(`DELETE FROM ${table} WHERE report_number = :number LIMIT :limit`, { number, limit }).changes;
