// Days are 'YYYY-MM-DD' and months 'YYYY-MM'. Both sort as text and belong to no time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const monthOf = (day) => day.slice(0, 7);
export const firstDayOf = (month) => `${month}-01`;

export function lastDayOf(month) {
  const [year, number] = [Number(month.slice(0, 4)), Number(month.slice(5, 7))];
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return `${monthOf(month)}-${number === 2 && isLeapYear ? 29 : MONTH_LENGTHS[number - 1]}`;
}

/** Days since 1 January 1970. */
export const dayNumber = (day) => Date.parse(`${day}T00:00:00Z`) / DAY_MS;
export const dayFromNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);
export const addDays = (day, count) => dayFromNumber(dayNumber(day) + count);

const monthNumber = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

/** How many months `to` lies after `from`. */
export const monthsBetween = (from, to) => monthNumber(to) - monthNumber(from);

const monthNames = new Map();

export function addMonths(month, count) {
  const number = monthNumber(month) + count;
  if (!monthNames.has(number)) {
    const [year, ofYear] = [Math.floor(number / 12), (number % 12) + 1];
    monthNames.set(number, `${String(year).padStart(4, '0')}-${String(ofYear).padStart(2, '0')}`);
  }
  return monthNames.get(number);
}

/** Every month from `from` to `to`, both included. */
export function monthRange(from, to) {
  const months = [];
  for (let left = monthsBetween(from, to); left >= 0; left -= 1) months.push(addMonths(to, -left));
  return months;
}

export const earlier = (a, b) => (a < b ? a : b);
export const later = (a, b) => (a > b ? a : b);

const dayFormats = new Map();

/** The calendar day that it is in `timeZone` at `instant`. */
export function dayIn(timeZone, instant) {
  if (!dayFormats.has(timeZone)) {
    // An old phone does not know newer names, such as Europe/Kyiv. Its own zone is then the best guess.
    const options = {
      timeZone: isTimeZone(timeZone) ? timeZone : undefined,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    };
    dayFormats.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  const [month, day, year] = dayFormats.get(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}
