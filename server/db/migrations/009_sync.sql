CREATE TABLE agent_syncs (
  org_id TEXT NOT NULL REFERENCES organisations,
  agent_id TEXT NOT NULL REFERENCES people,
  synced_at TEXT NOT NULL,
  PRIMARY KEY (org_id, agent_id)
) STRICT, WITHOUT ROWID;

-- How far a series of edits to one record has got, so that a step that is sent again gets its earlier answer.
CREATE TABLE sync_receipts (
  org_id TEXT NOT NULL,
  agent_id TEXT NOT NULL,
  series TEXT NOT NULL,
  settled_step INTEGER NOT NULL,
  written_step INTEGER NOT NULL, -- the settled steps after this one lost a conflict
  updated_at TEXT, -- what the last written step left on the record
  settled_at TEXT NOT NULL,
  PRIMARY KEY (org_id, agent_id, series)
) STRICT, WITHOUT ROWID;

-- One for each start of the server, with the counter's value then. A cursor that lies beyond the end of its epoch was
-- given out before a restore.
CREATE TABLE sync_epochs (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  start_seq INTEGER NOT NULL
) STRICT;

-- An upload that arrives after its photo's deletion must not bring the photo back.
CREATE TABLE deleted_photos (
  org_id TEXT NOT NULL REFERENCES organisations,
  agent_id TEXT NOT NULL REFERENCES people,
  id TEXT NOT NULL,
  PRIMARY KEY (org_id, agent_id, id)
) STRICT, WITHOUT ROWID;

CREATE INDEX visits_of_agent ON visits (org_id, agent_id, date, outlet_id);
CREATE INDEX visits_of_outlet ON visits (org_id, outlet_id, date);

-- Inserting here moves a record to the end of `changes`. REPLACE would not do: an upsert overrides it in its triggers.
CREATE VIEW changed AS SELECT org_id, entity, id FROM changes;
CREATE TRIGGER count_change INSTEAD OF INSERT ON changed BEGIN
  DELETE FROM changes WHERE org_id = new.org_id AND entity = new.entity AND id = new.id;
  INSERT INTO changes (org_id, entity, id) VALUES (new.org_id, new.entity, new.id);
END;

CREATE TRIGGER product_added AFTER INSERT ON products BEGIN
  INSERT INTO changed VALUES (new.org_id, 'product', new.id);
END;
CREATE TRIGGER product_changed AFTER UPDATE ON products BEGIN
  INSERT INTO changed VALUES (new.org_id, 'product', new.id);
END;
CREATE TRIGGER product_removed AFTER DELETE ON products BEGIN
  INSERT INTO changed VALUES (old.org_id, 'product', old.id);
END;

CREATE TRIGGER stock_added AFTER INSERT ON stock BEGIN
  INSERT INTO changed VALUES (new.org_id, 'product', new.product_id);
END;
CREATE TRIGGER stock_changed AFTER UPDATE OF qty, moved_at ON stock BEGIN
  INSERT INTO changed VALUES (new.org_id, 'product', new.product_id);
END;

CREATE TRIGGER chain_added AFTER INSERT ON chains BEGIN
  INSERT INTO changed VALUES (new.org_id, 'chain', new.id);
END;
CREATE TRIGGER chain_changed AFTER UPDATE ON chains BEGIN
  INSERT INTO changed VALUES (new.org_id, 'chain', new.id);
END;
CREATE TRIGGER chain_removed AFTER DELETE ON chains BEGIN
  INSERT INTO changed VALUES (old.org_id, 'chain', old.id);
END;

CREATE TRIGGER category_added AFTER INSERT ON photo_categories BEGIN
  INSERT INTO changed VALUES (new.org_id, 'category', new.id);
END;
CREATE TRIGGER category_changed AFTER UPDATE ON photo_categories BEGIN
  INSERT INTO changed VALUES (new.org_id, 'category', new.id);
END;
CREATE TRIGGER category_removed AFTER DELETE ON photo_categories BEGIN
  INSERT INTO changed VALUES (old.org_id, 'category', old.id);
END;

CREATE TRIGGER route_added AFTER INSERT ON route_plans BEGIN
  INSERT INTO changed VALUES (new.org_id, 'route', new.id);
END;
CREATE TRIGGER route_changed AFTER UPDATE ON route_plans BEGIN
  INSERT INTO changed VALUES (new.org_id, 'route', new.id);
END;

CREATE TRIGGER visit_added AFTER INSERT ON visits BEGIN
  INSERT INTO changed VALUES (new.org_id, 'visit', new.id);
END;
CREATE TRIGGER visit_changed AFTER UPDATE ON visits BEGIN
  INSERT INTO changed VALUES (new.org_id, 'visit', new.id);
END;

CREATE TRIGGER order_added AFTER INSERT ON orders BEGIN
  INSERT INTO changed VALUES (new.org_id, 'order', new.id);
END;
CREATE TRIGGER order_changed AFTER UPDATE ON orders BEGIN
  INSERT INTO changed VALUES (new.org_id, 'order', new.id);
END;
CREATE TRIGGER order_removed AFTER DELETE ON orders BEGIN
  INSERT INTO changed VALUES (old.org_id, 'order', old.id);
END;

CREATE TRIGGER order_document_added AFTER INSERT ON order_documents BEGIN
  INSERT INTO changed VALUES (new.org_id, 'order', new.order_id);
END;

CREATE TRIGGER photo_added AFTER INSERT ON photos BEGIN
  INSERT INTO changed VALUES (new.org_id, 'photo', new.id);
END;
CREATE TRIGGER photo_changed AFTER UPDATE ON photos BEGIN
  INSERT INTO changed VALUES (new.org_id, 'photo', new.id);
END;
CREATE TRIGGER photo_removed AFTER DELETE ON photos BEGIN
  INSERT INTO changed VALUES (old.org_id, 'photo', old.id);
END;

CREATE TRIGGER link_changed AFTER UPDATE OF state ON supply_links WHEN 'active' IN (old.state, new.state) BEGIN
  INSERT INTO changed VALUES (new.distributor_org_id, 'link', new.id);
END;
