import { found } from '../../../domain/errors/index.js';
import { NO_CHAIN } from '../../../domain/schemas/analytics.js';
import { findProductBySku, listProducts } from '../../features/catalogue/service.js';
import { loadDistributors } from '../distributors.js';
import { loadNames } from '../names.js';
import { activeOn, loadActivity, loadOutletChains } from '../outlets.js';
import { openSales } from '../sales.js';
import { onlyOutlets, onlyProduct } from '../salesBlock.js';

/** By outlet number: its chain's position among `chains`, and under a chain filter whether it is `wanted`. */
function placeOutlets(db, orgId, { chains, chain, positionOf }) {
  const { chainIds, chainOf } = loadOutletChains(db, orgId);
  const positions = chainIds.map((id) => positionOf.get(id) ?? chains.length - 1);
  const chosen = chains.indexOf(chain);
  const chainAt = new Int32Array(chainOf.length);
  const wanted = new Uint8Array(chainOf.length);
  for (let number = 0; number < chainOf.length; number += 1) {
    chainAt[number] = positions[chainOf[number]];
    wanted[number] = Number(chainAt[number] === chosen);
  }
  return { chainAt, wanted: chain && wanted };
}

function listedProducts({ kind, products }) {
  if (kind === 'file') return () => true;
  const listed = new Set(products);
  return (product) => listed.has(product.number);
}

function openBook(db, distributor, { product, chainAt, wanted }) {
  const sales = openSales(db, distributor);
  const activity = loadActivity(db, distributor, sales);

  /** The month's sales inside the filters, or those of its first `days`. */
  function blockOf(month, days) {
    const whole = sales.blockOf(month, days && ((day) => Number(day.slice(8)) <= days));
    const ofProduct = product ? onlyProduct(whole, product.number) : whole;
    return wanted ? onlyOutlets(ofProduct, wanted) : ofProduct;
  }

  return {
    distributor,
    chainAt,
    months: sales.months,
    lists: listedProducts(distributor),
    activeOn: (day) => activeOn(activity, day, wanted),
    blockOf,
  };
}

/** A book's `blockOf` that filters each month only once. Let go of it before reading the next book. */
export function readOnce(book) {
  const blocks = {};
  return (month, days) => (blocks[days ? `${month} ${days}` : month] ??= book.blockOf(month, days));
}

/**
 * What a request's filters select. `distributor`, `chain` and `product` are the chosen ones or null; `products` are in
 * order of number; and `books` hold the filtered sales and outlets of each distributor that lists any of them.
 */
export function resolveScope(ctx, { distributorId, chainId, sku }) {
  const everyDistributor = loadDistributors(ctx);
  const { entries, positionOf } = loadNames(ctx, 'chain', everyDistributor);
  const chains = [...entries, { id: NO_CHAIN, name: null }];

  const distributor = distributorId ? found(everyDistributor.find(({ id }) => id === distributorId)) : null;
  const chain = chainId ? found(chains.find(({ id }) => id === chainId)) : null;
  const product = sku ? found(findProductBySku(ctx, sku)) : null;
  const distributors = distributor ? [distributor] : everyDistributor;
  const products = product ? [product] : listProducts(ctx).products.sort((a, b) => a.number - b.number);

  const owners = [...new Set(distributors.map(({ orgId }) => orgId))];
  const placesOf = new Map(owners.map((orgId) => [orgId, placeOutlets(ctx.db, orgId, { chains, chain, positionOf })]));
  const books = distributors
    .map((each) => openBook(ctx.db, each, { product, ...placesOf.get(each.orgId) }))
    .filter((book) => products.some(book.lists));

  return { distributors, chains, products, books, distributor, chain, product };
}
