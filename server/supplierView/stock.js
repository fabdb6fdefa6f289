import { dayIn } from '../../domain/calendar.js';
import { sum } from '../../domain/lists.js';
import { daysOfCover, recentWindow } from '../../domain/stockCover.js';
import { monthlySales } from './sales.js';

function linkedLevels(db, { orgId, timeZone, sharesStock, products }) {
  if (!sharesStock) return [];
  return db
    .all(
      `SELECT p.number, s.qty, s.moved_at FROM stock s CROSS JOIN products p ON p.org_id = s.org_id AND p.id = s.product_id
       WHERE s.org_id = :orgId AND s.moved_at IS NOT NULL`,
      { orgId },
    )
    .filter(({ number }) => products[number] >= 0)
    .map(({ number, qty, movedAt }) => ({ productNumber: products[number], qty, day: dayIn(timeZone, movedAt) }));
}

function reportedLevels(db, { orgId, id, lastDay, today }) {
  const hasEnded = lastDay < today;
  if (hasEnded) return [];
  return db.all(
    `SELECT s.product_number, s.qty, newest.to_day AS day
     FROM (SELECT number, to_day FROM reports
           WHERE org_id = :orgId AND distributor_id = :id AND state = 'published' AND kind = 'stock'
           ORDER BY to_day DESC, publish_order DESC LIMIT 1) newest
     JOIN report_stock s ON s.report_number = newest.number`,
    { orgId, id },
  );
}

function coverOf(db, distributor) {
  const levels = distributor.kind === 'linked' ? linkedLevels(db, distributor) : reportedLevels(db, distributor);
  const window = levels.length > 0 && recentWindow(distributor);
  const months = window ? [...monthlySales(db, distributor, window).values()] : [];

  return levels.map(({ productNumber, day, qty: booked }) => {
    // Deliveries can take the books below zero, but a warehouse is only ever empty.
    const qty = Math.max(0, booked);
    const sold = Math.max(0, sum(months.map((units) => units.get(productNumber) ?? 0)));
    return {
      distributorId: distributor.id,
      productNumber,
      qty,
      day,
      dailyRate: window ? sold / window.days : null,
      daysOfCover: window ? daysOfCover(qty, sold, window.days) : null,
    };
  });
}

/**
 * Stock that the supplier may see, as `{distributorId, productNumber, qty, day, dailyRate, daysOfCover}` with its own
 * product numbers. The rate is null where no sales are reported, and the cover wherever nothing is selling.
 */
export const stockCover = ({ db }, distributors) => distributors.flatMap((distributor) => coverOf(db, distributor));
