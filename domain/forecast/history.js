import { SILENT_MONTHS } from '../arrears.js';
import { addMonths, earlier, later, monthOf, monthRange } from '../calendar.js';
import { monthStatus, owesMonth } from '../coverage.js';
import { LIMITS } from '../limits.js';
import { mean } from '../lists.js';

const MONTHS_BEHIND_ESTIMATE = 3;

/** The months from the first that any distributor has reported on to the latest complete one that any has reported. */
export function historyMonths(distributors) {
  const started = distributors.filter(({ firstDay }) => firstDay);
  if (started.length === 0) return [];
  const first = monthOf(started.map(({ firstDay }) => firstDay).reduce(earlier));
  // A month is still in progress until it has ended in every distributor's time zone.
  const inProgress = monthOf(started.map(({ today }) => today).reduce(earlier));
  const months = monthRange(first, addMonths(inProgress, -1));
  const isReported = (month) => started.some((distributor) => monthStatus(distributor, month) === 'reported');
  return months.slice(0, months.findLastIndex(isReported) + 1).slice(-LIMITS.periodMonths);
}

/** The latest past month after `lastHistoryMonth` that is kept out of history because only part of it has come in. */
export function partlyReportedMonth(distributors, lastHistoryMonth) {
  const months = distributors.flatMap((distributor) =>
    distributor.reports
      .map(({ toDay }) => monthOf(toDay))
      .filter((month) => month > (lastHistoryMonth ?? '') && monthStatus(distributor, month) === 'partial'),
  );
  return months.length > 0 ? months.reduce(later) : null;
}

function usualUnits(reported) {
  const products = [...new Set(reported.flatMap((month) => [...month.keys()]))];
  return products.map((product) => [product, mean(reported.map((month) => month.get(product) ?? 0))]);
}

/** A distributor's `units` in each month, and for one that it owes, the list that it is `namedIn`. */
function withEstimates({ distributor, sales }, months) {
  const reported = [];
  let owedRunning = 0;
  return months.map((month) => {
    const received = sales.get(month) ?? new Map();
    owedRunning = owesMonth(distributor, month) ? owedRunning + 1 : 0;
    if (monthStatus(distributor, month) === 'reported') reported.push(received);
    if (owedRunning === 0) return { units: received };

    const estimated = owedRunning <= SILENT_MONTHS;
    const units = new Map(received);
    for (const [product, usual] of usualUnits(reported.slice(-MONTHS_BEHIND_ESTIMATE))) {
      const cameIn = received.get(product) ?? 0;
      units.set(product, estimated ? Math.max(usual, cameIn) : cameIn);
    }
    return { units, namedIn: estimated ? 'estimatedFor' : 'missingFor' };
  });
}

/**
 * Adds up `{distributor, sales}` sources, whose `sales` map a month to a Map from product to units. Gives a Map from
 * product to `[{month, qty, estimatedFor, missingFor}]` since its first sale. The two lists name those who owe the
 * month: with an estimate in its place, or for too long to have one.
 */
export function buildHistories(sources, months) {
  const histories = new Map();
  const filled = sources.map((source) => withEstimates(source, months));
  const blankFrom = (index) =>
    months.slice(index).map((month) => ({ month, qty: 0, estimatedFor: [], missingFor: [] }));

  months.forEach((_, index) => {
    sources.forEach(({ distributor }, source) => {
      const { units, namedIn } = filled[source][index];
      units.forEach((qty, product) => {
        if (!histories.has(product)) histories.set(product, blankFrom(index));
        const entry = histories.get(product).at(index - months.length);
        entry.qty += qty;
        if (namedIn) entry[namedIn].push(distributor.name);
      });
    });
  });
  return histories;
}
