/**
 * The fields that imports are made of. Each has:
 * - `title`: its heading in templates and messages;
 * - `type`: how its cells are read (cells.js), with `longest` for text and `largest` for coordinates;
 * - `headings`: patterns of meanings (vocabulary.js), the best first, with `exact` if no other word may stand by;
 * - `vague`: patterns that count only when every word of the heading is known and the values suit the field.
 */
export const FIELDS = {
  date: {
    title: 'Date',
    type: 'date',
    headings: [
      'date sold? stock?',
      'date document sold?',
      'period date? sold? document? report?',
      'week period? date? sold? document? report?',
      'date report sold? stock?',
    ],
  },
  outletCode: {
    title: 'Outlet code',
    type: 'code',
    longest: 64,
    headings: ['outlet code customer?', 'customer code'],
    vague: ['outlet customer?', 'customer'],
  },
  outletName: {
    title: 'Outlet name',
    type: 'name',
    longest: 200,
    headings: ['outlet name customer?', 'customer name'],
    vague: ['outlet customer?', 'customer'],
  },
  address: {
    title: 'Address',
    type: 'name',
    longest: 300,
    headings: ['address outlet customer?', 'address customer?', 'address document outlet? customer?'],
  },
  chain: {
    title: 'Chain',
    type: 'name',
    longest: 200,
    headings: ['chain name? outlet? customer? group?', 'outlet group name?', 'customer group name?'],
  },
  status: {
    title: 'Status',
    type: 'status',
    headings: ['status outlet? customer? open?', 'open closed? outlet? customer?', 'closed outlet? customer?'],
    vague: ['state outlet?'],
  },
  lat: { title: 'Latitude', type: 'coordinate', largest: 90, headings: ['lat outlet?'] },
  lng: { title: 'Longitude', type: 'coordinate', largest: 180, headings: ['lng outlet?'] },
  sku: { title: 'SKU', type: 'code', longest: 64, headings: ['sku item? code?', 'item code'], vague: ['item', 'code'] },
  barcode: { title: 'Barcode', type: 'barcode', headings: ['barcode item? code? unit?'] },
  productName: {
    title: 'Product name',
    type: 'name',
    longest: 200,
    headings: ['item name', 'sku name'],
    vague: ['item', 'name'],
  },
  qty: {
    title: 'Quantity',
    type: 'quantity',
    headings: [
      'qty sold unit? item? total?',
      'unit sold total?',
      'qty unit? item? total? document?',
      'unit volume? total?',
      'case sold? volume? total?',
      'case qty sold? total?',
    ],
    vague: ['pack sold', 'volume', 'sold'],
  },
  measure: {
    title: 'Unit of measure',
    type: 'measure',
    headings: ['measure unit? qty? sold?'],
    vague: ['unit qty? sold? document?', 'unit other', 'qty other', 'sold per?'],
  },
  unitsPerCase: {
    title: 'Units per case',
    type: 'pack',
    headings: ['unit case per? qty?', 'qty per case', 'case size', 'pack case? unit? qty? per?'],
    vague: ['pack size', 'case qty'],
  },
  price: {
    title: 'Unit price',
    type: 'price',
    // An unknown word could be the one that makes it a cost or a line's total.
    exact: true,
    headings: [
      'price unit per? sold? currency? retail?',
      'price item? sold? currency? retail?',
      'retail unit per? currency? state?',
    ],
  },
};

export const pickFields = (...names) => Object.fromEntries(names.map((name) => [name, FIELDS[name]]));
