import { useTranslation } from 'react-i18next';
import { isLow, lacksTarget } from '../../../../domain/procurement';
import { Badge } from '../../../components/Badge';

export function StockBadge({ product }) {
  const { t } = useTranslation();
  if (lacksTarget(product)) return <Badge tone="info" label={t('procurement.stock.badges.lacksTarget')} />;
  if (product.qty <= 0) return <Badge tone="danger" label={t('procurement.stock.badges.out')} />;
  return isLow(product) && <Badge tone="warning" label={t('procurement.stock.badges.low')} />;
}
