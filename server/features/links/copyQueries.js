import { inSkuOrder } from '../../../domain/names.js';

export const listUncopied = (db, id) =>
  inSkuOrder(
    db.all(
      `SELECT p.id, p.sku, p.sku_key, p.name, p.barcode, p.barcode_key, p.price, p.units_per_case, p.active
     FROM link_skus listed JOIN products p ON p.org_id = listed.org_id AND p.id = listed.product_id
     WHERE listed.link_id = :id AND p.id NOT IN (SELECT supplier_product_id FROM products WHERE link_id = :id)
     ORDER BY p.sku_key`,
      { id },
    ),
  );

export const listPrivate = (db, orgId) =>
  db.all(
    `SELECT id, sku, sku_key, name, barcode, barcode_key, former_product_id FROM products
     WHERE org_id = :orgId AND link_id IS NULL ORDER BY active DESC, sku_key`,
    { orgId },
  );

export const listUnlistedCopies = (db, id) =>
  db.all(
    `SELECT id, sku, sku_key FROM products
     WHERE link_id = :id AND supplier_product_id NOT IN (SELECT product_id FROM link_skus WHERE link_id = :id)`,
    { id },
  );

// The price that outlets paid becomes the selling price, unless it only ever followed the supplier's.
export const makeCopy = (db, params) =>
  db.run(
    `UPDATE products AS own
     SET link_id = :linkId, supplier_product_id = original.id, former_product_id = NULL,
         sku = original.sku, sku_key = original.sku_key, name = original.name, active = original.active,
         barcode = iif(original.barcode = '', own.barcode, original.barcode),
         barcode_key = coalesce(original.barcode_key, own.barcode_key),
         units_per_case = coalesce(original.units_per_case, own.units_per_case),
         price = original.price,
         selling_price = iif(own.former_product_id = original.id AND own.price = own.cost, NULL, own.price),
         supplier_name = '', cost = NULL
     FROM products AS original
     WHERE own.org_id = :orgId AND own.id = :ownId AND original.org_id = :supplierOrgId AND original.id = :productId`,
    params,
  );

export const makePrivate = (db, params) =>
  db.run(
    `UPDATE products
     SET link_id = NULL, supplier_product_id = NULL, former_product_id = supplier_product_id, sku = :sku, sku_key = :skuKey,
         price = coalesce(selling_price, price), selling_price = NULL, cost = price, supplier_name = :supplierName
     WHERE org_id = :orgId AND id = :id`,
    params,
  );
