import { OFFSITE_LIMIT_M } from './visits.js';

export const MAX_DECIDED_AT_ONCE = 1000;
export const MAX_EXPORTED_ORDERS = 100_000;

/** The supervisor's three lists, and the states of the orders in each. */
export const VIEW_STATES = {
  waiting: ['submitted'],
  toDeliver: ['approved'],
  past: ['approved', 'delivered', 'rejected'],
};

/** The queue that an order stands in, if it has a next step. */
export const queueOf = ({ state }) => ({ submitted: 'waiting', approved: 'toDeliver' })[state];

export const orderNumber = (number) => `SO-${number}`;

/** The document number in a search such as "SO-12", "so 12" or "#12", or null. */
export const numberIn = (search) => Number(/^\s*(?:so)?[\s#-]*(\d{1,12})\s*$/i.exec(search)?.[1]) || null;

export const documentPath = (orderId) => `/orders/${encodeURIComponent(orderId)}/document`;
export const documentUrl = (orderId) => `/api${documentPath(orderId)}`;

/** What a waiting order can count on: the stock, less what approved orders have yet to take out of it. */
const freeStock = ({ stock, promised }) => Math.max(0, stock - promised);

const ORDER_WARNINGS = {
  offsite: ({ distanceM }) => distanceM > OFFSITE_LIMIT_M,
  noGps: ({ noGps }) => noGps,
  closedOutlet: ({ outletClosed }) => outletClosed,
};

const LINE_WARNINGS = {
  price: ({ price, cataloguePrice }) => price !== cataloguePrice,
  stock: (line) => line.qty > freeStock(line),
  archivedProduct: ({ archived }) => archived,
};

export const lineWarnings = (line) => Object.keys(LINE_WARNINGS).filter((kind) => LINE_WARNINGS[kind](line));

/** What the approver should look at. None of it blocks an approval. */
export const orderWarnings = (order, lines) => [
  ...Object.keys(ORDER_WARNINGS).filter((kind) => ORDER_WARNINGS[kind](order)),
  ...Object.keys(LINE_WARNINGS).filter((kind) => lines.some(LINE_WARNINGS[kind])),
];
