import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { Figure } from '../Figure';

export function PurchaseTotal({ order: { total, currency, unpricedLines }, variant = 'label' }) {
  const { t } = useTranslation();
  const note = total !== null && unpricedLines > 0 && t('supply.orders.unpriced', { count: unpricedLines });
  return <Figure variant={variant} value={formatMoney(total, currency)} note={note} />;
}
