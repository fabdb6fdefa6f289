import { firstDayOf, lastDayOf } from '../calendar.js';
import { isOldStock, isRunningLow } from '../stockCover.js';

export const SHORTAGE_DAYS = 30;

const isNearMonth = (day, month) => !isOldStock(day, firstDayOf(month)) && !isOldStock(lastDayOf(month), day);

/** Stock about to run out, with the sales of the next days that it cannot cover. Stock belongs to no chain. */
export function findShortages({ stock, period, filters }) {
  if (filters.chain) return [];
  return stock
    .filter((row) => isRunningLow(row) && isNearMonth(row.day, period.to))
    .map(({ sku, name, distributorId, distributorName, qty, day, dailyRate, dailyVolume, daysOfCover }) => {
      const daysShort = SHORTAGE_DAYS - qty / dailyRate;
      return {
        kind: 'stock',
        sku,
        name,
        place: { kind: 'distributor', id: distributorId, name: distributorName },
        day,
        days: daysOfCover,
        qty: Math.round(daysShort * dailyRate),
        volume: dailyVolume && Math.round(daysShort * dailyVolume),
      };
    });
}
