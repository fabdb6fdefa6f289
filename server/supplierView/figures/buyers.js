import { monthRange } from '../../../domain/calendar.js';
import { comparableMonths, countingDay, previousPeriod } from '../../../domain/periods.js';
import { BEFORE, IN_PERIOD, NOW, STATES } from './tally.js';

/** Who can count as a buyer: `active` are the outlets of the period, and `activeBefore` those that it is compared with. */
export function takeCensus(book, period) {
  const { distributor } = book;
  const pairs = comparableMonths(distributor, period);
  const day = countingDay(distributor, period);
  const isCompared = day !== null && pairs.length > 0;
  const activeBefore = book.activeOn(isCompared ? countingDay(distributor, previousPeriod(period)) : null);
  return { book, period, pairs, isCompared, active: book.activeOn(day), activeBefore };
}

/** The outlets of a census once each, and by outlet number the state that one would have if it always bought. */
export function eligibleOutlets({ book, isCompared, active, activeBefore }) {
  const stateOf = new Uint8Array(book.chainAt.length);
  const outlets = new Int32Array(active.length + activeBefore.length);
  outlets.set(active);
  let count = active.length;
  for (let at = 0; at < active.length; at += 1) stateOf[active[at]] = isCompared ? IN_PERIOD | NOW : IN_PERIOD;
  for (let at = 0; at < activeBefore.length; at += 1) {
    if (stateOf[activeBefore[at]] === 0) outlets[count++] = activeBefore[at];
    stateOf[activeBefore[at]] |= BEFORE;
  }
  return { outlets: outlets.subarray(0, count), stateOf };
}

/** The blocks to look through, each with the state that a purchase in it gives. */
function sourcesOf({ period, pairs }, blockOf) {
  const states = new Map();
  const add = (block, state) => states.set(block, (states.get(block) ?? 0) | state);
  for (const month of monthRange(period.from, period.to)) add(blockOf(month), IN_PERIOD);
  for (const { month, counterpart, days } of pairs) {
    add(blockOf(month, days), NOW);
    add(blockOf(counterpart, days), BEFORE);
  }
  return [...states].map(([block, state]) => ({ block, state, next: 0 }));
}

/** Lists one product's buyers in `buyers`, once each, with their states in `bought`. Gives how many there are. */
function findBuyers(sources, product, bought, buyers) {
  let count = 0;
  for (const source of sources) {
    const { products, starts, outlets, quantities } = source.block;
    const { state, next } = source;
    if (next === products.length || products[next] !== product) continue;
    source.next += 1;
    for (let line = starts[next], end = starts[next + 1]; line < end; line += 1) {
      if (quantities[line] <= 0) continue;
      const outlet = outlets[line];
      const known = bought[outlet];
      bought[outlet] = known | state;
      buyers[count] = outlet;
      count += (known - 1) >>> 31; // 1 for a new buyer, without a branch that the processor would keep guessing wrong
    }
  }
  return count;
}

/**
 * Adds one distributor's buyers to the tallies of both grids. Each has a row for each of `products`, and a last one for
 * the outlets that bought any.
 */
export function tallyBuyers(census, blockOf, products, { byDistributor, byChain }) {
  const { chainAt, distributor } = census.book;
  const { outlets, stateOf } = eligibleOutlets(census);
  if (outlets.length === 0) return;

  const sources = sourcesOf(census, blockOf);
  const bought = new Uint8Array(chainAt.length);
  const boughtAny = new Uint8Array(chainAt.length);
  const buyers = new Int32Array(chainAt.length + 1);
  const distributorColumn = byDistributor.columnAt[byDistributor.places.indexOf(distributor)];

  function tallyRow(row, list, count) {
    const { tally, columnAt } = byChain;
    const ownTally = byDistributor.tally;
    const firstCell = row * byChain.columns.length;
    const ownCell = row * byDistributor.columns.length + distributorColumn;
    for (let at = 0; at < count; at += 1) {
      const outlet = list[at];
      const state = bought[outlet] & stateOf[outlet];
      bought[outlet] = 0;
      boughtAny[outlet] |= state;
      tally[(firstCell + columnAt[chainAt[outlet]]) * STATES + state] += 1;
      ownTally[ownCell * STATES + state] += 1;
    }
  }

  products.forEach(({ number }, row) => tallyRow(row, buyers, findBuyers(sources, number, bought, buyers)));
  bought.set(boughtAny);
  tallyRow(products.length, outlets, outlets.length);
}
