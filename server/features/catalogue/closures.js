import { found } from '../../../domain/errors/index.js';
import { nextUpdatedAt } from '../../../domain/instants.js';
import { closedAfter, CLOSED_ON_ARRIVAL } from '../../../domain/outletActivity.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { lastSaleMonths } from '../../supplierView/outlets.js';
import { todayOf } from '../../today.js';
import * as queries from './outletQueries.js';

/** Gives a function that archives or restores an outlet from today, and leaves earlier days as they were. */
export function outletCloser(ctx) {
  const { db, actor, now } = ctx;
  const today = todayOf(ctx);
  const lastSales = new Map();

  function firstClosedDay({ closedOn, distributorId, number }) {
    if (closedOn !== CLOSED_ON_ARRIVAL || !distributorId) return closedOn;
    if (!lastSales.has(distributorId)) {
      const distributor = loadDistributors(ctx).find(({ id }) => id === distributorId);
      lastSales.set(distributorId, lastSaleMonths(db, distributor));
    }
    return closedAfter(lastSales.get(distributorId).get(number));
  }

  return ({ id, active }) => {
    const key = { orgId: actor.orgId, id };
    const outlet = found(queries.findClosing(db, key));
    if (active === (outlet.closedOn === null)) return;
    const closedOn = active ? firstClosedDay(outlet) : today;
    if (closedOn < today) queries.saveClosure(db, { ...key, closedOn, reopenedOn: today });
    const updatedAt = nextUpdatedAt(now, outlet.updatedAt);
    queries.updateClosedOn(db, { ...key, closedOn: active ? null : today, updatedAt });
  };
}

export const setOutletActive = (ctx, change) => outletCloser(ctx)(change);
