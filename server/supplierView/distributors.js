import { addMonths, dayIn, earlier, firstDayOf, lastDayOf, later } from '../../domain/calendar.js';
import { compareNames } from '../../domain/names.js';
import { todayOf } from '../today.js';
import { latestChange, remember } from './memory.js';
import { loadPublishedReports } from './publishedReports.js';

const countProducts = (db, orgId) =>
  db.value('SELECT coalesce(max(number) + 1, 0) FROM products WHERE org_id = :orgId', { orgId });

function fileDistributors(ctx) {
  const { db } = ctx;
  const { orgId } = ctx.actor;
  const publishedBy = loadPublishedReports(db, orgId);
  const products = new Int32Array(countProducts(db, orgId)).map((_, number) => number);
  const today = todayOf(ctx);

  return db.all('SELECT id, name, end_month FROM file_distributors WHERE org_id = :orgId', { orgId }).map((row) => {
    const { id, name, endMonth } = row;
    const lastDay = endMonth ? earlier(today, lastDayOf(endMonth)) : today;
    return { id, name, endMonth, kind: 'file', bookId: id, orgId, today, lastDay, products, ...publishedBy(id) };
  });
}

function pairProducts(db, link) {
  const products = new Int32Array(countProducts(db, link.orgId)).fill(-1);
  const pairs = db.rows(
    `SELECT copy.number, original.number FROM products copy
     JOIN link_skus listed ON listed.link_id = copy.link_id AND listed.product_id = copy.supplier_product_id
     JOIN products original ON original.org_id = listed.org_id AND original.id = listed.product_id
     WHERE copy.link_id = :id`,
    link,
  );
  for (const [theirs, ours] of pairs) products[theirs] = ours;
  return products;
}

function linkedProducts(db, link) {
  const listed = db.value('SELECT group_concat(product_id) FROM link_skus WHERE link_id = :id', link);
  const stamp = `${latestChange(db, link.orgId, 'product')} ${listed}`;
  const bytesOf = (products) => products.byteLength + stamp.length;
  return remember(db, { key: `products ${link.id}`, stamp, load: () => pairProducts(db, link), bytesOf });
}

function linkedDistributors({ db, now, actor }) {
  const links = db.all(
    `SELECT l.id, o.name, o.id AS org_id, o.time_zone, l.shares_images, l.shares_stock, f.end_month AS handover_month,
            (SELECT min(day) FROM sales_days WHERE book_id = o.id) AS first_sale
     FROM supply_links l
     JOIN organisations o ON o.id = l.distributor_org_id
     LEFT JOIN file_distributors f ON f.org_id = l.supplier_org_id AND f.id = l.continues_distributor_id
     WHERE l.supplier_org_id = :orgId AND l.state = 'active'`,
    { orgId: actor.orgId },
  );
  return links.map(({ handoverMonth, firstSale, ...link }) => {
    const today = dayIn(link.timeZone, now);
    // Up to the handover, the same sales are in the file distributor's reports.
    const firstDay = firstSale && handoverMonth ? later(firstSale, firstDayOf(addMonths(handoverMonth, 1))) : firstSale;
    const days = { today, firstDay, lastDay: today, endMonth: null };
    return { ...link, ...days, kind: 'linked', bookId: link.orgId, reports: [], products: linkedProducts(db, link) };
  });
}

/**
 * The acting supplier's distributors, as supply links allow it to see them now. Each suits domain/coverage.js, and has:
 * - `id` (a file distributor's, or the link's) and `name`;
 * - `orgId`, whose outlet and product numbers its sales carry, and `bookId`, under which the sales index holds them;
 * - `firstDay` and `lastDay`, between which its sales count;
 * - `products`, from its product numbers to the supplier's, with -1 for those that the supplier may not see.
 * These are for working with: pick from them what a reply may hold.
 */
export function loadDistributors(ctx) {
  return [...linkedDistributors(ctx), ...fileDistributors(ctx)].sort((a, b) => compareNames(a.name, b.name));
}
