CREATE TABLE production_plans (
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  month TEXT NOT NULL,
  qty INTEGER NOT NULL CHECK (qty >= 0),
  updated_by TEXT NOT NULL REFERENCES people,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, product_id, month),
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT, WITHOUT ROWID;
