const TABLES = { plans: 'production_plans', stocks: 'opening_stocks' };

export const listPlans = (db, { orgId, from = '0000-01', to = '9999-12' }) =>
  db.all(
    `SELECT product_id, month, qty, forecast FROM production_plans
     WHERE org_id = :orgId AND month BETWEEN :from AND :to AND qty IS NOT NULL ORDER BY month`,
    { orgId, from, to },
  );

export const firstPlannedMonth = (db, orgId) =>
  db.value('SELECT min(month) FROM production_plans WHERE org_id = :orgId AND qty IS NOT NULL', { orgId });

/** Each product's newest opening stock of a period, unless that one was cleared. */
export const listLatestStocks = (db, params) =>
  db.all(
    `SELECT * FROM (SELECT product_id, max(month) AS month, qty FROM opening_stocks
                    WHERE org_id = :orgId AND month BETWEEN :from AND :to GROUP BY product_id)
     WHERE qty IS NOT NULL`,
    params,
  );

export const findFigure = (db, kind, params) =>
  db.get(
    `SELECT qty, name, email, updated_at FROM ${TABLES[kind]} JOIN people ON people.id = updated_by
     WHERE org_id = :orgId AND product_id = :productId AND month = :month`,
    params,
  );

const STORE = {
  plans: `INSERT INTO production_plans (org_id, product_id, month, qty, forecast, updated_by, updated_at)
          VALUES (:orgId, :productId, :month, :qty, :forecast, :updatedBy, :updatedAt)
          ON CONFLICT DO UPDATE SET qty = :qty, forecast = coalesce(:forecast, forecast),
                                    updated_by = :updatedBy, updated_at = :updatedAt`,
  stocks: `INSERT OR REPLACE INTO opening_stocks (org_id, product_id, month, qty, updated_by, updated_at)
           VALUES (:orgId, :productId, :month, :qty, :updatedBy, :updatedAt)`,
};

export const storeFigure = (db, kind, figure) => db.run(STORE[kind], figure);
