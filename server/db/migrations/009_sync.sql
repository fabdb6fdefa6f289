CREATE TABLE agent_syncs (
  org_id TEXT NOT NULL REFERENCES organisations,
  agent_id TEXT NOT NULL REFERENCES people,
  synced_at TEXT NOT NULL,
  PRIMARY KEY (org_id, agent_id)
) STRICT, WITHOUT ROWID;
