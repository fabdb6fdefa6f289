import { randomUUID } from 'node:crypto';
import { barcodeKey } from '../../../domain/barcodes.js';
import { applyEdit } from '../../../domain/edits.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { nameKey } from '../../../domain/names.js';
import { can } from '../../../domain/permissions.js';
import { outletPrice } from '../../../domain/products.js';
import { typedProduct } from '../../../domain/schemas/catalogue.js';
import { parseInput } from '../../../domain/schemas/common.js';
import * as queries from './productQueries.js';

const described = (row) => Object.assign(row, { active: Boolean(row.active), linked: Boolean(row.linked) });

const toRow = (orgId, id, product) => ({
  orgId,
  id,
  sku: product.sku,
  skuKey: nameKey(product.sku),
  name: product.name,
  barcode: product.barcode,
  barcodeKey: barcodeKey(product.barcode),
  price: product.price,
  unitsPerCase: product.unitsPerCase,
  active: Number(product.active ?? true),
  linkId: product.linkId ?? null,
  supplierProductId: product.supplierProductId ?? null,
  supplierName: product.supplierName ?? '',
  cost: product.cost ?? null,
  fromReport: Number(product.fromReport ?? false),
});

export function listProducts({ db, actor }) {
  const products = queries.listProducts(db, actor.orgId);
  return { products: products.map((product) => ({ ...product, active: Boolean(product.active) })) };
}

export const describeProducts = ({ db, actor }) => queries.describeProducts(db, actor.orgId).map(described);

export const getProduct = ({ db, actor }, { id }) =>
  described(found(queries.describeProduct(db, { orgId: actor.orgId, id })));

/** The products as JSON text. An agent gets what outlets pay, and not what the distributor does. */
export function productsJson(ctx) {
  const products = describeProducts(ctx);
  const forAgent = (product) => ({ ...product, price: outletPrice(product), sellingPrice: undefined, cost: undefined });
  return JSON.stringify({ products: can(ctx.actor.role, 'sell') ? products.map(forAgent) : products });
}

export const findProductBySku = ({ db, actor }, sku) => queries.findOwnProduct(db, actor.orgId, nameKey(sku));

/** Stores a product for `orgId`: its own, or with `linkId` and `supplierProductId` its copy of a supplier's. */
export const storeProduct = (db, orgId, product) => queries.insertProduct(db, toRow(orgId, randomUUID(), product));

export const rewriteProduct = ({ db, actor }, product) =>
  queries.updateProduct(db, toRow(actor.orgId, product.id, product));

function checkSkuIsFree(ctx, { id, sku }) {
  const holder = findProductBySku(ctx, sku);
  if (!holder || holder.id === id || (!id && holder.withdrawn)) return;
  throw new Problem(getProduct(ctx, holder).active ? 'sku_taken' : 'sku_archived', { sku: holder.sku });
}

export function addProduct(ctx, product) {
  checkSkuIsFree(ctx, product);
  return storeProduct(ctx.db, ctx.actor.orgId, product);
}

function ownProduct(ctx, key) {
  const product = getProduct(ctx, key);
  if (product.linked) throw new Problem('product_linked', { supplierName: product.supplierName });
  return product;
}

export function changeProduct(ctx, edit) {
  const stored = ownProduct(ctx, edit);
  const product = { ...stored, ...parseInput(typedProduct(stored.barcode), applyEdit(stored, edit)) };
  checkSkuIsFree(ctx, product);
  rewriteProduct(ctx, product);
}

export function setProductActive(ctx, { id, active }) {
  rewriteProduct(ctx, { ...ownProduct(ctx, { id }), active });
}

export function setSellingPrice(ctx, edit) {
  const { id, linked, sellingPrice } = applyEdit(getProduct(ctx, edit), edit);
  if (!linked) throw new Problem('product_not_linked');
  queries.updateSellingPrice(ctx.db, { orgId: ctx.actor.orgId, id, sellingPrice });
}
