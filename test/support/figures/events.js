import { addDays, dayNumber, earlier, firstDayOf, lastDayOf, monthOf } from '../../../domain/calendar.js';
import { rebuildSalesIndex } from '../../../server/features/salesIndex/service.js';
import { insert, insertOrder, insertPhoto, insertReport, insertSalesReport, insertShipment } from './rows.js';

const some = (random, most, make) => Array.from({ length: random.integer(1, most) }, make);
const anySeller = ({ random, files, links }) => random.pick([...files, ...links]);

function reportDays({ ctx, random, products, today }, seller, fromDay, lastDay) {
  const toDay = earlier(lastDay, today);
  if (random.chance(0.3)) seller.outlets.push(seller.newOutlet());
  const sales = some(random, 12, () => ({
    day: addDays(fromDay, random.integer(0, dayNumber(toDay) - dayNumber(fromDay))),
    outletNumber: random.pick(seller.outlets).number,
    productNumber: random.pick(products).number,
    qty: random.integer(-5, 20),
  }));
  const state = random.chance(0.95) ? 'published' : 'publishing';
  insertSalesReport(ctx, {
    distributorId: seller.id,
    state,
    fromDay,
    toDay,
    overlap: random.pick(['replace', 'add']),
    sales,
  });
}

/** Mostly the whole month, and now and then a few days short at either end. */
export function reportMonth(trade, seller, month) {
  const shortBy = () => (trade.random.chance(0.15) ? trade.random.integer(3, 6) : 0);
  const fromDay = earlier(addDays(firstDayOf(month), shortBy()), trade.today);
  reportDays(trade, seller, fromDay, addDays(lastDayOf(month), -shortBy()));
}

function changeOutlet(trade, seller, column, value) {
  const { id } = trade.random.pick(seller.outlets);
  trade.ctx.db.run(`UPDATE outlets SET ${column} = :value WHERE id = :id`, { id, value });
  return id;
}

/** What can happen to a random trade. Call them in `db.write()`. */
export const EVENTS = {
  reportMonthAgain: (trade) => reportMonth(trade, trade.random.pick(trade.files), monthOf(trade.anyDay())),
  reportSomeDays(trade) {
    const { random, files, anyDay } = trade;
    const fromDay = anyDay();
    reportDays(trade, random.pick(files), fromDay, addDays(fromDay, random.integer(0, 45)));
  },
  undoReport({ ctx: { db, actor }, random }) {
    const [number = 0] =
      random.pick(db.rows('SELECT number FROM reports WHERE org_id = :orgId ORDER BY number', actor)) ?? [];
    db.run("UPDATE reports SET state = 'undone' WHERE number = :number", { number });
  },
  listOutlets({ ctx, random, files }) {
    const seller = random.pick(files);
    const reportNumber = insertReport(ctx, { distributorId: seller.id, kind: 'outlets' });
    for (const { number } of seller.outlets.filter(() => random.chance(0.6))) {
      insert(ctx.db, 'report_outlets', { reportNumber, outletNumber: number, closed: random.pick([0, 1, 1, null]) });
    }
  },
  reportStock({ ctx, random, files, products, anyDay }) {
    const day = anyDay();
    const reportNumber = insertReport(ctx, {
      distributorId: random.pick(files).id,
      kind: 'stock',
      fromDay: day,
      toDay: day,
    });
    for (const { number } of products.filter(() => random.chance(0.8))) {
      insert(ctx.db, 'report_stock', { reportNumber, productNumber: number, qty: random.integer(0, 9) });
    }
  },
  countStock({ random, links, anyDay }) {
    const { ctx, products } = random.pick(links);
    for (const { id } of products.filter(() => random.chance(0.6))) {
      ctx.db.run(
        `INSERT INTO stock (org_id, product_id, qty, moved_at) VALUES (:orgId, :id, :qty, :day || 'T12:00:00.000Z')
         ON CONFLICT DO UPDATE SET qty = excluded.qty, moved_at = excluded.moved_at`,
        { orgId: ctx.actor.orgId, id, qty: random.integer(-3, 30), day: anyDay() },
      );
    }
  },
  takeOrders({ random, links, anyDay }) {
    const { ctx, outlets, products } = random.pick(links);
    some(random, 12, () => {
      const state = random.pick(['approved', 'approved', 'delivered', 'submitted', 'rejected']);
      const lines = some(random, 3, () => ({ product: random.pick(products), qty: random.integer(1, 30) }));
      return insertOrder(ctx, { outlet: random.pick(outlets), day: anyDay(), state, lines });
    });
  },
  takePhoto({ random: { pick }, links, anyDay }) {
    const { ctx, outlets, categoryIds, chainIds } = pick(links);
    insertPhoto(ctx, { outlet: pick(outlets), day: anyDay(), categoryId: pick(categoryIds), chainId: pick(chainIds) });
  },
  receiveShipment({ random, links, anyDay }) {
    const { ctx, id, products } = random.pick(links);
    insertShipment(ctx, { linkId: id, productId: random.pick(products).id, qty: random.integer(1, 99), day: anyDay() });
  },
  addOutlet(trade) {
    const seller = anySeller(trade);
    seller.outlets.push(seller.newOutlet());
  },
  closeOutlet: (trade) => changeOutlet(trade, anySeller(trade), 'closed_on', trade.anyDay()),
  reopenOutlet(trade) {
    const seller = anySeller(trade);
    const [outletId, closedOn] = [changeOutlet(trade, seller, 'closed_on', null), trade.anyDay()];
    trade.ctx.db.run('REPLACE INTO outlet_closures VALUES (:orgId, :outletId, :closedOn, :reopenedOn)', {
      ...{ orgId: seller.ctx.actor.orgId, outletId, closedOn },
      reopenedOn: addDays(closedOn, trade.random.integer(1, 90)),
    });
  },
  moveOutletToChain(trade) {
    const seller = anySeller(trade);
    changeOutlet(trade, seller, 'chain_id', trade.random.pick(seller.chainIds));
  },
  moveOutletToDistributor(trade) {
    changeOutlet(trade, trade.files[0], 'distributor_id', trade.random.pick([null, trade.files[1].id]));
  },
  mergeChains({ ctx: { db, actor } }) {
    db.run(
      "REPLACE INTO name_merges (org_id, kind, name_key, into_name) VALUES (:orgId, 'chain', 'east', 'South')",
      actor,
    );
  },
  unlistSku({ ctx: { db }, random, links, products }) {
    const listing = { linkId: random.pick(links).id, productId: random.pick(products).id };
    db.run('DELETE FROM link_skus WHERE link_id = :linkId AND product_id = :productId', listing);
  },
  endLink: ({ ctx: { db }, links }) =>
    db.run("UPDATE supply_links SET state = 'ended' WHERE id = :id", { id: links[0].id }),
  endFileDistributor({ ctx: { db }, random, files, links, anyDay }) {
    const handover = { id: files[0].id, month: monthOf(anyDay()), linkId: random.pick(links).id };
    db.run('UPDATE file_distributors SET end_month = :month WHERE id = :id', handover);
    if (random.chance(0.5))
      db.run('UPDATE supply_links SET continues_distributor_id = :id WHERE id = :linkId', handover);
  },
  letDaysPass(trade) {
    trade.today = addDays(trade.today, trade.random.integer(1, 2));
  },
  rebuildIndex: ({ ctx }) => rebuildSalesIndex(ctx.db),
};
