import { toMajor } from '../../../domain/money.js';
import { keyMatcher, looseKey } from '../../../domain/names.js';
import { lineAmount, outstandingQty, purchaseProgress } from '../../../domain/procurement.js';
import { nameStock, narrowStock, stockSearchText } from '../../../domain/stockCover.js';
import { toCsv } from '../../tables/write.js';
import { todayOf } from '../../today.js';
import { readPurchase, readWholeInbox } from './inbox.js';
import { readStock } from './stock.js';

const PROGRESS = { open: 'Open', partReceived: 'Part received', received: 'Received', cancelled: 'Cancelled' };

const amount = (minor, { currency }) => minor && toMajor(minor, currency);

const STOCK_COLUMNS = {
  SKU: (row) => row.sku,
  Product: (row) => row.name,
  Distributor: (row) => row.distributor,
  'Stock date': (row) => row.day,
  'Units in stock': (row) => row.qty,
  'Units sold a day': (row) => row.dailyRate,
  'Days of cover': (row) => row.daysOfCover,
  'Units on order': (row) => row.onOrder,
};

const PURCHASE_COLUMNS = {
  Distributor: ({ order }) => order.distributor,
  Order: ({ order }) => `PO-${order.number}`,
  Sent: ({ order }) => order.day,
  State: ({ order }) => PROGRESS[purchaseProgress(order)],
  SKU: ({ line }) => line.sku,
  Product: ({ line }) => line.name,
  'Units per case': ({ line }) => line.unitsPerCase,
  'Units ordered': ({ line }) => line.qty,
  'Units received': ({ line }) => line.receivedQty,
  'Units to come': ({ order, line }) => (order.state === 'sent' ? outstandingQty(line) : 0),
  'Unit price': ({ order, line }) => amount(line.price, order),
  Amount: ({ order, line }) => amount(lineAmount(line), order),
  Currency: ({ order }) => order.currency,
};

function csvFile(name, columns, records) {
  const cells = Object.values(columns);
  const rows = records.map((record) => cells.map((cell) => cell(record)));
  return { name: `${name}.csv`, body: toCsv([Object.keys(columns), ...rows]) };
}

const lineRecords = (order) => order.lines.map((line) => ({ order, line }));

export function exportStock(ctx, filters) {
  const stock = readStock(ctx);
  const isMatch = keyMatcher(filters.search);
  const rows = narrowStock(nameStock(stock), filters).filter((row) => isMatch(looseKey(stockSearchText(row))));
  return csvFile(`stock-${stock.today}`, STOCK_COLUMNS, rows);
}

export function exportInbox(ctx, filters) {
  const orders = ctx.db.atomically(() => readWholeInbox(ctx, filters));
  const today = todayOf(ctx);
  return csvFile(`purchase-orders-${today}`, PURCHASE_COLUMNS, orders.flatMap(lineRecords));
}

export function exportPurchase(ctx, address) {
  const order = readPurchase(ctx, address);
  return csvFile(`${order.distributor} PO-${order.number}`, PURCHASE_COLUMNS, lineRecords(order));
}
