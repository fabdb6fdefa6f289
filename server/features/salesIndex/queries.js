export const readEntries = (db, key) =>
  db.value('SELECT entries FROM sales_days WHERE book_id = :bookId AND day = :day AND source = :source', key);

export const writeEntries = (db, params) =>
  db.run('REPLACE INTO sales_days (book_id, day, source, entries) VALUES (:bookId, :day, :source, :entries)', params);

export const deleteSource = (db, params) =>
  db.run('DELETE FROM sales_days WHERE book_id = :bookId AND source = :source', params);

export const listDays = (db, params) =>
  db.all(
    'SELECT version, day, source FROM sales_days WHERE book_id = :bookId AND day BETWEEN :fromDay AND :toDay ORDER BY day',
    params,
  );

export const latestVersion = (db, bookId) =>
  db.value('SELECT coalesce(max(version), 0) FROM sales_days WHERE book_id = :bookId', { bookId });

export const firstDayWrittenSince = (db, params) =>
  db.value(
    'SELECT min(day) FROM sales_days INDEXED BY sales_days_by_version WHERE book_id = :bookId AND version > :version',
    params,
  );

export const readVersion = (db, version) =>
  db.value('SELECT entries FROM sales_days WHERE version = :version', { version });

export const isEmpty = (db) => !db.value('SELECT 1 FROM sales_days LIMIT 1');

export const deleteAll = (db) => db.run('DELETE FROM sales_days');

export const listSources = (db) =>
  db.all(
    `SELECT distributor_id AS book_id, number AS source FROM reports WHERE kind = 'sales' AND state = 'published'
     UNION ALL SELECT id, 0 FROM organisations WHERE kind = 'distributor'`,
  );

export const reportSalesByDay = (db, source) =>
  db.rows(
    `SELECT day, json_group_array(json_array(outlet_number, product_number, qty))
     FROM report_sales WHERE report_number = :source GROUP BY day`,
    { source },
  );

export const orderSalesByDay = (db, orgId) =>
  db.rows(
    `SELECT o.sale_day, json_group_array(json_array(t.number, p.number, l.qty))
     FROM orders o
     JOIN outlets t ON t.org_id = o.org_id AND t.id = o.outlet_id
     JOIN order_lines l ON l.org_id = o.org_id AND l.order_id = o.id
     JOIN products p ON p.org_id = o.org_id AND p.id = l.product_id
     WHERE o.org_id = :orgId AND o.state IN ('approved', 'delivered') GROUP BY o.sale_day`,
    { orgId },
  );
