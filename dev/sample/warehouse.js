import { addDays } from '../../domain/calendar.js';
import { recordPurchase, recordStock } from './fieldWork.js';

const SHARE_RUNNING_LOW = 0.2;

/** Levels in whole cases that suit how much of the product so many outlets buy. */
export function inventLevels(random, { reach, unitsPerCase }, outletCount) {
  const weekOfCases = (outletCount * reach * (1.2 + 3 * reach)) / 5.5;
  const weeks = (count) => Math.ceil(weekOfCases * count) * unitsPerCase;
  const qty = weeks(random.chance(SHARE_RUNNING_LOW) ? random.between(0.4, 1.7) : random.between(2.4, 6));
  return { qty, minStock: weeks(2), targetStock: weeks(6) };
}

/** Today's stock, with purchase orders that are on their way, partly in and cancelled. */
export function addWarehouse({ random, today, instant }, { supervisor, ranges, outlets }) {
  const daysAgo = (count) => instant(addDays(today, -count), 11);
  for (const range of ranges) {
    for (const product of range) {
      recordStock(supervisor, {
        productId: product.id,
        ...inventLevels(random, product, outlets.length),
        at: instant(today, 6),
      });
    }
    const linesFrom = (start) =>
      range.slice(start, start + 4).map(({ id, unitsPerCase }) => ({ productId: id, qty: 40 * unitsPerCase }));
    recordPurchase(supervisor, { lines: linesFrom(0), at: daysAgo(3), state: 'cancelled' });
    recordPurchase(supervisor, {
      lines: linesFrom(4),
      at: daysAgo(2),
      receivedAt: instant(today, 7),
      receivedLines: linesFrom(4).slice(0, 2),
    });
    recordPurchase(supervisor, { lines: linesFrom(8), at: daysAgo(1) });
  }
}
