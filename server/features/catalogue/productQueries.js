import { inSkuOrder } from '../../../domain/names.js';

const DESCRIBED = `
  SELECT p.id, p.number, p.sku, p.name, p.barcode, p.price, p.units_per_case, p.active, p.selling_price, p.cost,
         p.link_id IS NOT NULL AS linked, coalesce(supplier.name, p.supplier_name) AS supplier_name
  FROM products p
  LEFT JOIN supply_links l ON l.id = p.link_id
  LEFT JOIN organisations supplier ON supplier.id = l.supplier_org_id
  WHERE p.org_id = :orgId`;

/** SQL for whether a row of `products` was only ever named by reports that have been undone. */
export const PRODUCT_WITHDRAWN = '(from_report AND NOT active)';

export const describeProducts = (db, orgId) => inSkuOrder(db.all(`${DESCRIBED} ORDER BY p.sku_key`, { orgId }));

export const describeProduct = (db, key) => db.get(`${DESCRIBED} AND p.id = :id`, key);

export const listProducts = (db, orgId) =>
  db.all(
    `SELECT id, number, sku, name, barcode, price, units_per_case, active FROM products
     WHERE org_id = :orgId ORDER BY sku_key`,
    { orgId },
  );

export const findOwnProduct = (db, orgId, skuKey) =>
  db.get(
    `SELECT id, number, sku, name, price, units_per_case, ${PRODUCT_WITHDRAWN} AS withdrawn FROM products
     WHERE org_id = :orgId AND sku_key = :skuKey AND link_id IS NULL`,
    { orgId, skuKey },
  );

export const listWithdrawnIds = (db, orgId) =>
  db.rows(`SELECT id FROM products WHERE org_id = :orgId AND ${PRODUCT_WITHDRAWN}`, { orgId }).flat();

/** A withdrawn product gives way to a new one of its SKU. */
export const insertProduct = (db, product) =>
  db.get(
    `INSERT INTO products (org_id, id, number, sku, sku_key, name, barcode, barcode_key, price, units_per_case,
                           active, link_id, supplier_product_id, supplier_name, cost, from_report)
     VALUES (:orgId, :id, (SELECT coalesce(max(number) + 1, 0) FROM products WHERE org_id = :orgId),
             :sku, :skuKey, :name, :barcode, :barcodeKey, :price, :unitsPerCase,
             :active, :linkId, :supplierProductId, :supplierName, :cost, :fromReport)
     ON CONFLICT (org_id, sku_key) WHERE link_id IS NULL DO UPDATE
       SET sku = :sku, name = :name, barcode = :barcode, barcode_key = :barcodeKey, price = :price,
           units_per_case = :unitsPerCase, active = :active, from_report = :fromReport
       WHERE ${PRODUCT_WITHDRAWN}
     RETURNING id, number`,
    product,
  );

export const updateProduct = (db, product) =>
  db.run(
    `UPDATE products
     SET sku = :sku, sku_key = :skuKey, name = :name, barcode = :barcode, barcode_key = :barcodeKey, price = :price,
         units_per_case = :unitsPerCase, active = :active, supplier_name = :supplierName, cost = :cost, from_report = 0
     WHERE org_id = :orgId AND id = :id`,
    product,
  );

export const updateSellingPrice = (db, params) =>
  db.run('UPDATE products SET selling_price = :sellingPrice WHERE org_id = :orgId AND id = :id', params);
