CREATE TABLE route_plans (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  agent_id TEXT NOT NULL REFERENCES people,
  date TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, date, agent_id)
) STRICT;
CREATE INDEX route_plans_by_agent ON route_plans (org_id, agent_id, date, id);

CREATE TABLE route_stops (
  org_id TEXT NOT NULL,
  route_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  outlet_id TEXT NOT NULL,
  PRIMARY KEY (org_id, route_id, position),
  FOREIGN KEY (org_id, route_id) REFERENCES route_plans ON DELETE CASCADE,
  FOREIGN KEY (org_id, outlet_id) REFERENCES outlets
) STRICT, WITHOUT ROWID;

CREATE INDEX outlets_for_routes ON outlets (org_id, search_key, chain_id)
WHERE closed_on IS NULL AND distributor_id IS NULL;

CREATE TABLE visits (
  org_id TEXT NOT NULL,
  id TEXT NOT NULL,
  agent_id TEXT NOT NULL REFERENCES people,
  outlet_id TEXT NOT NULL,
  date TEXT NOT NULL, -- in the organisation's time zone
  status TEXT NOT NULL CHECK (status IN ('planned', 'inProgress', 'done', 'skipped')),
  check_in_at TEXT,
  check_in_lat REAL,
  check_in_lng REAL,
  distance_m REAL,
  no_gps INTEGER NOT NULL DEFAULT 0 CHECK (no_gps IN (0, 1)),
  offsite_reason TEXT,
  skip_reason TEXT,
  notes TEXT NOT NULL DEFAULT '',
  check_out_at TEXT,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, outlet_id) REFERENCES outlets
) STRICT;
CREATE UNIQUE INDEX one_visit_in_progress ON visits (org_id, agent_id) WHERE status = 'inProgress';
CREATE INDEX visits_by_date ON visits (org_id, date, agent_id);

CREATE TABLE orders (
  org_id TEXT NOT NULL,
  id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  outlet_id TEXT NOT NULL,
  agent_id TEXT NOT NULL REFERENCES people,
  state TEXT NOT NULL CHECK (state IN ('draft', 'submitted', 'approved', 'rejected', 'delivered')),
  total INTEGER NOT NULL,
  reject_reason TEXT,
  submitted_at TEXT,
  sale_day TEXT, -- the day of submitted_at in the organisation's time zone
  decided_by TEXT REFERENCES people,
  decided_at TEXT,
  delivered_at TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, visit_id) REFERENCES visits,
  FOREIGN KEY (org_id, outlet_id) REFERENCES outlets
) STRICT;
CREATE INDEX orders_by_state ON orders (org_id, state, sale_day, submitted_at);
CREATE INDEX orders_by_agent ON orders (org_id, agent_id, sale_day, state, total, visit_id);
CREATE INDEX orders_by_outlet ON orders (org_id, outlet_id, state, sale_day, submitted_at);
CREATE INDEX orders_by_visit ON orders (org_id, visit_id);

CREATE TABLE order_lines (
  org_id TEXT NOT NULL,
  order_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  product_id TEXT NOT NULL,
  qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 9999),
  price INTEGER NOT NULL CHECK (price >= 0),
  PRIMARY KEY (org_id, order_id, position),
  FOREIGN KEY (org_id, order_id) REFERENCES orders ON DELETE CASCADE,
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT, WITHOUT ROWID;

-- The sum of a product's lines in orders that are approved and not yet delivered.
CREATE TABLE promised_stock (
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  qty INTEGER NOT NULL,
  PRIMARY KEY (org_id, product_id),
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT, WITHOUT ROWID;

-- All that a PDF says, as JSON that never changes. Its file is drawn when it is first wanted, and never again.
CREATE TABLE documents (
  org_id TEXT NOT NULL REFERENCES organisations,
  kind TEXT NOT NULL CHECK (kind IN ('order', 'purchase')),
  id TEXT NOT NULL,
  file_key TEXT,
  contents TEXT NOT NULL,
  PRIMARY KEY (org_id, kind, id)
) STRICT;

-- The number on an approved order's document. Numbers have no gaps within an organisation.
CREATE TABLE order_documents (
  org_id TEXT NOT NULL,
  order_id TEXT NOT NULL,
  number INTEGER NOT NULL,
  PRIMARY KEY (org_id, order_id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, order_id) REFERENCES orders
) STRICT;

CREATE TABLE photos (
  org_id TEXT NOT NULL,
  id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  category_id TEXT NOT NULL,
  chain_id TEXT, -- the outlet's chain when the photo was taken
  remote_key TEXT NOT NULL,
  thumbnail_key TEXT NOT NULL,
  taken_at TEXT NOT NULL,
  day TEXT NOT NULL, -- the day of taken_at in the organisation's time zone
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, visit_id) REFERENCES visits,
  FOREIGN KEY (org_id, category_id) REFERENCES photo_categories,
  FOREIGN KEY (org_id, chain_id) REFERENCES chains
) STRICT;
CREATE INDEX photos_by_visit ON photos (org_id, visit_id, category_id);
CREATE INDEX photos_by_day ON photos (org_id, day, category_id, chain_id);

CREATE TABLE agent_positions (
  org_id TEXT NOT NULL REFERENCES organisations,
  agent_id TEXT NOT NULL REFERENCES people,
  at TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  PRIMARY KEY (org_id, agent_id, at)
) STRICT, WITHOUT ROWID;
