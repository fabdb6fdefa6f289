import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const LOOKS = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { tone: 'neutral', icon: 'cloud-done-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** Whether the server has a record, by its `syncState`. */
export function SyncBadge({ state }) {
  const { t } = useTranslation();
  return <Badge label={t(`orders.syncStates.${state}`)} {...LOOKS[state]} />;
}
