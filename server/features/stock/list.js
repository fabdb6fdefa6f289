import { indexBy } from '../../../domain/lists.js';
import { inSkuOrder } from '../../../domain/names.js';
import { latestChange, remember } from '../../supplierView/memory.js';
import * as queries from './queries.js';

const BYTES_PER_PRODUCT = 400;

function withChanges(db, orgId, { products, seq }) {
  const changed = new Set(queries.listChangedIds(db, { orgId, seq }));
  const fresh = indexBy(queries.listStockOf(db, orgId, [...changed]), ({ productId }) => productId);
  // Each keeps its place, so that two suppliers' products with one SKU never swap under the cursor.
  const updated = products.map((product) => {
    if (!changed.has(product.productId)) return product;
    const replacement = fresh.get(product.productId);
    fresh.delete(product.productId);
    return replacement;
  });
  return inSkuOrder([...updated.filter(Boolean), ...fresh.values()]);
}

/**
 * Every product in use, as `loadStock` gives one. A thread that only reads keeps the list, and reads only what has changed
 * since. So change neither it nor its products.
 */
export function listStock({ db, actor: { orgId } }) {
  const seq = Math.max(latestChange(db, orgId, 'product'), latestChange(db, orgId, 'levels'));
  const suppliers = queries.nameLinkedSuppliers(db, orgId);
  return remember(db, {
    key: `stock list ${orgId}`,
    stamp: `${seq} ${suppliers}`,
    load: (kept) => ({
      seq,
      suppliers,
      products: kept?.suppliers === suppliers ? withChanges(db, orgId, kept) : queries.listStock(db, orgId),
    }),
    bytesOf: ({ products }) => products.length * BYTES_PER_PRODUCT,
  }).products;
}
