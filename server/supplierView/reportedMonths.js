import { dayNumber } from '../../domain/calendar.js';
import { monthStatus, owesMonth } from '../../domain/coverage.js';
import { countingDay, hasReported } from '../../domain/periods.js';
import { remember } from './memory.js';

const MOST_MONTHS = 300;
const BYTES_PER_MONTH = 100;

/** The number of a day that does not come. */
export const NEVER = -(2 ** 30);

export function countingDayNumber(distributor, period) {
  const day = countingDay(distributor, period);
  return day ? dayNumber(day) : NEVER;
}

function createLookup(distributor) {
  const known = new Map();
  return (month) => {
    if (!known.has(month)) {
      if (known.size === MOST_MONTHS) known.clear();
      known.set(month, {
        status: monthStatus(distributor, month),
        isOwed: owesMonth(distributor, month),
        hasReport: hasReported(distributor, { from: month, to: month }),
        countingDay: countingDayNumber(distributor, { from: month, to: month }),
      });
    }
    return known.get(month);
  };
}

/** Gives a lookup of how the distributor of `openSales` has reported a month: `{status, isOwed, hasReport, countingDay}`. */
export const loadReportedMonths = (db, { distributor, stamp }) =>
  remember(db, {
    key: `months ${distributor.id}`,
    stamp: `${stamp} ${distributor.today} ${distributor.endMonth}`,
    load: () => createLookup(distributor),
    bytesOf: () => MOST_MONTHS * BYTES_PER_MONTH,
  });
