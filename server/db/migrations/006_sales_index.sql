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
