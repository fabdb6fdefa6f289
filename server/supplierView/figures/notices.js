import { earlier, monthOf, monthRange } from '../../../domain/calendar.js';
import { hasReported, previousPeriod } from '../../../domain/periods.js';

function distributorsWith(censuses, monthsOf) {
  return censuses.flatMap((census) => {
    const { distributor } = census.book;
    const { from, to } = census.period;
    const months = monthsOf(monthRange(from, earlier(to, monthOf(distributor.today))), distributor, census);
    return months.length > 0 ? [{ id: distributor.id, name: distributor.name, months }] : [];
  });
}

/** The distributors that still owe all or part of some months of the period. */
export const missingReports = (censuses) =>
  distributorsWith(censuses, (months, distributor, { book: { reported } }) =>
    months.filter((month) => reported(month).isOwed).map((month) => ({ month, status: reported(month).status })),
  );

/** The distributors with sales on either side of the comparison, and the months of the period that it leaves out. */
export const uncomparedMonths = (censuses) =>
  distributorsWith(censuses, (months, distributor, { period, pairs }) => {
    if (!hasReported(distributor, { from: previousPeriod(period).from, to: period.to })) return [];
    return months.filter((month) => !pairs.some((pair) => pair.month === month));
  });
