-- Derived from report_sales and the lines of approved orders, and rebuilt from them when it is empty.
-- A book is one distributor's sales: a file distributor's id, or a distributor organisation's.
CREATE TABLE sales_days (
  version INTEGER PRIMARY KEY AUTOINCREMENT, -- new with each write, so a copy in memory is good while it stands
  book_id TEXT NOT NULL,
  day TEXT NOT NULL,
  source INTEGER NOT NULL, -- a report's number, or 0 for orders
  entries BLOB NOT NULL,
  UNIQUE (book_id, day, source)
) STRICT;
CREATE INDEX sales_days_by_version ON sales_days (book_id, version);

-- Every figure starts from these, and in the table they lie behind each report's long preview.
CREATE INDEX published_sales_reports ON reports (org_id, publish_order, distributor_id, from_day, to_day, overlap)
WHERE kind = 'sales' AND state = 'published';
