import { isMistyped } from '../../../domain/barcodes.js';
import { agreeOn, productFinder } from '../../../domain/catalogueMatches.js';
import { nameKey } from '../../../domain/names.js';
import { buyingPrice, outletPrice } from '../../../domain/products.js';
import { productTable, statusOf } from '../../../domain/tables/catalogueTables.js';
import { refileDrafts } from '../purchasing/service.js';
import { listWithdrawnIds } from './productQueries.js';
import { describeProducts, rewriteProduct, setSellingPrice, storeProduct } from './products.js';

const toFields = (product) => ({
  sku: product.sku,
  productName: product.name,
  barcode: product.barcode,
  unitsPerCase: product.unitsPerCase,
  price: outletPrice(product),
  supplierName: product.supplierName,
  cost: buyingPrice(product),
  status: statusOf(product),
});

function fromFields({ sku, productName, barcode = '', unitsPerCase = null, price = null, supplierName, cost, status }) {
  return { sku, name: productName, barcode, unitsPerCase, price, supplierName, cost, active: status !== 'closed' };
}

const barcodeNotes = ({ barcode }) => (barcode && isMistyped(barcode) ? ['mistypedBarcodes'] : []);

function newEntry(record) {
  const { sku, productName } = record;
  if (!productName) return { fault: { field: 'sku', code: 'row_without_name' } };
  return { key: nameKey(sku), title: productName, detail: sku, given: record, notes: barcodeNotes(record) };
}

function knownEntry(record, product) {
  const { linked, fields: stored } = product;
  // The catalogue keeps its own spelling of a SKU or barcode, since spreadsheets drop leading zeros.
  const given = { ...record, sku: null, barcode: agreeOn('barcode', record, stored) ? null : record.barcode };
  const entry = { key: product, product, title: stored.productName, detail: stored.sku, stored };
  if (!linked) return { ...entry, given, notes: barcodeNotes(given) };

  const { price, ...suppliers } = given;
  const isOverruled = Object.keys(suppliers).some((field) => (given[field] ?? stored[field]) !== stored[field]);
  return { ...entry, given: { price }, notes: isOverruled ? ['linkedProducts'] : [] };
}

function match(ctx, records) {
  const products = describeProducts(ctx).map((product) => ({
    id: product.id,
    linked: product.linked,
    fields: toFields(product),
  }));
  const find = productFinder(products);
  const skuKeys = new Set(records.map(({ sku }) => nameKey(sku)));
  const withdrawn = new Set(listWithdrawnIds(ctx.db, ctx.actor.orgId));
  return records.map((record) => {
    const [product, rival] = find(record, skuKeys);
    if (rival) return { fault: { field: 'sku', code: 'row_of_several_products' } };
    const isNew = !product || (withdrawn.has(product.id) && record.status !== 'closed');
    return isNew ? newEntry(record) : knownEntry(record, product);
  });
}

function save(ctx, entries) {
  for (const { product, next } of entries) {
    if (!product) storeProduct(ctx.db, ctx.actor.orgId, fromFields(next));
    else if (product.linked) setSellingPrice(ctx, { id: product.id, sellingPrice: next.price });
    else rewriteProduct(ctx, { ...fromFields(next), id: product.id });
  }
  refileDrafts(ctx.db, ctx.actor.orgId);
}

export const productImport = {
  name: 'products',
  permission: 'administer',
  source: { url: import.meta.url, name: 'productImport' },
  tableFor: productTable,
  match,
  save,
  list: (ctx) => describeProducts(ctx).map(toFields),
};
