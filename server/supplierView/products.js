import { listProducts } from '../features/catalogue/service.js';
import { latestChange, remember } from './memory.js';

const BYTES_PER_PRODUCT = 400;

/** The acting supplier's own products, `bySku` and `byNumber`. Both lists are shared between requests: change neither. */
export function loadProducts(ctx) {
  const { orgId } = ctx.actor;
  function load() {
    const { products } = listProducts(ctx);
    return { bySku: products, byNumber: products.toSorted((a, b) => a.number - b.number) };
  }
  const bytesOf = ({ bySku }) => bySku.length * BYTES_PER_PRODUCT;
  return remember(ctx.db, { key: `catalogue ${orgId}`, stamp: latestChange(ctx.db, orgId, 'product'), load, bytesOf });
}
