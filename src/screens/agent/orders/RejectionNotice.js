import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

export function RejectionNotice({ reason }) {
  const { t } = useTranslation();
  return reason ? (
    <Notice tone="warning" icon="arrow-undo-outline" title={t('orders.rejectedFor')} message={reason} />
  ) : null;
}
