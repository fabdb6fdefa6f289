import { randomUUID } from 'node:crypto';
import { barcodeKey } from '../../../domain/barcodes.js';
import { Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import * as queries from './queries.js';

export { addOutlet, findOutlet, outletSearchKey, saveOutlet } from './outlets.js';

export function listProducts({ db, actor }) {
  const products = queries.listProducts(db, actor.orgId);
  return { products: products.map((product) => ({ ...product, active: Boolean(product.active) })) };
}

export const findProductBySku = ({ db, actor }, sku) => queries.findOwnProduct(db, actor.orgId, nameKey(sku));

/** Stores a product for `orgId`: its own, or with `linkId` and `supplierProductId` its copy of a supplier's. */
export function storeProduct(db, orgId, { linkId = null, supplierProductId = null, ...product }) {
  const keys = { skuKey: nameKey(product.sku), barcodeKey: barcodeKey(product.barcode) };
  return queries.insertProduct(db, {
    active: 1,
    ...product,
    ...keys,
    orgId,
    id: randomUUID(),
    linkId,
    supplierProductId,
  });
}

export function addProduct(ctx, product) {
  if (findProductBySku(ctx, product.sku)) throw new Problem('sku_taken', { sku: product.sku });
  return storeProduct(ctx.db, ctx.actor.orgId, product);
}

/** The id of the organisation's 'chain' or photo 'category' of this name, which is added if it is new. */
export function ensureNamed({ db, actor }, kind, name) {
  const record = { orgId: actor.orgId, name, nameKey: nameKey(name) };
  return queries.findNamed(db, kind, record) ?? queries.insertNamed(db, kind, { ...record, id: randomUUID() });
}
