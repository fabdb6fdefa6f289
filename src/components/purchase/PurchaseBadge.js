import { useTranslation } from 'react-i18next';
import { purchaseProgress } from '../../../domain/procurement';
import { Badge } from '../Badge';

const TONES = { open: 'info', partReceived: 'warning', received: 'success', cancelled: 'neutral' };

export function PurchaseBadge({ order }) {
  const { t } = useTranslation();
  const progress = purchaseProgress(order);
  return <Badge label={t(`supply.orders.progress.${progress}`)} tone={TONES[progress]} />;
}
