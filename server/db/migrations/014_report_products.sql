-- A product that a report added, until someone edits it. If it is archived too, undoing reports has withdrawn it.
ALTER TABLE products ADD COLUMN from_report INTEGER NOT NULL DEFAULT 0 CHECK (from_report IN (0, 1));

-- The published reports that name each such product.
CREATE TABLE report_products (
  org_id TEXT NOT NULL,
  product_number INTEGER NOT NULL,
  report_number INTEGER NOT NULL,
  PRIMARY KEY (org_id, product_number, report_number),
  FOREIGN KEY (org_id, product_number) REFERENCES products (org_id, number)
) STRICT, WITHOUT ROWID;
