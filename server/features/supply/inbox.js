import { found } from '../../../domain/errors/index.js';
import { keyMatcher, looseKey } from '../../../domain/names.js';
import { SENT_STATES, summariseLines } from '../../../domain/procurement.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { findSentOrder, listSentOrders } from '../../supplierView/purchaseOrders.js';
import { listProducts } from '../catalogue/service.js';
import { chosenDistributors, findDistributor, idAndName, newestPage } from './narrowing.js';

const PAGE_SIZE = 40;

/** Gives a distributor's orders whose number or sender matches `search`, or that hold a product that does. */
function orderFinder(ctx, search) {
  if (!looseKey(search)) return (distributor) => listSentOrders(ctx, distributor);
  const isMatch = keyMatcher(search);
  const products = listProducts(ctx).products.filter(({ sku, name }) => isMatch(looseKey(`${sku} ${name}`)));
  const productIds = products.map(({ id }) => id);

  return (distributor) => {
    const holding = productIds.length > 0 ? listSentOrders(ctx, distributor, productIds) : [];
    const numbers = new Set(holding.map(({ number }) => number));
    return listSentOrders(ctx, distributor).filter(
      ({ number }) => numbers.has(number) || isMatch(looseKey(`PO-${number} ${distributor.name}`)),
    );
  };
}

function matchingOrders(ctx, distributors, { distributorId, search }) {
  const find = orderFinder(ctx, search);
  return chosenDistributors(distributors, distributorId).flatMap((distributor) =>
    find(distributor).map(({ number, state, sentAt }) => {
      const cursor = `${sentAt}${String(number).padStart(9, '0')}${distributor.id}`;
      return { distributor, number, state, cursor };
    }),
  );
}

const inState = (orders, state) => orders.filter((order) => !state || order.state === state);

function withLines(ctx, { distributor, number }) {
  const order = found(findSentOrder(ctx, distributor, number));
  return { ...order, ...summariseLines(order.lines), currency: ctx.actor.org.currency };
}

/** One page of orders, newest first and without their lines, and how many there are in each state. */
export function readInbox(ctx, filters) {
  const distributors = loadDistributors(ctx);
  const orders = matchingOrders(ctx, distributors, filters);
  const { page, next } = newestPage(inState(orders, filters.state), { after: filters.after, size: PAGE_SIZE });
  return {
    distributors: distributors
      .filter(({ id, kind }) => kind === 'linked' || id === filters.distributorId)
      .map(idAndName),
    hasOrders: orders.length > 0 || distributors.some((one) => listSentOrders(ctx, one).length > 0),
    counts: Object.fromEntries(SENT_STATES.map((state) => [state, inState(orders, state).length])),
    items: page.map((order) => ({ ...withLines(ctx, order), lines: undefined })),
    next,
  };
}

/** Every order inside the filters, with its lines. */
export function readWholeInbox(ctx, filters) {
  const orders = inState(matchingOrders(ctx, loadDistributors(ctx), filters), filters.state);
  return newestPage(orders, { size: Infinity }).page.map((order) => withLines(ctx, order));
}

export const readPurchase = (ctx, { distributorId, number }) =>
  withLines(ctx, { distributor: findDistributor(loadDistributors(ctx), distributorId), number });
