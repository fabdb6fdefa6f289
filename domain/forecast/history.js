import { addMonths, earlier, monthOf, monthRange } from '../calendar.js';
import { monthStatus, owesMonth } from '../coverage.js';
import { mean } from '../lists.js';

const MONTHS_BEHIND_ESTIMATE = 3;
const MOST_ESTIMATES_RUNNING = 3;

/** The months from the first that any distributor has reported on to the latest complete one that any has reported. */
export function historyMonths(distributors) {
  const started = distributors.filter(({ firstDay }) => firstDay);
  if (started.length === 0) return [];
  const first = monthOf(started.map(({ firstDay }) => firstDay).reduce(earlier));
  // A month is still in progress until it has ended in every distributor's time zone.
  const inProgress = monthOf(started.map(({ today }) => today).reduce(earlier));
  const months = monthRange(first, addMonths(inProgress, -1));
  const isReported = (month) => started.some((distributor) => monthStatus(distributor, month) === 'reported');
  return months.slice(0, months.findLastIndex(isReported) + 1);
}

function estimate(received, reported) {
  const units = new Map(received);
  for (const product of new Set(reported.flatMap((month) => [...month.keys()]))) {
    const usual = mean(reported.map((month) => month.get(product) ?? 0));
    units.set(product, Math.max(usual, received.get(product) ?? 0));
  }
  return units;
}

function withEstimates({ distributor, sales }, months) {
  const reported = [];
  let owedRunning = 0;
  return months.map((month) => {
    const received = sales.get(month) ?? new Map();
    owedRunning = owesMonth(distributor, month) ? owedRunning + 1 : 0;
    if (monthStatus(distributor, month) === 'reported') reported.push(received);
    const estimated = owedRunning > 0 && owedRunning <= MOST_ESTIMATES_RUNNING;
    return { estimated, units: estimated ? estimate(received, reported.slice(-MONTHS_BEHIND_ESTIMATE)) : received };
  });
}

/**
 * Adds up `{distributor, sales}` sources, whose `sales` map a month to a Map from product to units. Gives a Map from
 * product to `[{month, qty, estimatedFor}]` since its first sale, where `estimatedFor` names those who owe the month.
 */
export function buildHistories(sources, months) {
  const histories = new Map();
  const filled = sources.map((source) => withEstimates(source, months));
  const blankFrom = (index) => months.slice(index).map((month) => ({ month, qty: 0, estimatedFor: [] }));

  months.forEach((_, index) => {
    sources.forEach(({ distributor }, source) => {
      const { estimated, units } = filled[source][index];
      for (const [product, qty] of units) {
        if (!histories.has(product)) histories.set(product, blankFrom(index));
        const entry = histories.get(product).at(index - months.length);
        entry.qty += qty;
        if (estimated) entry.estimatedFor.push(distributor.name);
      }
    });
  });
  return histories;
}
