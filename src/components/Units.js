import { useTranslation } from 'react-i18next';
import { formatNumber } from '../utils/format';
import { Figure } from './Figure';

/** A number of units, over the cases that they make where the pack is known. */
export function Units({ qty, unitsPerCase }) {
  const { t } = useTranslation();
  const count = unitsPerCase > 1 ? Number((qty / unitsPerCase).toFixed(1)) : 0;
  return (
    <Figure value={formatNumber(qty)} note={count > 0 && t('supply.cases', { count, cases: formatNumber(count, 1) })} />
  );
}
