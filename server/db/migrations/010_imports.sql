-- A spreadsheet between its upload and its import, which removes it.
CREATE TABLE imports (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  file_name TEXT NOT NULL,
  file_key TEXT NOT NULL,
  uploaded_at TEXT NOT NULL,
  PRIMARY KEY (org_id, id)
) STRICT;
