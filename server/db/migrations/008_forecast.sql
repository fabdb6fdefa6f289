-- The method for all of a supplier's SKUs, those yet to come included. Without a row it is the standard one.
CREATE TABLE forecast_defaults (
  org_id TEXT PRIMARY KEY REFERENCES organisations,
  method TEXT NOT NULL CHECK (method IN ('standard', 'seasonal'))
) STRICT, WITHOUT ROWID;

CREATE TABLE forecast_methods (
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('standard', 'seasonal')),
  PRIMARY KEY (org_id, product_id),
  FOREIGN KEY (org_id, product_id) REFERENCES products ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- An analyst's own figure, which takes the place of the computed one.
CREATE TABLE forecast_figures (
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  month TEXT NOT NULL,
  qty INTEGER NOT NULL CHECK (qty >= 0),
  reason TEXT NOT NULL,
  updated_by TEXT NOT NULL REFERENCES people,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, product_id, month),
  FOREIGN KEY (org_id, product_id) REFERENCES products ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
