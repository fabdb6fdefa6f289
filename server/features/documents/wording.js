import { dayIn } from '../../../domain/calendar.js';
import { minorDigits } from '../../../domain/money.js';

const numbers = new Intl.NumberFormat('en');
const days = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' });

export const printedNumber = (number) => numbers.format(number);

export const printedCount = (count, noun) => `${printedNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** An instant's day where the organisation is, such as "7 Jan 2027". */
export const printedDay = ({ actor }, instant) => days.format(new Date(dayIn(actor.org.timeZone, instant)));

// Whole and minor units are set apart, since a division would round the largest totals.
export function printedAmount(minor, currency) {
  const digits = minorDigits(currency);
  const fraction = minor % 10 ** digits;
  const whole = printedNumber((minor - fraction) / 10 ** digits);
  return digits === 0 ? whole : `${whole}.${String(fraction).padStart(digits, '0')}`;
}

/** What to pick from the shelf: 27 units in cases of 12 are "2 × 12 + 3". Empty below one case. */
export function printedCases({ qty, unitsPerCase }) {
  if (!(unitsPerCase > 1) || qty < unitsPerCase) return '';
  const loose = qty % unitsPerCase;
  return `${printedNumber((qty - loose) / unitsPerCase)} × ${unitsPerCase}${loose ? ` + ${loose}` : ''}`;
}
