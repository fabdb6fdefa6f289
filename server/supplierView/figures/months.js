import { addMonths, firstDayOf, lastDayOf, monthRange } from '../../../domain/calendar.js';
import { percentOf } from '../../../domain/distribution.js';
import { groupBy, sum } from '../../../domain/lists.js';
import { chartPeriod } from '../../../domain/periods.js';
import { monthlyShipments } from '../purchaseOrders.js';
import { roundVolume } from './measure.js';

/** The months of the charts, to be added to. A total stays null for as long as nobody has reported it. */
export function emptyMonths(period) {
  const { from, to } = chartPeriod(period);
  const totals = { qty: null, volume: null, lastYear: null, outlets: 0, activeOutlets: 0 };
  return monthRange(from, to).map((month) => ({ month, yearBefore: addMonths(month, -12), ...totals }));
}

export function addToMonths(months, { book, activeByMonth }, { buyersByMonth, soldIn }) {
  const isReported = (month) => book.reported(month).hasReport;
  months.forEach((totals, at) => {
    if (isReported(totals.yearBefore)) totals.lastYear += soldIn(totals.yearBefore).volume;
    if (!isReported(totals.month)) return;
    const { qty, volume } = soldIn(totals.month);
    totals.qty += qty;
    totals.volume += volume;
    totals.outlets += buyersByMonth[at];
    totals.activeOutlets += activeByMonth[at];
  });
}

/** Null where there can be none: shipments go to a warehouse and so have no chain, and only linked distributors have any. */
export function loadShipments(ctx, { books, chain, product }, months) {
  const distributors = books.map((book) => book.distributor).filter(({ kind }) => kind === 'linked');
  if (chain || distributors.length === 0) return null;
  const days = { fromDay: firstDayOf(months[0].month), toDay: lastDayOf(months.at(-1).month) };
  const shipments = monthlyShipments(ctx, { distributors, ...days });
  return shipments.filter(({ productNumber }) => !product || productNumber === product.number);
}

export function presentMonths({ scope, period, months, measure }, shipments, presentMonth) {
  const shippedIn = groupBy(shipments ?? [], ({ month }) => month);
  const volumeOf = ({ productNumber, qty }) => qty * measure.perUnit[productNumber - scope.firstProduct];
  return months.map(({ month, qty, volume, lastYear, outlets, activeOutlets }) => ({
    month,
    inPeriod: month >= period.from,
    soFar: month === presentMonth,
    incomplete: scope.books.some(({ reported }) => reported(month).isOwed),
    volume: roundVolume(volume),
    qty,
    lastYear: roundVolume(lastYear),
    shipments: shipments && roundVolume(sum((shippedIn.get(month) ?? []).map(volumeOf))),
    outlets,
    activeOutlets,
    percent: percentOf(outlets, activeOutlets),
  }));
}
