-- An invitation until the other side accepts, which fills in the missing organisation.
CREATE TABLE supply_links (
  id TEXT PRIMARY KEY,
  supplier_org_id TEXT REFERENCES organisations,
  distributor_org_id TEXT REFERENCES organisations,
  state TEXT NOT NULL CHECK (state IN ('invited', 'active', 'declined', 'withdrawn', 'ended')),
  invited_email TEXT NOT NULL,
  invited_by TEXT NOT NULL REFERENCES people,
  shares_images INTEGER NOT NULL DEFAULT 0 CHECK (shares_images IN (0, 1)),
  shares_stock INTEGER NOT NULL DEFAULT 0 CHECK (shares_stock IN (0, 1)),
  created_at TEXT NOT NULL,
  resent_at TEXT,
  accepted_at TEXT,
  ended_at TEXT,
  -- The file distributor that this one was before. The link's sales count only after that one's end month.
  continues_distributor_id TEXT,
  handover_month TEXT, -- the end month that it gets when the invitation is accepted
  FOREIGN KEY (supplier_org_id, continues_distributor_id) REFERENCES file_distributors,
  CHECK (state <> 'active' OR (supplier_org_id IS NOT NULL AND distributor_org_id IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX one_active_link ON supply_links (supplier_org_id, distributor_org_id) WHERE state = 'active';
CREATE INDEX supply_links_by_supplier ON supply_links (supplier_org_id);
CREATE INDEX supply_links_by_distributor ON supply_links (distributor_org_id);
CREATE INDEX supply_links_by_invitee ON supply_links (invited_email) WHERE state = 'invited';

-- A supplier's private record of a distributor that sends spreadsheets.
CREATE TABLE file_distributors (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  end_month TEXT,
  created_at TEXT NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, name_key)
) STRICT;

-- A distributor holds its own row for each linked product, so its orders and stock never point into another tenant.
-- Such a row has link_id and supplier_product_id; clearing both makes it private.
CREATE TABLE products (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  number INTEGER NOT NULL, -- dense within the organisation, from 0: the sales index holds this
  sku TEXT NOT NULL,
  sku_key TEXT NOT NULL,
  name TEXT NOT NULL,
  barcode TEXT NOT NULL DEFAULT '',
  barcode_key TEXT,
  price INTEGER CHECK (price >= 0),
  units_per_case INTEGER CHECK (units_per_case >= 1),
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  link_id TEXT REFERENCES supply_links,
  supplier_product_id TEXT,
  former_product_id TEXT, -- the supplier_product_id that it last had, so that linking again merges it back
  selling_price INTEGER CHECK (selling_price >= 0),
  supplier_name TEXT NOT NULL DEFAULT '',
  cost INTEGER CHECK (cost >= 0),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, number),
  CHECK ((link_id IS NULL) = (supplier_product_id IS NULL))
) STRICT;
CREATE UNIQUE INDEX products_by_sku ON products (org_id, sku_key) WHERE link_id IS NULL;
CREATE INDEX products_by_link ON products (link_id) WHERE link_id IS NOT NULL;
CREATE INDEX products_by_original ON products (supplier_product_id) WHERE supplier_product_id IS NOT NULL;

-- Copies follow their original. One that was merged keeps its own barcode and pack for as long as the original has none.
CREATE TRIGGER original_changed AFTER UPDATE OF sku, name, barcode, price, units_per_case, active ON products
WHEN new.link_id IS NULL BEGIN
  UPDATE products
  SET sku = new.sku, sku_key = new.sku_key, name = new.name, price = new.price, active = new.active,
      barcode = iif(new.barcode = old.barcode, barcode, new.barcode),
      barcode_key = iif(new.barcode = old.barcode, barcode_key, new.barcode_key),
      units_per_case = iif(new.units_per_case IS old.units_per_case, units_per_case, new.units_per_case)
  WHERE supplier_product_id = new.id;
END;

-- A listed SKU that matches a private product has no copy until the distributor says whether the two are one.
CREATE TABLE link_skus (
  link_id TEXT NOT NULL REFERENCES supply_links,
  org_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  PRIMARY KEY (link_id, product_id),
  FOREIGN KEY (org_id, product_id) REFERENCES products
) STRICT;

CREATE TABLE chains (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, name_key)
) STRICT;

CREATE TABLE photo_categories (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, name_key)
) STRICT;

CREATE TABLE link_photo_categories (
  link_id TEXT NOT NULL REFERENCES supply_links,
  org_id TEXT NOT NULL,
  category_id TEXT NOT NULL,
  PRIMARY KEY (link_id, category_id),
  FOREIGN KEY (org_id, category_id) REFERENCES photo_categories
) STRICT;

-- A supplier's word that one of its distributors' chain or category names means another.
CREATE TABLE name_merges (
  org_id TEXT NOT NULL REFERENCES organisations,
  kind TEXT NOT NULL CHECK (kind IN ('chain', 'category')),
  name_key TEXT NOT NULL,
  into_name TEXT NOT NULL,
  PRIMARY KEY (org_id, kind, name_key)
) STRICT;

CREATE TABLE outlets (
  org_id TEXT NOT NULL REFERENCES organisations,
  id TEXT NOT NULL,
  number INTEGER NOT NULL, -- dense within the organisation, from 0: the sales index holds this
  distributor_id TEXT, -- a supplier's outlets belong to its file distributors
  code TEXT NOT NULL DEFAULT '',
  name TEXT NOT NULL,
  address TEXT NOT NULL DEFAULT '',
  search_key TEXT NOT NULL,
  chain_id TEXT,
  lat REAL,
  lng REAL,
  -- When it starts to count. 'app': on added_on. 'list': always. 'report': as the published reports that name it say.
  origin TEXT NOT NULL CHECK (origin IN ('app', 'list', 'report')),
  added_on TEXT NOT NULL,
  closed_on TEXT, -- its first day of not being active
  created_by TEXT REFERENCES people,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, distributor_id) REFERENCES file_distributors,
  FOREIGN KEY (org_id, chain_id) REFERENCES chains
) STRICT;
CREATE INDEX outlets_by_distributor ON outlets (org_id, distributor_id);

-- Closures that have ended, so that reopening an outlet leaves past periods as they were.
CREATE TABLE outlet_closures (
  org_id TEXT NOT NULL,
  outlet_id TEXT NOT NULL,
  closed_on TEXT NOT NULL,
  reopened_on TEXT NOT NULL CHECK (reopened_on > closed_on),
  PRIMARY KEY (org_id, outlet_id, closed_on),
  FOREIGN KEY (org_id, outlet_id) REFERENCES outlets
) STRICT;

-- The server's counter: each record's latest change. Whoever holds a copy of records compares against it.
CREATE TABLE changes (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  org_id TEXT NOT NULL,
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  UNIQUE (org_id, entity, id)
) STRICT;
CREATE INDEX changes_in_order ON changes (org_id, entity, seq);

CREATE TRIGGER outlet_added AFTER INSERT ON outlets BEGIN
  REPLACE INTO changes (org_id, entity, id) VALUES (new.org_id, 'outlet', new.id);
END;
CREATE TRIGGER outlet_changed AFTER UPDATE ON outlets BEGIN
  REPLACE INTO changes (org_id, entity, id) VALUES (new.org_id, 'outlet', new.id);
END;
CREATE TRIGGER outlet_removed AFTER DELETE ON outlets BEGIN
  REPLACE INTO changes (org_id, entity, id) VALUES (old.org_id, 'outlet', old.id);
END;
