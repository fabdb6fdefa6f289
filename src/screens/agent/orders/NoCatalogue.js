import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useSyncStatus } from '../../../hooks/useRecords';

export function NoCatalogue() {
  const { t } = useTranslation();
  const { syncing, syncNow } = useSyncStatus();
  const action = { label: t('sync.now'), busy: syncing, onPress: syncNow };
  return (
    <EmptyState icon="cube-outline" {...t('orders.builder.noProducts', { returnObjects: true })} action={action} />
  );
}
