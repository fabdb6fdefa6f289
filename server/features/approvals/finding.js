import { numberIn, VIEW_STATES } from '../../../domain/approvals.js';
import { earlier, firstDayOf, lastDayOf, later } from '../../../domain/calendar.js';
import { searchWords } from '../../../domain/names.js';
import * as queries from './queries.js';

const DAY_LENGTH = '2027-01-07'.length;
const ID_START = DAY_LENGTH + '2027-01-07T12:00:00.000Z'.length;

// A few outlets' orders are quickest gathered and sorted. With more, walking through time fills a page sooner, and
// with very many it is not worth listing them first.
const FEW_OUTLETS = 250;
const MANY_OUTLETS = 1500;

function outletMatch({ db, actor }, words) {
  const ids = queries.listOutletIds(db, { orgId: actor.orgId, words, limit: MANY_OUTLETS });
  if (ids.length === MANY_OUTLETS) return { words };
  return { outletIds: JSON.stringify(ids), ...(ids.length <= FEW_OUTLETS && { index: 'orders_by_outlet' }) };
}

/** The ways in which an order can match the search, each with the index that finds it soonest. */
function waysToMatch(ctx, { search, agentId }) {
  const index = agentId ? 'orders_by_agent' : 'orders_by_state';
  const words = searchWords(search);
  if (words.length === 0) return [{ index }];
  const number = numberIn(search);
  return [{ index, ...outletMatch(ctx, JSON.stringify(words)) }, ...(number ? [{ number }] : [])];
}

function dayRange({ from = '1900-01', to = '9999-12', after }, newestFirst) {
  const [fromDay, toDay] = [firstDayOf(from), lastDayOf(to)];
  if (!after) return { fromDay, toDay };
  const day = after.slice(0, DAY_LENGTH);
  return newestFirst ? { fromDay, toDay: earlier(toDay, day) } : { fromDay: later(fromDay, day), toDay };
}

/** Up to `size` order `ids` of a view, and the `next` to go on from. Queues run oldest first, the past newest first. */
export function findOrderIds(ctx, { view, search = '', state: only, agentId, after = null, ...period }, size) {
  const newestFirst = view === 'past';
  const days = dayRange({ ...period, after }, newestFirst);
  const filter = { orgId: ctx.actor.orgId, agentId, ...days, after, newestFirst, limit: size + 1 };
  const states = VIEW_STATES[view].filter((state) => !only || state === only);

  const found = waysToMatch(ctx, { search, agentId }).flatMap((way) =>
    states.flatMap((state) => queries.listCursors(ctx.db, { ...filter, ...way, state })),
  );
  const cursors = [...new Set(found)].sort();
  if (newestFirst) cursors.reverse();
  return {
    ids: cursors.slice(0, size).map((cursor) => cursor.slice(ID_START)),
    next: cursors.length > size ? cursors[size - 1] : null,
  };
}

/** The order that follows `order` in a queue, going round to its start. Null if no other is in it. */
export function findNextId(ctx, { view, agentId }, order) {
  const firstOther = (after) => findOrderIds(ctx, { view, agentId, after }, 1).ids.find((id) => id !== order.id);
  return firstOther(order.saleDay + order.submittedAt + order.id) ?? firstOther() ?? null;
}
