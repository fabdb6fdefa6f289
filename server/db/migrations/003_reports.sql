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
  rows_key TEXT, -- the file as read, kept until it is published
  bad_rows_key TEXT, -- the download of the rows that publishing skipped
  answers TEXT NOT NULL DEFAULT '{}', -- JSON: what the user has said of its format
  code_choices TEXT NOT NULL DEFAULT '[]', -- JSON: what the user has decided about unknown item codes
  findings TEXT, -- JSON: its headings, sheets and format
  problem TEXT, -- JSON: the question that it waits on, or why it failed
  preview TEXT, -- JSON: as it was when published
  row_count INTEGER NOT NULL DEFAULT 0,
  bad_row_count INTEGER NOT NULL DEFAULT 0,
  qty INTEGER NOT NULL DEFAULT 0,
  from_day TEXT, -- before publishing, set only if the user chose the range
  to_day TEXT,
  overlap TEXT CHECK (overlap IN ('replace', 'add')),
  names_chains INTEGER NOT NULL DEFAULT 0 CHECK (names_chains IN (0, 1)),
  publish_order INTEGER, -- among its distributor's reports
  uploaded_by TEXT NOT NULL REFERENCES people,
  uploaded_at TEXT NOT NULL,
  published_at TEXT,
  undone_by TEXT REFERENCES people,
  undone_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, distributor_id) REFERENCES file_distributors
) STRICT;
CREATE INDEX reports_by_distributor ON reports (org_id, distributor_id, state);
CREATE INDEX reports_with_chains ON reports (org_id, distributor_id, kind, publish_order DESC) WHERE names_chains;
CREATE INDEX unfinished_reports ON reports (state) WHERE state IN ('reading', 'publishing');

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
  chain_id TEXT,
  chain_by_hand TEXT, -- the chain that someone had set, and that this list overrode
  PRIMARY KEY (report_number, outlet_number)
) STRICT, WITHOUT ROWID;

-- A stock report gives the levels on its to_day.
CREATE TABLE report_stock (
  report_number INTEGER NOT NULL REFERENCES reports,
  product_number INTEGER NOT NULL,
  qty INTEGER NOT NULL,
  PRIMARY KEY (report_number, product_number)
) STRICT, WITHOUT ROWID;

-- What publishing a report has added to the catalogue, so that it can be taken out if publishing does not finish.
CREATE TABLE report_additions (
  report_number INTEGER NOT NULL REFERENCES reports,
  entity TEXT NOT NULL CHECK (entity IN ('outlets', 'chains', 'products')),
  id TEXT NOT NULL,
  PRIMARY KEY (report_number, entity, id)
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
