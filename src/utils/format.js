import { formatDistance } from 'date-fns/formatDistance';
import { minorDigits, toMajor } from '../../domain/money';

const MINUS = '−';

/** Stands where a figure is missing, which is not the same as zero. */
export const NO_VALUE = '–';

// Making an Intl formatter costs far more than using one.
function reuse(Format, always) {
  const formats = new Map();
  return (options) => {
    const key = JSON.stringify(options);
    if (!formats.has(key)) formats.set(key, new Format(undefined, { ...always, ...options }));
    return formats.get(key);
  };
}
const numberFormat = reuse(Intl.NumberFormat);
// Figures are by Gregorian month, which a region's own calendar would give another month's name.
const dateFormat = reuse(Intl.DateTimeFormat, { calendar: 'gregory' });

function number(value, options) {
  if (value === null || value === undefined) return NO_VALUE;
  const format = numberFormat(options);
  const size = format.format(Math.abs(value));
  return value < 0 && size !== format.format(0) ? MINUS + size : size;
}

const exactly = (decimals) => ({ minimumFractionDigits: decimals, maximumFractionDigits: decimals });

export const formatNumber = (value, decimals = 0) => number(value, { maximumFractionDigits: decimals });
export const formatTenths = (value) => number(value, exactly(1));

/** Takes percent, not a fraction: 31.8 is "31.8%". */
export function formatPercent(percent, decimals = 1) {
  return number(percent && percent / 100, { style: 'percent', ...exactly(decimals) });
}

export function formatMoney(minor, currency, { whole = false } = {}) {
  const digits = exactly(whole ? 0 : minorDigits(currency));
  return number(minor && toMajor(minor, currency), { style: 'currency', currency, ...digits });
}

// Hermes on iOS has neither signDisplay nor compact notation.
export function formatSigned(value, format = formatNumber) {
  return value > 0 && format(value) !== format(0) ? `+${format(value)}` : format(value);
}

const MAGNITUDES = Object.entries({ T: 1e12, B: 1e9, M: 1e6, k: 1e3 });
// From here two decimals round up to the next magnitude: 999,999 is "1M", not "1,000k".
const NEARLY_ONE = 0.999995;
const LONGEST_BRIEF_SUM = 12;

export function formatCompact(value) {
  const [suffix, unit] = MAGNITUDES.find(([, at]) => Math.abs(value) / at >= NEARLY_ONE) ?? ['', 1];
  return formatNumber(value / unit, 2) + suffix;
}

/** A sum for a narrow place: without its cents, and as "£1.23B" if it is still long. */
export function formatBriefMoney(minor, currency) {
  const whole = formatMoney(minor, currency, { whole: true });
  if (whole.length <= LONGEST_BRIEF_SUM) return whole;
  const one = number(Math.sign(minor), { style: 'currency', currency, ...exactly(0) });
  return one.replace(formatNumber(1), formatCompact(Math.abs(toMajor(minor, currency))));
}

const calendar = (day, options) => dateFormat({ ...options, timeZone: 'UTC' }).format(new Date(`${day}T12:00:00Z`));

export const formatDay = (day) => calendar(day, { day: 'numeric', month: 'short', year: 'numeric' });
export const formatWeekday = (day) => calendar(day, { weekday: 'short', day: 'numeric', month: 'short' });
export const formatDayName = (day, length = 'short') => calendar(day, { weekday: length });
export const formatMonth = (month, length = 'short') => calendar(`${month}-01`, { month: length, year: 'numeric' });
export const formatMonthName = (month, length = 'short') => calendar(`${month}-01`, { month: length });

export const formatDayRange = (from, to) => (from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`);

export function formatPeriod(from, to) {
  if (from === to) return formatMonth(from);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${sameYear ? formatMonthName(from) : formatMonth(from)} – ${formatMonth(to)}`;
}

const CLOCK = { hour: 'numeric', minute: '2-digit' };

// A line never breaks between a time and its "PM".
const clock = (instant, options) =>
  dateFormat(options)
    .format(new Date(instant))
    .replace(/(:\d\d) /, '$1\u00a0');

export const formatTime = (instant) => clock(instant, CLOCK);
export const formatInstant = (instant) => clock(instant, { day: 'numeric', month: 'short', year: 'numeric', ...CLOCK });

/** "5 minutes ago". A device whose clock runs slow never shows the past as the future. */
export function formatAge(instant) {
  const now = Date.now();
  return formatDistance(Math.min(new Date(instant).getTime(), now), now, { addSuffix: true });
}

export function initialsOf(name) {
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join('');
}

export const formatMetres = (metres) =>
  Math.round(metres) < 1000 ? `${formatNumber(metres)}\u00a0m` : `${formatTenths(metres / 1000)}\u00a0km`;

/** Short facts on one line, leaving out the empty ones. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
