import { dayIn, earlier, later, monthOf } from '../../../domain/calendar.js';
import { hasSales } from '../salesBlock.js';

export const presentMonthOf = ({ actor, now }) => monthOf(dayIn(actor.org.timeZone, now));

function edgeMonth(books, find, pick) {
  const months = books.flatMap((book) => book.months[find]((month) => hasSales(book.blockOf(month))) ?? []);
  return months.length > 0 ? months.reduce(pick) : null;
}

export const firstSaleMonth = (books) => edgeMonth(books, 'find', earlier);
export const lastSaleMonth = (books) => edgeMonth(books, 'findLast', later);

/** Oldest first. */
export function monthsWithSales(books) {
  const found = new Set();
  for (const book of books) {
    for (const month of book.months) if (!found.has(month) && hasSales(book.blockOf(month))) found.add(month);
  }
  return [...found].sort();
}
