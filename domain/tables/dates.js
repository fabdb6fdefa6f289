import { dayFromNumber } from '../calendar.js';
import { plainText } from './headings.js';

const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'nl', 'pl', 'ru', 'uk'];
const FIRST_YEAR = 1990;
const LAST_YEAR = 2099;
const SERIAL_OF_1970 = 25_569;
const SERIAL_WITH_TIME = /^(\d{5})[.,]\d+$/;
const TIME =
  /(?:T|,? ?)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s?[ap]\.?m\.?)?(?: ?(?:Z|UTC|GMT))?(?: ?[+-]\d\d(?::?\d\d)?)?$/i;

const wordsIn = (text) => plainText(text).match(/\p{L}+/gu) ?? [];

function namesOf(options, dates) {
  return LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return dates.flatMap((date, index) => wordsIn(format.format(date)).map((word) => [word, index + 1]));
  });
}

let knownWords;

/** The month that a word names; 0 for one that a date may carry, such as a weekday; otherwise undefined. */
function monthNamed(word) {
  if (!knownWords) {
    const months = Array.from({ length: 12 }, (_, month) => Date.UTC(2001, month, 2));
    const weekdays = ['long', 'short'].flatMap((weekday) => namesOf({ weekday }, months)).map(([name]) => name);
    const meaningless = (words) => words.map((name) => [name, 0]);
    knownWords = new Map([
      ...meaningless(weekdays),
      ...['long', 'short']
        .flatMap((month) => [{ month }, { month, day: 'numeric' }])
        .flatMap((form) => namesOf(form, months)),
      ...Object.entries({ mrz: 3, sept: 9, фев: 2, сен: 9, ноя: 11 }),
      ...meaningless(['st', 'nd', 'rd', 'th', 'of', 'de', 'er', 'r', 'г', 'р', '年', '月', '日']),
    ]);
  }
  return knownWords.get(word);
}

function fullYear(digits) {
  if (digits.length !== 2) return Number(digits);
  return Number(digits) + (Number(digits) >= FIRST_YEAR % 100 ? 1900 : 2000);
}

function toMonth(yearDigits, month) {
  const year = fullYear(yearDigits);
  const exists = year >= FIRST_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12;
  return exists ? `${year}-${String(Number(month)).padStart(2, '0')}` : null;
}

function toDay(year, month, day) {
  const exists = toMonth(year, month) && day >= 1 && day <= new Date(Date.UTC(fullYear(year), month, 0)).getUTCDate();
  return exists ? `${toMonth(year, month)}-${String(Number(day)).padStart(2, '0')}` : null;
}

const always = (date) => ({ DMY: date, MDY: date, YMD: date });

function fromNumbers([first, second, third, ...more]) {
  if (!second || more.length > 0) return always(null);
  if (!third && first.length === 4) return always(toMonth(first, second));
  if (!third) return always(second.length === 4 ? toMonth(second, first) : null);
  if (first.length === 4) return always(toDay(first, second, third));
  return { DMY: toDay(third, second, first), MDY: toDay(third, first, second), YMD: toDay(first, second, third) };
}

function withMonthName(text, month, [first, second, ...more]) {
  if (!first || more.length > 0) return null;
  if (second) return first.length === 4 ? toDay(first, month, second) : toDay(second, month, first);
  // "Mar-24" is how spreadsheets show a month. "24 Mar" and "Mar 24" are days without their year.
  return first.length === 4 || /[-/.'’]\d\d$/.test(text) ? toMonth(first, month) : null;
}

function fromDigits(digits) {
  const parts = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)?$/.exec(digits) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(digits);
  return fromNumbers(parts?.slice(1) ?? []);
}

/** A date's text without the time of day after it. */
export const withoutTime = (text) =>
  text.includes(':') ? text.replace(TIME, '') : text.replace(SERIAL_WITH_TIME, '$1');

/** The day (or month alone) that a cell means in each order, as `{DMY, MDY, YMD}`, with null where it means none. */
export function dateReadings(cell) {
  const text = withoutTime(String(cell));
  if (/^\d{5}$/.test(text)) return fromNumbers(dayFromNumber(Number(text) - SERIAL_OF_1970).split('-'));
  if (/^\d+$/.test(text)) return fromDigits(text);
  if (typeof cell === 'number') return always(null);

  const numbers = text.match(/\d+/g) ?? [];
  const months = wordsIn(text).map(monthNamed);
  if (months.includes(undefined)) return always(null);
  const month = months.findLast(Boolean);
  return month ? always(withMonthName(text, month, numbers)) : fromNumbers(numbers);
}
