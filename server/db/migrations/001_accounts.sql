-- Instants are ISO 8601 text in UTC, days 'YYYY-MM-DD', months 'YYYY-MM', money whole minor units.
-- A *_key column holds the normalised form that its text is matched and searched by.

CREATE TABLE people (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE organisations (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('distributor', 'supplier')),
  name TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  currency TEXT NOT NULL,
  legal_name TEXT NOT NULL DEFAULT '',
  tax_id TEXT NOT NULL DEFAULT '',
  bank_account TEXT NOT NULL DEFAULT '',
  address TEXT NOT NULL DEFAULT '',
  logo_key TEXT,
  checklist_hidden INTEGER NOT NULL DEFAULT 0 CHECK (checklist_hidden IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;

-- A deactivated person keeps their rows, all inactive, so that reactivating gives back the same roles.
CREATE TABLE memberships (
  org_id TEXT NOT NULL REFERENCES organisations,
  person_id TEXT NOT NULL REFERENCES people,
  role TEXT NOT NULL CHECK (role IN ('agent', 'supervisor', 'analyst', 'admin')),
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  created_at TEXT NOT NULL,
  PRIMARY KEY (org_id, person_id, role)
) STRICT;
CREATE INDEX memberships_by_person ON memberships (person_id);

-- An invitation to join. It names an address and not a person, and is deleted when it is accepted or withdrawn.
CREATE TABLE invitations (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  email TEXT NOT NULL,
  roles TEXT NOT NULL CHECK (json_array_length(roles) > 0),
  invited_by TEXT NOT NULL REFERENCES people,
  sent_at TEXT NOT NULL,
  declined_at TEXT,
  PRIMARY KEY (org_id, id),
  UNIQUE (email, org_id)
) STRICT;

-- The last hour's mails. They are counted here, so that withdrawing an invitation makes no room under the limits.
CREATE TABLE invitation_mails (
  sent_by TEXT NOT NULL REFERENCES people,
  email TEXT NOT NULL,
  sent_at TEXT NOT NULL
) STRICT;
CREATE INDEX invitation_mails_by_sender ON invitation_mails (sent_by, email);

-- One mailed code. Once it is verified, the row holds the short-lived grant that the app trades for a token.
CREATE TABLE sign_in_requests (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  code_hash TEXT,
  grant_hash TEXT UNIQUE,
  tries INTEGER NOT NULL DEFAULT 0,
  code_challenge TEXT NOT NULL,
  redirect_uri TEXT NOT NULL,
  state TEXT NOT NULL,
  created_at TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sign_in_requests_by_email ON sign_in_requests (email);
CREATE INDEX sign_in_requests_by_age ON sign_in_requests (created_at);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  person_id TEXT NOT NULL REFERENCES people,
  created_at TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_person ON sessions (person_id);
