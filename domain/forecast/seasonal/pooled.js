import { dot, fitLeastError } from './regression.js';
import { totalOf, YEAR } from './year.js';

const MONTHS_LEARNT_FROM = 24;
const MOST_SKUS_LEARNT_FROM = 150;
const FEWEST_EXAMPLES = 40;
const LARGEST_INPUT = 4;

const yearlyMean = (history, known) => totalOf(history, known - YEAR, known) / YEAR;

/** What the first `known` months say of the one `step` after the next: recent months, and the same in earlier years. */
function inputsFor(history, known, step, usual) {
  const relative = (qty) => Math.min(LARGEST_INPUT, qty / usual - 1);
  const yearBefore = known + (step % YEAR) - YEAR;
  return [
    relative(history[known - 1]),
    relative(history[known - 2]),
    relative(history[known - 3]),
    relative(totalOf(history, known - 6, known - 3) / 3),
    relative(history[yearBefore]),
    relative(history[yearBefore >= YEAR ? yearBefore - YEAR : yearBefore]),
  ];
}

function learnStep(histories, step) {
  const examples = [];
  for (const history of histories) {
    const end = history.length - step;
    for (let known = Math.max(YEAR, end - MONTHS_LEARNT_FROM); known < end; known += 1) {
      const usual = yearlyMean(history, known);
      if (usual === 0) continue;
      const outcome = history[known + step] / usual - 1;
      examples.push({ inputs: inputsFor(history, known, step, usual), outcome, weight: Math.sqrt(usual) });
    }
  }
  return examples.length >= FEWEST_EXAMPLES && fitLeastError(examples);
}

/**
 * Learns from the largest SKUs together how a month follows from those before it. Gives a function from a history and
 * a step (0 is next month) to a quantity, or to null where there is too little to go by.
 */
export function learnPooled(histories) {
  const largest = histories
    .map((history) => ({ history, size: yearlyMean(history, history.length) }))
    .sort((a, b) => b.size - a.size)
    .slice(0, MOST_SKUS_LEARNT_FROM)
    .map(({ history }) => history);
  const coefficients = [];

  return (history, step) => {
    coefficients[step] ??= learnStep(largest, step);
    if (!coefficients[step] || history.length < YEAR) return null;
    const usual = yearlyMean(history, history.length);
    return Math.max(0, usual * (1 + dot(inputsFor(history, history.length, step, usual), coefficients[step])));
  };
}
