import { useTranslation } from 'react-i18next';
import { toMajor } from '../../../../domain/money';
import { useMe } from '../../../hooks/useAccount';
import { formatBriefMoney, formatCompact, formatMoney, formatNumber, NO_VALUE } from '../../../utils/format';

const FEW_CASES = 100;
const COMPACT_FROM = 1e9;

function formatsOf(measure, currency) {
  if (measure !== 'value') {
    const format = (volume) => formatNumber(volume, Math.abs(volume) < FEW_CASES ? 1 : 0);
    return {
      format,
      formatBrief: (volume) => (Math.abs(volume) < COMPACT_FROM ? format(volume) : formatCompact(volume)),
      formatTick: formatCompact,
    };
  }
  const unknown = () => NO_VALUE;
  if (!currency) return { format: unknown, formatBrief: unknown, formatTick: unknown };
  return {
    format: (minor) => formatMoney(minor, currency, { whole: true }),
    formatBrief: (minor) => formatBriefMoney(minor, currency),
    formatTick: (minor) => formatCompact(toMajor(minor, currency)),
  };
}

/**
 * How volumes read in a measure: bare (`format`), on an axis (`formatTick`, `unit`) and in a sentence (`inWords`).
 * `formatBrief` and `inBriefWords` shorten very large ones.
 */
export function useVolume(measure) {
  const { t } = useTranslation();
  const currency = useMe().data?.org.currency;
  const formats = formatsOf(measure, currency);

  // What has no pack or price is told in units.
  const wordsFor = ({ volume, qty }, format) =>
    volume === null
      ? t('dashboard.amount.units', { count: qty, amount: formatNumber(qty) })
      : t(`dashboard.amount.${measure}`, { count: volume, amount: format(volume) });

  return {
    ...formats,
    unit: t(`dashboard.unit.${measure}`, { currency }),
    inWords: (amount) => wordsFor(amount, formats.format),
    inBriefWords: (amount) => wordsFor(amount, formats.formatBrief),
  };
}
