-- qty is the sum of the product's movements. What is on order follows from the purchase orders that are 'sent'.
CREATE TABLE stock (
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  qty INTEGER NOT NULL DEFAULT 0,
  min_stock INTEGER NOT NULL DEFAULT 0 CHECK (min_stock >= 0),
  target_stock INTEGER NOT NULL DEFAULT 0 CHECK (target_stock >= 0),
  moved_at TEXT,
  levels_set_by TEXT REFERENCES people,
  levels_set_at TEXT,
  PRIMARY KEY (org_id, product_id),
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT, WITHOUT ROWID;

CREATE TABLE stock_movements (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('receipt', 'delivery', 'count')),
  cause_id TEXT NOT NULL, -- the receipt, order or count: each moves a product once
  qty INTEGER NOT NULL,
  moved_by TEXT NOT NULL REFERENCES people,
  moved_at TEXT NOT NULL,
  UNIQUE (org_id, kind, cause_id, product_id),
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT;
CREATE INDEX stock_movements_in_order ON stock_movements (org_id, product_id, seq, qty);

CREATE TABLE purchase_orders (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  link_id TEXT REFERENCES supply_links, -- empty for the supplier of private products
  supplier_name TEXT NOT NULL,
  number INTEGER, -- given when it is sent
  state TEXT NOT NULL CHECK (state IN ('draft', 'sent', 'received', 'cancelled')),
  created_at TEXT NOT NULL,
  sent_at TEXT,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, number)
) STRICT;
CREATE INDEX purchase_orders_by_link ON purchase_orders (link_id, sent_at);
CREATE INDEX purchase_orders_by_state ON purchase_orders (org_id, state);
CREATE INDEX purchase_orders_by_supplier ON purchase_orders (org_id, link_id, supplier_name);
CREATE INDEX purchase_orders_in_order ON purchase_orders (org_id, coalesce(sent_at, created_at) || id);

CREATE TABLE purchase_order_lines (
  org_id TEXT NOT NULL,
  purchase_order_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  qty INTEGER NOT NULL CHECK (qty >= 1),
  price INTEGER CHECK (price >= 0),
  PRIMARY KEY (org_id, purchase_order_id, product_id),
  FOREIGN KEY (org_id, purchase_order_id) REFERENCES purchase_orders ON DELETE CASCADE,
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT, WITHOUT ROWID;
CREATE INDEX purchase_order_lines_by_product ON purchase_order_lines (org_id, product_id);

-- What arrived for a line, and when. Suppliers see these as shipments.
CREATE TABLE purchase_receipts (
  org_id TEXT NOT NULL,
  purchase_order_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  receipt_id TEXT NOT NULL,
  qty INTEGER NOT NULL CHECK (qty >= 1),
  day TEXT NOT NULL,
  PRIMARY KEY (org_id, purchase_order_id, product_id, receipt_id),
  FOREIGN KEY (org_id, purchase_order_id, product_id) REFERENCES purchase_order_lines
) STRICT, WITHOUT ROWID;
CREATE INDEX purchase_receipts_by_day ON purchase_receipts (org_id, day);
