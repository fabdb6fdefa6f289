import { FIELDS, pickFields } from './fields.js';

const OUTLET = ['outletCode', 'outletName'];
const PRODUCT = ['sku', 'barcode', 'productName'];

/** What each kind of report holds. A file, and each of its rows, needs one field of every `required` group. */
export const REPORT_TABLES = {
  sales: {
    fields: pickFields('date', ...OUTLET, 'address', 'chain', ...PRODUCT, 'unitsPerCase', 'price', 'qty', 'measure'),
    required: [['date'], OUTLET, PRODUCT, ['qty']],
  },
  stock: {
    fields: {
      ...pickFields('date', ...PRODUCT, 'unitsPerCase'),
      qty: {
        ...FIELDS.qty,
        headings: [
          'counted stock? qty? unit? case?',
          'stock qty? unit? total? level?',
          'stock case qty?',
          'qty unit? total?',
          'unit total?',
          'case qty?',
        ],
        vague: ['volume'],
      },
      measure: FIELDS.measure,
    },
    required: [PRODUCT, ['qty']],
  },
  outlets: {
    fields: {
      outletCode: { ...FIELDS.outletCode, vague: [...FIELDS.outletCode.vague, 'code'] },
      outletName: { ...FIELDS.outletName, vague: ['name', ...FIELDS.outletName.vague] },
      address: FIELDS.address,
      chain: { ...FIELDS.chain, vague: ['group name?'] },
      ...pickFields('status', 'lat', 'lng'),
    },
    required: [OUTLET],
  },
};
