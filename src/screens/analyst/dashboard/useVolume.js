import { useTranslation } from 'react-i18next';
import { toMajor } from '../../../../domain/money';
import { useMe } from '../../../hooks/useAccount';
import { formatCompact, formatMoney, formatNumber, NO_VALUE } from '../../../utils/format';

const FEW_CASES = 100;

function formatsOf(measure, currency) {
  if (measure !== 'value') {
    return {
      format: (volume) => formatNumber(volume, Math.abs(volume) < FEW_CASES ? 1 : 0),
      formatTick: formatCompact,
    };
  }
  if (!currency) return { format: () => NO_VALUE, formatTick: () => NO_VALUE };
  return {
    format: (minor) => formatMoney(minor, currency, { whole: true }),
    formatTick: (minor) => formatCompact(toMajor(minor, currency)),
  };
}

/** How volumes read in a measure: bare (`format`), on an axis (`formatTick`, `unit`) and in a sentence (`inWords`). */
export function useVolume(measure) {
  const { t } = useTranslation();
  const currency = useMe().data?.org.currency;
  const formats = formatsOf(measure, currency);
  return {
    ...formats,
    unit: t(`dashboard.unit.${measure}`, { currency }),
    // What has no pack or price is told in units.
    inWords: ({ volume, qty }) =>
      volume === null
        ? t('dashboard.amount.units', { count: qty, amount: formatNumber(qty) })
        : t(`dashboard.amount.${measure}`, { count: volume, amount: formats.format(volume) }),
  };
}
