import { FIELDS, pickFields } from './fields.js';
import { REPORT_TABLES } from './reportTables.js';

const PRODUCT_FIELDS = {
  ...pickFields('sku', 'productName', 'barcode', 'unitsPerCase'),
  price: { ...FIELDS.price, type: 'amount' },
};

const BUYING_FIELDS = {
  supplierName: { title: 'Supplier', type: 'name', longest: 200, headings: ['supplier name'], vague: ['supplier'] },
  cost: {
    title: 'Unit cost',
    type: 'amount',
    exact: true,
    headings: ['cost unit? price? per? item? currency? state?', 'supplier price unit? currency?'],
  },
};

const PRODUCT_STATUS = { ...FIELDS.status, headings: ['status item?', 'open item?', 'closed item?'], vague: [] };

const DISTRIBUTOR = { title: 'Distributor', type: 'name', longest: 200, headings: ['distributor name?'] };

// An outlet needs no code, and names repeat. `isIssued` keeps the column out of templates: only exports fill it in.
const OUTLET_ID = { title: 'Shelfward ID', type: 'code', longest: 64, headings: ['shelfward code'], isIssued: true };

// `main` are the fields whose columns the user is shown first.
export const productTable = ({ kind }) => ({
  fields: { ...PRODUCT_FIELDS, ...(kind === 'distributor' && BUYING_FIELDS), status: PRODUCT_STATUS },
  required: [['sku']],
  main: ['sku', 'productName', 'barcode', 'price'],
});

export const outletTable = ({ kind }) => ({
  fields: { ...REPORT_TABLES.outlets.fields, ...(kind === 'supplier' && { distributor: DISTRIBUTOR }), id: OUTLET_ID },
  required: REPORT_TABLES.outlets.required,
  main: ['outletCode', 'outletName', 'address', 'chain'],
});

export const statusOf = ({ active }) => (active ? 'active' : 'closed');
