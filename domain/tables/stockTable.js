import { productTable } from './catalogueTables.js';
import { FIELDS, pickFields } from './fields.js';
import { understand } from './headings.js';
import { REPORT_TABLES } from './reportTables.js';

const level = (title, meaning) => ({ title, type: 'level', headings: [`${meaning} stock? qty? level? unit? case?`] });

const PRODUCT = ['sku', 'barcode'];
export const STOCK_FIGURES = ['qty', 'minStock', 'targetStock'];

/** A distributor's own counts, minimums and targets. */
export const STOCK_TABLE = {
  fields: {
    ...pickFields('sku', 'barcode', 'productName'),
    supplierName: productTable({ kind: 'distributor' }).fields.supplierName,
    qty: { title: 'Counted', type: 'level', headings: REPORT_TABLES.stock.fields.qty.headings },
    minStock: level('Minimum', 'min'),
    targetStock: level('Target', 'target'),
    measure: FIELDS.measure,
  },
  required: [PRODUCT, STOCK_FIGURES],
  // A count sheet also lists what was not counted.
  requiredInRows: [PRODUCT],
};

/** Whether a row's figure counts cases. A level's own heading says so first, and else it goes with the count. */
export function countsCases(field, record, format) {
  const { meanings } = understand(field === 'qty' ? '' : format.columns[field]);
  if (meanings.includes('case') || meanings.includes('unit')) return meanings.includes('case');
  return (record.measure ?? format.unit) === 'cases';
}
