import { addMonths, monthOf } from '../../domain/calendar.js';
import { sum } from '../../domain/lists.js';
import { dayOfMonth } from '../../domain/periods.js';
import { buildLedger, MOST_MONTHS } from './ledger.js';
import { bytesOfArrays, remember } from './memory.js';
import { readDays, stampOfDays } from './sales.js';

/** The months that share a ledger, oldest first. Those that approvals still change have a small one of their own. */
function divideMonths({ kind, today }, months) {
  const firstOpen = addMonths(monthOf(today), -1);
  const settled = kind === 'linked' ? months.filter((month) => month < firstOpen) : months;
  const groups = [months.slice(settled.length)];
  for (let end = settled.length; end > 0; end -= MOST_MONTHS) {
    groups.unshift(settled.slice(Math.max(0, end - MOST_MONTHS), end));
  }
  return groups.filter(({ length }) => length > 0);
}

function planLedgers(db, sales) {
  const planOf = (months, at) => {
    const days = months.map((month) => sales.daysByMonth.get(month));
    return { name: at, months, days, stamp: stampOfDays(sales, days.flat()) };
  };
  return remember(db, {
    key: `ledgers ${sales.distributor.id}`,
    stamp: sales.stamp,
    load: () => divideMonths(sales.distributor, [...sales.daysByMonth.keys()]).map(planOf),
    bytesOf: (plans) => sum(plans.map(({ stamp }) => stamp.length)),
  });
}

const loadLedger = (db, { id, products }, { name, months, days, stamp }) =>
  remember(db, {
    key: `ledger ${name} ${id}`,
    stamp,
    load: () => ({
      months,
      ...buildLedger(
        days.map((ofMonth) => readDays(db, ofMonth)),
        products,
      ),
    }),
    bytesOf: (ledger) => sum([ledger, ledger.lines, ledger.purchases, ledger.totals].map(bytesOfArrays)),
  });

/**
 * The ledgers (see ledger.js) of `openSales`, oldest first: all, or those that reach into a period. Each has its `months`
 * and their `totals` by product.
 */
export const loadLedgers = (db, sales, period) =>
  planLedgers(db, sales)
    .filter(({ months }) => !period || (months[0] <= period.to && months.at(-1) >= period.from))
    .map((plan) => loadLedger(db, sales.distributor, plan));

/** A ledger of only the first `count` days of a month. */
export function loadFirstDays(db, sales, month, count) {
  const days = (sales.daysByMonth.get(month) ?? []).filter(({ day }) => dayOfMonth(day) <= count);
  const plan = { name: month, months: [month], days: [days], stamp: stampOfDays(sales, days) };
  return loadLedger(db, sales.distributor, plan);
}
