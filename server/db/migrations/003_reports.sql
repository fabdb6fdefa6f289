-- A file from a file distributor. Its rows count only while its state is 'published'.
CREATE TABLE reports (
  number INTEGER PRIMARY KEY AUTOINCREMENT, -- a short key for its millions of rows
  org_id TEXT NOT NULL,
  id TEXT NOT NULL,
  distributor_id TEXT NOT NULL,
  kind TEXT NOT NULL DEFAULT 'sales' CHECK (kind IN ('sales', 'stock', 'outlets')),
  state TEXT NOT NULL CHECK (state IN ('reading', 'needsInput', 'ready', 'publishing', 'published', 'undone', 'failed')),
  file_name TEXT NOT NULL,
  file_key TEXT NOT NULL,
  file_hash TEXT,
  format TEXT NOT NULL DEFAULT '{}', -- JSON
  preview TEXT, -- JSON
  from_day TEXT,
  to_day TEXT,
  overlap TEXT CHECK (overlap IN ('replace', 'add')),
  publish_order INTEGER, -- among its distributor's reports
  uploaded_by TEXT NOT NULL REFERENCES people,
  uploaded_at TEXT NOT NULL,
  published_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, distributor_id) REFERENCES file_distributors
) STRICT;
CREATE INDEX reports_by_distributor ON reports (org_id, distributor_id, state);

-- Outlet and product numbers are those of the report's organisation.
CREATE TABLE report_sales (
  report_number INTEGER NOT NULL REFERENCES reports,
  row_number INTEGER NOT NULL,
  day TEXT NOT NULL,
  outlet_number INTEGER NOT NULL,
  product_number INTEGER NOT NULL,
  qty INTEGER NOT NULL,
  PRIMARY KEY (report_number, row_number)
) STRICT, WITHOUT ROWID;

-- The outlets that a report names: a sales report with the first day it does, an outlet list with their state.
CREATE TABLE report_outlets (
  report_number INTEGER NOT NULL REFERENCES reports,
  outlet_number INTEGER NOT NULL,
  first_day TEXT,
  closed INTEGER CHECK (closed IN (0, 1)),
  PRIMARY KEY (report_number, outlet_number)
) STRICT, WITHOUT ROWID;

-- A stock report gives the levels on its to_day.
CREATE TABLE report_stock (
  report_number INTEGER NOT NULL REFERENCES reports,
  product_number INTEGER NOT NULL,
  qty INTEGER NOT NULL,
  PRIMARY KEY (report_number, product_number)
) STRICT, WITHOUT ROWID;

CREATE TABLE report_formats (
  org_id TEXT NOT NULL,
  distributor_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  format TEXT NOT NULL, -- JSON
  PRIMARY KEY (org_id, distributor_id, kind),
  FOREIGN KEY (org_id, distributor_id) REFERENCES file_distributors
) STRICT;

-- A distributor's own item codes. One with no product is another supplier's, and is ignored.
CREATE TABLE item_codes (
  org_id TEXT NOT NULL,
  distributor_id TEXT NOT NULL,
  code_key TEXT NOT NULL,
  code TEXT NOT NULL,
  product_id TEXT,
  PRIMARY KEY (org_id, distributor_id, code_key),
  FOREIGN KEY (org_id, distributor_id) REFERENCES file_distributors,
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT;
