import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { formatMonth, formatPercent, formatPeriod, formatTenths } from '../../../utils/format';

const MOST_MONTHS_NAMED = 3;

export const productName = (t, { sku, name }) => (name === sku ? sku : t('dashboard.product', { sku, name }));

/** A distributor or chain. Outlets with no chain, and the pool of smallest chains, come without a name. */
export const placeName = (t, { id, name }) =>
  name ?? t(id === NO_CHAIN ? 'dashboard.noChain' : 'dashboard.otherChains');

export const placeInSentence = (t, place) =>
  place.id === NO_CHAIN ? t('dashboard.noChainInSentence') : placeName(t, place);

/** Marks a distributor whose figures are low only because it is among those with `missing` reports. */
export const lateNote = (t, missing, place) =>
  missing.some(({ id }) => id === place.id) ? t('dashboard.places.incomplete') : null;

export function periodName(t, { from, to, soFar }) {
  const period = formatPeriod(from, to);
  return soFar ? t('dashboard.periodSoFar', { period }) : period;
}

/** Distributors with their `{month, status}` months, as "North (Mar 2026), South (part of Apr 2026)". */
export function distributorMonths(t, distributors) {
  const monthName = ({ month, status }) =>
    status === 'partial' ? t('dashboard.missing.partial', { month: formatMonth(month) }) : formatMonth(month);
  const monthNames = (months) =>
    months.length > MOST_MONTHS_NAMED
      ? t('dashboard.missing.months', { count: months.length })
      : months.map(monthName).join(', ');

  return distributors
    .map(({ name, months }) => t('dashboard.missing.distributor', { name, months: monthNames(months) }))
    .join(', ');
}

export const formatPoints = (t, points) => t('dashboard.points', { points: formatTenths(points) });
export const formatWholePercent = (percent) => formatPercent(percent, percent > 0 && percent < 1 ? 1 : 0);
