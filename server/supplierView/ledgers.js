import { sum } from '../../domain/lists.js';
import { dayOfMonth } from '../../domain/periods.js';
import { ENTRY_LENGTH } from '../features/salesIndex/service.js';
import { BYTES_PER_PART, readAdditions } from './additions.js';
import { buildLedger, MOST_MONTHS } from './ledger.js';
import { bytesOfArrays, remember } from './memory.js';
import { stampOfDays } from './sales.js';

// Sorting years of sales again after each approval would hold every analyst up. So a ledger is kept, and what has been
// added since goes in a supplement: a small ledger with the very same `months`, which is sorted in once it has grown.
const mostInSupplement = ({ lines }) => 5000 + lines.keys.length / 100;

/** The months that share a ledger, oldest first. */
function divideMonths(months) {
  const groups = [];
  for (let end = months.length; end > 0; end -= MOST_MONTHS) {
    groups.unshift(months.slice(Math.max(0, end - MOST_MONTHS), end));
  }
  return groups;
}

function planLedgers(db, sales) {
  const planOf = (months, at) => {
    const days = months.map((month) => sales.daysByMonth.get(month));
    return { name: at, months, days, stamp: stampOfDays(sales, days.flat()) };
  };
  return remember(db, {
    key: `ledgers ${sales.distributor.id}`,
    stamp: sales.stamp,
    load: () => divideMonths([...sales.daysByMonth.keys()]).map(planOf),
    bytesOf: (plans) => sum(plans.map(({ stamp }) => stamp.length)),
  });
}

function sortAll(db, { distributor, shown }, { months, days }) {
  const { taken, entriesOf } = readAdditions(db, days.flat());
  return { shown, taken, ledgers: [{ months, ...buildLedger(days.map(entriesOf), distributor.products) }] };
}

/** Null unless sales have only been added, and few of them. */
function supplement(db, { distributor, shown }, { months, days }, kept) {
  const [main] = kept.ledgers;
  if (shown !== kept.shown || String(months) !== String(main.months)) return null;
  const additions = readAdditions(db, days.flat(), kept.taken);
  const added = additions && days.map(additions.entriesOf);
  if (!added || sum(added.flat().map(({ length }) => length)) / ENTRY_LENGTH > mostInSupplement(main)) return null;
  return { ...kept, ledgers: [main, { months: main.months, ...buildLedger(added, distributor.products) }] };
}

const bytesOfLedger = (ledger) => sum([ledger, ledger.lines, ledger.purchases, ledger.totals].map(bytesOfArrays));

const loadPlanned = (db, sales, plan) =>
  remember(db, {
    key: `ledger ${plan.name} ${sales.distributor.id}`,
    stamp: plan.stamp,
    load: (kept) => (kept && supplement(db, sales, plan, kept)) ?? sortAll(db, sales, plan),
    bytesOf: ({ ledgers, taken }) => sum(ledgers.map(bytesOfLedger)) + taken.size * BYTES_PER_PART,
  }).ledgers;

/** The ledgers (see ledger.js) of `openSales`, each with its `months`: all, or those that reach into a period. */
export const loadLedgers = (db, sales, period) =>
  planLedgers(db, sales)
    .filter(({ months }) => !period || (months[0] <= period.to && months.at(-1) >= period.from))
    .flatMap((plan) => loadPlanned(db, sales, plan));

/** The ledgers of only the first `count` days of a month. */
export function loadFirstDays(db, sales, month, count) {
  const days = (sales.daysByMonth.get(month) ?? []).filter(({ day }) => dayOfMonth(day) <= count);
  return loadPlanned(db, sales, { name: month, months: [month], days: [days], stamp: stampOfDays(sales, days) });
}
