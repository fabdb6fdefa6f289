import { dayNumber, earlier, later } from '../../../domain/calendar.js';
import { groupBy, indexBy, sum } from '../../../domain/lists.js';
import { countProgress } from '../../../domain/stops.js';
import { daysFrom, spanAround } from '../../../domain/weeks.js';
import * as queries from './agentQueries.js';

const FIGURES = ['planned', 'done', 'unplanned', 'visits', 'visitsWithOrder', 'orders', 'orderValue'];

const dateOf = (row) => row.date;

function countDays(db, scope) {
  const days = daysFrom(scope.from, dayNumber(scope.to) - dayNumber(scope.from) + 1);
  const stops = groupBy(queries.listPlannedStops(db, scope), dateOf);
  const visits = groupBy(queries.listVisitOutcomes(db, scope), dateOf);
  const sales = indexBy(queries.listOrderDays(db, scope), dateOf);

  return days.map((date) => {
    const outletIds = (stops.get(date) ?? []).map((stop) => stop.outletId);
    const own = visits.get(date) ?? [];
    const made = own.filter((visit) => visit.status === 'done');
    const counts = { visits: made.length, visitsWithOrder: made.filter((visit) => visit.ordered).length };
    return { date, ...countProgress(outletIds, own), ...counts, orders: 0, orderValue: 0, ...sales.get(date) };
  });
}

/** The figures of each day in the week of `date`, and the totals of its week and month as far as today. */
export function scoreAround(db, { orgId, agentId, date, today }) {
  const [week, month] = [spanAround('week', date), spanAround('month', date)];
  const days = countDays(db, { orgId, agentId, from: earlier(week.from, month.from), to: later(week.to, month.to) });
  const within = ({ from, to }) => days.filter((day) => day.date >= from && day.date <= to);

  function score(span) {
    const begun = within(span).filter((day) => day.date <= today);
    return { ...span, ...Object.fromEntries(FIGURES.map((name) => [name, sum(begun.map((day) => day[name]))])) };
  }
  return { days: within(week), scores: { week: score(week), month: score(month) } };
}
