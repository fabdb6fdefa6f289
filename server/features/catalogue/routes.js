import * as schemas from '../../../domain/schemas/catalogue.js';
import { byId, nothing } from '../../../domain/schemas/common.js';
import { inReader } from '../../workers/pools.js';
import { importEndpoints } from '../imports/service.js';
import { refileDrafts } from '../purchasing/service.js';
import { setOutletActive } from './closures.js';
import { addNamed, listCategories, rename, setNamedActive } from './names.js';
import { outletImport } from './outletImport.js';
import { changeOutlet, createOutlet, getOutlet, outletChoices } from './outlets.js';
import { productImport } from './productImport.js';
import { addProduct, changeProduct, getProduct, setProductActive, setSellingPrice } from './products.js';

function changeProductAndDrafts(ctx, edit) {
  changeProduct(ctx, edit);
  refileDrafts(ctx.db, ctx.actor.orgId);
}

const longList = (file, name) => ({ handle: inReader(import.meta.url, file, name), transaction: false });

const withInput = (handle, fixed) => (ctx, input) => handle(ctx, { ...input, ...fixed });

const archiving = (path, setActive) => [
  { route: `POST ${path}/:id/archive`, schema: byId, handle: withInput(setActive, { active: false }) },
  { route: `POST ${path}/:id/restore`, schema: byId, handle: withInput(setActive, { active: true }) },
];

const naming = (path, kind) => [
  { route: `POST ${path}`, schema: schemas.newName, handle: withInput(addNamed, { kind }) },
  { route: `PUT ${path}/:id`, schema: schemas.changedName, handle: withInput(rename, { kind }) },
  ...archiving(path, withInput(setNamedActive, { kind })),
];

const forMembers = [
  { route: 'GET /products', ...longList('./products.js', 'productsJson') },
  { route: 'GET /outlets', ...longList('./outlets.js', 'outletsJson') },
  { route: 'GET /chains', ...longList('./names.js', 'listChains') },
  { route: 'GET /photo-categories', handle: listCategories },
].map((endpoint) => ({ ...endpoint, permission: 'member', schema: nothing }));

const forAdmins = [
  { route: 'POST /products', schema: schemas.typedProduct(), handle: addProduct },
  { route: 'GET /products/:id', schema: byId, handle: getProduct },
  { route: 'PUT /products/:id', schema: schemas.changedProduct, handle: changeProductAndDrafts },
  { route: 'PUT /products/:id/selling-price', schema: schemas.sellingPrice, handle: setSellingPrice },
  ...archiving('/products', setProductActive),
  { route: 'GET /outlet-choices', schema: nothing, handle: outletChoices },
  { route: 'POST /outlets', schema: schemas.typedOutlet, handle: createOutlet },
  { route: 'GET /outlets/:id', schema: byId, handle: getOutlet },
  { route: 'PUT /outlets/:id', schema: schemas.changedOutlet, handle: changeOutlet },
  ...archiving('/outlets', setOutletActive),
  ...naming('/chains', 'chain'),
  ...naming('/photo-categories', 'category'),
].map((endpoint) => ({ ...endpoint, permission: 'administer' }));

export const endpoints = [...forMembers, ...forAdmins, ...[productImport, outletImport].flatMap(importEndpoints)];
