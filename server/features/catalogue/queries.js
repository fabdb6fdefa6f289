const NAME_TABLES = { chain: 'chains', category: 'photo_categories' };

export const listProducts = (db, orgId) =>
  db.all(
    `SELECT id, number, sku, name, barcode, price, units_per_case, active FROM products
     WHERE org_id = :orgId ORDER BY sku_key`,
    { orgId },
  );

export const findOwnProduct = (db, orgId, skuKey) =>
  db.get(
    `SELECT id, number, sku, name, price, units_per_case FROM products
     WHERE org_id = :orgId AND sku_key = :skuKey AND link_id IS NULL`,
    { orgId, skuKey },
  );

export const insertProduct = (db, product) =>
  db.get(
    `INSERT INTO products (org_id, id, number, sku, sku_key, name, barcode, barcode_key, price, units_per_case,
                           active, link_id, supplier_product_id)
     VALUES (:orgId, :id, (SELECT coalesce(max(number) + 1, 0) FROM products WHERE org_id = :orgId),
             :sku, :skuKey, :name, :barcode, :barcodeKey, :price, :unitsPerCase, :active, :linkId, :supplierProductId)
     RETURNING id, number`,
    product,
  );

export const findNamed = (db, kind, params) =>
  db.value(`SELECT id FROM ${NAME_TABLES[kind]} WHERE org_id = :orgId AND name_key = :nameKey`, params);

export const insertNamed = (db, kind, params) =>
  db.value(
    `INSERT INTO ${NAME_TABLES[kind]} (org_id, id, name, name_key) VALUES (:orgId, :id, :name, :nameKey) RETURNING id`,
    params,
  );
