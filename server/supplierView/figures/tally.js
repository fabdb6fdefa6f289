// A day, and so an outlet that buys on it, can count in three sets at once. Its state has a bit for each. Outlets are
// tallied by state, which gives every set's size, and who was gained and lost, from one count.

export const IN_PERIOD = 1;
/** In the months of the period that compare like with like. */
export const NOW = 2;
/** In their counterparts. */
export const BEFORE = 4;
export const STATES = 8;

export const createTally = (cells) => new Int32Array(cells * STATES);

/** In one block of memory, which is much quicker to come by than many. */
export function createTallies(count, cells) {
  const block = createTally(count * cells);
  return Array.from({ length: count }, (_, at) => block.subarray(at * cells * STATES, (at + 1) * cells * STATES));
}

const inOrOutOfPeriod = (tally, at) => tally[at] + tally[at + IN_PERIOD];

export const gainedIn = (tally, cell) => inOrOutOfPeriod(tally, cell * STATES + NOW);
export const lostIn = (tally, cell) => inOrOutOfPeriod(tally, cell * STATES + BEFORE);

/** A cell's total over the states that have the bit of `set`. */
export function totalIn(tally, cell, set) {
  let total = 0;
  for (let state = set; state < STATES; state = (state + 1) | set) total += tally[cell * STATES + state];
  return total;
}

/** The total of the odd states, spelt out since it is read for every cell of a grid. */
export function inPeriod(tally, cell) {
  const at = cell * STATES;
  return tally[at + 1] + tally[at + 3] + tally[at + 5] + tally[at + 7];
}

export const readTally = (tally, cell) => ({
  outlets: inPeriod(tally, cell),
  now: totalIn(tally, cell, NOW),
  before: totalIn(tally, cell, BEFORE),
  gained: gainedIn(tally, cell),
  lost: lostIn(tally, cell),
});

export function sumTallies(tallies, cells) {
  const total = createTally(cells);
  for (const tally of tallies) for (let at = 0; at < total.length; at += 1) total[at] += tally[at];
  return total;
}
