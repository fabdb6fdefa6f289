import { firstDayOf, lastDayOf } from '../../../domain/calendar.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { monthlySales } from '../../supplierView/sales.js';

/** All distributors' sales, as a Map from each month that has any to a Map from product number to units. */
export function soldByMonth(ctx, { from, to }) {
  const range = { fromDay: firstDayOf(from), toDay: lastDayOf(to) };
  const months = new Map();
  for (const distributor of loadDistributors(ctx)) {
    for (const [month, units] of monthlySales(ctx.db, distributor, range)) {
      const sold = months.get(month) ?? new Map();
      for (const [number, qty] of units) sold.set(number, (sold.get(number) ?? 0) + qty);
      months.set(month, sold);
    }
  }
  return months;
}
