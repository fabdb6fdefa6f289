import { found } from '../../../domain/errors/index.js';
import { NO_CHAIN } from '../../../domain/schemas/analytics.js';
import { findProductBySku } from '../../features/catalogue/service.js';
import { loadDistributors } from '../distributors.js';
import { loadNames } from '../names.js';
import { loadActivity, loadOutletChains } from '../outlets.js';
import { loadProducts } from '../products.js';
import { loadReportedMonths } from '../reportedMonths.js';
import { openSales } from '../sales.js';

const isOwnChain = ({ db, actor: { orgId } }, id) =>
  db.value('SELECT 1 FROM chains WHERE org_id = :orgId AND id = :id', { orgId, id });

/** A chain answers to its id among the filters, and to the one that the supplier's own outlets carry. */
const findChain = (ctx, chainId, { chains, positionOf }) =>
  found(isOwnChain(ctx, chainId) ? chains[positionOf.get(chainId)] : chains.find(({ id }) => id === chainId));

/** `chainOf` leads from an outlet's number to one of its owner's chains, and `chainPositions` on to the supplier's. */
function ownersChains(db, orgId, { chains, chain, positionOf }) {
  const { chainIds, chainOf } = loadOutletChains(db, orgId);
  const chainPositions = new Int32Array(chainIds.map((id) => positionOf.get(id) ?? chains.length - 1));
  const wantedChains = chainPositions.map((position) => Number(!chain || chains[position] === chain));
  return { chainOf, chainPositions, wantedChains };
}

function listedProducts({ kind, products }) {
  if (kind === 'file') return () => true;
  const listed = new Set(products);
  return (product) => listed.has(product.number);
}

/**
 * What a request's filters select. `distributor`, `chain` and `product` are the chosen ones or null, and `books` hold
 * the sales and outlets of each distributor that lists any of `products`. Tallies have a row for each product, which
 * is its number less `firstProduct`, and then `anyRow`, for whoever bought any of them.
 */
export function resolveScope(ctx, { distributorId, chainId, sku }) {
  const { db } = ctx;
  const everyDistributor = loadDistributors(ctx);
  const { entries, positionOf } = loadNames(ctx, 'chain', everyDistributor);
  const chains = [...entries, { id: NO_CHAIN, name: null }];

  const distributor = distributorId ? found(everyDistributor.find(({ id }) => id === distributorId)) : null;
  const chain = chainId ? findChain(ctx, chainId, { chains, positionOf }) : null;
  const product = sku ? found(findProductBySku(ctx, sku)) : null;
  const distributors = distributor ? [distributor] : everyDistributor;
  const products = product ? [product] : loadProducts(ctx).byNumber;
  const firstProduct = products[0]?.number ?? 0;
  const anyRow = (products.at(-1)?.number ?? -1) + 1 - firstProduct;

  const chainsOf = {};
  const books = distributors.flatMap((each) => {
    const lists = listedProducts(each);
    if (!products.some(lists)) return [];
    const sales = openSales(db, each);
    chainsOf[each.orgId] ??= ownersChains(db, each.orgId, { chains, chain, positionOf });
    const [activity, reported] = [loadActivity(db, sales), loadReportedMonths(db, sales)];
    return { distributor: each, sales, activity, reported, lists, product, ...chainsOf[each.orgId] };
  });

  return { everyDistributor, distributors, chains, products, books, distributor, chain, product, firstProduct, anyRow };
}
