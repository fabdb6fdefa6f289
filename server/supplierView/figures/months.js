import { addMonths, firstDayOf, lastDayOf, monthRange } from '../../../domain/calendar.js';
import { owesMonth } from '../../../domain/coverage.js';
import { percentOf } from '../../../domain/distribution.js';
import { groupBy } from '../../../domain/lists.js';
import { chartPeriod, countingDay, hasReported } from '../../../domain/periods.js';
import { monthlyShipments } from '../purchaseOrders.js';
import { markBuyers } from '../salesBlock.js';
import { emptyTotal, roundVolume } from './measure.js';

const only = (month) => ({ from: month, to: month });

/** The months of the charts, to be added to. A total stays unset for as long as nobody has reported it. */
export function emptyMonths(period) {
  const { from, to } = chartPeriod(period);
  return monthRange(from, to).map((month) => ({
    month,
    yearBefore: addMonths(month, -12),
    outlets: 0,
    activeOutlets: 0,
  }));
}

function countMarked(outlets, marks, mark) {
  let count = 0;
  for (let at = 0; at < outlets.length; at += 1) count += Number(marks[outlets[at]] === mark);
  return count;
}

export function addBookToMonths(months, book, blockOf, measure) {
  const { distributor } = book;
  const boughtIn = new Uint8Array(book.chainAt.length);
  months.forEach((totals, at) => {
    const { month, yearBefore } = totals;
    if (hasReported(distributor, only(yearBefore)))
      measure.addTo((totals.lastYear ??= emptyTotal()), blockOf(yearBefore));
    if (!hasReported(distributor, only(month))) return;

    measure.addTo((totals.sellIn ??= emptyTotal()), blockOf(month));
    const active = book.activeOn(countingDay(distributor, only(month)));
    markBuyers(blockOf(month), boughtIn, at + 1);
    totals.outlets += countMarked(active, boughtIn, at + 1);
    totals.activeOutlets += active.length;
  });
}

/** Shipments go to a warehouse, so they have no chain, and only linked distributors record them. */
export function addShipments(ctx, months, { books, chain, product }, measure) {
  const distributors = books.map((book) => book.distributor).filter(({ kind }) => kind === 'linked');
  if (chain || distributors.length === 0) return;

  const days = { fromDay: firstDayOf(months[0].month), toDay: lastDayOf(months.at(-1).month) };
  const shipments = monthlyShipments(ctx, { distributors, ...days });
  const shipmentsOf = groupBy(
    shipments.filter(({ productNumber }) => !product || productNumber === product.number),
    ({ month }) => month,
  );
  for (const totals of months) {
    const rows = shipmentsOf.get(totals.month) ?? [];
    totals.shipments = emptyTotal();
    measure.addTo(totals.shipments, {
      products: rows.map((row) => row.productNumber),
      units: rows.map((row) => row.qty),
    });
  }
}

const volumeOf = (total) => (total ? roundVolume(total.volume) : null);

export function presentMonths(months, { books, period, presentMonth }) {
  return months.map(({ month, sellIn, lastYear, shipments, outlets, activeOutlets }) => ({
    month,
    inPeriod: month >= period.from,
    soFar: month === presentMonth,
    incomplete: books.some(({ distributor }) => owesMonth(distributor, month)),
    volume: volumeOf(sellIn),
    qty: sellIn?.qty ?? null,
    lastYear: volumeOf(lastYear),
    shipments: volumeOf(shipments),
    outlets,
    activeOutlets,
    percent: percentOf(outlets, activeOutlets),
  }));
}
