-- In both tables a cleared figure keeps its row, with no qty, so that a colleague can be told who cleared it.

CREATE TABLE production_plans (
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  month TEXT NOT NULL,
  qty INTEGER CHECK (qty >= 0),
  forecast INTEGER, -- the forecast that the plan was made against
  updated_by TEXT NOT NULL REFERENCES people,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, month, product_id),
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT, WITHOUT ROWID;

-- A supplier's own stock at the start of a month.
CREATE TABLE opening_stocks (
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  month TEXT NOT NULL,
  qty INTEGER CHECK (qty >= 0),
  updated_by TEXT NOT NULL REFERENCES people,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, product_id, month),
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT, WITHOUT ROWID;
