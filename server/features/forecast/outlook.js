import { hash } from 'node:crypto';
import { addMonths, lastDayOf, monthRange } from '../../../domain/calendar.js';
import { createForecaster } from '../../../domain/forecast/forecaster.js';
import { buildHistories, historyMonths, partlyReportedMonth } from '../../../domain/forecast/history.js';
import { sum } from '../../../domain/lists.js';
import { LONG_HORIZON, METHODS } from '../../../domain/schemas/forecast.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { remember } from '../../supplierView/memory.js';
import { monthlySales, stampUpTo } from '../../supplierView/sales.js';
import { presentMonthOf } from '../../today.js';

const BYTES_PER_MONTH = 160;
const BYTES_PER_FORECAST = 4000;

const bytesOfHistories = (histories) => BYTES_PER_MONTH * sum([...histories.values()].map(({ length }) => length));

export const byMethod = (make) => Object.fromEntries(METHODS.map((method) => [method, make(method)]));

function oncePerMethod(work) {
  const results = {};
  return (method) => (results[method] ??= work(method));
}

function loadHistories({ db, actor }, distributors, months) {
  const stampOf = (one) => [
    ...[one.id, one.name, one.endMonth, one.today, one.firstDay, one.reports],
    stampUpTo(db, one, months.at(-1)),
  ];
  return remember(db, {
    key: `histories ${actor.orgId}`,
    stamp: JSON.stringify(distributors.map(stampOf)),
    load() {
      const range = { toDay: lastDayOf(months.at(-1)) };
      const sources = distributors.map((distributor) => ({ distributor, sales: monthlySales(db, distributor, range) }));
      const histories = buildHistories(sources, months);
      return { histories, stamp: hash('sha1', JSON.stringify([...histories])) };
    },
    bytesOf: ({ histories }) => bytesOfHistories(histories),
  });
}

function seriesOf(history, forecasters) {
  const quantities = history.map(({ qty }) => qty);
  const isKnown = ({ index }) => history[index].estimatedFor.length === 0;
  const asShown = ({ index, forecast, actual }) => ({
    month: history[index].month,
    forecast: Math.round(forecast),
    actual,
  });
  return {
    history,
    forecast: oncePerMethod((method) => forecasters[method].forecast(quantities, LONG_HORIZON) ?? []),
    ranges: oncePerMethod((method) => forecasters[method].forecastWithRanges(quantities, LONG_HORIZON) ?? []),
    replay: oncePerMethod((method) => forecasters[method].replay(quantities, 1)[0].filter(isKnown).map(asShown)),
  };
}

function createLookup(histories) {
  const quantities = [...histories.values()].map((history) => history.map(({ qty }) => qty));
  const forecasters = byMethod((method) => createForecaster(quantities, method));
  const series = new Map([...histories].map(([number, history]) => [number, seriesOf(history, forecasters)]));
  return ({ number }) => series.get(number) ?? seriesOf([], forecasters);
}

function loadLookup(ctx, distributors, months) {
  if (months.length === 0) return createLookup(new Map());
  // A new day seldom changes the history, so what was worked out from it has a stamp of its own.
  const { histories, stamp } = loadHistories(ctx, distributors, months);
  return remember(ctx.db, {
    key: `forecasts ${ctx.actor.orgId}`,
    stamp,
    load: () => createLookup(histories),
    bytesOf: () => bytesOfHistories(histories) + histories.size * BYTES_PER_FORECAST,
  });
}

/**
 * What the supplier's sales say, before any choice of an analyst's. `seriesOf(product)` gives its `history`, and its
 * `forecast`, `ranges` and `replay` by a method, each worked out when first asked for.
 */
export function loadOutlook(ctx) {
  const distributors = loadDistributors(ctx);
  const past = historyMonths(distributors);
  const lastHistoryMonth = past.at(-1) ?? null;
  const next = lastHistoryMonth ? addMonths(lastHistoryMonth, 1) : presentMonthOf(ctx);
  return {
    hasSales: distributors.some(({ firstDay }) => firstDay),
    lastHistoryMonth,
    partlyReportedMonth: partlyReportedMonth(distributors, lastHistoryMonth),
    months: monthRange(next, addMonths(next, LONG_HORIZON - 1)),
    seriesOf: loadLookup(ctx, distributors, past),
  };
}
