import { earlier, later } from '../../../domain/calendar.js';
import { forEachRun, MONTH_MASK } from '../ledger.js';
import { loadLedgers } from '../ledgers.js';
import { loadMonthTotals, openSales } from '../sales.js';

function edgeMonth(db, distributors, find, pick) {
  const months = distributors.flatMap((distributor) => {
    const sales = openSales(db, distributor);
    // A linked distributor's month may hold nothing but other suppliers' products.
    return [...sales.daysByMonth.keys()][find]((month) => loadMonthTotals(db, sales, month).products.length > 0) ?? [];
  });
  return months.length > 0 ? months.reduce(pick) : null;
}

export const firstSaleMonth = (db, distributors) => edgeMonth(db, distributors, 'find', earlier);
export const lastSaleMonth = (db, distributors) => edgeMonth(db, distributors, 'findLast', later);

function monthsSoldIn(ledger, book) {
  let sold = 0;
  forEachRun(ledger, book, (start, end) => {
    for (let line = start; line < end; line += 1) sold |= 1 << (ledger.lines.keys[line] & MONTH_MASK);
  });
  return ledger.months.filter((month, at) => (sold >> at) & 1);
}

/** The months with a sale inside the filters, oldest first. */
export function monthsWithSales(db, books) {
  const months = books.flatMap((book) => loadLedgers(db, book.sales).flatMap((ledger) => monthsSoldIn(ledger, book)));
  return [...new Set(months)].sort();
}
