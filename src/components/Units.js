import { useTranslation } from 'react-i18next';
import { formatNumber } from '../utils/format';
import { Figure } from './Figure';

/** "2.5 cases", or null where the pack is not known. */
export function casesText(t, qty, unitsPerCase) {
  const count = unitsPerCase > 1 ? Number((qty / unitsPerCase).toFixed(1)) : 0;
  return count > 0 ? t('supply.cases', { count, cases: formatNumber(count, 1) }) : null;
}

/** A number of units, over the cases that they make where the pack is known. */
export function Units({ qty, unitsPerCase }) {
  const { t } = useTranslation();
  return <Figure value={formatNumber(qty)} note={casesText(t, qty, unitsPerCase)} />;
}
