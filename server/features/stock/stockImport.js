import { randomUUID } from 'node:crypto';
import { barcodeKey } from '../../../domain/barcodes.js';
import { productFinder } from '../../../domain/catalogueMatches.js';
import { groupBy } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { LEVELS, MAX_STOCK_QTY } from '../../../domain/procurement.js';
import { toUnits } from '../../../domain/reportRows.js';
import { ZERO_OR_NONE } from '../../../domain/tables/cells.js';
import { countsCases, STOCK_FIGURES, STOCK_TABLE } from '../../../domain/tables/stockTable.js';
import { listProducts } from '../catalogue/service.js';
import { countStock, listStock, storeLevels } from './service.js';

/** One of a row's figures as `{units}`, or as the `{code}` of what is wrong with it. */
function readFigure(field, record, stored, format) {
  if (record[field] === ZERO_OR_NONE) return stored[field] === 0 ? { units: 0 } : { code: 'cell_is_dash' };
  const needsPack = countsCases(field, record, format) && record[field] !== 0;
  const units = toUnits(record[field], needsPack ? stored.unitsPerCase : 1);
  if (typeof units === 'string') return { code: units };
  if (units < 0) return { code: 'cell_negative' };
  return units > MAX_STOCK_QTY ? { code: 'cell_too_large' } : { units };
}

function entryFor(record, stored, format) {
  const given = {};
  for (const field of STOCK_FIGURES.filter((name) => record[name] !== null)) {
    const { units, code } = readFigure(field, record, stored, format);
    if (code) return { fault: { field, code } };
    given[field] = units;
  }
  return { key: stored.productId, title: stored.name, detail: stored.sku, stored, given };
}

function match(ctx, records, { format }) {
  const barcodes = new Map(listProducts(ctx).products.map(({ id, barcode }) => [id, barcode]));
  const products = listStock(ctx).map((stock) => ({
    linked: Boolean(stock.linkId),
    fields: { ...stock, productName: stock.name, barcode: barcodes.get(stock.productId) },
  }));
  const findBySku = productFinder(products);
  const byBarcode = groupBy(products, ({ fields }) => barcodeKey(fields.barcode));
  const skuKeys = new Set(records.map(({ sku }) => nameKey(sku ?? '')));

  return records.map((record) => {
    // The figures are left out, or a twin that happens to hold the same stock would be taken for the product.
    const { sku, barcode, productName, supplierName } = record;
    const [product, rival] = sku
      ? findBySku({ sku, barcode, productName, supplierName }, skuKeys)
      : (byBarcode.get(barcodeKey(barcode)) ?? []);
    if (product && !rival) return entryFor(record, product.fields, format);
    return {
      fault: { field: sku ? 'sku' : 'barcode', code: rival ? 'row_of_several_products' : 'row_unknown_product' },
    };
  });
}

function save(ctx, entries) {
  const id = randomUUID();
  for (const { next, changes } of entries) {
    if (changes.includes('qty')) countStock(ctx, { ...next, id });
    if (LEVELS.some((level) => changes.includes(level))) storeLevels(ctx, next);
  }
}

export const stockImport = {
  name: 'stock',
  permission: 'supervise',
  source: { url: import.meta.url, name: 'stockImport' },
  tableFor: () => STOCK_TABLE,
  match,
  save,
};
