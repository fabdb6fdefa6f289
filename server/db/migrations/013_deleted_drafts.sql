-- A suggestion's id follows from the purchase orders before it, and must not change when one of those is deleted.
CREATE TABLE deleted_drafts (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  link_id TEXT,
  supplier_name TEXT NOT NULL
) STRICT;
CREATE INDEX deleted_drafts_by_id ON deleted_drafts (org_id, id);

CREATE TRIGGER draft_deleted AFTER DELETE ON purchase_orders BEGIN
  INSERT INTO deleted_drafts VALUES (old.org_id, old.id, old.link_id, old.supplier_name);
END;
