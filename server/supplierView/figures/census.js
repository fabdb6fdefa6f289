import { comparableMonths, previousPeriod } from '../../../domain/periods.js';
import { countingDayNumber, NEVER } from '../reportedMonths.js';
import { BEFORE, createTally, IN_PERIOD, NOW, STATES } from './tally.js';

/**
 * A distributor's active outlets inside the filters:
 * - `pairs`: its months that compare like with like;
 * - `states`: the sets in which each span of its activity lets the outlet count;
 * - `total` and `byChain`: those states tallied, the second for each of the supplier's chains;
 * - `monthDays` and `activeByMonth`: for each of the chart's `months`, the day on which outlets are counted, and their count.
 */
export function takeCensus(book, { period, months, chains }) {
  const { distributor, chainOf, chainPositions, wantedChains } = book;
  const { numbers, from, until } = book.activity;
  const saleDaysOf = (month) => book.sales.daysByMonth.get(month)?.map((part) => part.day) ?? [];
  const pairs = comparableMonths(distributor, period, saleDaysOf, (month) => book.reported(month).status);
  const day = countingDayNumber(distributor, period);
  const isCompared = day !== NEVER && pairs.length > 0;
  const stateNow = isCompared ? IN_PERIOD | NOW : IN_PERIOD;
  const dayBefore = isCompared ? countingDayNumber(distributor, previousPeriod(period)) : NEVER;
  const monthDays = new Int32Array(months.map(({ month }) => book.reported(month).countingDay));
  const counted = monthDays.filter((each) => each !== NEVER);
  const [firstDay = NEVER, lastDay = NEVER] = [counted[0], counted.at(-1)];

  const states = new Uint8Array(numbers.length);
  const [total, byChain] = [createTally(1), createTally(chains.length)];
  const sometimesActive = new Int32Array(months.length);
  let alwaysActive = 0;
  for (let span = 0; span < numbers.length; span += 1) {
    const chain = chainOf[numbers[span]];
    if (wantedChains[chain] === 0) continue;
    const first = from[span];
    const end = until[span];
    const state = (first <= day && day < end ? stateNow : 0) | (first <= dayBefore && dayBefore < end ? BEFORE : 0);
    states[span] = state;
    total[state] += 1;
    byChain[chainPositions[chain] * STATES + state] += 1;
    if (first <= firstDay && lastDay < end) alwaysActive += 1;
    else countMonths(sometimesActive, monthDays, first, end);
  }
  const activeByMonth = sometimesActive.map((count, at) => (monthDays[at] === NEVER ? 0 : count + alwaysActive));
  return { book, period, pairs, states, total, byChain, monthDays, activeByMonth };
}

function countMonths(counts, monthDays, first, end) {
  for (let at = 0; at < counts.length; at += 1) if (first <= monthDays[at] && monthDays[at] < end) counts[at] += 1;
}
