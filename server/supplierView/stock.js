import { dayIn } from '../../domain/calendar.js';
import { sum } from '../../domain/lists.js';
import { daysOfCover, recentWindow } from '../../domain/stockCover.js';
import { latestChange, remember } from './memory.js';
import { monthlySales, openSales } from './sales.js';

const BYTES_PER_LEVEL = 100;

const bytesOf = (levels) => levels.length * BYTES_PER_LEVEL;

const stampOfLevels = (db, { kind, orgId, timeZone, stockReport }) =>
  kind === 'linked' ? `${latestChange(db, orgId, 'product')} ${timeZone}` : stockReport?.number;

const readLevels = (db, { id, timeZone }) =>
  db
    .rows(
      `SELECT p.number, s.qty, s.moved_at FROM products p CROSS JOIN stock s ON s.org_id = p.org_id AND s.product_id = p.id
       WHERE p.link_id = :id AND s.moved_at IS NOT NULL ORDER BY p.id`,
      { id },
    )
    .map(([number, qty, movedAt]) => ({ number, qty, day: dayIn(timeZone, movedAt) }));

function linkedLevels(db, distributor) {
  const { id, products } = distributor;
  const load = () => readLevels(db, distributor);
  return remember(db, { key: `stock ${id}`, stamp: stampOfLevels(db, distributor), load, bytesOf })
    .filter(({ number }) => products[number] >= 0)
    .map(({ number, qty, day }) => ({ productNumber: products[number], qty, day }));
}

const reportedLevels = (db, { stockReport }) =>
  db.all('SELECT product_number, qty, :toDay AS day FROM report_stock WHERE report_number = :number', stockReport);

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

const hasStock = ({ sharesStock, stockReport, lastDay, today }) => (sharesStock || stockReport) && lastDay >= today;

const loadCover = (db, distributor) =>
  remember(db, {
    key: `cover ${distributor.id}`,
    stamp: `${stampOfLevels(db, distributor)} ${distributor.today} ${openSales(db, distributor).stamp}`,
    load: () => coverOf(db, distributor),
    bytesOf,
  });

/**
 * Stock that the supplier may see, as `{distributorId, productNumber, qty, day, dailyRate, daysOfCover}` with its own
 * product numbers. The rate is null where no sales are reported, and the cover wherever nothing is selling.
 */
export const stockCover = ({ db }, distributors) =>
  [].concat(...distributors.filter(hasStock).map((distributor) => loadCover(db, distributor)));
