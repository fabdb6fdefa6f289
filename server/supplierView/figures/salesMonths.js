import { earlier, later } from '../../../domain/calendar.js';
import { DAY_BITS, forEachOutlet } from '../ledger.js';
import { loadLedger, loadMonthTotals, openSales } from '../sales.js';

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

/** The months with a sale inside the filters, oldest first. */
export function monthsWithSales(db, books) {
  const months = books.flatMap((book) => {
    const ledger = loadLedger(db, book.sales);
    const hasSales = new Uint8Array(ledger.months.length);
    forEachOutlet(ledger, book, (outlet, start, end) => {
      for (let line = start; line < end; line += 1) hasSales[ledger.days[line] >> DAY_BITS] = 1;
    });
    return ledger.months.filter((month, position) => hasSales[position]);
  });
  return [...new Set(months)].sort();
}
