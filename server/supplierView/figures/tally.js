// An outlet can count in three sets at once, so its state is three bits. Outlets are tallied by state, which gives every
// set's size, and who was gained and lost, from one count.

export const IN_PERIOD = 1;
/** In the months of the period that compare like with like. */
export const NOW = 2;
/** In their counterparts. */
export const BEFORE = 4;
export const STATES = 8;

export const createTally = (cells) => new Int32Array(cells * STATES);

/** One cell's `{outlets, now, before, gained, lost}`. */
export function readTally(tally, cell) {
  const at = cell * STATES;
  const gained = tally[at + NOW] + tally[at + NOW + IN_PERIOD];
  const lost = tally[at + BEFORE] + tally[at + BEFORE + IN_PERIOD];
  const kept = tally[at + NOW + BEFORE] + tally[at + NOW + BEFORE + IN_PERIOD];
  const inPeriod = at + IN_PERIOD;
  const outlets = tally[inPeriod] + tally[inPeriod + NOW] + tally[inPeriod + BEFORE] + tally[inPeriod + NOW + BEFORE];
  return { outlets, now: kept + gained, before: kept + lost, gained, lost };
}

/** The same for a whole row of a tally that is `width` cells wide. */
export function readTallyRow(tally, row, width) {
  const total = new Array(STATES).fill(0);
  for (let at = row * width * STATES, end = at + width * STATES; at < end; at += 1) total[at % STATES] += tally[at];
  return readTally(total, 0);
}
