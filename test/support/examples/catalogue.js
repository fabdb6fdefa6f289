import { previewFile } from '../imports.js';
import { csvOf, PICTURE, unique } from './scene.js';

const newName = (s) => ({ name: s.named(unique()) });
const newProduct = (s) => ({ ...newName(s), sku: unique(), barcode: '012345678905', price: 250, unitsPerCase: 6 });
const fileOutlet = (s) => ({ ...newName(s), distributorId: s.fileDistributorId });

function catalogue(path, record) {
  const added = async (s) => ({ id: (await s.admin.post(path, record(s))).id });
  return {
    [`GET ${path}`]: (s) => [s.admin],
    [`POST ${path}`]: (s) => [s.admin, record(s)],
    [`PUT ${path}/:id`]: async (s) => [s.admin, { ...(await added(s)), ...record(s) }],
    [`POST ${path}/:id/archive`]: async (s) => [s.admin, await added(s)],
    [`POST ${path}/:id/restore`]: async (s) => [s.admin, await added(s)],
  };
}

/** `rows` gives a file's headings and one good row, which ends in a number. A bad row is added. */
function importing(kind, role, rows) {
  function file(s) {
    const [headings, row] = rows(s);
    return csvOf([headings, row, row.with(-1, s.named('many'))]);
  }
  const uploaded = async (s) => ({ id: (await previewFile(s[role], kind, file(s))).id });
  const format = (s) => ({ encoding: 'utf-8', decimal: '.', columns: { status: null }, sheet: s.named('sheet') });
  return {
    [`POST /imports/${kind}`]: (s) => [s[role], { file: file(s) }, { format: format(s) }],
    [`POST /imports/${kind}/:id/preview`]: async (s) => [s[role], await uploaded(s), { format: format(s) }],
    [`POST /imports/${kind}/:id/apply`]: async (s) => [s[role], { ...(await uploaded(s)), skipBadRows: true }],
    [`GET /imports/${kind}/:id/bad-rows`]: async (s) => [s[role], await uploaded(s)],
    [`GET /imports/${kind}/template`]: (s) => [s[role]],
  };
}

const outlets = {
  ...catalogue('/outlets', (s) => ({ ...s.outlet, code: unique() })),
  ...importing('outlets', 'admin', (s) => [
    ['Code', 'Name', 'Address', 'Chain', 'Latitude', 'Longitude'],
    [unique(), s.named(unique()), s.named('lane'), s.named('chain'), 52.2, 21],
  ]),
};

/** The same call also by a supplier's admin, for one of its file distributors. */
function forBothSides(route) {
  async function bySupplier(s) {
    const [admin, input] = await outlets[route]({ ...s, admin: s.supplier.admin, outlet: fileOutlet(s) });
    return [admin, { ...input, distributorId: s.fileDistributorId }];
  }
  return { [route]: [outlets[route], bySupplier] };
}

export const CATALOGUE = {
  'GET /organisation': (s) => [s.admin],
  'PUT /organisation': (s) => [s.admin, { name: s.named('vans'), timeZone: s.admin.user.org.timeZone }],
  'POST /organisation/hide-checklist': (s) => [s.admin],
  'GET /company': (s) => [s.admin],
  'PUT /company': (s) => [s.admin, s.company],
  'GET /company/logo': (s) => s.admin.upload('/company/logo', { file: PICTURE }).then(() => [s.admin]),
  'POST /company/logo': (s) => [s.admin, { file: PICTURE }],
  'DELETE /company/logo': (s) => [s.admin],
  'GET /documents/preview': (s) => [s.admin],

  ...catalogue('/products', newProduct),
  'GET /products/:id': (s) => [s.admin, { id: s.copyId }],
  'PUT /products/:id/selling-price': (s) => [s.admin, { id: s.copyId, sellingPrice: 130 }],
  ...importing('products', 'admin', (s) => [
    ['SKU', 'Name', 'Barcode', 'Units per case', 'Price'],
    [unique(), s.named('tea'), '012345678905', 6, 2.5],
  ]),
  'GET /exports/products': (s) => [s.admin],

  ...outlets,
  ...forBothSides('POST /outlets'),
  ...forBothSides('PUT /outlets/:id'),
  ...forBothSides('POST /imports/outlets'),
  ...forBothSides('POST /imports/outlets/:id/preview'),
  ...forBothSides('POST /imports/outlets/:id/apply'),
  ...forBothSides('GET /imports/outlets/:id/bad-rows'),
  'GET /outlets/:id': (s) => [s.admin, { id: s.outletId }],
  'GET /outlet-choices': (s) => [s.admin],
  'GET /exports/outlets': (s) => [s.admin],

  ...catalogue('/chains', newName),
  ...catalogue('/photo-categories', newName),
  ...importing('stock', 'supervisor', (s) => [
    ['SKU', 'Minimum', 'Target', 'Counted'],
    [s.sku, 10, 50, 5],
  ]),
};
