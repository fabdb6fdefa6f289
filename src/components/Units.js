import { useTranslation } from 'react-i18next';
import { formatNumber } from '../utils/format';
import { Figure } from './Figure';

/** "2.5 cases", or null where the pack is not known. */
export function casesText(t, qty, unitsPerCase) {
  const count = unitsPerCase > 1 ? qty / unitsPerCase : 0;
  // 47 units in cases of 48 must not read as a whole case.
  const decimals = Math.round(count * 10) % 10 === 0 ? 3 : 1;
  return count > 0 ? t('supply.cases', { count, cases: formatNumber(count, decimals) }) : null;
}

/** A number of units, over the cases that they make where the pack is known. */
export function Units({ qty, unitsPerCase }) {
  const { t } = useTranslation();
  return <Figure value={formatNumber(qty)} note={casesText(t, qty, unitsPerCase)} />;
}
