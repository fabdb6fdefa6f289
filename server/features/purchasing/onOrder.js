import { packRecords } from '../../../domain/lists.js';
import { listStock } from '../stock/service.js';
import * as queries from './queries.js';

function loadOnOrder({ db, actor }) {
  const onOrder = new Map(queries.listOnOrder(db, actor.orgId));
  return ({ productId }) => onOrder.get(productId) ?? 0;
}

export function addOnOrder(ctx, products) {
  const onOrderOf = loadOnOrder(ctx);
  for (const product of products) product.onOrder = onOrderOf(product);
  return products;
}

/** A reader's task: every product's stock and what is on order, packed. */
export function positionsJson(ctx) {
  const [products, onOrderOf] = [listStock(ctx), loadOnOrder(ctx)];
  const { fields, rows } = packRecords(products);
  products.forEach((product, at) => rows[at].push(onOrderOf(product)));
  return JSON.stringify({ products: { fields: [...fields, 'onOrder'], rows } });
}
