import { useTranslation } from 'react-i18next';
import { useFieldOrg, useSyncStatus } from '../../../hooks/useRecords';
import { errorText } from '../../../utils/errorText';
import { Opening } from './Opening';

/** Holds the agent's screens back until this device has the organisation's records. */
export function FirstSync({ children }) {
  const { t } = useTranslation();
  const org = useFieldOrg();
  const { failure, syncing, syncNow } = useSyncStatus();

  if (org) return children;
  if (!failure)
    return <Opening busy icon="cloud-download-outline" {...t('sync.opening.first', { returnObjects: true })} />;
  return (
    <Opening
      icon="cloud-offline-outline"
      tone="warning"
      title={t('sync.opening.firstFailed')}
      message={errorText(t, failure)}
      busy={syncing}
      onRetry={syncNow}
    />
  );
}
