import { dayNumber } from '../calendar.js';
import { DECIMAL_MARKS } from './formats.js';
import { amountReadings } from './numbers.js';

// `readings` holds, for each different cell of the file, what it means under each choice of a setting.

const meaningsOf = (reading, choices) => new Set(choices.map((choice) => reading[choice]).filter((it) => it !== null));

/** Gives `{choice}`, which is null if the file needs none, or `{choices, doubt}` with the index of a cell to ask about. */
function settle(readings, allChoices, expected) {
  const readable = readings.filter((reading) => meaningsOf(reading, allChoices).size > 0);
  const misses = (choice) => readable.filter((reading) => reading[choice] === null).length;
  const fitting = allChoices.filter((choice) => misses(choice) === 0);
  if (fitting.includes(expected)) return { choice: expected };

  const choices = fitting.length > 1 ? fitting : allChoices;
  const doubt = readings.findIndex((reading) => meaningsOf(reading, choices).size > 1);
  // One slip of the hand does not overturn what a distributor has always done.
  const mayBeSlip = expected && misses(expected) === 1 && doubt >= 0;
  if (fitting.length === 1 && !mayBeSlip) return { choice: fitting[0] };
  return doubt >= 0 ? { choices, doubt } : { choice: null };
}

function spanInDays(readings, order) {
  if (readings.some((reading) => !reading[order])) return Infinity;
  const days = readings.map((reading) => reading[order]).sort();
  return dayNumber(days.at(-1)) - dayNumber(days[0]);
}

export function settleDateOrder(readings, { remembered }) {
  // 15/03/24 could be in 2015, but is seldom meant so: year-first is weighed only where it draws the dates closer.
  const short = readings.filter(({ DMY, MDY, YMD }) => DMY !== YMD || MDY !== YMD);
  const span = (order) => spanInDays(short, order);
  const yearFirst = short.length > 0 && span('YMD') < Math.min(span('DMY'), span('MDY'));
  return settle(readings, yearFirst || remembered === 'YMD' ? ['DMY', 'MDY', 'YMD'] : ['DMY', 'MDY'], remembered);
}

/** `otherCells`, from columns that are not imported, settle the mark where their amounts all show the same one. */
export function settleDecimal(readings, { remembered, otherCells }) {
  const alone = settle(readings, DECIMAL_MARKS, null);
  const amounts = otherCells.filter((cell) => typeof cell === 'string' && /[.,]\d\d(?!\d)/.test(cell));
  const shown = DECIMAL_MARKS.filter((mark) => amounts.some((cell) => amountReadings(cell)[mark] !== null));
  if (!alone.choices || shown.length !== 1) return settle(readings, DECIMAL_MARKS, remembered);
  return remembered && remembered !== shown[0] ? alone : settle(readings, DECIMAL_MARKS, shown[0]);
}
